import { useCallback } from 'react'
import { useNavigator } from '@/components/AppProviders'
import { useDispatch } from '@/components/useDispatch'
import { hideArtist } from '@/core/hiddenArtists'
import { like, readIsLiked, unlike } from '@/core/reactions/react'
import { t } from '@/lang'
import type { MenuItem } from '@/types/navigation'
import type { Song } from '@/types/song'

/** Opens a song's menu: what any catalog song offers, then the caller's own items. `onLike` takes the place of a plain like. */
export function useSongMenu (onLike?: () => void) {
  const dispatch = useDispatch()
  const navigator = useNavigator()

  return useCallback((song: Song, extraItems: MenuItem[] = []): void => {
    const open = (items: MenuItem[]) => navigator.open('Menu', { title: song.title, subtitle: song.artist, song, items: [...items, ...extraItems] })
    if (song.source === 'local') return open([])

    // Liking twice does no harm, so Like is the safe guess when storage can't say.
    void dispatch(readIsLiked(song)).catch(() => false).then(isLiked => open([
      isLiked
        ? { icon: 'heart-dislike-outline', label: t.common.unlike, onPress: () => dispatch(unlike(song)) }
        : { icon: 'heart-outline', label: t.common.like, onPress: onLike ?? (() => dispatch(like(song))) },
      { icon: 'add-circle-outline', label: t.common.addToPlaylist, onPress: () => navigator.open('AddToPlaylist', { songs: [song] }) },
      { icon: 'eye-off-outline', label: t.common.hideArtist, onPress: () => dispatch(hideArtist(song)) },
    ]))
  }, [dispatch, navigator, onLike])
}
