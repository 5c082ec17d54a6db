import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNavigator } from '@/components/AppProviders'
import { SyncHint } from '@/components/access/SyncHint'
import { OfflineBanner } from '@/components/common/OfflineBanner'
import { Segments } from '@/components/common/Segments'
import { useLayout } from '@/components/common/useLayout'
import { t } from '@/lang'
import { usePlaylists } from '@/store/playlists/hooks'
import { sizes, spacing } from '@/theme'
import { PlaylistDetail } from '../Playlist/PlaylistDetail'
import { PlaylistList } from './PlaylistList'
import { Songs } from './Songs'
import { SongsSummary } from './SongsSummary'

const SEGMENTS = (['playlists', 'songs'] as const).map(value => ({ value, label: t.playlists.segments[value] }))

/** A subscriber's playlists and songs. Where there is room, a playlist opens beside the list and not over it. */
export function Library () {
  const navigator = useNavigator()
  const { isWide, isShort } = useLayout()
  const playlists = usePlaylists().items
  const [segment, setSegment] = useState<keyof typeof t.playlists.segments>('playlists')
  const [chosenId, setChosenId] = useState<string>()

  const hasSidebar = isWide || isShort
  const chosen = playlists.find(({ id }) => id === chosenId) ?? playlists[0]
  const playlistsPane = hasSidebar
    ? chosen && <PlaylistDetail key={chosen.id} playlist={chosen} />
    : <PlaylistList onOpen={playlistId => navigator.open('Playlist', { playlistId })} />

  return (
    <View style={[styles.fill, hasSidebar && styles.columns]}>
      <View style={hasSidebar && styles.sidebar}>
        <Segments options={SEGMENTS} value={segment} onChange={setSegment} style={styles.segments} />
        {hasSidebar && (segment === 'songs' ? <SongsSummary /> : <PlaylistList chosenId={chosen?.id} onOpen={setChosenId} onCreated={setChosenId} />)}
      </View>
      <View style={styles.fill}>
        <OfflineBanner />
        {segment === 'songs' ? <Songs isRoomy={isWide} /> : <>{!isShort && <SyncHint />}{playlistsPane}</>}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  sidebar: { width: sizes.sidebar },
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
