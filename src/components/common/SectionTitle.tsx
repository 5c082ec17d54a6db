import { StyleSheet } from 'react-native'
import { spacing } from '@/theme'
import { Text } from './Text'

/** The small capitals over a group of rows. */
export function SectionTitle ({ children }: { children: string }) {
  return <Text role='heading' variant='label' tone='secondary' style={styles.title}>{children}</Text>
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm, letterSpacing: 1, textTransform: 'uppercase' },
})
