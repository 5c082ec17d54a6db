import { StyleSheet } from 'react-native'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { colors, radii, sizes, spacing } from '@/theme'
import type { IconName } from '@/types/icon'

interface ToggleProps {
  icon: IconName
  label: string
  /** A few characters beside the icon. */
  note?: string
  isOn: boolean
  onPress: () => void
}

/** An icon button that lights up while its setting is on. */
export function Toggle ({ icon, label, note, isOn, onPress }: ToggleProps) {
  const style = [styles.toggle, isOn && styles.on]
  return (
    <Touchable aria-label={label} accessibilityHint={note} isSelected={isOn} onPress={onPress} style={style}>
      <Icon name={icon} tone={isOn ? 'cyan' : 'text'} />
      {note !== undefined && <Text variant='label' tone='cyan' isTight>{note}</Text>}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  toggle: {
    minWidth: sizes.touch,
    height: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs / 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  on: { backgroundColor: colors.cyanFill },
})
