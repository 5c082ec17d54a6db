import { records } from '@/config/records'
import { filesMissed } from '@/store/localLibrary/slice'
import { selectOwns } from '@/store/purchases/selectors'
import { UNSETTLED } from '@/types/localTrack'
import type { AudioSource } from '@/types/music'
import type { Song } from '@/types/song'
import { trackIdOf } from '@/utils/localSongs'
import type { Thunk } from '../context'

/** Rejects if the track or its file is missing, or the library is locked. */
export const locateTrack = (song: Song): Thunk<Promise<AudioSource>> => async (dispatch, getState, { storage, files }) => {
  if (!selectOwns(getState(), 'offline_library')) throw new Error('The library is locked')

  const id = trackIdOf(song)
  const track = await storage.read(records.track.at(id))
  const url = track && track !== UNSETTLED && await files.locate(track.fileUri)
  if (url) return { url }
  dispatch(filesMissed([id]))
  throw new Error('The file is missing')
}
