import { useCallback, useMemo } from 'react'
import { type ScrollViewProps, StyleSheet } from 'react-native'
import { useNavigator } from '@/components/AppProviders'
import { SkeletonRows } from '@/components/common/Skeleton'
import { useLayout } from '@/components/common/useLayout'
import { ListHeading } from '@/components/library/ListHeading'
import { ListState } from '@/components/library/ListState'
import { ReadProblem } from '@/components/library/ReadProblem'
import { useReading } from '@/components/library/useReading'
import { ReorderList } from '@/components/reorder/ReorderList'
import { PlayAllBar } from '@/components/song/PlayAllBar'
import { useDispatch } from '@/components/useDispatch'
import { loadTracks, moveTrack } from '@/core/playlists/tracks'
import { t } from '@/lang'
import { isArriving } from '@/store/library/remoteList'
import { useCanReorder, usePlaylistTracks } from '@/store/playlists/hooks'
import { sizes, spacing } from '@/theme'
import type { PlaylistRef } from '@/types/music'
import { RenameButton } from './RenameButton'

export function PlaylistDetail ({ playlist, onScroll }: Pick<ScrollViewProps, 'onScroll'> & { playlist: PlaylistRef }) {
  const { id, name } = playlist
  const navigator = useNavigator()
  const { isShort } = useLayout()
  const tracks = usePlaylistTracks(id)
  const retry = useReading(tracks, useCallback(() => loadTracks(id), [id]))
  const origin = useMemo(() => ({ kind: 'playlist' as const, id, name }), [id, name])
  const dispatch = useDispatch()
  const canReorder = useCanReorder(id)
  const move = useCallback((from: number, to: number) => dispatch(moveTrack(id, from, to)), [dispatch, id])
  const rename = playlist.createdByApp && <RenameButton playlist={playlist} />

  const expectsRows = tracks.items.length > 0 || (isArriving(tracks) && playlist.trackCount > 0)
  if (!expectsRows) {
    const empty = playlist.canEdit
      ? { ...t.playlists.noTracks, action: { label: t.playlists.findSongs, onPress: () => navigator.selectTab('Discover') } }
      : t.playlists.noTracksReadOnly
    return (
      <>
        <ListHeading {...playlist} summary={t.playlists.summary(playlist)} isCompact>{rename}</ListHeading>
        <ListState list={tracks} subject='tracks' empty={{ icon: 'musical-notes', ...empty }} onRetry={retry} />
      </>
    )
  }

  return (
    <ReorderList
      onMove={canReorder ? move : undefined}
      songs={tracks.items}
      origin={origin}
      onScroll={onScroll}
      ListHeaderComponent={
        <>
          <ListHeading {...playlist} summary={t.playlists.summary(playlist)} isCompact={isShort} />
          {/* Play all waits for the last page, or it would play only some. */}
          <PlayAllBar songs={isArriving(tracks) ? [] : tracks.items} origin={origin} style={styles.bar}>{rename}</PlayAllBar>
          <ReadProblem list={tracks} onRetry={retry} />
        </>
      }
      ListFooterComponent={isArriving(tracks) ? <SkeletonRows count={3} /> : null}
    />
  )
}

const styles = StyleSheet.create({
  bar: { maxWidth: sizes.dialog, marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
