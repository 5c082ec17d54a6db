import { FEED_LIST } from '@/config/feeds'
import { selectStorefront } from '@/store/auth/selectors'
import { feedsListed } from '@/store/feeds/slice'
import { selectIsOffline } from '@/store/network/selectors'
import { feedDefinitionSchema } from '@/types/feed'
import { isPresent } from '@/utils/lists'
import { msSince } from '@/utils/time'
import type { Thunk } from '../context'
import { trackFetch } from './trackFetch'

const LIST_AGAIN_AFTER_MS = 3_600_000

/** Asks the catalog which feeds it has, once a launch and then hourly. Resolves to whether a list arrived. */
export const refreshFeedList = (): Thunk<Promise<boolean>> => async (dispatch, getState, { music }) => {
  const { listed, listedAt } = getState().feeds
  if (msSince(listedAt) < LIST_AGAIN_AFTER_MS || selectIsOffline(getState())) return false

  await dispatch(trackFetch(FEED_LIST, async isOutdated => {
    const answer = await music.listFeeds(selectStorefront(getState()))
    const feeds = answer.map(feed => feedDefinitionSchema.safeParse(feed).data).filter(isPresent)
    if (!isOutdated()) dispatch(feedsListed({ feeds, at: Date.now() }))
  }))
  return getState().feeds.listed !== listed
}
