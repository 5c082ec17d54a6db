import type { LocalTrack } from '@/types/localTrack'
import { FAVOURITES_ID } from '@/types/mix'
import type { Song } from '@/types/song'
import { useSelector } from '../useSelector'
import type { TrackGroup } from './groups'
import {
  selectBatch, selectGroup, selectGroups, selectIsImporting, selectIsInMix, selectLocalLibraryStatus,
  selectMix, selectMixes, selectTrackOrder, selectTracks, selectTracksOf,
} from './selectors'

export const useLocalLibraryStatus = () => useSelector(selectLocalLibraryStatus)
export const useTracks = () => useSelector(selectTracks)
export const useHasTracks = () => useSelector(state => selectTracks(state).length > 0)
export const useTrackOrder = () => useSelector(selectTrackOrder)
export const useMissing = () => useSelector(state => state.localLibrary.missing)

export const useGroups = (kind: TrackGroup['kind']) => useSelector(state => selectGroups(state, kind))
export const useGroup = (kind: TrackGroup['kind'], id: string) => useSelector(state => selectGroup(state, kind, id))

/** How many files a mix names, whether they are in the library or not. */
export const useMixLength = (id: string) => useSelector(state => selectMix(state, id)?.fileKeys.length ?? 0)

export const useHasMixes = () => useSelector(state => selectMixes(state).some(mix => mix.fileKeys.length > 0))
export const useIsFavourite = (track: LocalTrack) => useSelector(state => selectIsInMix(state, FAVOURITES_ID, track))

export const useAreInMix = (mixId: string, songs: readonly Song[]) => useSelector(state => {
  const tracks = selectTracksOf(state, songs)
  return tracks.length > 0 && tracks.every(track => selectIsInMix(state, mixId, track))
})

export const useImportBatch = () => useSelector(selectBatch)
export const useImportedNames = () => useSelector(state => selectBatch(state)?.names)
export const useIsImporting = () => useSelector(selectIsImporting)
