import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { FIRST_FEED } from '@/config/feeds'
import type { Preferences } from '@/types/preferences'

const initialState: Preferences = { isOnboarded: false, feedId: FIRST_FEED.id, repeat: 'off', offlineSort: 'date' }

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged (state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload)
    },
  },
})

export const { preferencesChanged } = preferencesSlice.actions
