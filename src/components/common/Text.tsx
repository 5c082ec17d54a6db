import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'
import { colors, fonts, maxFontScale, type Tone, type } from '@/theme'

interface TextProps extends NativeTextProps {
  variant?: keyof typeof type
  tone?: Tone
  weight?: keyof typeof fonts
  isCentered?: boolean
  /** For text in a control or a bar of fixed size, which follows the system's text size only part of the way. */
  isTight?: boolean
}

export function Text ({ variant = 'body', tone = 'text', weight, isCentered, isTight, style, ...rest }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale[isTight ? 'control' : variant]}
      style={[
        styles.base,
        styles[variant],
        { color: colors[tone] },
        weight && { fontFamily: fonts[weight] },
        isCentered && styles.centered,
        style,
      ]}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  ...type,
  // A title in a right-to-left script lines up with its neighbours.
  base: { includeFontPadding: false, textAlign: 'left' },
  centered: { textAlign: 'center' },
})
