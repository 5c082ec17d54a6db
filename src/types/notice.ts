import type { Card } from './feed'
import type { HistoryEntry } from './playback'
import type { Reaction } from './reaction'

/** The top card that left with a hidden artist. */
export interface HiddenCard {
  card: Card
  feedId: string
}

export interface Notice {
  id: number
  message: string
  /** What Undo puts back. */
  removed?: { likes?: Reaction[], plays?: HistoryEntry[], artists?: string[], card?: HiddenCard }
}
