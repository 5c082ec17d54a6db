import { useCallback, useDeferredValue, useMemo, useState } from 'react'
import { useSelection } from '@/components/song/useSelection'
import { useDispatch } from '@/components/useDispatch'
import { filterByGenre, listGenres, searchEntries, type SongOrder, sortEntries } from '@/core/arrangeSongs'
import { loadLikes, readLikedReactions } from '@/core/reactions/liked'
import { useHasAllLikes, useLikedReactions, useReactionTotals } from '@/store/reactions/hooks'
import type { Reaction } from '@/types/reaction'
import { useStoredList } from './useStoredList'

const ORIGIN = { kind: 'liked' } as const
const NO_LIKES: readonly Reaction[] = []

const songsOf = (likes: readonly Reaction[]) => likes.map(like => like.snapshot)

/** The likes read so far. The newest page arrives first, and the rest follow behind it. */
function useLoadedLikes (isComplete: boolean): readonly Reaction[] {
  const read = useLikedReactions()
  // Older pages arrive in quick succession, and drawing the list for each would hold up the next.
  const drawn = useDeferredValue(read)
  return (isComplete ? read : drawn ?? read) ?? NO_LIKES
}

/** Liked as it is on show: sorted, then filtered by genre, then searched. */
export function useLikes () {
  const dispatch = useDispatch()
  const total = useReactionTotals()?.likes ?? 0
  const isComplete = useHasAllLikes()
  const retry = useStoredList(loadLikes, !isComplete)
  const all = useLoadedLikes(isComplete)

  const [order, setOrder] = useState<SongOrder>('newest')
  const [chosenGenreId, setGenreId] = useState<string>()
  const [query, setQuery] = useState('')
  const shownQuery = useDeferredValue(query.trim())

  const genres = useMemo(() => listGenres(all), [all])
  // A filter ends with its chip, which goes when its last song is unliked.
  const genreId = genres.length > 1 ? genres.find(genre => genre.id === chosenGenreId)?.id : undefined

  const sorted = useMemo(() => sortEntries(all, order), [all, order])
  const ofGenre = useMemo(() => filterByGenre(sorted, genreId), [sorted, genreId])
  const entries = useMemo(() => searchEntries(ofGenre, shownQuery), [ofGenre, shownQuery])
  const songs = useMemo(() => songsOf(entries), [entries])
  const selection = useSelection(songs)

  const loadAll = useCallback(async () => {
    const whole = sortEntries(await dispatch(readLikedReactions()), order)
    return songsOf(searchEntries(filterByGenre(whole, genreId), shownQuery))
  }, [dispatch, order, genreId, shownQuery])

  return {
    list: { songs, origin: ORIGIN, loadAll: isComplete ? undefined : loadAll },
    entries,
    selection,
    total,
    hasAny: all.length > 0,
    isComplete,
    isFiltered: shownQuery !== '' || genreId !== undefined,
    retry,
    search: { value: query, onChangeText: setQuery },
    sort: { order, onChange: setOrder },
    genreFilter: { options: genres, value: genreId, onChange: setGenreId },
  }
}

export type Likes = ReturnType<typeof useLikes>
