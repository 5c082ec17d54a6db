import { sql } from 'kysely'
import { withMigratedDatabase } from '../database/migrate'
import type { Database } from '../database/tables'
import type { MediaBatch } from '../media/batch'
import { withMediaTransaction } from '../media/transaction'
import type { Settings } from '../settings'
import type { Change } from './saveSongs'
import { forgetOldChanges, nextVersion, readLatestChange } from './versions'

/** After a change to this share of the songs, PostgreSQL's statistics would mislead it. */
const LARGE_CHANGE = 0.02

interface ChangeCounts {
  added?: number
  updated?: number
  removed?: number
}

/** Thrown to roll a dry run back. */
class DryRunEnd<Result> extends Error {
  readonly result: Result

  constructor (result: Result) {
    super('The dry run has ended')
    this.result = result
  }
}

async function finishChange ({ db, version }: Change, changed: number, total: number): Promise<void> {
  await db.insertInto('changes').values({ change: version.change, song_count: total }).execute()
  await forgetOldChanges(db)
  // Reads would be slow until autovacuum came round to these.
  await sql`select gin_clean_pending_list('songs_by_search_key')`.execute(db)
  if (changed > total * LARGE_CHANGE) await sql`analyze songs, song_lookups, feed_entries, retired_entries`.execute(db)
}

/**
 * Makes one change to the catalog, whole or not at all. Changes take turns, and readers see the old catalog meanwhile.
 * One that alters no song gets no number, so that cached pages stay valid.
 */
export function changeCatalog<Counts extends ChangeCounts> (
  settings: Settings,
  work: (change: Change) => Promise<Counts>,
  { isDryRun = false } = {},
): Promise<Counts & { total: number }> {
  async function makeChange (db: Database, media: MediaBatch) {
    await sql`
      set local work_mem = '128MB';
      set local maintenance_work_mem = '96MB';
      set local gin_pending_list_limit = '64MB';
      set local jit = off
    `.execute(db)
    const latest = await readLatestChange(db)
    const change = { db, media, version: nextVersion(latest.change) }

    const counts = await work(change)
    const { added = 0, updated = 0, removed = 0 } = counts
    const changed = added + updated + removed
    const total = latest.song_count + added - removed
    if (isDryRun) throw new DryRunEnd({ ...counts, total })
    if (changed > 0) await finishChange(change, changed, total)
    return { ...counts, total }
  }

  const transact = (database: Database) => withMediaTransaction(database, settings, makeChange)
  return withMigratedDatabase(settings.databaseUrl, transact).catch((error: unknown) => {
    if (error instanceof DryRunEnd) return error.result
    throw error
  })
}
