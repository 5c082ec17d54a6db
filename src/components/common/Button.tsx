import { StyleSheet } from 'react-native'
import { colors, radii, sizes, spacing } from '@/theme'
import type { IconName } from '@/types/icon'
import { Icon } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

const TONES = { primary: 'onAccent', destructive: 'onAccent', secondary: 'text', plain: 'cyan' } as const

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  variant?: keyof typeof TONES
  icon?: IconName
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean
}

export function Button ({ label, variant = 'primary', icon, isBusy, onPress, style, ...rest }: ButtonProps) {
  const tone = TONES[variant]
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...rest}
    >
      {isBusy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size='sm' tone={tone} />}
      <Text weight='semibold' tone={tone} isTight isCentered style={styles.label}>{label}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  primary: { backgroundColor: colors.cyan },
  destructive: { backgroundColor: colors.pink },
  secondary: { backgroundColor: colors.fill },
  plain: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
})
