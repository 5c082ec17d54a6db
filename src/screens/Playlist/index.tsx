import { useEffect, useState } from 'react'
import { useAccessAdvice } from '@/components/access/useAccessAdvice'
import { OfflineBanner } from '@/components/common/OfflineBanner'
import { StateView } from '@/components/common/StateView'
import { ListState } from '@/components/library/ListState'
import { useRemoteList } from '@/components/library/useRemoteList'
import { useScreen } from '@/components/screen/ScreenContext'
import { playlistsQuery } from '@/core/playlists/list'
import { t } from '@/lang'
import type { RouteProps } from '@/types/navigation'
import { PlaylistDetail } from './PlaylistDetail'

/** Scrolled this far, the name is leaving the page, and the header takes it over. */
const NAME_OFFSET = 80

function Content ({ playlistId }: RouteProps['Playlist']) {
  const { close, setTitle } = useScreen()
  const advice = useAccessAdvice()
  const list = useRemoteList(playlistsQuery.useQuery(undefined, { skip: advice !== undefined }))
  const [isScrolled, setIsScrolled] = useState(false)
  const playlist = list.items.find(({ id }) => id === playlistId)

  const title = playlist && isScrolled ? playlist.name : t.navigation.titles.Playlist
  useEffect(() => { setTitle(title) }, [setTitle, title])

  if (advice) return <StateView {...advice} />
  if (playlist) {
    return (
      <PlaylistDetail
        playlist={playlist}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > NAME_OFFSET)}
      />
    )
  }

  const action = { label: t.playlists.backToPlaylists, onPress: close }
  return <ListState list={list} subject='tracks' empty={{ icon: 'musical-notes', ...t.playlists.gone, action }} />
}

export function PlaylistScreen (props: RouteProps['Playlist']) {
  return (
    <>
      <OfflineBanner />
      <Content {...props} />
    </>
  )
}
