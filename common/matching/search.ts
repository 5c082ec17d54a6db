import { artistChoices } from './artists'
import { readCredit } from './credits'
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

/** A whole title or artist comes first, then one that starts with the query, then one that holds it, then the rest. */
function distance (song: Recording, query: string[]): number {
  const { title, credit } = readCredit(song)
  const names = [title, `${title} ${credit}`, `${credit} ${title}`, song.title, ...artistChoices(song)].map(searchWords)
  const letters = query.join('')
  const phrase = ` ${query.join(' ')} `
  if (names.some(name => name.join('') === letters)) return 0
  const texts = names.map(name => ` ${name.join(' ')} `)
  if (texts.some(text => text.startsWith(phrase))) return 1
  if (texts.some(text => text.includes(phrase))) return 2
  return texts.some(text => text.startsWith(phrase.trimEnd())) ? 3 : 4
}

/** The results of a catalog search: the closest first, the more popular among equals, and one song a recording. */
export function bestMatches<Item extends Recording & { popularity?: number }> (
  songs: readonly Item[],
  query: string,
  limit: number
): Item[] {
  const words = searchWords(query)
  if (words.length === 0) return []
  const ranked = songSearch.filter(songs, query)
    .map(song => ({ song, distance: distance(song, words) }))
    .sort((a, b) => a.distance - b.distance || (b.song.popularity ?? 0) - (a.song.popularity ?? 0))
  return uniqueRecordings(ranked.map(({ song }) => song)).slice(0, limit)
}
