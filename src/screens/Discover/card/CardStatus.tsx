import { StyleSheet, View } from 'react-native'
import { Appear } from '@/components/common/Appear'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { TextButton } from '@/components/common/TextButton'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { problemOf } from '@/components/player/playbackWords'
import { useDispatch } from '@/components/useDispatch'
import { tapCard } from '@/core/deck/play'
import { t } from '@/lang'
import { useSongMode, useSongStatus } from '@/store/player/hooks'
import { colors, radii, sizes, spacing } from '@/theme'
import type { Song } from '@/types/song'

/** Over the top card's cover, whenever it is silent: why, or else a hint that a tap plays it. */
export function CardStatus ({ song }: { song: Song }) {
  const dispatch = useDispatch()
  const status = useSongStatus(song.id)
  const problem = problemOf(useSongMode(song) ? status : 'unavailable')
  useAnnouncement(problem)

  if (status === 'playing') return null
  if (!problem) return <Appear testID='card-paused' style={styles.hint}><Icon name='play' size='lg' /></Appear>
  return (
    <View style={styles.problem}>
      <Text variant='note' weight='medium' isTight isCentered style={styles.words}>{problem}</Text>
      {status === 'failed' && <TextButton label={t.common.retry} onPress={() => dispatch(tapCard())} />}
    </View>
  )
}

const styles = StyleSheet.create({
  hint: {
    width: sizes.verdict,
    height: sizes.verdict,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  problem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.input, backgroundColor: colors.surface, pointerEvents: 'box-none' },
  words: { flexShrink: 1, padding: spacing.sm, pointerEvents: 'none' },
})
