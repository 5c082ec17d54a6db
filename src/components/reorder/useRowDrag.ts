import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useEffect, useMemo } from 'react'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'
import type { Song } from '@/types/song'
import { createObservable } from '@/utils/observable'
import { followDrag, type Pickup } from './dragPath'

type ListRef = RefObject<FlashListRef<Song> | null>

export interface Lift {
  song: Song
  pickup: Pickup
  to: number
}

function measure (list: FlashListRef<Song>, from: number): Lift | undefined {
  const songs = list.props.data ?? []
  const song = songs[from]
  const row = list.getLayout(from)
  if (!song || !row) return undefined

  const headerHeight = list.getFirstItemOffset()
  const windowHeight = list.getWindowSize().height
  const offset = list.getAbsoluteLastScrollOffset()
  const maxOffset = headerHeight + row.height * songs.length - windowHeight
  const rowTop = headerHeight + row.y - offset
  const pickup = { from, rowCount: songs.length, rowHeight: row.height, rowTop, windowHeight, offset, maxOffset }
  return { song, pickup, to: from }
}

function createRowDrag (list: ListRef, travel: SharedValue<number>, onMove: (from: number, to: number) => void) {
  const lift = createObservable<Lift | undefined>(undefined)
  let offset = 0
  let frame = 0

  function follow (since: number) {
    const held = lift.get()
    if (!held) return
    const now = performance.now()
    const next = followDrag(held.pickup, offset, travel.get(), now - since)
    if (next.offset !== offset) list.current?.scrollToOffset({ offset: next.offset, animated: false })
    if (next.to !== held.to) lift.set({ ...held, to: next.to })
    offset = next.offset
    frame = requestAnimationFrame(() => follow(now))
  }

  function cancel () {
    cancelAnimationFrame(frame)
    lift.set(undefined)
  }

  function pickUp (index: number) {
    const held = list.current && measure(list.current, index)
    if (!held) return
    offset = held.pickup.offset
    lift.set(held)
    follow(performance.now())
  }

  function drop () {
    const held = lift.get()
    cancel()
    if (held) onMove(held.pickup.from, followDrag(held.pickup, offset, travel.get(), 0).to)
  }

  return { lift, travel, pickUp, drop, cancel }
}

export type RowDrag = ReturnType<typeof createRowDrag>

/** Carries one row through a recycling list. A new `onMove` ends the drag, since its places may mean other songs. */
export function useRowDrag (list: ListRef, onMove: (from: number, to: number) => void): RowDrag {
  const travel = useSharedValue(0)
  const drag = useMemo(() => createRowDrag(list, travel, onMove), [list, travel, onMove])
  useEffect(() => drag.cancel, [drag])
  return drag
}
