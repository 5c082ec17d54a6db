import { shallowEqual } from 'react-redux'
import { CARDS_AHEAD } from '@/config/cache'
import { isMix } from '@/config/feeds'
import { CARDS_ON_SCREEN } from '@/config/limits'
import { selectIsDeckOnScreen } from '@/store/app/selectors'
import { selectIsCached } from '@/store/cache/selectors'
import {
  selectActiveFeed,
  selectCards,
  selectIsSettledIn,
  selectPassedCards,
  selectPassedSongs,
  selectQueue,
  selectSeed,
  selectSources,
} from '@/store/feeds/selectors'
import { fetchSettled, picksChanged } from '@/store/feeds/slice'
import { selectIsHidden } from '@/store/hiddenArtists/selectors'
import { selectIsOffline } from '@/store/network/selectors'
import { selectModeFor } from '@/store/player/selectors'
import { selectLastSwipe } from '@/store/reactions/selectors'
import { selectIsWaitingForSources, selectRelated, selectStartingGenres } from '@/store/recommendations/selectors'
import { likesCounted, startingGenreToggled } from '@/store/recommendations/slice'
import type { RootState } from '@/store/reducer'
import type { Card } from '@/types/feed'
import type { Song } from '@/types/song'
import { TOTAL_KEY } from '@/utils/taste'
import { RecordingSet } from '../../../common/matching/recordings'
import type { Thunk } from '../context'
import { offerable } from '../feeds/filter'
import { evidenceKeys, type Known } from './evidence'
import { pickForYou, withTrueReasons } from './forYou'
import { pickMoreLikeThis } from './moreLikeThis'

// Dealing keeps the cards on screen, and picks those behind them afresh from the songs that are on the device.

/** A change to any of these deals again, so a deal that was under way can stop. */
const selectDealInputs = (state: RootState) =>
  [selectActiveFeed(state), selectSeed(state), selectRelated(state), selectIsHidden(state), state.feeds.withdrawn]

const selectQueuedSongs = (state: RootState): Song[] => selectSources(state).flatMap(({ id }) => selectQueue(state, id))

/** The cards that follow `cards`, from the songs that `mayPick` allows. */
function pickAfter (cards: Card[], state: RootState, known: Known, mayPick: (song: Song) => boolean): Card[] {
  const wanted = selectIsSettledIn(state) ? 1 + CARDS_AHEAD : CARDS_ON_SCREEN
  if (cards.length >= wanted) return []

  const lastSwiped = selectLastSwipe(state)?.card
  const pendingCards = selectPassedCards(state).length + cards.length
  const deal = {
    tallies: known.tallies,
    candidates: known.candidates.filter(mayPick),
    previous: [...lastSwiped ? [lastSwiped] : [], ...cards].map(card => card.song),
    count: wanted - cards.length,
  }

  const seed = selectSeed(state)
  if (seed) {
    const similarArtists = selectRelated(state)?.similarArtists ?? []
    return pickMoreLikeThis({ ...deal, seed, similarArtists, cardsSoFar: state.feeds.swipes + pendingCards })
  }

  const chosenGenres = selectStartingGenres(state)
    .filter(genre => genre.isChosen)
    .map(({ id, label }) => ({ genre: label, songs: selectQueue(state, id).filter(mayPick) }))
  return pickForYou({ ...deal, pendingCards, chosenGenres, now: Date.now() })
}

/** Each passed card once, the one that has waited longest first. */
function selectWaitingCards (state: RootState): Card[] {
  const latestFirst = [...selectPassedCards(state)].reverse()
  return [...new Map(latestFirst.map(card => [card.song.id, card])).values()].reverse()
}

function dealFrom (state: RootState, known: Known): Card[] {
  const passed = new RecordingSet(selectPassedSongs(state))
  const isUnseen = (song: Song) => !passed.has(song)
  const canPlay = selectIsOffline(state) ? selectIsCached : selectModeFor
  const isPlayable = (song: Song) => isUnseen(song) && Boolean(canPlay(state, song))

  const cards = withTrueReasons(selectCards(state), known)
  // A hit that can't play gets no reaction, so it would otherwise head the deck every time.
  for (const mayPick of [isPlayable, isUnseen]) {
    cards.push(...pickAfter(cards, state, known, mayPick))
  }
  // Passed cards come round again once nothing else is left, but not off screen, where that would never end.
  const repeatsPassed = cards.length === 0 && selectIsDeckOnScreen(state)
  return repeatsPassed ? selectWaitingCards(state).slice(0, CARDS_ON_SCREEN) : cards
}

/** Deals For You or More like this, whichever is open. It never rejects. */
export const dealPicks = (): Thunk<Promise<void>> => async (dispatch, getState, { reactions, log }) => {
  const before = getState()
  const deck = selectActiveFeed(before)
  if (!isMix(deck) || selectIsWaitingForSources(before)) return

  try {
    const related = await dispatch(offerable(selectRelated(before)?.songs ?? []))
    const onScreen = selectCards(before).map(card => card.song)
    const tallies = await reactions.readTallies(evidenceKeys([...onScreen, ...related, ...selectQueuedSongs(before)]))
    if (!shallowEqual(selectDealInputs(before), selectDealInputs(getState()))) return

    const likes = tallies.get(TOTAL_KEY)?.likes ?? 0
    if (likes !== getState().recommendations.likes) dispatch(likesCounted(likes))
    const candidates = [...related, ...selectQueuedSongs(getState())]
    dispatch(picksChanged(dealFrom(getState(), { tallies, candidates })))
  } catch (error) {
    log.error('picking cards', error)
    dispatch(fetchSettled({ feedId: deck.id, error: 'failed' }))
  }
}

export const dealIfShort = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  if (selectCards(getState()).length < CARDS_ON_SCREEN) await dispatch(dealPicks())
}

/** The top card plays on, and the cards behind it follow the new choice. */
export const toggleStartingGenre = (feedId: string): Thunk<Promise<void>> => async (dispatch, getState) => {
  dispatch(startingGenreToggled(feedId))
  dispatch(picksChanged(selectCards(getState()).slice(0, 1)))
  await dispatch(dealPicks())
}
