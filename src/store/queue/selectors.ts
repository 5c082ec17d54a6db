import { createSelector } from '@reduxjs/toolkit'
import type { Song } from '@/types/song'
import { selectCards, selectTopCard } from '../feeds/selectors'
import { selectCurrentSong, selectIsCurrent } from '../player/selectors'
import type { RootState } from '../reducer'

export const selectList = (state: RootState) => state.queue.list
export const selectRepeat = (state: RootState) => state.preferences.repeat

/** Whether the player holds the top card's song, as the deck's. */
export const selectIsTopCardCurrent = (state: RootState) => !selectList(state) && selectIsCurrent(state, selectTopCard(state)?.song.id)

/** The place in the list that lies `step` songs away, if there is one. */
export function selectIndexAt (state: RootState, step: number): number | undefined {
  const length = selectList(state)?.songs.length ?? 0
  const index = state.queue.index + step
  if (index >= 0 && index < length) return index
  return selectRepeat(state) === 'all' && length > 0 ? (index + length) % length : undefined
}

export const selectHasNext = (state: RootState) => selectList(state) ? selectIndexAt(state, 1) !== undefined : selectTopCard(state) !== undefined

/** A song liked from Now Playing has left the deck and plays on, so it is listed ahead of the cards. */
const selectDeckSongs = createSelector([selectCurrentSong, selectCards], (current, cards): readonly Song[] => {
  const songs = cards.map(card => card.song)
  return current && current.id !== songs[0]?.id ? [current, ...songs] : songs
})

export const selectQueueSongs = (state: RootState) => selectList(state)?.songs ?? selectDeckSongs(state)
