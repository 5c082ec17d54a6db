import { useEffect, useState } from 'react'
import { useScreen } from '@/components/screen/ScreenContext'
import { useDispatch } from '@/components/useDispatch'
import { logError } from '@/core/log'
import { readReactionKinds } from '@/core/reactions/react'
import { useReactionsRevisionOn } from '@/store/reactions/hooks'
import type { ReactionKind } from '@/types/reaction'
import type { Song } from '@/types/song'

type KindsById = ReadonlyMap<string, ReactionKind | undefined>

/** The store holds no reactions, so these are read, and read again after any has changed. Memoize `songs`. */
export function useReactionKinds (songs: readonly Song[]): KindsById {
  const dispatch = useDispatch()
  const revision = useReactionsRevisionOn(useScreen().name)
  const [kinds, setKinds] = useState<KindsById>(new Map())

  useEffect(() => {
    if (songs.length === 0) return
    let isCurrent = true
    dispatch(readReactionKinds(songs)).then(
      read => isCurrent && setKinds(new Map(songs.map((song, index) => [song.id, read[index]]))),
      (error: unknown) => dispatch(logError('reading hearts', error)),
    )
    return () => { isCurrent = false }
  }, [dispatch, songs, revision])

  return kinds
}
