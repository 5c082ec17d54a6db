import { Migrator } from 'kysely'
import { connect, markOutage } from './connect'
import * as catalog from './migrations/001-catalog'
import type { Database } from './tables'

const MIGRATIONS = { '001-catalog': catalog }

/** Brings the schema up to date, does the work with no time limit, and disconnects. Instances that start together take turns. */
export async function withMigratedDatabase<Result> (url: string, work: (db: Database) => Promise<Result>): Promise<Result> {
  const { db, pool } = connect(url)
  try {
    const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest()
    if (error) throw markOutage(error)
    return await work(db)
  } finally {
    await pool.end()
  }
}
