import { TAGS_VERSION } from '@/config/imports'
import { t } from '@/lang'
import type { LocalTrack } from '@/types/localTrack'
import { SONG_LIMITS } from '@/types/song'
import type { AudioTags } from '@/types/tags'
import { coverPath, stemOf } from './trackFiles'

type StoredFile = Pick<LocalTrack, 'id' | 'fileUri' | 'format' | 'originalName' | 'sizeBytes' | 'importedAt'>

export const hasOldTags = ({ tagsVersion = 1 }: LocalTrack): boolean => tagsVersion < TAGS_VERSION

/** Adds what a track has not yet taken from its tags. Its name, artist and album may be edits, so they stay. */
export function withTags (track: LocalTrack, tags: AudioTags = {}): LocalTrack {
  if (!hasOldTags(track)) return track
  const artist = track.artist ?? tags.artist
  return {
    ...track,
    tagsVersion: TAGS_VERSION,
    codec: tags.codec,
    durationMs: tags.durationMs ?? track.durationMs,
    artist,
    artists: artist === tags.artist ? tags.artists : undefined,
    album: track.album ?? tags.album,
    albumArtist: track.albumArtist ?? tags.albumArtist,
    isCompilation: tags.isCompilation,
    discNumber: tags.disc,
    trackNumber: tags.track,
    year: tags.releaseDate?.slice(0, 4),
    trackGainDb: tags.trackGainDb,
    albumGainDb: tags.albumGainDb,
  }
}

export function describeFile (file: StoredFile, tags: AudioTags): LocalTrack {
  const fileName = stemOf(file.originalName).slice(0, SONG_LIMITS.text)
  const displayName = tags.title ?? (fileName || t.localLibrary.untitled)
  return withTags({ ...file, displayName, coverUri: coverPath(file.id, tags) }, tags)
}
