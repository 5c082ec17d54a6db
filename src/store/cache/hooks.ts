import { useSelector } from '../useSelector'
import { selectRemovableFiles, sizeOf } from './selectors'

/** How much clearing the cache would free. */
export const useCacheBytes = () => useSelector(state => sizeOf(selectRemovableFiles(state)))
