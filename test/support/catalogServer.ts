import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createCatalogClient } from '../../server/client'
import { importCatalog } from '../../server/import'
import type { ImportRow } from '../../server/import/source'
import { readSettings } from '../../server/settings'
import { startServer } from '../../server/start'
import { createTestDatabase } from './database'

/** The real server on a database of its own that holds these songs, until `stop`. */
export async function serveCatalog (rows: ImportRow[]) {
  const database = await createTestDatabase()
  const media = await mkdtemp(join(tmpdir(), 'riffdeck-'))
  const settings = readSettings({ DATABASE_URL: database.url, MEDIA_DIR: media, PORT: '0', LOG_LEVEL: 'silent' })
  const server = await startServer(settings)
  await importCatalog(settings, () => rows)

  return {
    client: createCatalogClient(server.url),
    async stop () {
      await server.close()
      await Promise.all([database.drop(), rm(media, { recursive: true })])
    },
  }
}
