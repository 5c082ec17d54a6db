import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '@/theme'
import { OfflineBanner } from './OfflineBanner'
import { Segments } from './Segments'
import { useLayout } from './useLayout'

interface SegmentedPanesProps<Value extends string> extends ComponentProps<typeof Segments<Value>> {
  /** With one, the segments head a column beside the content. Without, they lie above it. */
  sidebar?: ReactNode
  children: ReactNode
}

/** A tab whose segments choose its content. The content keeps its state as the sidebar comes and goes. */
export function SegmentedPanes<Value extends string> ({ sidebar, children, ...segments }: SegmentedPanesProps<Value>) {
  const hasSidebar = Boolean(sidebar)
  // A short window has no height to spare above the rows.
  const hasBannerInSidebar = useLayout().isShort && hasSidebar
  return (
    <View style={[styles.fill, hasSidebar && styles.columns]}>
      <View style={hasSidebar && styles.sidebar}>
        <Segments style={styles.segments} {...segments} />
        {hasBannerInSidebar && <OfflineBanner />}
        {sidebar}
      </View>
      <View style={styles.fill}>
        {!hasBannerInSidebar && <OfflineBanner />}
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  sidebar: { width: sizes.sidebar },
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
