import { UNDO_WINDOW_MS } from '@/config/limits'
import { selectActiveFeed, selectTopCard } from '@/store/feeds/selectors'
import { selectNeedsConnection } from '@/store/player/selectors'
import { swiped } from '@/store/reactions/slice'
import type { ReactionKind } from '@/types/reaction'
import { showInterstitialIfDue } from '../ads'
import type { Thunk } from '../context'
import { saveReaction } from './saveReaction'
import { postponeTopCard, takeOverWithDeck } from './play'
import { runUndoClock, stopUndoClock } from './undo'

/** The undo clock stands still while an ad covers the screen. */
const showAdIfDue = (): Thunk<Promise<void>> => async dispatch => {
  let undoTimeLeft: number | undefined
  await dispatch(showInterstitialIfDue(() => { undoTimeLeft = dispatch(stopUndoClock()) }))
  if (undoTimeLeft !== undefined) dispatch(runUndoClock(undoTimeLeft))
}

/** It names the song that the listener saw, so a late or repeated gesture can't hit the next card. */
export const swipe = (songId: string, kind: ReactionKind): Thunk => (dispatch, getState, { storage }) => {
  const card = selectTopCard(getState())
  if (card?.song.id !== songId) return
  if (kind === 'skip' && selectNeedsConnection(getState(), card.song)) return dispatch(postponeTopCard())

  storage.withNextWrite(() => {
    void dispatch(saveReaction(card.song, kind, selectActiveFeed(getState()).id))
    dispatch(takeOverWithDeck())
    dispatch(swiped({ card, kind }))
  })
  dispatch(runUndoClock(UNDO_WINDOW_MS))
  void dispatch(showAdIfDue())
}
