import type { ProductId } from '@/types/billing'
import { useSelector } from '../useSelector'
import { selectIsRestoring, selectOwns, selectPurchaseState } from './selectors'

export const useOwns = (id: ProductId) => useSelector(state => selectOwns(state, id))
export const usePurchaseState = (id: ProductId) => useSelector(state => selectPurchaseState(state, id))
export const useIsRestoring = () => useSelector(selectIsRestoring)
