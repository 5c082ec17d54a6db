import type { LocalTrack } from '@/types/localTrack'
import type { Preferences } from '@/types/preferences'
import { foldWords } from '../../../common/matching/text'

type Comparison = (a: LocalTrack, b: LocalTrack) => number

const compare = (a: string, b: string): number => Number(a > b) - Number(a < b)

/** Sets case and accents aside, and puts "Part 2" before "Part 10". On Hermes, `Intl.Collator` makes a native call for each pair. */
function alphabetically (textOf: (track: LocalTrack) => string): Comparison {
  const keys = new WeakMap<LocalTrack, string>()
  function keyOf (track: LocalTrack): string {
    const key = keys.get(track) ?? foldWords(textOf(track)).join(' ').replace(/\d+/g, digits => digits.padStart(16, '0'))
    keys.set(track, key)
    return key
  }
  return (a, b) => compare(keyOf(a), keyOf(b)) || compare(a.id, b.id)
}

const byFileName = alphabetically(track => track.originalName)

export const TRACK_ORDERS: Record<Preferences['offlineSort'], Comparison> = {
  // The files of one import share their time, so an album keeps the order of its numbered files.
  date: (a, b) => compare(b.importedAt, a.importedAt) || byFileName(a, b),
  name: alphabetically(track => track.displayName),
}
