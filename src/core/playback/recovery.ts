import { MISSES_TO_STOP, REQUEST_TIMEOUT_MS, UNAVAILABLE_PAUSE_MS } from '@/config/limits'
import { t } from '@/lang'
import { selectIsForeground } from '@/store/app/selectors'
import { selectStorefront } from '@/store/auth/selectors'
import { selectWantsSound } from '@/store/player/selectors'
import { songMissed, songRequested, sourceFailed } from '@/store/player/slice'
import { selectIndexAt, selectList } from '@/store/queue/selectors'
import type { Thunk } from '../context'
import { playNextCard } from '../deck/play'
import { notify } from '../notices'
import { stepInList } from './list'
import { pause } from './pause'
import { cueSong, startSong } from './start'

/** A source that fails is tried once more, looked up afresh because stored addresses expire. */
export const retrySource = (): Thunk<Promise<void>> => async (dispatch, getState, { music, lookahead, player }) => {
  const { song, mode, progress, isRetry } = getState().player
  if (!song || !mode) return
  if (mode !== 'offline') lookahead.forget({ song, mode })
  if (!selectWantsSound(getState())) return dispatch(cueSong(song, progress))

  // A new request, so that whatever else the failed load has to say is ignored.
  player.pause()
  dispatch(songRequested({ song, mode, progress, isRetry: true, status: isRetry ? 'failed' : 'loading' }))
  if (isRetry) return

  const { loadId } = getState().player
  const [fresh = song] = mode === 'offline' ? [] : await music.fetchSongs([song.id], selectStorefront(getState())).catch(() => [])
  if (getState().player.loadId !== loadId) return
  dispatch(selectWantsSound(getState()) ? startSong(fresh, { progress, isRetry: true }) : cueSong(fresh, progress))
}

/** Runs on each new request or status: it watches for a stall, and moves past a song that can't play. */
export const superviseSong = (): Thunk => (dispatch, getState, { timers, player }) => {
  const { song, status, loadId } = getState().player
  timers.clear('stall')
  timers.clear('unavailable')
  if (status === 'loading') timers.set('stall', REQUEST_TIMEOUT_MS, () => dispatch(sourceFailed()))
  if (!song || (status !== 'failed' && status !== 'unavailable')) return

  dispatch(songMissed())
  const movesOn = getState().player.misses < MISSES_TO_STOP
  if (selectList(getState())) {
    dispatch(notify(status === 'failed' ? t.notices.couldNotPlay(song.title) : t.notices.notInRegion(song.title)))
    const goesBack = getState().queue.isGoingBack && selectIndexAt(getState(), -1) !== undefined
    if (movesOn) dispatch(stepInList(goesBack ? -1 : 1))
  } else if (movesOn && !selectIsForeground(getState())) {
    // Nobody is there to read the card, and a phone suspends a silent app along with its timers.
    dispatch(playNextCard())
  } else if (movesOn && status === 'unavailable') {
    timers.set('unavailable', UNAVAILABLE_PAUSE_MS, () => dispatch(playNextCard()))
  }
  // Stopping clears the old song off the lock screen, but gives up the audio session, so not when another song follows.
  if (getState().player.loadId === loadId) player.stop()
}

export const playWaitingSong = (): Thunk => (dispatch, getState) => {
  const { song, status, progress } = getState().player
  if (song && status === 'waiting') dispatch(selectIsForeground(getState()) ? startSong(song, { progress }) : pause())
}

export const dropToPreviews = (): Thunk => (dispatch, getState) => {
  dispatch(notify(t.notices.subscriptionLapsed))
  const { song, mode } = getState().player
  if (song && mode === 'full') dispatch(selectWantsSound(getState()) ? startSong(song) : cueSong(song))
}
