import { CATALOG_FEEDS, FOR_YOU } from '@/config/feeds'
import { CARDS_ON_SCREEN } from '@/config/limits'
import { records } from '@/config/records'
import { selectStorefront } from '@/store/auth/selectors'
import { selectActiveFeed, selectCursor } from '@/store/feeds/selectors'
import { cursorChanged, picksChanged, songsWithdrawn } from '@/store/feeds/slice'
import type { RootState } from '@/store/reducer'
import type { Card, FeedCursor } from '@/types/feed'
import type { Song } from '@/types/song'
import { isPresent } from '@/utils/lists'
import { isSameRecording } from '../../../common/matching/songKeys'
import type { Thunk } from '../context'
import { put } from '../storage'

export const cursorRecord = (state: RootState, feedId: string) => records.cursor.at(`${selectStorefront(state)}:${feedId}`)

export const saveCursors = (cursors: FeedCursor[]): Thunk => (_, getState, { storage }) => {
  storage.write(cursors.map(cursor => put(cursorRecord(getState(), cursor.feedId), cursor)))
}

export const updateCursor = (cursor: FeedCursor): Thunk => dispatch => {
  dispatch(saveCursors([cursor]))
  dispatch(cursorChanged(cursor))
}

/** Has every feed go over the pages it has read, for songs that were dropped from them and may now show. */
export const rereadFeeds = (): Thunk<Promise<void>> => async (dispatch, getState, { storage }) => {
  const stored = await storage.readMany(CATALOG_FEEDS.map(({ id }) => cursorRecord(getState(), id)))
  const refresh = { offset: 0, isThorough: true }
  dispatch(saveCursors(stored.filter(isPresent).map(cursor => ({ ...cursor, refresh }))))
  Object.values(getState().feeds.cursors).forEach(cursor => dispatch(updateCursor({ ...cursor, refresh })))
}

/**
 * Takes songs out of every open feed, and returns the cursors that changed.
 * After a reaction they need no saving, since a stored queue is filtered when it is read.
 */
export const withdrawSongs = (isGone: (song: Song) => boolean): Thunk<FeedCursor[]> => (dispatch, getState) => {
  const { feeds } = getState()
  const cursors = Object.values(feeds.cursors)
    .filter(cursor => cursor.queue.some(isGone))
    .map(cursor => ({ ...cursor, queue: cursor.queue.filter(song => !isGone(song)) }))
  const remaining = (cards: Card[]) => cards.filter(card => !isGone(card.song))

  dispatch(songsWithdrawn({ cursors, picks: remaining(feeds.picks), passed: remaining(feeds.passed) }))
  return cursors
}

export const withdrawRecording = (song: Song) => withdrawSongs(other => isSameRecording(song, other))

/** Puts a card back on top of the deck. */
export const returnCard = (card: Card): Thunk => (dispatch, getState) => {
  dispatch(withdrawRecording(card.song))
  const feed = selectActiveFeed(getState())
  const cursor = selectCursor(getState(), feed.id)
  if (feed === FOR_YOU) dispatch(picksChanged([card, ...getState().feeds.picks].slice(0, CARDS_ON_SCREEN)))
  else if (cursor) dispatch(updateCursor({ ...cursor, queue: [card.song, ...cursor.queue] }))
}
