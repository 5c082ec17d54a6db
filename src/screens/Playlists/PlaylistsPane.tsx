import { useState } from 'react'
import { useNavigator } from '@/components/AppProviders'
import { useLayout } from '@/components/common/useLayout'
import { ListState, ReadProblem } from '@/components/library/ListState'
import { useRemoteList } from '@/components/library/useRemoteList'
import { useDispatch } from '@/components/useDispatch'
import { notify } from '@/core/notices'
import { createPlaylist } from '@/core/playlists/edit'
import { playlistsQuery } from '@/core/playlists/list'
import { t } from '@/lang'
import { PlaylistDetail } from '../Playlist/PlaylistDetail'
import { PlaylistList, type PlaylistListProps } from './PlaylistList'

export function usePlaylists (): PlaylistListProps {
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const { hasSidebar } = useLayout()
  const list = useRemoteList(playlistsQuery.useQuery())
  const [chosenId, setChosenId] = useState<string>()
  const chosen = hasSidebar ? list.items.find(({ id }) => id === chosenId) ?? list.items[0] : undefined
  const onOpen = hasSidebar ? setChosenId : (playlistId: string) => navigator.open('Playlist', { playlistId })

  async function onSubmit (name: string) {
    const result = await dispatch(createPlaylist(name))
    if ('problem' in result) return result.problem
    const { playlist, isNew } = result
    dispatch(notify(isNew ? t.playlists.created(playlist.name) : t.playlists.alreadyHave(playlist.name)))
    if (isNew) setChosenId(playlist.id)
    else onOpen(playlist.id)
  }

  const onCreate = () => navigator.open('Prompt', {
    title: t.playlists.newPlaylist,
    label: t.playlists.name,
    submitLabel: t.playlists.create,
    onSubmit,
  })

  return { list, chosen, onOpen, onCreate }
}

/** The playlist that was chosen in the sidebar or, where there is no sidebar, all of them. */
export function PlaylistsPane (props: PlaylistListProps) {
  const { list, chosen, onCreate } = props
  if (list.items.length === 0) {
    const action = { icon: 'add', label: t.playlists.newPlaylist, onPress: onCreate } as const
    const empty = { icon: 'musical-notes', ...t.playlists.noPlaylists, action } as const
    return <ListState list={list} subject='playlists' empty={empty} />
  }
  return (
    <>
      <ReadProblem list={list} />
      {chosen ? <PlaylistDetail key={chosen.id} playlist={chosen} /> : <PlaylistList {...props} />}
    </>
  )
}
