import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/common/Text'
import { t } from '@/lang'
import { spacing } from '@/theme'
import { Group } from './Group'

const words = t.settings.privacy

export function PrivacyGroup () {
  return (
    <Group title={words.title}>
      {words.points.map(({ title, text }) => (
        <View key={title} accessible style={styles.point}>
          <Text weight='medium'>{title}</Text>
          <Text variant='note' tone='secondary'>{text}</Text>
        </View>
      ))}
    </Group>
  )
}

const styles = StyleSheet.create({
  point: { gap: spacing.xs, paddingVertical: spacing.sm },
})
