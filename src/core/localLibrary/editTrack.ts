import { MAX_TRACK_NAME_LENGTH } from '@/config/imports'
import { t } from '@/lang'
import { selectAlbumOf, selectGroups, selectTrack } from '@/store/localLibrary/selectors'
import type { RootState } from '@/store/reducer'
import type { LocalTrack, TrackDetails } from '@/types/localTrack'
import { songOf } from '@/utils/localSongs'
import { creditsAnyOf, wholeArtists } from '../../../common/matching/artists'
import { textKey } from '../../../common/matching/text'
import type { Thunk } from '../context'
import { isSameName, readName } from '../names'
import { updateTracks } from './tracks'

export const TRACK_FIELDS = ['name', 'artist', 'album'] as const

type Fields = Partial<TrackDetails>

function readFields (typed: Fields): { values: Fields, problems: Fields } {
  const values: Fields = {}
  const problems: Fields = {}
  for (const field of TRACK_FIELDS) {
    const text = typed[field]
    if (text === undefined) continue
    const isCleared = field !== 'name' && isSameName(text, '')
    const read = isCleared ? { name: '' } : readName(text, MAX_TRACK_NAME_LENGTH)
    if ('problem' in read) problems[field] = read.problem
    else values[field] = read.name
  }
  return { values, problems }
}

/** The track joins an album of that name, unless that is another artist's. */
function movedTo (name: string, track: LocalTrack, state: RootState): LocalTrack {
  if (!name) return { ...track, album: undefined, albumArtist: undefined }

  const namesakes = selectGroups(state, 'localAlbum').filter(album => textKey(album.name) === textKey(name))
  const joined = namesakes.find(album => {
    const albumArtists = wholeArtists({ title: '', artist: album.artist ?? '' })
    return !track.artist || albumArtists.length === 0 || creditsAnyOf(albumArtists)(songOf(track))
  })
  return { ...track, album: name, albumArtist: joined?.artist ?? track.albumArtist }
}

/** An album stays together under its artist until none of its tracks is theirs, and then takes the tracks' artist. */
function creditedTo (name: string, track: LocalTrack, state: RootState): [LocalTrack, ...LocalTrack[]] {
  const artist = name || undefined
  const edited = { ...track, artist, artists: undefined }
  const others = selectAlbumOf(state, track)?.tracks.filter(other => other !== track) ?? []
  if (track.albumArtist !== track.artist || others.some(other => other.artist !== artist)) return [edited]
  return [{ ...edited, albumArtist: artist }, ...others.map(other => ({ ...other, albumArtist: artist }))]
}

/** Changes the record and never the file. If any field is wrong it changes nothing, and returns what is wrong. */
export const editTrack = (id: string, typed: Fields): Thunk<Fields | undefined> => (dispatch, getState) => {
  const { values: { name, artist, album }, problems } = readFields(typed)
  if (Object.keys(problems).length > 0) return problems

  const track = selectTrack(getState(), id)
  if (!track) return { name: t.localLibrary.edit.gone }
  const [credited, ...restOfAlbum] = artist === undefined ? [track] : creditedTo(artist, track, getState())
  const moved = album === undefined ? credited : movedTo(album, credited, getState())
  void dispatch(updateTracks([{ ...moved, displayName: name ?? track.displayName }, ...restOfAlbum]))
}
