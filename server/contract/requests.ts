import { z } from 'zod'
import { CATALOG_FEEDS } from '@/config/feeds'
import { GENRE_IDS } from '@/config/genres'
import { type FeedKind, feedKindSchema } from '@/types/feed'
import { songSchema, storefrontSchema } from '@/types/song'

export const API_LIMITS = { pageSize: 25, offset: 100_000_000, term: 200, searchResults: 50, ids: 25, name: 60 } as const

/** Relative to the API's address, which may have a path of its own. */
export const PATHS = { feeds: 'v1/feeds', search: 'v1/search', songs: 'v1/songs', media: 'v1/media' } as const

/** A tag, or the id of a chart. */
export const nameSchema = z.string().max(API_LIMITS.name).regex(/^[\p{L}\p{M}\p{N}_-]+$/u)

// PostgreSQL's text can't hold U+0000.
const storable = z.refine<string>(text => !text.includes('\0'), 'Invalid character')
const storefront = storefrontSchema.describe("The listener's region. A song that isn't offered there comes without a preview.")

const isName = (text: string): boolean => nameSchema.safeParse(text).success

const IS_QUERY: Record<FeedKind, (query: string) => boolean> = {
  chart: isName,
  genre: query => GENRE_IDS.some(id => query === id),
  fresh: query => CATALOG_FEEDS.some(feed => feed.kind === 'fresh' && feed.query === query) ||
    GENRE_IDS.some(id => query === `genre:${id}`) ||
    (query.startsWith('tag:') && isName(query.slice('tag:'.length))),
}

export const feedParamsSchema = z.object({
  kind: feedKindSchema,
  query: z.string().max(100).describe('A chart id, a genre id, or for `fresh` one of `all`, `genre:<id>`, `tag:<tag>` and `storefront:<XX>`.'),
}).refine(({ kind, query }) => IS_QUERY[kind](query), { path: ['query'], error: 'No such feed' })

export const feedQuerySchema = z.object({
  storefront,
  offset: z.coerce.number().int().min(0).max(API_LIMITS.offset).default(0),
})

export type FeedRequest = z.infer<typeof feedParamsSchema> & z.infer<typeof feedQuerySchema>

export const searchQuerySchema = z.object({
  storefront,
  term: z.string().trim().min(1).max(API_LIMITS.term).check(storable),
})

export const songIdSchema = songSchema.shape.id.check(storable)

export const songsQuerySchema = z.object({
  storefront,
  id: z.preprocess(ids => typeof ids === 'string' ? [ids] : ids, z.array(songIdSchema).min(1).max(API_LIMITS.ids)),
})
