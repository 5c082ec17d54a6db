import { StyleSheet, View } from 'react-native'
import { Badge } from '@/components/common/Badge'
import { Text } from '@/components/common/Text'
import { t } from '@/lang'
import { useSongMode } from '@/store/player/hooks'
import { sizes, spacing } from '@/theme'
import type { Song } from '@/types/song'
import type { CardFit } from '../deck/fitDeck'

export function CardWords ({ song, fit: { shape, titleLines } }: { song: Song, fit: CardFit }) {
  const mode = useSongMode(song)
  const isRoomy = shape === 'upright'
  const besideButton = { marginRight: isRoomy ? sizes.touch : sizes.card.dot }
  return (
    <View style={[styles.words, styles[shape]]}>
      <Text testID='song-title' variant={shape === 'poster' ? 'body' : 'card'} weight='bold' isTight numberOfLines={titleLines} style={shape === 'sideways' && besideButton}>
        {song.title}
      </Text>
      <Text variant={isRoomy ? 'body' : 'note'} tone='secondary' isTight numberOfLines={1} style={besideButton}>{song.artist}</Text>
      <View style={[styles.tags, besideButton]}>
        {mode && <Badge label={t.player.modes[mode]} />}
        {song.genre !== undefined && <Text testID='song-genre' variant='note' tone='secondary' isTight numberOfLines={1} style={styles.genre}>{song.genre}</Text>}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  words: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  upright: { flex: 1 },
  sideways: { flex: 1 },
  poster: { paddingHorizontal: spacing.md, paddingTop: spacing.xxxl, paddingBottom: spacing.md },
  tags: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
  },
  genre: { flexShrink: 1 },
})
