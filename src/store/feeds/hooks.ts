import { shallowEqual } from 'react-redux'
import { useSelector } from '../useSelector'
import {
  selectActiveFeed,
  selectCards,
  selectCatalogFeeds,
  selectDeckStatus,
  selectFeeds,
  selectSeed,
} from './selectors'

export const useCatalogFeeds = () => useSelector(selectCatalogFeeds)
export const useFeeds = () => useSelector(selectFeeds)
export const useActiveFeed = () => useSelector(selectActiveFeed)
export const useSeed = () => useSelector(selectSeed)
export const useCards = () => useSelector(selectCards, shallowEqual)
export const useDeckStatus = () => useSelector(selectDeckStatus)
