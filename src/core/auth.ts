import { t } from '@/lang'
import { authRead } from '@/store/auth/slice'
import type { Thunk } from './context'
import { notify } from './notices'

/** Reads the auth state with no prompt. If the service can't say, the last known state stands. */
export const refreshAuth = (): Thunk<Promise<void>> => async (dispatch, _, { music }) => {
  const auth = await music.readAuth().catch(() => undefined)
  if (auth) dispatch(authRead(auth))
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
