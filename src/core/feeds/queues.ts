import { shallowEqual } from 'react-redux'
import { CARDS_ON_SCREEN } from '@/config/limits'
import { selectActiveFeed, selectCursor, selectQueue, selectTopCard } from '@/store/feeds/selectors'
import { picksChanged, type Queues, queuesChanged, songWithdrawn, withdrawalUndone } from '@/store/feeds/slice'
import type { RootState } from '@/store/reducer'
import type { Card, FeedCursor } from '@/types/feed'
import type { Song } from '@/types/song'
import { isPresent } from '@/utils/lists'
import { hasSameDetails } from '@/utils/songUpdates'
import { isSameRecording } from '../../../common/matching/recordings'
import type { Thunk } from '../context'
import { withPassed, withSongOnTop } from './cursor'
import { queueable } from './filter'
import { updateCursor } from './storedCursors'

/** Returns the song as it should be queued, or nothing to take it out. */
type Edit = (song: Song) => Song | undefined

/** Whatever the edit leaves alone keeps its identity, so that nothing is drawn or saved again. */
function editQueues ({ cursors, picks, passed }: Queues, edit: Edit): Queues {
  const orSame = <Item>(before: Item[], after: Item[]) => shallowEqual(before, after) ? before : after
  const editSongs = (songs: Song[]) => orSame(songs, songs.map(edit).filter(isPresent))
  const editCards = (cards: Card[]) => orSame(cards, cards.flatMap(card => {
    const song = edit(card.song)
    if (!song) return []
    return song === card.song ? card : { ...card, song }
  }))

  function editCursor (cursor: FeedCursor): [string, FeedCursor] {
    const edited = { ...cursor, queue: editSongs(cursor.queue), passed: editSongs(cursor.passed) }
    return [cursor.feedId, shallowEqual(cursor, edited) ? cursor : edited]
  }

  return {
    cursors: Object.fromEntries(Object.values(cursors).map(editCursor)),
    picks: editCards(picks),
    passed: editCards(passed),
  }
}

const dropRecording = (gone: Song): Edit => song => isSameRecording(song, gone) ? undefined : song

const selectDeckCursor = (state: RootState) => selectCursor(state, selectActiveFeed(state).id)

/** Takes songs out of every open feed. That needs no saving, since a stored queue is filtered when it is read. */
export const withdrawSongs = (isGone: (song: Song) => boolean): Thunk => (dispatch, getState) => {
  dispatch(queuesChanged(editQueues(getState().feeds, song => isGone(song) ? undefined : song)))
}

/** After a reaction. The recording is only hidden, for Undo's sake, and the one hidden before it now goes for good. */
export const withdrawRecording = (song: Song): Thunk => (dispatch, getState) => {
  const { feeds } = getState()
  const { cursors } = feeds.withdrawn ? editQueues(feeds, dropRecording(feeds.withdrawn)) : feeds
  const { picks, passed } = editQueues({ ...feeds, cursors: {} }, dropRecording(song))
  const isSwipe = selectTopCard(getState())?.song.id === song.id
  dispatch(songWithdrawn({ song, isSwipe, queues: { cursors, picks, passed } }))
}

/** Before a reaction is removed: a stored queue may still hold its song, kept out only by that reaction. */
export const saveQueues = (): Thunk => (dispatch, getState) => {
  for (const cursor of Object.values(getState().feeds.cursors)) {
    dispatch(updateCursor({ ...cursor, queue: [...selectQueue(getState(), cursor.feedId)] }))
  }
}

/** After many reactions have arrived at once, as from a backup. */
export const withdrawReacted = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { cursors, picks, passed } = getState().feeds
  const queued = [
    ...Object.values(cursors).flatMap(cursor => [...cursor.queue, ...cursor.passed]),
    ...[...picks, ...passed].map(card => card.song),
  ]
  const mayStay = await dispatch(queueable(queued))
  const goneIds = new Set(queued.filter(song => !mayStay(song)).map(song => song.id))
  dispatch(withdrawSongs(song => goneIds.has(song.id)))
}

/** Takes the top card away with no reaction, so its song is offered again later. */
export const passTopCard = (): Thunk => (dispatch, getState) => {
  const card = selectTopCard(getState())
  if (!card) return
  const { picks, passed } = getState().feeds
  const cursor = selectDeckCursor(getState())
  dispatch(queuesChanged({ picks: picks.filter(pick => pick !== card), passed: [...passed, card] }))
  if (cursor) dispatch(updateCursor(withPassed(cursor, card.song)))
}

/** Puts a card that was swiped or passed back on top of the deck. */
export const returnCard = (card: Card): Thunk => (dispatch, getState) => {
  const { feeds } = getState()
  const cursor = selectDeckCursor(getState())
  const { picks, passed } = editQueues({ ...feeds, cursors: {} }, dropRecording(card.song))
  dispatch(queuesChanged({ passed }))
  if (cursor) dispatch(updateCursor(withSongOnTop(cursor, card.song)))
  else dispatch(picksChanged([card, ...picks].slice(0, CARDS_ON_SCREEN)))
  if (feeds.withdrawn && isSameRecording(feeds.withdrawn, card.song)) dispatch(withdrawalUndone())
}

const editAndSave = (edit: Edit): Thunk => (dispatch, getState) => {
  const before = getState().feeds
  const { cursors, picks, passed } = editQueues(before, edit)
  if (picks !== before.picks || passed !== before.passed) dispatch(queuesChanged({ picks, passed }))
  for (const cursor of Object.values(cursors)) {
    if (cursor !== before.cursors[cursor.feedId]) dispatch(updateCursor(cursor))
  }
}

/** Gives queued songs the catalog's newer details. Rank and genre depend on the feed, whose own answers set them. */
export const correctQueuedSongs = (songs: readonly Song[]): Thunk => {
  const received = new Map(songs.map(song => [song.id, song]))
  return editAndSave(queued => {
    const fresh = received.get(queued.id)
    if (fresh?.storefront !== queued.storefront) return queued
    const corrected = { ...fresh, genre: queued.genre, chartRank: queued.chartRank }
    return hasSameDetails(queued, corrected) ? queued : corrected
  })
}

export const dropRemovedSongs = (ids: readonly string[]): Thunk => {
  const removed = new Set(ids)
  return editAndSave(song => removed.has(song.id) ? undefined : song)
}
