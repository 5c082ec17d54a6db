import { z } from 'zod'
import { type Billing, type Product, type ProductId, productIdSchema, type Receipt } from '@/types/billing'
import type { KeyValueStore } from '@/types/device'
import type { Switches } from '../switches'

const KEY = 'billing'

const PRODUCTS: Product[] = [
  { id: 'offline_library', price: '$4.99' },
  { id: 'remove_ads', price: '$2.99' },
]

const products = z.array(productIdSchema).default([])

const accountSchema = z.object({
  /** What the listener has paid for, on any install. */
  bought: products,
  /** What this install has been told of. */
  receipt: products,
  awaitingApproval: products,
})

type Account = z.infer<typeof accountSchema>

export interface LocalBilling extends Billing {
  /** Grants the purchases that await approval. The app finds out when it next reads the receipt. */
  approvePending: () => Promise<void>
  refundAll: () => Promise<void>
  /** What a reinstall does: the purchases stay paid for, and Restore brings them back. */
  forgetReceipt: () => Promise<void>
}

const union = (first: ProductId[], second: ProductId[]): ProductId[] => [...new Set([...first, ...second])]

const grant = (account: Account, ids: ProductId[]): Account => ({
  bought: union(account.bought, ids),
  receipt: union(account.receipt, ids),
  awaitingApproval: account.awaitingApproval.filter(id => !ids.includes(id)),
})

interface Options {
  switches: () => Switches
  store: KeyValueStore
}

/** An app store that takes no money. `store` is kept apart from the app's data, so it outlives a reinstall. */
export function createLocalBilling ({ switches, store }: Options): LocalBilling {
  const read = async (): Promise<Account> => accountSchema.parse(JSON.parse((await store.getMany([KEY]))[KEY] ?? '{}'))
  const update = async (change: (account: Account) => Account): Promise<void> =>
    store.setMany({ [KEY]: JSON.stringify(change(await read())) })

  async function readEntitlements (): Promise<Receipt> {
    const owned = union((await read()).receipt, switches().owned)
    return { offlineLibrary: owned.includes('offline_library'), removeAds: owned.includes('remove_ads') }
  }

  return {
    readEntitlements,
    getProducts: async () => PRODUCTS,

    async purchase (id) {
      const outcome = switches().purchase
      if (outcome === 'purchased') await update(account => grant(account, [id]))
      if (outcome === 'pending') {
        await update(account => ({ ...account, awaitingApproval: union(account.awaitingApproval, [id]) }))
      }
      return outcome
    },

    async restore () {
      await update(account => ({ ...account, receipt: account.bought }))
      return readEntitlements()
    },

    approvePending: () => update(account => grant(account, account.awaitingApproval)),
    refundAll: () => update(account => ({ ...account, bought: [], receipt: [] })),
    forgetReceipt: () => update(account => ({ ...account, receipt: [] })),
  }
}
