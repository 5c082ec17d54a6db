import { FlatList, StyleSheet, View } from 'react-native'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { TextButton } from '@/components/common/TextButton'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { useLayout } from '@/components/common/useLayout'
import { useDispatch } from '@/components/useDispatch'
import { dismissImportReport } from '@/core/localLibrary/importBatch'
import { t } from '@/lang'
import { spacing, type } from '@/theme'
import type { ImportOutcome, ImportResult } from '@/types/localTrack'

/** Of the window's height. A longer report scrolls, and leaves the tracks in sight. */
const MAX_SHARE = 0.22
const ROW_HEIGHT = type.note.lineHeight + type.label.lineHeight + spacing.md

const isHarmless = (outcome: ImportOutcome) => outcome === 'duplicate' || outcome === 'cancelled'

function Refusal ({ name, outcome }: ImportResult) {
  const tone = isHarmless(outcome) ? 'secondary' : 'pink'
  return (
    <View accessible testID='import-refusal' style={styles.refusal}>
      <Icon name={isHarmless(outcome) ? 'remove-circle-outline' : 'alert-circle'} size='sm' tone={tone} />
      <View style={styles.fill}>
        <Text variant='note' numberOfLines={1} ellipsizeMode='middle'>{name}</Text>
        <Text variant='label' weight='medium' tone={tone}>{t.localLibrary.batch.outcomes[outcome]}</Text>
      </View>
    </View>
  )
}

export function ImportReport ({ results }: { results: ImportResult[] }) {
  const dispatch = useDispatch()
  const { height } = useLayout()
  const refusals = results
    .filter(result => result.outcome !== 'imported')
    .sort((a, b) => Number(isHarmless(a.outcome)) - Number(isHarmless(b.outcome)))
  const summary = t.localLibrary.batch.summary(results.length - refusals.length, results.length)
  // It ends halfway through a row, which shows that there are more.
  const maxHeight = (Math.floor(height * MAX_SHARE / ROW_HEIGHT) + 0.5) * ROW_HEIGHT
  useAnnouncement(summary)

  return (
    <>
      <View style={styles.heading}>
        <Text role='status' variant='note' weight='semibold' style={styles.fill}>{summary}</Text>
        <TextButton label={t.localLibrary.batch.dismiss} onPress={() => dispatch(dismissImportReport())} />
      </View>
      <FlatList tabIndex={0} data={refusals} renderItem={({ item }) => <Refusal {...item} />} style={{ maxHeight }} />
    </>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md, paddingRight: spacing.xs },
  refusal: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
})
