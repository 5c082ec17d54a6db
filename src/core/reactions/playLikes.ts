import { listQueued } from '@/store/queue/slice'
import type { Song } from '@/types/song'
import { shuffled } from '@/utils/lists'
import { songSearch } from '@/utils/songSearch'
import type { Thunk } from '../context'
import { playList } from '../playback/list'
import { readAllLikes } from './liked'

/** Plays the likes on show at once. Older ones that match `query` join the queue when they have been read. */
export const playLikes = (shown: readonly Song[], query: string, from: number | 'shuffle'): Thunk<Promise<void>> => async (dispatch, getState) => {
  dispatch(playList({ kind: 'liked' }, shown, from))
  if (getState().reactions.hasAllLikes) return

  // The list itself reports a failed read.
  const likes = await dispatch(readAllLikes()).catch(() => shown)
  const { list, index } = getState().queue
  if (!list || (list.unshuffled ?? list.songs) !== shown) return

  const queued = new Set(shown.map(song => song.id))
  const older = songSearch.filter(likes, query).filter(song => !queued.has(song.id))
  const ahead = [...list.songs.slice(index + 1), ...older]
  const songs = [...list.songs.slice(0, index + 1), ...list.unshuffled ? shuffled(ahead) : ahead]
  dispatch(listQueued({ ...list, index, songs, unshuffled: list.unshuffled && [...shown, ...older] }))
}
