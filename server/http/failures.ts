import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { failureSchema } from '../contract/responses'
import { DatabaseDownError } from '../database/connect'

export const FAILURES = {
  400: failureSchema.describe('A parameter is missing or out of bounds.'),
  429: failureSchema.describe('Too many requests from this address. See `Retry-After`.'),
  503: failureSchema.describe("PostgreSQL can't be reached."),
}

function fail (reply: FastifyReply, status: number, message: string): void {
  void reply.code(status).header('cache-control', 'no-store').type('application/json').send({ message })
}

export function answerNotFound (_request: FastifyRequest, reply: FastifyReply): void {
  fail(reply, 404, 'Not found')
}

type Failure = FastifyError & { headers?: Record<string, string> }

export function answerFailure (error: Failure, request: FastifyRequest, reply: FastifyReply): void {
  if (error instanceof DatabaseDownError) {
    request.log.warn(error.message)
    fail(reply.header('retry-after', 5), 503, 'The catalog is unavailable')
  } else if (error.statusCode && error.statusCode < 500) {
    fail(reply.headers(error.headers ?? {}), error.statusCode, error.message)
  } else {
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed')
    fail(reply, 500, 'Internal error')
  }
}
