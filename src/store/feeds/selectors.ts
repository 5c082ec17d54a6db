import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { type FeedDefinition, FEEDS, FIRST_FEED, FOR_YOU, FOR_YOU_SOURCES } from '@/config/feeds'
import { CARDS_ON_SCREEN, EMPTY_FETCHES_TO_EXHAUST } from '@/config/limits'
import type { Card, FeedCursor } from '@/types/feed'
import type { Song } from '@/types/song'
import { selectIsOffline } from '../network/selectors'
import type { RootState } from '../reducer'

export type DeckStatus = 'ready' | 'loading' | 'exhausted' | 'offline' | 'timeout' | 'failed'

export const selectActiveFeed = (state: RootState): FeedDefinition => FEEDS.find(feed => feed.id === state.preferences.feedId) ?? FIRST_FEED

/** The catalog's feeds that the deck draws on. */
export function selectSources (state: RootState): readonly FeedDefinition[] {
  const feed = selectActiveFeed(state)
  return feed === FOR_YOU ? FOR_YOU_SOURCES : [feed]
}

export const isExhausted = (cursor: FeedCursor) => cursor.emptyFetches >= EMPTY_FETCHES_TO_EXHAUST

export const selectCursor = (state: RootState, feedId: string) => state.feeds.cursors[feedId]

const cardOf = weakMapMemoize((song: Song): Card => ({ song }))

const selectQueuedCards = createSelector(
  [(state: RootState) => selectCursor(state, selectActiveFeed(state).id)?.queue],
  (queue = []) => queue.slice(0, CARDS_ON_SCREEN).map(song => cardOf(song)),
)

/** The cards on screen, top first. */
export const selectCards = (state: RootState): readonly Card[] =>
  selectActiveFeed(state) === FOR_YOU ? state.feeds.picks : selectQueuedCards(state)

export const selectTopCard = (state: RootState) => selectCards(state)[0]

export function selectDeckStatus (state: RootState): DeckStatus {
  if (selectTopCard(state)) return 'ready'

  const sources = selectSources(state)
  const fetches = [selectActiveFeed(state), ...sources].map(({ id }) => state.feeds.fetches[id])
  if (fetches.includes('running')) return 'loading'
  if (selectIsOffline(state)) return 'offline'
  if (fetches.some(Boolean)) return fetches.includes('timeout') ? 'timeout' : 'failed'

  const cursors = sources.map(({ id }) => selectCursor(state, id))
  return cursors.every(cursor => cursor && isExhausted(cursor)) ? 'exhausted' : 'loading'
}
