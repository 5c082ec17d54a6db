import { parseISO } from 'date-fns/parseISO'
import { z } from 'zod'
import { mixSchema } from '@/types/mix'
import { playEventSchema } from '@/types/playback'
import { reactionSchema } from '@/types/reaction'
import { type Song, songSchema } from '@/types/song'

// Every later release must restore this: see docs/backup.md before changing a line.

export const APP_MARK = 'Riffdeck'
export const BACKUP_VERSION = 1

/** Inclusive. It binds the writer too, so that no backup is too large to restore. */
export const MAX_BACKUP_BYTES = 256 * 1024 * 1024

const MAX_VALUE_BYTES = 1024 * 1024

/** Android stores a larger value without complaint, and then can't read it back. */
export const fitsOneValue = (value: unknown): boolean =>
  new TextEncoder().encode(JSON.stringify(value)).length <= MAX_VALUE_BYTES

/** An imported file stays on its device, so what names one would be of no use on another. */
export const isPortable = ({ songId, snapshot }: { songId: string, snapshot: Song }): boolean =>
  snapshot.source === 'catalog' && snapshot.id === songId

/** Any spelling of ISO 8601, such as one with an offset, becomes UTC. */
const time = z.union([
  z.iso.datetime(),
  z.string().transform(text => parseISO(text.trim().toUpperCase()).toJSON()).pipe(z.iso.datetime()),
])

/** One of a fixed set of words, in any case and with any spaces around it. */
const word = <Word extends string>(words: z.ZodType<Word, Word>) => z.string().trim().toLowerCase().pipe(words)

const snapshot = songSchema.extend({
  source: word(songSchema.shape.source),
  durationMs: z.coerce.number().positive().optional().catch(undefined),
})

/** A reaction that lacks its feed or its order is still worth having. */
const reaction = reactionSchema.extend({
  kind: word(reactionSchema.shape.kind),
  at: time,
  snapshot,
  order: z.coerce.number().catch(0).default(0),
})

/** What one entry of each list must be. */
export const ENTRY_SCHEMAS = {
  hiddenArtists: songSchema.shape.artist,
  history: playEventSchema.extend({ at: time, mode: word(playEventSchema.shape.mode), snapshot }).refine(isPortable),
  playlistOrders: z.object({ playlistId: songSchema.shape.id, songIds: z.array(songSchema.shape.id) })
    .refine(fitsOneValue),
  mixes: mixSchema.extend({ createdAt: time }).refine(fitsOneValue),
  reactions: reaction.refine(isPortable),
}

export type BackupList = keyof typeof ENTRY_SCHEMAS

export type Backup = { [List in BackupList]: Array<z.infer<typeof ENTRY_SCHEMAS[List]>> }
