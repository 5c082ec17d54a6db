import { useMemo } from 'react'
import { useIsShown } from '../app/hooks'
import { useSelector } from '../useSelector'
import { allLikes, newestLikes, selectLastSwipe, selectLikedPages } from './selectors'

/** The likes read so far, newest first. While Liked is out of sight the list stands still, so a swipe costs it nothing. */
export function useLikedSongs () {
  const isShown = useIsShown('Liked')
  const pages = useSelector(selectLikedPages, (before, after) => before === after || (!isShown && before !== undefined))
  return pages && allLikes(pages)
}

export function useNewestLikes (count: number) {
  const pages = useSelector(selectLikedPages)
  return useMemo(() => pages && newestLikes(pages, count), [pages, count])
}

export const useReactionTotals = () => useSelector(state => state.reactions.totals)
export const useReactionsRevision = () => useSelector(state => state.reactions.revision)

/** The kind of the swipe that can still be undone. */
export const useUndoableSwipe = () => useSelector(state => selectLastSwipe(state)?.kind)
