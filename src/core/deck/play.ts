import { UNAVAILABLE_PAUSE_MS } from '@/config/limits'
import { t } from '@/lang'
import { selectIsDeckOnScreen, selectIsForeground, selectScreen } from '@/store/app/selectors'
import { selectCards, selectPassedCards, selectTopCard } from '@/store/feeds/selectors'
import { selectModeFor, selectStatus, selectWantsSound } from '@/store/player/selectors'
import { type MoveCause, playbackEvent } from '@/store/player/slice'
import { selectCurrentEntry, selectIsTopCardCurrent } from '@/store/queue/selectors'
import { undoEnded } from '@/store/reactions/slice'
import type { RootState } from '@/store/reducer'
import type { Thunk } from '../context'
import { passTopCard, returnCard } from '../feeds/queues'
import { notify } from '../notices'
import { leaveList } from '../playback/list'
import { isAutomatic, stepInQueue, togglePlayback } from '../playback/transport'
import { fillDeck } from './fillDeck'

/** Plays the top card, or waits in silence for there to be one. */
const playTopCard = (options: { isAutomatic: boolean }): Thunk => (dispatch, getState) => {
  dispatch(leaveList())
  const card = selectTopCard(getState())
  dispatch(playbackEvent(card ? { type: 'play', song: card.song, ...options } : { type: 'expect' }))
}

/** The listener turned to the deck, whatever was playing. */
export const takeOverWithDeck = () => playTopCard({ isAutomatic: false })

/** Whether a new top card should play. One that was waited for starts only if the listener is still there. */
function selectIsListening (state: RootState): boolean {
  const status = selectStatus(state)
  if (status !== 'expecting') return selectWantsSound(state) || status === 'waiting'
  return selectIsDeckOnScreen(state) || (selectIsForeground(state) && selectScreen(state) === 'NowPlaying')
}

/** Unless a queued song is current, keeps the player with the top card, whatever has put another one there. */
export const followTopCard = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  // Whatever moved the deck may be about to play the new card itself.
  await Promise.resolve()
  const state = getState()
  const card = selectTopCard(state)
  if (selectCurrentEntry(state) || card?.song.id === state.player.song?.id) return

  if (selectIsListening(state)) dispatch(playTopCard({ isAutomatic: true }))
  else dispatch(playbackEvent(card ? { type: 'cue', song: card.song } : { type: 'clear' }))
}

/** A tap on a card that has nothing to play leaves it where it is. */
export const tapCard = (): Thunk => (dispatch, getState) => {
  const card = selectTopCard(getState())
  if (!selectIsTopCardCurrent(getState())) dispatch(takeOverWithDeck())
  else if (card && selectModeFor(getState(), card.song)) dispatch(togglePlayback())
}

/** A finger is on the card, or the listener has looked away, so an unavailable one must not slip off. */
export const touchCard = (): Thunk => (_dispatch, _getState, { timers }) => timers.clear('unavailable')

/** For a skip of a song that couldn't be heard. It records no reaction, so the song is offered again. */
export const postponeTopCard = (): Thunk => dispatch => {
  dispatch(undoEnded())
  dispatch(passTopCard())
  dispatch(takeOverWithDeck())
  dispatch(notify(t.player.postponed))
  void dispatch(fillDeck())
}

/** Plays one of the cards on screen, passing those above it. */
export const playCard = (songId: string): Thunk => (dispatch, getState) => {
  const depth = selectCards(getState()).findIndex(card => card.song.id === songId)
  if (depth < 0) return
  for (let passed = 0; passed < depth; passed++) dispatch(passTopCard())
  dispatch(takeOverWithDeck())
  void dispatch(fillDeck())
}

/** Songs that the listener queued come before the next card. */
const moveOn = (cause: MoveCause): Thunk => (dispatch, getState) => {
  if (selectIsTopCardCurrent(getState())) dispatch(passTopCard())
  if (!dispatch(stepInQueue(1, cause))) dispatch(playTopCard({ isAutomatic: isAutomatic(cause) }))
  void dispatch(fillDeck())
}

const moveOnLater = (): Thunk => (dispatch, getState, { timers }) => {
  const { loadId } = getState().player
  timers.set('unavailable', UNAVAILABLE_PAUSE_MS, () => {
    const { player } = getState()
    if (player.loadId === loadId && !player.isHeld) dispatch(moveOn('unavailable'))
  })
}

const playPassedCard = (): Thunk => (dispatch, getState) => {
  const card = selectPassedCards(getState()).at(-1)
  if (!card) return
  dispatch(returnCard(card))
  dispatch(takeOverWithDeck())
}

/** The deck's answer when playback needs a song. A card stays for as long as someone may be looking at it. */
export const supplySong = (cause: MoveCause): Thunk => (dispatch, getState) => {
  const state = getState()
  const isSeen = cause === 'ended' ? selectIsDeckOnScreen(state) : selectIsForeground(state)

  if (cause === 'previous') dispatch(playPassedCard())
  else if (cause === 'next' || !isSeen || !selectIsTopCardCurrent(state)) dispatch(moveOn(cause))
  else if (cause === 'unavailable') dispatch(moveOnLater())
  else if (cause === 'ended') dispatch(stepInQueue(1, cause))
}
