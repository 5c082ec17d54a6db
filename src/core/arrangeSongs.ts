import type { Song } from '@/types/song'
import { compareText, sortKey } from '@/utils/sorting'
import { type Genre, genresOf } from '../../common/feeds/genres'
import { oncePerItem } from '../../common/matching/oncePerItem'
import { createSearch } from '../../common/matching/search'

// Sorting, filtering and searching the songs kept on the device. Each step returns its input when it has nothing to do.

/** A like or a play. Lists of them are newest first. */
interface Entry {
  snapshot: Song
}

export const SONG_ORDERS = ['newest', 'oldest', 'title', 'artist', 'album'] as const

export type SongOrder = typeof SONG_ORDERS[number]

/** No more than the first read of Liked brings. */
const LATEST_ENTRIES = 40

/** Sorts after any text, for a song with no album. */
const LAST = '\uffff'

const sortKeysOf = oncePerItem(({ title, artist, album }: Song) => ({
  title: sortKey(title),
  artist: sortKey(artist),
  album: album === undefined ? LAST : sortKey(album),
}))

/** Songs of one artist or one album stay newest first. */
export function sortEntries<Item extends Entry> (entries: readonly Item[], order: SongOrder): readonly Item[] {
  if (order === 'newest') return entries
  if (order === 'oldest') return [...entries].reverse()
  return entries
    .map(entry => ({ entry, key: sortKeysOf(entry.snapshot)[order] }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ entry }) => entry)
}

/** The catalog's names for these songs' genres. There are far fewer names than songs. */
function genreNames (entries: readonly Entry[]): string[] {
  const names = new Set<string>()
  for (const { snapshot: { genre } } of entries) {
    if (genre) names.add(genre)
  }
  return [...names]
}

/**
 * The genres of these songs as Discover names them, so "Indie Rock" is both Indie and Rock. Those liked most of late
 * come first, which also keeps the order still while older songs are being read.
 */
export function listGenres (entries: readonly Entry[]): Genre[] {
  const lately = entries.slice(0, LATEST_ENTRIES).flatMap(({ snapshot }) => genresOf(snapshot.genre ?? ''))
  const countLately = ({ id }: Genre) => lately.filter(genre => genre.id === id).length
  const genres = new Map(genreNames(entries).flatMap(genresOf).map(genre => [genre.id, genre]))
  return [...genres.values()].sort((a, b) => countLately(b) - countLately(a))
}

export function filterByGenre<Item extends Entry> (entries: readonly Item[], genreId?: string): readonly Item[] {
  if (genreId === undefined) return entries
  const isOfGenre = (name: string) => genresOf(name).some(genre => genre.id === genreId)
  const names = new Set<string | undefined>(genreNames(entries).filter(isOfGenre))
  return entries.filter(entry => names.has(entry.snapshot.genre))
}

const search = createSearch<Entry>(({ snapshot: { title, artist, album, genre } }) => [title, artist, album, genre])

/** By title, artist, album and genre. */
export const searchEntries = search.filter

/** Does the costly part of sorting and searching ahead of time. Call it as each page of a long list arrives. */
export function prepareEntries (entries: readonly Entry[]): void {
  search.prepare(entries)
  for (const { snapshot } of entries) sortKeysOf(snapshot)
}
