import { z } from 'zod'

export const PRODUCT_IDS = ['offline_library', 'remove_ads'] as const

export const productIdSchema = z.enum(PRODUCT_IDS)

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

/** A purchase that the store has made or begun, and that no receipt has shown yet. */
export const unconfirmedPurchaseSchema = z.object({
  id: productIdSchema,
  outcome: z.enum(['purchased', 'pending']),
  at: z.iso.datetime(),
})

export type UnconfirmedPurchase = z.infer<typeof unconfirmedPurchaseSchema>

/** What the store's receipt says is owned. */
export type Receipt = Omit<Entitlements, 'lastVerifiedAt'>

export const ENTITLEMENT_OF: Record<ProductId, keyof Receipt> = {
  offline_library: 'offlineLibrary',
  remove_ads: 'removeAds',
}

export class StoreUnreachableError extends Error {
  override name = 'StoreUnreachableError'
}

/** The app stores' billing. A receipt is a definite answer. With none, reject with a `StoreUnreachableError`. */
export interface Billing {
  getProducts: () => Promise<Product[]>
  purchase: (productId: ProductId) => Promise<PurchaseOutcome>
  restore: () => Promise<Receipt>
  readEntitlements: () => Promise<Receipt>
}
