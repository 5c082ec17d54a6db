import { StyleSheet } from 'react-native'
import { Text } from '@/components/common/Text'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { sizes, spacing } from '@/theme'

/** A toast would lie under the sheet, so this is said in place: under a row's words, or centred. */
export function Problem ({ message, isCentered }: { message?: string, isCentered?: boolean }) {
  useAnnouncement(message)
  if (!message) return null
  return <Text role='alert' variant='note' tone='pink' isCentered={isCentered} style={[styles.message, !isCentered && styles.underRow]}>{message}</Text>
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  underRow: { marginTop: -spacing.sm, marginLeft: sizes.rowArtwork + spacing.md },
})
