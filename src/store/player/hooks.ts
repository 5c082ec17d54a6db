import { useEffect, useEffectEvent } from 'react'
import { useStore } from 'react-redux'
import type { Progress } from '@/types/playback'
import type { Song } from '@/types/song'
import type { RootState } from '../reducer'
import { useSelector } from '../useSelector'
import {
  selectCurrentSong, selectIsCurrent, selectModeFor, selectProgress, selectStatus, selectWantsSound,
} from './selectors'

export const useCurrentSong = () => useSelector(selectCurrentSong)
export const usePlaybackStatus = () => useSelector(selectStatus)
export const useWantsSound = () => useSelector(selectWantsSound)
export const usePlaybackFailure = () => useSelector(state => state.player.failure)
export const useSleepTimer = () => useSelector(state => state.player.sleepTimer)
export const useIsCurrent = (songId: string) => useSelector(state => selectIsCurrent(state, songId))

/** The status if this is the current song. Loading reads as playing, so that buffering causes no render. */
export const useSongStatus = (songId: string | undefined) => useSelector(state => {
  if (!selectIsCurrent(state, songId)) return undefined
  return selectWantsSound(state) ? 'playing' : selectStatus(state)
})

/** What is really playing if this is the current song, and otherwise what would. */
export const useSongMode = (song: Song) => useSelector(state => {
  const isLoaded = selectIsCurrent(state, song.id) && state.player.source !== undefined
  return isLoaded ? state.player.mode : selectModeFor(state, song)
})

/** Renders on every tick, so keep it to the leaf that shows the time. */
export const useProgress = () => useSelector(selectProgress)

/** Reports the progress now and on every tick, with no render. */
export function useProgressListener (listener: (progress: Progress) => void) {
  const store = useStore<RootState>()
  const report = useEffectEvent(listener)

  useEffect(() => {
    let reported: Progress | undefined
    const check = () => {
      const progress = selectProgress(store.getState())
      if (progress !== reported) report(reported = progress)
    }
    check()
    return store.subscribe(check)
  }, [store])
}
