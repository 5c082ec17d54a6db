import { FEED_LIST, isMix } from '@/config/feeds'
import { CONNECTION_CHECK_GAP_MS } from '@/config/limits'
import { selectIsDeckOnScreen } from '@/store/app/selectors'
import { selectActiveFeed, selectSources } from '@/store/feeds/selectors'
import { backoffMs } from '@/utils/time'
import type { Thunk } from '../context'
import { refreshFeedList } from '../feeds/feedList'
import { fillFeed } from '../feeds/fillFeed'
import { dealIfShort } from '../recommendations/deal'
import { fillPicks } from '../recommendations/fillPicks'

const fillSources = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  if (isMix(selectActiveFeed(getState()))) await dispatch(fillPicks())
  else await Promise.all(selectSources(getState()).map(feed => dispatch(fillFeed(feed))))
  // A mix may be on screen by now, and waiting for these very songs.
  await dispatch(dealIfShort())
}

/** The new list may lack the feed on screen, or give a mix another source. */
const followFeedList = (): Thunk<Promise<void>> => async dispatch => {
  if (await dispatch(refreshFeedList())) await dispatch(fillSources())
}

/** Gives the feed on screen whatever it needs. It is cheap when that is nothing. After a failure it tries again. */
export const fillDeck = (): Thunk<Promise<void>> => async (dispatch, getState, { timers }) => {
  const earlierFailures = getState().feeds.failures
  await Promise.all([dispatch(fillSources()), dispatch(followFeedList())])

  const { failures } = getState().feeds
  const ids = [FEED_LIST, ...[selectActiveFeed(getState()), ...selectSources(getState())].map(feed => feed.id)]
  const counts = ids.flatMap(id => failures[id] && failures[id] !== earlierFailures[id] ? failures[id].count : [])
  if (counts.length === 0) return
  timers.set('feed', Math.max(CONNECTION_CHECK_GAP_MS, backoffMs(Math.min(...counts))), () => {
    if (selectIsDeckOnScreen(getState())) void dispatch(fillDeck())
  })
}
