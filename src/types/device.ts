import type { AudioSource } from './music'

export interface Device {
  /** The two-letter region that the device is set to. */
  region: string | undefined
  isTablet: boolean
  isForeground: () => boolean
  onForegroundChange: (listener: (isForeground: boolean) => void) => void
  /** The system's word on the connection, which is only a hint. It is silent while that is unknown. */
  onConnectionChange: (listener: (isConnected: boolean) => void) => void
  /** Whether the listener may be paying for each byte. */
  isMetered: () => boolean
  /** It rejects in a browser, and on a managed device that has no such page. */
  openSystemSettings: () => Promise<void>
  createUuid: () => string
}

export interface CachedFile {
  name: string
  /** An address that the player or an image can load. */
  url: string
  bytes: number
  savedAt: number
}

/** What a download rejects with when the network, the server or the file is at fault, or it is called off. */
export class DownloadError extends Error {
  override name = 'DownloadError'
}

export interface DownloadLimits {
  maxBytes: number
  signal: AbortSignal
}

/** Where downloaded audio and covers are kept. It outlives a relaunch, but the system may empty it at any time. */
export interface CacheFolder {
  list: () => Promise<CachedFile[]>
  /** Fetches a file whole. A failed or aborted download leaves nothing behind. */
  download: (source: AudioSource, name: string, limits: DownloadLimits) => Promise<CachedFile>
  /** A missing file is no error. */
  remove: (file: CachedFile) => Promise<void>
}

/** The part of async-storage that the app uses. */
export interface KeyValueStore {
  getMany: (keys: string[]) => Promise<Record<string, string | null>>
  setMany: (entries: Record<string, string>) => Promise<void>
  removeMany: (keys: string[]) => Promise<void>
  getAllKeys: () => Promise<string[]>
}
