import { shallowEqual } from 'react-redux'
import { useSelector } from '../useSelector'
import {
  selectActiveFeed,
  selectCards,
  selectChosenFeed,
  selectDeckStatus,
  selectFeeds,
  selectIsNew,
  selectNewCount,
  selectSeed,
} from './selectors'

export const useFeeds = () => useSelector(selectFeeds)
export const useActiveFeed = () => useSelector(selectActiveFeed)
export const useChosenFeed = () => useSelector(selectChosenFeed)
export const useSeed = () => useSelector(selectSeed)
export const useCards = () => useSelector(selectCards, shallowEqual)
export const useDeckStatus = () => useSelector(selectDeckStatus)
export const useNewCount = (feedId: string) => useSelector(state => selectNewCount(state, feedId))
export const useIsNew = (songId: string) => useSelector(state => selectIsNew(state, songId))
