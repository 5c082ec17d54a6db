import { randomBytes } from 'node:crypto'
import { existsSync } from 'node:fs'
import { connect } from '../../server/database/connect'
import { explain } from '../../server/errors'

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp']

/** Where psql would look. */
function localServer () {
  const { PGHOST, PGPORT = '5432', PGDATABASE = 'postgres' } = process.env
  const host = PGHOST ?? SOCKET_FOLDERS.find(folder => existsSync(`${folder}/.s.PGSQL.${PGPORT}`)) ?? 'localhost'
  return `postgresql://${encodeURIComponent(host)}:${PGPORT}/${PGDATABASE}`
}

export async function runSql (url: string, text: string) {
  const { pool } = connect(url)
  try {
    return (await pool.query(text)).rows
  } finally {
    await pool.end()
  }
}

/** Makes an empty database beside the one that the environment names, which is never touched. */
export async function createTestDatabase () {
  const serverUrl = process.env.TEST_DATABASE_URL || process.env.DATABASE_URL || localServer()
  const name = `riffdeck_test_${randomBytes(6).toString('hex')}`
  try {
    await runSql(serverUrl, `create database ${name} template template0 encoding 'UTF8'`)
  } catch (error) {
    throw new Error([
      `This needs a running PostgreSQL server and a role that may create databases, but got: ${explain(error)}.`,
      'Start PostgreSQL, or set TEST_DATABASE_URL, as in postgresql://postgres:secret@localhost/postgres.',
    ].join('\n'))
  }
  return {
    url: serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`),
    drop: async () => { await runSql(serverUrl, `drop database ${name} with (force)`) },
  }
}
