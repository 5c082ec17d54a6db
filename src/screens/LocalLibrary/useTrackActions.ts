import { useNavigator } from '@/components/AppProviders'
import { useSongMenu } from '@/components/song/useSongMenu'
import { useDispatch } from '@/components/useDispatch'
import { deleteTrack } from '@/core/localLibrary/deleteTrack'
import { renameTrack } from '@/core/localLibrary/rename'
import { t } from '@/lang'
import type { LocalTrack } from '@/types/localTrack'
import type { Song } from '@/types/song'

export function useTrackActions (track: LocalTrack, song: Song) {
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const openSongMenu = useSongMenu()
  const { rename, delete: deletion, removeMissing } = t.localLibrary

  const askForName = () => navigator.open('Prompt', {
    title: rename.title,
    label: rename.label,
    initialValue: track.displayName,
    submitLabel: rename.action,
    onSubmit: name => dispatch(renameTrack(track.id, name)),
  })

  const confirm = ({ title, message, action }: typeof deletion) => navigator.open('Confirm', {
    title,
    message: message(track.displayName),
    confirmLabel: action,
    onConfirm: () => dispatch(deleteTrack(track)),
  })

  return {
    confirmRemoval: () => confirm(removeMissing),
    openMenu: () => openSongMenu(song, [
      { icon: 'pencil-outline', label: rename.action, onPress: askForName },
      { icon: 'trash-outline', label: deletion.action, isDestructive: true, onPress: () => confirm(deletion) },
    ]),
  }
}
