import { useCallback } from 'react'
import { useDispatch } from '@/components/useDispatch'
import { playList } from '@/core/playback/list'
import type { ListOrigin } from '@/types/playback'
import type { Song } from '@/types/song'

export interface PlayableList {
  /** As shown, since playing makes them the queue. */
  songs: readonly Song[]
  origin: ListOrigin
  /** For a list that is still loading: resolves to all of it, as it would be shown. */
  loadAll?: () => Promise<readonly Song[]>
}

export function usePlayList ({ songs, origin, loadAll }: PlayableList) {
  const dispatch = useDispatch()
  return useCallback(
    (from: number | 'shuffle') => dispatch(playList(origin, songs, from, loadAll?.())),
    [dispatch, origin, songs, loadAll],
  )
}
