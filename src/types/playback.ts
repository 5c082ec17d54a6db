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
  z.object({ kind: z.enum(['playlist', 'localAlbum', 'localArtist', 'mix']), id: z.string(), name: z.string() }),
])

/** The list that a queue was taken from. */
export type ListOrigin = z.infer<typeof listOriginSchema>

export const repeatModeSchema = z.enum(['off', 'all', 'one'])

export type RepeatMode = z.infer<typeof repeatModeSchema>

export type PlaybackStatus =
  | 'loading'
  | 'playing'
  | 'paused'
  | 'ended'
  /** The source failed twice. */
  | 'failed'
  /** The song has nothing to play in this region. */
  | 'unavailable'
  /** A catalog song that starts once the connection is back. */
  | 'waiting'

export interface Progress {
  positionMs: number
  /** 0 until the player knows it. */
  durationMs: number
}

/** The time at which the music stops, or the end of the song. */
export type SleepTimer = { endsAt: number } | 'endOfSong'
