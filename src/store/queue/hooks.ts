import { useSelector } from '../useSelector'
import { selectHasNext, selectIsShuffled, selectQueueOrigin, selectRepeat } from './selectors'

export const useQueue = () => useSelector(state => state.queue)
export const useQueueOrigin = () => useSelector(selectQueueOrigin)
export const useHasNext = () => useSelector(selectHasNext)
export const useIsShuffled = () => useSelector(selectIsShuffled)
export const useRepeat = () => useSelector(selectRepeat)
