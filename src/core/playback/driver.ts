import { MISSES_TO_STOP, REQUEST_TIMEOUT_MS } from '@/config/limits'
import { t } from '@/lang'
import { selectIsCached } from '@/store/cache/selectors'
import type { PlayerState } from '@/store/player/machine'
import { selectModeFor } from '@/store/player/selectors'
import { playbackEvent } from '@/store/player/slice'
import { selectCurrentEntry, selectIndexAt, selectRepeat } from '@/store/queue/selectors'
import type { Player } from '@/types/player'
import type { Song } from '@/types/song'
import type { Thunk } from '../context'
import { recordPlay } from '../history'
import { notify } from '../notices'
import { playEntry } from './list'
import { setSleepTimer } from './sleepTimer'
import { failSource, lookUpSong, openSource } from './sources'
import { move } from './transport'

/** A preview that takes this long to start may have moved. */
const SLOW_START_MS = 2000
const SLOW_STREAM_MS = 5000

/** During a call the player is left as it was, so that it can resume by itself. */
const maySound = ({ status, isHeld }: PlayerState) =>
  !isHeld && (status === 'buffering' || status === 'playing' || status === 'interrupted')

/** Sends the one command, if any, that takes the player from one state to the other. */
function command (player: Player, before: PlayerState, now: PlayerState): void {
  const { status, song, source, loadId, progress } = now
  if (song && source && source !== before.source) {
    const { title, artist } = song
    return player.load({ loadId, source, title, artist, positionMs: progress.positionMs, autoplay: maySound(now) })
  }
  // Stopping clears the lock screen, but gives up the audio session, so it is not for when another song may follow.
  if (status === 'empty' || (status === 'cued' && song?.id !== before.song?.id)) return player.stop()
  if (status === 'opening' || status === 'ended') return

  const isResumed = before.status === 'interrupted' && status === 'buffering'
  if (maySound(now) && (isResumed || !maySound(before))) player.play()
  if (!maySound(now) && maySound(before)) player.pause()
}

/** A queued song may have been stored for months, so it is looked up while it starts. Any other, only if it is slow. */
const watchBuffering = (song: Song, isNewSource: boolean): Thunk => (dispatch, getState, { timers }) => {
  const { loadId, mode, isRetry } = getState().player
  timers.set('stall', REQUEST_TIMEOUT_MS, () => dispatch(failSource(loadId)))
  if (!isNewSource || mode !== 'preview' || isRetry) return

  if (selectCurrentEntry(getState())) void dispatch(lookUpSong(song))
  else timers.set('slowStart', SLOW_START_MS, () => { void dispatch(lookUpSong(song)) })
}

/** In a tunnel, requests hang before they fail. A subscriber then hears the preview, if it is on the device. */
const watchStream = (song: Song): Thunk => (dispatch, getState, { timers }) => {
  const state = getState()
  const { loadId, hasSounded, isStreamGivenUp, progress } = state.player
  const isStarting = !hasSounded && !isStreamGivenUp && progress.positionMs === 0
  if (!isStarting || selectModeFor(state, song) !== 'full' || !selectIsCached(state, song)) return

  timers.set('slowStart', SLOW_STREAM_MS, () => dispatch(playbackEvent({ type: 'streamTooSlow', loadId })))
}

const playOn = (): Thunk => (dispatch, getState) => {
  const state = getState()
  if (state.player.sleepTimer === 'endOfSong') dispatch(setSleepTimer(undefined))
  else if (selectRepeat(state) === 'one') dispatch(playEntry(state.queue.index, { isAutomatic: true }))
  else dispatch(move(1, 'ended'))
}

function describeMiss (song: Song, { status, failure }: PlayerState): string {
  if (status === 'failed') return failure ?? t.notices.couldNotPlay(song.title)
  return song.isRemoved ? t.player.songRemoved(song.title) : t.notices.notInRegion(song.title)
}

const passOver = (song: Song, cause: 'failed' | 'unavailable'): Thunk => (dispatch, getState) => {
  const state = getState()
  if (selectCurrentEntry(state)) dispatch(notify(describeMiss(song, state.player)))
  if (state.player.misses >= MISSES_TO_STOP) return

  const goesBack = state.queue.isGoingBack && selectIndexAt(state, -1) !== undefined
  dispatch(move(goesBack ? -1 : 1, cause))
}

/** Runs after each playback event. It makes the player match the state, and starts the work that a new state needs. */
export const drivePlayer = (before: PlayerState): Thunk => (dispatch, getState, { player, timers, log }) => {
  const now = getState().player
  const { status, song, mode } = now
  const isNewLoad = now.loadId !== before.loadId
  if (status === before.status && !isNewLoad && now.isHeld === before.isHeld) return

  timers.clear('stall')
  timers.clear('slowStart')
  if (song && status === 'buffering' && !now.isHeld) dispatch(watchBuffering(song, now.source !== before.source))
  if (song && (status === 'opening' || status === 'buffering') && !now.isHeld) dispatch(watchStream(song))
  command(player, before, now)

  if (song && mode && status === 'playing' && !before.hasSounded) {
    dispatch(recordPlay(song, mode)).catch(error => log.error('adding a play to Recent', error))
  }
  if (song && status === 'opening' && isNewLoad) void dispatch(openSource(song))
  // A seek can take a paused song to its end.
  if (status === 'ended' && isNewLoad && before.status !== 'paused') dispatch(playOn())
  if (song && (status === 'failed' || status === 'unavailable') && !now.isHeld) dispatch(passOver(song, status))
}
