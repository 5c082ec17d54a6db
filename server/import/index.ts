import { sql } from 'kysely'
import { withMigratedDatabase } from '../database/migrate'
import type { Database } from '../database/tables'
import type { Settings } from '../settings'
import { collectFaults } from './faults'
import { layOutFeeds, replaceCharts } from './feedOrder'
import { withMediaBatch } from './mediaBatch'
import { mergeStagedRows } from './merge'
import type { Source } from './source'
import { openStaging } from './staging'

export interface ImportListener {
  onNote?: (message: string) => void
  onRow?: (rowsRead: number) => void
  /** Every row is read and sound. */
  onSaving?: (rowsRead: number) => void
}

export interface ImportCounts {
  rows: number
  /** The songs that the rows describe, of which `added` are new to the catalog. */
  songs: number
  added: number
  total: number
  charts: Array<{ id: string, songs: number }>
}

async function beginImport (db: Database): Promise<void> {
  // Imports take turns. The lock lets reads through, and they see the old catalog until the commit.
  await sql`
    lock table feed_blocks in exclusive mode;
    set local work_mem = '128MB';
    set local gin_pending_list_limit = '64MB';
    set local jit = off
  `.execute(db)
}

/** Loads everything that the source gives, or rejects with its faults and changes nothing. */
export function importCatalog (settings: Settings, source: Source, listener: ImportListener = {}): Promise<ImportCounts> {
  return withMigratedDatabase(settings.databaseUrl, database => database.transaction().execute(async db => {
    await beginImport(db)
    return withMediaBatch(settings, async media => {
      const faults = collectFaults()
      const staging = await openStaging(db)
      let rows = 0
      for await (const row of source({ media, refuse: faults.add, note: message => listener.onNote?.(message) })) {
        rows++
        listener.onRow?.(rows)
        if (faults.isEmpty()) await staging.add(row)
      }
      await staging.finish()
      faults.throwIfAny()
      if (rows === 0) throw new Error('There are no songs to import.')

      listener.onSaving?.(rows)
      const merged = await mergeStagedRows(db)
      const charts = await replaceCharts(db)
      await layOutFeeds(db)
      return { rows, ...merged, charts }
    })
  }))
}

export function isCatalogEmpty (settings: Settings): Promise<boolean> {
  return withMigratedDatabase(settings.databaseUrl, async db => !await db.selectFrom('songs').select('key').limit(1).executeTakeFirst())
}
