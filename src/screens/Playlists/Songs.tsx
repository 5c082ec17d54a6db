import type { PropsWithChildren } from 'react'
import { StyleSheet } from 'react-native'
import { SearchField } from '@/components/common/SearchField'
import { SkeletonRows } from '@/components/common/Skeleton'
import { StateMessage } from '@/components/common/StateView'
import { ListState } from '@/components/library/ListState'
import { ReadProblem } from '@/components/library/ReadProblem'
import { useReading } from '@/components/library/useReading'
import { SongList } from '@/components/song/SongList'
import { loadLibrarySongs } from '@/core/library/songs'
import { t } from '@/lang'
import { isArriving } from '@/store/library/remoteList'
import { spacing } from '@/theme'
import { LIBRARY, type SongSearch } from './useSongSearch'

/** The library's songs, under their search field and any children. */
export function Songs ({ library, matches, query, setQuery, children }: PropsWithChildren<SongSearch>) {
  const retry = useReading(library, loadLibrarySongs)
  if (library.items.length === 0) return <ListState list={library} subject='songs' empty={{ icon: 'albums', ...t.playlists.noSongs }} onRetry={retry} />

  return (
    <>
      <ReadProblem list={library} onRetry={retry} />
      <SongList
        songs={matches}
        origin={LIBRARY}
        ListHeaderComponent={
          <>
            <SearchField placeholder={t.playlists.searchSongs(library.items.length)} value={query} onChangeText={setQuery} style={styles.search} />
            {children}
          </>
        }
        ListEmptyComponent={isArriving(library) ? null : <StateMessage icon='search' {...t.playlists.noMatches} />}
        ListFooterComponent={isArriving(library) ? <SkeletonRows count={2} /> : null}
      />
    </>
  )
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
