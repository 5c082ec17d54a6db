import { z } from 'zod'
import { type FeedKind, feedKindSchema } from '@/types/feed'
import { songSchema, storefrontSchema } from '@/types/song'
import { STANDARD_FEEDS } from '../../common/feeds/definitions'
import { isMainGenre, MAX_NAME_LENGTH } from '../../common/feeds/genres'
import { FEED_LIMITS } from '../../common/feeds/page'

export const API_LIMITS = { offset: 100_000_000, term: 200, searchResults: 50, ids: 25, name: MAX_NAME_LENGTH } as const

/** Relative to the API's address, which may have a path of its own. */
export const PATHS = {
  feeds: 'v2/feeds',
  feedsByCount: 'v1/feeds',
  artist: 'v1/artist',
  search: 'v1/search',
  songs: 'v1/songs',
  media: 'v1/media',
} as const

/** A tag, or the id of a chart or a genre. */
export const nameSchema = z.string().max(API_LIMITS.name).regex(/^[\p{L}\p{M}\p{N}_-]+$/u)

// PostgreSQL's text can't hold U+0000.
const storable = z.refine<string>(text => !text.includes('\0'), 'Invalid character')
const countUpTo = (most: number) => z.coerce.number().int().min(0).max(most)

const isName = (text: string): boolean => nameSchema.safeParse(text).success

function isFreshQuery (query: string): boolean {
  if (query.startsWith('tag:')) return isName(query.slice('tag:'.length))
  if (query.startsWith('genre:')) return isMainGenre(query.slice('genre:'.length))
  return STANDARD_FEEDS.some(feed => feed.kind === 'fresh' && feed.query === query)
}

const IS_QUERY: Record<FeedKind, (query: string) => boolean> = { chart: isName, genre: isName, fresh: isFreshQuery }

export const feedParamsSchema = z.object({
  kind: feedKindSchema,
  query: z.string().max(100)
    .describe('A chart id, a genre id, or for `fresh` one of `all`, `genre:<id>`, `tag:<tag>` and `storefront:<XX>`.'),
}).refine(({ kind, query }) => IS_QUERY[kind](query), { path: ['query'], error: 'No such feed' })

export const regionQuerySchema = z.object({
  storefront: storefrontSchema
    .describe("The listener's region. A song that isn't offered there comes without a preview."),
})

export const feedQuerySchema = regionQuerySchema.extend({
  offset: z.string().max(100).default('').describe("An earlier answer's `nextOffset`, or nothing for the feed's top."),
  size: countUpTo(FEED_LIMITS.largestPage).default(FEED_LIMITS.pageSize),
})

export const countedQuerySchema = regionQuerySchema.extend({
  offset: countUpTo(API_LIMITS.offset).default(0).describe('How many songs to pass over.'),
})

export const artistQuerySchema = countedQuerySchema.extend({
  name: songSchema.shape.artist.check(storable),
})

export const searchQuerySchema = regionQuerySchema.extend({
  term: z.string().trim().min(1).max(API_LIMITS.term).check(storable),
})

export const songIdSchema = songSchema.shape.id.check(storable)

export const songsQuerySchema = regionQuerySchema.extend({
  id: z.preprocess(ids => typeof ids === 'string' ? [ids] : ids, z.array(songIdSchema).min(1).max(API_LIMITS.ids)),
})
