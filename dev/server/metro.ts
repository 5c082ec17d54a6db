import type { ChildProcess } from 'node:child_process'
import { setTimeout } from 'node:timers/promises'
import proxy from '@fastify/http-proxy'
import type { FastifyPluginAsync } from 'fastify'
import { BROWSER_ENTRY, BUNDLE_PATH, runExpo } from './expo'
import { probePort } from './ports'

/** Metro opens its debugger and the editor for local callers, and behind a proxy every caller looks local. */
const PHONE_ROUTES = /^\/(?:[\w@./-]+\.(?:bundle|map)|assets\/[\w@./-]*|status|hot|message|symbolicate|inspector\/device)(?:\?|$)/
const LOOPBACK = /^(?:::1$|(?:::ffff:)?127\.)/

async function untilListening (metro: ChildProcess, upstream: string) {
  while (!await fetch(`${upstream}/status`).then(response => response.ok, () => false)) {
    if (metro.exitCode !== null || metro.signalCode !== null) throw new Error('Metro stopped before it was ready.')
    await setTimeout(100)
  }
}

/** Runs Metro on a private port, and passes it every request that no other route takes. */
export const metro: FastifyPluginAsync<{ usesCatalog: boolean, onStopped: () => void }> = async (app, { usesCatalog, onStopped }) => {
  const port = await probePort('127.0.0.1', 0)
  const upstream = `http://127.0.0.1:${port}`
  const child = runExpo(['start', '--localhost', '--port', String(port)], { EXPO_PUBLIC_DEV_CATALOG: String(usesCatalog) })
  await untilListening(child, upstream)

  child.once('exit', onStopped)
  app.addHook('preClose', async () => { child.off('exit', onStopped).kill() })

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
      const isAllowed = LOOPBACK.test(request.ip) || (PHONE_ROUTES.test(request.url) && !request.url.includes('/..'))
      if (!isAllowed) return await reply.code(403).send('Only the machine that runs Metro may use this.')
    },
  })
}
