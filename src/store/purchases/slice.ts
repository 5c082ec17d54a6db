import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Entitlements } from '@/types/billing'

interface PurchasesState {
  entitlements?: Entitlements
}

const initialState: PurchasesState = {}

export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState,
  reducers: {
    entitlementsChanged (state, { payload }: PayloadAction<Entitlements>) {
      state.entitlements = payload
    },
  },
})

export const { entitlementsChanged } = purchasesSlice.actions
