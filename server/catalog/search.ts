import { sql } from 'kysely'
import type { Song } from '@/types/song'
import { bestMatches, FIELD_BREAK } from '../../common/matching/search'
import { readQuery, type TypedWord } from '../../common/matching/searchQuery'
import { searchWords } from '../../common/matching/searchText'
import { API_LIMITS } from '../contract/requests'
import type { Reader } from '../database/reader'
import type { Database } from '../database/tables'
import { searchKeyOf } from './searchKeys'
import { publishedSongs, SHOWN_COLUMNS, toSong } from './songs'

const LAST_CHARACTER = '\u{10FFFF}'

/** More than are shown, since some will be further releases of one recording. */
const CANDIDATES = 2 * API_LIMITS.searchResults

const songs = (db: Pick<Database, 'selectFrom'>) => publishedSongs(db).select(SHOWN_COLUMNS)

function startingWith (db: Database, column: 'search_title' | 'search_artist', letters: string) {
  const name = sql<string>`replace(${sql.ref(column)}, ' ', '')`
  const matches = songs(db)
    .where(name, '>=', letters)
    .where(name, '<', letters + LAST_CHARACTER)
    .orderBy(name)
    .limit(API_LIMITS.searchResults)
  return db.selectFrom(matches.as('matches')).selectAll()
}

export const conditionsFor = ({ spellings, pattern }: TypedWord) => [
  sql<boolean>`search_keys && ${sql.val(spellings.map(searchKeyOf))}`,
  sql<boolean>`(' ' || search_title || ${FIELD_BREAK} || ' ' || search_artist) ~ ${pattern}`,
]

// Kept apart from its limit, or PostgreSQL would scan the table in the hope of early matches that may not exist.
const holdingEvery = (db: Database, words: TypedWord[]) => db
  .with(
    table => table('matches').materialized(),
    query => songs(query).where(({ and }) => and(words.flatMap(conditionsFor)))
  )
  .selectFrom('matches')
  .selectAll()
  .limit(CANDIDATES)

/** A common word fills the results from the first, cheap query, so its many other matches are never gathered. */
export async function searchSongs (reader: Reader, term: string, storefront: string): Promise<Song[]> {
  const words = readQuery(term)
  if (words.length === 0) return []
  const letters = searchWords(term).join('')

  const starting = await reader.read(db =>
    startingWith(db, 'search_title', letters).unionAll(startingWith(db, 'search_artist', letters)))
  const closest = bestMatches(starting.map(row => toSong(row, storefront)), term, API_LIMITS.searchResults)
  if (closest.length === API_LIMITS.searchResults) return closest

  const holding = await reader.read(db => holdingEvery(db, words))
  return bestMatches([...closest, ...holding.map(row => toSong(row, storefront))], term, API_LIMITS.searchResults)
}
