import { changeCatalog } from '../changes'
import type { Change } from '../changes/saveSongs'
import { readLatestChange } from '../changes/versions'
import { withMigratedDatabase } from '../database/migrate'
import type { Settings } from '../settings'
import { collectFaults } from './faults'
import { matchStagedRows } from './matching'
import { type MergeCounts, mergeStagedRows } from './merge'
import type { Source } from './source'
import { openStaging, type Staging } from './staging'

// An import is one change to the catalog, in three steps:
// 1. The source's rows are read into a temporary table, or straight into an empty catalog.
//    If any has a fault, the import ends here.
// 2. Rows that came without an id are matched to the songs that they describe.
// 3. Each song's rows are merged with what is stored, and saved if they change it.

export interface ImportOptions {
  /** Brings back songs that were removed, which are otherwise left out. */
  restoresRemoved?: boolean
  /** Does all the work, and then keeps none of it. */
  isDryRun?: boolean
  onNote?: (message: string) => void
  /** For a source that may have nothing left to do. */
  allowsNoRows?: boolean
  onProgress?: (message: string) => void
  onRow?: (rowsRead: number) => void
  /** Every row is read and sound. */
  onSaving?: (rowsRead: number) => void
}

export interface ImportCounts extends MergeCounts {
  rows: number
  /** The songs that were imported, of which `added` are new to the catalog. */
  songs: number
  total: number
}

async function readSource (source: Source, { db, media }: Change, staging: Staging, options: ImportOptions) {
  const faults = collectFaults()
  let rows = 0
  const note = (message: string) => options.onNote?.(message)
  const progress = (message: string) => options.onProgress?.(message)
  for await (const row of source({ db, media, refuse: faults.add, note, progress })) {
    rows++
    options.onRow?.(rows)
    if (faults.isEmpty()) await staging.add(row)
  }
  faults.throwIfAny()
  if (rows === 0 && !options.allowsNoRows) throw new Error('There are no songs to import.')
  return rows
}

/** Loads everything that the source gives, or rejects with its faults and changes nothing. */
export function importCatalog (settings: Settings, source: Source, options: ImportOptions = {}): Promise<ImportCounts> {
  const { restoresRemoved = false, isDryRun } = options
  return changeCatalog(settings, async change => {
    const { db } = change
    const last = await db.selectFrom('songs').select('key').orderBy('key', 'desc').limit(1).executeTakeFirst()

    const staging = await openStaging(change, !last)
    const rows = await readSource(source, change, staging, options)
    options.onSaving?.(rows)
    const addedAtOnce = await staging.finish()

    if (last) await matchStagedRows(db)
    const counts = await mergeStagedRows(change, { lastKey: last?.key ?? 0, restoresRemoved })
    const added = addedAtOnce + counts.added
    return { ...counts, rows, added, songs: added + counts.known }
  }, { isDryRun })
}

export const isCatalogEmpty = (settings: Settings): Promise<boolean> =>
  withMigratedDatabase(settings.databaseUrl, async db => (await readLatestChange(db)).song_count === 0)
