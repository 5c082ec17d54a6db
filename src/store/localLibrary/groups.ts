import { t } from '@/lang'
import type { LocalTrack } from '@/types/localTrack'
import { compareText, sortKey } from '@/utils/sorting'
import { artistKey, wholeArtists } from '../../../common/matching/artists'
import { oncePerItem } from '../../../common/matching/oncePerItem'
import { textKey } from '../../../common/matching/text'
import { discOf } from './order'

/** An album, an artist or a mix. Without its tracks, it is the origin of a queue. */
export interface TrackGroup {
  kind: 'localAlbum' | 'localArtist' | 'mix'
  id: string
  name: string
  /** An album's. */
  artist?: string
  tracks: readonly LocalTrack[]
}

/** A library repeats a few hundred names thousands of times, and folding them is the costly part of grouping. */
function oncePerName<Result> (compute: (name: string) => Result): (name: string) => Result {
  const results = new Map<string, Result>()
  return name => {
    if (!results.has(name)) results.set(name, compute(name))
    return results.get(name) as Result
  }
}

const albumKeyOf = oncePerName(textKey)
const artistKeyOf = oncePerName(artistKey)
const sortKeyOf = oncePerName(sortKey)
const artistsIn = oncePerName(artist => wholeArtists({ title: '', artist }))

const byName = (a: TrackGroup, b: TrackGroup) =>
  compareText(sortKeyOf(a.name), sortKeyOf(b.name)) || compareText(a.id, b.id)

/** Puts each track under the key of each of its names. The first spelling of a name stands for the others. */
function gather (
  tracks: readonly LocalTrack[],
  namesOf: (track: LocalTrack) => readonly string[],
  keyOf: (name: string) => string,
) {
  const groups = new Map<string, { id: string, name: string, tracks: LocalTrack[] }>()
  for (const track of tracks) {
    for (const name of namesOf(track)) {
      const id = keyOf(name)
      const group = groups.get(id)
      if (!group) groups.set(id, { id, name, tracks: [track] })
      else if (group.tracks.at(-1) !== track) group.tracks.push(track)
    }
  }
  return [...groups.values()]
}

/** The main one first, then the guests, then the album's. */
const artistsOf = oncePerItem(({ artist, artists, albumArtist }: LocalTrack): readonly string[] => {
  const credited = artists ?? (artist ? artistsIn(artist) : [])
  const names = albumArtist && albumArtist !== artist ? [...credited, ...artistsIn(albumArtist)] : credited
  return names.length > 0 ? names : [t.localLibrary.unknownArtist]
})

const mainArtistOf = (track: LocalTrack): string => artistsOf(track)[0] ?? t.localLibrary.unknownArtist

export const mainArtistIdOf = (track: LocalTrack): string => artistKeyOf(mainArtistOf(track))

const taggedAlbumArtist = ({ albumArtist, isCompilation }: LocalTrack): string | undefined =>
  albumArtist ?? (isCompilation && t.localLibrary.variousArtists)

/**
 * Tracks that share an album's name and have no album artist are one album if their numbers don't collide.
 * It is by the artist of most of them, or else by various artists. Otherwise each artist has an album of that name.
 */
function sharedAlbumArtist (tracks: readonly LocalTrack[]): string | undefined {
  const places = tracks.filter(track => track.trackNumber).map(track => `${discOf(track)} ${track.trackNumber}`)
  if (new Set(places).size < tracks.length) return undefined

  const artists = gather(tracks, track => [mainArtistOf(track)], artistKeyOf)
  return artists.find(artist => artist.tracks.length > tracks.length / 2)?.name ?? t.localLibrary.variousArtists
}

export function groupAlbums (library: readonly LocalTrack[]): TrackGroup[] {
  const namesakes = gather(library, track => track.album ? [track.album] : [], albumKeyOf)
  return namesakes.flatMap(({ id, name, tracks }) => {
    const shared = sharedAlbumArtist(tracks.filter(track => !taggedAlbumArtist(track)))
    const artists = gather(tracks, track => [taggedAlbumArtist(track) ?? shared ?? mainArtistOf(track)], artistKeyOf)
    return artists.map((artist): TrackGroup =>
      ({ kind: 'localAlbum', id: `${id} ${artist.id}`, name, artist: artist.name, tracks: artist.tracks }))
  }).sort(byName)
}

export const groupArtists = (library: readonly LocalTrack[]): TrackGroup[] =>
  gather(library, artistsOf, artistKeyOf).map(artist => ({ kind: 'localArtist' as const, ...artist })).sort(byName)
