import { useSelector } from '../useSelector'

/** Newest first. It is `undefined` until `loadHistory` has read it. */
export const useHistory = () => useSelector(state => state.history.entries)
