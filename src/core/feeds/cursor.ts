import { EMPTY_FETCHES_TO_EXHAUST, TOP_UP_BELOW } from '@/config/limits'
import { type FeedCursor, type FeedDefinition, TOP_OF_FEED } from '@/types/feed'
import type { Song } from '@/types/song'
import { msSince, nowIso } from '@/utils/time'
import { isSameRecording } from '../../../common/matching/recordings'

const HOUR_MS = 3_600_000
const MAX_PASSED = 50

export const newCursor = (feedId: string): FeedCursor => ({
  feedId,
  offset: TOP_OF_FEED,
  hasMore: true,
  lastFetchedAt: nowIso(),
  queue: [],
  passed: [],
  hasMorePassed: false,
  newIds: [],
  emptyFetches: 0,
})

export const isRefreshDue = (feed: FeedDefinition, cursor: FeedCursor): boolean =>
  msSince(cursor.lastFetchedAt) > feed.refreshHours * HOUR_MS

/** The fetch that exhausts a feed waits until its last card has gone, so that "heard everything" is true when shown. */
export function needsTopUp ({ offset, hasMore, emptyFetches }: FeedCursor, queued: number, minQueued: number): boolean {
  if (offset === TOP_OF_FEED) return true
  if (hasMore) return queued < minQueued
  return queued < TOP_UP_BELOW && emptyFetches < EMPTY_FETCHES_TO_EXHAUST - (queued > 0 ? 1 : 0)
}

/** Leaves the last of its empty fetches to be made again. */
export const unexhausted = (cursor: FeedCursor): FeedCursor =>
  ({ ...cursor, emptyFetches: Math.min(cursor.emptyFetches, EMPTY_FETCHES_TO_EXHAUST - 1) })

/** Reading a feed again is always safe, since whatever has a reaction is filtered out. */
export const restarted = (cursor: FeedCursor): FeedCursor => ({ ...cursor, offset: TOP_OF_FEED, emptyFetches: 0 })

const editionsOf = (song: Song, songs: Song[]) => songs.filter(other => isSameRecording(song, other))
const without = (song: Song, songs: Song[]) => songs.filter(other => !isSameRecording(song, other))

export function withPassed (cursor: FeedCursor, song: Song): FeedCursor {
  const passed = [...cursor.passed, ...editionsOf(song, cursor.queue)]
  return {
    ...cursor,
    queue: without(song, cursor.queue),
    passed: passed.slice(-MAX_PASSED),
    hasMorePassed: cursor.hasMorePassed || passed.length > MAX_PASSED,
  }
}

export const withPassedQueued = (cursor: FeedCursor): FeedCursor =>
  cursor.hasMorePassed ? restarted(cursor) : { ...cursor, queue: [...cursor.queue, ...cursor.passed], passed: [] }

export function withSongOnTop (cursor: FeedCursor, song: Song): FeedCursor {
  const otherEditions = editionsOf(song, [...cursor.queue, ...cursor.passed]).filter(other => other.id !== song.id)
  return {
    ...unexhausted(cursor),
    queue: [song, ...otherEditions, ...without(song, cursor.queue)],
    passed: without(song, cursor.passed),
  }
}
