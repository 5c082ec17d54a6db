import { once } from 'node:events'
import { rmSync } from 'node:fs'
import { mkdtemp } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import serveStatic from '@fastify/static'
import type { FastifyPluginAsync } from 'fastify'
import { BROWSER_ENTRY, BUNDLE_PATH, runExpo } from './expo'

const BUNDLE_FILE = 'browser.js'

/** Builds the page's bundle once, into a folder of its own, so that two previews can run side by side. */
export const productionBundle: FastifyPluginAsync = async app => {
  const root = await mkdtemp(join(tmpdir(), 'riffdeck-preview-'))
  process.once('exit', () => rmSync(root, { recursive: true, force: true }))

  const build = runExpo([
    'export:embed', '--platform', 'web', '--dev', 'false', '--entry-file', BROWSER_ENTRY,
    '--bundle-output', join(root, BUNDLE_FILE), '--assets-dest', root,
  ])
  await once(build, 'exit')
  if (build.exitCode !== 0) throw new Error(`${BROWSER_ENTRY} doesn't build. The cause is above.`)

  await app.register(serveStatic, { root })
  app.get(BUNDLE_PATH, (_request, reply) => reply.sendFile(BUNDLE_FILE))
}
