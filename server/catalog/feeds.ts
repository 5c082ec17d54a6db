import { sql } from 'kysely'
import type { Feed } from '@/types/feed'
import type { FeedOffset, FeedPage } from '@/types/music'
import type { Song } from '@/types/song'
import { playableEdition } from '../../common/feeds/editions'
import { dayOf, listsOf } from '../../common/feeds/entries'
import { FEED_LIMITS, readFeedPage } from '../../common/feeds/page'
import type { Reader } from '../database/reader'
import { isListedOn, openEntryStore, withSongs } from './entryStore'
import { mayBeEditionOf } from './lookups'
import { cachedGenresOf, publishedSongs, SHOWN_COLUMNS, type ShownRow, toSong } from './songs'

type FeedRequest = Pick<Feed, 'kind' | 'query' | 'storefront'>

/** A chart's song has its rank, and a song with several genres shows the one that put it in this feed. */
function toFeedSong (row: ShownRow, { kind, query, storefront }: FeedRequest): Song {
  const song = toSong(row, storefront)
  if (kind === 'chart') return { ...song, chartRank: row.charts[query]?.rank }
  const genreId = query.replace('genre:', '')
  const genre = row.genres.find(name => cachedGenresOf(name).some(({ id }) => id === genreId))
  return { ...song, genre: genre ?? song.genre }
}

async function withPlayableEditions (reader: Reader, songs: Song[], storefront: string): Promise<Song[]> {
  const silent = songs.filter(song => !song.previewUrl)
  if (silent.length === 0) return songs
  const rows = await reader.read(db => publishedSongs(db).select(SHOWN_COLUMNS).where(mayBeEditionOf(silent)))
  const editions = rows.map(row => toSong(row, storefront))
  return songs.map(song => playableEdition(song, editions))
}

export async function readFeed (
  reader: Reader,
  feed: FeedRequest,
  offset: FeedOffset,
  size: number,
): Promise<FeedPage> {
  const store = await openEntryStore(reader, row => toFeedSong(row, feed))
  const page = await readFeedPage(store, feed, offset, size)
  return {
    ...page,
    songs: await withPlayableEditions(reader, page.songs, feed.storefront),
    changed: await withPlayableEditions(reader, page.changed, feed.storefront),
  }
}

/** For version 1 of the API, whose offset counts songs from the top. */
export async function readFeedByCount (reader: Reader, feed: FeedRequest, offset: number): Promise<Song[]> {
  const lists = listsOf(feed).map(list => sql`(
    select position, song_key from feed_entries
    where list = ${list} and ${isListedOn(dayOf(Date.now()))}
    order by position limit ${offset + FEED_LIMITS.pageSize}
  )`)
  const rows = await reader.read(() => withSongs(sql`
    select * from (${sql.join(lists, sql` union all `)}) merged
    order by position offset ${offset} limit ${FEED_LIMITS.pageSize}
  `))
  return withPlayableEditions(reader, rows.map(row => toFeedSong(row, feed)), feed.storefront)
}
