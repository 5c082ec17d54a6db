import { TOP_UP_BELOW } from '@/config/limits'
import { selectIsDeckOnScreen } from '@/store/app/selectors'
import { selectCursor, selectIsSettledIn, selectQueue, selectSongsOnScreen } from '@/store/feeds/selectors'
import { cursorChanged } from '@/store/feeds/slice'
import { selectIsOffline } from '@/store/network/selectors'
import { selectModeFor } from '@/store/player/selectors'
import type { RootState } from '@/store/reducer'
import { type FeedDefinition, TOP_OF_FEED } from '@/types/feed'
import { isSameRecording } from '../../../common/matching/recordings'
import type { Thunk } from '../context'
import { isRefreshDue, needsTopUp, unexhausted, withPassedQueued, withSongOnTop } from './cursor'
import { queueable } from './filter'
import { type PageRequest, readPage } from './readPage'
import { readCursor, updateCursor } from './storedCursors'
import { type IsOutdated, trackFetch } from './trackFetch'

/** The top card, and the 15 that are fetched ahead for a tunnel. */
const QUEUED_ONCE_SETTLED_IN = 16

interface FillOptions {
  minQueued?: number
  /** Makes no request. */
  isStoredOnly?: boolean
}

function selectDueRequest (state: RootState, feed: FeedDefinition, options: FillOptions): PageRequest | undefined {
  const cursor = selectCursor(state, feed.id)
  if (!cursor || options.isStoredOnly || selectIsOffline(state)) return undefined

  const { minQueued = selectIsSettledIn(state) ? QUEUED_ONCE_SETTLED_IN : TOP_UP_BELOW } = options
  // More like this never offers the song that it started from.
  const { seed } = state.feeds
  const onOffer = selectQueue(state, feed.id).filter(song => !seed || !isSameRecording(song, seed))
  // Reading from the top replaces the queue.
  const queued = cursor.offset === TOP_OF_FEED ? 0 : onOffer.length
  const isRefresh = isRefreshDue(feed, cursor)
  if (!isRefresh && !needsTopUp(cursor, queued, minQueued)) return undefined
  return { feed, offset: cursor.offset, shortfall: minQueued - queued, isRefresh }
}

const openCursor = (feedId: string, isOutdated: IsOutdated): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { queue, passed, ...stored } = unexhausted(await dispatch(readCursor(feedId)))
  const mayQueue = await dispatch(queueable([...queue, ...passed]))
  if (isOutdated()) return

  const cursor = { ...stored, queue: queue.filter(mayQueue), passed: passed.filter(mayQueue) }
  const [playing] = selectSongsOnScreen(getState(), feedId)
  dispatch(cursorChanged(playing ? withSongOnTop(cursor, playing) : cursor))
}

/** Passed songs return once no others are left, but not off screen, where they would go round all night. */
const requeuePassedAtEnd = (feedId: string): Thunk => (dispatch, getState) => {
  const cursor = selectCursor(getState(), feedId)
  if (!cursor || cursor.hasMore || selectQueue(getState(), feedId).length > 0) return
  const hasPlayable = cursor.hasMorePassed || cursor.passed.some(song => selectModeFor(getState(), song))
  if (hasPlayable && selectIsDeckOnScreen(getState())) dispatch(updateCursor(unexhausted(withPassedQueued(cursor))))
}

/** Opens a feed's stored cursor and reads pages until it needs no more. It never rejects. */
export const fillFeed = (feed: FeedDefinition, options: FillOptions = {}): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const isOpen = selectCursor(getState(), feed.id) !== undefined
    function nextRequest () {
      dispatch(requeuePassedAtEnd(feed.id))
      return selectDueRequest(getState(), feed, options)
    }
    if (isOpen && !nextRequest()) return

    await dispatch(trackFetch(feed.id, async isOutdated => {
      if (!isOpen) await dispatch(openCursor(feed.id, isOutdated))
      let isReadingOn = false
      for (let request = nextRequest(); request && !isOutdated(); request = nextRequest()) {
        await dispatch(readPage({ ...request, isReadingOn }, isOutdated))
        isReadingOn = true
      }
    }))
  }
