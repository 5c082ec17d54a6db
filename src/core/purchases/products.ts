import { productsChanged } from '@/store/purchases/slice'
import type { Thunk } from '../context'

/** Asks the store for its prices, unless it has already given them. */
export const loadProducts = (): Thunk<Promise<void>> => async (dispatch, getState, { billing }) => {
  if (Array.isArray(getState().purchases.products)) return
  dispatch(productsChanged(billing ? 'loading' : 'unavailable'))
  if (billing) dispatch(productsChanged(await billing.getProducts().catch(() => 'unreachable' as const)))
}
