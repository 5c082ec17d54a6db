import type { ComponentProps } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Text } from '@/components/common/Text'
import { useLayout } from '@/components/common/useLayout'
import { Mosaic } from '@/components/library/Mosaic'
import { radii, sizes, spacing } from '@/theme'
import { PlayAllBar } from './PlayAllBar'

const SONGS_FOR_COVER = 20

type OverviewProps = ComponentProps<typeof PlayAllBar> & { caption?: string }

/** A list's Play all and Shuffle. In the sidebar they stand under its cover and its count. */
export function Overview ({ caption, children, ...bar }: OverviewProps) {
  const { hasSidebar, isShort } = useLayout()
  if (!hasSidebar) return <PlayAllBar {...bar} style={styles.overview}>{children}</PlayAllBar>

  // An imported song's cover is a path, not an address.
  const covers = bar.songs.slice(0, SONGS_FOR_COVER)
    .filter(song => song.source === 'catalog')
    .map(song => song.artworkUrl)
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={styles.overview}
    >
      {!isShort && <Mosaic urls={covers} seed={bar.origin.kind} size={sizes.sidebarCover} radius={radii.card} />}
      <View style={styles.heading}>
        <Text variant='card' style={styles.caption}>{caption}</Text>
        {children}
      </View>
      <PlayAllBar {...bar} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  overview: { rowGap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  heading: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1, paddingHorizontal: spacing.xs },
})
