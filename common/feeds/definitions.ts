import type { FeedDefinition, FeedKind } from '@/types/feed'
import { type Genre, GENRE_IDS, type GenreId, MAIN_GENRES } from './genres'

const FRESH_GENRES: GenreId[] = [
  'pop', 'electronic', 'indie', 'k-pop', 'bollywood', 'punjabi', 'hindi-pop', 'regional-indian',
]

const define = (kind: FeedKind, name: string, label: string, query = name): FeedDefinition =>
  ({ id: `${kind}-${name}`, kind, label, query, refreshHours: 24 })

export const genreFeed = ({ id, label }: Genre): FeedDefinition => define('genre', id, label)

/** A chart is named by its id: `nz-top-40` is "NZ Top 40". */
export function chartFeed (id: string): FeedDefinition {
  const label = id.replace(/[-_]+/g, ' ').trim()
    .replace(/^[a-z]{2}(?= |$)| [a-z]{2}$|(?<=^| )\p{Ll}/gu, letters => letters.toUpperCase())
  return define('chart', id, label || id)
}

export const ALL_NEW = define('fresh', 'all', 'All New')

/** The feeds whose names and order are the same in every catalog. */
export const STANDARD_FEEDS: readonly FeedDefinition[] = [
  ALL_NEW,
  define('fresh', 'australia', 'Australia', 'tag:australian'),
  ...FRESH_GENRES.map(id => define('fresh', id, MAIN_GENRES[id].label, `genre:${id}`)),
  define('fresh', 'store-au', 'Australian Picks', 'storefront:AU'),
  define('fresh', 'store-in', 'Indian Picks', 'storefront:IN'),
  define('chart', 'global', 'Global'),
  define('chart', 'au', 'Australia'),
  define('chart', 'in', 'India'),
  ...GENRE_IDS.map(id => genreFeed({ id, label: MAIN_GENRES[id].label })),
]

/** Puts the standard feeds first, under their own names, and the others after them by name. */
export function inChipOrder (feeds: readonly FeedDefinition[]): FeedDefinition[] {
  const byId = new Map(feeds.map(feed => [feed.id, feed]))
  const standard = STANDARD_FEEDS.filter(({ id }) => byId.has(id))
  standard.forEach(({ id }) => byId.delete(id))
  return [...standard, ...[...byId.values()].sort((a, b) => a.label.localeCompare(b.label, 'en'))]
}
