import { useSelector } from '../useSelector'
import { selectHasNext, selectList, selectQueueSongs, selectRepeat } from './selectors'

/** The list being played, or `undefined` for the deck. */
export const useQueueOrigin = () => useSelector(state => selectList(state)?.origin)
export const useQueueSongs = () => useSelector(selectQueueSongs)
export const useQueueIndex = () => useSelector(state => state.queue.index)
export const useHasNext = () => useSelector(selectHasNext)
export const useIsShuffled = () => useSelector(state => selectList(state)?.unshuffled !== undefined)
export const useRepeat = () => useSelector(selectRepeat)
