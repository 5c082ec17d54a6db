import { selectStorefront } from '@/store/auth/selectors'
import { remoteLists } from '@/store/remoteLists'
import type { ArtistPage } from '@/types/music'
import type { Song } from '@/types/song'
import { uniqueRecordings } from '../../common/matching/recordings'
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

export const songsOfPages = (pages: readonly ArtistPage[]): Song[] =>
  uniqueRecordings(pages.flatMap(page => page.songs))

/** The songs of these pages and of all that follow them, for a queue. */
export const fetchAllSongs = (name: string, pages: readonly ArtistPage[]): Thunk<Promise<Song[]>> => async dispatch => {
  const offset = pages.at(-1)?.nextOffset
  if (offset === undefined) return songsOfPages(pages)
  const next = await dispatch(fetchPage({ queryArg: name, pageParam: offset }))
  return await dispatch(fetchAllSongs(name, [...pages, next]))
}
