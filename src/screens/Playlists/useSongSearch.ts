import { useDeferredValue, useMemo, useState } from 'react'
import { useLibrarySongs } from '@/store/library/hooks'
import { songSearch } from '@/utils/songSearch'

export const LIBRARY = { kind: 'library' } as const

/** The library's songs as they are on show. */
export function useSongSearch () {
  const library = useLibrarySongs()
  const [query, setQuery] = useState('')
  const shownQuery = useDeferredValue(query.trim())
  const matches = useMemo(() => songSearch.filter(library.items, shownQuery), [library.items, shownQuery])
  return { library, matches, isSearched: shownQuery !== '', query, setQuery }
}

export type SongSearch = ReturnType<typeof useSongSearch>
