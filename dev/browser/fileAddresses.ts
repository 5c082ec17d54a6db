import shaka from 'shaka-player/dist/shaka-player.ui'

const addresses = new Map<string, string>()

// A blob: address has no extension, so shaka asks for its type with HEAD, which browsers refuse.
// Left alone, it waits a second to try again, and then reads the whole file. The audio element streams it either way.
shaka.net.NetworkingEngine.registerScheme('blob', (uri, originalRequest) => shaka.util.AbortableOperation.notAbortable(
  fetch(uri).then(async ({ headers, body }) => {
    await body?.cancel()
    return { uri, originalUri: uri, originalRequest, headers: Object.fromEntries(headers), data: new ArrayBuffer(0) }
  }),
))

/** One address for each path, so that images stay cached. */
export function addressOf (path: string, file: File): string {
  const address = addresses.get(path) ?? URL.createObjectURL(file)
  addresses.set(path, address)
  return address
}

export function forgetAddress (path: string): void {
  const address = addresses.get(path)
  if (address) URL.revokeObjectURL(address)
  addresses.delete(path)
}
