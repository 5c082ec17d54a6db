import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItem } from '@shopify/flash-list'
import { type ReactElement, type Ref, useCallback } from 'react'
import { Keyboard } from 'react-native'
import { useDispatch } from '@/components/useDispatch'
import { playList } from '@/core/playback/list'
import type { MenuItem } from '@/types/navigation'
import type { ListOrigin } from '@/types/playback'
import type { Song } from '@/types/song'
import { SongRow, type SongRowProps } from './SongRow'
import { useSongMenu } from './useSongMenu'

interface SongListProps extends Omit<FlashListProps<Song>, 'data' | 'renderItem'> {
  ref?: Ref<FlashListRef<Song>>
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

// New songs arrive at the top, and should be seen there.
const NO_ANCHOR = { disabled: true }

export function SongList ({ songs, origin, menuItems, renderRow = plainRow, ...rest }: SongListProps) {
  const dispatch = useDispatch()
  const openMenu = useSongMenu()

  const renderItem = useCallback<ListRenderItem<Song>>(({ item: song, index }) => renderRow({
    song,
    onPress: () => dispatch(playList(origin, songs, index)),
    onMore: () => openMenu(song, menuItems?.(song, index)),
  }, index), [dispatch, openMenu, songs, origin, menuItems, renderRow])

  return (
    <FlashList
      data={songs}
      renderItem={renderItem}
      keyExtractor={keyByPlace}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps='handled'
      automaticallyAdjustKeyboardInsets
      onScrollBeginDrag={() => Keyboard.dismiss()}
      {...rest}
    />
  )
}
