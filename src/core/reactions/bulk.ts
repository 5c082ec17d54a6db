import { selectLikedPages } from '@/store/reactions/selectors'
import { likesOutdated, reactionsChanged, undoEnded } from '@/store/reactions/slice'
import type { Reaction, Tally } from '@/types/reaction'
import type { Thunk } from '../context'
import { reopenFeeds } from '../deck/feeds'
import { changeDeck } from '../deck/play'
import { fillDeck } from '../deck/fillDeck'
import { withdrawSongs } from '../feeds/queues'
import { forgetFeeds } from '../feeds/storedCursors'
import { loadLikes } from './liked'

/** Forgets every skip and starts each feed from its top. Likes stay. */
export const clearSkips = (): Thunk<Promise<void>> => async (dispatch, _, { ledger }) => {
  // Cursors go first: a kill after this only rereads feeds, while the other order could leave the songs behind them.
  await dispatch(forgetFeeds())
  const cleared = ledger.clearSkips()
  dispatch(reopenFeeds())
  dispatch(reactionsChanged({ totals: await cleared, pages: {} }))
}

const withdrawReacted = (): Thunk<Promise<void>> => async (dispatch, getState, { ledger }) => {
  const { cursors, picks, passed } = getState().feeds
  const reacted = new Set([...Object.values(cursors).flatMap(cursor => cursor.queue), ...[...picks, ...passed].map(card => card.song)])
  for (const song of await ledger.unheard([...reacted])) reacted.delete(song)
  dispatch(changeDeck(() => dispatch(withdrawSongs(song => reacted.has(song)))))
  void dispatch(fillDeck())
}

/** For each song the later reaction wins. Resolves to how many were taken; if it rejects, those already written stay. */
export const mergeReactions = (reactions: readonly Reaction[]): Thunk<Promise<Tally>> => async (dispatch, getState, { ledger }) => {
  try {
    return await ledger.merge(reactions)
  } finally {
    const wasListed = selectLikedPages(getState()) !== undefined
    dispatch(undoEnded())
    dispatch(likesOutdated())
    await dispatch(withdrawReacted())
    if (wasListed) await dispatch(loadLikes())
  }
}
