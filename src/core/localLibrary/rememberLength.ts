import type { Song } from '@/types/song'
import { trackIdOf } from '@/utils/localSongs'
import type { Thunk } from '../context'
import { updateTrack } from './updateTrack'

/** Stores the player's length of a track whose tags gave none. Where they did, theirs stands: a player may only be estimating. */
export const rememberLength = (song: Song, durationMs: number): Thunk<Promise<void>> => async dispatch => {
  if (!song.durationMs && Number.isFinite(durationMs)) await dispatch(updateTrack(trackIdOf(song), { durationMs }))
}
