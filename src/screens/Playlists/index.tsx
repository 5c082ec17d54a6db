import { useState } from 'react'
import { useAccessAdvice } from '@/components/access/useAccessAdvice'
import { OfflineBanner } from '@/components/common/OfflineBanner'
import { SegmentedPanes } from '@/components/common/SegmentedPanes'
import { StateView } from '@/components/common/StateView'
import { useLayout } from '@/components/common/useLayout'
import { t } from '@/lang'
import { useQueueOrigin } from '@/store/queue/hooks'
import { PlaylistList } from './PlaylistList'
import { PlaylistsPane, usePlaylists } from './PlaylistsPane'
import { SongsOverview, SongsPane, useLibrarySongs } from './SongsPane'

type Segment = keyof typeof t.playlists.segments

const SEGMENTS = (['playlists', 'songs'] as const).map(value => ({ value, label: t.playlists.segments[value] }))

/** A subscriber's playlists and songs. Where there is room, a playlist opens beside the list and not over it. */
function Library () {
  const { hasSidebar } = useLayout()
  const isPlayingSongs = useQueueOrigin()?.kind === 'library'
  const [segment, setSegment] = useState<Segment>(isPlayingSongs ? 'songs' : 'playlists')
  const playlists = usePlaylists()
  const songs = useLibrarySongs({ isShown: segment === 'songs' })
  const segments = { options: SEGMENTS, value: segment, onChange: setSegment }

  if (segment === 'songs') {
    const overview = <SongsOverview {...songs} />
    return (
      <SegmentedPanes {...segments} sidebar={hasSidebar && overview}>
        <SongsPane {...songs}>{!hasSidebar && overview}</SongsPane>
      </SegmentedPanes>
    )
  }
  return (
    <SegmentedPanes {...segments} sidebar={hasSidebar && <PlaylistList {...playlists} />}>
      <PlaylistsPane {...playlists} />
    </SegmentedPanes>
  )
}

export function PlaylistsScreen () {
  const advice = useAccessAdvice()
  if (!advice) return <Library />
  return (
    <>
      <OfflineBanner />
      <StateView {...advice} />
    </>
  )
}
