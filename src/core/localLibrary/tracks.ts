import { shallowEqual } from 'react-redux'
import { records } from '@/config/records'
import { insertSorted, TRACK_ORDERS, type TrackOrder } from '@/store/localLibrary/order'
import { selectTrackOrder, selectTracks } from '@/store/localLibrary/selectors'
import { tracksChanged } from '@/store/localLibrary/slice'
import { preferencesChanged } from '@/store/preferences/slice'
import type { LocalTrack } from '@/types/localTrack'
import { songOf } from '@/utils/localSongs'
import type { Thunk } from '../context'
import { updatePlaysOf } from '../history'
import { updateQueuedSongs } from '../playback/queue'
import { put } from '../storage'

/** More than the tallest screen shows. */
const FIRST_ROWS = 30

const firstIds = (tracks: readonly LocalTrack[]) => tracks.slice(0, FIRST_ROWS).map(track => track.id)

/** Also notes which tracks head the list, so that the next launch can show them before it has read the rest. */
export const showTracks = (sorted: LocalTrack[]): Thunk => (dispatch, getState, { storage }) => {
  const hasNewTop = !shallowEqual(firstIds(selectTracks(getState())), firstIds(sorted))
  dispatch(tracksChanged(sorted))
  if (hasNewTop) storage.write([put(records.firstTracks, firstIds(sorted))])
}

export const sortTracksBy = (order: TrackOrder): Thunk => (dispatch, getState) => {
  dispatch(preferencesChanged({ offlineSort: order }))
  dispatch(showTracks([...selectTracks(getState())].sort(TRACK_ORDERS[order])))
}

/** Puts tracks into the list, each in place of any that has its id. */
export const listTracks = (tracks: readonly LocalTrack[]): Thunk => (dispatch, getState) => {
  const ids = new Set(tracks.map(track => track.id))
  const others = selectTracks(getState()).filter(track => !ids.has(track.id))
  dispatch(showTracks(insertSorted(others, tracks, TRACK_ORDERS[selectTrackOrder(getState())])))
}

/** Saves changed tracks, and shows the change in the library, the player, the queue and Recent. */
export const updateTracks = (tracks: readonly LocalTrack[]): Thunk<Promise<void>> => async (dispatch, _, context) => {
  context.storage.write(tracks.map(track => put(records.track.at(track.id), track)))
  dispatch(listTracks(tracks))
  const songs = tracks.map(track => songOf(track))
  dispatch(updateQueuedSongs(songs))
  await dispatch(updatePlaysOf(songs)).catch(error => context.log.error('updating tracks in Recent', error))
}
