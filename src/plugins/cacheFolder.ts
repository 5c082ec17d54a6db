import {
  CachesDirectoryPath, downloadFile, exists, mkdir, moveFile, read, readDir, stopDownload, unlink,
} from '@dr.pogodin/react-native-fs'
import { type CachedFile, type CacheFolder, DownloadError, type DownloadLimits } from '@/types/device'
import type { AudioSource } from '@/types/music'

const FOLDER = `${CachesDirectoryPath}/clips`
const FILE_SCHEME = 'file://'
const PROGRESS_INTERVAL_MS = 250
/** iOS never answers for a download that it could resume after a lost connection. */
const DOWNLOAD_LIMIT_MS = 60_000
/** A download gets its extension only once it is whole. */
const FINISHED_NAME = /^(\w+-[\w-]+)\.\w+$/

// iOS picks its decoder by a local file's extension, and neither an address nor a Content-Type can be trusted for that.
const FORMATS = [
  { extension: 'm4a', start: /^.{4}ftyp/s },
  { extension: 'wav', start: /^RIFF.{4}WAVE/s },
  { extension: 'mp3', start: /^(ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/ },
  { extension: 'jpg', start: /^\xff\xd8/ },
  { extension: 'png', start: /^\x89PNG/ },
  { extension: 'webp', start: /^RIFF.{4}WEBP/s },
]

const urlOf = (path: string) => FILE_SCHEME + encodeURI(path)

async function remove (path: string): Promise<void> {
  try {
    await unlink(path)
  } catch (error) {
    if (await exists(path)) throw error
  }
}

/** Resolves to the size. It rejects the moment it gives up, since Android notices a stop only when more bytes come. */
function fetchToFile ({ url, headers }: AudioSource, toFile: string, { maxBytes, signal }: DownloadLimits) {
  return new Promise<number>((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin: ({ contentLength }) => { if (contentLength > maxBytes) giveUp() },
      progress: ({ bytesWritten }) => { if (bytesWritten > maxBytes) giveUp() },
    })

    function giveUp () {
      stopDownload(jobId)
      reject(new DownloadError('The download was given up'))
      // A download that is slow to stop can still create its file.
      void Promise.allSettled([promise]).then(() => remove(toFile))
    }

    const timer = setTimeout(giveUp, DOWNLOAD_LIMIT_MS)
    signal.addEventListener('abort', giveUp)
    void promise
      .then(({ statusCode, bytesWritten }) => {
        if (statusCode === 200 && bytesWritten <= maxBytes) resolve(bytesWritten)
        else giveUp()
      })
      .catch(cause => reject(new DownloadError('The download failed', { cause })))
      .finally(() => {
        clearTimeout(timer)
        signal.removeEventListener('abort', giveUp)
      })
  })
}

async function extensionOf (path: string, bytes: number): Promise<string> {
  const head = bytes > 0 ? atob(await read(path, 12, 0, 'base64')) : ''
  const format = FORMATS.find(({ start }) => start.test(head))
  if (!format) throw new DownloadError('The file is neither audio nor a picture')
  return format.extension
}

export function createCacheFolder (): CacheFolder {
  let downloadCount = 0

  return {
    /** It also deletes what a kill left unfinished. */
    async list () {
      await mkdir(FOLDER)
      const files: CachedFile[] = []
      for (const entry of await readDir(FOLDER)) {
        const path = `${FOLDER}/${entry.name}`
        const name = FINISHED_NAME.exec(entry.name)?.[1]
        if (name) files.push({ name, url: urlOf(path), bytes: entry.size, savedAt: entry.mtime?.getTime() ?? 0 })
        else await remove(path)
      }
      return files
    },

    async download (source, name, limits) {
      const unfinished = `${FOLDER}/${++downloadCount}`
      try {
        // The system may clear the caches folder at any time.
        await mkdir(FOLDER)
        if (limits.signal.aborted) throw new DownloadError('The download was called off')
        const bytes = await fetchToFile(source, unfinished, limits)

        const path = `${FOLDER}/${name}.${await extensionOf(unfinished, bytes)}`
        // iOS won't move a file onto another.
        await remove(path)
        await moveFile(unfinished, path)
        return { name, url: urlOf(path), bytes, savedAt: Date.now() }
      } finally {
        await remove(unfinished)
      }
    },

    remove: ({ url }) => remove(decodeURI(url.slice(FILE_SCHEME.length))),
  }
}
