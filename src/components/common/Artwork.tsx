import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii } from '@/theme'
import type { Song } from '@/types/song'
import { Picture } from './Picture'
import { PlaceholderArt } from './PlaceholderArt'
import { useArtworkUrl } from './useArtworkUrl'

interface Square {
  size: number
  radius?: number
}

interface CoverProps extends Square {
  /** `null` while the address is still being found, which shows neither image nor placeholder. */
  url: string | undefined | null
  /** Picks the placeholder's colours. */
  seed: string
}

/** A square image, or placeholder art if there is none or it fails to load. */
export function Cover ({ url, seed, size, radius = radii.thumbnail }: CoverProps) {
  const [failedUrl, setFailedUrl] = useState<string>()
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius: radius }]}>
      {url && url !== failedUrl
        ? <Picture url={url} onError={() => setFailedUrl(url)} style={styles.image} />
        : url !== null && <PlaceholderArt seed={seed} size={size} />}
    </View>
  )
}

export function Artwork ({ song, ...square }: Square & { song: Song }) {
  return <Cover url={useArtworkUrl(song)} seed={song.id} {...square} />
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.raised },
  image: { flex: 1 },
})
