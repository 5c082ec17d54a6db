import { useNavigator } from '@/components/AppProviders'
import { type SelectionAction, SelectionBar } from '@/components/song/SelectionBar'
import { useDispatch } from '@/components/useDispatch'
import { unlikeAll } from '@/core/reactions/react'
import { shareSongs } from '@/core/sharing'
import { t } from '@/lang'
import { useAccess } from '@/store/auth/hooks'
import type { Likes } from './useLikes'

export function LikesSelectionBar ({ likes: { selection, list } }: { likes: Likes }) {
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const isSubscriber = useAccess() === 'subscriber'

  const addToPlaylist: SelectionAction = {
    icon: 'add-circle-outline',
    label: t.common.addToPlaylist,
    shortLabel: t.songs.playlist,
    onPress: songs => navigator.open('AddToPlaylist', { songs }),
  }
  const actions: SelectionAction[] = [
    { icon: 'share-outline', label: t.songs.share, onPress: songs => dispatch(shareSongs(songs)) },
    ...isSubscriber ? [addToPlaylist] : [],
    {
      icon: 'heart-dislike-outline',
      label: t.common.unlike,
      isDestructive: true,
      onPress: songs => dispatch(unlikeAll(songs)),
    },
  ]
  return <SelectionBar selection={selection} origin={list.origin} actions={actions} />
}
