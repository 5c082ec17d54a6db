import { records } from '@/config/records'
import { selectTrack, selectTracks } from '@/store/localLibrary/selectors'
import type { LocalTrack } from '@/types/localTrack'
import type { Thunk } from '../context'
import { put } from '../storage'
import { loadLocalLibrary } from './load'
import { setTracks } from './tracks'

/** Resolves to the changed track, or to nothing if it can't be found. */
export const updateTrack = (id: string, change: Partial<LocalTrack>): Thunk<Promise<LocalTrack | undefined>> => async (dispatch, getState, { storage }) => {
  const before = await dispatch(loadLocalLibrary()) && selectTrack(getState(), id)
  if (!before) return undefined

  const after = { ...before, ...change }
  storage.write([put(records.track.at(id), after)])
  dispatch(setTracks(selectTracks(getState()).map(track => track === before ? after : track)))
  return after
}
