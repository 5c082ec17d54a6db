import { ENTITLEMENT_OF, type ProductId } from '@/types/billing'
import type { RootState } from '../reducer'
import type { Attempt } from './slice'

export const selectEntitlements = (state: RootState) => state.purchases.entitlements
export const selectUnconfirmed = (state: RootState) => state.purchases.unconfirmed
export const selectIsRestoring = (state: RootState) => state.purchases.isRestoring

export const selectOwns = (state: RootState, id: ProductId) => selectEntitlements(state)?.[ENTITLEMENT_OF[id]] ?? false

/** How far the listener has got with buying a product, if they have begun. */
export function selectPurchaseState (state: RootState, id: ProductId): 'owned' | 'pending' | Attempt | undefined {
  if (selectOwns(state, id)) return 'owned'
  const isPending = selectUnconfirmed(state).some(purchase => purchase.id === id && purchase.outcome === 'pending')
  return state.purchases.attempts[id] ?? (isPending ? 'pending' : undefined)
}
