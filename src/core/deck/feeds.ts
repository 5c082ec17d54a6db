import { selectActiveFeed, selectCards, selectCursor, selectSources, selectTopCard } from '@/store/feeds/selectors'
import { cursorChanged, failuresForgotten, feedChosen, feedListOutdated, feedsReset } from '@/store/feeds/slice'
import { selectIsOffline } from '@/store/network/selectors'
import { selectWantsSound } from '@/store/player/selectors'
import { preferencesChanged } from '@/store/preferences/slice'
import { selectIsTopCardCurrent } from '@/store/queue/selectors'
import { undoEnded } from '@/store/reactions/slice'
import type { FeedCursor } from '@/types/feed'
import type { Song } from '@/types/song'
import type { Thunk } from '../context'
import { unexhausted, withPassedQueued } from '../feeds/cursor'
import { checkConnection, retryConnection } from '../network'
import { fillDeck } from './fillDeck'
import { takeOverWithDeck } from './play'

const changeSources = (change: (cursor: FeedCursor) => FeedCursor): Thunk => (dispatch, getState) => {
  for (const { id } of selectSources(getState())) {
    const cursor = selectCursor(getState(), id)
    if (cursor) dispatch(cursorChanged(change(cursor)))
  }
}

const switchDeck = ({ feedId, seed }: { feedId?: string, seed?: Song }): Thunk => dispatch => {
  dispatch(undoEnded())
  dispatch(failuresForgotten())
  dispatch(feedChosen({ seed }))
  if (feedId) dispatch(preferencesChanged({ feedId }))
  dispatch(changeSources(unexhausted))
  dispatch(takeOverWithDeck())
  dispatch(checkConnection())
  void dispatch(fillDeck())
}

/** Takes a feed's id, or a kind of feed for its first. */
export const chooseFeed = (feedId: string): Thunk => (dispatch, getState) => {
  if (feedId !== selectActiveFeed(getState()).id) dispatch(switchDeck({ feedId }))
}

export const openMoreLikeThis = (seed: Song): Thunk => (dispatch, _, { navigator }) => {
  navigator.selectTab('Discover')
  dispatch(switchDeck({ seed }))
}

/** Goes back to the feed that was open before. */
export const closeMoreLikeThis = (): Thunk => switchDeck({})

/** Retry after an error, and "Check again" on an exhausted feed. */
export const retryFeed = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  dispatch(failuresForgotten())
  dispatch(feedListOutdated())
  dispatch(changeSources(cursor => unexhausted(withPassedQueued(cursor))))
  await dispatch(selectIsOffline(getState()) ? retryConnection() : fillDeck())
}

/** Drops the open feeds, and opens the one on screen from what is stored. A card that is playing stays on top. */
export const reopenFeeds = (): Thunk => (dispatch, getState) => {
  const isPlaying = selectIsTopCardCurrent(getState()) && selectWantsSound(getState())
  const kept = selectCards(getState()).slice(0, isPlaying ? 1 : 0)
  dispatch(undoEnded())
  dispatch(feedsReset(kept))
  void dispatch(fillDeck())
}

/** For a card's menu, which may stay open while the deck moves on. */
export const readIsTopCard = (song: Song): Thunk<boolean> => (_, getState) =>
  selectTopCard(getState())?.song.id === song.id
