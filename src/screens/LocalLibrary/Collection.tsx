import { useDeferredValue, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { SearchField } from '@/components/common/SearchField'
import { Segments } from '@/components/common/Segments'
import { useLayout } from '@/components/common/useLayout'
import { t } from '@/lang'
import { useImportedNames } from '@/store/localLibrary/hooks'
import { useQueueOrigin } from '@/store/queue/hooks'
import { sizes, spacing } from '@/theme'
import { AllTracks, TracksOverview } from './AllTracks'
import { GroupList } from './GroupList'
import { ImportButton, ImportPanel } from './ImportPanel'

const SEGMENTS = ['tracks', 'localAlbum', 'localArtist', 'mix'] as const
const WORDS = { tracks: t.localLibrary.tracks, ...t.localLibrary.groups }
const OPTIONS = SEGMENTS.map(value => ({ value, label: WORDS[value].label }))

/** An import clears the search, which would hide what it brings. */
function useQuery () {
  const [query, setQuery] = useState('')
  const importedNames = useImportedNames()
  const [lastImport, setLastImport] = useState(importedNames)
  if (importedNames && importedNames !== lastImport) {
    setLastImport(importedNames)
    setQuery('')
  }
  return [query, setQuery] as const
}

export function Collection () {
  const { width, isWide, isShort } = useLayout()
  const playingFrom = useQueueOrigin()?.kind
  const [segment, setSegment] = useState(SEGMENTS.find(kind => kind === playingFrom) ?? 'tracks')
  const [query, setQuery] = useQuery()
  const settledQuery = useDeferredValue(query)
  const placeholder = WORDS[segment].search
  const hasImport = useImportedNames() !== undefined
  // A phone on its side has no height to spare above the list.
  const hasSidebar = isShort && width >= sizes.column
  const isOneLine = isWide && !hasSidebar

  return (
    <View style={[styles.fill, hasSidebar && styles.columns]}>
      <View style={hasSidebar && styles.sidebar}>
        <View style={[styles.controls, isOneLine && styles.columns]}>
          <Segments options={OPTIONS} value={segment} onChange={setSegment} style={isOneLine && styles.segments} />
          <View style={[styles.toolbar, isOneLine && styles.fill]}>
            <SearchField placeholder={placeholder} value={query} onChangeText={setQuery} style={styles.fill} />
            <ImportButton variant='secondary' style={styles.import} />
          </View>
        </View>
        <ImportPanel />
        {hasSidebar && segment === 'tracks' && !hasImport && <TracksOverview query={settledQuery} />}
      </View>
      <View style={styles.fill}>
        {segment === 'tracks'
          ? <AllTracks query={settledQuery} hasOverview={!hasSidebar} />
          : <GroupList key={segment} kind={segment} query={settledQuery} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { gap: spacing.md, marginHorizontal: spacing.lg, marginBottom: spacing.md },
  columns: { flexDirection: 'row' },
  sidebar: { width: sizes.sidebar + spacing.lg },
  segments: { flex: 1, alignSelf: 'center' },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  import: { paddingLeft: spacing.md, paddingRight: spacing.lg, gap: spacing.xs },
})
