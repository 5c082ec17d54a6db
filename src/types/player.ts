import type { AudioSource } from './music'
import type { Progress } from './playback'

export interface LocalSource extends AudioSource {
  /** From 0 to 1, which is the default. */
  volume?: number
  /** The name of the file's codec, if it is one that a device may lack. */
  codec?: string
}

export interface Source extends LocalSource {
  /** The cover for the lock screen. */
  artworkUrl?: string
}

/** An imported song can't be opened. The message says why, in the listener's words. */
export class UnplayableError extends Error {
  override name = 'UnplayableError'
}

export interface LoadRequest {
  /** Comes back on every event of this load, so that late events can be told apart. */
  loadId: number
  source: Source
  title: string
  artist: string
  positionMs: number
  autoplay: boolean
}

export type RemoteCommand = 'play' | 'pause' | 'next' | 'previous'

/** `playing` means sound. `loading` means that sound is wanted and not there yet. */
export type PlayerStatus = 'loading' | 'playing' | 'paused' | 'ended'

export type PlayerEvent =
  | { type: 'status', loadId: number, status: PlayerStatus }
  | { type: 'progress', loadId: number } & Progress
  | { type: 'error', loadId: number }
  /** The player itself refused a command. A load that was waiting for it gets an `error` as well. */
  | { type: 'fault', cause: unknown }
  | { type: 'remote', command: RemoteCommand }
  | { type: 'remoteSeek', positionMs: number }

/**
 * The one thing that makes sound. Commands return at once and the newest wins; results arrive as events.
 * Calls and unplugged headphones show up as a change of status, and never undo `pause`.
 */
export interface Player {
  /** Sets the player up, so that the first load needn't wait for that. */
  prepare: () => void
  load: (request: LoadRequest) => void
  play: () => void
  pause: () => void
  seek: (positionMs: number) => void
  /** Unloads the song and clears the lock screen. */
  stop: () => void
  subscribe: (listener: (event: PlayerEvent) => void) => void
}
