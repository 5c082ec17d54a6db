import { z } from 'zod'

export const audioFormatSchema = z.enum(['mp3', 'wav', 'm4a'])

export type AudioFormat = z.infer<typeof audioFormatSchema>

const localTrackSchema = z.object({
  id: z.string(),
  /** Relative to the documents folder, which moves when the app is updated. So is `coverUri`. */
  fileUri: z.string(),
  coverUri: z.string().optional(),
  originalName: z.string(),
  displayName: z.string(),
  format: audioFormatSchema,
  /** Set only where it is not the format's usual one. */
  codec: z.string().optional(),
  sizeBytes: z.int().positive(),
  durationMs: z.number().positive().optional(),
  importedAt: z.iso.datetime(),

  /** The `TAGS_VERSION` at which the file's tags were last read. */
  tagsVersion: z.int().optional(),
  artist: z.string().optional(),
  artists: z.array(z.string()).optional(),
  album: z.string().optional(),
  albumArtist: z.string().optional(),
  isCompilation: z.literal(true).optional(),
  discNumber: z.number().optional(),
  trackNumber: z.number().optional(),
  year: z.string().optional(),
  trackGainDb: z.number().optional(),
  albumGainDb: z.number().optional(),
})

export type LocalTrack = z.infer<typeof localTrackSchema>

/** Stored in a track's place while its files are copied in or deleted, so that a kill leaves none unaccounted for. */
export const UNSETTLED = 'unsettled'

export const storedTrackSchema = z.union([localTrackSchema, z.literal(UNSETTLED)])

/** What a listener can change about a track. An empty artist or album means none. */
export type TrackDetails = Record<'name' | 'artist' | 'album', string>

export type ImportOutcome =
  | 'imported' | 'unsupported' | 'tooLarge' | 'duplicate' | 'noSpace' | 'unreadable' | 'cancelled'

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
