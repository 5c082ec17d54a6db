import { artistKey } from '../../../common/matching/artists'
import { useSelector } from '../useSelector'
import { selectHiddenArtists, selectHiddenKeys } from './selectors'

export const useHiddenArtists = () => useSelector(selectHiddenArtists)
export const useIsArtistHidden = (name: string) => useSelector(state => selectHiddenKeys(state).has(artistKey(name)))
