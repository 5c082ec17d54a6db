import { freeze, type SerializedError } from '@reduxjs/toolkit'
import { remoteLists } from '@/store/remoteLists'
import { MusicError, type MusicErrorKind, type SongPage } from '@/types/music'
import type { Song } from '@/types/song'
import { isPresent } from '@/utils/lists'
import type { Dispatch, Thunk } from './context'
import { logError } from './log'

export interface Listing<Item> {
  items: readonly Item[]
  /** More pages are to come, or failed to. */
  isPartial?: boolean
}

export interface SongListing extends Listing<Song> {
  /** As the service counts, which includes entries that couldn't be read. */
  count: number
}

/** The kind of a failure. One that the service didn't report as a `MusicError` goes to the log. */
export const classifyError = (activity: string, error: unknown): Thunk<MusicErrorKind> => dispatch => {
  if (!(error instanceof MusicError)) dispatch(logError(activity, error))
  return MusicError.kindOf(error)
}

/** Defines a query whose data comes from a thunk. */
export const queryOf = <Arg, Data>(read: (arg: Arg, signal: AbortSignal) => Thunk<Promise<Data>>) => ({
  // It would compare every song of a long list with the last copy.
  structuralSharing: false,
  async queryFn (arg: Arg, { dispatch, signal }: { dispatch: Dispatch, signal: AbortSignal }) {
    try {
      return { data: await dispatch(read(arg, signal)) }
    } catch (error) {
      return { error: dispatch(classifyError('reading a list', error)) }
    }
  },
})

export type QueryError = MusicErrorKind | SerializedError

export const kindOfFailure = (error?: QueryError): MusicErrorKind => typeof error === 'string' ? error : 'failed'

/** A query's data. It rejects with a `MusicError`. */
export async function resultOf<Data> (query: Promise<{ data?: Data, error?: QueryError }>): Promise<Data> {
  const { data, error } = await query
  if (error !== undefined || data === undefined) throw new MusicError(kindOfFailure(error))
  return data
}

/** Reads a list to its end, and shows `onProgress` the songs so far after each page. */
export async function readPages (
  fetchPage: (offset: number) => Promise<SongPage>,
  signal: AbortSignal,
  onProgress: (listing: SongListing) => void,
): Promise<SongListing> {
  let items: readonly Song[] = []
  let count = 0
  for (let page = await fetchPage(0); page.length > 0 && !signal.aborted; page = await fetchPage(count)) {
    // Frozen, so that Immer doesn't walk every song as each page arrives.
    items = freeze(items.concat(page.filter(isPresent)))
    count += page.length
    onProgress({ items, count, isPartial: true })
  }
  return { items, count }
}

/** A first read shows each page as it comes. A later one leaves the old songs up until it has more. */
export const isAheadOf = (progress: SongListing, shown: SongListing | undefined): boolean =>
  !shown || (shown.isPartial === true && progress.count > shown.count)

export function idsRemoved (before: SongListing | undefined, now: SongListing): string[] {
  const kept = new Set(now.items.map(song => song.id))
  return before?.items.map(song => song.id).filter(id => !kept.has(id)) ?? []
}

/** Songs and playlists belong to one subscription. Play orders are the listener's own, and stay in storage. */
export const forgetRemoteLists = (): Thunk => dispatch => {
  dispatch(remoteLists.util.resetApiState())
}
