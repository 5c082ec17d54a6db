import { selectTopCard } from '../feeds/selectors'
import { selectIsCurrent } from '../player/selectors'
import type { RootState } from '../reducer'

/** The list being played, or `undefined` for the deck. */
export const selectQueueOrigin = (state: RootState) => state.queue.origin
export const selectIsShuffled = (state: RootState) => state.queue.isShuffled
export const selectCurrentEntry = ({ queue }: RootState) => queue.entries[queue.index]

/** Only a list repeats. */
export const selectRepeat = (state: RootState) => selectQueueOrigin(state) ? state.preferences.repeat : 'off'

/** Whether the player holds the top card's song, as the deck's. */
export const selectIsTopCardCurrent = (state: RootState) =>
  !selectCurrentEntry(state) && selectIsCurrent(state, selectTopCard(state)?.song.id)

/** The place in the queue that lies `step` songs away, if there is one. */
export function selectIndexAt (state: RootState, step: number): number | undefined {
  const { length } = state.queue.entries
  const index = state.queue.index + step
  if (index >= 0 && index < length) return index
  return selectRepeat(state) === 'all' && length > 0 ? (index + length) % length : undefined
}

export function selectHasNext (state: RootState): boolean {
  if (selectIndexAt(state, 1) !== undefined) return true
  return !selectQueueOrigin(state) && selectTopCard(state) !== undefined
}
