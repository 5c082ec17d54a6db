import type { FeedDefinition } from '@/config/feeds'
import { selectStorefront } from '@/store/auth/selectors'
import { selectCursor } from '@/store/feeds/selectors'
import { cursorChanged, fetchSettled, fetchStarted } from '@/store/feeds/slice'
import { selectIsHidden } from '@/store/hiddenArtists/selectors'
import { selectIsOffline } from '@/store/network/selectors'
import { MusicError } from '@/types/music'
import type { Song } from '@/types/song'
import { isPresent } from '@/utils/lists'
import type { Thunk } from '../context'
import { afterFetch, newCursor, nextFetch } from './cursor'
import { cursorRecord, updateCursor } from './queues'

/**
 * Opens a feed's stored cursor and fetches pages until it needs no more. It never rejects: a failure is kept in the store.
 * With `isStoredOnly`, or while offline, it makes no request.
 */
export const fillFeed = (definition: FeedDefinition, { isStoredOnly = false } = {}): Thunk<Promise<void>> =>
  async (dispatch, getState, { music, ledger, storage }) => {
    const feed = { ...definition, storefront: selectStorefront(getState()) }
    const { fetches, generation } = getState().feeds
    const isOutdated = () => getState().feeds.generation !== generation
    const currentCursor = () => selectCursor(getState(), feed.id)
    const dueFetch = () => {
      const cursor = currentCursor()
      return cursor && !isStoredOnly && !isOutdated() && !selectIsOffline(getState()) ? nextFetch(feed, cursor) : undefined
    }
    const visible = (songs: Song[]) => songs.filter(song => !selectIsHidden(getState())(song))

    if (fetches[feed.id] === 'running' || (currentCursor() && !dueFetch())) return
    dispatch(fetchStarted(feed.id))

    try {
      if (!currentCursor()) {
        const stored = await storage.read(cursorRecord(getState(), feed.id)) ?? newCursor(feed.id)
        const queue = visible(await ledger.unheard(stored.queue))
        if (!isOutdated()) dispatch(cursorChanged({ ...stored, queue }))
      }

      for (let fetch = dueFetch(); fetch; fetch = dueFetch()) {
        const page = await music.fetchFeed(feed, fetch.offset)
        const songs = visible(await ledger.unheard(page.filter(isPresent)))
        const cursor = currentCursor()
        if (cursor && !isOutdated()) dispatch(updateCursor(afterFetch(feed, cursor, fetch, { size: page.length, songs })))
      }
      if (!isOutdated()) dispatch(fetchSettled({ feedId: feed.id }))
    } catch (error) {
      if (!isOutdated()) dispatch(fetchSettled({ feedId: feed.id, error: MusicError.kindOf(error) }))
    }
  }
