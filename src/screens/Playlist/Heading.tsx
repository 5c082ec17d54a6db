import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/common/Text'
import { useLayout } from '@/components/common/useLayout'
import { Mosaic } from '@/components/library/Mosaic'
import { t } from '@/lang'
import { radii, shadows, sizes, spacing } from '@/theme'
import type { PlaylistRef } from '@/types/music'

/** The cover's share of the window's height. */
const COVER_SHARE = 0.16
/** A longer name is set smaller. */
const SHORT_NAME = 24

/** A playlist's cover, name and size, followed by any children. */
export function Heading ({ playlist, isCompact, children }: PropsWithChildren<{ playlist: PlaylistRef, isCompact: boolean }>) {
  const { id, name, artworkUrls } = playlist
  const { height } = useLayout()
  const coverSize = isCompact ? sizes.rowArtwork : Math.round(height * COVER_SHARE / spacing.sm) * spacing.sm

  return (
    <View style={[styles.heading, isCompact && styles.compact]}>
      <View style={styles.glow}>
        <Mosaic urls={artworkUrls} seed={id} size={coverSize} radius={radii.input} />
      </View>
      <View style={styles.words}>
        <Text role='heading' variant={isCompact || name.length > SHORT_NAME ? 'card' : 'title'} numberOfLines={isCompact ? 1 : 3}>{name}</Text>
        <Text variant='note' tone='secondary'>{t.playlists.summary(playlist)}</Text>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.md, paddingLeft: spacing.xl },
  compact: { gap: spacing.md, paddingTop: 0, paddingBottom: spacing.sm },
  glow: { borderRadius: radii.input, boxShadow: shadows.card },
  words: { flex: 1 },
})
