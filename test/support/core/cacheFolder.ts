import { DownloadError } from '@/types/device'

/** The cache folder, which outlives a launch. `readSources` says how each address fares now. */
export function createCacheFolderDouble (readSources) {
  const files = new Map()
  let savedCount = 0

  const folder = {
    files,
    /** The address of every download that has been started. */
    requested: [],
    /** The addresses of those that are under way. */
    running: new Set(),
    sizeOf: url => url.includes('/covers/') ? 50_000 : 500_000,
    /** Awaited inside each download. */
    latency: async _url => {},
    /** The addresses that the files came from. */
    addresses: () => [...files.values()].map(({ url }) => url.replace('cached:', '')),
    bytes: () => [...files.values()].reduce((sum, { bytes }) => sum + bytes, 0),

    list: async () => [...files.values()],

    async download ({ url }, name, { maxBytes, signal }) {
      const { isBroken, stalls } = readSources()
      const aborted = new Promise(resolve => signal.addEventListener('abort', resolve))
      folder.requested.push(url)
      folder.running.add(url)
      await (stalls(url) ? aborted : Promise.race([aborted, folder.latency(url)]))
      folder.running.delete(url)
      if (signal.aborted || isBroken(url) || folder.sizeOf(url) > maxBytes) throw new DownloadError()

      files.set(name, { name, url: `cached:${url}`, bytes: folder.sizeOf(url), savedAt: ++savedCount })
      return files.get(name)
    },

    async remove ({ name }) { files.delete(name) },
  }
  return folder
}
