import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme'
import { Input, type InputProps } from './Input'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

interface TextFieldProps extends InputProps {
  label: string
  error?: string
  /** A button that stands beside the input. */
  action?: ReactNode
}

export function TextField ({ label, error, action, style, ...rest }: TextFieldProps) {
  useAnnouncement(error)
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant='note' weight='medium' tone='secondary'>{label}</Text>
      <View style={styles.line}>
        <Input
          aria-label={label}
          isInvalid={Boolean(error)}
          returnKeyType='done'
          submitBehavior='submit'
          style={styles.input}
          {...rest}
        />
        {action}
      </View>
      {Boolean(error) && <Text role='alert' variant='note' tone='pink'>{error}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1 },
})
