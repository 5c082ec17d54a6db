import { selectStorefront } from '@/store/auth/selectors'
import { remoteLists } from '@/store/remoteLists'
import type { Song } from '@/types/song'
import { uniqueRecordings } from '../../common/matching/recordings'
import type { Thunk } from './context'
import { type Listing, queryOf } from './remoteLists'

/** Long enough that Backspace brings an earlier answer back at once. */
const KEEP_SECONDS = 30

interface SearchResults extends Listing<Song> {
  term: string
}

const search = (term: string): Thunk<Promise<SearchResults>> => async (_, getState, { music }) => {
  const songs = term === '' ? [] : await music.search(term, selectStorefront(getState()))
  return { term, items: uniqueRecordings(songs) }
}

export const searchQuery = remoteLists.injectEndpoints({
  endpoints: build => ({
    search: build.query<SearchResults, string>({ ...queryOf(search), keepUnusedDataFor: KEEP_SECONDS }),
  }),
}).endpoints.search
