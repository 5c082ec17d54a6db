import { shallowEqual } from 'react-redux'
import { records } from '@/config/records'
import { selectSortedTracks } from '@/store/localLibrary/selectors'
import { tracksChanged } from '@/store/localLibrary/slice'
import { preferencesChanged } from '@/store/preferences/slice'
import type { RootState } from '@/store/reducer'
import type { LocalTrack } from '@/types/localTrack'
import type { Preferences } from '@/types/preferences'
import type { Thunk } from '../context'
import { put } from '../storage'

/** More than the tallest screen shows. */
const FIRST_ROWS = 30

const selectFirstIds = (state: RootState) => selectSortedTracks(state).slice(0, FIRST_ROWS).map(track => track.id)

/** Notes which tracks head the list after a change, so that the next launch can show them before it has read the rest. */
const changeList = (change: ReturnType<typeof tracksChanged | typeof preferencesChanged>): Thunk => (dispatch, getState, { storage }) => {
  const before = selectFirstIds(getState())
  dispatch(change)
  const after = selectFirstIds(getState())
  if (!shallowEqual(before, after)) storage.write([put(records.firstTracks, after)])
}

export const setTracks = (tracks: LocalTrack[]): Thunk => changeList(tracksChanged(tracks))

export const sortTracksBy = (offlineSort: Preferences['offlineSort']): Thunk => changeList(preferencesChanged({ offlineSort }))
