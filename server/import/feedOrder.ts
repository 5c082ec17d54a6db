import { type RawBuilder, sql } from 'kysely'
import { CATALOG_FEEDS } from '@/config/feeds'
import { feedName } from '../catalog/feeds'
import { genreIdsOf } from '../catalog/genres'
import { type Database, FEED_BLOCK_SIZE } from '../database/tables'

const CHART = feedName('chart', '')
const STOREFRONTS_WITH_FEED = CATALOG_FEEDS.flatMap(({ query }) => /^storefront:(.+)/.exec(query)?.[1] ?? [])

// Ties and undated songs stay in the order of their import, so later ones join the end and move no offset.
const NEWEST_FIRST = sql`release_date desc nulls last, key`

// A genre opens with its chart hits, and goes on in a fixed shuffle that mixes years and albums.
const HITS_FIRST = sql`chart_place nulls last, md5(id) collate "C"`

/** Stores the entries, each a `feed` and a song's `key`, as blocks in the given order. */
async function writeBlocks (db: Database, order: RawBuilder<unknown>, entries: RawBuilder<unknown>): Promise<void> {
  await sql`
    insert into feed_blocks (feed, start, song_keys)
    select feed, min(position), array_agg(key order by position)
    from (
      select feed collate "C", key, row_number() over (partition by feed collate "C" order by ${order}) - 1 as position from (${entries}) entries
    ) numbered
    group by feed, position / ${sql.lit(FEED_BLOCK_SIZE)}
  `.execute(db)
}

/** Replaces the charts that the staged rows name. A song ranked twice keeps its better rank. */
export async function replaceCharts (db: Database): Promise<Array<{ id: string, songs: number }>> {
  const ranked = sql`(select * from staged where ranks is not null) staged cross join jsonb_each(ranks) as ranking (chart, rank)`
  const { rows: charts } = await sql<{ id: string, songs: number }>`
    select chart as id, count(distinct staged.id)::integer as songs from ${ranked} group by chart order by chart
  `.execute(db)
  await sql`delete from feed_blocks where feed = any (${charts.map(({ id }) => CHART + id)})`.execute(db)
  await writeBlocks(db, sql`rank, place`, sql`
    select distinct on (chart, id) ${CHART} || chart as feed, songs.key, rank, place
    from ${ranked} join songs using (id)
    order by chart, id, rank, place
  `)
  return charts
}

/** Fills `songs_by_genre` with each song, once for each of the app's genres that it belongs to. */
async function sortIntoGenres (db: Database): Promise<void> {
  const { rows } = await sql<{ name: string }>`select distinct unnest(genres) as name from songs`.execute(db)
  const spellings = rows.flatMap(({ name }) => genreIdsOf(name).map(genre => ({ name, genre })))
  await sql`
    create temporary table songs_by_genre on commit drop as
    select distinct key, genre, id, release_date
    from (select key, id, release_date, unnest(genres) as name from songs) named
    join json_to_recordset(${JSON.stringify(spellings)}) as spellings (name text, genre text) using (name)
  `.execute(db)
}

/** Works out the order of every feed but the charts, so that serving a page never sorts or skips. */
export async function layOutFeeds (db: Database): Promise<void> {
  await sortIntoGenres(db)
  await sql`delete from feed_blocks where not starts_with(feed, ${CHART})`.execute(db)
  await writeBlocks(db, HITS_FIRST, sql`
    select ${feedName('genre', '')} || genre as feed, key, id, chart_place
    from songs_by_genre left join (
      select key, min(start + place) as chart_place
      from feed_blocks, unnest(song_keys) with ordinality as entry (key, place)
      where starts_with(feed, ${CHART})
      group by key
    ) hits using (key)
  `)
  await writeBlocks(db, NEWEST_FIRST, sql`
    select ${feedName('fresh', 'all')}::text as feed, key, release_date from songs
    union all
    select ${feedName('fresh', 'genre:')} || genre, key, release_date from songs_by_genre
    union all
    select ${feedName('fresh', 'tag:')} || unnest(tags), key, release_date from songs
    union all
    select ${feedName('fresh', 'storefront:')} || storefront, key, release_date
    from songs, unnest(${STOREFRONTS_WITH_FEED}::text[]) storefront
    where coalesce(cardinality(storefronts), 0) = 0 or storefront = any (storefronts)
  `)
  await sql`analyze feed_blocks (feed, start)`.execute(db)
}
