import { useSelector } from '../useSelector'
import { selectBatch, selectIsImporting, selectIsMissing, selectOfflineStatus, selectSortedTracks, selectTrackOrder } from './selectors'

export const useOfflineStatus = () => useSelector(selectOfflineStatus)
export const useSortedTracks = () => useSelector(selectSortedTracks)
export const useTrackOrder = () => useSelector(selectTrackOrder)
export const useIsMissing = (id: string) => useSelector(state => selectIsMissing(state, id))
export const useImportBatch = () => useSelector(selectBatch)
export const useIsImporting = () => useSelector(selectIsImporting)
