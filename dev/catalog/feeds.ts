import type { FeedDefinition } from '@/types/feed'
import { dayOf, entriesOf, listsOf, type SongFacts } from '../../common/feeds/entries'
import type { GenreId } from '../../common/feeds/genres'
import type { Entry } from './entry'

/** A sample song with what an operator would import beside it. */
export interface Listing {
  entry: Entry
  facts: SongFacts
}

export interface PlacedListing extends Listing {
  position: number
}

const DAY_MS = 86_400_000
const RELEASES_A_DAY = 7
const CHART_LENGTH = 200
/** In a region's chart, its own music counts as this much more popular. */
const HOME_ADVANTAGE = 20

const INDIAN_GENRES: GenreId[] = ['bollywood', 'punjabi', 'hindi-pop', 'regional-indian']

const IS_AT_HOME: Record<string, (entry: Entry) => boolean> = {
  global: () => false,
  au: entry => entry.tags.includes('australian'),
  in: entry => INDIAN_GENRES.includes(entry.genre),
}

function rank (catalog: readonly Entry[], isAtHome: (entry: Entry) => boolean): Map<Entry, number> {
  const score = (entry: Entry) => entry.popularity + (isAtHome(entry) ? HOME_ADVANTAGE : 0)
  const chart = [...catalog].sort((a, b) => score(b) - score(a)).slice(0, CHART_LENGTH)
  return new Map(chart.map((entry, index) => [entry, index + 1]))
}

/** Takes a catalog that is newest first, and dates it back from today, so that Fresh Finds is always fresh. */
export function listingsOf (catalog: readonly Entry[], today = dayOf(Date.now())): Listing[] {
  const charts = Object.entries(IS_AT_HOME).map(([id, isAtHome]) => ({ id, ranks: rank(catalog, isAtHome) }))
  return catalog.map((entry, index) => {
    const { genre, tags, popularity, isrc, storefronts } = entry
    const released = new Date((today - Math.floor(index / RELEASES_A_DAY)) * DAY_MS)
    const places = charts.flatMap(({ id, ranks }) => {
      const place = ranks.get(entry)
      return place ? [[id, { rank: place, place }] as const] : []
    })
    const facts = {
      key: index + 1,
      genreIds: [genre],
      releaseDate: released.toISOString().slice(0, 10),
      charts: Object.fromEntries(places),
      tags,
      popularity,
      isrc,
      storefronts,
    }
    return { entry, facts }
  })
}

/** The lists that feeds are read from, each in its order, by the rules that the server follows too. */
export function layOut (listings: readonly Listing[], today = dayOf(Date.now())): Map<string, PlacedListing[]> {
  const lists = new Map<string, PlacedListing[]>()
  for (const listing of listings) {
    for (const { list, position, starts, ends } of entriesOf(listing.facts, today)) {
      if (starts > today || ends <= today) continue
      if (!lists.has(list)) lists.set(list, [])
      lists.get(list)?.push({ ...listing, position })
    }
  }
  lists.forEach(list => list.sort((a, b) => a.position - b.position))
  return lists
}

/** The songs that can be among the first `count` cards of any of these feeds. */
export function firstCards (catalog: readonly Entry[], feeds: readonly FeedDefinition[], count: number): Entry[] {
  const lists = layOut(listingsOf(catalog))
  return feeds.flatMap(listsOf).flatMap(name => lists.get(name)?.slice(0, count) ?? []).map(({ entry }) => entry)
}
