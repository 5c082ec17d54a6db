import { useNavigator } from '@/components/AppProviders'
import { useDispatch } from '@/components/useDispatch'
import { notify } from '@/core/notices'
import { createPlaylist } from '@/core/playlists/edit'
import { t } from '@/lang'

/** Returns the action that asks for a name and creates the playlist. */
export function useNewPlaylist (onCreated?: (id: string) => void): () => void {
  const dispatch = useDispatch()
  const navigator = useNavigator()

  async function onSubmit (name: string) {
    const result = await dispatch(createPlaylist(name))
    if ('problem' in result) return result.problem
    dispatch(notify(t.playlists.created(result.playlist.name)))
    onCreated?.(result.playlist.id)
  }

  return () => navigator.open('Prompt', { title: t.playlists.newPlaylist, label: t.playlists.name, submitLabel: t.playlists.create, onSubmit })
}
