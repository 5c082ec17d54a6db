import { z } from 'zod'
import { songSchema } from '@/types/song'

const catalogSongSchema = songSchema.extend({ source: z.literal('catalog') })
  .describe("`previewUrl` and `artworkUrl` are absolute, or relative to the API's address.")

const listOf = <Entry extends z.ZodType>(entry: Entry) => z.object({ songs: z.array(entry) })

export const songListSchema = listOf(catalogSongSchema)

export type SongList = z.infer<typeof songListSchema>
export type CatalogSong = z.infer<typeof catalogSongSchema>

/** The same list as a client reads it: a malformed entry keeps its place, so that offsets stay right. */
export const receivedListSchema = listOf(catalogSongSchema.nullable().catch(null))

export const healthSchema = z.object({ status: z.literal('ok') })

export const failureSchema = z.object({ message: z.string() })
