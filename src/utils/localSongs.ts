import { t } from '@/lang'
import type { LocalTrack } from '@/types/localTrack'
import type { Song } from '@/types/song'

const ID_PREFIX = 'local:'
/** Unicode's code for no region in particular. */
const NO_REGION = 'ZZ'

export const trackIdOf = (song: Song): string => song.id.slice(ID_PREFIX.length)

export const songOf = (track: LocalTrack): Song => ({
  id: ID_PREFIX + track.id,
  title: track.displayName,
  artist: track.artist ?? t.localLibrary.unknownArtist,
  artworkUrl: track.coverUri,
  durationMs: track.durationMs,
  source: 'local',
  storefront: NO_REGION,
})
