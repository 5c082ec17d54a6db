import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { emptyKind, FEED_LIST, FIRST_FEED, FOR_YOU, isMix, MORE_LIKE_THIS } from '@/config/feeds'
import { CARDS_ON_SCREEN, EMPTY_FETCHES_TO_EXHAUST } from '@/config/limits'
import { type Card, type FeedCursor, type FeedDefinition, feedKindSchema } from '@/types/feed'
import type { Song } from '@/types/song'
import { STANDARD_FEEDS } from '../../../common/feeds/definitions'
import { playableEdition } from '../../../common/feeds/editions'
import { genresOf, isBroadGenre } from '../../../common/feeds/genres'
import { isSameRecording, uniqueRecordings } from '../../../common/matching/recordings'
import { selectIsOffline } from '../network/selectors'
import type { RootState } from '../reducer'

export type DeckStatus = 'ready' | 'loading' | 'noFeeds' | 'exhausted' | 'offline' | 'timeout' | 'failed'

const SWIPES_TO_SETTLE_IN = 3
const NO_SONGS: readonly Song[] = []
const BROAD_FEED_IDS = [FIRST_FEED.id, 'chart-global']
/** A catalog may have hundreds of genres. All New holds the songs of those that are left out. */
const GENRES_IN_FOR_YOU = 30

export const selectListedFeeds = (state: RootState) => state.feeds.listed

/** Until the catalog has said which feeds it has, the standard ones are assumed. */
const selectCatalogFeeds = (state: RootState) => selectListedFeeds(state) ?? STANDARD_FEEDS

/** Every feed that has a chip, in the chips' order. */
export const selectFeeds = createSelector([selectCatalogFeeds], feeds =>
  feeds.flatMap(feed => feed.id === FIRST_FEED.id ? [feed, FOR_YOU] : [feed]))

export const selectSeed = (state: RootState) => state.feeds.seed

/** The chosen feed, or if the catalog has no such feed, the first of its kind. An id starts with its kind. */
export const selectChosenFeed = createSelector(
  [selectFeeds, (state: RootState) => state.preferences.feedId],
  (feeds, feedId): FeedDefinition => {
    const kind = feedKindSchema.options.find(option => feedId.startsWith(option)) ?? FIRST_FEED.kind
    return feeds.find(feed => feed.id === feedId) ?? feeds.find(feed => feed.kind === kind) ?? emptyKind(kind)
  },
)

export const selectActiveFeed = (state: RootState) => selectSeed(state) ? MORE_LIKE_THIS : selectChosenFeed(state)

/** The catalog's feeds that the deck draws on. For You's are the same for every listener. */
export const selectSources = createSelector(
  [selectActiveFeed, selectCatalogFeeds, selectSeed],
  (active, feeds, seed): readonly FeedDefinition[] => {
    if (!isMix(active)) return feeds.filter(feed => feed.id === active.id)

    const genres = feeds.filter(feed => feed.kind === 'genre')
    if (seed) {
      // The last is the most specific, as Metal is after Rock.
      return genresOf(seed.genre ?? '').flatMap(({ id }) => genres.filter(feed => feed.query === id)).slice(-1)
    }
    genres.sort((a, b) => Number(isBroadGenre(b.query)) - Number(isBroadGenre(a.query)))
    return [...feeds.filter(feed => BROAD_FEED_IDS.includes(feed.id)), ...genres.slice(0, GENRES_IN_FOR_YOU)]
  },
)

const isExhausted = (cursor: FeedCursor) => cursor.emptyFetches >= EMPTY_FETCHES_TO_EXHAUST

export const selectCursor = (state: RootState, feedId: string) => state.feeds.cursors[feedId]

/** A queue holds every edition of a recording, since the catalog may drop any one of them. */
const oneEditionEach = weakMapMemoize((songs: readonly Song[]): readonly Song[] =>
  uniqueRecordings(songs.map(song => playableEdition(song, songs))))

const withoutRecording = weakMapMemoize((songs: readonly Song[], gone: Song): readonly Song[] => {
  const others = songs.filter(song => !isSameRecording(song, gone))
  return others.length < songs.length ? others : songs
})

/** The songs that a feed has on offer, in order. */
export function selectQueue (state: RootState, feedId: string): readonly Song[] {
  const { withdrawn } = state.feeds
  const queue = selectCursor(state, feedId)?.queue ?? NO_SONGS
  return oneEditionEach(withdrawn ? withoutRecording(queue, withdrawn) : queue)
}

export function selectNewCount (state: RootState, feedId: string): number {
  const newIds = selectCursor(state, feedId)?.newIds
  return newIds?.length ? selectQueue(state, feedId).filter(song => newIds.includes(song.id)).length : 0
}

export const selectIsNew = (state: RootState, songId: string): boolean =>
  selectCursor(state, selectActiveFeed(state).id)?.newIds.includes(songId) ?? false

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
export const selectSongsOnScreen = (state: RootState, feedId: string) =>
  selectActiveFeed(state).id === feedId ? songsOf(selectCards(state)) : NO_SONGS

/** The top card's song, and all those that are lined up behind it. */
export const selectUpcomingSongs = createSelector([selectDeck], songsOf)
export const selectPassedCards = (state: RootState) => state.feeds.passed
export const selectPassedSongs = createSelector([selectPassedCards], songsOf)

/** Whether the listener is swiping through this feed, and not just flicking between feeds. */
export const selectIsSettledIn = (state: RootState) => state.feeds.swipes >= SWIPES_TO_SETTLE_IN

export function selectDeckStatus (state: RootState): DeckStatus {
  if (selectTopCard(state)) return 'ready'

  const { fetching, failures } = state.feeds
  const feed = selectActiveFeed(state)
  const sources = selectSources(state)
  const hasFeed = isMix(feed) || sources.length > 0
  const ids = hasFeed ? [feed, ...sources].map(({ id }) => id) : [FEED_LIST]
  // An error stays on screen while the app tries again by itself.
  if (ids.some(id => fetching[id] && !failures[id])) return 'loading'
  if (selectIsOffline(state)) return 'offline'
  if (ids.some(id => failures[id]?.kind === 'timeout')) return 'timeout'
  if (ids.some(id => failures[id])) return 'failed'
  if (!hasFeed) return 'noFeeds'

  const cursors = sources.map(({ id }) => selectCursor(state, id))
  return cursors.every(cursor => cursor && isExhausted(cursor)) ? 'exhausted' : 'loading'
}
