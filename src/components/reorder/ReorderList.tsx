import { type ComponentProps, useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import { SongList } from '@/components/song/SongList'
import type { SongRowProps } from '@/components/song/SongRow'
import type { Song } from '@/types/song'
import { type OnMove, useReorder } from './useReorder'

interface ReorderListProps extends Omit<ComponentProps<typeof SongList>, 'renderRow'> {
  /** Without it the rows have no handles. */
  onMove?: OnMove
  /** Adds to a row's props, or replaces some. */
  rowProps?: (song: Song, index: number) => Partial<SongRowProps>
}

/** A list of songs that play when tapped, and can be dragged into another order. */
export function ReorderList ({ onMove, rowProps, menuItems, ...rest }: ReorderListProps) {
  const { listProps, renderRow, movesOf, liftedRow } = useReorder(rest.songs, onMove)

  const allMenuItems = useCallback(
    (song: Song, index: number) => [...movesOf(index), ...menuItems?.(song, index) ?? []],
    [movesOf, menuItems],
  )
  const renderWithProps = useCallback(
    (row: SongRowProps, index: number) => renderRow({ ...row, ...rowProps?.(row.song, index) }, index),
    [renderRow, rowProps],
  )

  return (
    <View style={styles.fill}>
      <SongList {...listProps} {...rest} menuItems={allMenuItems} renderRow={renderWithProps} />
      {liftedRow}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
