import { useMemo } from 'react'
import type { ScreenName } from '@/types/navigation'
import { useWhileShown } from '../app/hooks'
import { useSelector } from '../useSelector'
import { likedReactions, newestLikes, selectLastSwipe, selectLikedPages } from './selectors'

/** The likes read so far, newest first. */
export function useLikedReactions () {
  const pages = useWhileShown('Liked', selectLikedPages)
  return pages && likedReactions(pages)
}

export function useNewestLikes (count: number) {
  const pages = useSelector(selectLikedPages)
  return useMemo(() => pages && newestLikes(pages, count), [pages, count])
}

export const useHasAllLikes = () => useSelector(state => state.reactions.hasAllLikes)
export const useReactionTotals = () => useSelector(state => state.reactions.totals)
export const useReactionsRevisionOn = (screen: ScreenName) => useWhileShown(screen, state => state.reactions.revision)

/** The kind of the swipe that can still be undone. */
export const useUndoableSwipe = () => useSelector(state => selectLastSwipe(state)?.kind)
