import { StyleSheet, View } from 'react-native'
import { ProgressBar } from '@/components/common/ProgressBar'
import { Spinner } from '@/components/common/Spinner'
import { Text } from '@/components/common/Text'
import { TextButton } from '@/components/common/TextButton'
import { useDispatch } from '@/components/useDispatch'
import { cancelImport } from '@/core/localLibrary/importBatch'
import { t } from '@/lang'
import { spacing } from '@/theme'
import type { ImportBatch } from '@/types/localTrack'

export function ImportProgress ({ names, results: { length: done }, isCancelled }: ImportBatch) {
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

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.xs },
  words: { flex: 1 },
})
