import { createSelector } from '@reduxjs/toolkit'
import { t } from '@/lang'
import type { LocalTrack } from '@/types/localTrack'
import { FAVOURITES_ID, type Mix } from '@/types/mix'
import type { Song } from '@/types/song'
import { isPresent } from '@/utils/lists'
import { fileKeyOf, trackIdOf } from '@/utils/localSongs'
import { compareText } from '@/utils/sorting'
import { oncePerItem } from '../../../common/matching/oncePerItem'
import { selectCurrentSong } from '../player/selectors'
import { selectOwns } from '../purchases/selectors'
import type { RootState } from '../reducer'
import { groupAlbums, groupArtists, type TrackGroup } from './groups'
import { byAlbum, byDiscAndTrack } from './order'

export const selectLocalLibraryStatus = (state: RootState) => state.localLibrary.status
export const selectTracks = (state: RootState) => state.localLibrary.tracks
export const selectTrackOrder = (state: RootState) => state.preferences.offlineSort
export const selectIsMissing = (state: RootState, id: string) => id in state.localLibrary.missing

const selectTracksById = createSelector([selectTracks], tracks => new Map(tracks.map(track => [track.id, track])))

export const selectTrack = (state: RootState, id: string) => selectTracksById(state).get(id)

export const selectTracksOf = (state: RootState, songs: readonly Song[]): LocalTrack[] =>
  songs.map(song => selectTrack(state, trackIdOf(song))).filter(isPresent)

/** Its date puts it before every other mix. */
const NO_FAVOURITES: Mix = {
  id: FAVOURITES_ID,
  name: t.localLibrary.mixes.favourites,
  createdAt: new Date(0).toISOString(),
  fileKeys: [],
}

export const selectMixes = createSelector([(state: RootState) => state.localLibrary.mixes], mixes =>
  Object.values({ [FAVOURITES_ID]: NO_FAVOURITES, ...mixes }).sort((a, b) => compareText(a.createdAt, b.createdAt)))

/** There is none until the library has been read, so that no edit can save an empty Favourites over the stored one. */
export const selectMix = (state: RootState, id: string) =>
  selectLocalLibraryStatus(state) === 'ready' ? selectMixes(state).find(mix => mix.id === id) : undefined

const fileKeysIn = oncePerItem((mix: Mix) => new Set(mix.fileKeys))

export function selectIsInMix (state: RootState, mixId: string, track: LocalTrack): boolean {
  const mix = selectMix(state, mixId)
  return mix !== undefined && fileKeysIn(mix).has(fileKeyOf(track))
}

const selectTracksByFile = createSelector([selectTracks], tracks =>
  new Map(tracks.map(track => [fileKeyOf(track), track])))

const selectMixGroups = createSelector([selectMixes, selectTracksByFile], (mixes, tracksByFile) =>
  mixes.map(({ id, name, fileKeys }): TrackGroup =>
    ({ kind: 'mix', id, name, tracks: fileKeys.map(key => tracksByFile.get(key)).filter(isPresent) })))

const GROUP_SELECTORS = {
  localAlbum: createSelector([selectTracks], groupAlbums),
  localArtist: createSelector([selectTracks], groupArtists),
  mix: selectMixGroups,
}

/** Does the costly first grouping ahead of the tap that needs it. */
export function prepareGroups (state: RootState): void {
  for (const select of Object.values(GROUP_SELECTORS)) select(state)
}

/** The tracks of an album or an artist are not in play order here. */
export const selectGroups = (state: RootState, kind: TrackGroup['kind']): TrackGroup[] => GROUP_SELECTORS[kind](state)

const inPlayOrder = oncePerItem((group: TrackGroup): TrackGroup => {
  if (group.kind === 'mix') return group
  return { ...group, tracks: [...group.tracks].sort(group.kind === 'localAlbum' ? byDiscAndTrack : byAlbum) }
})

export function selectGroup (state: RootState, kind: TrackGroup['kind'], id: string): TrackGroup | undefined {
  const group = selectGroups(state, kind).find(each => each.id === id)
  return group && inPlayOrder(group)
}

export const selectAlbumOf = (state: RootState, track: LocalTrack) =>
  selectGroups(state, 'localAlbum').find(album => album.tracks.includes(track))

/** After a refund, or on a tap in Recent, which still lists imported tracks then. */
export const selectIsLockedTrackCurrent = (state: RootState) =>
  selectCurrentSong(state)?.source === 'local' && !selectOwns(state, 'offline_library')

export const selectBatch = (state: RootState) => state.localLibrary.batch

export function selectIsImporting ({ localLibrary: { isPicking, batch } }: RootState): boolean {
  return isPicking || (batch !== undefined && batch.results.length < batch.names.length)
}
