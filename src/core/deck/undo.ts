import { selectLastSwipe } from '@/store/reactions/selectors'
import { swipeUndone, undoClockSet, undoEnded } from '@/store/reactions/slice'
import type { Thunk } from '../context'
import { returnCard } from '../feeds/queues'
import { reportUnsaved } from '../storage/reportUnsaved'
import { takeOverWithDeck } from './play'

export const runUndoClock = (remainingMs: number): Thunk => (dispatch, _, { timers }) => {
  dispatch(undoClockSet(Date.now() + remainingMs))
  timers.set('undo', remainingMs, () => dispatch(undoEnded()))
}

/** Returns the time that was left. */
export const stopUndoClock = (): Thunk<number> => (_, getState, { timers }) => {
  timers.clear('undo')
  return Math.max(0, getState().reactions.undoUntil - Date.now())
}

export const undoSwipe = (): Thunk<Promise<void>> => async (dispatch, getState, { reactions, storage }) => {
  const swipe = selectLastSwipe(getState())
  // Android stops timers in the background, so the time itself decides.
  if (!swipe || Date.now() > getState().reactions.undoUntil) {
    dispatch(undoEnded())
    return
  }

  const undone = reactions.undoRecord()
  storage.withNextWrite(() => {
    dispatch(swipeUndone())
    dispatch(returnCard(swipe.card))
    dispatch(takeOverWithDeck())
  })
  await dispatch(reportUnsaved('undoing a swipe', undone))
}
