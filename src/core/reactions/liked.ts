import { allLikes, newestLikes, selectLikedPages } from '@/store/reactions/selectors'
import { likesRead } from '@/store/reactions/slice'
import type { Song } from '@/types/song'
import { songSearch } from '@/utils/songSearch'
import type { Thunk } from '../context'

/** The first read fills a screen. The later ones are short enough to leave it responsive. */
const FIRST_PAGES = 2
const LATER_PAGES = 16

/** Reads Liked into the store from the newest down, until it holds `count` songs. Rejects if storage can't be read. */
export const loadLikes = (count = Infinity): Thunk<Promise<void>> => async (dispatch, getState, { ledger }) => {
  const hasEnough = () => getState().reactions.hasAllLikes ||
    (count < Infinity && newestLikes(selectLikedPages(getState()) ?? {}, count).length === count)

  let next: number | undefined
  let { generation } = getState().reactions
  while (!hasEnough()) {
    const read = await ledger.readLiked(next === undefined ? FIRST_PAGES : LATER_PAGES, next)
    if (generation === getState().reactions.generation) {
      songSearch.prepare(Object.values(read.pages).flat().map(entry => entry.song))
      dispatch(likesRead({ ...read, isLast: read.next === undefined }))
      next = read.next
    } else {
      generation = getState().reactions.generation
      next = undefined
    }
  }
}

/** Every liked song, newest first. */
export const readAllLikes = (): Thunk<Promise<readonly Song[]>> => async (dispatch, getState) => {
  await dispatch(loadLikes())
  return allLikes(selectLikedPages(getState()) ?? {})
}
