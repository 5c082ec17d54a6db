import type { Database } from '../database/tables'
import type { MediaBatch } from '../media/batch'

export const MAX_DURATION_MS = 24 * 60 * 60 * 1000
export const UNKNOWN_ARTIST = 'Unknown artist'

/** One song as a source gives it. A field that is left out keeps what the catalog has. */
export interface ImportRow {
  id: string
  /** The operator didn't choose the id, so the row may describe a song that is stored under another. */
  isIdDerived?: boolean
  title: string
  artist: string
  artists?: string[]
  album?: string
  genres?: string[]
  tags?: string[]
  /** Puts the tag `australian` on or takes it off, and leaves the other tags. */
  isAustralian?: boolean
  /** A year, a year and month, or a full ISO date. */
  releaseDate?: string
  durationMs?: number
  isrc?: string
  /** An empty list means everywhere. */
  storefronts?: string[]
  /** The storefronts whose selection the song is in. */
  picks?: string[]
  similarArtists?: string[]
  /** From 0 to 100. */
  popularity?: number
  link?: string
  /** A web address, or a path relative to the API's address. So are `artwork` and `thumbnail`. */
  preview?: string
  artwork?: string
  thumbnail?: string
  /** Stands for the sound of the song's file, whatever its tags say. */
  audioHash?: string
  /** Where the operator wants the preview to start. */
  previewStartMs?: number
  /** By chart id. An import replaces every chart that it names. */
  ranks?: Record<string, number>
  /** By chart id. It orders the songs that share a rank, which otherwise keep the order of their rows. */
  tiebreaks?: Record<string, number>
}

export interface SourceTools {
  /** The import's transaction. */
  db: Database
  media: MediaBatch
  /** Dooms the import. The source reads on, so that one run reports every fault. */
  refuse: (place: string, cause: string) => void
  /** Tells the operator of something that doesn't stop the import. */
  note: (message: string) => void
  /** Says how far a long step has come. It is called more often than anyone could read. */
  progress: (message: string) => void
}

export type Source = (tools: SourceTools) => Iterable<ImportRow> | AsyncIterable<ImportRow>
