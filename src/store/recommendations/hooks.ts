import { useSelector } from '../useSelector'
import { selectStartingGenres } from './selectors'

export const useStartingGenres = () => useSelector(selectStartingGenres)
