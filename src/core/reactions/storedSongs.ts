import type { Song } from '@/types/song'
import { markRemoved, type SongUpdate, takeDetailsOf } from '@/utils/songUpdates'
import type { Thunk } from '../context'
import { updatePlays } from '../history'

const updateLikedAndRecent = (update: SongUpdate): Thunk<Promise<void>> => async (dispatch, _, { reactions, log }) => {
  await Promise.all([reactions.updateLikes(update), dispatch(updatePlays(update))])
    .catch(error => log.error('updating the songs of Liked and Recent', error))
}

export const correctLikedAndRecent = (songs: readonly Song[]) => updateLikedAndRecent(takeDetailsOf(songs))

export const markRemovedInLikedAndRecent = (ids: readonly string[]) => updateLikedAndRecent(markRemoved(ids))
