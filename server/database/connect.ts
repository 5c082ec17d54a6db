import { userInfo } from 'node:os'
import { Kysely, PostgresDialect } from 'kysely'
import { DatabaseError, defaults, Pool, type PoolConfig, TypeOverrides, types } from 'pg'
import { explain } from '../errors'
import type { Database } from './tables'

export class DatabaseDownError extends Error {}

/** The SQLSTATE classes of a lost connection, exhausted resources, and a shutdown or timeout. */
const OUTAGE_CODE = /^(08|53|57)/

/** A refusal, such as a wrong password, is no outage: it won't pass, and is thrown as it is. */
export function rethrowAsOutage (error: unknown): never {
  if (error instanceof DatabaseError && !OUTAGE_CODE.test(error.code ?? '')) throw error
  throw new DatabaseDownError(`PostgreSQL can't be reached: ${explain(error)}`)
}

// A broken connection fails its query and leaves the pool. With no listener, it would end the process too.
const ignore = (): void => {}

// Positions, change numbers and counts are all safe integers.
const parsers = new TypeOverrides()
parsers.setTypeParser(types.builtins.INT8, Number)

export function connect (url: string, options: PoolConfig = {}): { db: Database, pool: Pool } {
  // As psql does, where neither the address nor the environment names a user.
  if (!/@|[?&]user=/.test(url)) defaults.user ??= userInfo().username
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    types: parsers,
    ...options,
  })
  pool.on('error', ignore).on('connect', client => client.on('error', ignore))
  return { db: new Kysely({ dialect: new PostgresDialect({ pool }) }), pool }
}
