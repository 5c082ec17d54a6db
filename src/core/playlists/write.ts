import { selectIsSyncOn, selectLibraryOwner } from '@/store/auth/selectors'
import { MusicError, type PlaylistRef } from '@/types/music'
import { refreshAuth } from '../auth'
import type { Thunk } from '../context'
import { readPlaylists } from './list'

export interface PlaylistWrite {
  /** As the service has them now, which includes the work of other devices and of writes whose answer was lost. */
  playlists: readonly PlaylistRef[]
  /** Throws if the subscription or library sync has been lost since the write began. */
  checkAllowed: () => void
  /** Updates the lists on screen, unless they are someone else's by now. */
  show: (update: Thunk) => void
}

/** Runs a write once earlier ones are done, so that it sees what they wrote. It rejects with a `MusicError`. */
export const queueWrite = <Result>(task: (write: PlaylistWrite) => Promise<Result>): Thunk<Promise<Result>> =>
  (dispatch, getState, { inTurn }) => {
    const owner = selectLibraryOwner(getState())
    const isSameOwner = () => owner !== undefined && owner === selectLibraryOwner(getState())

    function checkAllowed () {
      if (!isSameOwner()) throw new MusicError('refused')
      if (!selectIsSyncOn(getState())) throw new MusicError('syncOff')
    }

    return inTurn.playlists(async () => {
      // Nothing tells the app when the sync setting changes.
      await dispatch(refreshAuth())
      checkAllowed()
      const playlists = await dispatch(readPlaylists())
      checkAllowed()
      return await task({ playlists, checkAllowed, show: update => isSameOwner() && dispatch(update) })
    })
  }
