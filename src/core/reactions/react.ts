import { t } from '@/lang'
import { listChanged } from '@/store/queue/slice'
import { undoEnded } from '@/store/reactions/slice'
import type { Reaction, ReactionKind } from '@/types/reaction'
import type { Song } from '@/types/song'
import type { Thunk } from '../context'
import { saveReaction } from '../deck/saveReaction'
import { saveQueues } from '../feeds/queues'
import { notify } from '../notices'
import { reportUnsaved } from '../storage/reportUnsaved'
import { dropReactedCards } from './bulk'

/** A heart away from the deck. */
export const like = (song: Song) => saveReaction(song, 'like')

/** Likes that were removed a moment ago join the new toast, so that its Undo puts back all of them. */
export const unlikeAll = (songs: readonly Song[]): Thunk<Promise<void>> => async (dispatch, getState, context) => {
  dispatch(undoEnded())
  dispatch(saveQueues())
  const removed = await dispatch(reportUnsaved('removing likes', context.reactions.removeLikes(songs)))
  if (!removed?.length) return

  dispatch(listChanged({ list: { kind: 'liked' }, removed: removed.map(like => like.songId) }))
  const likes = [...getState().notices.current?.removed?.likes ?? [], ...removed]
  dispatch(notify(t.notices.unliked(likes.length), { likes }))
}

export const unlike = (song: Song) => unlikeAll([song])

export const putBackLikes = (likes: readonly Reaction[]): Thunk<Promise<void>> => async (dispatch, _, context) => {
  await dispatch(reportUnsaved('putting likes back', context.reactions.putBack(likes)))
  await dispatch(dropReactedCards())
}

export const readReactionKinds = (songs: readonly Song[]): Thunk<Promise<Array<ReactionKind | undefined>>> =>
  (_dispatch, _getState, { reactions }) => reactions.kindsOf(songs)

export const readIsLiked = (song: Song): Thunk<Promise<boolean>> => async dispatch =>
  (await dispatch(readReactionKinds([song]))).includes('like')
