import { t } from '@/lang'
import { Overview } from '../Overview'
import { LikesMenuButton } from './LikesMenuButton'
import { LIKED, type Likes } from './useLikes'

export function LikesOverview ({ likes: { songs, total, hasAny, isSearched, play } }: { likes: Likes }) {
  if (!hasAny) return null
  return (
    <Overview songs={songs} origin={LIKED} caption={isSearched ? t.liked.matchCount(songs.length) : t.liked.likeCount(total)} onPlay={play}>
      <LikesMenuButton total={total} />
    </Overview>
  )
}
