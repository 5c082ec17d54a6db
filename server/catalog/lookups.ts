import { crc32 } from 'node:zlib'
import { sql } from 'kysely'
import { SONG_LIMITS } from '@/types/song'
import { artistKey, artistKeys } from '../../common/matching/artists'
import { idKey, type Recording, recordingKeys } from '../../common/matching/recordings'
import type { StoredSong } from '../database/tables'

// The table `song_lookups` finds songs by recording, by artist and by similar artist. It holds checksums, which are
// smaller and quicker than text, so whoever reads it checks what it finds.

/** Signed, as PostgreSQL's integers are. */
export const hashOf = (key: string): number => crc32(key) | 0

export const similarArtistKey = (name: string): string => `similar:${artistKey(name)}`

type RecordingRow = Pick<StoredSong, 'id' | 'title' | 'artist' | 'artists' | 'album' | 'isrc' | 'duration_ms'>

export const toRecording = (song: RecordingRow): Recording => ({
  id: song.id,
  title: song.title,
  artist: song.artist,
  artists: song.artists.length > 0 ? song.artists : undefined,
  album: song.album ?? undefined,
  isrc: song.isrc ?? undefined,
  durationMs: song.duration_ms ?? undefined,
})

const editionKeys = (song: Recording): string[] => recordingKeys(song).filter(key => key !== idKey(song.id))

export function lookupHashesOf (song: StoredSong): number[] {
  const recording = toRecording(song)
  const similar = song.similar_artists.slice(0, SONG_LIMITS.similarArtists).map(similarArtistKey)
  return [...new Set([...editionKeys(recording), ...artistKeys(recording), ...similar].map(hashOf))]
}

/** A condition on `songs` that every edition of these recordings meets. */
export const mayBeEditionOf = (recordings: Recording[]) => sql<boolean>`key = any (array(
  select song_key from song_lookups where hash = any (${recordings.flatMap(editionKeys).map(hashOf)})
))`
