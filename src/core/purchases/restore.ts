import { t } from '@/lang'
import { selectIsRestoring } from '@/store/purchases/selectors'
import { restoringChanged } from '@/store/purchases/slice'
import { ENTITLEMENT_OF, productIdSchema, type Receipt } from '@/types/billing'
import type { Thunk } from '../context'
import { notify } from '../notices'
import { followReceipt } from './entitlements'

function describe (receipt: Receipt | undefined): string {
  if (!receipt) return t.purchases.restoreFailed
  const names = productIdSchema.options.filter(id => receipt[ENTITLEMENT_OF[id]]).map(id => t.purchases.products[id])
  return names.length > 0 ? t.purchases.restored(names) : t.purchases.nothingToRestore
}

export const restorePurchases = (): Thunk<Promise<void>> => async (dispatch, getState, { billing }) => {
  if (!billing) return dispatch(notify(t.purchases.notes.unavailable))
  if (selectIsRestoring(getState())) return

  dispatch(restoringChanged(true))
  const receipt = await dispatch(followReceipt(billing.restore()))
  dispatch(restoringChanged(false))
  dispatch(notify(describe(receipt)))
}
