import type { Cover, TagFields } from '../../common/tags/fields'
import type { AudioFormat } from './localTrack'
import type { Log } from './log'

/** A file that can be read in ranges. A read that runs past the end comes back short. */
export interface ByteSource {
  size: number
  read: (position: number, length: number) => Promise<Uint8Array>
}

export interface AudioTags extends TagFields {
  /** What the bytes are, whatever the file is called. Audio of any other kind has none. */
  format?: AudioFormat
  /** Set only where it is not the format's usual one, so that a device may lack it. */
  codec?: string
  durationMs?: number
  trackGainDb?: number
  albumGainDb?: number
  /** Plain text, or LRC where they are timed. */
  lyrics?: string
  cover?: Cover
}

/**
 * Resolves to `undefined` if the file holds no sound, and rejects if it can't be read.
 * A bad tag only leaves fields out.
 */
export type TagReader = (source: ByteSource, log: Log) => Promise<AudioTags | undefined>
