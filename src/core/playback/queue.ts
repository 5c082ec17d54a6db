import { MAX_QUEUE_LENGTH } from '@/config/limits'
import { t } from '@/lang'
import { selectCurrentSong } from '@/store/player/selectors'
import { playbackEvent } from '@/store/player/slice'
import { withCurrent, withEntryMoved, without, withSongsAt } from '@/store/queue/edits'
import { queueChanged } from '@/store/queue/slice'
import type { QueueEntry } from '@/types/playback'
import type { Song } from '@/types/song'
import { markRemoved, type SongUpdate, takeDetailsOf } from '@/utils/songUpdates'
import type { Thunk } from '../context'
import { notify } from '../notices'
import { playEntry } from './list'
import { stop } from './transport'

/** With nothing to wait for, the first of the songs starts at once. */
const addSongs = (songs: readonly Song[], place: number, notice: string): Thunk => (dispatch, getState) => {
  const { queue, player } = getState()
  if (songs.length === 0) return
  if (queue.entries.length + songs.length > MAX_QUEUE_LENGTH) {
    return dispatch(notify(t.player.queueFull(MAX_QUEUE_LENGTH)))
  }

  const isListOver = queue.origin !== undefined && player.status === 'ended' && place === queue.index + 1
  dispatch(queueChanged(withSongsAt(queue, place, songs, true)))
  dispatch(notify(notice))
  if (!player.song || isListOver) dispatch(playEntry(place))
}

export const queueNext = (songs: readonly Song[]): Thunk => (dispatch, getState) =>
  dispatch(addSongs(songs, getState().queue.index + 1, t.player.playingNext(songs.length)))

export const addToQueue = (songs: readonly Song[]): Thunk => (dispatch, getState) =>
  dispatch(addSongs(songs, getState().queue.entries.length, t.player.addedToQueue(songs.length)))

export const moveInQueue = (key: number, to: number): Thunk => (dispatch, getState) => {
  dispatch(queueChanged(withEntryMoved(getState().queue, key, to)))
}

export const removeFromQueue = (key: number): Thunk => (dispatch, getState) => {
  dispatch(queueChanged(without(getState().queue, entry => entry.key === key)))
}

/** For songs that can't be played any more. If one is current, playback stops and the nearest other is cued. */
export const dropFromQueue = (songIds: readonly string[]): Thunk => (dispatch, getState) => {
  const ids = new Set(songIds)
  const isGone = (entry: QueueEntry | undefined) => entry !== undefined && ids.has(entry.song.id)
  const queue = without(getState().queue, isGone)
  if (!isGone(queue.entries[queue.index])) {
    dispatch(queueChanged(queue))
    return
  }

  const nearest = queue.index + 1 < queue.entries.length ? queue.index + 1 : queue.index - 1
  const song = queue.entries[nearest]?.song
  if (!song) return dispatch(stop())
  dispatch(queueChanged(withCurrent(queue, nearest)))
  dispatch(playbackEvent({ type: 'cue', song }))
}

/** A song that has left the catalog stops, and one that is still waiting on its old address tries the new one. */
const updateCurrentSong = (song: Song): Thunk => (dispatch, getState) => {
  const { song: before, mode, status, hasSounded, loadId } = getState().player
  dispatch(playbackEvent({ type: 'updateSong', song }))

  const hasMoved = mode === 'preview' && song.previewUrl !== before?.previewUrl
  if (song.isRemoved) dispatch(playbackEvent({ type: 'noSource', loadId }))
  else if (hasMoved && status === 'buffering' && !hasSounded) dispatch(playbackEvent({ type: 'reopen' }))
}

const applyUpdate = ({ apply }: SongUpdate): Thunk => (dispatch, getState) => {
  const { queue } = getState()
  const entries = queue.entries.map(entry => {
    const song = apply(entry.song)
    return song === entry.song ? entry : { ...entry, song }
  })
  if (entries.some((entry, place) => entry !== queue.entries[place])) dispatch(queueChanged({ ...queue, entries }))

  const current = selectCurrentSong(getState())
  if (current && apply(current) !== current) dispatch(updateCurrentSong(apply(current)))
}

/** Gives the player and the queue newer details of these songs. */
export const updateQueuedSongs = (songs: readonly Song[]) => applyUpdate(takeDetailsOf(songs))

export const markQueuedSongsRemoved = (songIds: readonly string[]) => applyUpdate(markRemoved(songIds))
