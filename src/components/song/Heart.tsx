import { useEffect, useState } from 'react'
import type { IconSize } from '@/components/common/Icon'
import { useDispatch } from '@/components/useDispatch'
import { like, readIsLiked, unlike } from '@/core/reactions/react'
import { t } from '@/lang'
import { useReactionsRevision } from '@/store/reactions/hooks'
import type { Song } from '@/types/song'
import { HeartButton } from './HeartButton'

/** The store holds no reactions, so this one is read, and read again after any has changed. */
function useIsLiked (song: Song): boolean {
  const dispatch = useDispatch()
  const revision = useReactionsRevision()
  const [likedId, setLikedId] = useState<string>()

  useEffect(() => {
    let isCurrent = true
    void dispatch(readIsLiked(song)).catch(() => false).then(isLiked => {
      if (isCurrent) setLikedId(isLiked ? song.id : undefined)
    })
    return () => { isCurrent = false }
  }, [dispatch, song, revision])

  return likedId === song.id
}

export function Heart ({ song, size }: { song: Song, size?: IconSize }) {
  const dispatch = useDispatch()
  return useIsLiked(song)
    ? <HeartButton isOn size={size} label={t.common.unlike} onPress={() => dispatch(unlike(song))} />
    : <HeartButton isOn={false} size={size} label={t.common.like} onPress={() => dispatch(like(song))} />
}
