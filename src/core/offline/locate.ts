import { records } from '@/config/records'
import type { AudioSource } from '@/types/music'
import type { Song } from '@/types/song'
import type { Thunk } from '../context'

/** Rejects if the track or its file is missing. */
export const locateTrack = (song: Song): Thunk<Promise<AudioSource>> => async (_dispatch, _getState, { storage, files }) => {
  const track = await storage.read(records.track.at(song.id.replace('local:', '')))
  const url = track && await files.locate(track.fileUri)
  if (!url) throw new Error('The file is missing')
  return { url }
}
