import { z } from 'zod'
import type { PickReason } from './recommendation'
import { type Song, songSchema } from './song'

export const feedKindSchema = z.enum(['fresh', 'chart', 'genre'])

export type FeedKind = z.infer<typeof feedKindSchema>

/** A feed before the listener's region is known. */
export const feedDefinitionSchema = z.object({
  id: z.string().min(1),
  kind: feedKindSchema,
  label: z.string().min(1),
  /** A chart id, a genre id, or for Fresh Finds one of `all`, `genre:<id>`, `tag:<tag>` and `storefront:<XX>`. */
  query: z.string(),
  refreshHours: z.number().positive(),
})

export type FeedDefinition = z.infer<typeof feedDefinitionSchema>

export interface Feed extends FeedDefinition {
  /** The listener's region, which decides what can be previewed. */
  storefront: string
}

export const TOP_OF_FEED = ''

export const feedCursorSchema = z.object({
  feedId: z.string(),
  /** As the catalog gave it. Stored format 1 had a count here, which means nothing in a catalog that has changed. */
  offset: z.string().catch(TOP_OF_FEED),
  hasMore: z.boolean().default(true),
  lastFetchedAt: z.iso.datetime(),
  /** Whole songs rather than ids, so that a relaunch shows cards without a request. */
  queue: z.array(songSchema),
  /** Songs that left the deck with no reaction, and wait to be offered again. */
  passed: z.array(songSchema).default([]),
  /** More were passed than are kept, and only reading the feed again can find them. */
  hasMorePassed: z.boolean().default(false),
  /** The queued songs that joined the feed after the listener had read past their place. */
  newIds: z.array(z.string()).default([]),
  /** Fetches in a row that found nothing more. */
  emptyFetches: z.int().nonnegative(),
})

export type FeedCursor = z.infer<typeof feedCursorSchema>

export interface Card {
  song: Song
  reason?: PickReason
}
