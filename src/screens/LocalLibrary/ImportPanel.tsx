import { StyleSheet } from 'react-native'
import { Appear } from '@/components/common/Appear'
import { useImportBatch } from '@/store/localLibrary/hooks'
import { colors, radii, sizes, spacing } from '@/theme'
import { ImportProgress } from './ImportProgress'
import { ImportReport } from './ImportReport'

/** The progress of an import, and then what it refused. */
export function ImportPanel () {
  const batch = useImportBatch()
  if (!batch) return null
  return (
    <Appear testID='import-panel' style={styles.panel}>
      {batch.results.length < batch.names.length ? <ImportProgress {...batch} /> : <ImportReport results={batch.results} />}
    </Appear>
  )
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
})
