import { selectIsDeckOnScreen } from '@/store/app/selectors'
import { selectTopCard } from '@/store/feeds/selectors'
import { selectStatus, selectWantsSound } from '@/store/player/selectors'
import { missesForgotten } from '@/store/player/slice'
import { selectIsTopCardCurrent } from '@/store/queue/selectors'
import { listLeft } from '@/store/queue/slice'
import type { Thunk } from '../context'
import { passTopCard, returnCard } from '../feeds/queues'
import { stopMovingOn, togglePlayback } from '../playback/pause'
import { cueSong, startSong, stop } from '../playback/start'
import { fillDeck } from './fillDeck'

/** Plays the top card, or waits in silence for there to be one. */
export const playTopCard = (): Thunk => (dispatch, getState) => {
  dispatch(listLeft())
  const card = selectTopCard(getState())
  dispatch(card ? startSong(card.song) : stop({ isAwaitingCard: true }))
}

/** The listener turned to the deck, whatever was playing. */
export const takeOverWithDeck = (): Thunk => dispatch => {
  dispatch(missesForgotten())
  dispatch(playTopCard())
}

/** An empty player takes the top card, and plays it only for a listener who is waiting on Discover. */
export const offerTopCard = (): Thunk => (dispatch, getState) => {
  const card = selectTopCard(getState())
  const { song, isAwaitingCard } = getState().player
  if (card && !song) dispatch(isAwaitingCard && selectIsDeckOnScreen(getState()) ? startSong(card.song) : cueSong(card.song))
}

/** Runs a change that may take the playing card away, and keeps the player with the card that is then on top. */
export const changeDeck = (change: () => void): Thunk => (dispatch, getState) => {
  const wasCurrent = selectIsTopCardCurrent(getState())
  change()
  if (!wasCurrent || selectIsTopCardCurrent(getState())) return

  const card = selectTopCard(getState())
  if (selectWantsSound(getState()) || selectStatus(getState()) === 'waiting') dispatch(playTopCard())
  else dispatch(card ? cueSong(card.song) : stop())
}

export const tapCard = (): Thunk => (dispatch, getState) => {
  dispatch(selectIsTopCardCurrent(getState()) ? togglePlayback() : takeOverWithDeck())
}

/** A finger is on the card, so an unavailable one must not slip away under it. */
export const touchCard = (): Thunk => stopMovingOn()

export const playNextCard = (): Thunk => (dispatch, getState) => {
  if (selectIsTopCardCurrent(getState())) dispatch(passTopCard())
  dispatch(playTopCard())
  void dispatch(fillDeck())
}

/** Goes back to the last card that was passed, and returns whether there was one. */
export const playPassedCard = (): Thunk<boolean> => (dispatch, getState) => {
  const card = getState().feeds.passed.at(-1)
  if (!card) return false
  dispatch(returnCard(card))
  dispatch(playTopCard())
  return true
}
