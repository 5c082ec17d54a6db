import { selectModeFor, selectWantsSound } from '@/store/player/selectors'
import { missesForgotten, paused, progressed, statusChanged } from '@/store/player/slice'
import type { Thunk } from '../context'
import { cueSong, startSong } from './start'

export const pause = ({ isHeld = false } = {}): Thunk => (dispatch, _, { player, timers }) => {
  player.pause()
  timers.clear('unavailable')
  dispatch(paused({ isHeld }))
}

/** Also Retry for a song that failed, and replay for one that ended. */
export const resume = (): Thunk => (dispatch, getState, { player }) => {
  const { song, status, isLoaded, progress } = getState().player
  if (!song || selectWantsSound(getState())) return
  if (status === 'unavailable' && !selectModeFor(getState(), song)) return

  dispatch(missesForgotten())
  if (status === 'paused' && isLoaded) {
    dispatch(statusChanged('loading'))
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
