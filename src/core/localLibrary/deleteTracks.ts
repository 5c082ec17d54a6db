import { records } from '@/config/records'
import { selectMixes, selectTracks, selectTracksOf } from '@/store/localLibrary/selectors'
import { mixesChanged } from '@/store/localLibrary/slice'
import { UNSETTLED } from '@/types/localTrack'
import type { Song } from '@/types/song'
import type { Thunk } from '../context'
import { forgetPlaysOf } from '../history'
import { dropFromQueue } from '../playback/queue'
import { put } from '../storage'
import { loadLocalLibrary } from './load'
import { putMix, withoutTracks } from './mixes'
import { discard } from './trackFiles'
import { showTracks } from './tracks'

/** Takes tracks out of the queue, Recent and every mix, and then deletes their files and records. */
export const deleteTracks = (songs: readonly Song[]): Thunk<Promise<void>> => async (dispatch, getState, context) => {
  const { storage, log } = context
  dispatch(dropFromQueue(songs.map(song => song.id)))
  if (!await dispatch(loadLocalLibrary())) return
  // If Recent can't be read, its rows stay and say that they can't play.
  await dispatch(forgetPlaysOf(songs.map(song => song.id))).catch(error => log.error('editing Recent', error))

  const tracks = selectTracksOf(getState(), songs)
  const ids = new Set(tracks.map(track => track.id))
  const marks = tracks.map(track => put(records.track.at(track.id), UNSETTLED))
  // On a full disk the marks have to wait for the room that deleting the files makes.
  await storage.writeOrFail(marks).catch(error => {
    log.error('marking tracks for deletion', error)
    storage.write(marks)
  })

  const mixes = selectMixes(getState())
  const shortened = mixes.map(mix => withoutTracks(mix, tracks)).filter(mix => !mixes.includes(mix))
  storage.write(shortened.map(putMix))
  dispatch(mixesChanged(shortened))
  dispatch(showTracks(selectTracks(getState()).filter(track => !ids.has(track.id))))
  await discard(context, [...ids], tracks.flatMap(track => [track.fileUri, track.coverUri]))
}
