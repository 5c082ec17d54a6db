import type { Kysely } from 'kysely'

export interface SongRow {
  /** Counts up in the order that songs were first imported. */
  key: string
  id: string
  title: string
  artist: string
  album: string | null
  /** In the catalog's own spelling. */
  genres: string[]
  tags: string[]
  release_date: string | null
  duration_ms: number | null
  isrc: string | null
  /** Where the song is offered. None means everywhere. */
  storefronts: string[] | null
  similar_artists: string[] | null
  preview: string | null
  artwork: string | null
  search_title: string
  search_artist: string
  search_keys: number[]
}

/** A run of one feed's songs, in order. */
interface FeedBlockRow {
  feed: string
  /** The offset of the block's first song. */
  start: number
  song_keys: string[]
}

export const FEED_BLOCK_SIZE = 100

export type Database = Kysely<{ songs: SongRow, feed_blocks: FeedBlockRow }>
