import { StyleSheet, View } from 'react-native'
import { Artwork, Cover } from '@/components/common/Artwork'
import { radii } from '@/theme'
import type { Song } from '@/types/song'
import { chunk } from '@/utils/lists'

const SIDE = 2

interface MosaicProps {
  urls?: ReadonlyArray<string | undefined>
  /** In place of `urls`, for imported songs, whose covers are files that have to be found. */
  songs?: readonly Song[]
  /** Picks the placeholder's colours. */
  seed: string
  size: number
  radius?: number
}

function Tile ({ cover, seed, ...square }: { cover?: string | Song, seed: string, size: number, radius: number }) {
  if (typeof cover === 'object') return <Artwork song={cover} {...square} />
  return <Cover url={cover} seed={seed} {...square} />
}

/** The first four different covers in a square, or just the first if there are fewer. */
export function Mosaic ({ urls, songs, seed, size, radius = radii.thumbnail }: MosaicProps) {
  const covers = [...songs ?? new Set(urls)].filter(Boolean).slice(0, SIDE * SIDE)
  if (covers.length < SIDE * SIDE) return <Tile cover={covers[0]} seed={seed} size={size} radius={radius} />
  return (
    <View style={[styles.frame, { width: size, borderRadius: radius }]}>
      {chunk(covers, SIDE).map((line, index) => (
        <View key={index} style={styles.line}>
          {line.map((cover, place) => <Tile key={place} cover={cover} seed={seed} size={size / SIDE} radius={0} />)}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  line: { flexDirection: 'row' },
})
