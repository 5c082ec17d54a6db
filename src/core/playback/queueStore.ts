import { shallowEqual } from 'react-redux'
import { records } from '@/config/records'
import { type Queue, withEntries } from '@/store/queue/edits'
import type { QueueEntry, QueueHead } from '@/types/playback'
import { chunk, isPresent, range } from '@/utils/lists'
import { createSerial } from '@/utils/serial'
import { drop, put, type Storage } from '../storage'

/** This many songs stay under 1 MB with every field at its limit. */
const SONGS_PER_RECORD = 16
const SONGS_BEFORE_CURRENT = 3
/** A long queue is written and read in steps of this size, so that nothing else has to wait for all of it. */
const PAGES_PER_STEP = 16

/**
 * A queue is stored in three parts. The head has the songs around the current one, and is all that a launch waits for.
 * Pages hold every entry by its key, and the order lists the keys, so moving a row rewrites no song.
 */
export interface QueueStore {
  readHead: () => Promise<QueueHead | undefined>
  /** Every entry of the head's queue, in play order. A kill in the middle of a save can leave some out. */
  readEntries: (head: QueueHead) => Promise<QueueEntry[]>
  /** Writes what differs from the last save. With no queue, it removes the stored one. */
  save: (queue: Queue | undefined) => Promise<void>
}

const pageNumbers = ({ nextKey }: QueueHead) => range(0, Math.ceil(nextKey / SONGS_PER_RECORD))

function headOf ({ id, origin, entries, index, isShuffled, nextKey, isPartial }: Queue): QueueHead {
  const start = Math.max(0, Math.min(index - SONGS_BEFORE_CURRENT, entries.length - SONGS_PER_RECORD))
  const near = entries.slice(start, start + SONGS_PER_RECORD)
  const hasMore = isPartial || near.length < entries.length
  return { id, origin, entries: near, index: index - start, isShuffled, nextKey, isPartial: hasMore }
}

function pagesOf (entries: readonly QueueEntry[]): Map<number, QueueEntry[]> {
  const pages = new Map<number, QueueEntry[]>()
  for (const entry of entries) {
    const number = Math.floor(entry.key / SONGS_PER_RECORD)
    const page = pages.get(number) ?? []
    page[entry.key % SONGS_PER_RECORD] = entry
    pages.set(number, page)
  }
  return pages
}

/** Puts the stored entries back around those of the head, which the listener may have edited meanwhile. */
export function withStoredEntries (queue: Queue, head: QueueHead, stored: QueueEntry[]): Queue {
  const headKeys = new Set(head.entries.map(entry => entry.key))
  const start = Math.max(0, stored.findIndex(entry => headKeys.has(entry.key)))
  const later = stored.slice(start).filter(entry => !headKeys.has(entry.key))
  return { ...withEntries(queue, stored.slice(0, start).concat(queue.entries, later)), isPartial: false }
}

export function createQueueStore (storage: Storage): QueueStore {
  const inOrder = createSerial()
  /** The pages on disk. One that hasn't been read is there with no entries. */
  const savedPages = new Map<number, QueueEntry[]>()
  let latestEntries: readonly QueueEntry[] | undefined

  async function savePages (id: string, entries: readonly QueueEntry[]): Promise<void> {
    const pages = pagesOf(entries)
    const numbers = [...new Set([...pages.keys(), ...savedPages.keys()])]
    const changed = numbers.filter(number => !shallowEqual(pages.get(number), savedPages.get(number)))

    for (const step of chunk(changed, PAGES_PER_STEP)) {
      if (entries !== latestEntries) return
      await storage.writeOrFail(step.map(number => {
        const page = pages.get(number)?.filter(isPresent)
        return page ? put(records.queuePage.at(number), { id, entries: page }) : drop(records.queuePage.at(number))
      }))
      for (const number of step) {
        const page = pages.get(number)
        if (page) savedPages.set(number, page)
        else savedPages.delete(number)
      }
    }
  }

  return {
    async readHead () {
      const head = await storage.read(records.queue)
      if (head?.isPartial) pageNumbers(head).forEach(number => savedPages.set(number, []))
      return head
    },

    readEntries: head => inOrder(async () => {
      const order = await storage.read(records.queueOrder)
      const byKey = new Map<number, QueueEntry>()
      for (const step of chunk(pageNumbers(head), PAGES_PER_STEP)) {
        const pages = await storage.readMany(step.map(records.queuePage.at))
        for (const entry of pages.flatMap(page => page?.id === head.id ? page.entries : [])) byKey.set(entry.key, entry)
      }
      pagesOf([...byKey.values()]).forEach((page, number) => savedPages.set(number, page))
      for (const entry of head.entries) byKey.set(entry.key, entry)
      return (order ?? []).map(key => byKey.get(key)).filter(isPresent)
    }),

    async save (queue) {
      const head = queue && headOf(queue)
      const changes = [head ? put(records.queue, head) : drop(records.queue)]
      if (queue?.isPartial || (queue && queue.entries === latestEntries)) return storage.write(changes)

      const entries = queue && head?.isPartial ? queue.entries : []
      const order = entries.map(entry => entry.key)
      storage.write([...changes, order.length > 0 ? put(records.queueOrder, order) : drop(records.queueOrder)])
      latestEntries = entries
      try {
        await inOrder(() => savePages(queue?.id ?? '', entries))
      } catch (error) {
        // The next save, which is the next song at the latest, tries the pages again.
        if (latestEntries === entries) latestEntries = undefined
        throw error
      }
    },
  }
}
