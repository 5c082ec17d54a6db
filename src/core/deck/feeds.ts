import { isExhausted, selectActiveFeed, selectCursor, selectSources } from '@/store/feeds/selectors'
import { feedLeft, feedsReset } from '@/store/feeds/slice'
import { selectIsOffline } from '@/store/network/selectors'
import { preferencesChanged } from '@/store/preferences/slice'
import { undoEnded } from '@/store/reactions/slice'
import type { Thunk } from '../context'
import { fillDeck } from '../feeds/fillDeck'
import { updateCursor } from '../feeds/queues'
import { checkConnection, retryConnection } from '../network'
import { changeDeck, takeOverWithDeck } from './play'

export const chooseFeed = (feedId: string): Thunk => (dispatch, getState) => {
  if (feedId === selectActiveFeed(getState()).id) return
  dispatch(undoEnded())
  dispatch(feedLeft())
  dispatch(preferencesChanged({ feedId }))
  dispatch(takeOverWithDeck())
  dispatch(checkConnection())
  void dispatch(fillDeck())
}

/** Retry after an error, and "Check again" on an exhausted feed, which goes on from its offset. */
export const retryFeed = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  for (const { id } of selectSources(getState())) {
    const cursor = selectCursor(getState(), id)
    if (cursor && isExhausted(cursor)) dispatch(updateCursor({ ...cursor, emptyFetches: 0 }))
  }
  await dispatch(selectIsOffline(getState()) ? retryConnection() : fillDeck())
}

/** Drops the open feeds, and opens the one on screen from what is stored. */
export const reopenFeeds = (): Thunk => dispatch => {
  dispatch(undoEnded())
  dispatch(changeDeck(() => dispatch(feedsReset())))
  void dispatch(fillDeck())
}
