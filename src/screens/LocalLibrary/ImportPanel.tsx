import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { Appear } from '@/components/common/Appear'
import { Button } from '@/components/common/Button'
import { ProgressBar } from '@/components/common/ProgressBar'
import { Spinner } from '@/components/common/Spinner'
import { Text } from '@/components/common/Text'
import { TextButton } from '@/components/common/TextButton'
import { useDispatch } from '@/components/useDispatch'
import { cancelImport, importFiles } from '@/core/localLibrary/importBatch'
import { t } from '@/lang'
import { useImportBatch, useIsImporting } from '@/store/localLibrary/hooks'
import { colors, radii, sizes, spacing } from '@/theme'
import type { ImportBatch } from '@/types/localTrack'
import { ImportReport } from './ImportReport'

export function ImportButton (props: { variant: 'primary' | 'secondary', style?: StyleProp<ViewStyle> }) {
  const dispatch = useDispatch()
  const pick = () => dispatch(importFiles())
  return <Button icon='add' label={t.localLibrary.import} isDisabled={useIsImporting()} onPress={pick} {...props} />
}

function ImportProgress ({ names, results: { length: done }, isCancelled }: ImportBatch) {
  const dispatch = useDispatch()
  const title = isCancelled ? t.localLibrary.batch.cancelling : t.localLibrary.batch.progress(done + 1, names.length)

  return (
    <>
      <View style={styles.line}>
        <Spinner />
        <View style={styles.words}>
          <Text variant='note' weight='semibold'>{title}</Text>
          <Text variant='note' tone='secondary' numberOfLines={1}>{names[done]}</Text>
        </View>
        {!isCancelled && <TextButton label={t.common.cancel} onPress={() => dispatch(cancelImport())} />}
      </View>
      <ProgressBar label={title} done={done / names.length} />
    </>
  )
}

/** The progress of an import, and then what it refused. */
export function ImportPanel () {
  const batch = useImportBatch()
  if (!batch) return null
  const isDone = batch.results.length === batch.names.length
  return (
    <Appear testID='import-panel' style={styles.panel}>
      {isDone ? <ImportReport results={batch.results} /> : <ImportProgress {...batch} />}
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
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  words: { flex: 1 },
})
