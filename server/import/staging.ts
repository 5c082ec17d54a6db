import { sql } from 'kysely'
import { type Change, insertSongs } from '../changes/saveSongs'
import { dropIndexes } from '../database/indexes'
import type { Database } from '../database/tables'
import { applyRow } from './details'
import type { ImportRow } from './source'

/** Few enough to fit in the socket's buffer, so that PostgreSQL can start on a batch at once. */
const BATCH_SIZE = 100

/** A first import of this many rows builds the indexes at its end. The catalog has nothing to serve meanwhile. */
const LARGE_IMPORT = 20_000

interface PlacedRow {
  /** Its place in the source, from 1. */
  place: number
  row: ImportRow
}

export interface Staging {
  add: (row: ImportRow) => Promise<void>
  /** Resolves to the number of songs that went straight into the catalog. */
  finish: () => Promise<number>
}

async function stage (db: Database, batch: PlacedRow[]): Promise<void> {
  if (batch.length === 0) return
  const json = JSON.stringify(batch.map(({ place, row }) => ({ place, id: row.id, ranks: row.ranks, given: row })))
  await sql`insert into staged select * from json_populate_recordset(null::staged, ${json})`.execute(db)
}

/**
 * Collects an import's rows in the temporary table `staged`, with no more than two batches in memory.
 * A first import has nothing to merge with, so only its ranked and repeated rows need to wait there.
 */
export async function openStaging ({ db, version }: Change, isFirstImport: boolean): Promise<Staging> {
  await sql`
    create temporary table staged (place integer, id text collate "C", ranks jsonb, given json) on commit drop
  `.execute(db)
  let batch: PlacedRow[] = []
  let rowCount = 0
  let added = 0
  let lastWrite: Promise<Array<PromiseSettledResult<void>>> = Promise.resolve([])
  let buildIndexes: (() => Promise<void>) | undefined

  function prepareWrite (rows: PlacedRow[]): () => Promise<void> {
    if (!isFirstImport) return () => stage(db, rows)
    const songs = rows.map(({ place, row }) => applyRow(row, place))
    const insertion = insertSongs(db, songs, version)
    return async () => {
      const repeated = new Set((await db.executeQuery(insertion)).rows.map(({ key }) => key))
      added += rows.length - repeated.size
      await stage(db, rows.filter(({ place, row }) => repeated.has(place) || row.ranks))
    }
  }

  async function waitForWrite (): Promise<void> {
    const [outcome] = await lastWrite
    if (outcome?.status === 'rejected') throw outcome.reason
  }

  // PostgreSQL writes one batch while the next is read and prepared.
  async function send (): Promise<void> {
    const write = prepareWrite(batch)
    batch = []
    await waitForWrite()
    // Settled, so that a failure doesn't count as unhandled before the next wait throws it.
    lastWrite = Promise.allSettled([write()])
  }

  return {
    async add (row) {
      batch.push({ place: ++rowCount, row })
      if (batch.length === BATCH_SIZE) await send()
      if (isFirstImport && rowCount === LARGE_IMPORT) {
        await waitForWrite()
        buildIndexes = await dropIndexes(db, ['songs', 'song_lookups', 'feed_entries'])
      }
    },
    async finish () {
      await send()
      await waitForWrite()
      await buildIndexes?.()
      await sql`analyze staged (id, ranks)`.execute(db)
      return added
    },
  }
}
