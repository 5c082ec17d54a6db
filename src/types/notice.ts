import type { HistoryEntry } from './playback'
import type { Reaction } from './reaction'

export interface Notice {
  id: number
  message: string
  /** What Undo puts back. */
  removed?: { like: Reaction } | { play: HistoryEntry }
}
