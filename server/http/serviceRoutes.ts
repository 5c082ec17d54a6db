import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import { healthSchema } from '../contract/responses'
import type { Reader } from '../database/reader'
import { FAILURES } from './failures'

export const serviceRoutes: FastifyPluginAsyncZod<{ reader: Reader }> = async (app, { reader }) => {
  app.get('/health', {
    schema: {
      summary: 'Whether this instance can read the catalog',
      response: { 200: healthSchema, 503: FAILURES[503] },
    },
    config: { rateLimit: false },
  }, async (_request, reply) => {
    await reader.read(db => db.selectFrom('changes').select('change').limit(0))
    return reply.header('cache-control', 'no-store').send({ status: 'ok' })
  })

  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger())
}
