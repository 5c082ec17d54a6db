import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { ScreenName } from '@/types/navigation'

export type BootFailure = 'newerFormat' | 'unreadable'

interface AppState {
  phase: 'idle' | 'booting' | 'ready' | 'failed'
  failure?: BootFailure
  screen?: ScreenName
  isForeground: boolean
}

const initialState: AppState = { phase: 'idle', isForeground: true }

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    bootStarted (state) {
      state.phase = 'booting'
    },
    bootFinished (state) {
      state.phase = 'ready'
    },
    bootFailed (state, { payload }: PayloadAction<BootFailure>) {
      state.phase = 'failed'
      state.failure = payload
    },
    screenShown (state, { payload }: PayloadAction<ScreenName>) {
      state.screen = payload
    },
    foregroundChanged (state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload
    },
  },
})

export const { bootStarted, bootFinished, bootFailed, screenShown, foregroundChanged } = appSlice.actions
