import { z } from 'zod'
import { repeatModeSchema } from './playback'

export const preferencesSchema = z.object({
  isOnboarded: z.boolean(),
  feedId: z.string(),
  repeat: repeatModeSchema,
  offlineSort: z.enum(['date', 'name']),
})

export type Preferences = z.infer<typeof preferencesSchema>
