import proxy from '@fastify/http-proxy'
import type { FastifyPluginAsync } from 'fastify'
import { PATHS } from '../../server/contract/requests'
import { importCatalog, isCatalogEmpty } from '../../server/import'
import { readSettings } from '../../server/settings'
import { startServer } from '../../server/start'
import { catalogRows } from '../catalog/rows'

const API_PREFIXES = new Set(Object.values(PATHS).map(path => `/${path.split('/')[0]}`))

const EMPTY_CATALOG = `The catalog is empty. Fill it with one of:
  npm run catalog -- import FOLDER
  npm run dev -- --sample-songs`

/** Runs the real catalog server behind the page's address. */
export const catalog: FastifyPluginAsync<{ loadsSampleSongs: boolean }> = async (app, { loadsSampleSongs }) => {
  const settings = readSettings({ LOG_LEVEL: 'warn', ...process.env, HOST: '127.0.0.1', PORT: '0' })
  if (loadsSampleSongs) {
    console.log('Loading the sample songs into the catalog.')
    await importCatalog(settings, catalogRows)
  } else if (await isCatalogEmpty(settings)) {
    console.log(EMPTY_CATALOG)
  }

  const server = await startServer(settings)
  app.addHook('onClose', () => server.close())
  for (const prefix of API_PREFIXES) await app.register(proxy, { upstream: server.url, prefix, rewritePrefix: prefix })
}
