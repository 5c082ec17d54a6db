import { hash } from 'node:crypto'
import type { FastifyReply } from 'fastify'
import { LRUCache } from 'lru-cache'

const MAX_BYTES = 32 * 1024 * 1024
/** What an entry costs beside its address and body, so that empty pages count too. */
const ENTRY_BYTES = 1024

/** An answer depends on its URL alone, so any cache may share it. */
export const ANY_CACHE = 'public, max-age=60'

/** For answers that tell the app whether it is online or has heard everything, which its own cache mustn't give. */
export const SHARED_CACHES = 'public, max-age=0, s-maxage=60'

type Read = () => Promise<object>

interface RenderedAnswer {
  body: Buffer
  etag: string
}

async function render (read: Read): Promise<RenderedAnswer> {
  const body = Buffer.from(JSON.stringify(await read()))
  return { body, etag: `W/"${hash('sha1', body, 'base64')}"` }
}

/** Keeps answers as bytes ready to send. Requests for one address that arrive together share one read. */
export function createAnswerCache (seconds: number) {
  const answers = new LRUCache<string, RenderedAnswer, Read>({
    ttl: seconds * 1000,
    maxSize: MAX_BYTES,
    sizeCalculation: ({ body }, url) => body.length + url.length + ENTRY_BYTES,
    // An answer that is evicted while it loads still has requests waiting for it.
    ignoreFetchAbort: true,
    fetchMethod: (_url, _stale, { context }) => render(context),
  })

  return async <Answer extends object>(reply: FastifyReply, cacheControl: string, read: () => Promise<Answer>) => {
    const { body, etag } = await (seconds > 0 ? answers.forceFetch(reply.request.url, { context: read }) : render(read))
    reply.headers({ 'cache-control': cacheControl, 'content-type': 'application/json; charset=utf-8', etag })
    // Fastify sends bytes as they are. The type has the route check the answer that they hold.
    return body as Answer
  }
}
