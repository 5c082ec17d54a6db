import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import { LRUCache } from 'lru-cache'
import parseRange from 'range-parser'
import { z } from 'zod'
import { GENRE_IDS } from '../../../common/feeds/genres'
import { recordFullSong, recordPreview } from './clips'
import { drawCover } from './covers'

const CACHE_BYTES = 96 * 1024 * 1024

// What range-parser answers in place of a list.
const UNSATISFIABLE = -1
const MALFORMED = -2

const seed = z.coerce.number().int().min(0).max(999_999)
const clipParams = z.object({ genre: z.enum(GENRE_IDS), seed, seconds: z.coerce.number().int().min(1).max(300) })

function sendBytes (request: FastifyRequest, reply: FastifyReply, bytes: Buffer): FastifyReply {
  const ranges = parseRange(bytes.length, request.headers.range ?? '')
  if (ranges === UNSATISFIABLE) return reply.code(416).header('content-range', `bytes */${bytes.length}`).send()

  reply.headers({ 'accept-ranges': 'bytes', 'cache-control': 'public, max-age=31536000, immutable' })
  const range = ranges !== MALFORMED && ranges.length === 1 ? ranges[0] : undefined
  if (!range) return reply.send(bytes)

  reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${bytes.length}`)
  return reply.send(bytes.subarray(range.start, range.end + 1))
}

/** The sample catalog's covers and clips, each made from the seed in its address when first asked for. */
export async function sampleMedia (app: FastifyInstance): Promise<void> {
  const cache = new LRUCache<string, Buffer, () => Promise<Buffer>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: bytes => bytes.length,
    // A file that is evicted while still being made must reach those who wait for it.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: make }) => await make(),
  })

  function serve<Params> (
    route: string,
    type: string,
    schema: z.ZodType<Params>,
    make: (params: Params) => Promise<Buffer>,
  ): void {
    app.get(route, async (request, reply) => {
      const { success, data } = schema.safeParse(request.params)
      if (!success) return await reply.code(404).send()
      const bytes = await cache.forceFetch(route + JSON.stringify(data), { context: async () => await make(data) })
      return await sendBytes(request, reply.type(type), bytes)
    })
  }

  serve('/media/covers/:seed.jpg', 'image/jpeg', z.object({ seed }), drawCover)
  serve('/media/previews/:genre/:seed/:seconds.wav', 'audio/wav', clipParams, recordPreview)
  serve('/media/songs/:genre/:seed/:seconds.wav', 'audio/wav', clipParams, recordFullSong)

  // The round trip that each call of the sample music service makes.
  app.get<{ Params: { call: string } }>('/music/:call(^\\w+$)', async (request, reply) =>
    await reply.header('cache-control', 'no-store').send(request.params.call))
}
