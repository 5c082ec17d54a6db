import type { Song } from '@/types/song'
import { markRemoved, type SongUpdate, takeDetailsOf } from '@/utils/songUpdates'
import type { Thunk } from '../context'
import { correctQueuedSongs } from '../feeds/queues'
import { updatePlays } from '../history'
import { dropReactedCards } from './bulk'

/** Resolves to whether a like changed. */
const updateLikedAndRecent = (update: SongUpdate): Thunk<Promise<boolean>> => async (dispatch, _, context) => {
  const logFailure = (error: unknown) => context.log.error('updating the songs of Liked and Recent', error)
  const [hasChanged] = await Promise.all([
    context.reactions.updateLikes(update).catch(logFailure),
    dispatch(updatePlays(update)).catch(logFailure),
  ])
  return hasChanged === true
}

/** Corrects the feeds, Liked and Recent. That can show a card to have a reaction, or a hidden artist. */
export const correctStoredSongs = (songs: readonly Song[]): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { feeds } = getState()
  dispatch(correctQueuedSongs(songs))
  const hasCardChanged = getState().feeds !== feeds
  const hasLikeChanged = await dispatch(updateLikedAndRecent(takeDetailsOf(songs)))
  if (hasCardChanged || hasLikeChanged) await dispatch(dropReactedCards())
}

export const markRemovedInLikedAndRecent = (ids: readonly string[]) => updateLikedAndRecent(markRemoved(ids))
