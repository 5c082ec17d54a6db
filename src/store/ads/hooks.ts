import { useSelector } from '../useSelector'
import { selectShowsAds } from './selectors'

export const useShowsAds = () => useSelector(selectShowsAds)
