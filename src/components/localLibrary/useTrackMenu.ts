import { useCallback } from 'react'
import { useNavigator } from '@/components/AppProviders'
import { useScreen } from '@/components/screen/ScreenContext'
import { useDispatch } from '@/components/useDispatch'
import { deleteTracks } from '@/core/localLibrary/deleteTracks'
import { editTrack } from '@/core/localLibrary/editTrack'
import { toggleFavourite } from '@/core/localLibrary/mixes'
import { lookUpTrack } from '@/core/localLibrary/playing'
import { t } from '@/lang'
import type { MenuItem } from '@/types/navigation'
import type { Song } from '@/types/song'
import { useOpenGroup } from './useLocalLibrary'

const words = t.localLibrary

export function useConfirmDeletion () {
  const dispatch = useDispatch()
  const navigator = useNavigator()
  return useCallback((songs: readonly Song[]) => navigator.open('Confirm', {
    title: words.delete.title(songs.length),
    message: songs[0] && songs.length === 1 ? words.delete.one(songs[0].title) : words.delete.several,
    confirmLabel: words.delete.action,
    onConfirm: () => dispatch(deleteTracks(songs)),
  }), [dispatch, navigator])
}

/** What the song menu offers for one of the listener's own files. It has nothing while the library is locked. */
export function useTrackMenu () {
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const screen = useScreen().name
  const openGroup = useOpenGroup()
  const confirmDeletion = useConfirmDeletion()

  return useCallback(async (song: Song): Promise<Record<'shortcuts' | 'items' | 'lastItems', MenuItem[]>> => {
    const found = await dispatch(lookUpTrack(song))
    if (!found) return { shortcuts: [], items: [], lastItems: [] }
    const { track, albumId, artistId, isFavourite } = found

    const askForName = () => navigator.open('Prompt', {
      title: words.rename.title,
      label: words.edit.fields.name,
      initialValue: track.displayName,
      submitLabel: words.rename.action,
      onSubmit: async name => dispatch(editTrack(track.id, { name }))?.name,
    })

    const links: MenuItem[] = []
    if (albumId && screen !== 'LocalAlbum') {
      links.push({ icon: 'disc-outline', label: words.goToAlbum, onPress: () => openGroup('localAlbum', albumId) })
    }
    if (track.artist && screen !== 'LocalArtist') {
      links.push({ icon: 'person-outline', label: words.goToArtist, onPress: () => openGroup('localArtist', artistId) })
    }

    return {
      shortcuts: [
        {
          icon: isFavourite ? 'heart' : 'heart-outline',
          label: isFavourite ? words.mixes.unfavourite : words.mixes.favourite,
          isSelected: isFavourite,
          onPress: () => dispatch(toggleFavourite(song)),
        },
        {
          icon: 'add-circle-outline',
          label: words.mixes.add,
          onPress: () => navigator.open('AddToMix', { songs: [song] }),
        },
      ],
      items: [
        ...links,
        { icon: 'pencil-outline', label: words.rename.action, onPress: askForName },
        { icon: 'create-outline', label: words.edit.action, onPress: () => navigator.open('EditTrack', { track }) },
      ],
      lastItems: [
        {
          icon: 'trash-outline',
          label: words.delete.action,
          isDestructive: true,
          onPress: () => confirmDeletion([song]),
        },
      ],
    }
  }, [dispatch, navigator, screen, openGroup, confirmDeletion])
}
