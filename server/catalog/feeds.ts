import { sql } from 'kysely'
import type { FeedKind } from '@/types/feed'
import { API_LIMITS, type FeedRequest } from '../contract/requests'
import type { CatalogSong } from '../contract/responses'
import type { Reader } from '../database/reader'
import { FEED_BLOCK_SIZE } from '../database/tables'
import { genreIdsOf } from './genres'
import { SHOWN_COLUMNS, toSong } from './songs'

/** What a feed's order is stored under. */
export const feedName = (kind: FeedKind, query: string): string => `${kind}/${query}`

/** Imports lay each feed out in blocks, so a page reads at most two of them, however deep it lies. */
export async function readFeedPage (reader: Reader, { kind, query, storefront, offset }: FeedRequest): Promise<CatalogSong[]> {
  const end = offset + API_LIMITS.pageSize
  const pageKeys = sql`array(
    select entry.key
    from feed_blocks, unnest(song_keys[${offset} - start + 1 : ${end} - start]) with ordinality as entry (key, place)
    where feed = ${feedName(kind, query)} and start > ${offset - FEED_BLOCK_SIZE} and start < ${end}
    order by start, place
  )`
  const rows = await reader.read(db => db
    .selectFrom(sql<{ key: string, place: number }>`unnest(${pageKeys}) with ordinality`.as<'page'>(sql`page (key, place)`))
    .innerJoin('songs', 'songs.key', 'page.key')
    .select(SHOWN_COLUMNS)
    .orderBy('page.place'))

  // A song with several genres shows the one that put it in this feed.
  const isFeedGenre = (name: string): boolean => genreIdsOf(name).some(id => query === id || query === `genre:${id}`)
  return rows.map(row => toSong(row, storefront, row.genres.find(isFeedGenre)))
}
