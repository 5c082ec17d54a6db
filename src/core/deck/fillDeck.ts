import { CONNECTION_CHECK_GAP_MS } from '@/config/limits'
import { selectIsDeckOnScreen } from '@/store/app/selectors'
import { selectActiveFeed, selectSources } from '@/store/feeds/selectors'
import { backoffMs } from '@/utils/time'
import type { Thunk } from '../context'
import { fillFeed } from '../feeds/fillFeed'
import { dealIfShort, fillForYou } from '../feeds/forYou'

/** Gives the feed on screen whatever it needs. It is cheap when that is nothing. After a failure it tries again. */
export const fillDeck = (): Thunk<Promise<void>> => async (dispatch, getState, { timers }) => {
  const feed = selectActiveFeed(getState())
  const earlierFailures = getState().feeds.failures
  await dispatch(feed.isMix ? fillForYou() : fillFeed(feed))
  // A mix may be on screen by now, and waiting for these very songs.
  await dispatch(dealIfShort())

  const { failures } = getState().feeds
  const counts = [feed, ...selectSources(getState())]
    .flatMap(({ id }) => failures[id] && failures[id] !== earlierFailures[id] ? failures[id].count : [])
  if (counts.length === 0) return
  timers.set('feed', Math.max(CONNECTION_CHECK_GAP_MS, backoffMs(Math.min(...counts))), () => {
    if (selectIsDeckOnScreen(getState())) void dispatch(fillDeck())
  })
}
