import { feeds as labels } from '@/lang/en/feeds'
import type { Feed, FeedKind } from '@/types/feed'
import { GENRE_IDS, type GenreId } from './genres'

/** A feed before the listener's region is known. */
export interface FeedDefinition extends Omit<Feed, 'storefront'> {
  /** Its cards are picked on the device from the catalog's feeds, so it has no query of its own. */
  isMix?: boolean
}

const define = (kind: FeedKind, name: string, label: string, query: string): FeedDefinition =>
  ({ id: `${kind}-${name}`, kind, label, query, refreshHours: 24 })

const FRESH_GENRES: GenreId[] = ['pop', 'electronic', 'indie', 'k-pop', 'bollywood', 'punjabi', 'hindi-pop', 'regional-indian']

export const FIRST_FEED = define('fresh', 'all', labels.allNew, 'all')

/** The feeds that the catalog serves. */
export const CATALOG_FEEDS: readonly FeedDefinition[] = [
  FIRST_FEED,
  define('fresh', 'australia', labels.australia, 'tag:australian'),
  ...FRESH_GENRES.map(genre => define('fresh', genre, labels.genres[genre], `genre:${genre}`)),
  define('fresh', 'store-au', labels.australianStore, 'storefront:AU'),
  define('fresh', 'store-in', labels.indianStore, 'storefront:IN'),
  define('chart', 'global', labels.globalChart, 'global'),
  define('chart', 'au', labels.australianChart, 'au'),
  define('chart', 'in', labels.indianChart, 'in'),
  ...GENRE_IDS.map(genre => define('genre', genre, labels.genres[genre], genre)),
]

export const FOR_YOU: FeedDefinition = { ...define('fresh', 'for-you', labels.forYou, ''), isMix: true }

export const MORE_LIKE_THIS: FeedDefinition = { ...FOR_YOU, id: 'more-like-this', label: labels.moreLikeThis }

export const FOR_YOU_SOURCES = CATALOG_FEEDS
  .filter(feed => feed === FIRST_FEED || feed.kind === 'genre' || feed.query === 'global')
