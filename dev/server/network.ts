import { setTimeout } from 'node:timers/promises'
import type { onRequestAsyncHookHandler } from 'fastify'
import { z } from 'zod'
import { latencySchema, OFFLINE_COOKIE } from '../switches'

const querySchema = z.object({ latency: latencySchema.catch(0) })

/** Each request says how bad its own network is, so one page's switches never affect another's. */
export const simulateNetwork: onRequestAsyncHookHandler = async (request, reply) => {
  if (request.headers.cookie?.includes(OFFLINE_COOKIE)) {
    reply.hijack().raw.destroy()
    return
  }
  const { latency } = querySchema.parse(request.query)
  if (latency > 0) await setTimeout(latency)
}
