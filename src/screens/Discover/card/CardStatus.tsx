import { StyleSheet, View } from 'react-native'
import { Appear } from '@/components/common/Appear'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { TextButton } from '@/components/common/TextButton'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { useProblem } from '@/components/player/playbackWords'
import { useDispatch } from '@/components/useDispatch'
import { tapCard } from '@/core/deck/play'
import { t } from '@/lang'
import { useSongStatus } from '@/store/player/hooks'
import { colors, radii, sizes, spacing } from '@/theme'
import type { Song } from '@/types/song'
import { type CardFit, clearHeightOf } from '../deck/fitDeck'

function Problem ({ message, canRetry }: { message: string, canRetry: boolean }) {
  const dispatch = useDispatch()
  useAnnouncement(message)
  return (
    <View style={styles.problem}>
      <View style={styles.words}><Text variant='note' weight='medium' isTight isCentered>{message}</Text></View>
      {canRetry && <TextButton label={t.common.retry} onPress={() => dispatch(tapCard())} />}
    </View>
  )
}

/** Over the top card's cover, whenever it is silent: why, or else a hint that a tap plays it. */
export function CardStatus ({ song, fit }: { song: Song, fit: CardFit }) {
  const status = useSongStatus(song.id)
  const reason = useProblem(song)
  if (status === 'playing') return null

  // The offline banner already says what a song is waiting for.
  const problem = status === 'waiting' ? undefined : reason
  const icon = status === 'waiting' ? 'cloud-offline-outline' : 'play'
  const height = clearHeightOf(fit)
  // On a small cover the hint goes below the corner's tag, and where even that is too tight the Play button will do.
  const isSmall = height < sizes.deckButton + sizes.touch * 2
  if (!problem && height < sizes.touch * 2) return null

  return (
    <View style={[styles.cover, { width: fit.artwork, height }, isSmall && styles.atFoot]}>
      {problem
        ? <Problem message={problem} canRetry={status === 'failed'} />
        : (
          <Appear testID='card-paused' style={[styles.hint, isSmall && styles.smallHint]}>
            <Icon name={icon} size={isSmall ? 'md' : 'lg'} />
          </Appear>
          )}
    </View>
  )
}

// Touches pass through all but Retry, to the card below.
const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  atFoot: { minHeight: sizes.row, justifyContent: 'flex-end', paddingBottom: spacing.xs },
  hint: {
    width: sizes.deckButton,
    height: sizes.deckButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.overArt,
    pointerEvents: 'none',
  },
  smallHint: { width: sizes.touch, height: sizes.touch },
  problem: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    pointerEvents: 'box-none',
  },
  words: { flexShrink: 1, padding: spacing.sm, pointerEvents: 'none' },
})
