import type { Artist, ArtistPage } from '@/types/music'
import type { Song } from '@/types/song'
import { artistChoices, artistKey, wholeArtists } from '../matching/artists'
import { uniqueRecordings } from '../matching/recordings'
import { playableEdition } from './editions'

export const ARTIST_PAGE_SIZE = 100
const SIMILAR_ARTISTS = 12
const SONGS_OF_A_SIMILAR_ARTIST = 5

/** Both reads put the most popular songs first. */
export interface ArtistStore {
  /** The songs that credit an artist, as `creditsAnyOf` decides it. */
  readSongsBy: (name: string, offset: number, limit: number) => Promise<Song[]>
  /** The songs that name an artist among their similar artists. */
  readSongsCiting: (name: string, limit: number) => Promise<Song[]>
}

function toArtist (name: string, songs: Song[]): Artist {
  const spelling = songs.flatMap(artistChoices).find(choice => artistKey(choice) === artistKey(name))
  return { name: spelling ?? name, songs: uniqueRecordings(songs.map(song => playableEdition(song, songs))) }
}

function mostNamedFirst (names: string[]): string[] {
  const counts = new Map<string, { name: string, count: number }>()
  for (const name of names) {
    const key = artistKey(name)
    counts.set(key, { name, count: (counts.get(key)?.count ?? 0) + 1 })
  }
  return [...counts.values()].sort((a, b) => b.count - a.count).map(({ name }) => name)
}

/** Those whom the artist's songs name, and those whose songs name the artist. */
async function readSimilar (store: ArtistStore, artist: Artist): Promise<Artist[]> {
  const citing = await store.readSongsCiting(artist.name, ARTIST_PAGE_SIZE)
  const named = [
    ...artist.songs.flatMap(song => song.similarArtists ?? []),
    ...new Set(citing.flatMap(song => wholeArtists(song).slice(0, 1))),
  ]
  // More than are wanted, since the catalog may have no songs by some of them.
  const candidates = mostNamedFirst(named)
    .filter(name => artistKey(name) !== artistKey(artist.name))
    .slice(0, 2 * SIMILAR_ARTISTS)
  const similar = await Promise.all(candidates.map(async name =>
    toArtist(name, await store.readSongsBy(name, 0, SONGS_OF_A_SIMILAR_ARTIST))))
  return similar.filter(({ songs }) => songs.length > 0).slice(0, SIMILAR_ARTISTS)
}

/** Answers `fetchArtist`. */
export async function readArtistPage (store: ArtistStore, name: string, offset = 0): Promise<ArtistPage> {
  const songs = await store.readSongsBy(name, offset, ARTIST_PAGE_SIZE + 1)
  const artist = toArtist(name, songs.slice(0, ARTIST_PAGE_SIZE))
  return {
    ...artist,
    nextOffset: songs.length > ARTIST_PAGE_SIZE ? offset + ARTIST_PAGE_SIZE : undefined,
    similar: offset === 0 ? await readSimilar(store, artist) : [],
  }
}
