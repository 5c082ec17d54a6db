/** A file that can be read in ranges. */
export interface ByteSource {
  size: number
  read: (position: number, length: number) => Promise<Uint8Array>
}

export interface AudioTags {
  title?: string
  artist?: string
  album?: string
  genre?: string
  isrc?: string
  /** A year, a year and month, or a full ISO date. */
  releaseDate?: string
  durationMs?: number
  cover?: { mimeType: string, bytes: Uint8Array }
}

/** Resolves to `undefined` if the file is empty or its leading bytes show that it is not audio. A bad tag only leaves fields out. */
export type TagReader = (source: ByteSource, fileName: string) => Promise<AudioTags | undefined>
