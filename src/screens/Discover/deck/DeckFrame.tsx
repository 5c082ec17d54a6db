import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '@/theme'
import type { Card } from '@/types/feed'
import type { ReactionKind } from '@/types/reaction'
import { PlayCardButton, UndoButton, VerdictButton } from './DeckButtons'
import { type DeckFit, HEADROOM } from './fitDeck'
import type { DeckActions } from './useDeck'

interface DeckFrameProps extends PropsWithChildren {
  fit: DeckFit
  top: Card | undefined
  actions: DeckActions
}

/** The place for the cards, with the four buttons below it or on both sides. */
export function DeckFrame ({ fit: { card, controls }, top, actions, children }: DeckFrameProps) {
  const isBeside = controls === 'beside'
  const verdict = (kind: ReactionKind) =>
    <VerdictButton kind={kind} size={isBeside ? sizes.touch : sizes.verdict} onPress={top && (() => actions.swipe(top, kind))} />
  const undo = <UndoButton onPress={() => actions.undo()} />
  const play = <PlayCardButton songId={top?.song.id} />

  return (
    <View testID='deck' style={isBeside ? styles.beside : styles.below}>
      {isBeside && <View style={styles.column}>{verdict('skip')}{undo}</View>}
      <View style={[styles.stack, { width: card.width, height: card.height }]}>{children}</View>
      {isBeside
        ? <View style={styles.column}>{verdict('like')}{play}</View>
        : <View style={styles.row}>{undo}{verdict('skip')}{verdict('like')}{play}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  below: { alignItems: 'center', gap: spacing.lg, paddingTop: HEADROOM, paddingBottom: spacing.sm },
  beside: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: HEADROOM, paddingBottom: spacing.sm },
  stack: { zIndex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { gap: spacing.md },
})
