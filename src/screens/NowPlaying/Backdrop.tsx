import { StyleSheet, View } from 'react-native'
import { useHost } from '@/components/AppProviders'
import { Picture } from '@/components/common/Picture'
import { useArtworkUrl } from '@/components/common/useArtworkUrl'
import { colors, gradients } from '@/theme'
import type { Song } from '@/types/song'

const BLUR = 60

/** The song's cover, blurred and darkened, behind the whole panel. */
export function Backdrop ({ song }: { song: Song }) {
  const { Gradient } = useHost()
  const url = useArtworkUrl(song)
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      {url ? <Picture url={url} blurRadius={BLUR} style={styles.cover} /> : null}
      <Gradient colors={gradients.overBlur} style={StyleSheet.absoluteFill} />
    </View>
  )
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', backgroundColor: colors.raised },
  // A blur fades out at its edges, so those lie outside.
  cover: { flex: 1, margin: -BLUR },
})
