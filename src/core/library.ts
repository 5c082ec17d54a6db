import { listChanged } from '@/store/queue/slice'
import { remoteLists } from '@/store/remoteLists'
import type { Song } from '@/types/song'
import { isPresent } from '@/utils/lists'
import { songSearch } from '../../common/matching/search'
import type { Thunk } from './context'
import { idsRemoved, isAheadOf, queryOf, readPages, resultOf, type SongListing } from './remoteLists'

const fetchLibrary = (_: void, signal: AbortSignal): Thunk<Promise<SongListing>> =>
  async (dispatch, getState, { music }) => {
    const shown = () => libraryQuery.select()(getState()).data

    async function fetchPage (offset: number) {
      const page = await music.fetchLibrarySongs(offset)
      songSearch.prepare(page.filter(isPresent))
      return page
    }

    const library = await readPages(fetchPage, signal, value => {
      const entry = { endpointName: 'library', arg: undefined, value } as const
      if (isAheadOf(value, shown())) dispatch(api.util.upsertQueryEntries([entry], { keepRequestState: true }))
    })
    const removed = idsRemoved(shown(), library)
    if (removed.length > 0) dispatch(listChanged({ list: { kind: 'library' }, removed }))
    return library
  }

const api = remoteLists.injectEndpoints({
  endpoints: build => ({ library: build.query<SongListing, void>(queryOf(fetchLibrary)) }),
})

/** The songs of a subscriber's library. */
export const libraryQuery = api.endpoints.library

/** Waits for the pages that are on their way. */
export const readWholeLibrary = (): Thunk<Promise<readonly Song[]>> => async dispatch =>
  (await resultOf(dispatch(libraryQuery.initiate(undefined, { subscribe: false })))).items
