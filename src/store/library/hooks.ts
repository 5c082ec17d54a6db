import { useSelector } from '../useSelector'
import { selectLibraryOwner, selectLibrarySongs } from './selectors'

export const useLibrarySongs = () => useSelector(selectLibrarySongs)
export const useLibraryOwner = () => useSelector(selectLibraryOwner)
