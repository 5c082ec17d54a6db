import { z } from 'zod'
import { SONG_LIMITS } from './song'

/** The mix that hearts fill. It can't be renamed or deleted. */
export const FAVOURITES_ID = 'favourites'

export const mixSchema = z.object({
  id: z.string().min(1).max(SONG_LIMITS.id),
  name: z.string().min(1).max(SONG_LIMITS.text),
  createdAt: z.iso.datetime(),
  /** In play order. A mix names files, not track ids, so it finds its tracks again after a new import. */
  fileKeys: z.array(z.string().max(SONG_LIMITS.id)),
})

export type Mix = z.infer<typeof mixSchema>
