import { bootFailed, bootFinished, bootStarted, screenShown } from '@/store/app/slice'
import { deviceRegionRead } from '@/store/auth/slice'
import { preferencesChanged } from '@/store/preferences/slice'
import type { ScreenName } from '@/types/navigation'
import { delay } from '@/utils/time'
import { connect, refreshAuth } from '../auth'
import { resumeLongJobs } from '../backup/restore'
import type { Thunk } from '../context'
import { fillDeck } from '../deck/fillDeck'
import { takeOverWithDeck } from '../deck/play'
import { openCache } from '../playback/cache'
import { restoreQueue, selectResumedTab } from '../playback/savedQueue'
import { refreshEntitlements } from '../purchases/entitlements'
import { emptyTransferFolder } from '../transfer/folder'
import { checkFormat, NewerFormatError } from './format'
import { listenToDevice } from './listen'
import { SAVED_STATE } from './saved'

/** Long enough for a service that knows its state, so that the first song starts in the right mode. */
const AUTH_WAIT_MS = 300

const showRoot = (): Thunk => (dispatch, getState, { navigator }) => {
  if (!getState().preferences.isOnboarded) return navigator.setRoot('Onboarding')

  const tab = selectResumedTab(getState()) ?? 'Discover'
  // The first card can be ready before the screen is, and needn't wait for it.
  dispatch(screenShown(tab))
  navigator.setRoot('Tabs', tab)
}

const enter = (): Thunk => (dispatch, getState) => {
  if (getState().preferences.isOnboarded) {
    if (!selectResumedTab(getState())) dispatch(takeOverWithDeck())
    void dispatch(fillDeck())
  }
  dispatch(showRoot())
}

/** Answers each launch event, and the Retry of a failed boot. However often it runs, the app boots once. */
export const launch = (): Thunk<Promise<void>> => async (dispatch, getState, { storage, device, navigator, log }) => {
  const { phase } = getState().app
  if (phase === 'ready') dispatch(showRoot())
  if (phase === 'ready' || phase === 'booting') return

  dispatch(bootStarted())
  dispatch(deviceRegionRead(device.region))
  try {
    await checkFormat(storage)
    await Promise.all(SAVED_STATE.map(({ restore }) => dispatch(restore())))
    await Promise.all([dispatch(restoreQueue()), dispatch(openCache())])
  } catch (error) {
    log.error('starting', error)
    dispatch(bootFailed(error instanceof NewerFormatError ? 'newerFormat' : 'unreadable'))
    navigator.setRoot('BootFailed')
    return
  }

  dispatch(bootFinished())
  dispatch(listenToDevice())
  void dispatch(refreshEntitlements())
  void dispatch(emptyTransferFolder())
  await Promise.race([dispatch(refreshAuth()), delay(AUTH_WAIT_MS)])
  dispatch(enter())
  void dispatch(resumeLongJobs())
}

export const finishOnboarding = (choice: 'allow' | 'notNow'): Thunk<Promise<void>> => async (dispatch, getState) => {
  if (choice === 'allow') await dispatch(connect())
  if (getState().preferences.isOnboarded) return
  dispatch(preferencesChanged({ isOnboarded: true }))
  dispatch(enter())
}

export const showScreen = (screen: ScreenName): Thunk => dispatch => {
  dispatch(screenShown(screen))
}
