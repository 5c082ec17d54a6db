import { useMemo } from 'react'
import { useWhileShown } from '../app/hooks'
import { useSelector } from '../useSelector'
import { allLikes, newestLikes, selectLastSwipe, selectLikedPages } from './selectors'

/** The likes read so far, newest first. */
export function useLikedSongs () {
  const pages = useWhileShown('Liked', selectLikedPages)
  return pages && allLikes(pages)
}

export function useNewestLikes (count: number) {
  const pages = useSelector(selectLikedPages)
  return useMemo(() => pages && newestLikes(pages, count), [pages, count])
}

export const useHasAllLikes = () => useSelector(state => state.reactions.hasAllLikes)
export const useReactionTotals = () => useSelector(state => state.reactions.totals)
export const useReactionsRevision = () => useSelector(state => state.reactions.revision)

/** The kind of the swipe that can still be undone. */
export const useUndoableSwipe = () => useSelector(state => selectLastSwipe(state)?.kind)
