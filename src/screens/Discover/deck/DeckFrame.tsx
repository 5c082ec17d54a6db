import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { Emblem } from '@/components/common/Emblem'
import { IconButton } from '@/components/common/IconButton'
import { Touchable } from '@/components/common/Touchable'
import { useIsSeen } from '@/components/common/useIsSeen'
import { playOrPause } from '@/components/player/playbackWords'
import { useDispatch } from '@/components/useDispatch'
import { tapCard, touchCard } from '@/core/deck/play'
import { t } from '@/lang'
import { useSongStatus } from '@/store/player/hooks'
import { useUndoableSwipe } from '@/store/reactions/hooks'
import { sizes, spacing } from '@/theme'
import type { Card } from '@/types/feed'
import type { ReactionKind } from '@/types/reaction'
import { type DeckFit, HEADROOM } from './fitDeck'
import type { DeckActions } from './useDeck'

const REACTIONS = {
  like: { label: t.common.like, icon: 'heart', accent: 'pink' },
  skip: { label: t.discover.skip, icon: 'close', accent: 'cyan' },
} as const

interface DeckProps {
  top: Card | undefined
  actions: DeckActions
}

function ReactionButton ({ kind, size, top, actions }: DeckProps & { kind: ReactionKind, size: number }) {
  const dispatch = useDispatch()
  const isCardSeen = useIsSeen(top?.song.id)
  const { label, ...emblem } = REACTIONS[kind]
  return (
    <Touchable
      aria-label={label}
      isDisabled={!top}
      onPressIn={() => dispatch(touchCard())}
      onPress={() => top && isCardSeen && actions.swipe(top, kind)}
      style={!isCardSeen && styles.untouchable}
    >
      <Emblem size={size} {...emblem} />
    </Touchable>
  )
}

function UndoButton ({ onPress }: { onPress: () => void }) {
  const canUndo = useUndoableSwipe() !== undefined
  return (
    <IconButton icon='arrow-undo' label={t.common.undo} isFilled tone='soft' isDisabled={!canUndo} onPress={onPress} />
  )
}

function PlayButton ({ songId }: { songId: string | undefined }) {
  const dispatch = useDispatch()
  const face = playOrPause(useSongStatus(songId) === 'playing')
  return <IconButton {...face} isFilled tone='soft' isDisabled={!songId} onPress={() => dispatch(tapCard())} />
}

/** The place for the cards, with the four buttons below it or on both sides. */
export function DeckFrame ({ fit, children, ...deck }: PropsWithChildren<DeckProps & { fit: DeckFit }>) {
  const isBeside = fit.controls === 'beside'
  const size = isBeside ? sizes.touch : sizes.deckButton
  const skip = <ReactionButton kind='skip' size={size} {...deck} />
  const like = <ReactionButton kind='like' size={size} {...deck} />
  const undo = <UndoButton onPress={() => deck.actions.undo()} />
  const play = <PlayButton songId={deck.top?.song.id} />

  return (
    <View testID='deck' style={[styles.deck, isBeside && styles.beside]}>
      {isBeside && <View style={styles.column}>{skip}{undo}</View>}
      <View style={[styles.stack, { width: fit.card.width, height: fit.card.height }]}>{children}</View>
      {isBeside
        ? <View style={styles.column}>{like}{play}</View>
        : <View style={styles.row}>{undo}{skip}{like}{play}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  deck: { alignItems: 'center', gap: spacing.lg, paddingTop: HEADROOM, paddingBottom: spacing.sm },
  beside: { flexDirection: 'row', gap: spacing.sm },
  stack: { zIndex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { gap: spacing.md },
  untouchable: { pointerEvents: 'none' },
})
