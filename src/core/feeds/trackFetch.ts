import { fetchSettled, fetchStarted } from '@/store/feeds/slice'
import { selectIsOffline } from '@/store/network/selectors'
import { MusicError, type MusicErrorKind } from '@/types/music'
import type { Thunk } from '../context'

/** True once the feeds have started afresh, as for another region. What was asked for before must then be dropped. */
export type IsOutdated = () => boolean

/** Runs one fetch at a time under an id. It never rejects: how it fares is kept in the store. */
export const trackFetch = (feedId: string, fetch: (isOutdated: IsOutdated) => Promise<void>): Thunk<Promise<void>> =>
  async (dispatch, getState, { log }) => {
    const { fetching, generation } = getState().feeds
    if (fetching[feedId]) return
    const isOutdated = () => getState().feeds.generation !== generation

    dispatch(fetchStarted(feedId))
    let failure: MusicErrorKind | undefined
    try {
      await fetch(isOutdated)
    } catch (error) {
      if (!(error instanceof MusicError)) log.error('fetching a feed', error)
      // Offline, the banner speaks for every feed, and clearing it fills the deck again.
      if (!selectIsOffline(getState())) failure = MusicError.kindOf(error)
    }
    if (!isOutdated()) dispatch(fetchSettled({ feedId, error: failure }))
  }
