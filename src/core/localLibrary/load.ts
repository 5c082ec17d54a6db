import { records } from '@/config/records'
import { selectLocalLibraryStatus } from '@/store/localLibrary/selectors'
import { filesMissed, statusChanged, tracksChanged } from '@/store/localLibrary/slice'
import type { Thunk } from '../context'
import { readLibrary, readTracks } from './readLibrary'
import { setTracks } from './tracks'

/** Reads the library once, when it is first needed, with the top of the list ahead of the rest. Resolves to whether it is ready. */
export const loadLocalLibrary = (): Thunk<Promise<boolean>> => (dispatch, getState, context) => context.inTurn.localLibrary(async () => {
  if (selectLocalLibraryStatus(getState()) === 'ready') return true

  dispatch(statusChanged('loading'))
  try {
    const first = await readTracks(context, await context.storage.read(records.firstTracks) ?? [])
    dispatch(tracksChanged(first.tracks))

    const { tracks, missingIds } = await readLibrary(context)
    dispatch(setTracks(tracks))
    dispatch(filesMissed(missingIds))
    dispatch(statusChanged('ready'))
    return true
  } catch {
    dispatch(statusChanged('failed'))
    return false
  }
})
