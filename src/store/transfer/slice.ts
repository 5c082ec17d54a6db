import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { screenShown } from '../app/slice'

/** Work that moves the listener's data into a file, or out of one. */
export type TransferKind = 'backUp' | 'restore' | 'exportLikes'

interface Transfer {
  kind: TransferKind
  status: 'running' | 'done' | 'failed'
  /** How far it has come, or how it ended. */
  message: string
}

interface TransferState {
  latest?: Transfer
}

const initialState: TransferState = {}

export const transferSlice = createSlice({
  name: 'transfer',
  initialState,
  reducers: {
    transferChanged: (_, { payload }: PayloadAction<Transfer | undefined>) => ({ latest: payload }),
  },
  extraReducers: builder => builder.addCase(screenShown, (state, { payload }) => {
    if (payload !== 'Settings' && state.latest?.status !== 'running') delete state.latest
  }),
})

export const { transferChanged } = transferSlice.actions
