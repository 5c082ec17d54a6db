import type { AudioFormat } from './localTrack'

/** A file that can be read in ranges. A read that runs past the end comes back short. */
export interface ByteSource {
  size: number
  read: (position: number, length: number) => Promise<Uint8Array>
}

export interface AudioTags {
  /** What the bytes are, whatever the file is called. Audio of any other kind has none. */
  format?: AudioFormat
  title?: string
  artist?: string
  album?: string
  genre?: string
  isrc?: string
  /** A year, a year and month, or a full ISO date. */
  releaseDate?: string
  durationMs?: number
  cover?: { mimeType: string, extension: string, bytes: Uint8Array }
}

/** Resolves to `undefined` if the file is empty or its leading bytes show that it is not audio. A bad tag only leaves fields out. */
export type TagReader = (source: ByteSource) => Promise<AudioTags | undefined>
