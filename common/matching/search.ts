import type { Song } from '@/types/song'
import { readCredit, splitNames } from './credits'
import { oncePerItem } from './oncePerItem'
import { type Recording, uniqueRecordings } from './recordings'
import { readQuery } from './searchQuery'
import { searchWords } from './searchText'

/** Stands between a song's fields, so that a match never runs from one into the next. */
export const FIELD_BREAK = '\n'

/** Has a space before each word. */
const searchTextOf = (fields: readonly (string | undefined)[]): string =>
  fields.map(field => ` ${searchWords(field ?? '').join(' ')}`).join(FIELD_BREAK)

export interface Search<Item> {
  /** Does the costly part ahead of the first keystroke. Call it as each page of a long list arrives. */
  prepare: (items: readonly Item[]) => void
  /** The items that match, in the order that they had. */
  filter: <Found extends Item>(items: readonly Found[], query: string) => readonly Found[]
}

export function createSearch<Item extends object> (fieldsOf: (item: Item) => (string | undefined)[]): Search<Item> {
  const textOf = oncePerItem((item: Item) => searchTextOf(fieldsOf(item)))
  return {
    prepare (items) {
      items.forEach(textOf)
    },
    filter (items, query) {
      const patterns = readQuery(query).map(({ pattern }) => new RegExp(pattern))
      return patterns.reduce((found, pattern) => found.filter(item => pattern.test(textOf(item))), items)
    },
  }
}

export const songSearch = createSearch<Recording>(({ title, artist }) => [title, artist])

/** The names that a query may aim at, each with a space around every word. */
const namesOf = oncePerItem((song: Recording): string[] => {
  const { title, credit } = readCredit(song)
  const others = [song.title, ...song.artists ?? splitNames(credit)].filter(name => name !== title && name !== credit)
  const [titleWords, creditWords, ...rest] = [title, credit, ...others].map(name => searchWords(name).join(' '))
  const both = [`${titleWords} ${creditWords}`, `${creditWords} ${titleWords}`]
  return [titleWords, creditWords, ...both, ...rest].map(words => ` ${words} `)
})

/** A whole name comes first. Then whole words come before a half-typed one, and a name's start before its middle. */
function distance (song: Recording, query: string[]): number {
  const names = namesOf(song)
  const letters = query.join('')
  const phrase = ` ${query.join(' ')} `
  if (names.some(name => name.replaceAll(' ', '') === letters)) return 0
  if (names.some(name => name.startsWith(phrase))) return 1
  if (names.some(name => name.includes(phrase))) return 2
  return names.some(name => name.startsWith(phrase.trimEnd())) ? 3 : 4
}

type Result = Recording & Pick<Song, 'popularity' | 'previewUrl'>

const byAppeal = (a: Result, b: Result): number =>
  Number(!a.previewUrl) - Number(!b.previewUrl) || (b.popularity ?? 0) - (a.popularity ?? 0)

/** The results of a catalog search, with one song a recording. Among equally close ones, a playable hit comes first. */
export function bestMatches<Item extends Result> (songs: readonly Item[], query: string, limit: number): Item[] {
  const words = searchWords(query)
  if (words.length === 0) return []
  const ranked = songSearch.filter(songs, query)
    .map(song => ({ song, distance: distance(song, words) }))
    .sort((a, b) => a.distance - b.distance || byAppeal(a.song, b.song))
  return uniqueRecordings(ranked.map(({ song }) => song)).slice(0, limit)
}
