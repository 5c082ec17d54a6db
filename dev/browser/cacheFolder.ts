import { type CachedFile, type CacheFolder, DownloadError, type DownloadLimits } from '@/types/device'
import type { AudioSource } from '@/types/music'

const openStore = () => caches.open('media')
const keyOf = (name: string) => `/cached/${name}`

/** The original address follows the `#`, where it changes nothing and shows in the browser's tools. */
function fileOf (headers: Headers, blob: Blob): CachedFile {
  return {
    name: headers.get('x-name') ?? '',
    url: `${URL.createObjectURL(blob)}#${headers.get('x-source')}`,
    bytes: blob.size,
    savedAt: Number(headers.get('x-saved-at')),
  }
}

async function fetchWhole ({ url, headers }: AudioSource, { maxBytes, signal }: DownloadLimits): Promise<Blob> {
  const response = await fetch(url, { headers, signal, priority: 'low' })
  const type = response.headers.get('content-type') ?? ''
  if (!response.ok || type.startsWith('text/')) throw new Error(`The server answered ${response.status} with ${type}`)

  let bytes = 0
  const limited = new TransformStream<Uint8Array, Uint8Array>({
    transform (chunk, controller) {
      bytes += chunk.length
      if (bytes > maxBytes) throw new Error(`The file is over ${maxBytes} bytes`)
      controller.enqueue(chunk)
    },
  })
  return await new Response(response.body?.pipeThrough(limited), { headers: { 'content-type': type } }).blob()
}

/** The browser's Cache Storage, which outlives a reload and needs no network. */
export const cacheFolder: CacheFolder = {
  async list () {
    const responses = await (await openStore()).matchAll()
    return await Promise.all(responses.map(async response => fileOf(response.headers, await response.blob())))
  },

  async download (source, name, limits) {
    const blob = await fetchWhole(source, limits).catch(cause => {
      throw new DownloadError('The download failed', { cause })
    })
    const headers = new Headers({ 'x-name': name, 'x-source': encodeURI(source.url), 'x-saved-at': String(Date.now()) })
    await (await openStore()).put(keyOf(name), new Response(blob, { headers }))
    return fileOf(headers, blob)
  },

  async remove ({ name, url }) {
    URL.revokeObjectURL(url.slice(0, url.indexOf('#')))
    await (await openStore()).delete(keyOf(name))
  },
}
