import { selectEntitlements, selectOwns, selectUnconfirmed } from '@/store/purchases/selectors'
import { entitlementsChanged, unconfirmedChanged } from '@/store/purchases/slice'
import { ENTITLEMENT_OF, PRODUCT_IDS, type ProductId, type Receipt, StoreUnreachableError } from '@/types/billing'
import { msSince, nowIso } from '@/utils/time'
import type { Thunk } from '../context'

/** A store says nothing when approval is refused, or when it takes back a sale that no receipt has shown. */
const UNCONFIRMED_MS = 3 * 24 * 60 * 60 * 1000

/** The store's answer, or nothing if it gave none. */
export const answerOf = <Answer>(request: Promise<Answer> | undefined): Thunk<Promise<Answer | undefined>> =>
  async (_dispatch, _getState, { log }) => {
    try {
      return await request
    } catch (error) {
      if (!(error instanceof StoreUnreachableError)) log.error('asking the app store', error)
      return undefined
    }
  }

const owning = (owns: (id: ProductId) => boolean) => entitlementsChanged({
  offlineLibrary: owns('offline_library'),
  removeAds: owns('remove_ads'),
  lastVerifiedAt: nowIso(),
})

/** Remembers what the store said of a purchase, until a receipt shows the product. */
export const recordPurchase = (id: ProductId, outcome: 'purchased' | 'pending'): Thunk => (dispatch, getState) => {
  const others = selectUnconfirmed(getState()).filter(purchase => purchase.id !== id)
  dispatch(unconfirmedChanged([...others, { id, outcome, at: nowIso() }]))
  if (outcome === 'purchased') dispatch(owning(each => each === id || selectOwns(getState(), each)))
}

/** Caches a receipt, and resolves to the products in it. A store that can't be reached leaves the cache as it is. */
export const followReceipt = (request: Promise<Receipt> | undefined): Thunk<Promise<ProductId[] | undefined>> =>
  async (dispatch, getState) => {
    const before = selectEntitlements(getState())
    const receipt = await dispatch(answerOf(request))
    if (!receipt) return undefined

    const state = getState()
    const listed = PRODUCT_IDS.filter(id => receipt[ENTITLEMENT_OF[id]])
    const unconfirmed = selectUnconfirmed(state)
      .filter(({ id, at }) => !listed.includes(id) && msSince(at) < UNCONFIRMED_MS)
    // A receipt can lag behind a sale, and one that was overtaken by a newer answer revokes nothing.
    const justSold = unconfirmed.filter(({ outcome }) => outcome === 'purchased').map(({ id }) => id)
    const isOvertaken = selectEntitlements(state) !== before

    dispatch(owning(id => listed.includes(id) || justSold.includes(id) || (isOvertaken && selectOwns(state, id))))
    dispatch(unconfirmedChanged(unconfirmed))
    return listed
  }

export const refreshEntitlements = (): Thunk<Promise<unknown>> => (dispatch, _, { billing }) =>
  dispatch(followReceipt(billing?.readEntitlements()))
