import { CONNECTION_CHECK_GAP_MS } from '@/config/limits'
import { selectIsForeground } from '@/store/app/selectors'
import { selectStorefront } from '@/store/auth/selectors'
import { connectionChecked } from '@/store/network/slice'
import { MusicError } from '@/types/music'
import { backoffMs, msSince } from '@/utils/time'
import type { Thunk } from './context'

/** The system can report a connection some seconds before it carries requests, so one check is not enough. */
const CHECKS_IN_BACKGROUND = 3

/** While the app is offline, it checks by itself at growing intervals. */
export const checkConnectionLater = (): Thunk => (dispatch, getState, { timers }) => {
  const { isOffline, checks } = getState().network
  if (!isOffline || (checks >= CHECKS_IN_BACKGROUND && !selectIsForeground(getState()))) return
  timers.set('connection', Math.max(CONNECTION_CHECK_GAP_MS, backoffMs(checks)), () => dispatch(checkConnection()))
}

/** The banner's Retry. How the request fares sets the banner, and clearing it restarts whatever was waiting. */
export const retryConnection = (): Thunk<Promise<void>> => async (dispatch, getState, { music, log }) => {
  dispatch(connectionChecked(Date.now()))
  try {
    await music.listFeeds(selectStorefront(getState()))
  } catch (error) {
    if (!(error instanceof MusicError)) log.error('checking the connection', error)
  }
  dispatch(checkConnectionLater())
}

/** Settles any doubt about the connection with one request, once the last check is old enough. */
export const checkConnection = (): Thunk => (dispatch, getState, { timers }) => {
  const { isOffline, seemsDisconnected, checkedAt } = getState().network
  if (!isOffline && !seemsDisconnected) return

  const wait = CONNECTION_CHECK_GAP_MS - msSince(checkedAt)
  if (wait > 0) timers.set('connection', wait, () => dispatch(checkConnection()))
  else void dispatch(retryConnection())
}
