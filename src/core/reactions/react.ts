import { t } from '@/lang'
import { reactionsChanged, undoEnded } from '@/store/reactions/slice'
import type { Reaction, ReactionKind } from '@/types/reaction'
import type { Song } from '@/types/song'
import { nowIso } from '@/utils/time'
import type { Thunk } from '../context'
import { fillDeck } from '../deck/fillDeck'
import { saveQueues, withdrawRecording } from '../feeds/queues'
import { notify } from '../notices'

/** A reaction given away from the deck has no feed. */
export const reactionTo = (song: Song, kind: ReactionKind, feedId = ''): Reaction =>
  ({ songId: song.id, kind, at: nowIso(), feedId, snapshot: song })

/** The song leaves every feed at once, and the ledger follows. */
export const saveReaction = (reaction: Reaction): Thunk<Promise<void>> => async (dispatch, _, { ledger }) => {
  const recorded = ledger.record(reaction)
  dispatch(undoEnded())
  dispatch(withdrawRecording(reaction.snapshot))
  void dispatch(fillDeck())
  dispatch(reactionsChanged(await recorded))
}

/** A heart away from the deck. The song plays on. */
export const like = (song: Song) => saveReaction(reactionTo(song, 'like'))

export const unlike = (song: Song): Thunk<Promise<void>> => async (dispatch, _, { ledger }) => {
  dispatch(undoEnded())
  dispatch(saveQueues())
  const change = await ledger.remove(song.id)
  dispatch(reactionsChanged(change))
  if (change.previous) dispatch(notify(t.notices.unliked, { like: change.previous }))
}

export const readIsLiked = (song: Song): Thunk<Promise<boolean>> => (_dispatch, _getState, { ledger }) => ledger.isLiked(song)
