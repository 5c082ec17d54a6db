import type { FlashListRef } from '@shopify/flash-list'
import { useCallback, useMemo, useRef } from 'react'
import { AccessibilityInfo } from 'react-native'
import { SongRow, type SongRowProps } from '@/components/song/SongRow'
import { t } from '@/lang'
import type { MenuItem } from '@/types/navigation'
import type { Song } from '@/types/song'
import { LiftedRow } from './LiftedRow'
import { MovableRow } from './MovableRow'
import { useRowDrag } from './useRowDrag'

export type OnMove = (from: number, to: number) => void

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

/**
 * Lets the rows of a `List` of songs be dragged. Give the list `listProps`, draw its rows with `renderRow`, and put
 * `liftedRow` after it in the same view. Memoize `onMove`, since a new one ends a drag.
 */
export function useReorder (songs: readonly Song[], onMove: OnMove | undefined) {
  const ref = useRef<FlashListRef<Song>>(null)
  const keyExtractor = useMemo(() => keysOf(songs), [songs])

  const move = useCallback<OnMove>((from, to) => {
    onMove?.(from, to)
    AccessibilityInfo.announceForAccessibility(t.playlists.movedTo(t.playlists.place(to + 1, songs.length)))
  }, [onMove, songs.length])
  const drag = useRowDrag(ref, move)

  const movesOf = useCallback((index: number): MenuItem[] => {
    const moves = onMove ? movesFrom(index, songs.length - 1) : []
    return moves.map(({ icon, label, to }) => ({ icon, label, onPress: () => move(index, to) }))
  }, [onMove, move, songs.length])

  const renderRow = useCallback((row: SongRowProps, index: number) => {
    const moves = movesOf(index)
    return moves.length > 0 ? <MovableRow {...row} drag={drag} index={index} moves={moves} /> : <SongRow {...row} />
  }, [drag, movesOf])

  return { listProps: { ref, keyExtractor }, renderRow, movesOf, liftedRow: <LiftedRow drag={drag} /> }
}
