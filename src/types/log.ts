import { z } from 'zod'

export const logEntrySchema = z.object({
  at: z.iso.datetime(),
  /** What the app was doing. */
  activity: z.string(),
  /** The types, codes and stack frames of the error and its causes. */
  trace: z.string(),
  /** How often it has happened. `at` is the last time. */
  times: z.int().positive(),
})

export type LogEntry = z.infer<typeof logEntrySchema>

/** Unexpected errors, kept on the device until a listener shares them. */
export interface Log {
  /** `activity` is a fixed phrase, such as "saving the queue". It never names a song or a search term. */
  error: (activity: string, error: unknown) => void
  /** Oldest first. */
  read: () => Promise<LogEntry[]>
}
