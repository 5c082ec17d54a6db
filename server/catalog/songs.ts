import { sql } from 'kysely'
import { LRUCache } from 'lru-cache'
import { type Song, SONG_LIMITS } from '@/types/song'
import { isOnOffer, popularityOf } from '../../common/feeds/entries'
import { type Genre, genresOf } from '../../common/feeds/genres'
import type { Reader } from '../database/reader'
import type { Database, StoredSong } from '../database/tables'

export const SHOWN_COLUMNS = [
  'id', 'title', 'artist', 'artists', 'album', 'genres', 'release_date', 'duration_ms', 'isrc', 'storefronts',
  'similar_artists', 'popularity', 'charts', 'link', 'preview', 'artwork', 'thumbnail',
] as const

export type ShownRow = Pick<StoredSong, typeof SHOWN_COLUMNS[number]>

const genreCache = new LRUCache<string, Genre[]>({ max: 10_000, memoMethod: name => genresOf(name) })

/** `genresOf`, remembered, since a catalog repeats a few names many times. */
export const cachedGenresOf = (name: string): Genre[] => genreCache.memo(name)

/** A year, or a year and month, sorts before each of its days, and so counts from the first. */
export function isReleased () {
  const today = new Date(Date.now()).toISOString().slice(0, 'YYYY-MM-DD'.length)
  return sql<boolean>`(release_date is null or release_date <= ${today})`
}

/** The songs that listeners may see. */
export const publishedSongs = (db: Pick<Database, 'selectFrom'>) =>
  db.selectFrom('songs').where('removed_in', 'is', null).where(isReleased())

const firstOf = (names: string[], count: number): string[] | undefined =>
  names.length > 0 ? names.slice(0, count) : undefined

export const toSong = (row: ShownRow, storefront: string): Song => ({
  id: row.id,
  title: row.title,
  artist: row.artist,
  artists: firstOf(row.artists, SONG_LIMITS.artists),
  album: row.album ?? undefined,
  genre: row.genres[0],
  artworkUrl: row.artwork ?? undefined,
  thumbnailUrl: row.thumbnail ?? undefined,
  previewUrl: isOnOffer(row, storefront) ? row.preview ?? undefined : undefined,
  link: row.link ?? undefined,
  releaseDate: row.release_date ?? undefined,
  popularity: popularityOf({ popularity: row.popularity ?? undefined, charts: row.charts }),
  durationMs: row.duration_ms ?? undefined,
  isrc: row.isrc ?? undefined,
  similarArtists: firstOf(row.similar_artists, SONG_LIMITS.similarArtists),
  source: 'catalog',
  storefront,
})

/** In the order asked for. Unknown ids are left out. */
export async function readSongs (reader: Reader, ids: string[], storefront: string): Promise<Song[]> {
  const rows = await reader.read(db => publishedSongs(db).select(SHOWN_COLUMNS).where('id', 'in', ids))
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).map(row => toSong(row, storefront))
}
