import { RESTART_AFTER_MS } from '@/config/limits'
import { t } from '@/lang'
import { selectIsForeground } from '@/store/app/selectors'
import { selectProgress, selectStatus, selectWantsSound } from '@/store/player/selectors'
import { type MoveCause, playbackEvent, songNeeded } from '@/store/player/slice'
import { EMPTY_QUEUE } from '@/store/queue/edits'
import { selectCurrentEntry, selectIndexAt, selectQueueOrigin } from '@/store/queue/selectors'
import { queueChanged } from '@/store/queue/slice'
import type { Thunk } from '../context'
import { notify } from '../notices'
import { playEntry } from './list'

export const pause = () => playbackEvent({ type: 'pause' })

/** Also Retry for a song that failed, and replay for one that ended. */
export const resume = () => playbackEvent({ type: 'resume' })

export const togglePlayback = (): Thunk => (dispatch, getState) => {
  dispatch(selectWantsSound(getState()) ? pause() : resume())
}

export const seek = (positionMs: number): Thunk => (dispatch, getState, { player }) => {
  dispatch(playbackEvent({ type: 'seek', positionMs }))
  if (getState().player.source) player.seek(positionMs)
}

/** Empties the player and the queue. */
export const stop = (): Thunk => dispatch => {
  dispatch(queueChanged(EMPTY_QUEUE))
  dispatch(playbackEvent({ type: 'clear' }))
}

export const isAutomatic = (cause: MoveCause) => cause !== 'next' && cause !== 'previous'

/** Plays the entry `step` places away, and returns whether there was one. */
export const stepInQueue = (step: 1 | -1, cause: MoveCause): Thunk<boolean> => (dispatch, getState) => {
  const index = selectIndexAt(getState(), step)
  if (index !== undefined) dispatch(playEntry(index, { isAutomatic: isAutomatic(cause), isGoingBack: step < 0 }))
  return index !== undefined
}

/** A list stops at its ends. Around any other song, whoever supplied it decides what plays. */
export const move = (step: 1 | -1, cause: MoveCause): Thunk => (dispatch, getState) => {
  const hasStepped = selectCurrentEntry(getState()) !== undefined && dispatch(stepInQueue(step, cause))
  if (!hasStepped && !selectQueueOrigin(getState())) dispatch(songNeeded(cause))
}

export const playNext = () => move(1, 'next')

export const playPrevious = (): Thunk => (dispatch, getState) => {
  const { loadId } = getState().player
  if (selectProgress(getState()).positionMs <= RESTART_AFTER_MS) dispatch(move(-1, 'previous'))

  const hasMoved = getState().player.loadId !== loadId
  if (hasMoved) return
  dispatch(seek(0))
  dispatch(resume())
}

/** The connection is back. Nothing starts by itself in the background. */
export const playWaitingSong = (): Thunk => (dispatch, getState) => {
  if (selectStatus(getState()) !== 'waiting') return
  dispatch(selectIsForeground(getState()) ? playbackEvent({ type: 'reopen' }) : pause())
}

export const dropToPreviews = (): Thunk => (dispatch, getState) => {
  dispatch(notify(t.notices.subscriptionLapsed))
  if (getState().player.mode === 'full') dispatch(playbackEvent({ type: 'reopen' }))
}
