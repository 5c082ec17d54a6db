import { type FastifyReply, type FastifyRequest, type FastifyServerOptions, LogController } from 'fastify'
import type { Settings } from '../settings'

/** Fastify's own lines hold the caller's address and the whole URL. This one names only the route's pattern. */
class AnonymousLog extends LogController {
  override requestCompleted (_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const ms = Math.round(reply.elapsedTime)
    reply.log.debug({ route: request.routeOptions.url, status: reply.statusCode, ms }, 'Request')
  }
}

export const loggingOptions = (level: Settings['logLevel']): FastifyServerOptions => ({
  logController: new AnonymousLog({ disableRequestLogging: true }),
  logger: {
    level,
    // An error's other fields can hold a query's values or a request's raw bytes.
    serializers: { err: ({ name, message, stack = '' }) => ({ type: name, message, stack }) },
  },
})
