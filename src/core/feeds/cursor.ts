import { CARDS_ON_SCREEN, EMPTY_FETCHES_TO_EXHAUST, TOP_UP_BELOW } from '@/config/limits'
import type { Feed, FeedCursor } from '@/types/feed'
import type { Song } from '@/types/song'
import { isSameRecording, songKeys } from '../../../common/matching/songKeys'
import { msSince, nowIso } from '@/utils/time'

const HOUR_MS = 3_600_000

/** A refresh rests at this many queued songs, and goes on as they are swiped. */
const REFRESH_BELOW = 50
const LONGEST_QUEUE = 150

export interface Fetch {
  purpose: 'topUp' | 'startRefresh' | 'continueRefresh'
  offset: number
}

/** What a fetch brought: how many entries the page had, and those of its songs that may be shown. */
export interface Page {
  size: number
  songs: Song[]
}

export const newCursor = (feedId: string): FeedCursor => ({ feedId, offset: 0, lastFetchedAt: nowIso(), queue: [], passed: [], emptyFetches: 0, shiftedBy: 0 })

/** The page that a feed needs next, if it needs one. */
export function nextFetch (feed: Feed, { offset, lastFetchedAt, queue, emptyFetches, refresh }: FeedCursor): Fetch | undefined {
  if (msSince(lastFetchedAt) > feed.refreshHours * HOUR_MS) return { purpose: 'startRefresh', offset: 0 }
  if (refresh && queue.length < REFRESH_BELOW) return { purpose: 'continueRefresh', offset: refresh.offset }
  if (queue.length < TOP_UP_BELOW && emptyFetches < EMPTY_FETCHES_TO_EXHAUST) return { purpose: 'topUp', offset }
  return undefined
}

function notYetQueued (queue: Song[], songs: Song[]): Song[] {
  const taken = new Set(queue.flatMap(song => songKeys(song).recording))
  return songs.filter(song => {
    const keys = songKeys(song).recording
    if (keys.some(key => taken.has(key))) return false
    keys.forEach(key => taken.add(key))
    return true
  })
}

function afterRefresh (feed: Feed, cursor: FeedCursor, fetch: Fetch, { size, songs }: Page): FeedCursor {
  const isStart = fetch.purpose === 'startRefresh'
  const readTo = fetch.offset + size

  // The newest songs come next, behind the cards on screen.
  const place = isStart ? CARDS_ON_SCREEN : cursor.queue.length
  const queue = [...cursor.queue.slice(0, place), ...songs, ...cursor.queue.slice(place)]
  const overflows = isStart && cursor.queue.length > LONGEST_QUEUE

  // A chart's new entries can be anywhere. So can the songs that an overflow drops or an earlier refresh didn't reach.
  const isChart = feed.kind === 'chart'
  const isThorough = isChart || overflows || (cursor.refresh !== undefined && (isStart || cursor.refresh.isThorough))
  const goesOn = size > 0 && ((isThorough && readTo < cursor.offset) || (!isChart && songs.length > 0))

  return {
    ...cursor,
    queue: overflows ? queue.slice(0, place + songs.length) : queue,
    offset: Math.max(cursor.offset, readTo),
    refresh: goesOn ? { offset: readTo, isThorough } : undefined,
    lastFetchedAt: isStart ? nowIso() : cursor.lastFetchedAt,
    emptyFetches: 0,
    shiftedBy: isChart ? 0 : cursor.shiftedBy + songs.length,
  }
}

export function afterFetch (feed: Feed, cursor: FeedCursor, fetch: Fetch, page: Page): FeedCursor {
  const songs = notYetQueued(cursor.queue, page.songs)
  if (fetch.purpose !== 'topUp') return afterRefresh(feed, cursor, fetch, { size: page.size, songs })

  // A page that only repeats what new releases pushed down is no sign of the feed's end.
  const isExpectedRepeat = page.size > 0 && page.size <= cursor.shiftedBy
  return {
    ...cursor,
    queue: [...cursor.queue, ...songs],
    offset: fetch.offset + page.size,
    emptyFetches: songs.length > 0 || isExpectedRepeat ? 0 : cursor.emptyFetches + 1,
    shiftedBy: Math.max(0, cursor.shiftedBy - page.size),
  }
}

export const restarted = (cursor: FeedCursor): FeedCursor => ({ ...cursor, refresh: { offset: 0, isThorough: true } })

const without = (songs: Song[], gone: Song) => songs.filter(song => !isSameRecording(song, gone))

export const withPassed = (cursor: FeedCursor, song: Song): FeedCursor =>
  ({ ...cursor, queue: without(cursor.queue, song), passed: [...cursor.passed, song].slice(-LONGEST_QUEUE) })

export const withSongOnTop = (cursor: FeedCursor, song: Song): FeedCursor =>
  ({ ...cursor, queue: [song, ...without(cursor.queue, song)], passed: without(cursor.passed, song) })
