import { StyleSheet, View } from 'react-native'
import { Emblem } from '@/components/common/Emblem'
import { Text } from '@/components/common/Text'
import { t } from '@/lang'
import { spacing } from '@/theme'

const GESTURES = [
  { icon: 'heart', accent: 'pink', text: t.onboarding.like },
  { icon: 'close', accent: 'cyan', text: t.onboarding.skip },
  { icon: 'play', accent: 'cyan', text: t.onboarding.tap },
] as const

export function Gestures () {
  return (
    <View style={styles.list}>
      {GESTURES.map(({ text, ...emblem }) => (
        <View key={text} style={styles.line}>
          <Emblem size={spacing.xxxl} {...emblem} />
          <Text weight='medium' style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { maxWidth: '100%', alignSelf: 'center', gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
})
