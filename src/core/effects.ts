import { selectIsDeckOnScreen, selectIsForeground, selectScreen } from '@/store/app/selectors'
import { selectIsSubscriber, selectLibraryOwner, selectStorefront } from '@/store/auth/selectors'
import { cacheFailuresForgotten, cachingResumed } from '@/store/cache/slice'
import { selectIsPlayerBusy } from '@/store/cache/wanted'
import { songsReceived, songsRemoved } from '@/store/catalog/actions'
import { selectTopCard } from '@/store/feeds/selectors'
import { selectIsLockedTrackCurrent } from '@/store/localLibrary/selectors'
import { selectIsOffline } from '@/store/network/selectors'
import { selectCurrentSong, selectProgress, selectStatus } from '@/store/player/selectors'
import { lengthMeasured, playbackEvent, songNeeded } from '@/store/player/slice'
import { likesOutdated, reactionsChanged, swiped } from '@/store/reactions/slice'
import { selectIsWaitingForSources } from '@/store/recommendations/selectors'
import type { Log } from '@/types/log'
import { resumeAfterAd, selectIsAdOver } from './ads'
import { refreshAuth } from './auth'
import { SAVED_STATE } from './boot/saved'
import type { Thunk } from './context'
import { reopenFeeds } from './deck/feeds'
import { fillDeck } from './deck/fillDeck'
import { followTopCard, supplySong, touchCard } from './deck/play'
import { dropRemovedSongs } from './feeds/queues'
import { createListeners } from './listeners'
import { rememberLength, stopLockedTrack } from './localLibrary/playing'
import { checkConnection, checkConnectionLater } from './network'
import { downloadSwiped, keepLikesInCache, removeFromCache } from './playback/cache'
import { drivePlayer } from './playback/driver'
import { fetchAhead, giveWayToPlayer, selectFetchAheadInputs } from './playback/fetchAhead'
import { markQueuedSongsRemoved, updateQueuedSongs } from './playback/queue'
import { savePosition, saveQueue, selectUnfinishedQueue } from './playback/savedQueue'
import { dropToPreviews, playWaitingSong } from './playback/transport'
import { renameQueue, selectQueuedPlaylist } from './playlists/list'
import { refreshEntitlements } from './purchases/entitlements'
import { dropReactedCards } from './reactions/bulk'
import { correctStoredSongs, markRemovedInLikedAndRecent } from './reactions/storedSongs'
import { dealIfShort } from './recommendations/deal'
import { forgetRemoteLists } from './remoteLists'

const POSITION_SAVE_MS = 5000

const saveNow = (): Thunk => (_dispatch, _getState, { storage }) => storage.flush()

/** What follows from a change, whatever caused it. This is how a lower part of the core reaches a higher one. */
export function createEffects (log: Log) {
  const { middleware, onAction, onChange, onStart, onEnd, when } = createListeners(log)

  // The player comes first, so that nothing runs between an event and its command.
  onAction(playbackEvent, (_, before) => drivePlayer(before.player))
  onAction(songNeeded, supplySong)
  onChange(state => [selectTopCard(state)?.song.id, selectStatus(state) === 'empty'], followTopCard)
  onStart(selectIsAdOver, resumeAfterAd)
  onAction(lengthMeasured, ({ song, durationMs }) => rememberLength(song, durationMs))

  // The cache
  onChange(selectFetchAheadInputs, fetchAhead)
  onChange(selectIsPlayerBusy, giveWayToPlayer)
  when((now, before) => now.cache.isCleared && selectCurrentSong(now) !== selectCurrentSong(before), cachingResumed)
  onEnd(selectIsOffline, cacheFailuresForgotten)
  onAction(swiped, ({ card }) => downloadSwiped(card.song))
  onAction(reactionsChanged, keepLikesInCache)

  // Stored songs
  onAction(songsReceived, correctStoredSongs, updateQueuedSongs)
  onAction(songsRemoved, dropRemovedSongs, markQueuedSongsRemoved, removeFromCache, markRemovedInLikedAndRecent)
  onAction(likesOutdated, dropReactedCards)

  // The account and purchases
  onChange(selectStorefront, reopenFeeds)
  onChange(selectLibraryOwner, forgetRemoteLists)
  onChange(state => selectQueuedPlaylist(state)?.name, renameQueue)
  onEnd(selectIsSubscriber, dropToPreviews)
  onStart(selectIsLockedTrackCurrent, stopLockedTrack)

  // The connection
  onStart(selectIsOffline, checkConnectionLater)
  onEnd(selectIsOffline, playWaitingSong, fillDeck)
  onChange(selectScreen, checkConnection)

  // What is on screen
  onStart(selectIsDeckOnScreen, fillDeck)
  onEnd(selectIsWaitingForSources, dealIfShort)
  onEnd(selectIsDeckOnScreen, touchCard)
  onStart(selectIsForeground, refreshAuth, refreshEntitlements, checkConnection)

  // Saving
  onEnd(selectIsForeground, savePosition, saveNow)
  SAVED_STATE.forEach(({ select, save }) => onChange(select, save))
  onChange(selectUnfinishedQueue, saveQueue)
  onChange(selectStatus, savePosition)
  onChange(state => Math.floor(selectProgress(state).positionMs / POSITION_SAVE_MS), savePosition)

  return middleware
}
