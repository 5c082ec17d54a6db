import { useNavigator } from '@/components/AppProviders'
import { IconButton } from '@/components/common/IconButton'
import { useDispatch } from '@/components/useDispatch'
import { renamePlaylist } from '@/core/playlists/edit'
import { t } from '@/lang'
import type { PlaylistRef } from '@/types/music'

export function RenameButton ({ playlist }: { playlist: PlaylistRef }) {
  const dispatch = useDispatch()
  const navigator = useNavigator()

  const askForName = () => navigator.open('Prompt', {
    title: t.playlists.renameTitle,
    label: t.playlists.name,
    initialValue: playlist.name,
    submitLabel: t.playlists.save,
    onSubmit: name => dispatch(renamePlaylist(playlist, name)),
  })

  return <IconButton isFilled icon='pencil' size='sm' label={t.playlists.rename} onPress={askForName} />
}
