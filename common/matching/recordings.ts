import type { Song } from '@/types/song'
import { lineUpKeys } from './artists'
import { type Credited, readCredit } from './credits'
import { oncePerItem } from './oncePerItem'
import { textKey } from './text'

// Two songs are one recording if they have the same id, the same ISRC, or the same title and main artists and about
// the same length. These keys are stored. A change to how they are made needs a migration that makes them again.

export type Recording = Credited & Pick<Song, 'id' | 'album' | 'isrc' | 'durationMs'>

const LENGTH_TOLERANCE_MS = 15_000
const NAME_PREFIX = 'n:'

/** An artist may have one of these on every album. */
const GENERIC_TITLE = /^(?:intro|outro|interlude|skit|untitled|track)\d*$/

export const idKey = (id: string): string => `s:${id}`

function nameKeys (song: Recording): string[] {
  const title = textKey(readCredit(song).title)
  const album = song.album && GENERIC_TITLE.test(title) ? `|${textKey(song.album)}` : ''
  return lineUpKeys(song).map(lineUp => `${NAME_PREFIX}${title}|${lineUp}${album}`)
}

/** What to index a song under. Songs that share none of these keys are different recordings. */
export const recordingKeys = oncePerItem((song: Recording): readonly string[] =>
  [idKey(song.id), ...(song.isrc ? [`i:${song.isrc}`] : []), ...nameKeys(song)])

/** Whether two songs that share a key, and have these lengths, are one recording. */
export function isMatchUnder (key: string, aMs: number | undefined, bMs: number | undefined): boolean {
  return !aMs || !bMs || Math.abs(aMs - bMs) <= LENGTH_TOLERANCE_MS || !key.startsWith(NAME_PREFIX)
}

export function isSameRecording (a: Recording, b: Recording): boolean {
  const keys = recordingKeys(b)
  return recordingKeys(a).some(key => keys.includes(key) && isMatchUnder(key, a.durationMs, b.durationMs))
}

export class RecordingSet<Item extends Recording = Recording> {
  private readonly byKey = new Map<string, Item[]>()

  constructor (songs: Iterable<Item> = []) {
    for (const song of songs) this.add(song)
  }

  add (song: Item): void {
    for (const key of recordingKeys(song)) {
      const namesakes = this.byKey.get(key)
      if (namesakes) namesakes.push(song)
      else this.byKey.set(key, [song])
    }
  }

  find (song: Recording): Item | undefined {
    for (const key of recordingKeys(song)) {
      const match = this.byKey.get(key)?.find(other => isMatchUnder(key, song.durationMs, other.durationMs))
      if (match) return match
    }
    return undefined
  }

  has (song: Recording): boolean {
    return this.find(song) !== undefined
  }
}

/** Keeps the first song of each recording. */
export function uniqueRecordings<Item extends Recording> (songs: readonly Item[]): Item[] {
  const kept = new RecordingSet()
  return songs.filter(song => {
    if (kept.has(song)) return false
    kept.add(song)
    return true
  })
}
