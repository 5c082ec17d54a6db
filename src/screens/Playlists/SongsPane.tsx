import { type PropsWithChildren, useCallback, useDeferredValue, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { SearchField } from '@/components/common/SearchField'
import { SkeletonRows } from '@/components/common/Skeleton'
import { StateMessage } from '@/components/common/StateView'
import { ListState, ReadProblem } from '@/components/library/ListState'
import { useRemoteList } from '@/components/library/useRemoteList'
import { Overview } from '@/components/song/Overview'
import { SongList } from '@/components/song/SongList'
import { useDispatch } from '@/components/useDispatch'
import { libraryQuery, readWholeLibrary } from '@/core/library'
import { t } from '@/lang'
import { spacing } from '@/theme'
import { songSearch } from '../../../common/matching/search'

const LIBRARY = { kind: 'library' } as const

/** The library's songs, with the search applied. Nothing is read until they are shown. */
export function useLibrarySongs ({ isShown }: { isShown: boolean }) {
  const dispatch = useDispatch()
  const library = useRemoteList(libraryQuery.useQuery(undefined, { skip: !isShown }))
  const [text, setText] = useState('')
  const query = useDeferredValue(text.trim())
  const songs = useMemo(() => songSearch.filter(library.items, query), [library.items, query])
  const loadAll = useCallback(
    async () => songSearch.filter(await dispatch(readWholeLibrary()), query),
    [dispatch, query],
  )
  const playable = { songs, origin: LIBRARY, loadAll: library.isWhole ? undefined : loadAll }
  return { library, playable, isSearched: query !== '', text, setText }
}

type LibrarySongs = ReturnType<typeof useLibrarySongs>

export function SongsOverview ({ library, playable, isSearched }: LibrarySongs) {
  const count = isSearched ? t.common.matchCount : t.common.songCount
  return <Overview {...playable} caption={library.items.length > 0 ? count(playable.songs.length) : undefined} />
}

/** The library's songs, under their search field and any children. */
export function SongsPane ({ library, playable, text, setText, children }: PropsWithChildren<LibrarySongs>) {
  if (library.items.length === 0) {
    return <ListState list={library} subject='songs' empty={{ icon: 'albums', ...t.playlists.noSongs }} />
  }

  const placeholder = t.playlists.searchSongs(library.items.length)
  return (
    <>
      <ReadProblem list={library} />
      <SongList
        {...playable}
        ListHeaderComponent={
          <>
            <SearchField placeholder={placeholder} value={text} onChangeText={setText} style={styles.search} />
            {children}
          </>
        }
        ListEmptyComponent={library.isLoading ? null : <StateMessage icon='search' {...t.playlists.noMatches} />}
        ListFooterComponent={library.isLoading ? <SkeletonRows count={2} /> : null}
      />
    </>
  )
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
