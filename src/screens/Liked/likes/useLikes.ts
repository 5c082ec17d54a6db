import { useCallback, useDeferredValue, useMemo, useState } from 'react'
import { useDispatch } from '@/components/useDispatch'
import { loadLikes } from '@/core/reactions/liked'
import { playLikes } from '@/core/reactions/playLikes'
import { useHasAllLikes, useLikedSongs, useReactionTotals } from '@/store/reactions/hooks'
import { songSearch } from '@/utils/songSearch'
import { useStoredList } from '../useStoredList'

export const LIKED = { kind: 'liked' } as const

/** Liked as it is on show. The newest page arrives first, and the rest follow behind it. */
export function useLikes () {
  const dispatch = useDispatch()
  const [query, setQuery] = useState('')
  const shownQuery = useDeferredValue(query.trim())
  const total = useReactionTotals()?.likes ?? 0
  const isComplete = useHasAllLikes()
  const retry = useStoredList(loadLikes, !isComplete)

  const read = useLikedSongs()
  // Older pages arrive in quick succession, and drawing the list for each would hold up the next.
  const drawn = useDeferredValue(read)
  const all = isComplete ? read : drawn ?? read

  const songs = useMemo(() => songSearch.filter(all ?? [], shownQuery), [all, shownQuery])
  const play = useCallback((from: number | 'shuffle') => dispatch(playLikes(songs, shownQuery, from)), [dispatch, songs, shownQuery])

  return { songs, total, hasAny: Boolean(all?.length), isComplete, isSearched: shownQuery !== '', query, setQuery, play, retry }
}

export type Likes = ReturnType<typeof useLikes>
