import type { ProductId } from '@/types/billing'
import { useSelector } from '../useSelector'
import { selectIsRestoring, selectOwns, selectPrice, selectPurchaseStatus } from './selectors'

export const useOwns = (id: ProductId) => useSelector(state => selectOwns(state, id))
export const usePrice = (id: ProductId) => useSelector(state => selectPrice(state, id))
export const usePurchaseStatus = (id: ProductId) => useSelector(state => selectPurchaseStatus(state, id))
export const useIsRestoring = () => useSelector(selectIsRestoring)
export const useHasStore = () => useSelector(state => state.purchases.products !== 'unavailable')
