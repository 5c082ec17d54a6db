import type { LocalTrack } from '@/types/localTrack'
import type { Preferences } from '@/types/preferences'
import { compareText, sortKey } from '@/utils/sorting'
import { oncePerItem } from '../../../common/matching/oncePerItem'

export type TrackOrder = Preferences['offlineSort']

type Comparison<Item> = (a: Item, b: Item) => number

function alphabetically (textOf: (track: LocalTrack) => string): Comparison<LocalTrack> {
  const keyOf = oncePerItem((track: LocalTrack) => sortKey(textOf(track)))
  return (a, b) => compareText(keyOf(a), keyOf(b))
}

const byName = alphabetically(track => track.displayName)
const byFileName = alphabetically(track => track.originalName)
const byAlbumName = alphabetically(track => track.album ?? '')

export const TRACK_ORDERS: Record<TrackOrder, Comparison<LocalTrack>> = {
  // The files of one import share their time, so an album keeps the order of its numbered files.
  date: (a, b) => compareText(b.importedAt, a.importedAt) || byFileName(a, b) || compareText(a.id, b.id),
  name: (a, b) => byName(a, b) || compareText(a.id, b.id),
}

export const discOf = (track: LocalTrack): number => track.discNumber ?? 1

const placeOf = (track: LocalTrack): number => track.trackNumber ?? Number.MAX_SAFE_INTEGER

export const byDiscAndTrack: Comparison<LocalTrack> = (a, b) =>
  discOf(a) - discOf(b) || placeOf(a) - placeOf(b) || byFileName(a, b)

/** Album by album, and then the tracks that have none. */
export function byAlbum (a: LocalTrack, b: LocalTrack): number {
  if (a.album && b.album) return byAlbumName(a, b) || byDiscAndTrack(a, b)
  return Number(!a.album) - Number(!b.album) || byName(a, b)
}

/** Finds each new item's place by bisection, so that adding to a long list doesn't sort it again. */
export function insertSorted<Item> (sorted: readonly Item[], added: readonly Item[], compare: Comparison<Item>) {
  const items = [...sorted]
  for (const item of added) {
    let low = 0
    let high = items.length
    while (low < high) {
      const middle = Math.floor((low + high) / 2)
      if (compare(items[middle] as Item, item) < 0) low = middle + 1
      else high = middle
    }
    items.splice(low, 0, item)
  }
  return items
}
