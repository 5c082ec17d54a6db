import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import type { AuthState } from '@/types/music'

interface AuthSliceState {
  account: AuthState
  deviceRegion?: string
}

const initialState: AuthSliceState = {
  account: { status: 'notDetermined', canPlayCatalog: false, librarySyncOn: false },
}

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    authRead (state, { payload }: PayloadAction<AuthState>) {
      if (!shallowEqual(state.account, payload)) state.account = payload
    },
    deviceRegionRead (state, { payload }: PayloadAction<string | undefined>) {
      state.deviceRegion = payload
    },
  },
})

export const { authRead, deviceRegionRead } = authSlice.actions
