import type { ListRenderItem } from '@shopify/flash-list'
import { type ReactElement, useCallback } from 'react'
import { Keyboard } from 'react-native'
import { List, type ListProps } from '@/components/common/List'
import { useDispatch } from '@/components/useDispatch'
import { playList } from '@/core/playback/list'
import type { MenuItem } from '@/types/navigation'
import type { ListOrigin } from '@/types/playback'
import type { Song } from '@/types/song'
import { SongRow, type SongRowProps } from './SongRow'
import { useSongMenu } from './useSongMenu'

interface SongListProps extends Omit<ListProps<Song>, 'data' | 'renderItem'> {
  /** As shown, since a tap makes them the queue. */
  songs: readonly Song[]
  origin: ListOrigin
  /** What this list adds to a song's menu. */
  menuItems?: (song: Song, index: number) => MenuItem[]
  /** Draws a row, to wrap it or to add to its props. */
  renderRow?: (props: SongRowProps, index: number) => ReactElement
}

const plainRow = (props: SongRowProps) => <SongRow {...props} />

// A list may hold a song twice. And FlashList never reorders its cells, so keys that move would spoil the reading order.
const keyByPlace = (_: Song, index: number) => String(index)

export function SongList ({ songs, origin, menuItems, renderRow = plainRow, ...rest }: SongListProps) {
  const dispatch = useDispatch()
  const openMenu = useSongMenu()

  const renderItem = useCallback<ListRenderItem<Song>>(({ item: song, index }) => renderRow({
    song,
    onPress: () => dispatch(playList(origin, songs, index)),
    onMore: () => openMenu(song, menuItems?.(song, index)),
  }, index), [dispatch, openMenu, songs, origin, menuItems, renderRow])

  return (
    <List
      data={songs}
      renderItem={renderItem}
      keyExtractor={keyByPlace}
      keyboardShouldPersistTaps='handled'
      automaticallyAdjustKeyboardInsets
      onScrollBeginDrag={() => Keyboard.dismiss()}
      {...rest}
    />
  )
}
