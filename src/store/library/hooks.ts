import { useSelector } from '../useSelector'
import { selectLibrarySongs } from './selectors'

export const useLibrarySongs = () => useSelector(selectLibrarySongs)
