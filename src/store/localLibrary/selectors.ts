import { createSelector } from '@reduxjs/toolkit'
import { selectCurrentSong } from '../player/selectors'
import { selectOwns } from '../purchases/selectors'
import type { RootState } from '../reducer'
import { TRACK_ORDERS } from './order'

export const selectLocalLibraryStatus = (state: RootState) => state.localLibrary.status
export const selectTracks = (state: RootState) => state.localLibrary.tracks
export const selectTrack = (state: RootState, id: string) => selectTracks(state).find(track => track.id === id)
export const selectIsMissing = (state: RootState, id: string) => id in state.localLibrary.missing
export const selectTrackOrder = (state: RootState) => state.preferences.offlineSort
export const selectBatch = (state: RootState) => state.localLibrary.batch

export const selectSortedTracks = createSelector([selectTracks, selectTrackOrder], (tracks, order) => [...tracks].sort(TRACK_ORDERS[order]))

/** After a refund, or on a tap in Recent, which still lists imported tracks then. */
export const selectIsLockedTrackCurrent = (state: RootState) => selectCurrentSong(state)?.source === 'local' && !selectOwns(state, 'offline_library')

export function selectIsImporting ({ localLibrary: { isPicking, batch } }: RootState): boolean {
  return isPicking || (batch !== undefined && batch.results.length < batch.names.length)
}
