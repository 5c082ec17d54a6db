import { records } from '@/config/records'
import { selectStorefront } from '@/store/auth/selectors'
import { selectFeeds } from '@/store/feeds/selectors'
import { cursorChanged } from '@/store/feeds/slice'
import type { RootState } from '@/store/reducer'
import type { FeedCursor } from '@/types/feed'
import type { Thunk } from '../context'
import { drop, put } from '../storage'
import { newCursor, restarted } from './cursor'

const recordOf = (state: RootState, feedId: string) => records.cursor.at(`${selectStorefront(state)}:${feedId}`)

export const readCursor = (feedId: string): Thunk<Promise<FeedCursor>> => async (_, getState, { storage }) =>
  await storage.read(recordOf(getState(), feedId)) ?? newCursor(feedId)

export const updateCursor = (cursor: FeedCursor): Thunk => (dispatch, getState, { storage }) => {
  storage.write([put(recordOf(getState(), cursor.feedId), cursor)])
  dispatch(cursorChanged(cursor))
}

/** Has every feed of every region read from its top again, for songs that were filtered out and may now show. */
export const rereadFeeds = (): Thunk<Promise<void>> => async (dispatch, getState, { storage }) => {
  const stored = (await storage.listIds(records.cursor)).map(records.cursor.at)
  const cursors = await storage.readMany(stored)
  storage.write(stored.flatMap((record, index) => cursors[index] ? [put(record, restarted(cursors[index]))] : []))
  for (const cursor of Object.values(getState().feeds.cursors)) dispatch(updateCursor(restarted(cursor)))
}

function recordsInUse (state: RootState) {
  const ids = new Set([...selectFeeds(state).map(feed => feed.id), ...Object.keys(state.feeds.cursors)])
  return Array.from(ids, id => recordOf(state, id))
}

/** Drops the stored cursors of the feeds on offer here. The open feeds must be reopened next. */
export const forgetFeeds = (): Thunk => (_, getState, { storage }) => {
  storage.write(recordsInUse(getState()).map(drop))
}

/** Drops those of other regions and of feeds that have gone. Finding them means listing every stored key. */
export const forgetOtherFeeds = (): Thunk<Promise<void>> => async (_, getState, { storage }) => {
  const stored = (await storage.listIds(records.cursor)).map(records.cursor.at)
  const inUse = new Set(recordsInUse(getState()).map(({ key }) => key))
  storage.write(stored.filter(({ key }) => !inUse.has(key)).map(drop))
}
