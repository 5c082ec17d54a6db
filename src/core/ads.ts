import { AD_GAP_MS, SWIPES_PER_AD } from '@/config/limits'
import { selectShowsAds } from '@/store/ads/selectors'
import { adCountsChanged, interstitialRequested, interstitialSettled } from '@/store/ads/slice'
import type { AdState } from '@/types/ads'
import { msSince, nowIso } from '@/utils/time'
import type { Thunk } from './context'
import { runUndoClock, stopUndoClock } from './deck/undo'
import { holdPlayback } from './playback/hold'

const isDue = ({ swipesSinceAd, lastInterstitialAt }: AdState) =>
  swipesSinceAd >= SWIPES_PER_AD && (!lastInterstitialAt || msSince(lastInterstitialAt) >= AD_GAP_MS)

export const showInterstitialIfDue = (): Thunk<Promise<void>> => async (dispatch, getState, { ads }) => {
  const { counts, isRequested } = getState().ads
  if (!ads || isRequested || !selectShowsAds(getState()) || !isDue(counts)) return

  let undoTimeLeft: number | undefined
  dispatch(interstitialRequested())
  try {
    await ads.showInterstitial(() => {
      dispatch(adCountsChanged({ swipesSinceAd: 0, lastInterstitialAt: nowIso() }))
      dispatch(holdPlayback())
      undoTimeLeft = dispatch(stopUndoClock())
    })
  } catch {
    // The counts stand, so the next swipe asks again.
  }
  dispatch(interstitialSettled())
  if (undoTimeLeft !== undefined) dispatch(runUndoClock(undoTimeLeft))
}
