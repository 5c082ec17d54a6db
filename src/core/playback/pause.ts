import { selectModeFor, selectWantsSound } from '@/store/player/selectors'
import { missesForgotten, paused, type Pauser, progressed, resumed } from '@/store/player/slice'
import type { Thunk } from '../context'
import { cueSong, startSong } from './start'

/** An unavailable card stays, where it was about to give way to the next. */
export const stopMovingOn = (): Thunk => (_dispatch, _getState, { timers }) => timers.clear('unavailable')

export const pause = (by: Pauser = 'listener'): Thunk => (dispatch, _, { player }) => {
  player.pause()
  dispatch(stopMovingOn())
  dispatch(paused(by))
}

/** Also Retry for a song that failed, and replay for one that ended. */
export const resume = (): Thunk => (dispatch, getState, { player }) => {
  const { song, status, isLoaded, progress } = getState().player
  if (!song || selectWantsSound(getState())) return
  if (status === 'unavailable' && !selectModeFor(getState(), song)) return

  dispatch(missesForgotten())
  if (status === 'paused' && isLoaded) {
    dispatch(resumed())
    player.play()
  } else {
    dispatch(startSong(song, { progress: status === 'ended' ? undefined : progress }))
  }
}

export const togglePlayback = (): Thunk => (dispatch, getState) => dispatch(selectWantsSound(getState()) ? pause() : resume())

export const seek = (positionMs: number): Thunk => (dispatch, getState, { player }) => {
  const { song, status, isLoaded, progress } = getState().player
  if (song && status === 'ended') {
    dispatch(cueSong(song, { ...progress, positionMs }))
    return
  }
  dispatch(progressed({ positionMs }))
  if (isLoaded) player.seek(positionMs)
}
