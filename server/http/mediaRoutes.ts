import { mkdir } from 'node:fs/promises'
import serveStatic from '@fastify/static'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import { z } from 'zod'
import { MEDIA_NAME } from '../catalog/mediaNames'
import { PATHS } from '../contract/requests'
import type { Settings } from '../settings'

/** Each card costs a clip and a cover, so media has an allowance of its own, and never uses up the feeds'. */
const MEDIA_ALLOWANCE = 10

export const mediaRoutes: FastifyPluginAsyncZod<{ settings: Settings }> = async (app, { settings }) => {
  await mkdir(settings.mediaDir, { recursive: true })
  await app.register(serveStatic, {
    root: settings.mediaDir,
    serve: false,
    index: false,
    maxAge: '1y',
    immutable: true,
  })

  app.get(`/${PATHS.media}/:name`, {
    schema: {
      summary: 'A preview or a cover, whole or by range',
      params: z.object({ name: z.string().max(100) }),
    },
    config: { rateLimit: { max: settings.requestsPerMinute * MEDIA_ALLOWANCE } },
  }, async ({ params }, reply) => {
    if (!MEDIA_NAME.test(params.name)) return reply.callNotFound()
    return reply.sendFile(params.name)
  })
}
