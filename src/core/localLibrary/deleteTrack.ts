import { records } from '@/config/records'
import { selectTracks } from '@/store/localLibrary/selectors'
import { type LocalTrack, UNSETTLED } from '@/types/localTrack'
import { songOf } from '@/utils/localSongs'
import type { Thunk } from '../context'
import { forgetPlaysOf } from '../history'
import { dropFromQueue } from '../playback/list'
import { put } from '../storage'
import { discard } from './discard'
import { loadLocalLibrary } from './load'
import { setTracks } from './tracks'

export const deleteTrack = (track: LocalTrack): Thunk<Promise<void>> => async (dispatch, getState, context) => {
  const songId = songOf(track).id
  dispatch(dropFromQueue(songId))
  await dispatch(loadLocalLibrary())
  // If Recent can't be read, its row stays and says that it can't play.
  await dispatch(forgetPlaysOf([songId])).catch(() => {})

  // On a full disk the mark has to wait for the room that deleting the file makes.
  const mark = [put(records.track.at(track.id), UNSETTLED)]
  await context.storage.writeOrFail(mark).catch(() => context.storage.write(mark))
  dispatch(setTracks(selectTracks(getState()).filter(({ id }) => id !== track.id)))
  await discard(context, track.id)
}
