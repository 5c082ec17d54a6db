import type { ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { opacity } from '@/theme'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'disabled'> {
  /** Leave it out unless the control is a toggle or one of a set of choices. */
  isSelected?: boolean
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** The base of every control: a button that dims while it is pressed. */
export function Touchable ({ isSelected, isDisabled, style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role='button'
      disabled={isDisabled}
      // Phones call a chosen button selected, and ARIA calls it pressed. Each side ignores the other's prop.
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
})
