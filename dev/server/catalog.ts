import proxy from '@fastify/http-proxy'
import type { FastifyPluginAsync } from 'fastify'
import { importCatalog, isCatalogEmpty } from '../../server/import'
import { readSettings } from '../../server/settings'
import { startServer } from '../../server/start'
import { catalogRows } from '../catalog/rows'

/** Runs the real catalog server behind the page's address, with the sample songs if its database has none. */
export const catalog: FastifyPluginAsync = async app => {
  const settings = readSettings({ LOG_LEVEL: 'warn', ...process.env, HOST: '127.0.0.1', PORT: '0' })
  if (await isCatalogEmpty(settings)) {
    console.log('The catalog is empty: loading the sample songs.')
    await importCatalog(settings, catalogRows)
  }

  const server = await startServer(settings)
  app.addHook('onClose', () => server.close())
  await app.register(proxy, { upstream: server.url, prefix: '/v1', rewritePrefix: '/v1' })
}
