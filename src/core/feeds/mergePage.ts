import { type FeedCursor, TOP_OF_FEED } from '@/types/feed'
import type { FeedPage } from '@/types/music'
import type { Song } from '@/types/song'
import { RecordingSet } from '../../../common/matching/recordings'

/** A queue that new songs have grown past this starts again from the top, which keeps its stored value small. */
const LONGEST_QUEUE = 150

interface MergeOptions {
  /** These keep their places, whatever the page says. */
  onScreen: readonly Song[]
  /** How many songs to take from a page that was asked for large only to get past reacted songs. */
  maxAdded: number
}

/** Only a chart's songs have ranks, so any other feed keeps its order. */
const byRank = (a: Song, b: Song): number => (a.chartRank ?? 0) - (b.chartRank ?? 0)

function takeUnheld (songs: Song[], heldIds: Set<string>): Song[] {
  const unheld = new Map(songs.filter(song => !heldIds.has(song.id)).map(song => [song.id, song]))
  unheld.forEach(song => heldIds.add(song.id))
  return [...unheld.values()]
}

/**
 * Brings a cursor up to date with a page whose songs have been filtered. The queue becomes the cards on screen, then
 * the songs that have joined above the offset, then the rest of the old queue, and then the page's own songs.
 */
export function mergePage (cursor: FeedCursor, page: FeedPage, { onScreen, maxAdded }: MergeOptions): FeedCursor {
  const startsOver = page.isRestart || cursor.offset === TOP_OF_FEED
  const leftIds = new Set(page.leftIds)
  const received = new Map([...page.changed, ...page.songs].map(song => [song.id, song]))
  const stays = (song: Song) => !startsOver && !leftIds.has(song.id)
  const update = (song: Song) => received.get(song.id) ?? (stays(song) ? song : { ...song, chartRank: undefined })

  const cards = new RecordingSet(onScreen)
  const shown = cursor.queue.filter(song => cards.has(song)).map(update)
  const waiting = cursor.queue.filter(song => !cards.has(song) && stays(song)).map(update)
  const passed = cursor.passed.filter(stays).map(update)

  const heldIds = new Set([...shown, ...waiting, ...passed].map(song => song.id))
  const joined = takeUnheld(page.changed, heldIds)
  const following = takeUnheld(page.songs, heldIds)
  const added = startsOver ? following : following.slice(0, maxAdded)
  const queue = [...shown, ...[...joined, ...waiting, ...added].sort(byRank)]

  // Where the listener had reached the end, or the catalog sent them back to the top, any song not met before is new.
  const metIds = new Set([...cursor.queue, ...cursor.passed].map(song => song.id))
  const arrivals = page.isRestart || !cursor.hasMore ? [...joined, ...added] : joined
  const newIds = new Set([...cursor.newIds, ...arrivals.map(song => song.id).filter(id => !metIds.has(id))])

  // Songs that weren't taken come again when the same offset is read again.
  const isWhole = added.length === following.length
  const offset = isWhole ? page.nextOffset : cursor.offset
  const isEmpty = !page.hasMore && joined.length + added.length === 0
  return {
    ...cursor,
    queue,
    passed,
    hasMorePassed: cursor.hasMorePassed && !startsOver,
    newIds: queue.map(song => song.id).filter(id => newIds.has(id)),
    offset: joined.length > 0 && queue.length > LONGEST_QUEUE ? TOP_OF_FEED : offset,
    hasMore: page.hasMore || !isWhole,
    emptyFetches: isEmpty ? cursor.emptyFetches + 1 : 0,
  }
}
