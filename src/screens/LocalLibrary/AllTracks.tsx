import type { FlashListRef } from '@shopify/flash-list'
import { useCallback, useEffect, useMemo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNavigator } from '@/components/AppProviders'
import { IconButton } from '@/components/common/IconButton'
import { StateView } from '@/components/common/StateView'
import { Text } from '@/components/common/Text'
import { useLayout } from '@/components/common/useLayout'
import { PlayAllBar } from '@/components/song/PlayAllBar'
import { useDispatch } from '@/components/useDispatch'
import { readAllTracks } from '@/core/localLibrary/load'
import { sortTracksBy } from '@/core/localLibrary/tracks'
import { t } from '@/lang'
import { useLocalLibraryStatus, useTrackOrder, useTracks } from '@/store/localLibrary/hooks'
import { sizes, spacing } from '@/theme'
import type { LocalTrack } from '@/types/localTrack'
import type { Song } from '@/types/song'
import { formatFileSize } from '@/utils/format'
import { songOf } from '@/utils/localSongs'
import { createSearch } from '../../../common/matching/search'
import { TrackList } from './TrackList'
import { ColumnTitles } from './trackRows'

const words = t.localLibrary

const ORIGIN = { kind: 'offline' } as const
const ORDERS = [{ order: 'date', icon: 'calendar-outline' }, { order: 'name', icon: 'text-outline' }] as const

const trackSearch = createSearch<LocalTrack>(track =>
  [track.displayName, track.artist, track.album, track.albumArtist, track.originalName])

function SortButton () {
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const current = useTrackOrder()

  const openMenu = () => navigator.open('Menu', {
    title: words.sortBy.title,
    items: ORDERS.map(({ order, icon }) => ({
      icon,
      label: words.sortBy[order],
      isSelected: order === current,
      onPress: () => dispatch(sortTracksBy(order)),
    })),
  })
  return <IconButton isFilled icon='swap-vertical' size='sm' label={words.sort} onPress={openMenu} />
}

function totalOf (tracks: readonly LocalTrack[]): string {
  const bytes = tracks.reduce((sum, track) => sum + track.sizeBytes, 0)
  return words.facts(words.tracks.count(tracks.length), formatFileSize(bytes))
}

function useMatchingTracks (query: string) {
  const dispatch = useDispatch()
  const isLoading = useLocalLibraryStatus() === 'loading'
  const library = useTracks()
  const tracks = useMemo(() => trackSearch.filter(library, query), [library, query])
  const songs = useMemo(() => tracks.map(songOf), [tracks])

  const loadAll = useCallback(async () => {
    return trackSearch.filter(await dispatch(readAllTracks()), query).map(songOf)
  }, [dispatch, query])
  return { tracks, isLoading, playable: { songs, origin: ORIGIN, loadAll: isLoading ? loadAll : undefined } }
}

/** The count and size of the tracks that match, and the buttons that play and sort them. */
export function TracksOverview ({ query, isOneLine }: { query: string, isOneLine?: boolean }) {
  const { tracks, isLoading, playable } = useMatchingTracks(query)
  return (
    <View style={[styles.header, isOneLine && styles.line]}>
      <Text variant={isOneLine ? 'card' : 'note'} tone={isOneLine ? 'text' : 'secondary'} style={styles.total}>
        {isLoading ? words.counting : totalOf(tracks)}
      </Text>
      <PlayAllBar {...playable} style={isOneLine && styles.buttons}><SortButton /></PlayAllBar>
    </View>
  )
}

export function AllTracks ({ query, hasOverview }: { query: string, hasOverview: boolean }) {
  const { isWide } = useLayout()
  const { tracks, isLoading, playable } = useMatchingTracks(query)
  const order = useTrackOrder()

  const list = useRef<FlashListRef<Song>>(null)
  useEffect(() => list.current?.scrollToTop({ animated: false }), [order, query])

  if (tracks.length === 0 && !isLoading) return <StateView icon='search' {...words.tracks.noMatches} />

  const header = (
    <>
      {hasOverview && <TracksOverview query={query} isOneLine={isWide} />}
      {isWide && <ColumnTitles />}
    </>
  )
  return <TrackList ref={list} tracks={tracks} {...playable} ListHeaderComponent={header} />
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  total: { flexShrink: 1, paddingHorizontal: spacing.xs },
  buttons: { width: '55%', maxWidth: sizes.dialog },
})
