import type { FeedOffset } from '@/types/music'
import type { Day } from './entries'

/** What a catalog's feeds hold depends on these two alone. */
export interface Version {
  /** The number of its latest change. Each is higher than the one before. */
  change: number
  day: Day
}

/** What a feed's offset stands for. */
export interface Bookmark extends Version {
  /** For each of the feed's lists, the last position that was read. */
  positions: number[]
}

const RADIX = 36
const OFFSET = /^[0-9a-z]{1,11}\.[0-9a-z]{1,4}(\.[0-9a-z]{1,11})+$/

export const toOffset = ({ change, day, positions }: Bookmark): FeedOffset =>
  [change, day, ...positions].map(part => part.toString(RADIX)).join('.')

/** The top of a feed has no bookmark, and nor has text that `toOffset` didn't make. */
export function toBookmark (offset: FeedOffset): Bookmark | undefined {
  if (!OFFSET.test(offset)) return undefined
  const [change = 0, day = 0, ...positions] = offset.split('.').map(part => parseInt(part, RADIX))
  return { change, day, positions }
}
