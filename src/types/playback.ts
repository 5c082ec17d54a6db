import { z } from 'zod'
import { songSchema } from './song'

const playModeSchema = z.enum(['preview', 'full', 'offline'])

export type PlayMode = z.infer<typeof playModeSchema>

export const playEventSchema = z.object({
  songId: z.string(),
  at: z.iso.datetime(),
  mode: playModeSchema,
  snapshot: songSchema,
})

export type PlayEvent = z.infer<typeof playEventSchema>

/** A row of Recent. `order` counts plays, and so names the row. */
export const historyEntrySchema = playEventSchema.extend({ order: z.int().nonnegative() })

export type HistoryEntry = z.infer<typeof historyEntrySchema>

export const listOriginSchema = z.union([
  z.object({ kind: z.enum(['liked', 'recent', 'library', 'offline', 'search']) }),
  z.object({
    kind: z.enum(['playlist', 'artist', 'localAlbum', 'localArtist', 'mix']),
    id: z.string(),
    name: z.string(),
  }),
])

/** The list that a queue was taken from. */
export type ListOrigin = z.infer<typeof listOriginSchema>

export const queueEntrySchema = z.object({
  /** Unique within its queue. The keys of a list's songs rise in the list's own order. */
  key: z.int().nonnegative(),
  song: songSchema,
  /** The listener queued it, with Play next or Add to queue. */
  isAdded: z.literal(true).optional(),
})

export type QueueEntry = z.infer<typeof queueEntrySchema>

const queueHeadSchema = z.object({
  /** Ties the head to the records that hold the rest of its queue. */
  id: z.string(),
  origin: listOriginSchema.optional(),
  entries: z.array(queueEntrySchema),
  index: z.int().min(-1),
  isShuffled: z.boolean(),
  nextKey: z.int().nonnegative(),
  /** The queue has more entries than these. */
  isPartial: z.boolean(),
})

/** A stored queue's current song and those around it, which is all that a launch waits for. */
export type QueueHead = z.infer<typeof queueHeadSchema>

/** While shuffled, `unshuffled` lists places in `songs` in the list's own order. */
const format1QueueSchema = z.object({
  origin: listOriginSchema,
  songs: z.array(songSchema),
  index: z.int().nonnegative(),
  unshuffled: z.array(z.int().nonnegative()).optional(),
}).transform(({ origin, songs, index, unshuffled }): QueueHead => ({
  id: 'format1',
  origin,
  entries: songs.map((song, place) => ({ key: unshuffled?.indexOf(place) ?? place, song })),
  index,
  isShuffled: unshuffled !== undefined,
  nextKey: songs.length,
  isPartial: false,
}))

export const storedQueueSchema = z.union([queueHeadSchema, format1QueueSchema])

export const storedPositionSchema = z.object({
  songId: z.string(),
  mode: playModeSchema.optional(),
  positionMs: z.number(),
  durationMs: z.number(),
})

export const repeatModeSchema = z.enum(['off', 'all', 'one'])

export type RepeatMode = z.infer<typeof repeatModeSchema>

export interface Progress {
  positionMs: number
  /** 0 until the player knows it. */
  durationMs: number
  /** How far into the song the player has read. */
  bufferedMs?: number
}

/** The time at which the music stops, or the end of the song. */
export type SleepTimer = { endsAt: number } | 'endOfSong'
