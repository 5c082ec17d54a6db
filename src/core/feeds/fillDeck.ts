import { FOR_YOU } from '@/config/feeds'
import { selectActiveFeed } from '@/store/feeds/selectors'
import type { Thunk } from '../context'
import { fillFeed } from './fillFeed'
import { dealIfShort, fillForYou } from './forYou'

/** Gives the feed on screen whatever it needs. It is cheap when that is nothing. */
export const fillDeck = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const feed = selectActiveFeed(getState())
  await dispatch(feed === FOR_YOU ? fillForYou() : fillFeed(feed))
  // For You may be on screen by now, and waiting for these very songs.
  await dispatch(dealIfShort())
}
