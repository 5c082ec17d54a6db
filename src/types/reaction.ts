import { z } from 'zod'
import { songSchema } from './song'

export const REACTION_KINDS = ['like', 'skip'] as const

export type ReactionKind = typeof REACTION_KINDS[number]

const count = z.int().nonnegative()

/** A reaction as it is made, before it has a place among the others. */
export const newReactionSchema = z.object({
  songId: z.string(),
  kind: z.enum(REACTION_KINDS),
  at: z.iso.datetime(),
  feedId: z.string().max(100).catch(''),
  snapshot: songSchema,
})

export type NewReaction = z.infer<typeof newReactionSchema>

/** `order` is its place among those of its kind. It comes from a counter, so a changed clock can't reorder Liked. */
export const reactionSchema = newReactionSchema.extend({ order: count })

export type Reaction = z.infer<typeof reactionSchema>

/** What one edit did. A reaction whose song took newer details is in both lists. */
export interface ReactionChange {
  removed: Reaction[]
  added: Reaction[]
}

/** A swipe rewrites its page, so pages are small. This is part of the stored format. */
export const REACTIONS_PER_PAGE = 16

export const pageOf = (order: number): number => Math.floor(order / REACTIONS_PER_PAGE)

/** Parts of Liked by page number. The highest page is the newest, and so is each page's first entry. */
export type LikedPages = Record<number, Reaction[]>

export interface Tally {
  likes: number
  skips: number
}

const collectionHeadSchema = z.object({
  /** Part of every key of the collection, so that a new number puts another collection in its place. */
  generation: count,
  count,
  nextOrder: count,
  /** Some of its reactions are still in the rows of format 1. */
  hasFormat1Rows: z.literal(true).optional(),
})

export type CollectionHead = z.infer<typeof collectionHeadSchema>

/** Says where the likes and the skips are, and what work a relaunch must take up. */
export const reactionsHeadSchema = z.object({
  like: collectionHeadSchema,
  skip: collectionHeadSchema,
  needsRebuild: z.boolean(),
  needsTidying: z.boolean(),
})

export type ReactionsHead = z.infer<typeof reactionsHeadSchema>
