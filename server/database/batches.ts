import { randomUUID } from 'node:crypto'
import { type Expression, sql } from 'kysely'
import type { Database } from './tables'

const BATCH_SIZE = 1000

/** Reads a query of any size in bounded memory, as things stood when it began. It needs a transaction. */
export async function * inBatches<Row> (db: Database, query: Expression<Row>): AsyncGenerator<Row[]> {
  const cursor = sql.id(randomUUID())
  await sql`declare ${cursor} no scroll cursor for ${query}`.execute(db)
  while (true) {
    const { rows } = await sql<Row>`fetch ${sql.lit(BATCH_SIZE)} from ${cursor}`.execute(db)
    if (rows.length > 0) yield rows
    if (rows.length < BATCH_SIZE) break
  }
  await sql`close ${cursor}`.execute(db)
}
