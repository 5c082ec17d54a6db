import type { FlashListRef, ListRenderItem } from '@shopify/flash-list'
import { type ReactElement, type RefObject, useCallback, useEffect, useRef } from 'react'
import { Keyboard } from 'react-native'
import { List, type ListProps } from '@/components/common/List'
import { useLayout } from '@/components/common/useLayout'
import { t } from '@/lang'
import type { MenuItem } from '@/types/navigation'
import type { Song } from '@/types/song'
import { SongRow, type SongRowProps } from './SongRow'
import { type PlayableList, usePlayList } from './usePlayList'
import type { Selection } from './useSelection'
import { useSongMenu } from './useSongMenu'

type ListRef = RefObject<FlashListRef<Song> | null>

interface SongListProps extends PlayableList, Omit<ListProps<Song>, 'data' | 'renderItem'> {
  ref?: ListRef
  /** Lets rows be selected, starting from a long press or from a row's menu. */
  selection?: Selection
  /** What this list adds to a song's menu. */
  menuItems?: (song: Song, index: number) => MenuItem[]
  /** Draws a row, to wrap it or to add to its props. */
  renderRow?: (props: SongRowProps, index: number) => ReactElement
}

const plainRow = (props: SongRowProps) => <SongRow {...props} />

// A list may hold a song twice. FlashList never reorders its cells, so keys that move would spoil the reading order.
const keyByPlace = (_: Song, index: number) => String(index)

const selectItem = (selection: Selection, song: Song): MenuItem =>
  ({ icon: 'checkmark-circle-outline', label: t.songs.select, onPress: () => selection.start(song) })

function selectionProps (selection: Selection, song: Song): Partial<SongRowProps> {
  if (!selection.isActive) return { onLongPress: () => selection.start(song) }
  return { checkbox: { isChecked: selection.has(song), onToggle: () => selection.toggle(song) } }
}

/** In a small window, a list's header and the selection's bar would leave no room for rows. */
function useRoomToSelect (listRef: ListRef, selection?: Selection) {
  const { isTall } = useLayout()
  const needsRoom = selection?.isActive && !isTall
  useEffect(() => {
    const list = listRef.current
    if (!needsRoom || !list) return
    const offset = list.getFirstItemOffset()
    if (list.getAbsoluteLastScrollOffset() < offset) list.scrollToOffset({ offset })
  }, [listRef, needsRoom])
}

export function SongList (props: SongListProps) {
  const { ref, songs, origin, loadAll, selection, menuItems, renderRow = plainRow, ...rest } = props
  const ownRef: ListRef = useRef(null)
  const listRef = ref ?? ownRef
  useRoomToSelect(listRef, selection)
  const play = usePlayList({ songs, origin, loadAll })
  const openMenu = useSongMenu()

  const renderItem = useCallback<ListRenderItem<Song>>(({ item: song, index }) => {
    function onMore () {
      const ownItems = menuItems?.(song, index) ?? []
      openMenu(song, selection ? [selectItem(selection, song), ...ownItems] : ownItems)
    }
    const isDuplicate = () => songs.findIndex(({ id }) => id === song.id) < index
    const row = { song, isDuplicate, onMore, onPress: () => play(index) }
    return renderRow(selection ? { ...row, ...selectionProps(selection, song) } : row, index)
  }, [songs, play, openMenu, selection, menuItems, renderRow])

  return (
    <List
      ref={listRef}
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
