import { useSelector } from '../useSelector'
import { selectBatch, selectIsImporting, selectIsMissing, selectLocalLibraryStatus, selectSortedTracks, selectTrackOrder } from './selectors'

export const useLocalLibraryStatus = () => useSelector(selectLocalLibraryStatus)
export const useSortedTracks = () => useSelector(selectSortedTracks)
export const useTrackOrder = () => useSelector(selectTrackOrder)
export const useIsMissing = (id: string) => useSelector(state => selectIsMissing(state, id))
export const useImportBatch = () => useSelector(selectBatch)
export const useIsImporting = () => useSelector(selectIsImporting)
