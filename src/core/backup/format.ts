import { z } from 'zod'
import { HISTORY_LENGTH } from '@/config/limits'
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
export const fitsOneValue = (value: unknown): boolean => new TextEncoder().encode(JSON.stringify(value)).length <= MAX_VALUE_BYTES

/** An imported file stays on its device, so what names one would be of no use on another. */
export const isPortable = ({ songId, snapshot }: { songId: string, snapshot: Song }): boolean => snapshot.source === 'catalog' && snapshot.id === songId

export const backupReactionSchema = reactionSchema.refine(isPortable)

const playlistOrderSchema = z.object({ playlistId: z.string().min(1), songIds: z.array(songSchema.shape.id) }).refine(fitsOneValue)

export const backupSchema = z.object({
  app: z.literal(APP_MARK),
  backupVersion: z.literal(BACKUP_VERSION),
  createdAt: z.iso.datetime(),
  hiddenArtists: z.array(songSchema.shape.artist),
  history: z.array(playEventSchema.refine(isPortable)).max(HISTORY_LENGTH),
  playlistOrders: z.array(playlistOrderSchema),
  reactions: z.array(backupReactionSchema),
})

export type Backup = z.infer<typeof backupSchema>
