import { useMemo } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { OfflineBanner } from '@/components/common/OfflineBanner'
import { SectionTitle } from '@/components/common/SectionTitle'
import { SkeletonRows } from '@/components/common/Skeleton'
import { StateMessage } from '@/components/common/StateView'
import { useLayout } from '@/components/common/useLayout'
import { ReadProblem } from '@/components/library/ListState'
import { type RemoteList, useRemoteList } from '@/components/library/useRemoteList'
import { useScrolledTitle } from '@/components/screen/useScrolledTitle'
import { SongColumns } from '@/components/song/SongColumns'
import { SongList } from '@/components/song/SongList'
import { SongRow, type SongRowProps } from '@/components/song/SongRow'
import { useDispatch } from '@/components/useDispatch'
import { artistQuery, fetchAllSongs, songsOfPages } from '@/core/artist'
import { t } from '@/lang'
import { sizes } from '@/theme'
import type { RouteProps } from '@/types/navigation'
import type { Song } from '@/types/song'
import { artistKey } from '../../../common/matching/artists'
import { Heading } from './Heading'
import { SimilarArtists } from './SimilarArtists'

/** Similar artists come after this many songs, so that a long list doesn't bury them. */
const TOP_SONGS = 5

function useArtist (name: string) {
  const dispatch = useDispatch()
  const query = artistQuery.useInfiniteQuery(name)
  const { hasNextPage, isFetching, fetchNextPage } = query
  const pages = query.data?.pages
  const data = useMemo(
    () => pages && { items: songsOfPages(pages), isPartial: hasNextPage },
    [pages, hasNextPage],
  )
  return {
    name: pages?.[0]?.name ?? name,
    similar: pages?.[0]?.similar ?? [],
    list: useRemoteList({ ...query, data }),
    loadMore: () => hasNextPage && !isFetching && fetchNextPage(),
    loadAll: pages && hasNextPage ? () => dispatch(fetchAllSongs(name, pages)) : undefined,
  }
}

function NoSongs ({ list: { isLoading, failure, retry } }: { list: RemoteList<Song> }) {
  if (isLoading) return <SkeletonRows />
  if (!failure) return <StateMessage icon='musical-notes' {...t.artist.noSongs} />
  // The offline banner holds the Retry.
  if (failure === 'unreachable') return <StateMessage icon='cloud-offline' {...t.artist.offline} />

  const words = failure === 'timeout' ? t.artist.timedOut : t.artist.failed
  return <StateMessage isError icon='warning' {...words} action={{ label: t.common.retry, onPress: retry }} />
}

export function ArtistScreen (props: RouteProps['Artist']) {
  const { name, similar, list, loadMore, loadAll } = useArtist(props.name)
  const { hasSidebar, isWide } = useLayout()
  const origin = useMemo(() => ({ kind: 'artist', id: artistKey(name), name }) as const, [name])
  const { items: songs, retry } = list
  const hasMoreToCome = list.isLoading && songs.length > 0

  const onScroll = useScrolledTitle(t.navigation.titles.Artist, hasSidebar ? undefined : name)

  // The page already names the artist, and a wide one has a column for the album.
  const albumLine = ({ artist, album }: Song) => !isWide && artist === name && album ? { subtitle: album } : {}
  const lastTopSong = similar.length > 0 ? Math.min(TOP_SONGS, songs.length) - 1 : undefined
  const renderRow = (row: SongRowProps, index: number) => (
    <>
      {index - 1 === lastTopSong && <SectionTitle>{t.artist.moreSongs}</SectionTitle>}
      <SongRow {...row} {...albumLine(row.song)} hasHeart accessory={<SongColumns song={row.song} />} />
      {index === lastTopSong && <SimilarArtists artists={similar} />}
    </>
  )

  const heading = <Heading origin={origin} list={list} loadAll={loadAll} />
  return (
    <>
      <OfflineBanner onRetry={retry} />
      <View style={styles.columns}>
        {hasSidebar && <ScrollView alwaysBounceVertical={false} style={styles.sidebar}>{heading}</ScrollView>}
        <SongList
          songs={songs}
          origin={origin}
          loadAll={loadAll}
          renderRow={renderRow}
          onScroll={onScroll}
          onEndReached={loadMore}
          ListHeaderComponent={
            <>
              {!hasSidebar && heading}
              {songs.length > 0 && <SectionTitle>{t.artist.topSongs}</SectionTitle>}
            </>
          }
          ListEmptyComponent={<NoSongs list={list} />}
          ListFooterComponent={hasMoreToCome ? <SkeletonRows count={2} /> : <ReadProblem list={list} />}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  sidebar: { flexGrow: 0, flexShrink: 0, width: sizes.sidebar },
})
