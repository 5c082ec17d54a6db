import { useState } from 'react'
import { SegmentedPanes } from '@/components/common/SegmentedPanes'
import { useLayout } from '@/components/common/useLayout'
import { t } from '@/lang'
import { usePlaylists } from '@/store/playlists/hooks'
import { PlaylistList } from './PlaylistList'
import { PlaylistsPane } from './PlaylistsPane'
import { Songs } from './Songs'
import { SongsOverview } from './SongsOverview'
import { useSongSearch } from './useSongSearch'

const SEGMENTS = (['playlists', 'songs'] as const).map(value => ({ value, label: t.playlists.segments[value] }))

/** A subscriber's playlists and songs. Where there is room, a playlist opens beside the list and not over it. */
export function Library () {
  const { hasSidebar } = useLayout()
  const playlists = usePlaylists().items
  const search = useSongSearch()
  const [segment, setSegment] = useState<keyof typeof t.playlists.segments>('playlists')
  const [chosenId, setChosenId] = useState<string>()
  const segments = { options: SEGMENTS, value: segment, onChange: setSegment }

  if (segment === 'songs') {
    const overview = <SongsOverview {...search} />
    return (
      <SegmentedPanes {...segments} sidebar={hasSidebar && overview}>
        <Songs {...search}>{!hasSidebar && overview}</Songs>
      </SegmentedPanes>
    )
  }

  const chosen = hasSidebar ? playlists.find(({ id }) => id === chosenId) ?? playlists[0] : undefined
  return (
    <SegmentedPanes {...segments} sidebar={hasSidebar && <PlaylistList chosenId={chosen?.id} onOpen={setChosenId} onCreated={setChosenId} />}>
      <PlaylistsPane chosen={chosen} />
    </SegmentedPanes>
  )
}
