import { createAction, type UnknownAction } from '@reduxjs/toolkit'
import type { ListOrigin } from '@/types/playback'
import type { Song } from '@/types/song'
import { EMPTY_QUEUE, type Queue, withListOrder, without, withSongsAt } from './edits'

interface ListChange {
  /** With its name as it is now. */
  list: ListOrigin
  added?: readonly Song[]
  /** Song ids. */
  removed?: readonly string[]
  /** The id of each of its songs. */
  order?: readonly string[]
}

/** How a list keeps its queue in step. Nothing happens unless that list is the one playing. */
export const listChanged = createAction<ListChange>('queue/listChanged')

/** The same for a list that was emptied or deleted. */
export const listCleared = createAction<ListOrigin>('queue/listCleared')

export const queueChanged = createAction<Queue>('queue/changed')

const idOf = (origin: ListOrigin) => 'id' in origin ? origin.id : undefined

const isFrom = ({ origin }: Queue, list: ListOrigin) => origin?.kind === list.kind && idOf(origin) === idOf(list)

function withChange (before: Queue, { list, added, removed, order }: ListChange): Queue {
  let queue: Queue = { ...before, origin: list }
  if (removed) {
    const ids = new Set(removed)
    queue = without(queue, entry => !entry.isAdded && ids.has(entry.song.id))
  }
  if (added) queue = withSongsAt(queue, queue.entries.length, added)
  return order ? withListOrder(queue, order) : queue
}

// A plain reducer, because Immer would walk every entry of a long queue on each change.
function reducer (queue = EMPTY_QUEUE, action: UnknownAction): Queue {
  if (queueChanged.match(action)) return action.payload
  if (listChanged.match(action) && isFrom(queue, action.payload.list)) return withChange(queue, action.payload)
  if (listCleared.match(action) && isFrom(queue, action.payload)) {
    return { ...without(queue, entry => !entry.isAdded), isPartial: false }
  }
  return queue
}

export const queueSlice = { reducerPath: 'queue' as const, reducer }
