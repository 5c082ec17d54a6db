import { RESTART_AFTER_MS } from '@/config/limits'
import { selectCards } from '@/store/feeds/selectors'
import { selectProgress } from '@/store/player/selectors'
import { missesForgotten } from '@/store/player/slice'
import { selectList, selectQueueSongs } from '@/store/queue/selectors'
import type { Thunk } from '../context'
import { playNextCard, playPassedCard, playTopCard } from '../deck/play'
import { passTopCard } from '../feeds/queues'
import { playListAt, stepInList } from './list'
import { resume, seek } from './pause'

/** On the deck this records no reaction. */
export const playNext = (): Thunk => (dispatch, getState) => {
  dispatch(missesForgotten())
  if (selectList(getState())) dispatch(stepInList(1))
  else dispatch(playNextCard())
}

export const playPrevious = (): Thunk => (dispatch, getState) => {
  dispatch(missesForgotten())
  const isNearStart = selectProgress(getState()).positionMs <= RESTART_AFTER_MS
  if (isNearStart && dispatch(selectList(getState()) ? stepInList(-1) : playPassedCard())) return
  dispatch(seek(0))
  dispatch(resume())
}

/** Plays the song at this place of the visible queue. */
export const jumpInQueue = (index: number): Thunk => (dispatch, getState) => {
  dispatch(missesForgotten())
  if (selectList(getState())) {
    dispatch(playListAt(index))
    return
  }
  const song = selectQueueSongs(getState())[index]
  const depth = selectCards(getState()).findIndex(card => card.song.id === song?.id)
  if (depth < 0) return
  for (let passed = 0; passed < depth; passed++) dispatch(passTopCard())
  dispatch(playTopCard())
}
