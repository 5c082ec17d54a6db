import { StyleSheet, View } from 'react-native'
import { Cover } from '@/components/common/Artwork'
import { radii } from '@/theme'
import { chunk } from '@/utils/lists'

const SIDE = 2

interface MosaicProps {
  urls?: ReadonlyArray<string | undefined>
  /** Picks the placeholder's colours. */
  seed: string
  size: number
  radius?: number
}

/** The first four different covers in a square, or just the first if there are fewer. */
export function Mosaic ({ urls, seed, size, radius = radii.thumbnail }: MosaicProps) {
  const covers = [...new Set(urls)].filter(Boolean).slice(0, SIDE * SIDE)
  if (covers.length < SIDE * SIDE) return <Cover url={covers[0]} seed={seed} size={size} radius={radius} />
  return (
    <View style={[styles.frame, { width: size, borderRadius: radius }]}>
      {chunk(covers, SIDE).map((line, index) => (
        <View key={index} style={styles.line}>
          {line.map(url => <Cover key={url} url={url} seed={seed} size={size / SIDE} radius={0} />)}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  line: { flexDirection: 'row' },
})
