import { z } from 'zod'
import { songSchema } from './song'

export const reactionSchema = z.object({
  songId: z.string(),
  kind: z.enum(['like', 'skip']),
  at: z.iso.datetime(),
  feedId: z.string().max(100),
  snapshot: songSchema,
  /** A like's place in Liked. It comes from a counter, so a changed clock can't reorder the list. */
  order: z.int().nonnegative().optional(),
})

export type Reaction = z.infer<typeof reactionSchema>
export type ReactionKind = Reaction['kind']

export const likedEntrySchema = z.object({ order: z.int(), song: songSchema })

/** Parts of Liked by page number. The highest page is the newest, and so is each page's first entry. */
export type LikedPages = Record<number, Array<z.infer<typeof likedEntrySchema>>>

/** How many reactions stand for one recording, artist or genre. */
export interface Tally {
  likes: number
  skips: number
}
