import { StyleSheet, View } from 'react-native'
import { colors, radii, sizes, spacing } from '@/theme'
import { Text } from './Text'

const BORDERS = { cyan: colors.cyanLine, pink: colors.pink, secondary: colors.track }

interface BadgeProps {
  label: string
  tone?: keyof typeof BORDERS
}

export function Badge ({ label, tone = 'cyan' }: BadgeProps) {
  return (
    <View style={[styles.badge, { borderColor: BORDERS[tone] }]}>
      <Text variant='label' tone={tone} isTight numberOfLines={1}>{label}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: sizes.border, borderRadius: radii.pill, borderWidth: sizes.border },
})
