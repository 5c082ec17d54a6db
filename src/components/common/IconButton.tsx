import { StyleSheet } from 'react-native'
import { colors, radii, sizes, type Tone } from '@/theme'
import type { IconName } from '@/types/icon'
import { Icon, type IconSize } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName
  /** What a screen reader calls it. */
  label: string
  size?: IconSize
  tone?: Tone
  isFilled?: boolean
}

export function IconButton ({ icon, label, size, tone, isFilled, style, ...rest }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.button, isFilled && styles.filled, style]} {...rest}>
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.fill },
})
