import { selectStorefront } from '@/store/auth/selectors'
import { selectCursor, selectSongsOnScreen } from '@/store/feeds/selectors'
import { type FeedDefinition, TOP_OF_FEED } from '@/types/feed'
import { type FeedOffset, MusicError } from '@/types/music'
import { nowIso } from '@/utils/time'
import { FEED_LIMITS } from '../../../common/feeds/page'
import type { Thunk } from '../context'
import { withPassedQueued } from './cursor'
import { queueable } from './filter'
import { mergePage } from './mergePage'
import { updateCursor } from './storedCursors'
import type { IsOutdated } from './trackFetch'

/** Few sizes, so that listeners share cached pages. Size 0 asks only what has changed. */
const PAGE_SIZES = [0, FEED_LIMITS.pageSize, 100]

export interface PageRequest {
  feed: FeedDefinition
  offset: FeedOffset
  /** How many songs the queue lacks. */
  shortfall: number
  isRefresh: boolean
  /** The page before this one didn't fill the queue. */
  isReadingOn?: boolean
}

function sizeFor ({ offset, shortfall, isReadingOn }: PageRequest): number {
  // The listener is among songs that they have reacted to, which the largest pages pass soonest.
  if (isReadingOn && offset !== TOP_OF_FEED) return FEED_LIMITS.largestPage
  return PAGE_SIZES.find(size => size >= shortfall) ?? FEED_LIMITS.largestPage
}

/** Fetches one page, filters it, and merges it into the feed's cursor. */
export const readPage = (request: PageRequest, isOutdated: IsOutdated): Thunk<Promise<void>> =>
  async (dispatch, getState, { music }) => {
    const { feed, offset, shortfall, isRefresh } = request
    const size = sizeFor(request)
    const page = await music.fetchFeed({ ...feed, storefront: selectStorefront(getState()) }, offset, size)
    // An offset that stands still would be asked for without end.
    if (size > 0 && page.hasMore && page.nextOffset === offset) throw new MusicError('failed')

    const mayQueue = await dispatch(queueable([...page.changed, ...page.songs]))
    if (isOutdated()) return

    const cursor = selectCursor(getState(), feed.id)
    if (cursor?.offset !== offset) return
    // Only what leaves from above the offset is reported. Songs often leave a chart, so its pages are taken whole.
    const maxAdded = feed.kind === 'chart' ? Infinity : shortfall + FEED_LIMITS.pageSize
    const merged = mergePage(
      cursor,
      { ...page, changed: page.changed.filter(mayQueue), songs: page.songs.filter(mayQueue) },
      { onScreen: selectSongsOnScreen(getState(), feed.id), maxAdded },
    )
    dispatch(updateCursor(isRefresh ? withPassedQueued({ ...merged, lastFetchedAt: nowIso() }) : merged))
  }
