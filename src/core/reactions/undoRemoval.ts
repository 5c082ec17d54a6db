import { noticeDismissed } from '@/store/notices/slice'
import type { Thunk } from '../context'
import { undoHiding } from './hiddenArtists'
import { putBackPlays } from '../history'
import { putBackLikes } from './react'

/** The toast's Undo. */
export const undoRemoval = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { likes, plays, artists, card } = getState().notices.current?.removed ?? {}
  dispatch(noticeDismissed())
  if (likes) await dispatch(putBackLikes(likes))
  if (plays) await dispatch(putBackPlays(plays))
  if (artists) await dispatch(undoHiding(artists, card))
}
