import { t } from '@/lang'
import { selectAccess } from '@/store/auth/selectors'
import { connect } from '../auth'
import type { Thunk } from '../context'
import { notify } from '../notices'

/** Connects again for someone who had no subscription. If nothing has changed it says so, unless connecting has had its own say. */
export const checkSubscription = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { lastId } = getState().notices
  await dispatch(connect())
  if (selectAccess(getState()) === 'noSubscription' && getState().notices.lastId === lastId) dispatch(notify(t.playlists.stillNoSubscription))
}
