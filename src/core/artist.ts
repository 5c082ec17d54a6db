import { selectStorefront } from '@/store/auth/selectors'
import { remoteLists } from '@/store/remoteLists'
import type { ArtistPage } from '@/types/music'
import type { Thunk } from './context'
import { queryOf } from './remoteLists'

/** Long enough that wandering among similar artists brings each page back at once. */
const KEEP_SECONDS = 300

const fetchPage = ({ queryArg, pageParam }: { queryArg: string, pageParam: number }): Thunk<Promise<ArtistPage>> =>
  (_, getState, { music }) => music.fetchArtist(queryArg, selectStorefront(getState()), pageParam)

/** An artist's page by their name, with further pages of songs as they are scrolled to. */
export const artistQuery = remoteLists.injectEndpoints({
  endpoints: build => ({
    artist: build.infiniteQuery<ArtistPage, string, number>({
      ...queryOf(fetchPage),
      infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: page => page.nextOffset },
      keepUnusedDataFor: KEEP_SECONDS,
    }),
  }),
}).endpoints.artist
