import { allLikes, likedReactions, newestLikes, selectLikedPages } from '@/store/reactions/selectors'
import { likesRead } from '@/store/reactions/slice'
import type { Reaction } from '@/types/reaction'
import type { Song } from '@/types/song'
import { prepareEntries } from '../arrangeSongs'
import type { Thunk } from '../context'

/** The first read fills a screen. The later ones are short enough to leave it responsive. */
const FIRST_PAGES = 4
const LATER_PAGES = 32

/** Reads Liked into the store from the newest down, until it holds `count` songs. Rejects if storage can't be read. */
export const loadLikes = (count = Infinity): Thunk<Promise<void>> => async (dispatch, getState, { reactions }) => {
  const hasEnough = () => getState().reactions.hasAllLikes ||
    (count < Infinity && newestLikes(selectLikedPages(getState()) ?? {}, count).length === count)

  let next: number | undefined
  let { generation } = getState().reactions
  while (!hasEnough()) {
    const part = await reactions.readLiked(next === undefined ? FIRST_PAGES : LATER_PAGES, next)
    if (generation === getState().reactions.generation) {
      prepareEntries(part.likes)
      dispatch(likesRead({ ...part, isLast: part.next === undefined }))
      next = part.next
    } else {
      generation = getState().reactions.generation
      next = undefined
    }
  }
}

/** Every like, newest first. */
export const readLikedReactions = (): Thunk<Promise<readonly Reaction[]>> => async (dispatch, getState) => {
  await dispatch(loadLikes())
  return likedReactions(selectLikedPages(getState()) ?? {})
}

/** Every liked song, newest first. */
export const readAllLikes = (): Thunk<Promise<readonly Song[]>> => async (dispatch, getState) => {
  await dispatch(loadLikes())
  return allLikes(selectLikedPages(getState()) ?? {})
}
