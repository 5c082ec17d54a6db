import { StyleSheet } from 'react-native'
import { colors, radii, sizes, spacing, type Tone } from '@/theme'
import type { IconName } from '@/types/icon'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface ActionButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName
  label: string
  /** Shown in place of the label, which screen readers still get. */
  shortLabel?: string
  tone?: Tone
  isFilled?: boolean
}

/** An icon over its name. Several of them share a row equally. */
export function ActionButton ({ icon, label, shortLabel = label, tone, isFilled, ...rest }: ActionButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.button, isFilled && styles.filled]} {...rest}>
      <Icon name={icon} tone={tone} />
      <Text variant='label' weight='medium' isTight isCentered numberOfLines={2}>{shortLabel}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: sizes.touch, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  filled: { paddingVertical: spacing.md, borderRadius: radii.input, backgroundColor: colors.fill },
})
