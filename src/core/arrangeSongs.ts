import { lruMemoize } from '@reduxjs/toolkit'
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

/** How many songs have each of the catalog's names for a genre. There are far fewer names than songs. */
const countGenreNames = lruMemoize((entries: readonly Entry[]): Map<string, number> => {
  const counts = new Map<string, number>()
  for (const { snapshot: { genre } } of entries) {
    if (genre) counts.set(genre, (counts.get(genre) ?? 0) + 1)
  }
  return counts
})

/** The genres of these songs as Discover names them, the commonest first. "Indie Rock" is both Indie and Rock. */
export function listGenres (entries: readonly Entry[]): Genre[] {
  const genres = new Map<string, Genre & { count: number }>()
  for (const [name, count] of countGenreNames(entries)) {
    for (const genre of genresOf(name)) {
      genres.set(genre.id, { ...genre, count: count + (genres.get(genre.id)?.count ?? 0) })
    }
  }
  return [...genres.values()].sort((a, b) => b.count - a.count || compareText(a.id, b.id))
}

export function filterByGenre<Item extends Entry> (entries: readonly Item[], genreId?: string): readonly Item[] {
  if (genreId === undefined) return entries
  const isOfGenre = (name: string) => genresOf(name).some(genre => genre.id === genreId)
  const names = new Set<string | undefined>([...countGenreNames(entries).keys()].filter(isOfGenre))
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
