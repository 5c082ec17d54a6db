import { createAction, type UnknownAction } from '@reduxjs/toolkit'
import type { Song } from '@/types/song'
import { INITIAL_STATE, type PlaybackEvent, transition } from './machine'

/** The one way to change what the player is doing. */
export const playbackEvent = createAction<PlaybackEvent>('player/event')

/** Why playback wants another song. */
export type MoveCause = 'next' | 'previous' | 'ended' | 'failed' | 'unavailable'

/** The queue has no say in what plays now. Whoever hears this may supply a song. */
export const songNeeded = createAction<MoveCause>('player/songNeeded')

/** The player has found out how long an imported song is. */
export const lengthMeasured = createAction<{ song: Song, durationMs: number }>('player/lengthMeasured')

export const playerSlice = {
  reducerPath: 'player' as const,
  reducer: (state = INITIAL_STATE, action: UnknownAction) =>
    playbackEvent.match(action) ? transition(state, action.payload) : state,
}
