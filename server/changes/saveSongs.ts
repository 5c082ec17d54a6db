import { type CompiledQuery, sql } from 'kysely'
import { type Day, entriesOf, positionByPopularity, type SongFacts } from '../../common/feeds/entries'
import type { Version } from '../../common/feeds/offset'
import { lookupHashesOf } from '../catalog/lookups'
import { searchColumns } from '../catalog/searchKeys'
import { cachedGenresOf } from '../catalog/songs'
import { type Database, STORED_COLUMN_LIST, type StoredSong } from '../database/tables'
import type { MediaBatch } from '../media/batch'

/** A change to the catalog that is under way. */
export interface Change {
  db: Database
  media: MediaBatch
  version: Version
}

const factsOf = (song: StoredSong): SongFacts => ({
  key: song.key,
  genreIds: song.genres.flatMap(cachedGenresOf).map(genre => genre.id),
  tags: song.tags,
  releaseDate: song.release_date ?? undefined,
  popularity: song.popularity ?? undefined,
  isrc: song.isrc ?? undefined,
  storefronts: song.storefronts,
  picks: song.picks,
  charts: song.charts,
})

/** PostgreSQL's text for an array of numbers or names. The driver's own way to write it is many times slower. */
const arrayOf = (values: Array<number | string>): string => `{${JSON.stringify(values).slice(1, -1)}}`

/** The rows of `feed_entries` and `song_lookups` that these songs have from a day on, as two table expressions. */
function derivedRows (songs: StoredSong[], from: Day) {
  const entries = []
  const lookups = []
  for (const song of songs) {
    const facts = factsOf(song)
    const position = positionByPopularity(facts)
    // A removed song keeps its look-ups, so that an import knows it under another id.
    for (const hash of lookupHashesOf(song)) lookups.push({ key: song.key, hash, position })
    if (song.removed_in !== null) continue
    for (const entry of entriesOf(facts, from)) entries.push({ key: song.key, entry })
  }
  return {
    entries: sql`unnest(
      ${arrayOf(entries.map(({ key }) => key))}::integer[],
      ${arrayOf(entries.map(({ entry }) => entry.list))}::text[],
      ${arrayOf(entries.map(({ entry }) => entry.position))}::bigint[],
      ${arrayOf(entries.map(({ entry }) => entry.starts))}::integer[],
      ${arrayOf(entries.map(({ entry }) => entry.ends))}::integer[]
    ) as given (song_key, list, position, starts, ends)`,
    lookups: sql`unnest(
      ${arrayOf(lookups.map(({ key }) => key))}::integer[],
      ${arrayOf(lookups.map(({ hash }) => hash))}::integer[],
      ${arrayOf(lookups.map(({ position }) => position))}::bigint[]
    ) as given (song_key, hash, position)`,
  }
}

/** One statement that adds songs to the catalog. It passes over those whose id is taken, and returns their keys. */
export function insertSongs (db: Database, songs: StoredSong[], version: Version): CompiledQuery<{ key: number }> {
  const searchValues = songs.map(searchColumns).map(columns =>
    ({ title_words: columns.search_title, artist_words: columns.search_artist, keys: arrayOf(columns.search_keys) }))
  const { entries, lookups } = derivedRows(songs, version.day)
  return sql<{ key: number }>`
    with added as (
      insert into songs (${STORED_COLUMN_LIST}, search_title, search_artist, search_keys)
      select ${STORED_COLUMN_LIST}, title_words, artist_words, keys
      from rows from (
        json_populate_recordset(null::songs, ${JSON.stringify(songs)}),
        json_to_recordset(${JSON.stringify(searchValues)}) as (title_words text, artist_words text, keys integer[])
      )
      on conflict (id) do nothing
      returning key
    ), passed_over as (
      select unnest(${songs.map(song => song.key)}::integer[]) as key except select key from added
    ), entries as (
      insert into feed_entries (song_key, list, position, starts, ends, change)
      select *, ${version.change} from ${entries} where song_key not in (select key from passed_over)
    ), lookups as (
      insert into song_lookups (song_key, hash, position)
      select * from ${lookups} where song_key not in (select key from passed_over)
    )
    select key from passed_over
  `.compile(db)
}

/** The rows to delete are worked out again from the songs as they were, which saves two large indexes. */
async function deleteSongs (db: Database, songs: StoredSong[], version: Version): Promise<void> {
  const { entries, lookups } = derivedRows(songs, -Infinity)
  await sql`
    with entries as (
      delete from feed_entries stored using ${entries}
      where stored.list = given.list and stored.position = given.position
      returning stored.song_key, stored.list, stored.position, stored.starts
    ), retired as (
      insert into retired_entries (song_key, list, position, starts, change) select *, ${version.change} from entries
    ), lookups as (
      delete from song_lookups stored using ${lookups}
      where stored.hash = given.hash and stored.position = given.position
    )
    delete from songs where key = any (${songs.map(song => song.key)})
  `.execute(db)
}

/** A song as it is to be, and as it was unless it is new. */
export interface SongEdit {
  before?: StoredSong
  after: StoredSong
}

export async function saveSongs ({ db, media, version }: Change, edits: SongEdit[]): Promise<void> {
  const replaced = edits.flatMap(({ before }) => before ?? [])
  media.release(replaced.flatMap(song => [song.preview, song.artwork, song.thumbnail]))
  if (replaced.length > 0) await deleteSongs(db, replaced, version)
  if (edits.length > 0) await db.executeQuery(insertSongs(db, edits.map(({ after }) => after), version))
}
