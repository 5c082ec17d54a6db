import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/common/Text'
import { useDispatch } from '@/components/useDispatch'
import { shareLog } from '@/core/sharing'
import { t } from '@/lang'
import { spacing } from '@/theme'
import { Group } from './Group'
import { Line } from './Line'

const words = t.settings.privacy

export function PrivacyGroup ({ appVersion }: { appVersion?: string }) {
  const dispatch = useDispatch()
  return (
    <Group title={words.title}>
      {words.points.map(({ title, text }) => (
        <View key={title} accessible style={styles.point}>
          <Text weight='medium'>{title}</Text>
          <Text variant='note' tone='secondary'>{text}</Text>
        </View>
      ))}
      <Line icon='bug-outline' title={t.log.share} note={t.log.note} onPress={() => dispatch(shareLog(appVersion))} />
    </Group>
  )
}

const styles = StyleSheet.create({
  point: { gap: spacing.xs, paddingVertical: spacing.sm },
})
