import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { useHost } from '@/components/AppProviders'
import { across, colors, gradients, sizes } from '@/theme'

interface ProgressBarProps {
  /** What a screen reader calls it. */
  label: string
  /** From 0 to 1. */
  done: number
  style?: StyleProp<ViewStyle>
}

export function ProgressBar ({ label, done, style }: ProgressBarProps) {
  const { Gradient } = useHost()
  const percent = Math.floor(100 * done)
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Gradient colors={gradients.neon} {...across} style={{ width: `${percent}%` }} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: sizes.progress.thick, flexDirection: 'row', overflow: 'hidden', backgroundColor: colors.track },
})
