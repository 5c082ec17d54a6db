import type { FlashListRef } from '@shopify/flash-list'
import { useDeferredValue, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { SearchField } from '@/components/common/SearchField'
import { SkeletonRows } from '@/components/common/Skeleton'
import { StateView } from '@/components/common/StateView'
import { ListState } from '@/components/library/ListState'
import { ReadProblem } from '@/components/library/ReadProblem'
import { useReading } from '@/components/library/useReading'
import { PlayAllBar } from '@/components/song/PlayAllBar'
import { SongList } from '@/components/song/SongList'
import { loadLibrarySongs } from '@/core/library/songs'
import { t } from '@/lang'
import { useLibrarySongs } from '@/store/library/hooks'
import { isArriving } from '@/store/library/remoteList'
import { spacing } from '@/theme'
import type { Song } from '@/types/song'
import { songSearch } from '@/utils/songSearch'

const ORIGIN = { kind: 'library' } as const

/** The library's songs. With `isRoomy`, the search and the buttons share a line. */
export function Songs ({ isRoomy }: { isRoomy: boolean }) {
  const library = useLibrarySongs()
  const retry = useReading(library, loadLibrarySongs)
  const list = useRef<FlashListRef<Song>>(null)
  const [query, setQuery] = useState('')
  const settledQuery = useDeferredValue(query)
  const matches = useMemo(() => songSearch.filter(library.items, settledQuery), [library.items, settledQuery])

  if (library.items.length === 0) return <ListState list={library} subject='songs' empty={{ icon: 'albums', ...t.playlists.noSongs }} onRetry={retry} />

  function search (text: string) {
    setQuery(text)
    list.current?.scrollToTop()
  }

  return (
    <>
      <View style={[styles.controls, isRoomy && styles.line]}>
        <SearchField placeholder={t.playlists.searchSongs(library.items.length)} value={query} onChangeText={search} style={isRoomy && styles.half} />
        <PlayAllBar songs={matches} origin={ORIGIN} style={isRoomy && styles.half} />
      </View>
      <ReadProblem list={library} onRetry={retry} />
      {matches.length > 0 || isArriving(library)
        ? <SongList ref={list} songs={matches} origin={ORIGIN} ListFooterComponent={isArriving(library) ? <SkeletonRows count={1} /> : null} />
        : <StateView icon='search' {...t.playlists.noMatches} />}
    </>
  )
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, marginHorizontal: spacing.lg, marginBottom: spacing.md },
  line: { flexDirection: 'row' },
  half: { flex: 1 },
})
