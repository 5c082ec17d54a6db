import type { FeedDefinition } from '@/config/feeds'
import { selectStorefront } from '@/store/auth/selectors'
import { selectActiveFeed, selectCursor, selectQueue, selectTopCard } from '@/store/feeds/selectors'
import { cursorChanged, fetchSettled, fetchStarted } from '@/store/feeds/slice'
import { selectIsOffline } from '@/store/network/selectors'
import { MusicError } from '@/types/music'
import type { Song } from '@/types/song'
import { isPresent } from '@/utils/lists'
import { isSameRecording } from '../../../common/matching/songKeys'
import type { Thunk } from '../context'
import { afterFetch, nextFetch, withSongOnTop } from './cursor'
import { offerable } from './queues'
import { readCursor, updateCursor } from './storedCursors'

interface FillOptions {
  minQueued?: number
  isStoredOnly?: boolean
}

/** The songs that may be offered, and the one whose swipe may yet be undone. */
const queueable = (songs: Song[]): Thunk<Promise<Song[]>> => async (dispatch, getState) => {
  const { undos } = getState().feeds
  const offered = new Set(await dispatch(offerable(songs)))
  if (getState().feeds.undos !== undos) return await dispatch(queueable(songs))

  const { withdrawn } = getState().feeds
  return songs.filter(song => offered.has(song) || (withdrawn !== undefined && isSameRecording(song, withdrawn)))
}

/**
 * Opens a feed's stored cursor and fetches pages until it needs no more. It never rejects: a failure is kept in the
 * store. With `isStoredOnly`, or while offline, it makes no request.
 */
export const fillFeed = (definition: FeedDefinition, { isStoredOnly }: FillOptions = {}): Thunk<Promise<void>> =>
  async (dispatch, getState, { music, log }) => {
    const feed = { ...definition, storefront: selectStorefront(getState()) }
    const { fetching, generation } = getState().feeds
    const isOutdated = () => getState().feeds.generation !== generation
    const currentCursor = () => selectCursor(getState(), feed.id)
    const dueFetch = () => {
      const cursor = currentCursor()
      const mayFetch = !isStoredOnly && !isOutdated() && !selectIsOffline(getState())
      return cursor && mayFetch ? nextFetch(feed, { ...cursor, queue: [...selectQueue(getState(), feed.id)] }) : undefined
    }

    if (fetching[feed.id] || (currentCursor() && !dueFetch())) return
    dispatch(fetchStarted(feed.id))

    try {
      if (!currentCursor()) {
        const stored = await dispatch(readCursor(feed.id))
        const cursor = { ...stored, queue: await dispatch(queueable(stored.queue)) }
        const kept = selectActiveFeed(getState()).id === feed.id && selectTopCard(getState())
        if (!isOutdated()) dispatch(cursorChanged(kept ? withSongOnTop(cursor, kept.song) : cursor))
      }

      for (let fetch = dueFetch(); fetch; fetch = dueFetch()) {
        const page = await music.fetchFeed(feed, fetch.offset)
        const songs = await dispatch(queueable(page.filter(isPresent)))
        const cursor = currentCursor()
        if (!cursor || isOutdated()) return
        dispatch(updateCursor(afterFetch(feed, cursor, fetch, { size: page.length, songs })))
      }
      if (!isOutdated()) dispatch(fetchSettled({ feedId: feed.id }))
    } catch (error) {
      if (!(error instanceof MusicError)) log.error('filling a feed', error)
      // Offline, the banner speaks for every feed, and clearing it fills the deck again.
      const kind = selectIsOffline(getState()) ? undefined : MusicError.kindOf(error)
      if (!isOutdated()) dispatch(fetchSettled({ feedId: feed.id, error: kind }))
    }
  }
