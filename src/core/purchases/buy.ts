import { t } from '@/lang'
import { selectIsRestoring, selectPurchaseState } from '@/store/purchases/selectors'
import { attemptChanged, restoringChanged } from '@/store/purchases/slice'
import { remoteLists } from '@/store/remoteLists'
import type { Product, ProductId } from '@/types/billing'
import type { Dispatch, Thunk } from '../context'
import { notify } from '../notices'
import { answerOf, followReceipt, recordPurchase, refreshEntitlements } from './entitlements'

const fetchProducts = (): Thunk<Promise<Product[] | undefined>> => (dispatch, _, { billing }) =>
  dispatch(answerOf(billing?.getProducts()))

/** What the store sells, with its prices. */
export const productsQuery = remoteLists.injectEndpoints({
  endpoints: build => ({
    products: build.query<Product[], void>({
      async queryFn (_, { dispatch }: { dispatch: Dispatch }) {
        const data = await dispatch(fetchProducts())
        return data ? { data } : { error: 'unreachable' }
      },
    }),
  }),
}).endpoints.products

export const buy = (id: ProductId): Thunk<Promise<void>> => async (dispatch, getState, { billing }) => {
  const before = selectPurchaseState(getState(), id)
  if (!billing || before === 'owned' || before === 'buying') return

  dispatch(attemptChanged({ id, attempt: 'buying' }))
  const outcome = await dispatch(answerOf(billing.purchase(id))) ?? 'failed'
  dispatch(attemptChanged({ id, attempt: outcome === 'failed' ? outcome : undefined }))
  if (outcome === 'cancelled') return

  if (outcome !== 'failed') dispatch(recordPurchase(id, outcome))
  if (outcome === 'purchased') dispatch(notify(t.purchases.unlocked[id]))
  // Also after a failure, since a store refuses to sell what is already owned.
  await dispatch(refreshEntitlements())
}

function describeRestore (restored: ProductId[] | undefined): string {
  if (!restored) return t.purchases.restoreFailed
  if (restored.length === 0) return t.purchases.nothingToRestore
  return t.purchases.restored(restored.map(id => t.purchases.products[id]))
}

export const restorePurchases = (): Thunk<Promise<void>> => async (dispatch, getState, { billing }) => {
  if (!billing) return dispatch(notify(t.purchases.notes.unavailable))
  if (selectIsRestoring(getState())) return

  dispatch(restoringChanged(true))
  const restored = await dispatch(followReceipt(billing.restore()))
  dispatch(restoringChanged(false))
  dispatch(notify(describeRestore(restored)))
}
