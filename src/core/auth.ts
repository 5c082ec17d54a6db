import { t } from '@/lang'
import { selectAuth } from '@/store/auth/selectors'
import { authRead } from '@/store/auth/slice'
import type { Thunk } from './context'
import { notify } from './notices'

/** Reads the auth state with no prompt. If the service can't say, the last known state stands. */
export const refreshAuth = (): Thunk<Promise<void>> => async (dispatch, getState, { music }) => {
  const before = selectAuth(getState())
  const auth = await music.readAuth().catch(() => undefined)
  if (!auth) return
  // An answer that was overtaken may be out of date.
  if (selectAuth(getState()) === before) dispatch(authRead(auth))
  else await dispatch(refreshAuth())
}

/** Starts the system's authorization. */
export const connect = (): Thunk<Promise<void>> => async (dispatch, _, { music }) => {
  try {
    dispatch(authRead(await music.authorize()))
  } catch {
    dispatch(notify(t.notices.couldNotConnect))
  }
}

export const openSystemSettings = (): Thunk => (_dispatch, _getState, { device }) => device.openSystemSettings()
