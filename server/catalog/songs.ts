import { SONG_LIMITS } from '@/types/song'
import type { CatalogSong } from '../contract/responses'
import type { Reader } from '../database/reader'
import type { SongRow } from '../database/tables'

export const SHOWN_COLUMNS = [
  'id', 'title', 'artist', 'album', 'genres', 'duration_ms', 'isrc', 'storefronts', 'similar_artists', 'preview', 'artwork',
] as const

export function toSong (row: Pick<SongRow, typeof SHOWN_COLUMNS[number]>, storefront: string, genre = row.genres[0]): CatalogSong {
  const isOffered = !row.storefronts?.length || row.storefronts.includes(storefront)
  return {
    id: row.id,
    title: row.title,
    artist: row.artist,
    album: row.album ?? undefined,
    genre,
    artworkUrl: row.artwork ?? undefined,
    previewUrl: isOffered ? row.preview ?? undefined : undefined,
    durationMs: row.duration_ms ?? undefined,
    isrc: row.isrc ?? undefined,
    similarArtists: row.similar_artists?.slice(0, SONG_LIMITS.similarArtists),
    source: 'catalog',
    storefront,
  }
}

/** In the order asked for. Unknown ids are left out. */
export async function readSongs (reader: Reader, ids: string[], storefront: string): Promise<CatalogSong[]> {
  const rows = await reader.read(db => db.selectFrom('songs').select(SHOWN_COLUMNS).where('id', 'in', ids))
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).map(row => toSong(row, storefront))
}
