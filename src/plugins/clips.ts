import { CachesDirectoryPath, downloadFile, mkdir, moveFile, read, stopDownload, unlink } from '@dr.pogodin/react-native-fs'
import type { ClipStore } from '@/types/device'

const FOLDER = `${CachesDirectoryPath}/clips`
const PROGRESS_INTERVAL_MS = 250
/** iOS never answers for a download that it could resume after a lost connection. */
const DOWNLOAD_LIMIT_MS = 60_000

// iOS picks its decoder by a local file's extension, and neither an address nor a Content-Type can be trusted for that.
const formats = [
  { extension: 'm4a', start: /^.{4}ftyp/s },
  { extension: 'wav', start: /^RIFF/ },
  { extension: 'mp3', start: /^(ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/ },
]

/** It is only a cache: whatever stays goes at the next launch. */
const remove = (path: string) => unlink(path).catch(() => {})

/** Rejects the moment it gives up, since Android notices a stop only when more bytes arrive. */
const download = (fromUrl: string, toFile: string, maxBytes: number, signal: AbortSignal) => new Promise<void>((resolve, reject) => {
  const { jobId, promise } = downloadFile({
    fromUrl,
    toFile,
    cacheable: false,
    progressInterval: PROGRESS_INTERVAL_MS,
    begin: ({ contentLength }) => { if (contentLength > maxBytes) giveUp() },
    progress: ({ bytesWritten }) => { if (bytesWritten > maxBytes) giveUp() },
  })

  function giveUp () {
    stopDownload(jobId)
    reject(new Error(`Gave up on the clip at ${fromUrl}`))
    // A download that is slow to stop can still create its file.
    void promise.catch(() => {}).then(() => remove(toFile))
  }

  const timer = setTimeout(giveUp, DOWNLOAD_LIMIT_MS)
  signal.addEventListener('abort', giveUp)
  void promise
    .then(({ statusCode, bytesWritten }) => statusCode === 200 && bytesWritten <= maxBytes ? resolve() : giveUp(), reject)
    .finally(() => {
      clearTimeout(timer)
      signal.removeEventListener('abort', giveUp)
    })
})

async function extensionOf (path: string) {
  const head = atob(await read(path, 8, 0, 'base64'))
  const format = formats.find(({ start }) => start.test(head))
  if (!format) throw new Error('The clip is not MP3, M4A or WAV')
  return format.extension
}

export function createClipStore (): ClipStore {
  const emptied = remove(FOLDER)
  const pathsByUrl = new Map<string, string>()
  let count = 0

  return {
    async keep (url, { maxBytes, signal }) {
      let path = `${FOLDER}/${++count}`
      const throwIfAborted = () => { if (signal.aborted) throw new Error(`The clip at ${url} is no longer wanted`) }
      try {
        await emptied
        // The system may clear the caches folder at any time.
        await mkdir(FOLDER)
        throwIfAborted()
        await download(url, path, maxBytes, signal)
        const named = `${path}.${await extensionOf(path)}`
        await moveFile(path, named)
        path = named
        throwIfAborted()
        const keptUrl = `file://${encodeURI(path)}`
        pathsByUrl.set(keptUrl, path)
        return keptUrl
      } catch (error) {
        await remove(path)
        throw error
      }
    },

    async discard (keptUrl) {
      const path = pathsByUrl.get(keptUrl)
      pathsByUrl.delete(keptUrl)
      if (path) await remove(path)
    },
  }
}
