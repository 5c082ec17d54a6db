import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/common/Text'
import { useLayout } from '@/components/common/useLayout'
import { radii, shadows, sizes, spacing } from '@/theme'
import { Mosaic } from './Mosaic'

/** The cover's share of the window's height. */
const COVER_SHARE = 0.16
/** A longer name is set smaller. */
const SHORT_NAME = 24

interface ListHeadingProps extends PropsWithChildren {
  id: string
  name: string
  summary: string
  artworkUrls?: ReadonlyArray<string | undefined>
  /** Draws a cover of the list's own in place of the mosaic. */
  renderCover?: (size: number) => ReactNode
  isCompact: boolean
}

/** The cover, name and size of a list of songs, followed by any children. */
export function ListHeading ({ id, name, summary, artworkUrls, renderCover, isCompact, children }: ListHeadingProps) {
  const { height } = useLayout()
  const coverSize = isCompact ? sizes.rowArtwork : Math.round(height * COVER_SHARE / spacing.sm) * spacing.sm
  const variant = isCompact || name.length > SHORT_NAME ? 'card' : 'title'

  return (
    <View style={[styles.heading, isCompact && styles.compact]}>
      {renderCover?.(coverSize) ?? (
        <View style={styles.glow}>
          <Mosaic urls={artworkUrls} seed={id} size={coverSize} radius={radii.input} />
        </View>
      )}
      <View style={styles.words}>
        <Text role='heading' variant={variant} numberOfLines={isCompact ? 1 : 3}>{name}</Text>
        <Text variant='note' tone='secondary'>{summary}</Text>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.md,
    paddingLeft: spacing.xl,
  },
  compact: { gap: spacing.md, paddingTop: 0, paddingBottom: spacing.sm },
  glow: { borderRadius: radii.input, boxShadow: shadows.card },
  words: { flex: 1 },
})
