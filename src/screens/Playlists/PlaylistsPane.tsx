import { useNavigator } from '@/components/AppProviders'
import { ListState } from '@/components/library/ListState'
import { ReadProblem } from '@/components/library/ReadProblem'
import { useReading } from '@/components/library/useReading'
import { loadPlaylists } from '@/core/playlists/list'
import { t } from '@/lang'
import { usePlaylists } from '@/store/playlists/hooks'
import type { PlaylistRef } from '@/types/music'
import { PlaylistDetail } from '../Playlist/PlaylistDetail'
import { PlaylistList } from './PlaylistList'
import { useNewPlaylist } from './useNewPlaylist'

/** The playlist that was `chosen` in the sidebar or, where there is no sidebar, all of them. */
export function PlaylistsPane ({ chosen }: { chosen?: PlaylistRef }) {
  const navigator = useNavigator()
  const list = usePlaylists()
  const retry = useReading(list, loadPlaylists)
  const askForName = useNewPlaylist()

  if (list.items.length === 0) {
    const action = { icon: 'add', label: t.playlists.newPlaylist, onPress: askForName } as const
    return <ListState list={list} subject='playlists' empty={{ icon: 'musical-notes', ...t.playlists.noPlaylists, action }} onRetry={retry} />
  }
  return (
    <>
      <ReadProblem list={list} onRetry={retry} />
      {chosen ? <PlaylistDetail key={chosen.id} playlist={chosen} /> : <PlaylistList onOpen={playlistId => navigator.open('Playlist', { playlistId })} />}
    </>
  )
}
