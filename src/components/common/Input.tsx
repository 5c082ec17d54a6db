import { type ReactNode, type Ref, useState } from 'react'
import { type StyleProp, StyleSheet, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native'
import { colors, maxFontScale, radii, sizes, spacing, type } from '@/theme'

export interface InputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>
  style?: StyleProp<ViewStyle>
}

interface InputBoxProps extends InputProps {
  isInvalid?: boolean
  leading?: ReactNode
  trailing?: ReactNode
}

/** The box that `TextField` and `SearchField` share. */
export function Input ({ isInvalid, leading, trailing, style, ...rest }: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      {leading}
      <TextInput
        aria-invalid={isInvalid}
        keyboardAppearance='dark'
        disableFullscreenUI
        maxFontSizeMultiplier={maxFontScale.control}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.cyanLine}
        cursorColor={colors.cyan}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...rest}
      />
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.clear,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.cyan },
  invalid: { borderColor: colors.pink },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    padding: 0,
    paddingRight: spacing.md,
    // The box shows focus, so the input needs no ring of its own.
    outlineStyle: 'solid',
    outlineWidth: 0,
    includeFontPadding: false,
    color: colors.text,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
  },
})
