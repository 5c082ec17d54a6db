import type { SongDetails } from '../database/tables'
import type { ImportRow } from './source'

type Details = Partial<SongDetails>

/** What the row doesn't give is undefined. */
const columnsOf = (row: ImportRow): { [Column in keyof SongDetails]: SongDetails[Column] | undefined } => ({
  title: row.title,
  artist: row.artist,
  artists: row.artists,
  album: row.album,
  genres: row.genres,
  tags: row.tags,
  release_date: row.releaseDate,
  duration_ms: row.durationMs && Math.ceil(row.durationMs),
  isrc: row.isrc,
  storefronts: row.storefronts,
  picks: row.picks,
  similar_artists: row.similarArtists,
  popularity: row.popularity && Math.round(row.popularity),
  link: row.link,
  preview: row.preview,
  artwork: row.artwork,
  thumbnail: row.thumbnail,
  audio_hash: row.audioHash,
  preview_start_ms: row.previewStartMs && Math.round(row.previewStartMs),
})

/** The columns that a row gives. */
export const detailsOf = (row: ImportRow): Details =>
  Object.fromEntries(Object.entries(columnsOf(row)).filter(([, value]) => value !== undefined))

/** A later import replaces each value that it gives, and with it any value that only went with the old one. */
export function corrected<Song extends Details> (song: Song, given: Details): Song {
  const isReplaced = (column: keyof Details) => given[column] !== undefined && given[column] !== song[column]
  return {
    ...song,
    ...(isReplaced('artist') && song.artists && { artists: [] }),
    ...(isReplaced('artwork') && song.thumbnail && { thumbnail: null }),
    ...given,
  }
}

/** A column of yes and no sets this one tag, and leaves the others. */
export function withAustralianTag<Song extends SongDetails> (song: Song, isAustralian: boolean | undefined): Song {
  if (isAustralian === undefined || isAustralian === song.tags.includes('australian')) return song
  return { ...song, tags: isAustralian ? [...song.tags, 'australian'] : song.tags.filter(tag => tag !== 'australian') }
}

const JOINED_LISTS = ['genres', 'tags', 'storefronts', 'picks', 'similar_artists'] as const

/** Two rows of one import: their lists are joined, and otherwise the first value counts. */
export function joined<Song extends Details> (first: Song, second: Details): Song {
  const given = Object.fromEntries(Object.entries(first).filter(([, value]) => value !== null))
  const song = { ...first, ...corrected(second, given) }
  for (const list of JOINED_LISTS) {
    if (first[list] && second[list]) song[list] = [...new Set([...first[list], ...second[list]])]
  }
  return song
}
