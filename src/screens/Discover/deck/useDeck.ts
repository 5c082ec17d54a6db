import { useMemo, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useDispatch } from '@/components/useDispatch'
import { CARDS_ON_SCREEN } from '@/config/limits'
import { swipe } from '@/core/deck/swipe'
import { undoSwipe } from '@/core/deck/undo'
import { t } from '@/lang'
import { useCards } from '@/store/feeds/hooks'
import type { Card } from '@/types/feed'
import type { ReactionKind } from '@/types/reaction'

export interface PlacedCard {
  card: Card
  /** 0 is the front. */
  depth: number
  /** It was swiped and is flying off. */
  leavesAs?: ReactionKind
  /** Its swipe was undone, so it comes back from that side. */
  returnsFrom?: ReactionKind
}

export interface DeckActions {
  swipe: (card: Card, kind: ReactionKind) => void
  undo: () => void
  /** The card has left the screen. */
  forget: (card: Card) => void
}

const holds = (card: Card) => (placed: PlacedCard) => placed.card.song.id === card.song.id

/** The cards to draw, back to front. A swiped card leaves the store at once, and is kept here while it flies off. */
export function useDeck () {
  const dispatch = useDispatch()
  const cards = useCards()
  const [flying, setFlying] = useState<PlacedCard[]>([])
  const [lastSwiped, setLastSwiped] = useState<PlacedCard>()

  const actions = useMemo<DeckActions>(() => ({
    swipe (card, kind) {
      dispatch(swipe(card.song.id, kind))
      const swiped = { card, depth: 0, leavesAs: kind }
      setFlying(others => others.some(holds(card)) ? others : [swiped, ...others])
      setLastSwiped(swiped)
      AccessibilityInfo.announceForAccessibility(t.discover.swiped[kind](card.song.title))
    },
    undo () {
      void dispatch(undoSwipe())
      setFlying([])
    },
    forget: card => setFlying(others => others.filter(other => !holds(card)(other))),
  }), [dispatch])

  // The new last card waits for the flight to end, so that drawing it doesn't hold up the next song.
  const count = flying.length > 0 ? CARDS_ON_SCREEN - 1 : CARDS_ON_SCREEN
  const staying = cards.filter(card => !flying.some(holds(card))).slice(0, count)
  const stack = staying.map((card, depth): PlacedCard => {
    const returnsFrom = lastSwiped && holds(card)(lastSwiped) ? lastSwiped.leavesAs : undefined
    return { card, depth, returnsFrom }
  })

  return { top: staying[0], placed: [...stack.reverse(), ...flying], actions }
}
