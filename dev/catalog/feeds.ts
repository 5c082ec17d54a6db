import type { GenreId } from '@/config/genres'
import type { Feed } from '@/types/feed'
import type { Entry } from './entry'

const CHART_LENGTH = 200
const HOME_ADVANTAGE = 20
/** The standing that earns a song a place among a storefront's picks. */
const PICKED_FROM = 68

const INDIAN_GENRES: GenreId[] = ['bollywood', 'punjabi', 'hindi-pop', 'regional-indian']

const IS_LOCAL: Record<string, (entry: Entry) => boolean> = {
  AU: entry => entry.tags.includes('australian'),
  IN: entry => INDIAN_GENRES.includes(entry.genre),
  GLOBAL: () => false,
}

const standing = (entry: Entry, region: string): number => entry.popularity + (IS_LOCAL[region]?.(entry) ? HOME_ADVANTAGE : 0)

const ranked = (entries: readonly Entry[], region: string): Entry[] => [...entries].sort((a, b) => standing(b, region) - standing(a, region))

function isFreshFind (entry: Entry, [filter, value = '']: string[]): boolean {
  switch (filter) {
    case 'genre': return entry.genre === value
    case 'tag': return entry.tags.includes(value)
    case 'storefront': return standing(entry, value) >= PICKED_FROM
    default: return filter === 'all'
  }
}

/** A whole feed in its order, from a catalog that is newest first. An unknown feed is empty. */
export function selectFeed (catalog: readonly Entry[], { kind, query }: Pick<Feed, 'kind' | 'query'>): Entry[] {
  switch (kind) {
    case 'fresh': {
      const filter = query.split(':')
      return catalog.filter(entry => isFreshFind(entry, filter))
    }
    case 'chart': {
      const region = query.toUpperCase()
      return region in IS_LOCAL ? ranked(catalog, region).slice(0, CHART_LENGTH) : []
    }
    case 'genre':
      return ranked(catalog.filter(entry => entry.genre === query), 'GLOBAL')
  }
}
