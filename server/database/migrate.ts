import { Migrator } from 'kysely'
import { connect, rethrowAsOutage } from './connect'
import * as catalog from './migrations/001-catalog'
import * as feedEntries from './migrations/002-feed-entries'
import type { Database } from './tables'

const MIGRATIONS = { '001-catalog': catalog, '002-feed-entries': feedEntries }

/**
 * Brings the schema up to date, does the work with no time limit, and disconnects.
 * Instances that start together take turns.
 */
export async function withMigratedDatabase<Result> (
  url: string,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const { db, pool } = connect(url)
  try {
    await pool.query('select').catch(rethrowAsOutage)
    const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest()
    if (error) throw error
    return await work(db)
  } finally {
    await pool.end()
  }
}
