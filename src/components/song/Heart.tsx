import { useMemo } from 'react'
import type { IconSize } from '@/components/common/Icon'
import { TrackHeart } from '@/components/localLibrary/TrackControls'
import { useDispatch } from '@/components/useDispatch'
import { like, unlike } from '@/core/reactions/react'
import { t } from '@/lang'
import type { Song } from '@/types/song'
import { HeartButton } from './HeartButton'
import { useReactionKinds } from './useReactionKinds'

interface HeartProps {
  song: Song
  size?: IconSize
}

function LikeHeart ({ song, size }: HeartProps) {
  const dispatch = useDispatch()
  const isLiked = useReactionKinds(useMemo(() => [song], [song])).get(song.id) === 'like'
  return isLiked
    ? <HeartButton isOn size={size} label={t.common.unlike} onPress={() => dispatch(unlike(song))} />
    : <HeartButton isOn={false} size={size} label={t.common.like} onPress={() => dispatch(like(song))} />
}

/** Likes a catalog song, or makes one of the listener's own files a favourite. */
export function Heart (props: HeartProps) {
  return props.song.source === 'local' ? <TrackHeart {...props} /> : <LikeHeart {...props} />
}
