import type { UnknownAction } from '@reduxjs/toolkit'
import { selectIsSyncOn } from '@/store/auth/selectors'
import { selectLibraryOwner } from '@/store/library/selectors'
import { MusicError } from '@/types/music'
import { refreshAuth } from '../auth'
import type { Thunk } from '../context'

interface Turn {
  /** Throws if the subscription or library sync has been lost since the turn began. */
  checkAllowed: () => void
  /** Tells the store what was written, unless it now holds someone else's library. */
  report: (action: UnknownAction) => void
}

/** Runs a task that writes to the library once earlier ones are done, so that it sees what they wrote. Rejects with a `MusicError`. */
export const writeInTurn = <Result>(task: (turn: Turn) => Promise<Result>): Thunk<Promise<Result>> => (dispatch, getState, { inTurn }) => {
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
    return await task({ checkAllowed, report: action => isSameOwner() && dispatch(action) })
  })
}
