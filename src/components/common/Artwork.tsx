import { type ReactNode, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useReconnections } from '@/store/network/hooks'
import { colors, radii, sizes } from '@/theme'
import type { Song } from '@/types/song'
import { backoffMs } from '@/utils/time'
import { Picture } from './Picture'
import { PlaceholderArt } from './PlaceholderArt'
import { useArtworkUrl } from './useArtworkUrl'

const TIMED_RETRIES = 5

interface Square {
  size: number
  radius?: number
  /** Something is drawn over its middle, so a placeholder leaves that clear. */
  hasOverlay?: boolean
}

interface CoverProps extends Square {
  /** `null` while the address is still being found, which shows neither image nor placeholder. */
  url: string | undefined | null
  /** What to try if `url` fails, where that is another address. */
  retryUrl?: string | null
  /** Picks the placeholder's colours. */
  seed: string
}

/** Tries a few times at growing intervals, and whenever the connection is back. Its children show until it loads. */
function RetriedPicture ({ url, children }: { url: string, children: ReactNode }) {
  const reconnections = useReconnections()
  const [failures, setFailures] = useState(0)
  const [retries, setRetries] = useState(0)
  const [loadedAttempt, setLoadedAttempt] = useState<number>()
  const attempt = loadedAttempt ?? reconnections + retries

  useEffect(() => {
    if (failures === 0 || failures > TIMED_RETRIES) return
    const timer = setTimeout(() => setRetries(failures), backoffMs(failures))
    return () => clearTimeout(timer)
  }, [failures])

  return (
    <>
      {loadedAttempt === undefined && children}
      <Picture
        key={attempt}
        url={url}
        onLoad={() => setLoadedAttempt(attempt)}
        onError={() => setFailures(failures + 1)}
        style={[StyleSheet.absoluteFill, loadedAttempt === undefined && styles.unseen]}
      />
    </>
  )
}

/** A square image, or placeholder art while there is none. */
export function Cover ({ url, retryUrl, seed, size, radius = radii.thumbnail, hasOverlay }: CoverProps) {
  const [failedUrl, setFailedUrl] = useState<string>()
  const placeholder = <PlaceholderArt seed={seed} size={size} hasNote={!hasOverlay} />

  function content () {
    if (!url) return url !== null && placeholder
    if (url === failedUrl) return <RetriedPicture url={retryUrl ?? url}>{placeholder}</RetriedPicture>
    return <Picture url={url} onError={() => setFailedUrl(url)} style={styles.image} />
  }

  const square = { width: size, height: size, borderRadius: radius }
  return <View aria-hidden style={[styles.frame, square]}>{content()}</View>
}

/** At a row's size it takes the thumbnail. If that fails, the whole cover may still be cached from its card. */
export function Artwork ({ song, ...square }: Square & { song: Song }) {
  const url = useArtworkUrl(song)
  const thumbnailUrl = square.size <= sizes.rowArtwork && song.source === 'catalog' ? song.thumbnailUrl : undefined
  return <Cover url={thumbnailUrl ?? url} retryUrl={url} seed={song.id} {...square} />
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.raised },
  image: { flex: 1 },
  unseen: { opacity: 0 },
})
