import { shallowEqual } from 'react-redux'
import { FOR_YOU } from '@/config/feeds'
import { CARDS_ON_SCREEN } from '@/config/limits'
import { selectActiveFeed, selectQueue, selectSources } from '@/store/feeds/selectors'
import { fetchSettled, fetchStarted, picksChanged } from '@/store/feeds/slice'
import { selectLastSwipe } from '@/store/reactions/selectors'
import type { RootState } from '@/store/reducer'
import { isSameRecording } from '../../../common/matching/songKeys'
import type { Thunk } from '../context'
import { fillFeed } from './fillFeed'
import { type Candidate, evidenceKeys, pickNext, withTrueReason } from './ranker'

function selectCandidates (state: RootState): Candidate[] {
  return selectSources(state)
    .flatMap(({ id }) => selectQueue(state, id).map((song, position) => ({ song, position })))
    .filter(({ song }) => !state.feeds.picks.some(pick => isSameRecording(pick.song, song)))
}

const selectNeedsPicks = (state: RootState): boolean => selectActiveFeed(state) === FOR_YOU && state.feeds.picks.length < CARDS_ON_SCREEN

/** Keeps the reasons on screen true, and picks from the songs that the other feeds have queued until the deck is full. */
const deal = (): Thunk<Promise<void>> => async (dispatch, getState, { reactions }) => {
  const dealt = getState().feeds.picks
  const keys = new Set([...dealt, ...selectCandidates(getState())].flatMap(({ song }) => evidenceKeys(song)))
  const tallies = await reactions.readTallies([...keys])

  const checked = getState().feeds.picks.map(card => dealt.includes(card) ? withTrueReason(card, tallies) : card)
  if (!shallowEqual(checked, getState().feeds.picks)) dispatch(picksChanged(checked))

  while (selectNeedsPicks(getState())) {
    const { picks } = getState().feeds
    const previous = picks.at(-1) ?? selectLastSwipe(getState())?.card
    const card = pickNext({ candidates: selectCandidates(getState()), tallies, previous: previous?.song, random: Math.random })
    if (!card) break
    dispatch(picksChanged([...picks, card]))
  }
}

/** Shows in the deck's status as a fetch does. */
const runDeal = (): Thunk<Promise<void>> => async dispatch => {
  dispatch(fetchStarted(FOR_YOU.id))
  try {
    await dispatch(deal())
    dispatch(fetchSettled({ feedId: FOR_YOU.id }))
  } catch {
    dispatch(fetchSettled({ feedId: FOR_YOU.id, error: 'failed' }))
  }
}

export const dealIfShort = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  if (selectNeedsPicks(getState())) await dispatch(runDeal())
}

/** Deals from what is at hand, and then has the feeds fetch what they need. */
export const fillForYou = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  await Promise.all(selectSources(getState()).map(feed => dispatch(fillFeed(feed, { isStoredOnly: true }))))
  await dispatch(runDeal())
  await Promise.all(selectSources(getState()).map(feed => dispatch(fillFeed(feed))))
}
