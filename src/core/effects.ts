import { type ActionCreatorWithPayload, createListenerMiddleware, type UnknownAction } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import { selectIsDeckOnScreen, selectIsForeground, selectIsReady, selectScreen } from '@/store/app/selectors'
import { selectIsSubscriber, selectLibraryOwner, selectStorefront } from '@/store/auth/selectors'
import { cacheFailuresForgotten, cachingResumed } from '@/store/cache/slice'
import { selectIsPlayerBusy } from '@/store/cache/wanted'
import { songsReceived, songsRemoved } from '@/store/catalog/actions'
import { selectTopCard } from '@/store/feeds/selectors'
import { selectIsOffline } from '@/store/network/selectors'
import { selectIsLockedTrackCurrent } from '@/store/localLibrary/selectors'
import { likesOutdated, reactionsChanged } from '@/store/reactions/slice'
import { selectCurrentSong, selectProgress, selectStatus } from '@/store/player/selectors'
import { lengthMeasured, playbackEvent, songNeeded } from '@/store/player/slice'
import { selectIsWaitingForSources } from '@/store/recommendations/selectors'
import type { RootState } from '@/store/reducer'
import { resumeAfterAd, selectIsAdOver } from './ads'
import { refreshAuth } from './auth'
import { SAVED_STATE } from './boot/saved'
import type { Dispatch, Thunk } from './context'
import { reopenFeeds } from './deck/feeds'
import { followTopCard, supplySong, touchCard } from './deck/play'
import { fillDeck } from './deck/fillDeck'
import { correctQueuedSongs, dropRemovedSongs } from './feeds/queues'
import { checkConnection, checkConnectionLater } from './network'
import { rememberLength, stopLockedTrack } from './localLibrary/playing'
import { keepLikesInCache, removeFromCache } from './playback/cache'
import { drivePlayer } from './playback/driver'
import { fetchAhead, giveWayToPlayer, selectFetchAheadInputs } from './playback/fetchAhead'
import { markQueuedSongsRemoved, updateQueuedSongs } from './playback/queue'
import { savePosition, saveQueue, selectUnfinishedQueue } from './playback/savedQueue'
import { dropToPreviews, playWaitingSong } from './playback/transport'
import { renameQueue, selectQueuedPlaylist } from './playlists/list'
import { refreshEntitlements } from './purchases/entitlements'
import { dropReactedCards } from './reactions/bulk'
import { correctLikedAndRecent, markRemovedInLikedAndRecent } from './reactions/storedSongs'
import { dealIfShort } from './recommendations/deal'
import { forgetRemoteLists } from './remoteLists'

type Selector<Value> = (state: RootState) => Value
type Effect<Payload = void> = (payload: Payload) => Thunk<unknown> | UnknownAction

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
  const onAction = <Payload>(actionCreator: ActionCreatorWithPayload<Payload>, ...effects: Array<Effect<Payload>>) =>
    startListening({
      actionCreator,
      effect: ({ payload }, { dispatch }) => effects.forEach(effect => dispatch(effect(payload))),
    })

  // First, so that nothing comes between an event and the player's command.
  startListening({
    actionCreator: playbackEvent,
    effect: (_, { dispatch, getOriginalState }) => dispatch(drivePlayer(getOriginalState().player)),
  })
  onAction(songNeeded, supplySong)
  onChange(state => [selectTopCard(state)?.song.id, selectStatus(state) === 'empty'], followTopCard)
  onStart(selectIsAdOver, resumeAfterAd)
  onAction(lengthMeasured, ({ song, durationMs }) => rememberLength(song, durationMs))

  onChange(selectFetchAheadInputs, fetchAhead)
  onChange(selectIsPlayerBusy, giveWayToPlayer)
  listen((now, before) => now.cache.isCleared && selectCurrentSong(now) !== selectCurrentSong(before), [cachingResumed])
  onEnd(selectIsOffline, cacheFailuresForgotten)
  onAction(reactionsChanged, keepLikesInCache)

  onAction(songsReceived, correctQueuedSongs, updateQueuedSongs)
  onAction(songsRemoved, dropRemovedSongs, markQueuedSongsRemoved, removeFromCache)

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
  onChange(selectLibraryOwner, forgetRemoteLists)
  onChange(state => selectQueuedPlaylist(state)?.name, renameQueue)
  onEnd(selectIsSubscriber, dropToPreviews)
  onStart(selectIsLockedTrackCurrent, stopLockedTrack)
  onEnd(selectIsOffline, playWaitingSong, fillDeck)

  onChange(selectScreen, checkConnection)
  onStart(selectIsDeckOnScreen, fillDeck)
  onEnd(selectIsWaitingForSources, dealIfShort)
  onEnd(selectIsDeckOnScreen, touchCard)
  onStart(selectIsForeground, refreshAuth, refreshEntitlements, checkConnection)
  onEnd(selectIsForeground, savePosition, saveNow)

  SAVED_STATE.forEach(({ select, save }) => onChange(select, save))
  onChange(selectUnfinishedQueue, saveQueue)
  onChange(selectStatus, savePosition)
  onChange(state => Math.floor(selectProgress(state).positionMs / POSITION_SAVE_MS), savePosition)

  return middleware
}
