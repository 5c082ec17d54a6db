import type { ListOrigin, QueueEntry } from '@/types/playback'
import type { Song } from '@/types/song'
import { shuffled } from '@/utils/lists'

/** The songs lined up to play. Without an origin it holds only what the listener added, and may be empty. */
export interface Queue {
  /** Differs for each list that is played. */
  id: string
  origin?: ListOrigin
  /** In play order. */
  entries: readonly QueueEntry[]
  /** The place of the current song, or -1 while that song is not from the queue. */
  index: number
  isShuffled: boolean
  nextKey: number
  /** Just after a launch: most of the entries are still being read from storage. */
  isPartial: boolean
  /** The current song has left its list. It plays on, and leaves the queue when another starts. */
  hasCurrentLeft?: boolean
  /** Previous led here, so a song that can't play is passed in that direction. */
  isGoingBack?: boolean
}

export const EMPTY_QUEUE: Queue = { id: '', entries: [], index: -1, isShuffled: false, nextKey: 0, isPartial: false }

/** The new entries must include the current one. */
export function withEntries (queue: Queue, entries: readonly QueueEntry[]): Queue {
  const current = queue.entries[queue.index]
  return { ...queue, entries, index: current ? entries.indexOf(current) : -1 }
}

export function withSongsAt (queue: Queue, place: number, songs: readonly Song[], isAdded?: true): Queue {
  const added = songs.map((song, offset) => ({ key: queue.nextKey + offset, song, isAdded }))
  const entries = queue.entries.slice(0, place).concat(added, queue.entries.slice(place))
  return { ...withEntries(queue, entries), nextKey: queue.nextKey + songs.length }
}

export function without (queue: Queue, isGone: (entry: QueueEntry) => boolean): Queue {
  const current = queue.entries[queue.index]
  const entries = queue.entries.filter(entry => entry === current || !isGone(entry))
  const hasCurrentLeft = queue.hasCurrentLeft || (current !== undefined && isGone(current))
  return { ...withEntries(queue, entries), hasCurrentLeft }
}

export function withEntryMoved (queue: Queue, key: number, to: number): Queue {
  const moved = queue.entries.filter(entry => entry.key === key)
  const others = queue.entries.filter(entry => entry.key !== key)
  return withEntries(queue, others.slice(0, to).concat(moved, others.slice(to)))
}

/** Makes the entry at `index` the current one. */
export function withCurrent (queue: Queue, index: number): Queue {
  if (index === queue.index) return queue
  const left = queue.entries[queue.index]
  const moved = { ...queue, index, hasCurrentLeft: false }
  return queue.hasCurrentLeft ? without(moved, entry => entry === left) : moved
}

/** What the listener put next, up to the next song of the list. It stays next however the list is ordered. */
function upNext ({ entries, index }: Queue): QueueEntry[] {
  const end = entries.findIndex((entry, place) => place > index && !entry.isAdded)
  return entries.slice(index + 1, end < 0 ? undefined : end)
}

/** Shuffles the songs that are still to come. */
export function withRestShuffled (queue: Queue): Queue {
  const start = queue.index + 1 + upNext(queue).length
  return { ...queue, entries: queue.entries.slice(0, start).concat(shuffled(queue.entries.slice(start))) }
}

/** The current song goes first, and all the others follow in a random order. */
export function inRandomOrder (queue: Queue): Queue {
  const entries = queue.entries.slice(queue.index).concat(queue.entries.slice(0, queue.index))
  return withRestShuffled({ ...withEntries(queue, entries), isShuffled: true })
}

/** The list goes on in its own order, from the last of its songs that was reached. Added songs that were heard go. */
export function inListOrder (queue: Queue): Queue {
  const { entries, index } = queue
  const end = index + 1 + upNext(queue).length
  const addedNow = entries.slice(index, end).filter(entry => entry.isAdded)
  const addedLater = entries.slice(end).filter(entry => entry.isAdded)

  const list = entries.filter(entry => !entry.isAdded).sort((a, b) => a.key - b.key)
  const reached = entries.filter((entry, place) => place <= index && !entry.isAdded).at(-1)
  const split = reached ? list.indexOf(reached) + 1 : 0
  const ordered = list.slice(0, split).concat(addedNow, list.slice(split), addedLater)
  return { ...withEntries(queue, ordered), isShuffled: false }
}

/** Gives the list's songs a new order of their own. A shuffled queue keeps it for when Shuffle is turned off. */
export function withListOrder (queue: Queue, songIds: readonly string[]): Queue {
  const places = new Map<string, number[]>()
  songIds.forEach((id, place) => places.set(id, [...places.get(id) ?? [], place]))

  const list = queue.entries.filter(entry => !entry.isAdded).sort((a, b) => a.key - b.key)
  const newKeys = new Map(list
    .map(entry => ({ entry, place: places.get(entry.song.id)?.shift() ?? songIds.length }))
    .sort((a, b) => a.place - b.place)
    .map(({ entry }, rank) => [entry, list[rank]?.key]))

  const entries = queue.entries.map(entry => {
    const key = newKeys.get(entry) ?? entry.key
    return key === entry.key ? entry : { ...entry, key }
  })
  return queue.isShuffled ? { ...queue, entries } : inListOrder({ ...queue, entries })
}
