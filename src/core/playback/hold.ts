import { selectIsForeground } from '@/store/app/selectors'
import { selectCurrentSong, selectStatus, selectWantsSound } from '@/store/player/selectors'
import type { Thunk } from '../context'
import { playTopCard } from '../deck/play'
import { pause, resume } from './pause'

/** Silences the app for an ad, along with anything that was about to start by itself. */
export const holdPlayback = (): Thunk => (dispatch, getState) => {
  const { status, isAwaitingCard } = getState().player
  if (selectWantsSound(getState()) || isAwaitingCard || status === 'unavailable' || status === 'waiting') dispatch(pause({ isHeld: true }))
}

/** Goes on after the ad, unless the listener has paused or left meanwhile. */
export const releasePlayback = (): Thunk => (dispatch, getState) => {
  const state = getState()
  if (!state.player.isHeld) return
  dispatch(pause())
  if (selectIsForeground(state)) dispatch(selectCurrentSong(state) && selectStatus(state) !== 'unavailable' ? resume() : playTopCard())
}
