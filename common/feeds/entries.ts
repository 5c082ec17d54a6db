import type { Feed } from '@/types/feed'
import { type GenreId, isMainGenre } from './genres'

// A song's place in a feed follows from the song alone, so adding or removing one never moves another.
// The server stores these places. A change to these rules, or to `genresOf`, needs a migration that makes them again.

/** Counted in UTC from 1 January 1970. */
export type Day = number

/** What the feed rules need to know of a song. */
export interface SongFacts {
  /** Counts up from 1 as songs are first added, and settles ties. */
  key: number
  /** The ids of `genresOf`, for each of its genres. */
  genreIds: readonly string[]
  tags?: readonly string[]
  /** A year, a year and month, or a full ISO date. */
  releaseDate?: string
  popularity?: number
  isrc?: string
  /** Where it is on offer. None means everywhere. */
  storefronts?: readonly string[]
  /** The storefronts that the operator picked it for. */
  picks?: readonly string[]
  /** By chart id. Songs can share a rank, and `place` then says which comes first. */
  charts?: Record<string, { rank: number, place: number }>
}

/** A song's place in one ordered list, from the day `starts` until the day before `ends`. */
export interface Entry {
  list: string
  position: number
  starts: Day
  ends: Day
}

const DAY_MS = 86_400_000

/** Takes a time, or a date. A year, or a year and month, stands for its first day. */
export const dayOf = (date: string | number): Day => Math.floor(new Date(date).getTime() / DAY_MS)

const FIRST_DAY = dayOf('0001-01-01')
const LAST_DAY = dayOf('9999-12-31')
export const NEW_RELEASE_DAYS = 28

/** A position holds an order below 2^22 and then a key, which together fill a safe integer. */
const KEYS = 2 ** 31
const SHUFFLE_BITS = 15

const HOME_MUSIC: Record<string, { tag: string, genreIds: GenreId[] }> = {
  AU: { tag: 'australian', genreIds: [] },
  IN: { tag: 'indian', genreIds: ['bollywood', 'punjabi', 'hindi-pop', 'regional-indian'] },
}

/** The lists that a feed is read from. A genre keeps its new releases in a second one, to give them their turn. */
export const listsOf = ({ kind, query }: Pick<Feed, 'kind' | 'query'>): string[] =>
  kind === 'genre' ? [`genre/${query}`, `new/${query}`] : [`${kind}/${query}`]

export const isOnOffer = ({ storefronts }: Pick<SongFacts, 'storefronts'>, storefront: string): boolean =>
  !storefronts?.length || storefronts.includes(storefront)

/** Where the catalog gives none, number 1 in a chart counts as 100, number 10 as 85 and number 100 as 70. */
export function popularityOf ({ popularity, charts }: Pick<SongFacts, 'popularity' | 'charts'>): number | undefined {
  const ranks = Object.values(charts ?? {}).map(({ rank }) => rank)
  if (popularity !== undefined || ranks.length === 0) return popularity
  return Math.max(0, Math.round(100 - 15 * Math.log10(Math.min(...ranks))))
}

/** The storefronts that select a song: it is on offer there, and was picked for, charts in or comes from there. */
function selectingStorefronts (song: SongFacts): string[] {
  return Object.entries(HOME_MUSIC).flatMap(([storefront, home]) => {
    const isPicked = song.picks?.includes(storefront)
    const isCharting = song.charts?.[storefront.toLowerCase()] !== undefined
    const isTagged = song.tags?.includes(home.tag)
    const isRegistered = song.isrc?.startsWith(storefront)
    const hasHomeGenre = home.genreIds.some(id => song.genreIds.includes(id))
    const belongs = [isPicked, isCharting, isTagged, isRegistered, hasHomeGenre].includes(true)
    return belongs && isOnOffer(song, storefront) ? [storefront] : []
  })
}

const positionOf = (song: Pick<SongFacts, 'key'>, order: number): number => order * KEYS + song.key

/** The most popular come first. Equals come in a fixed shuffle, which mixes years and albums. */
export function positionByPopularity (song: Pick<SongFacts, 'key' | 'popularity' | 'charts'>): number {
  const obscurity = 100 - Math.round(popularityOf(song) ?? -1)
  const shuffle = Math.imul(song.key, 0x9e3779b1) >>> (32 - SHUFFLE_BITS)
  return positionOf(song, obscurity * 2 ** SHUFFLE_BITS + shuffle)
}

const entry = (list: string, position: number, starts: Day, ends = LAST_DAY): Entry =>
  ({ list, position, starts, ends })

/** Every place that a song has in a feed, today or later. */
export function entriesOf (song: SongFacts, today: Day): Entry[] {
  const released = song.releaseDate ? dayOf(song.releaseDate) : FIRST_DAY
  const established = released + NEW_RELEASE_DAYS
  const byDate = positionOf(song, LAST_DAY - released)
  const byPopularity = positionByPopularity(song)

  const genreIds = [...new Set(song.genreIds)]
  const charts = Object.entries(song.charts ?? {})
  const newIn = established > today ? genreIds : []
  const freshQueries = [
    'all',
    ...genreIds.filter(isMainGenre).map(id => `genre:${id}`),
    ...(song.tags ?? []).map(tag => `tag:${tag}`),
    ...selectingStorefronts(song).map(storefront => `storefront:${storefront}`),
  ]
  return [
    ...freshQueries.map(query => entry(`fresh/${query}`, byDate, released)),
    ...charts.map(([id, { place }]) => entry(`chart/${id}`, positionOf(song, place), released)),
    ...genreIds.map(id => entry(`genre/${id}`, byPopularity, established)),
    ...newIn.map(id => entry(`new/${id}`, byPopularity, released, established)),
  ]
}
