import { entitlementsChanged } from '@/store/purchases/slice'
import { nowIso } from '@/utils/time'
import type { Thunk } from '../context'

/** Reads the receipt. A store that can't be reached leaves the cache as it is. */
export const refreshEntitlements = (): Thunk<Promise<void>> => async (dispatch, _, { billing }) => {
  const receipt = await billing?.readEntitlements().catch(() => undefined)
  if (receipt) dispatch(entitlementsChanged({ ...receipt, lastVerifiedAt: nowIso() }))
}
