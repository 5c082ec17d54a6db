import { playbackEvent } from '@/store/player/slice'
import type { Thunk } from '../context'
import { pause } from './transport'

const fallAsleep = (): Thunk => dispatch => {
  dispatch(setSleepTimer(undefined))
  dispatch(pause())
}

/** Stops the music after some minutes or at the end of the song. `undefined` turns the timer off. */
export const setSleepTimer = (minutes: number | 'endOfSong' | undefined): Thunk => (dispatch, _, { timers }) => {
  timers.clear('sleep')
  if (typeof minutes !== 'number') {
    dispatch(playbackEvent({ type: 'setSleepTimer', sleepTimer: minutes }))
    return
  }
  const delayMs = minutes * 60_000
  dispatch(playbackEvent({ type: 'setSleepTimer', sleepTimer: { endsAt: Date.now() + delayMs } }))
  timers.set('sleep', delayMs, () => dispatch(fallAsleep()))
}

/** A timer stands still while the app is suspended, so the time itself decides. */
export const checkSleepTimer = (): Thunk => (dispatch, getState) => {
  const { sleepTimer } = getState().player
  if (typeof sleepTimer === 'object' && Date.now() >= sleepTimer.endsAt) dispatch(fallAsleep())
}
