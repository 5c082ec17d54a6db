import { records } from '@/config/records'
import { selectStatus } from '@/store/player/selectors'
import { playbackEvent } from '@/store/player/slice'
import type { Queue } from '@/store/queue/edits'
import { selectCurrentEntry, selectIndexAt, selectQueueOrigin } from '@/store/queue/selectors'
import { queueChanged } from '@/store/queue/slice'
import type { RootState } from '@/store/reducer'
import type { TabName } from '@/types/navigation'
import type { ListOrigin, QueueHead } from '@/types/playback'
import type { Thunk } from '../context'
import { drop, put } from '../storage'
import { withStoredEntries } from './queueStore'

const TAB_OF: Record<ListOrigin['kind'], TabName> = {
  search: 'Discover',
  artist: 'Discover',
  liked: 'Liked',
  recent: 'Liked',
  playlist: 'Playlists',
  library: 'Playlists',
  offline: 'LocalLibrary',
  localAlbum: 'LocalLibrary',
  localArtist: 'LocalLibrary',
  mix: 'LocalLibrary',
}

/** The queue, unless it is empty or has been heard to its end. */
export function selectUnfinishedQueue (state: RootState): Queue | undefined {
  const isOver = !selectCurrentEntry(state) || selectStatus(state) === 'ended'
  return isOver && selectIndexAt(state, 1) === undefined ? undefined : state.queue
}

/** The tab to come back to, if a queued song is waiting to be resumed. */
export function selectResumedTab (state: RootState): TabName | undefined {
  if (!selectCurrentEntry(state) || !selectUnfinishedQueue(state)) return undefined
  const origin = selectQueueOrigin(state)
  return origin ? TAB_OF[origin.kind] : 'Discover'
}

export const saveQueue = (): Thunk<Promise<void>> => async (_, getState, { queueStore, storage, log }) => {
  // The song that the change starts comes first.
  await Promise.resolve()
  const queue = selectUnfinishedQueue(getState())
  if (!queue) storage.withNextWrite(() => storage.write([drop(records.position)]))
  try {
    await queueStore.save(queue)
  } catch (error) {
    log.error('saving the queue', error)
  }
}

export const savePosition = (): Thunk => (_, getState, { storage }) => {
  const { song, mode, progress: { positionMs, durationMs } } = getState().player
  if (!song || !selectResumedTab(getState())) return
  storage.write([put(records.position, { songId: song.id, mode, positionMs, durationMs })])
}

const restoreRest = (head: QueueHead): Thunk<Promise<void>> => async (dispatch, getState, { queueStore, log }) => {
  try {
    const entries = await queueStore.readEntries(head)
    const { queue } = getState()
    if (queue.isPartial) dispatch(queueChanged(withStoredEntries(queue, head, entries)))
  } catch (error) {
    log.error('reading the queue', error)
  }
}

/** Cues the song that was playing when the listener left. The rest of a long queue follows in the background. */
export const restoreQueue = (): Thunk<Promise<void>> => async (dispatch, _, { queueStore, storage }) => {
  const [head, position] = await Promise.all([queueStore.readHead(), storage.read(records.position)])
  if (!head) return
  dispatch(queueChanged(head))
  if (head.isPartial) void dispatch(restoreRest(head))

  const song = head.entries[head.index]?.song
  if (!song) return
  const { mode, positionMs = 0, durationMs = 0 } = position?.songId === song.id ? position : {}
  dispatch(playbackEvent({ type: 'cue', song, mode, progress: { positionMs, durationMs } }))
}
