import { records } from '@/config/records'
import { selectOfflineStatus } from '@/store/offline/selectors'
import { filesMissed, offlineStatusChanged, tracksChanged } from '@/store/offline/slice'
import type { Thunk } from '../context'
import { readLibrary, readTracks } from './readLibrary'
import { setTracks } from './tracks'

/** Reads the library once, when it is first needed, with the top of the list ahead of the rest. Resolves to whether it is ready. */
export const loadOfflineLibrary = (): Thunk<Promise<boolean>> => (dispatch, getState, context) => context.inTurn.offlineLibrary(async () => {
  if (selectOfflineStatus(getState()) === 'ready') return true

  dispatch(offlineStatusChanged('loading'))
  try {
    const first = await readTracks(context, await context.storage.read(records.firstTracks) ?? [])
    dispatch(tracksChanged(first.tracks))

    const { tracks, missingIds } = await readLibrary(context)
    dispatch(setTracks(tracks))
    dispatch(filesMissed(missingIds))
    dispatch(offlineStatusChanged('ready'))
    return true
  } catch {
    dispatch(offlineStatusChanged('failed'))
    return false
  }
})
