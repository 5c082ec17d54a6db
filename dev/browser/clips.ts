import type { ClipStore } from '@/types/device'

/** Reading a clip to its end leaves it in the HTTP cache, where the player finds it under the same address. */
export const clips: ClipStore = {
  async keep (url, { maxBytes, signal }) {
    const response = await fetch(url, { signal, priority: 'low' })
    if (!response.ok || !response.body) throw new Error(`The clip's server answered ${response.status}`)

    let bytes = 0
    await response.body.pipeTo(new WritableStream<Uint8Array>({
      write (chunk) {
        bytes += chunk.length
        if (bytes > maxBytes) throw new Error(`The clip is over ${maxBytes} bytes`)
      },
    }))
    return url
  },

  // The browser bounds its own cache.
  discard: async () => {},
}
