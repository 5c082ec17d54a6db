import { useCallback, useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { useNavigator } from '@/components/AppProviders'
import { SkeletonRows } from '@/components/common/Skeleton'
import { ListState } from '@/components/library/ListState'
import { ReadProblem } from '@/components/library/ReadProblem'
import { useReading } from '@/components/library/useReading'
import { PlayAllBar } from '@/components/song/PlayAllBar'
import { loadTracks } from '@/core/playlists/tracks'
import { t } from '@/lang'
import { isArriving } from '@/store/library/remoteList'
import { usePlaylistTracks } from '@/store/playlists/hooks'
import { sizes, spacing } from '@/theme'
import type { PlaylistRef } from '@/types/music'
import { Heading } from './Heading'
import { ReorderList } from './reorder/ReorderList'

export function PlaylistDetail ({ playlist }: { playlist: PlaylistRef }) {
  const { id, name, canEdit } = playlist
  const navigator = useNavigator()
  const tracks = usePlaylistTracks(id)
  const retry = useReading(tracks, useCallback(() => loadTracks(id), [id]))
  const origin = useMemo(() => ({ kind: 'playlist' as const, id, name }), [id, name])

  const empty = canEdit
    ? { ...t.playlists.noTracks, action: { label: t.playlists.findSongs, onPress: () => navigator.selectTab('Discover') } }
    : t.playlists.noTracksReadOnly
  const header = (
    <>
      <Heading playlist={playlist} />
      {/* Play all waits for the last page, or it would play only some. */}
      {playlist.trackCount > 0 && <PlayAllBar songs={isArriving(tracks) ? [] : tracks.items} origin={origin} style={styles.bar} />}
      <ReadProblem list={tracks} onRetry={retry} />
    </>
  )

  return (
    <ReorderList
      playlistId={id}
      songs={tracks.items}
      origin={origin}
      ListHeaderComponent={header}
      ListEmptyComponent={<ListState isInline list={tracks} subject='tracks' empty={{ icon: 'musical-notes', ...empty }} onRetry={retry} />}
      ListFooterComponent={isArriving(tracks) && tracks.items.length > 0 ? <SkeletonRows count={1} /> : null}
    />
  )
}

const styles = StyleSheet.create({
  bar: { maxWidth: sizes.dialog, marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
