import type { FlashListRef } from '@shopify/flash-list'
import { type ComponentProps, useCallback, useMemo, useRef } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { SongList } from '@/components/song/SongList'
import type { SongRowProps } from '@/components/song/SongRow'
import { useDispatch } from '@/components/useDispatch'
import { moveTrack } from '@/core/playlists/tracks'
import { t } from '@/lang'
import { useCanReorder } from '@/store/playlists/hooks'
import type { MenuItem } from '@/types/navigation'
import type { Song } from '@/types/song'
import { LiftedRow } from './LiftedRow'
import { MovableRow } from './MovableRow'
import { useRowDrag } from './useRowDrag'

/** Top and bottom are offered only where they are more than one place away. */
const movesFrom = (index: number, last: number) => ([
  { icon: 'arrow-up', label: t.playlists.moves.up, to: index - 1, isOffered: index > 0 },
  { icon: 'arrow-down', label: t.playlists.moves.down, to: index + 1, isOffered: index < last },
  { icon: 'arrow-up-circle-outline', label: t.playlists.moves.top, to: 0, isOffered: index > 1 },
  { icon: 'arrow-down-circle-outline', label: t.playlists.moves.bottom, to: last, isOffered: index < last - 1 },
] as const).filter(move => move.isOffered)

/** Keys that move with their songs, so that a screen reader's focus does too. A song may be there twice. */
function keysOf (songs: readonly Song[]): (song: Song, index: number) => string {
  const firstPlaces = new Map(songs.map(({ id }, index) => [id, index] as const).reverse())
  return ({ id }, index) => firstPlaces.get(id) === index ? id : `${index}:${id}`
}

/** A playlist's tracks, with handles if they can be reordered. */
export function ReorderList ({ playlistId, ...rest }: ComponentProps<typeof SongList> & { playlistId: string }) {
  const { songs } = rest
  const dispatch = useDispatch()
  const canReorder = useCanReorder(playlistId)
  const list = useRef<FlashListRef<Song>>(null)
  const keyExtractor = useMemo(() => keysOf(songs), [songs])

  const move = useCallback((from: number, to: number) => {
    dispatch(moveTrack(playlistId, from, to))
    AccessibilityInfo.announceForAccessibility(t.playlists.movedTo(t.playlists.place(to + 1, songs.length)))
  }, [dispatch, playlistId, songs.length])
  const drag = useRowDrag(list, move)

  const menuItems = useCallback((_: Song, index: number): MenuItem[] =>
    movesFrom(index, songs.length - 1).map(({ icon, label, to }) => ({ icon, label, onPress: () => move(index, to) })),
  [move, songs.length])

  const renderRow = useCallback((row: SongRowProps, index: number) =>
    <MovableRow {...row} drag={drag} index={index} moves={menuItems(row.song, index)} />,
  [drag, menuItems])

  return (
    <View style={styles.fill}>
      <SongList ref={list} keyExtractor={keyExtractor} {...rest} {...canReorder && { menuItems, renderRow }} />
      <LiftedRow drag={drag} />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
