import { StyleSheet, View } from 'react-native'
import { Badge } from '@/components/common/Badge'
import { Text } from '@/components/common/Text'
import { t } from '@/lang'
import { useSongMode } from '@/store/player/hooks'
import { sizes, spacing } from '@/theme'
import type { Song } from '@/types/song'
import type { CardFit } from '../deck/fitDeck'

export function CardWords ({ song, shape }: { song: Song, shape: CardFit['shape'] }) {
  const mode = useSongMode(song)
  const isRoomy = shape === 'upright'
  return (
    <View style={[styles.words, styles[shape]]}>
      <Text testID='song-title' variant={isRoomy ? 'card' : 'body'} weight='bold' isTight numberOfLines={1}>{song.title}</Text>
      <Text variant={isRoomy ? 'body' : 'note'} tone='secondary' isTight numberOfLines={1} style={styles.besideButton}>{song.artist}</Text>
      <View style={[styles.tags, styles.besideButton]}>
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
  besideButton: { marginRight: sizes.touch },
  tags: { minHeight: spacing.xl, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: spacing.xs },
  genre: { flexShrink: 1 },
})
