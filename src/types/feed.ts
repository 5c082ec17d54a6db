import { z } from 'zod'
import { type Song, songSchema } from './song'

export const feedKindSchema = z.enum(['fresh', 'chart', 'genre'])

export type FeedKind = z.infer<typeof feedKindSchema>

export interface Feed {
  id: string
  kind: FeedKind
  label: string
  /** The listener's region, which decides what can be previewed. */
  storefront: string
  /** A chart id, a genre id, or for Fresh Finds one of `all`, `genre:<id>`, `tag:<tag>` and `storefront:<XX>`. */
  query: string
  refreshHours: number
}

export const feedCursorSchema = z.object({
  feedId: z.string(),
  offset: z.int().nonnegative(),
  lastFetchedAt: z.iso.datetime(),
  /** Whole songs rather than ids, so that a relaunch shows cards without a request. */
  queue: z.array(songSchema),
  /** Songs that left the deck with no reaction, and wait to be offered again. */
  passed: z.array(songSchema).default([]),
  /** Top-ups in a row that brought nothing new. */
  emptyFetches: z.int().nonnegative(),
  /** Entries that refreshes have found. They pushed as many that were already read to beyond `offset`. */
  shiftedBy: z.int().nonnegative(),
  /** An unfinished timed refresh: how far it has read, and whether it must go on to `offset`. */
  refresh: z.object({ offset: z.int().nonnegative(), isThorough: z.boolean() }).optional(),
})

export type FeedCursor = z.infer<typeof feedCursorSchema>

/** Why For You chose a card. */
export type PickReason =
  | { kind: 'artist', artist: string }
  | { kind: 'similar', artist: string }
  | { kind: 'genre', genre: string }
  | { kind: 'explore' }
  | { kind: 'popular' }

export interface Card {
  song: Song
  reason?: PickReason
}
