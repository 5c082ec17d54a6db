import { useSelector } from '../useSelector'
import { selectAccess, selectIsSyncOn, selectStorefront } from './selectors'

export const useAccess = () => useSelector(selectAccess)
export const useIsSyncOn = () => useSelector(selectIsSyncOn)
export const useStorefront = () => useSelector(selectStorefront)
