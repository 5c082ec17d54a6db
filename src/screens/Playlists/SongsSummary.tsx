import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/common/Text'
import { useLayout } from '@/components/common/useLayout'
import { Mosaic } from '@/components/library/Mosaic'
import { t } from '@/lang'
import { useLibrarySongs } from '@/store/library/hooks'
import { radii, sizes, spacing } from '@/theme'

/** Enough songs to find four different covers among. */
const COVER_SONGS = 40

/** Stands beside the songs, where the playlists are otherwise listed. */
export function SongsSummary () {
  const songs = useLibrarySongs().items
  const { isShort } = useLayout()
  if (songs.length === 0) return null

  const square = isShort ? { size: sizes.row } : { size: sizes.sidebar - spacing.lg * 2, radius: radii.card }
  return (
    <View style={[styles.summary, isShort && styles.line]}>
      <Mosaic urls={songs.slice(0, COVER_SONGS).map(song => song.artworkUrl)} seed='library' {...square} />
      <View style={styles.words}>
        <Text role='heading' variant='card'>{t.playlists.yourLibrary}</Text>
        <Text variant='note' tone='secondary'>{t.common.songCount(songs.length)}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.lg },
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flexShrink: 1, paddingHorizontal: spacing.xs },
})
