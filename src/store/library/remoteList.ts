import type { MusicErrorKind } from '@/types/music'

/** A list that the music service holds, as far as it is known here. */
export interface RemoteList<Item> {
  items: readonly Item[]
  /** A list that is `due` is read as soon as it is on screen. */
  status: 'due' | 'reading' | 'ready' | 'failed'
  /** Why the last read that failed did so. */
  error?: MusicErrorKind
  /** It has been read to its end at least once. */
  isWhole: boolean
}

export const UNREAD: RemoteList<never> = { items: [], status: 'due', isWhole: false }

export type Outdated = 'all' | 'failed'

/** For reducers. */
export function outdate (list: RemoteList<unknown>, which: Outdated): void {
  if (which === 'all' || list.status === 'failed') list.status = 'due'
}

/** More of it is on the way. */
export const isArriving = ({ isWhole, status }: RemoteList<unknown>): boolean => !isWhole && status !== 'failed'
