import { useDeferredValue, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { SearchField } from '@/components/common/SearchField'
import { StateView } from '@/components/common/StateView'
import { useLayout } from '@/components/common/useLayout'
import { PlayAllBar } from '@/components/song/PlayAllBar'
import { t } from '@/lang'
import { useTrackOrder } from '@/store/localLibrary/hooks'
import { sizes, spacing } from '@/theme'
import type { LocalTrack } from '@/types/localTrack'
import { songOf } from '@/utils/localSongs'
import { createSearch } from '../../../common/matching/search'
import { ImportButton } from './ImportButton'
import { ImportPanel } from './ImportPanel'
import { SortButton } from './SortButton'
import { Summary } from './Summary'
import { TrackList } from './TrackList'

const ORIGIN = { kind: 'offline' } as const

const trackSearch = createSearch<LocalTrack>(track => [track.displayName, track.artist])

export function Collection ({ tracks }: { tracks: LocalTrack[] }) {
  const { width, isWide, isShort } = useLayout()
  const order = useTrackOrder()
  const [query, setQuery] = useState('')
  const settledQuery = useDeferredValue(query)
  const matches = useMemo(() => trackSearch.filter(tracks, settledQuery), [tracks, settledQuery])
  const songs = useMemo(() => matches.map(songOf), [matches])

  const hasSidebar = isWide || (isShort && width >= sizes.column)
  const toolbar = (
    <View style={styles.bar}>
      <SearchField placeholder={t.localLibrary.search} value={query} onChangeText={setQuery} style={styles.fill} />
      {hasSidebar && <SortButton />}
      <ImportButton variant='secondary' style={styles.import} />
    </View>
  )

  return (
    <View style={[styles.fill, hasSidebar && styles.columns]}>
      <View style={hasSidebar && styles.sidebar}>
        {hasSidebar ? <Summary tracks={tracks} /> : toolbar}
        <PlayAllBar songs={songs} origin={ORIGIN} style={styles.bar}>{!hasSidebar && <SortButton />}</PlayAllBar>
        <ImportPanel />
      </View>
      <View style={styles.fill}>
        {hasSidebar && toolbar}
        {matches.length > 0
          ? <TrackList tracks={matches} songs={songs} origin={ORIGIN} arrangement={`${order} ${settledQuery}`} />
          : <StateView icon='search' {...t.localLibrary.noMatches} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  sidebar: { width: sizes.sidebar },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginHorizontal: spacing.lg, marginBottom: spacing.md },
  import: { paddingLeft: spacing.md, paddingRight: spacing.lg, gap: spacing.xs },
})
