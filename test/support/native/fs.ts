// @dr.pogodin/react-native-fs in memory, with the quirks of whichever platform `Platform.OS` names.
import { Platform } from 'react-native'

export const CachesDirectoryPath = '/app/Caches'
export const LibraryDirectoryPath = '/app/Library'
export const TemporaryDirectoryPath = '/app/tmp'
export let DocumentDirectoryPath = '/app/Documents'

const isIos = () => Platform.OS === 'ios'
const parentOf = path => path.slice(0, path.lastIndexOf('/'))
const isWithin = (path, folder) => path === folder || path.startsWith(`${folder}/`)
/** The library strips the scheme and decodes nothing. */
const plain = path => path.replace(/^file:\/\//, '')

const failure = (code, message) => Object.assign(new Error(message), { code })
const missing = path => failure('ENOENT', `ENOENT: no such file or directory, open '${path}'`)
// iOS translates its messages.
const noSpace = () => isIos()
  ? failure('NSCocoaErrorDomain:640', 'Das Volume ist voll.')
  : failure('RNFS', 'write failed: ENOSPC (No space left on device)')

/** What a test sees and sets. */
export const disk = {
  /** By path, or by `content://` address. */
  files: new Map<string, Buffer>(),
  folders: new Set<string>(),
  excludedFromBackup: new Set<string>(),
  /** A write of more bytes than this fails, and leaves that many behind. */
  freeBytes: Infinity,
  /** Every download so far. A test settles one with `respond` or `fail`. */
  downloads: [],

  reset () {
    DocumentDirectoryPath = '/app/Documents'
    const folders = new Set([DocumentDirectoryPath, CachesDirectoryPath, LibraryDirectoryPath, TemporaryDirectoryPath])
    Object.assign(disk, { files: new Map(), folders, excludedFromBackup: new Set(), freeBytes: Infinity })
    disk.downloads = []
  },

  /** As an update does on iOS. */
  moveDocuments (target) {
    const moved = path =>
      isWithin(path, DocumentDirectoryPath) ? target + path.slice(DocumentDirectoryPath.length) : path
    disk.files = new Map([...disk.files].map(([path, content]) => [moved(path), content]))
    disk.folders = new Set([...disk.folders].map(moved))
    DocumentDirectoryPath = target
  },
}

disk.reset()

function contentOf (path) {
  if (!disk.files.has(path)) throw missing(path)
  return disk.files.get(path)
}

function store (path, added, kept = Buffer.alloc(0)) {
  if (!disk.folders.has(parentOf(path))) throw missing(path)
  disk.files.set(path, Buffer.concat([kept, added.subarray(0, disk.freeBytes)]))
  if (added.length > disk.freeBytes) throw noSpace()
}

export const exists = async path => disk.files.has(plain(path)) || disk.folders.has(plain(path))

export const stat = async path => ({ path, size: contentOf(plain(path)).length })

export async function mkdir (path, options = {}) {
  for (let folder = plain(path); folder; folder = parentOf(folder)) disk.folders.add(folder)
  if (isIos() && options.NSURLIsExcludedFromBackupKey) disk.excludedFromBackup.add(plain(path))
}

export async function readdir (path) {
  if (!disk.folders.has(plain(path))) throw missing(path)
  return [...disk.files.keys(), ...disk.folders]
    .filter(entry => parentOf(entry) === plain(path))
    .map(entry => entry.split('/').pop())
}

export const readDir = async path => (await readdir(path))
  .map(name => ({ name, size: contentOf(`${plain(path)}/${name}`).length, mtime: new Date() }))

export async function read (path, length = 0, position = 0, encoding = 'utf8') {
  const content = contentOf(plain(path))
  if (!isIos() && position >= content.length) throw failure('RNFS', 'length=-1')
  return content.subarray(position, isIos() && length === 0 ? undefined : position + length).toString(encoding)
}

export const appendFile = async (path, text, encoding = 'utf8') =>
  store(plain(path), Buffer.from(text, encoding), disk.files.get(plain(path)))

export async function copyFile (from, to) {
  if (isIos() && disk.files.has(plain(to))) throw failure('NSCocoaErrorDomain:516', 'The item already exists.')
  store(plain(to), contentOf(plain(from)))
}

export async function moveFile (from, to) {
  await copyFile(from, to)
  disk.files.delete(plain(from))
}

export async function unlink (path) {
  if (!await exists(path)) throw missing(path)
  for (const entries of [disk.files, disk.folders]) {
    for (const entry of entries.keys()) if (isWithin(entry, plain(path))) entries.delete(entry)
  }
}

export function downloadFile (options) {
  const jobId = disk.downloads.length + 1
  const promise = new Promise((resolve, reject) => {
    const aborted = () => reject(failure('RNFS', 'Download has been aborted'))
    const download = {
      options,
      isStopped: false,
      // Android notices only when more bytes arrive.
      stop () {
        download.isStopped = true
        if (isIos()) aborted()
      },
      // iOS never settles a download that it could resume.
      fail ({ isResumable = false } = {}) {
        if (isIos() && isResumable) options.resumable?.({ jobId })
        else reject(failure('RNFS', 'The network connection was lost.'))
      },
      /** A `contentLength` of -1 is a response that doesn't state one. An HTTP error resolves, with no file. */
      respond (body, { statusCode = 200, contentLength = body.length, headers = {} } = {}) {
        const isOk = statusCode < 300
        options.begin?.({ jobId, statusCode, contentLength, headers })
        if (isOk && !download.isStopped) options.progress?.({ jobId, contentLength, bytesWritten: body.length })
        try {
          // Android writes in place, so a stopped download leaves part of a file.
          const written = Buffer.from(body).subarray(0, download.isStopped ? 1 : undefined)
          if (isOk && !(download.isStopped && isIos())) store(plain(options.toFile), written)
          if (download.isStopped) aborted()
          else resolve({ jobId, statusCode, headers, bytesWritten: isOk ? body.length : 0 })
        } catch (error) {
          reject(error)
        }
      },
    }
    disk.downloads.push(download)
  })
  return { jobId, promise }
}

export const stopDownload = jobId => disk.downloads[jobId - 1]?.stop()
