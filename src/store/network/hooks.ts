import { useSelector } from '../useSelector'
import { selectIsOffline } from './selectors'

export const useIsOffline = () => useSelector(selectIsOffline)
export const useReconnections = () => useSelector(state => state.network.reconnections)
