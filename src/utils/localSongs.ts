import { t } from '@/lang'
import type { LocalTrack } from '@/types/localTrack'
import type { Song } from '@/types/song'
import { oncePerItem } from '../../common/matching/oncePerItem'
import { hashText } from './hash'

const ID_PREFIX = 'local:'
/** Unicode's code for no region in particular. */
const NO_REGION = 'ZZ'

export const trackIdOf = (song: Song): string => song.id.slice(ID_PREFIX.length)

export const songOf = oncePerItem((track: LocalTrack): Song => ({
  id: ID_PREFIX + track.id,
  title: track.displayName,
  artist: track.artist ?? t.localLibrary.unknownArtist,
  artists: track.artists,
  album: track.album,
  artworkUrl: track.coverUri,
  durationMs: track.durationMs,
  source: 'local',
  storefront: NO_REGION,
}))

/** Sets aside case and the Unicode form, which differ between file systems. */
export const foldFileName = (name: string): string => name.toLowerCase().normalize()

/**
 * The same for the same file on any device: its size, and its name as a hash, which keeps a long mix small.
 * Mixes and backups store these keys.
 */
export const fileKeyOf = oncePerItem(({ id, originalName, sizeBytes }: LocalTrack): string =>
  `${sizeBytes}-${hashText(foldFileName(originalName || id)).toString(36)}`)
