import { selectIsCurrent } from '@/store/player/selectors'
import { missesForgotten } from '@/store/player/slice'
import { preferencesChanged } from '@/store/preferences/slice'
import { selectIndexAt, selectList, selectRepeat } from '@/store/queue/selectors'
import { listLeft, listQueued, queueMoved } from '@/store/queue/slice'
import type { ListOrigin, RepeatMode } from '@/types/playback'
import type { Song } from '@/types/song'
import { shuffled } from '@/utils/lists'
import type { Thunk } from '../context'
import { startSong, stop } from './start'

export const playListAt = (index: number, { isGoingBack = false } = {}): Thunk => (dispatch, getState) => {
  const song = selectList(getState())?.songs[index]
  if (!song) return
  dispatch(queueMoved({ index, isGoingBack }))
  dispatch(startSong(song))
}

/** Plays the song `step` places away, and returns whether there was one. */
export const stepInList = (step: 1 | -1): Thunk<boolean> => (dispatch, getState) => {
  const index = selectIndexAt(getState(), step)
  if (index !== undefined) dispatch(playListAt(index, { isGoingBack: step < 0 }))
  return index !== undefined
}

/** Makes a list, as it is shown, the queue. It plays from the row at `from`, or shuffled. */
export const playList = (origin: ListOrigin, songs: readonly Song[], from: number | 'shuffle' = 0): Thunk => dispatch => {
  if (songs.length === 0) return
  const queue = from === 'shuffle' ? { songs: shuffled(songs), unshuffled: songs, index: 0 } : { songs, index: from }
  dispatch(missesForgotten())
  dispatch(listQueued({ origin, ...queue }))
  dispatch(playListAt(queue.index))
}

/** The current song plays on, and only what follows it changes. */
export const toggleShuffle = (): Thunk => (dispatch, getState) => {
  const { list, index } = getState().queue
  const current = list?.songs[index]
  if (!list || !current) return

  const { origin, songs, unshuffled } = list
  dispatch(listQueued(unshuffled
    ? { origin, songs: unshuffled, index: unshuffled.indexOf(current) }
    : { origin, songs: [current, ...shuffled(songs.filter((_, place) => place !== index))], unshuffled: songs, index: 0 }))
}

const NEXT_REPEAT: Record<RepeatMode, RepeatMode> = { off: 'all', all: 'one', one: 'off' }

export const cycleRepeat = (): Thunk => (dispatch, getState) => {
  dispatch(preferencesChanged({ repeat: NEXT_REPEAT[selectRepeat(getState())] }))
}

/** Takes a song out of the queue. If it is the one playing, playback stops. */
export const dropFromQueue = (songId: string): Thunk => (dispatch, getState) => {
  const { list, index } = getState().queue
  if (selectIsCurrent(getState(), songId)) {
    dispatch(stop())
    dispatch(listLeft())
  } else if (list) {
    const others = (songs: readonly Song[]) => songs.filter(song => song.id !== songId)
    const { origin, songs, unshuffled } = list
    dispatch(listQueued({ origin, songs: others(songs), unshuffled: unshuffled && others(unshuffled), index: others(songs.slice(0, index)).length }))
  }
}
