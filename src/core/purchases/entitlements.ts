import { selectEntitlements } from '@/store/purchases/selectors'
import { entitlementsChanged } from '@/store/purchases/slice'
import type { Receipt } from '@/types/billing'
import { nowIso } from '@/utils/time'
import type { Thunk } from '../context'

const verified = ({ offlineLibrary, removeAds }: Receipt) => entitlementsChanged({ offlineLibrary, removeAds, lastVerifiedAt: nowIso() })

/** Adds to what is owned, and takes nothing away. */
export const grant = (granted: Partial<Receipt>): Thunk => (dispatch, getState) => {
  const owns = (name: keyof Receipt) => Boolean(granted[name] || selectEntitlements(getState())?.[name])
  dispatch(verified({ offlineLibrary: owns('offlineLibrary'), removeAds: owns('removeAds') }))
}

/** Caches the store's answer and resolves to it. A store that can't be reached leaves the cache as it is. */
export const followReceipt = (request: Promise<Receipt> | undefined): Thunk<Promise<Receipt | undefined>> => async (dispatch, getState) => {
  const before = selectEntitlements(getState())
  const receipt = await request?.catch(() => undefined)
  // An answer that was overtaken may be from before a purchase.
  if (receipt) dispatch(selectEntitlements(getState()) === before ? verified(receipt) : grant(receipt))
  return receipt
}

export const refreshEntitlements = (): Thunk<Promise<unknown>> => (dispatch, _, { billing }) => dispatch(followReceipt(billing?.readEntitlements()))
