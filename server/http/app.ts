import etag from '@fastify/etag'
import helmet from '@fastify/helmet'
import rateLimit from '@fastify/rate-limit'
import swagger from '@fastify/swagger'
import { fastify, type FastifyInstance } from 'fastify'
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod'
import type { Reader } from '../database/reader'
import type { Settings } from '../settings'
import { catalogRoutes } from './catalogRoutes'
import { answerFailure, answerNotFound } from './failures'
import { loggingOptions } from './logging'
import { mediaRoutes } from './mediaRoutes'
import { serviceRoutes } from './serviceRoutes'

export async function buildApp (reader: Reader, settings: Settings): Promise<FastifyInstance> {
  const app = fastify({
    ...loggingOptions(settings.logLevel),
    trustProxy: settings.trustedProxies,
    requestTimeout: 30_000,
    frameworkErrors: answerFailure,
  })
  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(answerFailure)
  app.setNotFoundHandler(answerNotFound)
  // A connection that is busy at shutdown would otherwise be kept alive after its answer, and hold the shutdown up.
  app.addHook('preClose', async () => { app.server.keepAliveTimeout = 1 })

  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Riffdeck catalog', version: '2' } },
    transform: jsonSchemaTransform,
  })
  await app.register(helmet, {
    // Nothing here is a page, and a page anywhere may show a cover.
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  })
  // Weak, since an answer's bytes depend on its compression.
  await app.register(etag, { weak: true })
  await app.register(rateLimit, {
    max: settings.requestsPerMinute,
    // A CDN would store one caller's count and show it to everyone.
    addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
  })

  await app.register(catalogRoutes, { reader, settings })
  await app.register(mediaRoutes, { settings })
  await app.register(serviceRoutes, { reader })
  return app
}
