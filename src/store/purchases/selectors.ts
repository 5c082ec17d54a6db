import { ENTITLEMENT_OF, type ProductId } from '@/types/billing'
import type { RootState } from '../reducer'
import type { Attempt, NoProducts } from './slice'

export type PurchaseStatus = 'owned' | 'forSale' | Attempt | NoProducts

export const selectEntitlements = (state: RootState) => state.purchases.entitlements
export const selectOwns = (state: RootState, id: ProductId) => selectEntitlements(state)?.[ENTITLEMENT_OF[id]] ?? false
export const selectIsRestoring = (state: RootState) => state.purchases.isRestoring

export function selectPrice ({ purchases: { products } }: RootState, id: ProductId): string | undefined {
  return Array.isArray(products) ? products.find(product => product.id === id)?.price : undefined
}

export function selectPurchaseStatus (state: RootState, id: ProductId): PurchaseStatus {
  const { products, attempts } = state.purchases
  if (selectOwns(state, id)) return 'owned'
  if (attempts[id]) return attempts[id]
  if (!Array.isArray(products)) return products
  return selectPrice(state, id) ? 'forSale' : 'unavailable'
}
