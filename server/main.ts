import closeWithGrace from 'close-with-grace'
import { failCommand } from './errors'
import { readSettings } from './settings'
import { startServer } from './start'

async function main (): Promise<void> {
  const server = await startServer(readSettings(process.env))
  closeWithGrace({ delay: 10_000, logger: server.log }, async ({ err, signal }) => {
    if (err) server.log.error({ err }, 'Stopping after an unexpected error')
    else server.log.info({ signal }, 'Stopping')
    await server.close()
  })
}

main().catch(failCommand)
