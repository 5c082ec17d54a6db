// Keeps the media folder in step with the catalog, wherever a command fails or is killed.
//
// 1. While the work runs, the folder doesn't change.
// 2. The names of new and released files go on a checklist in the folder.
// 3. The new files are written, and the transaction commits.
// 4. Each file on the checklist that no song has is deleted. If the command dies first, the next one does that.
import { hash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { sql } from 'kysely'
import { MEDIA_NAME } from '../catalog/mediaNames'
import type { Database } from '../database/tables'
import type { Settings } from '../settings'
import { mediaAddress, type MediaBatch, openMediaBatch } from './batch'

const LOCK = sql`hashtext('riffdeck catalog change')`

async function deleteUnusedFiles (db: Database, checklist: string): Promise<void> {
  if (!existsSync(checklist)) return
  const names = (await readFile(checklist, 'utf8')).split('\n').filter(name => MEDIA_NAME.test(name))

  // The pattern lets PostgreSQL use each column's partial index.
  const isUnused = ['preview', 'artwork', 'thumbnail'].map(column => sql`not exists (
    select from songs
    where ${sql.ref(column)} = ${mediaAddress('')} || name and ${sql.ref(column)} like ${sql.lit(mediaAddress('%'))}
  )`)
  const { rows } = await sql<{ name: string }>`
    select name from unnest(${names}::text[]) name where ${sql.join(isUnused, sql` and `)}
  `.execute(db)

  for (const { name } of rows) await rm(join(dirname(checklist), name), { force: true })
  await rm(checklist)
}

/** Runs a change to the catalog and its media as one. Changes take turns, and reads see none before its commit. */
export async function withMediaTransaction<Result> (
  database: Database,
  { mediaDir, databaseUrl }: Settings,
  work: (db: Database, media: MediaBatch) => Promise<Result>,
): Promise<Result> {
  // A command on another database must not act on this one's list.
  const checklist = join(mediaDir, `.checklist-${hash('sha256', databaseUrl).slice(0, 4)}`)

  async function change (db: Database): Promise<Result> {
    await sql`select pg_advisory_xact_lock(${LOCK})`.execute(db)
    await mkdir(mediaDir, { recursive: true })
    await deleteUnusedFiles(db, checklist)
    const batch = await openMediaBatch(mediaDir)
    try {
      const result = await work(db, batch.media)
      const names = batch.changedNames()
      if (names.length > 0) await writeFile(checklist, names.join('\n'), { flush: true })
      await batch.writeFiles()
      return result
    } finally {
      await batch.close()
    }
  }

  async function cleanUp (db: Database): Promise<void> {
    // A change that has taken the lock meanwhile starts by doing this.
    const { rows } = await sql`select where pg_try_advisory_xact_lock(${LOCK})`.execute(db)
    if (rows.length > 0) await deleteUnusedFiles(db, checklist)
  }

  try {
    return await database.transaction().execute(change)
  } finally {
    if (existsSync(checklist)) await database.transaction().execute(cleanUp)
  }
}
