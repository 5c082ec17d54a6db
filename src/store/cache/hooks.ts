import { useSelector } from '../useSelector'
import { selectRemovableFiles } from './selectors'

/** How much clearing the cache would free. */
export const useCacheBytes = () =>
  useSelector(state => selectRemovableFiles(state).reduce((sum, file) => sum + file.bytes, 0))
