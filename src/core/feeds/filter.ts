import { selectIsHidden } from '@/store/hiddenArtists/selectors'
import type { Song } from '@/types/song'
import { isSameRecording } from '../../../common/matching/recordings'
import type { Thunk } from '../context'

/** The songs that have no reaction, under any id, and no hidden artist. */
export const offerable = (songs: readonly Song[]): Thunk<Promise<Song[]>> => async (_, getState, { reactions }) => {
  const unreacted = await reactions.withoutReacted(songs)
  const isHidden = selectIsHidden(getState())
  return unreacted.filter(song => !isHidden(song))
}

/** Says which songs belong in a queue: those that may be offered, and the one whose swipe may yet be undone. */
export const queueable = (songs: Song[]): Thunk<Promise<(song: Song) => boolean>> => async (dispatch, getState) => {
  const { undos } = getState().feeds
  const offered = new Set(await dispatch(offerable(songs)))
  if (getState().feeds.undos !== undos) return await dispatch(queueable(songs))

  const { withdrawn } = getState().feeds
  return song => offered.has(song) || (withdrawn !== undefined && isSameRecording(song, withdrawn))
}
