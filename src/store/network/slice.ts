import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

interface NetworkState {
  /** Set only by how requests fare. */
  isOffline: boolean
  /** What the system says, which is a reason to check and no more. */
  seemsDisconnected: boolean
  checkedAt: number
  /** Checks since the service last answered or the system last spoke. */
  checks: number
  /** Grows whenever the connection seems to be back. */
  reconnections: number
}

const initialState: NetworkState = {
  isOffline: false,
  seemsDisconnected: false,
  checkedAt: 0,
  checks: 0,
  reconnections: 0,
}

export const networkSlice = createSlice({
  name: 'network',
  initialState,
  reducers: {
    requestSettled (state, { payload: { reached } }: PayloadAction<{ reached: boolean }>) {
      if (reached) state.checks = 0
      if (reached && state.isOffline) state.reconnections += 1
      state.isOffline = !reached
    },
    connectionHinted (state, { payload: { isConnected } }: PayloadAction<{ isConnected: boolean }>) {
      state.checks = 0
      if (isConnected && state.seemsDisconnected) state.reconnections += 1
      state.seemsDisconnected = !isConnected
    },
    connectionChecked (state, { payload }: PayloadAction<number>) {
      state.checkedAt = payload
      state.checks += 1
    },
  },
})

export const { requestSettled, connectionHinted, connectionChecked } = networkSlice.actions
