import { useCallback, useMemo } from 'react'
import type { ScrollViewProps } from 'react-native'
import { useNavigator } from '@/components/AppProviders'
import { SkeletonRows } from '@/components/common/Skeleton'
import { ListState, ReadProblem } from '@/components/library/ListState'
import { useRemoteList } from '@/components/library/useRemoteList'
import { ReorderList } from '@/components/reorder/ReorderList'
import { useDispatch } from '@/components/useDispatch'
import { originOf } from '@/core/playlists/list'
import { moveTrack, readTracks, tracksQuery } from '@/core/playlists/tracks'
import { t } from '@/lang'
import type { PlaylistRef } from '@/types/music'
import { Header } from './Header'

export function PlaylistDetail ({ playlist, onScroll }: Pick<ScrollViewProps, 'onScroll'> & { playlist: PlaylistRef }) {
  const { id, name, trackCount, canEdit, createdByApp } = playlist
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const query = tracksQuery.useQuery(id)
  const tracks = useRemoteList(query, { isOutdated: query.data?.count !== trackCount && !query.data?.isPartial })
  const origin = useMemo(() => originOf({ id, name }), [id, name])
  const move = useCallback((from: number, to: number) => dispatch(moveTrack(id, from, to)), [dispatch, id])
  const loadAll = useCallback(async () => (await dispatch(readTracks(playlist))).items, [dispatch, playlist])

  if (tracks.items.length === 0 && !(tracks.isLoading && trackCount > 0)) {
    const action = { label: t.playlists.findSongs, onPress: () => navigator.selectTab('Discover') }
    const empty = canEdit ? { ...t.playlists.noTracks, action } : t.playlists.noTracksReadOnly
    return (
      <>
        <Header playlist={playlist} />
        <ListState list={tracks} subject='tracks' empty={{ icon: 'musical-notes', ...empty }} />
      </>
    )
  }

  const playable = { songs: tracks.items, origin, loadAll: tracks.isWhole ? undefined : loadAll }
  return (
    <ReorderList
      {...playable}
      onMove={createdByApp && tracks.isWhole ? move : undefined}
      onScroll={onScroll}
      ListHeaderComponent={
        <>
          <Header playlist={playlist} playable={playable} />
          <ReadProblem list={tracks} />
        </>
      }
      ListFooterComponent={tracks.isLoading ? <SkeletonRows count={3} /> : null}
    />
  )
}
