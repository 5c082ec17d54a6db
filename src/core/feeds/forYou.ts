import { FOR_YOU, FOR_YOU_SOURCES } from '@/config/feeds'
import { CARDS_ON_SCREEN } from '@/config/limits'
import { selectCursor } from '@/store/feeds/selectors'
import { fetchSettled, fetchStarted, picksChanged } from '@/store/feeds/slice'
import type { RootState } from '@/store/reducer'
import { isSameRecording } from '@/utils/songKeys'
import type { Thunk } from '../context'
import { fillFeed } from './fillFeed'
import { type Candidate, evidenceKeys, pickNext } from './ranker'

function selectCandidates (state: RootState): Candidate[] {
  return FOR_YOU_SOURCES
    .flatMap(({ id }) => selectCursor(state, id)?.queue.map((song, position) => ({ song, position })) ?? [])
    .filter(({ song }) => !state.feeds.picks.some(pick => isSameRecording(pick.song, song)))
}

/** Picks cards from the songs that the other feeds have queued, until the deck is full. */
const deal = (): Thunk<Promise<void>> => async (dispatch, getState, { ledger }) => {
  const isFull = () => getState().feeds.picks.length >= CARDS_ON_SCREEN
  if (isFull()) return

  dispatch(fetchStarted(FOR_YOU.id))
  const keys = new Set(selectCandidates(getState()).flatMap(({ song }) => evidenceKeys(song)))
  const tallies = await ledger.readTallies([...keys]).catch(() => undefined)

  while (tallies && !isFull()) {
    const { picks } = getState().feeds
    const card = pickNext({ candidates: selectCandidates(getState()), tallies, previous: picks.at(-1)?.song, random: Math.random })
    if (!card) break
    dispatch(picksChanged([...picks, card]))
  }
  dispatch(fetchSettled({ feedId: FOR_YOU.id, error: tallies ? undefined : 'failed' }))
}

/** Deals from what is at hand, and again once the feeds have fetched what they need. */
export const fillForYou = (): Thunk<Promise<void>> => async dispatch => {
  for (const isStoredOnly of [true, false]) {
    await Promise.all(FOR_YOU_SOURCES.map(feed => dispatch(fillFeed(feed, { isStoredOnly }))))
    await dispatch(deal())
  }
}
