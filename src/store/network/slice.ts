import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

interface NetworkState {
  /** Set only by how requests fare. */
  isOffline: boolean
  /** What the system says, which is a reason to check and no more. */
  seemsDisconnected: boolean
  checkedAt: number
}

const initialState: NetworkState = { isOffline: false, seemsDisconnected: false, checkedAt: 0 }

export const networkSlice = createSlice({
  name: 'network',
  initialState,
  reducers: {
    requestSettled (state, { payload }: PayloadAction<{ reached: boolean }>) {
      state.isOffline = !payload.reached
    },
    connectionHinted (state, { payload }: PayloadAction<{ isConnected: boolean }>) {
      state.seemsDisconnected = !payload.isConnected
    },
    connectionChecked (state, { payload }: PayloadAction<number>) {
      state.checkedAt = payload
    },
  },
})

export const { requestSettled, connectionHinted, connectionChecked } = networkSlice.actions
