import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Entitlements, Product, ProductId } from '@/types/billing'

/** A purchase that has not brought its product, or not yet. */
export type Attempt = 'buying' | 'pending' | 'failed'

/** Why there are no products to show. */
export type NoProducts = 'loading' | 'unreachable' | 'unavailable'

interface PurchasesState {
  entitlements?: Entitlements
  products: Product[] | NoProducts
  attempts: Partial<Record<ProductId, Attempt>>
  isRestoring: boolean
}

const initialState: PurchasesState = { products: 'loading', attempts: {}, isRestoring: false }

export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState,
  reducers: {
    entitlementsChanged (state, { payload }: PayloadAction<Entitlements>) {
      state.entitlements = payload
      if (payload.offlineLibrary) delete state.attempts.offline_library
      if (payload.removeAds) delete state.attempts.remove_ads
    },
    productsChanged (state, { payload }: PayloadAction<PurchasesState['products']>) {
      state.products = payload
    },
    attemptChanged (state, { payload }: PayloadAction<{ id: ProductId, attempt: Attempt | undefined }>) {
      state.attempts[payload.id] = payload.attempt
    },
    restoringChanged (state, { payload }: PayloadAction<boolean>) {
      state.isRestoring = payload
    },
  },
})

export const { entitlementsChanged, productsChanged, attemptChanged, restoringChanged } = purchasesSlice.actions
