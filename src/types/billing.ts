import { z } from 'zod'

export const productIdSchema = z.enum(['offline_library', 'remove_ads'])

export type ProductId = z.infer<typeof productIdSchema>

export interface Product {
  id: ProductId
  /** As the store writes it, with the currency. */
  price: string
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'failed'

export const entitlementsSchema = z.object({
  offlineLibrary: z.boolean(),
  removeAds: z.boolean(),
  lastVerifiedAt: z.iso.datetime(),
})

export type Entitlements = z.infer<typeof entitlementsSchema>

/** What the store's receipt says is owned. */
export type Receipt = Omit<Entitlements, 'lastVerifiedAt'>

export const ENTITLEMENT_OF: Record<ProductId, keyof Receipt> = { offline_library: 'offlineLibrary', remove_ads: 'removeAds' }

/** The app stores' billing. A store that can't be reached rejects: a receipt is always a definite answer. */
export interface Billing {
  getProducts: () => Promise<Product[]>
  purchase: (productId: ProductId) => Promise<PurchaseOutcome>
  restore: () => Promise<Receipt>
  readEntitlements: () => Promise<Receipt>
}
