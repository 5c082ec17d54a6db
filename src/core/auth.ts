import { t } from '@/lang'
import { selectAccess, selectAuth } from '@/store/auth/selectors'
import { authRead } from '@/store/auth/slice'
import { MusicError } from '@/types/music'
import type { Thunk } from './context'
import { notify } from './notices'

/** Reads the auth state with no prompt. If the service can't say, the last known state stands. */
export const refreshAuth = (): Thunk<Promise<void>> => async (dispatch, getState, { music, log }) => {
  const before = selectAuth(getState())
  const auth = await music.readAuth().catch((error: unknown) => {
    if (!(error instanceof MusicError)) log.error('reading the authorization', error)
  })
  if (!auth) return
  // An answer that was overtaken may be out of date.
  if (selectAuth(getState()) === before) dispatch(authRead(auth))
  else await dispatch(refreshAuth())
}

/** Starts the system's authorization. Where that changes nothing on screen, a notice gives the result. */
export const connect = (): Thunk<Promise<void>> => async (dispatch, getState, { music, log }) => {
  const lacksSubscription = () => selectAccess(getState()) === 'noSubscription'
  const lackedBefore = lacksSubscription()
  try {
    dispatch(authRead(await music.authorize()))
    if (lackedBefore && lacksSubscription()) dispatch(notify(t.playlists.stillNoSubscription))
  } catch (error) {
    if (!(error instanceof MusicError)) log.error('connecting the music service', error)
    dispatch(notify(t.notices.couldNotConnect))
  }
}

export const openSystemSettings = (): Thunk => (_dispatch, _getState, { device, log }) => {
  device.openSystemSettings().catch(error => log.error('opening the system settings', error))
}
