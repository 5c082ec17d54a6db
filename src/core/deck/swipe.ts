import { UNDO_WINDOW_MS } from '@/config/limits'
import { selectActiveFeed, selectTopCard } from '@/store/feeds/selectors'
import { swiped } from '@/store/reactions/slice'
import type { ReactionKind } from '@/types/reaction'
import { showInterstitialIfDue } from '../ads'
import type { Thunk } from '../context'
import { takeOverWithDeck } from './play'
import { saveReaction } from './saveReaction'
import { runUndoClock } from './undo'

/** It names the song that the listener saw, so a late or repeated gesture can't hit the next card. */
export const swipe = (songId: string, kind: ReactionKind): Thunk => (dispatch, getState, { storage }) => {
  const card = selectTopCard(getState())
  if (card?.song.id !== songId) return

  storage.withNextWrite(() => {
    void dispatch(saveReaction(card.song, kind, selectActiveFeed(getState()).id))
    dispatch(takeOverWithDeck())
    dispatch(swiped({ card, kind }))
  })
  dispatch(runUndoClock(UNDO_WINDOW_MS))
  void dispatch(showInterstitialIfDue())
}
