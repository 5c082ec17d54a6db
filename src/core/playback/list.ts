import { MAX_QUEUE_LENGTH } from '@/config/limits'
import { t } from '@/lang'
import { playbackEvent } from '@/store/player/slice'
import { preferencesChanged } from '@/store/preferences/slice'
import {
  EMPTY_QUEUE, inListOrder, inRandomOrder, withCurrent, withListOrder, withRestShuffled, withSongsAt,
} from '@/store/queue/edits'
import { queueChanged } from '@/store/queue/slice'
import { MusicError } from '@/types/music'
import type { ListOrigin, RepeatMode } from '@/types/playback'
import type { Song } from '@/types/song'
import type { Thunk } from '../context'
import { notify } from '../notices'

const NEXT_REPEAT: Record<RepeatMode, RepeatMode> = { off: 'all', all: 'one', one: 'off' }

/** Plays the entry at this place of the queue. */
export const playEntry = (index: number, { isAutomatic = false, isGoingBack = false } = {}): Thunk =>
  (dispatch, getState) => {
    const { queue } = getState()
    const song = queue.entries[index]?.song
    if (!song) return
    dispatch(queueChanged({ ...withCurrent(queue, index), isGoingBack }))
    dispatch(playbackEvent({ type: 'play', song, isAutomatic }))
  }

const queueRest = (shown: readonly Song[], whole: readonly Song[]): Thunk => (dispatch, getState) => {
  const { queue } = getState()
  const shownIds = new Set(shown.map(song => song.id))
  const rest = whole.slice(0, MAX_QUEUE_LENGTH).filter(song => !shownIds.has(song.id))
  if (rest.length === 0) return

  const joined = withListOrder(withSongsAt(queue, queue.entries.length, rest), whole.map(song => song.id))
  dispatch(queueChanged(joined.isShuffled ? withRestShuffled(joined) : joined))
}

const queueRestWhenLoaded = (shown: readonly Song[], whole: Promise<readonly Song[]>): Thunk<Promise<void>> =>
  async (dispatch, getState, { log }) => {
    const { id } = getState().queue
    const isStillQueued = () => getState().queue.id === id
    try {
      const songs = await whole
      if (isStillQueued()) dispatch(queueRest(shown, songs))
    } catch (error) {
      if (!(error instanceof MusicError)) log.error('loading the rest of the queue', error)
      if (isStillQueued()) dispatch(notify(t.player.partlyQueued(shown.length)))
    }
  }

/**
 * Makes a list, as it is shown, the queue. It plays from the row at `from`, or shuffled.
 * For a list that is still loading, `whole` resolves to all of it, and the rest then joins the queue.
 */
export const playList = (
  origin: ListOrigin,
  songs: readonly Song[],
  from: number | 'shuffle' = 0,
  whole?: Promise<readonly Song[]>,
): Thunk => (dispatch, _, { device }) => {
  if (songs.length === 0) return
  const tapped = from === 'shuffle' ? Math.floor(Math.random() * songs.length) : from
  const start = Math.min(tapped, Math.max(0, songs.length - MAX_QUEUE_LENGTH))
  const listed = withSongsAt(EMPTY_QUEUE, 0, songs.slice(start, start + MAX_QUEUE_LENGTH))
  const inOrder = { ...listed, id: device.createUuid(), origin, index: tapped - start }
  const queue = from === 'shuffle' ? inRandomOrder(inOrder) : inOrder

  dispatch(queueChanged(queue))
  dispatch(playEntry(queue.index))
  if (whole) void dispatch(queueRestWhenLoaded(songs, whole))
}

/** Call it before playing a song that is not from the queue. What the listener added and hasn't heard stays queued. */
export const leaveList = (): Thunk => (dispatch, getState, { device }) => {
  const { entries, index } = getState().queue
  if (index < 0) return
  const added = entries.slice(index + 1).filter(entry => entry.isAdded).map(entry => entry.song)
  dispatch(queueChanged({ ...withSongsAt(EMPTY_QUEUE, 0, added, true), id: device.createUuid() }))
}

/** The current song plays on, and only what follows it changes. */
export const toggleShuffle = (): Thunk => (dispatch, getState) => {
  const { queue } = getState()
  if (queue.origin) dispatch(queueChanged(queue.isShuffled ? inListOrder(queue) : inRandomOrder(queue)))
}

export const cycleRepeat = (): Thunk => (dispatch, getState) => {
  dispatch(preferencesChanged({ repeat: NEXT_REPEAT[getState().preferences.repeat] }))
}
