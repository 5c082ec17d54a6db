import { useState } from 'react'
import { SegmentedPanes } from '@/components/common/SegmentedPanes'
import { useLayout } from '@/components/common/useLayout'
import { t } from '@/lang'
import { LikesList } from './likes/LikesList'
import { LikesOverview } from './likes/LikesOverview'
import { useLikes } from './likes/useLikes'
import { RecentList } from './recent/RecentList'
import { RecentOverview } from './recent/RecentOverview'

const SEGMENTS = [{ value: 'liked', label: t.liked.liked }, { value: 'recent', label: t.liked.recent }] as const

export function LikedScreen () {
  const [segment, setSegment] = useState<'liked' | 'recent'>('liked')
  const { hasSidebar } = useLayout()
  const likes = useLikes()

  const overview = segment === 'liked' ? <LikesOverview likes={likes} /> : <RecentOverview />
  const header = hasSidebar ? null : overview
  return (
    <SegmentedPanes options={SEGMENTS} value={segment} onChange={setSegment} sidebar={hasSidebar && overview}>
      {segment === 'liked' ? <LikesList likes={likes} header={header} /> : <RecentList header={header} />}
    </SegmentedPanes>
  )
}
