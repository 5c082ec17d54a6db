import type { Song } from '@/types/song'
import { type GenreId, MAIN_GENRES } from '../../common/feeds/genres'

/** A song as the catalog holds it, before a region and the server's address are known. */
export interface Entry {
  id: string
  title: string
  artist: string
  album: string
  genre: GenreId
  isrc: string
  similarArtists: string[]
  tags: string[]
  /** From 0 to 100, on a log scale. */
  popularity: number
  /** The only regions that offer it, where there is such a limit. */
  storefronts?: string[]
  /** The seed of its music. */
  tune: number
  /** The seed of its artwork. */
  cover: number | undefined
  seconds: number
  previewSeconds: number | undefined
}

/** Turns a path on the dev server into an address. */
export type Locate = (path: string) => string

export const identify = (serial: number): Pick<Entry, 'id' | 'isrc' | 'tune'> =>
  ({ id: `rd${100000 + serial}`, isrc: `ZZRFD${2500000 + serial}`, tune: serial })

export const fullSongPath = ({ genre, tune, seconds }: Entry): string => `media/songs/${genre}/${tune}/${seconds}.wav`

/** A song's link leads to the whole song. One song in four has none. */
export const linkOf = (entry: Entry, locate: Locate): string | undefined =>
  entry.tune % 4 === 3 ? undefined : locate(fullSongPath(entry))

export function mediaOf (entry: Entry, locate: Locate): Pick<Song, 'artworkUrl' | 'previewUrl'> {
  const { genre, tune, cover, previewSeconds } = entry
  const previewPath = `media/previews/${genre}/${tune}/${previewSeconds}.wav`
  return {
    artworkUrl: cover === undefined ? undefined : locate(`media/covers/${cover}.jpg`),
    previewUrl: previewSeconds === undefined ? undefined : locate(previewPath),
  }
}

export function toSong (entry: Entry, storefront: string, locate: Locate): Song {
  const { id, title, artist, album, isrc, similarArtists, popularity } = entry
  const { artworkUrl, previewUrl } = mediaOf(entry, locate)
  const isOffered = entry.storefronts?.includes(storefront) ?? true
  return {
    id,
    title,
    artist,
    album,
    genre: MAIN_GENRES[entry.genre].label,
    artworkUrl,
    previewUrl: isOffered ? previewUrl : undefined,
    link: linkOf(entry, locate),
    popularity,
    durationMs: entry.seconds * 1000,
    isrc,
    similarArtists,
    source: 'catalog',
    storefront,
  }
}
