import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { CATALOG_FEEDS, type FeedDefinition, FIRST_FEED, FOR_YOU, MORE_LIKE_THIS } from '@/config/feeds'
import { CARDS_ON_SCREEN, EMPTY_FETCHES_TO_EXHAUST } from '@/config/limits'
import type { Card, FeedCursor } from '@/types/feed'
import type { Song } from '@/types/song'
import { isSameRecording } from '../../../common/matching/songKeys'
import { selectIsOffline } from '../network/selectors'
import type { RootState } from '../reducer'

export type DeckStatus = 'ready' | 'loading' | 'exhausted' | 'offline' | 'timeout' | 'failed'

const SWIPES_TO_SETTLE_IN = 3
const NO_SONGS: readonly Song[] = []

export const selectCatalogFeeds = (_state: RootState) => CATALOG_FEEDS

/** Every feed that has a chip, in the chips' order. */
export const selectFeeds = createSelector([selectCatalogFeeds], feeds =>
  feeds.flatMap(feed => feed.id === FIRST_FEED.id ? [feed, FOR_YOU] : [feed]))

export const selectSeed = (state: RootState) => state.feeds.seed

export const selectActiveFeed = createSelector(
  [selectFeeds, selectSeed, (state: RootState) => state.preferences.feedId],
  (feeds, seed, feedId): FeedDefinition => seed ? MORE_LIKE_THIS : feeds.find(feed => feed.id === feedId) ?? FIRST_FEED,
)

/** The catalog's feeds that the deck draws on. For You's are the same for every listener. */
export const selectSources = createSelector(
  [selectActiveFeed, selectCatalogFeeds, selectSeed],
  (active, feeds, seed): readonly FeedDefinition[] => {
    if (!active.isMix) return [active]
    if (seed) return feeds.filter(feed => feed.kind === 'genre' && feed.label === seed.genre)
    return feeds.filter(feed => feed.id === FIRST_FEED.id || feed.kind === 'genre' || feed.query === 'global')
  },
)

export const isExhausted = (cursor: FeedCursor) => cursor.emptyFetches >= EMPTY_FETCHES_TO_EXHAUST

export const selectCursor = (state: RootState, feedId: string) => state.feeds.cursors[feedId]

const withoutRecording = weakMapMemoize((songs: readonly Song[], gone: Song): readonly Song[] =>
  songs.filter(song => !isSameRecording(song, gone)))

/** The songs that a feed has on offer, in order. */
export function selectQueue (state: RootState, feedId: string): readonly Song[] {
  const { withdrawn } = state.feeds
  const queue = selectCursor(state, feedId)?.queue ?? NO_SONGS
  return withdrawn ? withoutRecording(queue, withdrawn) : queue
}

const cardOf = weakMapMemoize((song: Song): Card => ({ song }))
const cardsOf = weakMapMemoize((songs: readonly Song[]): readonly Card[] => songs.map(song => cardOf(song)))
const songsOf = (cards: readonly Card[]): readonly Song[] => cards.map(card => card.song)

function selectDeck (state: RootState): readonly Card[] {
  const { id } = selectActiveFeed(state)
  return selectCursor(state, id) ? cardsOf(selectQueue(state, id)) : state.feeds.picks
}

/** The cards on screen, top first. */
export const selectCards = createSelector([selectDeck], (cards): readonly Card[] => cards.slice(0, CARDS_ON_SCREEN))
export const selectTopCard = (state: RootState) => selectDeck(state)[0]

/** The top card's song, and all those that are lined up behind it. */
export const selectUpcomingSongs = createSelector([selectDeck], songsOf)
export const selectPassedCards = (state: RootState) => state.feeds.passed
export const selectPassedSongs = createSelector([selectPassedCards], songsOf)

/** Whether the listener is swiping through this feed, and not just flicking between feeds. */
export const selectIsSettledIn = (state: RootState) => state.feeds.swipes >= SWIPES_TO_SETTLE_IN

export function selectDeckStatus (state: RootState): DeckStatus {
  if (selectTopCard(state)) return 'ready'

  const { fetching, failures } = state.feeds
  const sources = selectSources(state)
  const ids = [selectActiveFeed(state), ...sources].map(feed => feed.id)
  // An error stays on screen while the app tries again by itself.
  if (ids.some(id => fetching[id] && !failures[id])) return 'loading'
  if (selectIsOffline(state)) return 'offline'
  if (ids.some(id => failures[id]?.kind === 'timeout')) return 'timeout'
  if (ids.some(id => failures[id])) return 'failed'

  const cursors = sources.map(({ id }) => selectCursor(state, id))
  return cursors.every(cursor => cursor && isExhausted(cursor)) ? 'exhausted' : 'loading'
}
