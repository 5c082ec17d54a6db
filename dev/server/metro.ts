import { setTimeout } from 'node:timers/promises'
import proxy from '@fastify/http-proxy'
import type { FastifyPluginAsync } from 'fastify'
import { BROWSER_ENTRY, BUNDLE_PATH, runExpo } from './expo'
import { mayReachMetro } from './metroAccess'
import { probePort } from './ports'

function stopWithMetro () {
  console.error('Metro has stopped.')
  process.exit(1)
}

async function isReady (upstream: string): Promise<boolean> {
  try {
    const response = await fetch(`${upstream}/status`)
    return response.ok
  } catch (error) {
    // This is how `fetch` says that nothing listens yet.
    if (error instanceof TypeError) return false
    throw error
  }
}

/** Runs Metro on a private port, and passes it every request that no other route takes. */
export const metro: FastifyPluginAsync<{ usesCatalog: boolean }> = async (app, { usesCatalog }) => {
  const port = await probePort('127.0.0.1', 0)
  const upstream = `http://127.0.0.1:${port}`
  const env = { EXPO_PUBLIC_DEV_CATALOG: String(usesCatalog) }
  const child = runExpo(['start', '--localhost', '--port', String(port)], env)
  child.once('exit', stopWithMetro)
  app.addHook('preClose', async () => { child.off('exit', stopWithMetro).kill() })

  while (!await isReady(upstream)) await setTimeout(100)

  // A failed build is no reason to stop: Metro prints the cause, and builds again after the fix.
  const firstBuild = await fetch(`${upstream}${BUNDLE_PATH}?platform=web`)
  await firstBuild.arrayBuffer()
  if (!firstBuild.ok) console.error(`${BROWSER_ENTRY} doesn't build yet. Fix the error above and reload the page.`)

  await app.register(proxy, {
    upstream,
    websocket: true,
    undici: { headersTimeout: 0, bodyTimeout: 0 },
    // Metro writes this host into source maps and split bundles' addresses.
    replyOptions: { rewriteRequestHeaders: (request, headers) => ({ ...headers, host: request.headers.host }) },
    preHandler: async (request, reply) => {
      if (!mayReachMetro(request)) return await reply.code(403).send('Only the machine that runs Metro may use this.')
    },
  })
}
