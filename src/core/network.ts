import { FIRST_FEED } from '@/config/feeds'
import { CONNECTION_CHECK_GAP_MS } from '@/config/limits'
import { selectStorefront } from '@/store/auth/selectors'
import { connectionChecked } from '@/store/network/slice'
import { msSince } from '@/utils/time'
import type { Thunk } from './context'

/** The banner's Retry. How the request fares sets the banner, and clearing it restarts whatever was waiting. */
export const retryConnection = (): Thunk<Promise<void>> => async (dispatch, getState, { music }) => {
  dispatch(connectionChecked(Date.now()))
  await music.fetchFeed({ ...FIRST_FEED, storefront: selectStorefront(getState()) }, 0).catch(() => {})
}

/** Settles any doubt about the connection with up to `tries` requests, each once the last check is old enough. */
export const checkConnection = (tries = 1): Thunk => (dispatch, getState, { timers }) => {
  const { isOffline, seemsDisconnected, checkedAt } = getState().network
  if (tries === 0 || (!isOffline && !seemsDisconnected)) return

  const wait = CONNECTION_CHECK_GAP_MS - msSince(checkedAt)
  if (wait > 0) timers.set('connection', wait, () => dispatch(checkConnection(tries)))
  else void dispatch(retryConnection()).then(() => dispatch(checkConnection(tries - 1)))
}
