import type { ComponentProps } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/common/Text'
import { useLayout } from '@/components/common/useLayout'
import { Mosaic } from '@/components/library/Mosaic'
import { radii, sizes, spacing } from '@/theme'
import { PlayAllBar } from './PlayAllBar'

const COVER_SIZE = sizes.sidebar - spacing.lg * 2
const SONGS_FOR_COVER = 20

/** A list's Play all and Shuffle. In the sidebar they stand under its cover and its count. */
export function Overview ({ caption, children, ...bar }: ComponentProps<typeof PlayAllBar> & { caption?: string }) {
  const { isWide, isShort } = useLayout()
  if (!isWide && !isShort) return <PlayAllBar {...bar} style={styles.overview}>{children}</PlayAllBar>

  // An imported song's cover is a path, not an address.
  const covers = bar.songs.slice(0, SONGS_FOR_COVER).filter(song => song.source === 'catalog').map(song => song.artworkUrl)
  return (
    <View style={styles.overview}>
      {!isShort && <Mosaic urls={covers} seed={bar.origin.kind} size={COVER_SIZE} radius={radii.card} />}
      <View style={styles.heading}>
        <Text variant='card' style={styles.caption}>{caption}</Text>
        {children}
      </View>
      <PlayAllBar {...bar} />
    </View>
  )
}

const styles = StyleSheet.create({
  overview: { rowGap: spacing.md, marginHorizontal: spacing.lg, marginBottom: spacing.md },
  heading: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1, paddingHorizontal: spacing.xs },
})
