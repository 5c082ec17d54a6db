import { sql } from 'kysely'
import { foldWords } from '../../common/matching/text'
import { API_LIMITS } from '../contract/requests'
import type { CatalogSong } from '../contract/responses'
import type { Reader } from '../database/reader'
import type { Database, SongRow } from '../database/tables'
import { searchKeyOf } from './searchKeys'
import { SHOWN_COLUMNS, toSong } from './songs'

const LAST_CHARACTER = '\u{10FFFF}'
const COLUMNS = [...SHOWN_COLUMNS, 'search_title', 'search_artist'] as const

const startingWith = (db: Database, column: 'search_title' | 'search_artist', phrase: string) => db.selectFrom(
  db.selectFrom('songs').select(COLUMNS)
    .where(column, '>=', phrase).where(column, '<', phrase + LAST_CHARACTER)
    .orderBy(column).limit(API_LIMITS.searchResults).as('matches'),
).selectAll()

// Kept apart from its limit, or PostgreSQL would scan the table in the hope of early matches that may not exist.
const holdingEvery = (db: Database, words: string[]) => db
  .with(table => table('matches').materialized(), query => query.selectFrom('songs').select(COLUMNS)
    .where('search_keys', '@>', sql.val(words.map(searchKeyOf)))
    .where(({ and }) => and(words.map(word => sql<boolean>`strpos(search_title || ' ' || search_artist, ${word}) > 0`))))
  .selectFrom('matches').selectAll().limit(API_LIMITS.searchResults)

/** A whole title or artist comes first, then one that starts with the phrase, then the rest. */
function distance (row: Pick<SongRow, 'search_title' | 'search_artist'>, phrase: string): number {
  const names = [row.search_title, row.search_artist, `${row.search_title} ${row.search_artist}`, `${row.search_artist} ${row.search_title}`]
  if (names.includes(phrase)) return 0
  return names.some(name => name.startsWith(phrase)) ? 1 : 2
}

/** A common word fills the results from the first, cheap query, so its many other matches are never gathered. */
export async function searchSongs (reader: Reader, term: string, storefront: string): Promise<CatalogSong[]> {
  const words = foldWords(term)
  if (words.length === 0) return []
  const phrase = words.join(' ')

  const rows = await reader.read(db => startingWith(db, 'search_title', phrase).unionAll(startingWith(db, 'search_artist', phrase)))
  const found = new Map(rows.map(row => [row.id, row]))
  if (found.size < API_LIMITS.searchResults) {
    for (const row of await reader.read(db => holdingEvery(db, [...new Set(words)]))) found.set(row.id, row)
  }
  return [...found.values()]
    .sort((a, b) => distance(a, phrase) - distance(b, phrase))
    .slice(0, API_LIMITS.searchResults)
    .map(row => toSong(row, storefront))
}
