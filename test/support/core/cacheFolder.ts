import { type CachedFile, DownloadError, type DownloadLimits } from '@/types/device'
import type { AudioSource } from '@/types/music'
import type { Sources } from './player'

/** The cache folder, which outlives a launch. `readSources` says how each address fares now. */
export function createCacheFolderDouble (readSources: () => Sources) {
  const files = new Map<string, CachedFile>()
  let savedCount = 0

  const folder = {
    files,
    /** The address of every download that has been started. */
    requested: [] as string[],
    /** The addresses of those that are under way. */
    running: new Set<string>(),
    sizeOf: (url: string): number => url.includes('/covers/') ? 50_000 : 500_000,
    /** Awaited inside each download. */
    latency: async (_url: string) => {},
    /** The addresses that the files came from. */
    addresses: () => [...files.values()].map(({ url }) => url.replace('cached:', '')),
    bytes: () => [...files.values()].reduce((sum, { bytes }) => sum + bytes, 0),

    list: async () => [...files.values()],

    async download ({ url }: AudioSource, name: string, { maxBytes, signal }: DownloadLimits): Promise<CachedFile> {
      const { isBroken, stalls } = readSources()
      const aborted = new Promise(resolve => signal.addEventListener('abort', resolve))
      folder.requested.push(url)
      folder.running.add(url)
      await (stalls(url) ? aborted : Promise.race([aborted, folder.latency(url)]))
      folder.running.delete(url)
      if (signal.aborted || isBroken(url) || folder.sizeOf(url) > maxBytes) throw new DownloadError()

      const file = { name, url: `cached:${url}`, bytes: folder.sizeOf(url), savedAt: ++savedCount }
      files.set(name, file)
      return file
    },

    async remove ({ name }: CachedFile) { files.delete(name) },
  }
  return folder
}
