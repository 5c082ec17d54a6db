import { sql } from 'kysely'
import type { FeedDefinition } from '@/types/feed'
import { chartFeed, genreFeed, inChipOrder, STANDARD_FEEDS } from '../../common/feeds/definitions'
import { dayOf, listsOf } from '../../common/feeds/entries'
import type { Reader } from '../database/reader'
import { isListedOn, withSongs } from './entryStore'
import { cachedGenresOf } from './songs'

/** Hops through the index from list to list, so its cost doesn't depend on their lengths. */
function firstEntryOfEachList () {
  const isListed = isListedOn(dayOf(Date.now()))
  const firstAfter = (list: string) => sql`(
    select list, position, song_key from feed_entries
    where list > ${sql.raw(list)} and ${isListed}
    order by list, position limit 1
  )`
  return sql<{ list: string }>`
    with recursive firsts as (
      ${firstAfter("''")}
      union all
      select next.* from firsts, lateral ${firstAfter('firsts.list')} next
    )
    select * from firsts
  `
}

/** The feeds that have songs. A genre is named as its first song spells it. */
export async function listFeeds (reader: Pick<Reader, 'read'>): Promise<FeedDefinition[]> {
  const firsts = await reader.read(() => withSongs(firstEntryOfEachList()))
  const lists = new Set(firsts.map(({ list }) => list))
  const candidates = [
    ...STANDARD_FEEDS,
    ...firsts.flatMap(({ charts }) => Object.keys(charts).map(chartFeed)),
    ...firsts.flatMap(({ genres }) => genres.flatMap(cachedGenresOf).map(genreFeed)),
  ]
  return inChipOrder(candidates.filter(feed => listsOf(feed).some(list => lists.has(list))))
}
