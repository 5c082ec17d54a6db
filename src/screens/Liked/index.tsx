import { useState } from 'react'
import { SegmentedPanes } from '@/components/common/SegmentedPanes'
import { useLayout } from '@/components/common/useLayout'
import { t } from '@/lang'
import { useQueueOrigin } from '@/store/queue/hooks'
import { LikesList } from './LikesList'
import { LikesOverview } from './LikesOverview'
import { LikesSelectionBar } from './LikesSelectionBar'
import { RecentList, RecentOverview } from './RecentList'
import { useLikes } from './useLikes'
import { useRecent } from './useRecent'

const SEGMENTS = [{ value: 'liked', label: t.liked.liked }, { value: 'recent', label: t.liked.recent }] as const

export function LikedScreen () {
  // After a relaunch, the tab opens on the list that was playing.
  const wasPlayingRecent = useQueueOrigin()?.kind === 'recent'
  const [segment, setSegment] = useState<'liked' | 'recent'>(wasPlayingRecent ? 'recent' : 'liked')
  const { hasSidebar, isShort } = useLayout()
  const likes = useLikes()
  const recent = useRecent(segment === 'recent')

  function changeSegment (next: typeof segment) {
    likes.selection.end()
    setSegment(next)
  }

  const overview = segment === 'liked' ? <LikesOverview likes={likes} /> : <RecentOverview recent={recent} />
  const header = hasSidebar ? null : overview
  const selectionBar = <LikesSelectionBar likes={likes} />
  // Below the list of a short window, the bar would leave no room for rows.
  const sidebar = isShort && likes.selection.isActive ? selectionBar : overview
  return (
    <SegmentedPanes options={SEGMENTS} value={segment} onChange={changeSegment} sidebar={hasSidebar && sidebar}>
      {segment === 'liked'
        ? <LikesList likes={likes} header={header} />
        : <RecentList recent={recent} header={header} />}
      {!isShort && selectionBar}
    </SegmentedPanes>
  )
}
