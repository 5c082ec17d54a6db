import { sql } from 'kysely'
import { readQuery } from '../../common/matching/searchQuery'
import { conditionsFor } from '../catalog/search'
import { isReleased } from '../catalog/songs'
import { inBatches } from '../database/batches'
import type { Database } from '../database/tables'

export const DETAILS = ['preview', 'cover', 'genre'] as const

type Detail = typeof DETAILS[number]

/** Conditions on `songs`. */
export const IS_MISSING = {
  preview: sql<boolean>`preview is null and removed_in is null`,
  cover: sql<boolean>`artwork is null and removed_in is null`,
  genre: sql<boolean>`genres = '{}' and removed_in is null`,
}

function isNamed (term: string) {
  const conditions = readQuery(term).flatMap(conditionsFor)
  return sql<boolean>`(id = ${term} or ${sql.join([sql`true`, ...conditions], sql` and `)})`
}

/** A line for each song that has this id or these words, with tabs between its fields. Hidden songs are listed too. */
export async function * findSongs (db: Database, term: string, missing?: Detail): AsyncGenerator<string> {
  const state = sql<string | null>`
    case when removed_in is not null then 'removed' when not ${isReleased()} then 'due ' || release_date end
  `
  const matches = db.selectFrom('songs')
    .select(['id', 'title', 'artist', 'album', state.as('state')])
    .where(isNamed(term))
    .where(missing ? IS_MISSING[missing] : sql<boolean>`true`)
    .orderBy('artist')
    .orderBy('title')

  let isEmpty = true
  for await (const songs of inBatches(db, matches)) {
    isEmpty = false
    yield songs.map(song => `${Object.values(song).join('\t').trimEnd()}\n`).join('')
  }
  if (isEmpty) console.error('No songs were found.')
}
