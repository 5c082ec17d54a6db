import { records } from '@/config/records'
import { selectStatus } from '@/store/player/selectors'
import { selectHasNext } from '@/store/queue/selectors'
import { listQueued } from '@/store/queue/slice'
import type { RootState } from '@/store/reducer'
import type { TabName } from '@/types/navigation'
import type { ListOrigin } from '@/types/playback'
import type { Thunk } from '../context'
import { drop, put } from '../storage'
import { cueSong } from './start'

/** A queue can hold tens of thousands of songs, and this much of it outlives a relaunch. */
const SONGS_BEFORE = 50
const SONGS_AFTER = 150

const TAB_OF: Record<ListOrigin['kind'], TabName | undefined> = {
  liked: 'Liked', recent: 'Liked', playlist: 'Playlists', library: 'Playlists', offline: 'Offline', search: undefined,
}

/** The tab to come back to, if one of its lists is unfinished. */
export function selectBookmarkedTab (state: RootState): TabName | undefined {
  const { list } = state.queue
  const isFinished = selectStatus(state) === 'ended' && !selectHasNext(state)
  return list && !isFinished ? TAB_OF[list.origin.kind] : undefined
}

export const selectBookmarkedQueue = (state: RootState) => selectBookmarkedTab(state) && state.queue

export const saveQueue = (): Thunk => (_, getState, { storage }) => {
  const { list, index = 0 } = selectBookmarkedQueue(getState()) ?? {}
  if (!list) return storage.write([drop(records.queue), drop(records.position)])

  const start = Math.max(0, index - SONGS_BEFORE)
  const songs = list.songs.slice(start, index + 1 + SONGS_AFTER)
  const places = new Map(songs.map((song, place) => [song, place]))
  const unshuffled = list.unshuffled?.flatMap(song => places.get(song) ?? [])
  storage.write([put(records.queue, { origin: list.origin, songs, index: index - start, unshuffled })])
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
