import type { MediaBatch } from './mediaBatch'

export const MAX_DURATION_MS = 24 * 60 * 60 * 1000

/** One song as a source gives it. A field that is left out keeps what the catalog has. */
export interface ImportRow {
  id: string
  title: string
  artist: string
  album?: string
  genres?: string[]
  tags?: string[]
  /** YYYY-MM-DD. */
  releaseDate?: string
  durationMs?: number
  isrc?: string
  /** An empty list means everywhere. */
  storefronts?: string[]
  similarArtists?: string[]
  /** A web address, or a path relative to the API's address. So is `artwork`. */
  preview?: string
  artwork?: string
  /** By chart id. An import replaces every chart that it names. */
  ranks?: Record<string, number>
}

export interface SourceTools {
  media: MediaBatch
  /** Dooms the import. The source reads on, so that one run reports every fault. */
  refuse: (place: string, cause: string) => void
  /** Tells the operator of something that doesn't stop the import. */
  note: (message: string) => void
}

export type Source = (tools: SourceTools) => Iterable<ImportRow> | AsyncIterable<ImportRow>
