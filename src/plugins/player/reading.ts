import TrackPlayer, { type Progress, State } from 'react-native-track-player'
import type { PlayerStatus } from '@/types/player'

export type Status = PlayerStatus | 'failed'

function statusOf (state: State, playWhenReady: boolean, { position, duration }: Progress): Status {
  if (state === State.Error) return 'failed'
  if (state === State.Ended) return 'ended'
  // After an unplug, iOS goes on saying `Playing`.
  if (!playWhenReady) return 'paused'
  if (state === State.Playing) return 'playing'
  // A browser pauses at the end before it says so.
  return state === State.Paused && duration > 0 && position >= duration ? 'ended' : 'loading'
}

/** An endless or unknown time becomes 0. */
export const toMs = (seconds: number) => Number.isFinite(seconds) ? Math.round(seconds * 1000) : 0

/** The player answers in order, so a reading is about the last song that it was given. */
export async function readPlayer () {
  const [{ state }, playWhenReady, progress] = await Promise.all([
    TrackPlayer.getPlaybackState(),
    TrackPlayer.getPlayWhenReady(),
    TrackPlayer.getProgress(),
  ])
  return {
    status: statusOf(state, playWhenReady, progress),
    positionMs: toMs(progress.position),
    durationMs: toMs(progress.duration),
    bufferedMs: toMs(progress.buffered),
  }
}
