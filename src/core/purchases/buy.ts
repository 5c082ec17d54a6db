import { t } from '@/lang'
import { selectPurchaseStatus } from '@/store/purchases/selectors'
import { attemptChanged } from '@/store/purchases/slice'
import { ENTITLEMENT_OF, type ProductId } from '@/types/billing'
import type { Thunk } from '../context'
import { notify } from '../notices'
import { grant } from './entitlements'

export const buy = (id: ProductId): Thunk<Promise<void>> => async (dispatch, getState, { billing }) => {
  const before = selectPurchaseStatus(getState(), id)
  if (!billing || before === 'owned' || before === 'buying') return

  dispatch(attemptChanged({ id, attempt: 'buying' }))
  const outcome = await billing.purchase(id).catch(() => 'failed' as const)
  if (outcome === 'cancelled') {
    dispatch(attemptChanged({ id, attempt: before === 'pending' ? before : undefined }))
    return
  }

  if (outcome === 'purchased') {
    dispatch(grant({ [ENTITLEMENT_OF[id]]: true }))
    dispatch(notify(t.purchases.unlocked[id]))
  } else {
    dispatch(attemptChanged({ id, attempt: outcome }))
  }

  // A store refuses to sell what is already owned. Its receipt can also lag behind a sale, so this only adds.
  const receipt = await billing.readEntitlements().catch(() => undefined)
  if (receipt) dispatch(grant(receipt))
}
