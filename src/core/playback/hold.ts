import { selectIsForeground } from '@/store/app/selectors'
import { selectWantsSound } from '@/store/player/selectors'
import type { RootState } from '@/store/reducer'
import type { Thunk } from '../context'
import { playTopCard } from '../deck/play'
import { pause, resume } from './pause'

/** Silences the app for an ad, along with anything that was about to start by itself. */
export const holdPlayback = (): Thunk => (dispatch, getState) => {
  const { status, isAwaitingCard, pausedBy } = getState().player
  if (pausedBy) return
  if (selectWantsSound(getState()) || isAwaitingCard || status === 'unavailable' || status === 'waiting') dispatch(pause('ad'))
}

/** An ad with a window of its own can close before the app is back in front. */
export const selectIsHoldOver = (state: RootState) => state.player.pausedBy === 'ad' && !state.ads.isRequested && selectIsForeground(state)

export const releasePlayback = (): Thunk => (dispatch, getState) => {
  const { song, status } = getState().player
  // A late report may say that the song is playing, and `resume` would then do nothing.
  dispatch(pause())
  dispatch(song && status !== 'unavailable' ? resume() : playTopCard())
}
