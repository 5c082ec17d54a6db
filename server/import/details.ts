import { BLANK_SONG, type StoredSong } from '../database/tables'
import type { ImportRow } from './source'

/** A column of yes and no sets this one tag, and leaves the others. */
function withAustralianTag (tags: string[], isAustralian: boolean | undefined): string[] {
  if (isAustralian === undefined || isAustralian === tags.includes('australian')) return tags
  return isAustralian ? [...tags, 'australian'] : tags.filter(tag => tag !== 'australian')
}

const whole = (number: number | null): number | null => number && Math.round(number)

/** The song that a row makes of a stored one, or of none. Each value that it gives replaces the old one. */
export const applyRow = (row: ImportRow, key: number, song = BLANK_SONG): StoredSong => ({
  key,
  id: row.id,
  title: row.title,
  artist: row.artist,
  artists: row.artists ?? (row.artist === song.artist ? song.artists : []),
  album: row.album ?? song.album,
  genres: row.genres ?? song.genres,
  tags: withAustralianTag(row.tags ?? song.tags, row.isAustralian),
  release_date: row.releaseDate ?? song.release_date,
  duration_ms: whole(row.durationMs ?? song.duration_ms),
  isrc: row.isrc ?? song.isrc,
  storefronts: row.storefronts ?? song.storefronts,
  picks: row.picks ?? song.picks,
  similar_artists: row.similarArtists ?? song.similar_artists,
  popularity: whole(row.popularity ?? song.popularity),
  link: row.link ?? song.link,
  preview: row.preview ?? song.preview,
  artwork: row.artwork ?? song.artwork,
  thumbnail: row.thumbnail ?? (row.artwork && row.artwork !== song.artwork ? null : song.thumbnail),
  audio_hash: row.audioHash ?? song.audio_hash,
  preview_start_ms: whole(row.previewStartMs ?? song.preview_start_ms),
  charts: song.charts,
  removed_in: null,
})

/** Joins two accounts of a song from one import. Lists are joined, and otherwise the first value counts. */
export function joined<Account extends ImportRow | StoredSong> (first: Account, second: Account): Account {
  const account = { ...first }
  for (const field of Object.keys(second) as Array<keyof Account>) {
    const [earlier, later] = [first[field], second[field]]
    const isList = Array.isArray(earlier) && Array.isArray(later)
    Object.assign(account, { [field]: isList ? [...new Set([...earlier, ...later])] : earlier ?? later })
  }
  // These two only describe the credit and the artwork that they came with.
  return { ...account, artists: first.artists, thumbnail: (first.artwork ? first : second).thumbnail }
}
