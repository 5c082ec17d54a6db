import { noticeDismissed } from '@/store/notices/slice'
import type { Thunk } from './context'
import { restorePlay } from './history'
import { saveReaction } from './reactions/react'

/** The toast's Undo. */
export const undoRemoval = (): Thunk => (dispatch, getState) => {
  const removed = getState().notices.current?.removed
  dispatch(noticeDismissed())
  if (removed) void dispatch('like' in removed ? saveReaction(removed.like) : restorePlay(removed.play))
}
