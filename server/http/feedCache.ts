import { hash } from 'node:crypto'
import { LRUCache } from 'lru-cache'
import { feedName, readFeedPage } from '../catalog/feeds'
import type { FeedRequest } from '../contract/requests'
import type { SongList } from '../contract/responses'
import type { Reader } from '../database/reader'

const MAX_BYTES = 32 * 1024 * 1024
/** What an entry costs beside its body, so that empty pages count too. */
const ENTRY_BYTES = 1024

interface RenderedPage {
  body: Buffer
  etag: string
}

/** Feed pages as bytes ready to send. Requests for one page that arrive together share one query. */
export function createFeedCache (reader: Reader, seconds: number): (request: FeedRequest) => Promise<RenderedPage> {
  async function render (request: FeedRequest): Promise<RenderedPage> {
    const body = Buffer.from(JSON.stringify({ songs: await readFeedPage(reader, request) } satisfies SongList))
    return { body, etag: `"${hash('sha1', body, 'base64')}"` }
  }
  if (seconds === 0) return render

  const pages = new LRUCache<string, RenderedPage, FeedRequest>({
    ttl: seconds * 1000,
    maxSize: MAX_BYTES,
    sizeCalculation: page => page.body.length + ENTRY_BYTES,
    // A page that is evicted while it loads still has requests waiting for it.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => render(context),
  })
  return request => pages.forceFetch(`${feedName(request.kind, request.query)}/${request.storefront}/${request.offset}`, { context: request })
}
