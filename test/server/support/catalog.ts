import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { removeSongs } from '../../../server/changes/remove'
import { createCatalogClient } from '../../../server/client'
import { importCatalog } from '../../../server/import'
import { csvSource } from '../../../server/import/csv/csvSource'
import { readSettings } from '../../../server/settings'
import { startServer } from '../../../server/start'
import { createTestDatabase, runSql } from '../../support/database'

export const row = (id, fields = {}) => ({ id, title: `Song ${id}`, artist: 'Mira Vale', ...fields })
export const idsOf = songs => songs.map(song => song.id)
export const feedOf = (kind, query, storefront = 'AU') =>
  ({ id: query, kind, query, storefront, label: query, refreshHours: 24 })

const DAY_MS = 86_400_000

export const daysFromNow = days => new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10)

/** Moves the clock of the server and the commands, until the test ends. */
export function passDays (days) {
  const shift = Date.now() - performance.now() + days * DAY_MS
  jest.spyOn(Date, 'now').mockImplementation(() => Math.round(shift + performance.now()))
}

const SERVER_ENV = { PORT: '0', LOG_LEVEL: 'silent', FEED_CACHE_SECONDS: '0' }
const TABLES = ['songs', 'song_lookups', 'feed_entries', 'retired_entries', 'audio_files', 'changes']
const EMPTY_CATALOG = [...TABLES.map(table => `delete from ${table}`), 'insert into changes values (0, 0)'].join(';')

/** Gives each test of a file an empty catalog on PostgreSQL, a folder for its files, and a running server. */
export function setUpCatalog () {
  let database, root
  let servers = []

  const catalog = {
    /** Starts one more server on the same catalog, until the test ends. */
    async serve (env = {}) {
      const server = await startServer(readSettings({ ...catalog.env, ...SERVER_ENV, ...env }))
      servers.push(server)
      const get = (path, headers = {}) => fetch(server.url + path, { headers })
      return { ...server, client: createCatalogClient(server.url), get }
    },
    async write (name, content) {
      const path = join(catalog.folder, name)
      await mkdir(dirname(path), { recursive: true })
      await writeFile(path, Array.isArray(content) ? content.join('\n') : content)
      return path
    },
    load: (rows, options = {}) => importCatalog(catalog.settings, () => rows, options),
    empty: () => runSql(database.url, EMPTY_CATALOG),
    remove: ids => removeSongs(catalog.settings, ids),
    async import (source, options = {}) {
      const notes = []
      const counts = await importCatalog(catalog.settings, source, { ...options, onNote: note => notes.push(note) })
      return { ...counts, notes }
    },
    async importCsv (content, options = {}) {
      return catalog.import(csvSource(await catalog.write('songs.csv', content), options), options)
    },
    /** A whole feed, page by page. */
    async feed (kind = 'fresh', query = 'all', storefront = 'AU') {
      const songs = []
      let page = { hasMore: true, nextOffset: '' }
      while (page.hasMore) {
        page = await catalog.client.fetchFeed(feedOf(kind, query, storefront), page.nextOffset)
        songs.push(...page.songs)
      }
      return songs
    },
  }

  beforeAll(async () => {
    database = await createTestDatabase()
  })

  beforeEach(async () => {
    root = await mkdtemp(join(tmpdir(), 'riffdeck-'))
    catalog.folder = join(root, 'files')
    catalog.env = { DATABASE_URL: database.url, MEDIA_DIR: join(root, 'media') }
    catalog.settings = readSettings(catalog.env)
    Object.assign(catalog, await catalog.serve())
    await catalog.empty()
  })

  afterEach(async () => {
    jest.spyOn(Date, 'now').mockRestore()
    await Promise.all(servers.map(server => server.close()))
    servers = []
    await rm(root, { recursive: true })
  })

  afterAll(() => database?.drop())

  return catalog
}
