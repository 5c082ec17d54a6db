/** A list and one of its rows, as they stood when the row was picked up. All rows are equally tall. */
export interface Pickup {
  from: number
  rowCount: number
  rowHeight: number
  /** From the top of the list's window. */
  rowTop: number
  windowHeight: number
  offset: number
  maxOffset: number
}

/** How fast the list scrolls, in points a millisecond, under a row that touches its edge. */
const EDGE_SPEED = 0.3

function clamp (value: number, least: number, most: number): number {
  'worklet'
  return Math.max(least, Math.min(most, value))
}

/** The row follows the finger, which is `travel` from where it went down, as far as the list's edges. */
export function liftedTop ({ rowTop, rowHeight, windowHeight }: Pickup, travel: number): number {
  'worklet'
  return clamp(rowTop + travel, Math.min(0, rowTop), Math.max(windowHeight - rowHeight, rowTop))
}

/** Nothing until the row nears the edge that it is dragged toward, and then faster the further it is pushed. */
function scrollSpeed ({ rowTop, rowHeight, windowHeight }: Pickup, travel: number): number {
  const gap = travel < 0 ? rowTop + travel : windowHeight - rowHeight - rowTop - travel
  const push = Math.max(0, 1 - gap / (rowHeight / 2))
  return Math.sign(travel) * EDGE_SPEED * push ** 2
}

/** Where the list has scrolled to after `elapsedMs` more, and where the row would land. */
export function followDrag (pickup: Pickup, lastOffset: number, travel: number, elapsedMs: number) {
  const { from, rowCount, rowHeight, rowTop, maxOffset } = pickup
  const offset = clamp(lastOffset + scrollSpeed(pickup, travel) * elapsedMs, 0, maxOffset)
  const distance = liftedTop(pickup, travel) - rowTop + offset - pickup.offset
  return { offset, to: clamp(from + Math.round(distance / rowHeight), 0, rowCount - 1) }
}
