import { useSelector } from '../useSelector'
import { selectIsOffline } from './selectors'

export const useIsOffline = () => useSelector(selectIsOffline)
