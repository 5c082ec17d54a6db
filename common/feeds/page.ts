import type { Feed } from '@/types/feed'
import type { FeedOffset, FeedPage } from '@/types/music'
import type { Song } from '@/types/song'
import { listsOf } from './entries'
import { type Bookmark, toBookmark, toOffset, type Version } from './offset'

export const FEED_LIMITS = { pageSize: 25, largestPage: 200, changes: 200, removedIds: 500 } as const

/** While a genre has new releases, at least one song in this many is one. */
const NEW_RELEASE_TURN = 5

export interface PlacedSong {
  position: number
  song: Song
}

/**
 * A catalog's entries, as they are in `version` or a later one. A change to a song retires all its entries and makes
 * new ones, and stamps both with its number. A retired entry counts as ended, and its days no longer matter.
 * Both reads are in order of position, and leave out entries that haven't started.
 */
export interface EntryStore {
  version: Version
  /** False for a change that another catalog made. */
  hasMade: (change: number) => Promise<boolean>
  /** The entries after a position that haven't ended. */
  readAfter: (list: string, position: number, limit: number) => Promise<PlacedSong[]>
  /** The entries up to a position that were stamped, have started or have ended since a version. */
  readChanged: (list: string, position: number, since: Version, limit: number) =>
  Promise<Array<PlacedSong & { hasEnded: boolean }>>
  /** The songs that were removed after a change and haven't come back, the latest first. */
  readRemovedIds: (change: number, limit: number) => Promise<string[]>
}

type Changes = Pick<FeedPage, 'changed' | 'leftIds'>

/** All that has happened above a bookmark, unless it is too much for one answer. */
async function readChanges (store: EntryStore, lists: string[], bookmark: Bookmark): Promise<Changes | undefined> {
  const { change, day } = store.version
  if (bookmark.change === change && bookmark.day === day) return { changed: [], leftIds: [] }

  const byList = await Promise.all(lists.map((list, index) =>
    store.readChanged(list, bookmark.positions[index] ?? 0, bookmark, FEED_LIMITS.changes + 1)))
  const entries = byList.flat().sort((a, b) => a.position - b.position)
  if (entries.length > FEED_LIMITS.changes) return undefined

  const changed = entries.filter(entry => !entry.hasEnded).map(entry => entry.song)
  const leftIds = new Set(entries.filter(entry => entry.hasEnded).map(entry => entry.song.id))
  changed.forEach(song => leftIds.delete(song.id))
  return { changed, leftIds: [...leftIds] }
}

/** Merges the lists by position, except that the second one, of new releases, also gets its turns. */
async function readOn (store: EntryStore, lists: string[], after: number[], size: number) {
  const positions = lists.map((_, index) => after[index] ?? 0)
  const unread = await Promise.all(lists.map((list, index) => store.readAfter(list, after[index] ?? 0, size + 1)))
  const [main = [], newReleases = []] = unread

  const songs: Song[] = []
  while (songs.length < size) {
    const isNewTurn = (songs.length + 1) % NEW_RELEASE_TURN === 0
    const rival = isNewTurn ? undefined : main[0]
    const source = newReleases[0] && newReleases[0].position < (rival?.position ?? Infinity) ? newReleases : main
    const next = source.shift()
    if (!next) break
    songs.push(next.song)
    positions[unread.indexOf(source)] = next.position
  }
  return { songs, positions, hasMore: unread.some(entries => entries.length > 0) }
}

/** Answers `fetchFeed`. */
export async function readFeedPage (
  store: EntryStore,
  feed: Pick<Feed, 'kind' | 'query'>,
  offset: FeedOffset,
  size: number = FEED_LIMITS.pageSize,
): Promise<FeedPage> {
  const lists = listsOf(feed)
  const given = toBookmark(offset)
  const isLatest = given?.change === store.version.change
  const bookmark = given && (isLatest || await store.hasMade(given.change)) ? given : undefined

  const changes = bookmark && await readChanges(store, lists, bookmark)
  const removedIds = bookmark && !isLatest ? await store.readRemovedIds(bookmark.change, FEED_LIMITS.removedIds) : []
  const { songs, positions, hasMore } = await readOn(store, lists, bookmark && changes ? bookmark.positions : [], size)
  return {
    songs,
    changed: changes?.changed ?? [],
    leftIds: changes?.leftIds ?? [],
    removedIds,
    isRestart: offset !== '' && !changes,
    hasMore,
    nextOffset: toOffset({ ...store.version, positions }),
  }
}
