import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { createCatalogClient } from '../../../server/client'
import { importCatalog } from '../../../server/import'
import { csvSource } from '../../../server/import/csv/csvSource'
import { readSettings } from '../../../server/settings'
import { startServer } from '../../../server/start'
import { createTestDatabase, runSql } from '../../support/database'

export const row = (id, fields = {}) => ({ id, title: `Song ${id}`, artist: 'Mira Vale', ...fields })
export const idsOf = songs => songs.map(song => song.id)
export const feedOf = (kind, query, storefront = 'AU') => ({ id: query, kind, query, storefront, label: query, refreshHours: 24 })

/** Gives each test of a file an empty catalog on PostgreSQL, a folder for its files, and a running server. */
export function setUpCatalog () {
  let database, root
  let servers = []

  const catalog = {
    /** Starts one more server on the same catalog, until the test ends. */
    async serve (env = {}) {
      const server = await startServer(readSettings({ ...catalog.env, PORT: '0', LOG_LEVEL: 'silent', FEED_CACHE_SECONDS: '0', ...env }))
      servers.push(server)
      return { ...server, client: createCatalogClient(server.url), get: (path, headers = {}) => fetch(server.url + path, { headers }) }
    },
    async write (name, content) {
      const path = join(catalog.folder, name)
      await mkdir(dirname(path), { recursive: true })
      await writeFile(path, Array.isArray(content) ? content.join('\n') : content)
      return path
    },
    load: rows => importCatalog(catalog.settings, () => rows),
    async import (source) {
      const notes = []
      return { ...await importCatalog(catalog.settings, source, { onNote: note => notes.push(note) }), notes }
    },
    importCsv: async (content, options = {}) => catalog.import(csvSource(await catalog.write('songs.csv', content), options)),
    /** A whole feed, page by page. */
    async feed (kind = 'fresh', query = 'all', storefront = 'AU') {
      const songs = []
      for (let page; page?.length !== 0; songs.push(...page)) page = await catalog.client.fetchFeed(feedOf(kind, query, storefront), songs.length)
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
    await runSql(database.url, 'delete from songs; delete from feed_blocks')
  })

  afterEach(async () => {
    await Promise.all(servers.map(server => server.close()))
    servers = []
    await rm(root, { recursive: true })
  })

  afterAll(() => database?.drop())

  return catalog
}
