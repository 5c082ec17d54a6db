import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { SectionTitle } from '@/components/common/SectionTitle'
import { colors, radii, spacing } from '@/theme'

export function Group ({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.group}>
      <SectionTitle>{title}</SectionTitle>
      <View style={styles.rows}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  group: { paddingVertical: spacing.md, borderRadius: radii.group, backgroundColor: colors.surface },
  rows: { paddingHorizontal: spacing.xl },
})
