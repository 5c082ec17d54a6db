import { useSelector } from '../useSelector'
import { selectHiddenArtists } from './selectors'

export const useHiddenArtists = () => useSelector(selectHiddenArtists)
