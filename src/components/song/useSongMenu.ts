import { useCallback } from 'react'
import { useNavigator } from '@/components/AppProviders'
import { useTrackMenu } from '@/components/localLibrary/useTrackMenu'
import { useDispatch } from '@/components/useDispatch'
import type { Dispatch } from '@/core/context'
import { openMoreLikeThis } from '@/core/deck/feeds'
import { hideArtist } from '@/core/reactions/hiddenArtists'
import { logError } from '@/core/log'
import { addToQueue, queueNext } from '@/core/playback/queue'
import { like, readIsLiked, unlike } from '@/core/reactions/react'
import { copySong, openLink, shareSongs } from '@/core/sharing'
import { t } from '@/lang'
import { useAccess } from '@/store/auth/hooks'
import type { MenuItem, Navigator } from '@/types/navigation'
import type { Song } from '@/types/song'
import { artistChoices } from '../../../common/matching/artists'

/** "example.com", so that a listener sees where Open leads. */
const siteOf = (link: string): string | undefined =>
  URL.canParse(link) ? new URL(link).hostname.replace(/^www\./, '') : undefined

/** A credit may name several artists, and then the listener says which. */
function goToArtist (song: Song, navigator: Navigator) {
  const items = artistChoices(song).map((name): MenuItem =>
    ({ icon: 'person-outline', label: name, onPress: () => navigator.open('Artist', { name }) }))
  if (items.length === 1) items[0]?.onPress()
  else navigator.open('Menu', { title: t.songs.goToArtist, subtitle: song.title, song, items })
}

async function heartFor (song: Song, dispatch: Dispatch, onLike?: () => void): Promise<MenuItem> {
  const isLiked = await dispatch(readIsLiked(song)).catch((error: unknown) => {
    dispatch(logError('reading hearts', error))
    // Liking twice does no harm, so Like is the safe guess.
    return false
  })
  return isLiked
    ? { icon: 'heart', label: t.common.unlike, isSelected: true, onPress: () => dispatch(unlike(song)) }
    : { icon: 'heart-outline', label: t.common.like, onPress: onLike ?? (() => dispatch(like(song))) }
}

/** Everything that a song's menu can hold, apart from its heart. */
function actionsFor (song: Song, dispatch: Dispatch, navigator: Navigator) {
  const { link } = song
  return {
    playNext: { icon: 'play-forward-outline', label: t.player.playNext, onPress: () => dispatch(queueNext([song])) },
    addToQueue: { icon: 'list-outline', label: t.player.addToQueue, onPress: () => dispatch(addToQueue([song])) },
    share: { icon: 'share-outline', label: t.songs.share, onPress: () => dispatch(shareSongs([song])) },
    moreLikeThis: {
      icon: 'sparkles-outline',
      label: t.songs.moreLikeThis,
      onPress: () => dispatch(openMoreLikeThis(song)),
    },
    goToArtist: { icon: 'person-outline', label: t.songs.goToArtist, onPress: () => goToArtist(song, navigator) },
    addToPlaylist: {
      icon: 'add-circle-outline',
      label: t.common.addToPlaylist,
      onPress: () => navigator.open('AddToPlaylist', { songs: [song] }),
    },
    openOrCopy: link
      ? { icon: 'open-outline', label: t.songs.open, note: siteOf(link), onPress: () => dispatch(openLink(link)) }
      : { icon: 'copy-outline', label: t.songs.copy, note: t.songs.copyNote, onPress: () => dispatch(copySong(song)) },
    hideArtist: { icon: 'eye-off-outline', label: t.common.hideArtist, onPress: () => dispatch(hideArtist(song)) },
  } satisfies Record<string, MenuItem>
}

/**
 * Opens a song's menu, which offers only what can be done with that song, and then the caller's own items.
 * `onLike` takes the place of a plain like.
 */
export function useSongMenu (onLike?: () => void) {
  const dispatch = useDispatch()
  const navigator = useNavigator()
  const isSubscriber = useAccess() === 'subscriber'
  const readTrackMenu = useTrackMenu()

  return useCallback((song: Song, extraItems: MenuItem[] = []): void => {
    const actions = actionsFor(song, dispatch, navigator)
    const queueing = song.isRemoved ? [] : [actions.playNext, actions.addToQueue]

    async function localMenu () {
      const { shortcuts, items, lastItems } = await readTrackMenu(song)
      return { shortcuts: [...shortcuts, ...queueing], items: [...items, ...extraItems, ...lastItems] }
    }

    async function catalogMenu () {
      const hasArtist = artistChoices(song).length > 0
      return {
        shortcuts: [await heartFor(song, dispatch, onLike), ...queueing, actions.share],
        items: [
          ...hasArtist || song.genre ? [actions.moreLikeThis] : [],
          ...hasArtist ? [actions.goToArtist] : [],
          ...isSubscriber && !song.isRemoved ? [actions.addToPlaylist] : [],
          actions.openOrCopy,
          ...hasArtist ? [actions.hideArtist] : [],
          ...extraItems,
        ],
      }
    }

    const menu = song.source === 'local' ? localMenu() : catalogMenu()
    void menu.then(content => navigator.open('Menu', { title: song.title, subtitle: song.artist, song, ...content }))
  }, [dispatch, navigator, isSubscriber, readTrackMenu, onLike])
}
