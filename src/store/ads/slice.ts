import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { AdState } from '@/types/ads'
import { swiped, swipeUndone } from '../reactions/slice'

interface AdsState {
  counts: AdState
  /** From asking for an interstitial until it has closed or failed. */
  isRequested: boolean
}

const initialState: AdsState = { counts: { swipesSinceAd: 0 }, isRequested: false }

export const adsSlice = createSlice({
  name: 'ads',
  initialState,
  reducers: {
    adCountsChanged (state, { payload }: PayloadAction<AdState>) {
      state.counts = payload
    },
    interstitialRequested (state) {
      state.isRequested = true
    },
    interstitialSettled (state) {
      state.isRequested = false
    },
  },
  extraReducers: builder => builder
    .addCase(swiped, ({ counts }) => {
      counts.swipesSinceAd++
    })
    .addCase(swipeUndone, ({ counts }) => {
      counts.swipesSinceAd = Math.max(0, counts.swipesSinceAd - 1)
    }),
})

export const { adCountsChanged, interstitialRequested, interstitialSettled } = adsSlice.actions
