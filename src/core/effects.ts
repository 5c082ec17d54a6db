import { createListenerMiddleware } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import { selectIsDeckOnScreen, selectIsForeground, selectIsReady, selectScreen } from '@/store/app/selectors'
import { selectIsSubscriber, selectStorefront } from '@/store/auth/selectors'
import { songsReceived, songsRemoved } from '@/store/catalog/actions'
import { selectTopCard } from '@/store/feeds/selectors'
import { selectLibraryOwner } from '@/store/library/selectors'
import { selectIsOffline } from '@/store/network/selectors'
import { selectIsLockedTrackCurrent } from '@/store/localLibrary/selectors'
import { selectProgress, selectStatus } from '@/store/player/selectors'
import { sourceFailed } from '@/store/player/slice'
import { likesOutdated } from '@/store/reactions/slice'
import type { RootState } from '@/store/reducer'
import { refreshAuth } from './auth'
import { SAVED_STATE } from './boot/saved'
import type { Dispatch, Thunk } from './context'
import { reopenFeeds } from './deck/feeds'
import { offerTopCard } from './deck/play'
import { fillDeck } from './deck/fillDeck'
import { correctQueuedSongs, dropRemovedSongs } from './feeds/queues'
import { forgetLibrary, outdateLibrary, retryLibrary } from './library/upkeep'
import { checkConnection, checkConnectionLater } from './network'
import { stopLockedTrack } from './localLibrary/playing'
import { savePosition, saveQueue, selectBookmarkedQueue } from './playback/bookmark'
import { fetchAhead, selectSongsAhead } from './playback/fetchAhead'
import { releasePlayback, selectIsHoldOver } from './playback/hold'
import { stopMovingOn } from './playback/pause'
import { dropToPreviews, playWaitingSong, retrySource, superviseSong } from './playback/recovery'
import { refreshEntitlements } from './purchases/entitlements'
import { dropReactedCards } from './reactions/bulk'
import { correctLikedAndRecent, markRemovedInLikedAndRecent } from './reactions/storedSongs'

type Selector<Value> = (state: RootState) => Value
type Effect = () => Thunk<unknown>

const POSITION_SAVE_MS = 5000

const saveNow: Effect = () => (_dispatch, _getState, { storage }) => storage.flush()

/** What follows from a change of state, whatever caused the change. Nothing runs until the app has booted. */
export function createEffects () {
  const { middleware, startListening } = createListenerMiddleware<RootState, Dispatch>()

  const listen = (happened: (now: RootState, before: RootState) => boolean, effects: Effect[]) => startListening({
    predicate: (_, now, before) => now !== before && selectIsReady(before) && happened(now, before),
    effect: (_, { dispatch }) => effects.forEach(effect => dispatch(effect())),
  })
  const onChange = (select: Selector<unknown>, ...effects: Effect[]) => listen((now, before) => !shallowEqual(select(now), select(before)), effects)
  const onStart = (select: Selector<boolean>, ...effects: Effect[]) => listen((now, before) => select(now) && !select(before), effects)
  const onEnd = (select: Selector<boolean>, ...effects: Effect[]) => onStart(state => !select(state), ...effects)

  onChange(selectTopCard, offerTopCard)
  onChange(state => [state.player.loadId, selectStatus(state)], superviseSong, savePosition)
  onChange(state => [selectIsSubscriber(state), ...selectSongsAhead(state)], fetchAhead)
  onStart(selectIsHoldOver, releasePlayback)
  startListening({ actionCreator: sourceFailed, effect: (_, { dispatch }) => dispatch(retrySource()) })

  startListening({
    actionCreator: songsReceived,
    effect: ({ payload }, { dispatch }) => dispatch(correctQueuedSongs(payload)),
  })
  startListening({
    actionCreator: songsRemoved,
    effect: ({ payload }, { dispatch }) => dispatch(dropRemovedSongs(payload)),
  })

  startListening({
    actionCreator: songsReceived,
    effect: ({ payload }, { dispatch }) => dispatch(correctLikedAndRecent(payload)),
  })
  startListening({
    actionCreator: songsRemoved,
    effect: ({ payload }, { dispatch }) => dispatch(markRemovedInLikedAndRecent(payload)),
  })
  startListening({ actionCreator: likesOutdated, effect: (_, { dispatch }) => dispatch(dropReactedCards()) })

  onStart(selectIsOffline, checkConnectionLater)
  onChange(selectStorefront, reopenFeeds)
  onChange(selectLibraryOwner, forgetLibrary)
  onEnd(selectIsSubscriber, dropToPreviews)
  onStart(selectIsLockedTrackCurrent, stopLockedTrack)
  onEnd(selectIsOffline, playWaitingSong, fillDeck, retryLibrary)

  onChange(selectScreen, checkConnection)
  onStart(selectIsDeckOnScreen, fillDeck)
  onEnd(selectIsDeckOnScreen, stopMovingOn)
  onStart(selectIsForeground, refreshAuth, refreshEntitlements, checkConnection, outdateLibrary)
  onEnd(selectIsForeground, savePosition, saveNow)

  SAVED_STATE.forEach(({ select, save }) => onChange(select, save))
  onChange(selectBookmarkedQueue, saveQueue)
  onChange(state => Math.floor(selectProgress(state).positionMs / POSITION_SAVE_MS), savePosition)

  return middleware
}
