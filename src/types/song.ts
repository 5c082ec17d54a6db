import { z } from 'zod'

/** These bounds keep every stored value that holds songs small. */
export const SONG_LIMITS = { id: 200, text: 500, url: 2000, artists: 20, similarArtists: 10 } as const

const text = z.string().trim().min(1).max(SONG_LIMITS.text)
const url = z.string().min(1).max(SONG_LIMITS.url)

/** A bad optional field costs the song that field and nothing more. */
const lenient = <T extends z.ZodType>(schema: T) => schema.optional().catch(undefined)

export const storefrontSchema = z.string().regex(/^[A-Z]{2}$/)

export const songSchema = z.object({
  /** A catalog id, or `local:<uuid>`. */
  id: z.string().min(1).max(SONG_LIMITS.id),
  title: text,
  /** The credit as it is shown, such as "A & B feat. C". */
  artist: text,
  /** Each artist of the credit, the main one first, where the catalog or the tags list them. */
  artists: lenient(z.array(text).min(1).max(SONG_LIMITS.artists)),
  album: lenient(text),
  genre: lenient(text),
  /** For a local song, a path below the documents folder, which moves when the app is updated. */
  artworkUrl: lenient(url),
  /** A small copy of the artwork, for rows. */
  thumbnailUrl: lenient(url),
  previewUrl: lenient(url),
  /** A web page that has the whole song. */
  link: lenient(url.regex(/^https?:\/\/\S+$/i)),
  /** A year, a year and month, or a full ISO date. */
  releaseDate: lenient(z.string().regex(/^\d{4}(-\d\d){0,2}$/)),
  /** Its place in the chart that it was read from. */
  chartRank: lenient(z.int().positive()),
  /** On a log scale, as streaming services give it. */
  popularity: lenient(z.number().min(0).max(100)),
  /** Set on a stored song that the catalog has dropped. */
  isRemoved: lenient(z.literal(true)),
  durationMs: lenient(z.number().positive()),
  isrc: lenient(z.string().regex(/^[A-Z0-9]{12}$/)),
  similarArtists: lenient(z.array(text).max(SONG_LIMITS.similarArtists)),
  source: z.enum(['catalog', 'local']),
  storefront: storefrontSchema,
})

export type Song = z.infer<typeof songSchema>
