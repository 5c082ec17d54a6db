import { useAccessAdvice } from '@/components/access/useAccessAdvice'
import { OfflineBanner } from '@/components/common/OfflineBanner'
import { StateView } from '@/components/common/StateView'
import { ListState } from '@/components/library/ListState'
import { useReading } from '@/components/library/useReading'
import { useScreen } from '@/components/screen/ScreenContext'
import { loadPlaylists } from '@/core/playlists/list'
import { t } from '@/lang'
import { usePlaylists } from '@/store/playlists/hooks'
import type { RouteProps } from '@/types/navigation'
import { PlaylistDetail } from './PlaylistDetail'

function ListedPlaylist ({ playlistId }: RouteProps['Playlist']) {
  const { close } = useScreen()
  const list = usePlaylists()
  const retry = useReading(list, loadPlaylists)
  const playlist = list.items.find(({ id }) => id === playlistId)
  if (playlist) return <PlaylistDetail playlist={playlist} />

  const action = { label: t.playlists.backToPlaylists, onPress: close }
  return <ListState list={list} subject='tracks' empty={{ icon: 'musical-notes', ...t.playlists.gone, action }} onRetry={retry} />
}

export function PlaylistScreen ({ playlistId }: RouteProps['Playlist']) {
  const advice = useAccessAdvice()
  return (
    <>
      <OfflineBanner />
      {advice ? <StateView {...advice} /> : <ListedPlaylist playlistId={playlistId} />}
    </>
  )
}
