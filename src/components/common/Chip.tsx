import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii, sizes, spacing } from '@/theme'
import type { IconName } from '@/types/icon'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string
  icon?: IconName
  trailing?: ReactNode
}

export function Chip ({ label, icon, trailing, isSelected, ...rest }: ChipProps) {
  const tone = isSelected ? 'text' : 'secondary'
  return (
    <Touchable isSelected={isSelected} style={styles.target} {...rest}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size='xs' tone={tone} />}
        <Text variant='note' weight='medium' tone={tone} isTight numberOfLines={1}>{label}</Text>
        {trailing}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, justifyContent: 'center' },
  pill: {
    height: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md + sizes.border,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.clear,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.pink, backgroundColor: colors.pinkFill },
})
