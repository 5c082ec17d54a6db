import type { ComponentProps } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/common/Text'
import { useLayout } from '@/components/common/useLayout'
import { Mosaic } from '@/components/library/Mosaic'
import { PlayAllBar } from '@/components/song/PlayAllBar'
import { radii, sizes, spacing } from '@/theme'

const COVER_SIZE = sizes.sidebar - spacing.lg * 2
const SONGS_FOR_COVER = 20

/** A list's Play all and Shuffle, under its cover and its count where there is room. */
export function Overview ({ caption, ...bar }: ComponentProps<typeof PlayAllBar> & { caption: string }) {
  const { isWide, isShort } = useLayout()
  const covers = bar.songs.slice(0, SONGS_FOR_COVER).filter(song => song.source === 'catalog').map(song => song.artworkUrl)
  return (
    <View style={styles.overview}>
      {isWide && !isShort && <Mosaic urls={covers} seed={bar.origin.kind} size={COVER_SIZE} radius={radii.card} />}
      {(isWide || isShort) && <Text variant='card' isCentered>{caption}</Text>}
      <PlayAllBar {...bar} />
    </View>
  )
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
