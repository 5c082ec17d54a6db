import { z } from 'zod'

/** These bounds keep every stored value that holds songs small. */
export const SONG_LIMITS = { id: 200, text: 500, url: 2000, similarArtists: 10 } as const

const text = z.string().trim().min(1).max(SONG_LIMITS.text)
const url = z.string().min(1).max(SONG_LIMITS.url)

/** A bad optional field costs the song that field and nothing more. */
const lenient = <T extends z.ZodType>(schema: T) => schema.optional().catch(undefined)

export const storefrontSchema = z.string().regex(/^[A-Z]{2}$/)

export const songSchema = z.object({
  /** A catalog id, or `local:<uuid>`. */
  id: z.string().min(1).max(SONG_LIMITS.id),
  title: text,
  artist: text,
  album: lenient(text),
  genre: lenient(text),
  /** For a local song, a path below the documents folder, which moves when the app is updated. */
  artworkUrl: lenient(url),
  previewUrl: lenient(url),
  durationMs: lenient(z.number().positive()),
  isrc: lenient(z.string().regex(/^[A-Z0-9]{12}$/)),
  similarArtists: lenient(z.array(text).max(SONG_LIMITS.similarArtists)),
  source: z.enum(['catalog', 'local']),
  storefront: storefrontSchema,
})

export type Song = z.infer<typeof songSchema>
