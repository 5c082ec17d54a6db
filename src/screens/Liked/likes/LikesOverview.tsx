import { Overview } from '@/components/song/Overview'
import { t } from '@/lang'
import { LikesMenuButton } from './LikesMenuButton'
import { LIKED, type Likes } from './useLikes'

export function LikesOverview ({ likes: { songs, total, hasAny, isComplete, isSearched, play } }: { likes: Likes }) {
  const count = hasAny && isSearched ? t.common.matchCount(songs.length) : t.liked.likeCount(total)
  return (
    <Overview songs={songs} origin={LIKED} caption={hasAny || isComplete ? count : undefined} onPlay={play}>
      {hasAny && <LikesMenuButton total={total} />}
    </Overview>
  )
}
