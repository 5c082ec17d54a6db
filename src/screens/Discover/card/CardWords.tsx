import { StyleSheet, View } from 'react-native'
import { Badge } from '@/components/common/Badge'
import { Text } from '@/components/common/Text'
import { t } from '@/lang'
import { useSongMode } from '@/store/player/hooks'
import { sizes, spacing } from '@/theme'
import type { Song } from '@/types/song'
import { type CardFit, clearHeightOf } from '../deck/fitDeck'

export function CardWords ({ song, fit }: { song: Song, fit: CardFit }) {
  const { shape, titleLines } = fit
  const mode = useSongMode(song)
  const isRoomy = shape === 'upright'
  // The corner buttons then leave room only for the title and the artist.
  const isTiny = clearHeightOf(fit) < sizes.touch
  const besideButton = { marginRight: isRoomy ? sizes.touch : sizes.card.dot }
  const detail = { tone: 'secondary', isTight: true, numberOfLines: 1 } as const
  return (
    <View style={[styles.words, shape === 'poster' ? styles.overCover : styles.inPanel]}>
      <Text
        testID='song-title'
        variant={shape === 'poster' ? 'body' : 'card'}
        weight='bold'
        isTight
        numberOfLines={titleLines}
        style={(shape === 'sideways' || isTiny) && besideButton}
      >
        {song.title}
      </Text>
      <Text variant={isRoomy ? 'body' : 'note'} style={besideButton} {...detail}>{song.artist}</Text>
      <View style={[styles.tags, besideButton]}>
        {mode && !isTiny && <Badge label={t.player.modes[mode]} />}
        {song.genre !== undefined && !isTiny && (
          <Text testID='song-genre' variant='note' style={styles.genre} {...detail}>{song.genre}</Text>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  words: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  inPanel: { flex: 1 },
  overCover: { paddingHorizontal: spacing.md, paddingTop: spacing.xxxl, paddingBottom: spacing.md },
  tags: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
  },
  genre: { flexShrink: 1 },
})
