import { useAccessAdvice } from '@/components/access/useAccessAdvice'
import { OfflineBanner } from '@/components/common/OfflineBanner'
import { StateView } from '@/components/common/StateView'
import { ListState } from '@/components/library/ListState'
import { useRemoteList } from '@/components/library/useRemoteList'
import { useScreen } from '@/components/screen/ScreenContext'
import { useScrolledTitle } from '@/components/screen/useScrolledTitle'
import { playlistsQuery } from '@/core/playlists/list'
import { t } from '@/lang'
import type { RouteProps } from '@/types/navigation'
import { PlaylistDetail } from './PlaylistDetail'

function Content ({ playlistId }: RouteProps['Playlist']) {
  const { close } = useScreen()
  const advice = useAccessAdvice()
  const list = useRemoteList(playlistsQuery.useQuery(undefined, { skip: advice !== undefined }))
  const playlist = list.items.find(({ id }) => id === playlistId)
  const onScroll = useScrolledTitle(t.navigation.titles.Playlist, playlist?.name)

  if (advice) return <StateView {...advice} />
  if (playlist) return <PlaylistDetail playlist={playlist} onScroll={onScroll} />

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
