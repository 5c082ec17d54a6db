import { createSelector } from '@reduxjs/toolkit'
import { FOR_YOU, MORE_LIKE_THIS } from '@/config/feeds'
import { type FeedDefinition, TOP_OF_FEED } from '@/types/feed'
import { selectActiveFeed, selectCursor, selectSeed, selectSources, selectTopCard } from '../feeds/selectors'
import { selectIsOffline } from '../network/selectors'
import type { RootState } from '../reducer'

/** From this many likes on, they say more than the genres that were chosen to start from. */
const LIKES_TO_GO_ON = 5

export const selectRelated = (state: RootState) => state.recommendations.related

/** The deck has no cards, and some source has yet to give its first answer or to fail. */
export function selectIsStartingCold (state: RootState): boolean {
  if (selectTopCard(state) || selectIsOffline(state)) return false

  const isUnread = ({ id }: FeedDefinition) => (selectCursor(state, id)?.offset ?? TOP_OF_FEED) === TOP_OF_FEED
  const unread = selectSources(state).filter(isUnread)
  if (selectSeed(state) && !selectRelated(state)) unread.push(MORE_LIKE_THIS)
  return unread.some(({ id }) => !state.feeds.failures[id])
}

export const selectIsWaitingForSources = (state: RootState): boolean =>
  state.recommendations.isPatient && selectIsStartingCold(state)

function selectIsNewListener (state: RootState): boolean {
  const { likes, chosenFeedIds } = state.recommendations
  const enoughLikes = chosenFeedIds.length > 0 ? LIKES_TO_GO_ON : 1
  return selectActiveFeed(state).id === FOR_YOU.id && likes !== undefined && likes < enoughLikes
}

/** The genres that For You offers a new listener. A choice steers the deck only while it is on offer. */
export const selectStartingGenres = createSelector(
  [selectIsNewListener, selectSources, (state: RootState) => state.recommendations.chosenFeedIds],
  (isNewListener, sources, chosenIds) => {
    const genres = sources.filter(feed => feed.kind === 'genre')
    if (!isNewListener || genres.length < 2) return []
    return genres.map(({ id, label }) => ({ id, label, isChosen: chosenIds.includes(id) }))
  },
)
