import { useWhileShown } from '../app/hooks'

/** Newest first. It is `undefined` until `loadHistory` has read it. */
export const useHistory = () => useWhileShown('Liked', state => state.history.entries)
