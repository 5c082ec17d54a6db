import type { CompiledQuery } from 'kysely'
import type { QueryResultRow } from 'pg'
import { connect, rethrowAsOutage } from './connect'
import type { Database } from './tables'

/** How long a request waits for a connection, and then for an answer. */
const TIMEOUT_MS = 2000

interface Query<Row> {
  compile: (db: Database) => CompiledQuery<Row>
}

export interface Reader {
  /** Resolves once the schema is up to date. After a failure, the next call tries again. */
  prepare: () => Promise<void>
  /** Rejects with a `DatabaseDownError` during an outage. */
  read: <Row extends QueryResultRow>(build: (db: Database) => Query<Row>) => Promise<Row[]>
  close: () => Promise<void>
}

export function openReader (url: string, migrate: () => Promise<void>): Reader {
  const { db, pool } = connect(url, {
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
    statement_timeout: TIMEOUT_MS,
  })
  let prepared: Promise<void> | undefined

  // Kysely would put a connection that timed out back in the pool, still stuck. The pool's own method discards it.
  async function query<Row extends QueryResultRow> (text: string, values: readonly unknown[] = []): Promise<Row[]> {
    const { rows } = await pool.query<Row>(text, [...values]).catch(rethrowAsOutage)
    return rows
  }

  function prepare (): Promise<void> {
    // A migration has no time limit, so a quick query goes first.
    prepared ??= query('select').then(migrate).catch((error: unknown) => {
      prepared = undefined
      throw error
    })
    return prepared
  }

  return {
    prepare,
    async read (build) {
      await prepare()
      const { sql, parameters } = build(db).compile(db)
      return query(sql, parameters)
    },
    close: () => pool.end(),
  }
}
