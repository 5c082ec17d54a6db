import { undoEnded } from '@/store/reactions/slice'
import type { ReactionKind } from '@/types/reaction'
import type { Song } from '@/types/song'
import { nowIso } from '@/utils/time'
import type { Thunk } from '../context'
import { withdrawRecording } from '../feeds/queues'
import { reportUnsaved } from '../storage/reportUnsaved'
import { fillDeck } from './fillDeck'

/** The song leaves every feed at once, and the disk follows. A reaction given away from the deck has no feed. */
export const saveReaction = (song: Song, kind: ReactionKind, feedId = ''): Thunk<Promise<void>> =>
  async (dispatch, _, { reactions }) => {
    const recorded = reactions.record({ songId: song.id, kind, at: nowIso(), feedId, snapshot: song })
    dispatch(undoEnded())
    dispatch(withdrawRecording(song))
    void dispatch(fillDeck())
    await dispatch(reportUnsaved('saving a reaction', recorded))
  }
