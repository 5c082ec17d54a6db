import { z } from 'zod'

export const audioFormatSchema = z.enum(['mp3', 'wav', 'm4a'])

export type AudioFormat = z.infer<typeof audioFormatSchema>

export const localTrackSchema = z.object({
  id: z.string(),
  /** Relative to the documents folder, which moves when the app is updated. So is `coverUri`. */
  fileUri: z.string(),
  coverUri: z.string().optional(),
  originalName: z.string(),
  displayName: z.string(),
  artist: z.string().optional(),
  format: audioFormatSchema,
  sizeBytes: z.int().positive(),
  durationMs: z.number().positive().optional(),
  importedAt: z.iso.datetime(),
})

export type LocalTrack = z.infer<typeof localTrackSchema>

/** Stored in a track's place while its files are being copied in or deleted, so that a kill leaves none of them unaccounted for. */
export const UNSETTLED = 'unsettled'

export const storedTrackSchema = z.union([localTrackSchema, z.literal(UNSETTLED)])

export type ImportOutcome = 'imported' | 'unsupported' | 'tooLarge' | 'duplicate' | 'noSpace' | 'unreadable' | 'cancelled'

export interface ImportResult {
  name: string
  outcome: ImportOutcome
}

export interface ImportBatch {
  /** Every picked file, in order. */
  names: string[]
  results: ImportResult[]
  isCancelled: boolean
}
