import { records } from '@/config/records'
import type { Song } from '@/types/song'
import type { Thunk } from '../context'
import { put } from '../storage'

/** Stores the player's length of a track whose tags gave none. It never rejects. */
export const rememberLength = (song: Song, durationMs: number): Thunk<Promise<void>> => async (_dispatch, _getState, { storage }) => {
  const record = records.track.at(song.id.replace('local:', ''))
  const track = await storage.read(record).catch(() => undefined)
  if (track && !track.durationMs) storage.write([put(record, { ...track, durationMs })])
}
