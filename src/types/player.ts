import type { AudioSource } from './music'

export interface LoadRequest {
  /** Comes back on every event of this load, so that late events can be told apart. */
  loadId: number
  source: AudioSource
  title: string
  artist: string
  artworkUrl?: string
  positionMs: number
  autoplay: boolean
}

export type RemoteCommand = 'play' | 'pause' | 'next' | 'previous'

export type PlayerEvent =
  /** `playing` means sound. `loading` means that sound is wanted and not there yet. */
  | { type: 'status', loadId: number, status: 'loading' | 'playing' | 'paused' | 'ended' }
  /** A `durationMs` of 0 is a length that isn't known yet. */
  | { type: 'progress', loadId: number, positionMs: number, durationMs: number }
  | { type: 'error', loadId: number }
  | { type: 'remote', command: RemoteCommand }
  | { type: 'remoteSeek', positionMs: number }

/**
 * The one thing that makes sound. Commands return at once and the newest wins; results arrive as events.
 * Calls and unplugged headphones show up as a change of status, and never undo `pause`.
 */
export interface Player {
  load: (request: LoadRequest) => void
  play: () => void
  pause: () => void
  seek: (positionMs: number) => void
  /** Unloads the song and clears the lock screen. */
  stop: () => void
  subscribe: (listener: (event: PlayerEvent) => void) => void
}
