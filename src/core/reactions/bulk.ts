import type { Thunk } from '../context'
import { reopenFeeds } from '../deck/feeds'
import { fillDeck } from '../deck/fillDeck'
import { withdrawReacted } from '../feeds/queues'
import { forgetFeeds, forgetOtherFeeds, rereadFeeds } from '../feeds/storedCursors'

/** Forgets every skip and starts each feed from its top. Likes stay. It rejects if that can't be stored. */
export const clearSkips = (): Thunk<Promise<void>> => async (dispatch, _, { reactions, log }) => {
  // Cursors go first: a kill after this only rereads feeds, while the other order could leave the songs behind them.
  dispatch(forgetFeeds())
  const cleared = reactions.clearSkips()
  dispatch(reopenFeeds())
  await cleared
  dispatch(forgetOtherFeeds()).catch(error => log.error('dropping old cursors', error))
}

/** After cards have come to have reactions other than through a swipe or a heart. */
export const dropReactedCards = (): Thunk<Promise<void>> => async (dispatch, _, { log }) => {
  await dispatch(withdrawReacted()).catch(error => log.error('filtering the open feeds', error))
  await dispatch(fillDeck())
}

/** For songs that were filtered out and may now show. If storage can't be read, they still come in new pages. */
export const restartFeeds = (): Thunk<Promise<void>> => async (dispatch, _, { log }) => {
  await dispatch(rereadFeeds()).catch(error => log.error('restarting the feeds', error))
  await dispatch(fillDeck())
}
