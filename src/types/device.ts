export interface Device {
  /** The two-letter region of the device's locale. */
  region: string | undefined
  isTablet: boolean
  isForeground: () => boolean
  onForegroundChange: (listener: (isForeground: boolean) => void) => void
  /** The system's word on the connection, which is only a hint. It is silent while that is unknown. */
  onConnectionChange: (listener: (isConnected: boolean) => void) => void
  openSystemSettings: () => void
  /** Never rejects. */
  prefetchImage: (url: string) => Promise<void>
  createUuid: () => string
}

/** Where previews that were fetched ahead are kept. It starts each launch empty. */
export interface ClipStore {
  /** Fetches a clip whole, and resolves to the address to play it from. A failed or aborted fetch leaves nothing behind. */
  keep: (url: string, options: { maxBytes: number, signal: AbortSignal }) => Promise<string>
  /** Takes the address that `keep` gave, and never rejects. */
  discard: (keptUrl: string) => Promise<void>
}

/** The part of async-storage that the app uses. */
export interface KeyValueStore {
  getMany: (keys: string[]) => Promise<Record<string, string | null>>
  setMany: (entries: Record<string, string>) => Promise<void>
  removeMany: (keys: string[]) => Promise<void>
  getAllKeys: () => Promise<string[]>
}
