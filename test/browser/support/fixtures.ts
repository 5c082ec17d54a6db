import { test as base, expect } from '@playwright/test'
import { watchMedia } from './sound'

export const test = base.extend<{ allowConsole: (pattern: RegExp) => void }>({
  context: async ({ context }, run) => {
    await context.addInitScript(watchMedia)
    // Against `npm run dev`, a saved file would otherwise reload the page in the middle of a test.
    await context.routeWebSocket(/\/(hot|message)\b/, () => {})
    await run(context)
  },

  /** Every test fails on an uncaught error, a console error or a warning, but for those that it allows with this. */
  allowConsole: [async ({ context }, run) => {
    // Chromium itself logs each request that fails because a test took it offline.
    const allowed = [/net::ERR_INTERNET_DISCONNECTED/]
    const messages: string[] = []
    context.on('console', message => {
      if (['error', 'warning'].includes(message.type())) messages.push(`${message.text()} (${message.location().url})`)
    })
    context.on('weberror', failure => messages.push(failure.error().stack || failure.error().message))

    await run(pattern => allowed.push(pattern))

    const unexpected = messages.filter(message => !allowed.some(pattern => pattern.test(message)))
    expect(unexpected, 'the console stays silent').toEqual([])
  }, { auto: true }],
})
