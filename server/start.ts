import type { FastifyBaseLogger } from 'fastify'
import { DatabaseDownError } from './database/connect'
import { withMigratedDatabase } from './database/migrate'
import { openReader } from './database/reader'
import { buildApp } from './http/app'
import type { Settings } from './settings'

export interface RunningServer {
  url: string
  log: FastifyBaseLogger
  /** Lets the requests under way finish. */
  close: () => Promise<void>
}

/** Migrates, then listens. If PostgreSQL is down it listens all the same, and migrates once PostgreSQL is back. */
export async function startServer (settings: Settings): Promise<RunningServer> {
  const migrate = () => withMigratedDatabase(settings.databaseUrl, async () => {})
  const reader = openReader(settings.databaseUrl, migrate)
  const app = await buildApp(reader, settings)
  app.addHook('onClose', reader.close)
  try {
    await reader.prepare().catch((error: unknown) => {
      if (!(error instanceof DatabaseDownError)) throw error
      app.log.warn(error.message)
    })
    const url = await app.listen({ host: settings.host, port: settings.port })
    return { url, log: app.log, close: () => app.close() }
  } catch (error) {
    await app.close()
    throw error
  }
}
