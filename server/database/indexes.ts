import { sql } from 'kysely'
import type { Database, Tables } from './tables'

/**
 * Drops the indexes that no constraint needs, and resolves to a function that builds them again.
 * That is several times quicker than filling them row by row, but readers of these tables wait until the commit.
 */
export async function dropIndexes (db: Database, tables: Array<keyof Tables>): Promise<() => Promise<void>> {
  const { rows } = await sql<{ name: string, definition: string }>`
    select indexrelid::regclass::text as name, pg_get_indexdef(indexrelid) as definition
    from pg_index
    where indrelid = any (${tables}::regclass[]) and not indisunique
  `.execute(db)
  for (const { name } of rows) await sql`drop index ${sql.raw(name)}`.execute(db)

  return async () => {
    for (const { definition } of rows) await sql.raw(definition).execute(db)
  }
}
