import { AD_GAP_MS, SWIPES_PER_AD } from '@/config/limits'
import { selectShowsAds } from '@/store/ads/selectors'
import { adCountsChanged, interstitialRequested, interstitialSettled } from '@/store/ads/slice'
import { selectIsForeground } from '@/store/app/selectors'
import { playbackEvent } from '@/store/player/slice'
import type { RootState } from '@/store/reducer'
import type { AdState } from '@/types/ads'
import { msSince, nowIso } from '@/utils/time'
import type { Thunk } from './context'

const isDue = ({ swipesSinceAd, lastInterstitialAt }: AdState) =>
  swipesSinceAd >= SWIPES_PER_AD && (!lastInterstitialAt || msSince(lastInterstitialAt) >= AD_GAP_MS)

/** Calls `onShown` if an ad covers the screen, and resolves once it has closed. */
export const showInterstitialIfDue = (onShown: () => void): Thunk<Promise<void>> =>
  async (dispatch, getState, { ads, log }) => {
    const { counts, isRequested } = getState().ads
    if (!ads || isRequested || !selectShowsAds(getState()) || !isDue(counts)) return

    dispatch(interstitialRequested())
    try {
      await ads.showInterstitial(() => {
        dispatch(adCountsChanged({ swipesSinceAd: 0, lastInterstitialAt: nowIso() }))
        dispatch(playbackEvent({ type: 'hold' }))
        onShown()
      })
    } catch (error) {
      // The counts stand, so the next swipe asks again.
      log.error('showing an ad', error)
    }
    dispatch(interstitialSettled())
  }

/** An ad with a window of its own can close before the app is back in front. */
export const selectIsAdOver = (state: RootState) =>
  state.player.isHeld && !state.ads.isRequested && selectIsForeground(state)

export const resumeAfterAd = () => playbackEvent({ type: 'release' })
