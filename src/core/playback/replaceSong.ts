import { songRenamed } from '@/store/player/slice'
import { listQueued } from '@/store/queue/slice'
import type { Song } from '@/types/song'
import type { Thunk } from '../context'
import { updatePlaysOf } from '../history'

/** Shows a song's new details in the player, the queue and Recent. It never rejects. */
export const replaceSong = (song: Song): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { list, index } = getState().queue
  const replaced = (songs: readonly Song[]) => songs.map(other => other.id === song.id ? song : other)

  dispatch(songRenamed(song))
  if (list) dispatch(listQueued({ ...list, index, songs: replaced(list.songs), unshuffled: list.unshuffled && replaced(list.unshuffled) }))
  await dispatch(updatePlaysOf([song])).catch(() => {})
}
