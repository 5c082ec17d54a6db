import type { Song } from '@/types/song'
import { songSearch } from '@/utils/songSearch'
import type { Thunk } from '../context'
import { playList } from '../playback/list'
import { readAllLikes } from './liked'

/** Plays the likes on show at once. Older ones that match `query` join the queue when they have been read. */
export const playLikes = (shown: readonly Song[], query: string, from: number | 'shuffle'): Thunk => dispatch => {
  const whole = dispatch(readAllLikes()).then(likes => songSearch.filter(likes, query))
  dispatch(playList({ kind: 'liked' }, shown, from, whole))
}
