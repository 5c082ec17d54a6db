import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { HistoryEntry } from '@/types/playback'

interface HistoryState {
  /** Newest first, and absent until first read. */
  entries?: HistoryEntry[]
}

const initialState: HistoryState = {}

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    historyChanged: (_, { payload }: PayloadAction<HistoryEntry[]>) => ({ entries: payload }),
  },
})

export const { historyChanged } = historySlice.actions
