import { StyleSheet } from 'react-native'
import { sizes, spacing } from '@/theme'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface TextButtonProps {
  label: string
  isBusy?: boolean
  onPress: () => void
}

/** The small action at the end of a banner or a toast. */
export function TextButton ({ label, isBusy, onPress }: TextButtonProps) {
  return (
    <Touchable aria-label={label} aria-busy={isBusy} onPress={onPress} style={styles.button}>
      {isBusy ? <Spinner /> : <Text variant='note' weight='semibold' tone='cyan' isTight>{label}</Text>}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
})
