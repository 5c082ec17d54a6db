import { type Expression, sql } from 'kysely'
import type { Song } from '@/types/song'
import { bestMatches, FIELD_BREAK } from '../../common/matching/search'
import { readQuery, type TypedWord } from '../../common/matching/searchQuery'
import { searchWords } from '../../common/matching/searchText'
import { API_LIMITS } from '../contract/requests'
import type { Reader } from '../database/reader'
import type { Database } from '../database/tables'
import { searchKeyOf } from './searchKeys'
import { publishedSongs, SHOWN_COLUMNS, type ShownRow, toSong } from './songs'

// A search takes up to three steps, the cheapest first:
// 1. The titles and artists that start with the term. A common word fills the results here.
// 2. The songs in which each typed word starts a word.
// 3. If there is nothing so far, the songs that write two typed words as one, further into a name.

const LAST_CHARACTER = '\u{10FFFF}'

/** More than are shown, since some will be further releases of one recording. */
const MOST_MATCHES = 80
/** Bounds the work for a term whose keys are common, and whose text is not. */
const MOST_ROWS_CHECKED = 5000

function startingWith (db: Database, column: 'search_title' | 'search_artist', letters: string) {
  const name = sql<string>`replace(${sql.ref(column)}, ' ', '')`
  const matches = publishedSongs(db)
    .select(SHOWN_COLUMNS)
    .where(name, '>=', letters)
    .where(name, '<', letters + LAST_CHARACTER)
    .orderBy(name)
    .orderBy('popularity', order => order.desc().nullsLast())
    .limit(API_LIMITS.searchResults)
  return db.selectFrom(matches.as('matches')).selectAll()
}

const searchText = sql<string>`' ' || search_title || ${FIELD_BREAK} || ' ' || search_artist`

// Kept apart from its limit, or PostgreSQL would scan the table in the hope of early matches that may not exist.
const matching = (db: Database, words: TypedWord[], keyConditions: Expression<boolean>[]) => db
  .with(table => table('indexed').materialized(), query => publishedSongs(query)
    .select([...SHOWN_COLUMNS, searchText.as('text')])
    .where(({ and }) => and(keyConditions)))
  .with('checked', query => query.selectFrom('indexed').selectAll().limit(MOST_ROWS_CHECKED))
  .selectFrom('checked')
  .select(SHOWN_COLUMNS)
  .where(({ and, eb }) => and(words.map(({ pattern }) => eb('text', '~', pattern))))
  .limit(MOST_MATCHES)

const hasKeyOfAny = (spellings: string[]) => sql<boolean>`search_keys && ${sql.val(spellings.map(searchKeyOf))}`

/** The rule as conditions on `songs`, for a caller that wants every match and can wait for them. */
export const conditionsFor = ({ spellings, pattern }: TypedWord) =>
  [hasKeyOfAny(spellings), sql<boolean>`(${searchText}) ~ ${pattern}`]

export async function searchSongs (reader: Reader, term: string, storefront: string): Promise<Song[]> {
  const words = readQuery(term)
  if (words.length === 0) return []
  const letters = searchWords(term).join('')

  let found: Song[] = []
  function keepBest (rows: ShownRow[]) {
    found = bestMatches([...found, ...rows.map(row => toSong(row, storefront))], term, API_LIMITS.searchResults)
  }

  keepBest(await reader.read(db =>
    startingWith(db, 'search_title', letters).unionAll(startingWith(db, 'search_artist', letters))))
  if (found.length < API_LIMITS.searchResults) {
    const asTyped = words.map(({ spellings }) => hasKeyOfAny(spellings.slice(0, 1)))
    keepBest(await reader.read(db => matching(db, words, asTyped)))
  }
  if (found.length === 0 && words.length > 1) {
    const joinedOrNot = words.map(({ spellings }) => hasKeyOfAny(spellings))
    keepBest(await reader.read(db => matching(db, words, joinedOrNot)))
  }
  return found
}
