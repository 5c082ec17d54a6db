import { useDeferredValue, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { SearchField } from '@/components/common/SearchField'
import { Segments } from '@/components/common/Segments'
import { useLayout } from '@/components/common/useLayout'
import { t } from '@/lang'
import { useImportedNames } from '@/store/localLibrary/hooks'
import { useQueueOrigin } from '@/store/queue/hooks'
import { sizes, spacing } from '@/theme'
import { AllTracks } from './AllTracks'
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
  const { width } = useLayout()
  const playingFrom = useQueueOrigin()?.kind
  const [segment, setSegment] = useState(SEGMENTS.find(kind => kind === playingFrom) ?? 'tracks')
  const [query, setQuery] = useQuery()
  const settledQuery = useDeferredValue(query)
  const isOneLine = width >= sizes.column

  return (
    <>
      <View style={[styles.controls, isOneLine && styles.line]}>
        <Segments options={OPTIONS} value={segment} onChange={setSegment} style={isOneLine && styles.fill} />
        <View style={[styles.toolbar, isOneLine && styles.fill]}>
          <SearchField placeholder={WORDS[segment].search} value={query} onChangeText={setQuery} style={styles.fill} />
          <ImportButton variant='secondary' style={styles.import} />
        </View>
      </View>
      <ImportPanel />
      {segment === 'tracks'
        ? <AllTracks query={settledQuery} />
        : <GroupList key={segment} kind={segment} query={settledQuery} />}
    </>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { gap: spacing.md, marginHorizontal: spacing.lg, marginBottom: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center' },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  import: { paddingLeft: spacing.md, paddingRight: spacing.lg, gap: spacing.xs },
})
