import { records } from '@/config/records'
import { selectStatus } from '@/store/player/selectors'
import { selectHasNext } from '@/store/queue/selectors'
import { type ListQueue, listQueued } from '@/store/queue/slice'
import type { RootState } from '@/store/reducer'
import type { TabName } from '@/types/navigation'
import type { ListOrigin } from '@/types/playback'
import type { Thunk } from '../context'
import { type Change, drop, put } from '../storage'
import { cueSong } from './start'

/** A queue can hold tens of thousands of songs, and this much of it outlives a relaunch. */
const KEPT = { before: 50, after: 150 }
const KEPT_IF_LARGE = { before: 5, after: 25 }

/** Under 1 MB in any script. A value that Android can't read back would fail every launch. */
const isSurelyReadable = ([, text]: Change) => text.length * 3 < 1024 * 1024

const TAB_OF: Record<ListOrigin['kind'], TabName | undefined> = {
  liked: 'Liked', recent: 'Liked', playlist: 'Playlists', library: 'Playlists', offline: 'LocalLibrary', search: undefined,
  localAlbum: 'LocalLibrary', localArtist: 'LocalLibrary', mix: 'LocalLibrary',
}

/** The tab to come back to, if one of its lists is unfinished. */
export function selectBookmarkedTab (state: RootState): TabName | undefined {
  const { list } = state.queue
  const isFinished = selectStatus(state) === 'ended' && !selectHasNext(state)
  return list && !isFinished ? TAB_OF[list.origin.kind] : undefined
}

export const selectBookmarkedQueue = (state: RootState) => selectBookmarkedTab(state) && state.queue

function putQueue (list: ListQueue, index: number, { before, after }: typeof KEPT): Change {
  const start = Math.max(0, index - before)
  const songs = list.songs.slice(start, index + 1 + after)
  const places = new Map(songs.map((song, place) => [song, place]))
  const unshuffled = list.unshuffled?.flatMap(song => places.get(song) ?? [])
  return put(records.queue, { origin: list.origin, songs, index: index - start, unshuffled })
}

export const saveQueue = (): Thunk => (_, getState, { storage }) => {
  const { list, index = 0 } = selectBookmarkedQueue(getState()) ?? {}
  if (!list) return storage.write([drop(records.queue), drop(records.position)])

  const change = putQueue(list, index, KEPT)
  storage.write([isSurelyReadable(change) ? change : putQueue(list, index, KEPT_IF_LARGE)])
}

export const savePosition = (): Thunk => (_, getState, { storage }) => {
  const { song, progress } = getState().player
  if (song && selectBookmarkedQueue(getState())) storage.write([put(records.position, { songId: song.id, ...progress })])
}

/** Cues the list that was playing when the listener left. */
export const restoreBookmark = (): Thunk<Promise<void>> => async (dispatch, _, { storage }) => {
  const [queue, position] = await Promise.all([storage.read(records.queue), storage.read(records.position)])
  const song = queue?.songs[queue.index]
  if (!queue || !song) return

  dispatch(listQueued({ ...queue, unshuffled: queue.unshuffled?.flatMap(place => queue.songs[place] ?? []) }))
  dispatch(cueSong(song, position?.songId === song.id ? { positionMs: position.positionMs, durationMs: position.durationMs } : undefined))
}
