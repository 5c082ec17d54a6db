import { StyleSheet, View } from 'react-native'
import { type Accent, colors, radii, sizes, spacing } from '@/theme'
import { Text } from './Text'

interface BadgeProps {
  label: string
  tone?: Accent | 'secondary'
}

export function Badge ({ label, tone = 'cyan' }: BadgeProps) {
  return (
    <View style={[styles.badge, styles[tone]]}>
      <Text variant='label' tone={tone} isTight numberOfLines={1}>{label}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: sizes.border,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
  },
  cyan: { borderColor: colors.cyanLine },
  // Pink needs a dark ground to be read over a cover.
  pink: { borderColor: colors.pink, backgroundColor: colors.overArt },
  secondary: { borderColor: colors.track },
})
