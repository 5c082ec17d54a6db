import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Entitlements, ProductId, UnconfirmedPurchase } from '@/types/billing'

/** A purchase that has not brought its product, or not yet. */
export type Attempt = 'buying' | 'failed'

interface PurchasesState {
  entitlements?: Entitlements
  unconfirmed: UnconfirmedPurchase[]
  attempts: Partial<Record<ProductId, Attempt>>
  isRestoring: boolean
}

const initialState: PurchasesState = { unconfirmed: [], attempts: {}, isRestoring: false }

export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState,
  reducers: {
    entitlementsChanged (state, { payload }: PayloadAction<Entitlements>) {
      state.entitlements = payload
      if (payload.offlineLibrary) delete state.attempts.offline_library
      if (payload.removeAds) delete state.attempts.remove_ads
    },
    unconfirmedChanged (state, { payload }: PayloadAction<UnconfirmedPurchase[]>) {
      state.unconfirmed = payload
    },
    attemptChanged (state, { payload }: PayloadAction<{ id: ProductId, attempt: Attempt | undefined }>) {
      state.attempts[payload.id] = payload.attempt
    },
    restoringChanged (state, { payload }: PayloadAction<boolean>) {
      state.isRestoring = payload
    },
  },
})

export const { entitlementsChanged, unconfirmedChanged, attemptChanged, restoringChanged } = purchasesSlice.actions
