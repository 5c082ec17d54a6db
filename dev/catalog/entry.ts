import type { GenreId } from '@/config/genres'
import { feeds } from '@/lang/en/feeds'
import type { Song } from '@/types/song'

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
  /** From 0 to 1. */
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

export function mediaOf ({ genre, tune, cover, previewSeconds }: Entry, locate: Locate): Pick<Song, 'artworkUrl' | 'previewUrl'> {
  return {
    artworkUrl: cover === undefined ? undefined : locate(`media/covers/${cover}.jpg`),
    previewUrl: previewSeconds === undefined ? undefined : locate(`media/previews/${genre}/${tune}/${previewSeconds}.wav`),
  }
}

export function toSong (entry: Entry, storefront: string, locate: Locate): Song {
  const { id, title, artist, album, isrc, similarArtists } = entry
  const { artworkUrl, previewUrl } = mediaOf(entry, locate)
  const isOffered = entry.storefronts?.includes(storefront) ?? true
  return {
    id,
    title,
    artist,
    album,
    genre: feeds.genres[entry.genre],
    artworkUrl,
    previewUrl: isOffered ? previewUrl : undefined,
    durationMs: entry.seconds * 1000,
    isrc,
    similarArtists,
    source: 'catalog',
    storefront,
  }
}
