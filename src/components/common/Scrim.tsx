import { Pressable, StyleSheet } from 'react-native'
import { colors } from '@/theme'

/** Dims what lies behind a sheet or a dialog. Screen readers skip it, since each of those has a button to close it. */
export function Scrim ({ onPress }: { onPress?: () => void }) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    />
  )
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
})
