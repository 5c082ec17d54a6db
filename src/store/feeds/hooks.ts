import { shallowEqual } from 'react-redux'
import { useSelector } from '../useSelector'
import { selectActiveFeed, selectCards, selectDeckStatus } from './selectors'

export const useActiveFeed = () => useSelector(selectActiveFeed)
export const useCards = () => useSelector(selectCards, shallowEqual)
export const useDeckStatus = () => useSelector(selectDeckStatus)
