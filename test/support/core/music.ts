import type { Feed } from '@/types/feed'
import { type AuthState, type Catalog, MusicError, type MusicErrorKind, type MusicService } from '@/types/music'
import type { Song } from '@/types/song'
import { range } from '@/utils/lists'
import { readArtistPage } from '../../../common/feeds/artist'
import { STANDARD_FEEDS } from '../../../common/feeds/definitions'
import { creditsAnyOf } from '../../../common/matching/artists'
import { createPager } from './pager'

export { PAGE_SIZE } from './pager'
export const SUBSCRIBER = { status: 'authorized', canPlayCatalog: true, librarySyncOn: true }

export const song = (number: number, fields: Partial<Song> = {}): Song => ({
  id: `song-${number}`,
  title: `Song ${number}`,
  artist: `Artist ${number}`,
  genre: 'Pop',
  artworkUrl: `https://catalog.test/covers/${number}.jpg`,
  previewUrl: `https://catalog.test/previews/${number}.m4a`,
  source: 'catalog',
  storefront: 'AU',
  ...fields,
})

/** Songs `first` to `last`, both included. */
export const songs = (first: number, last: number, fields: Partial<Song> = {}) =>
  range(first, last + 1).map(number => song(number, fields))

/** Songs from 101 up are in the catalog even if they are in no feed, so that lists can be made of them. */
function unlisted (id: string) {
  const number = Number(id.replace('song-', ''))
  return number > 100 ? [song(number)] : []
}

type Method = keyof MusicService
type Args<Name extends Method> = Parameters<MusicService[Name]>
type Answer<Name extends Method> = Awaited<ReturnType<MusicService[Name]>>

/** The service without the listener's playlists and library. */
interface MusicDouble extends Pick<MusicService, keyof Catalog | 'authorize' | 'readAuth' | 'play'> {
  songs: Song[]
  feeds: Record<string, Song[]>
  listed: typeof STANDARD_FEEDS
  auth: AuthState
  /** What every request fails with. */
  failure?: MusicErrorKind
  beforeAnswer: (method: Method, ...args: unknown[]) => Promise<unknown>
  calls: Array<{ method: Method, args: unknown[] }>
  callsTo: (method: Method) => unknown[][]
}

/** A catalog whose content and failures a test scripts. Every feed holds `songs` unless `feeds` names it. */
export function createMusicDouble () {
  function remote<Name extends Method> (
    method: Name,
    answer: (...args: Args<Name>) => Answer<Name> | Promise<Answer<Name>>,
  ) {
    return async (...args: Args<Name>): Promise<Answer<Name>> => {
      music.calls.push({ method, args })
      await music.beforeAnswer(method, ...args)
      if (music.failure) throw new MusicError(music.failure)
      return await answer(...args)
    }
  }

  const readPage = createPager()
  const songsIn = (feed: Feed) => music.feeds[feed.id] ?? music.songs
  const everySong = () => {
    const all = [...Object.values(music.feeds).flat(), ...music.songs].filter(each => each?.title)
    return [...new Map(all.map(each => [each.id, each])).values()]
  }

  const music: MusicDouble = {
    songs: songs(1, 60),
    feeds: {},
    listed: STANDARD_FEEDS,
    auth: { status: 'notDetermined', canPlayCatalog: false, librarySyncOn: false },
    failure: undefined,
    beforeAnswer: async () => {},
    calls: [],
    callsTo: method => music.calls.filter(call => call.method === method).map(call => call.args),

    authorize: async () => music.auth,
    readAuth: async () => music.auth,
    listFeeds: remote('listFeeds', storefront => music.listed.map(feed => ({ ...feed, storefront }))),
    fetchFeed: remote('fetchFeed', (feed, offset, size) => {
      const page = readPage(songsIn(feed), offset, size)
      return { ...page, removedIds: page.leftIds.filter(id => !everySong().some(each => each.id === id)) }
    }),
    fetchArtist: remote('fetchArtist', (artist, _storefront, start) => readArtistPage({
      readSongsBy: async (name, from, limit) => everySong().filter(creditsAnyOf([name])).slice(from, from + limit),
      readSongsCiting: async name => everySong().filter(each => each.similarArtists?.includes(name)),
    }, artist, start)),
    search: remote('search', term => music.songs.filter(({ title }) => title.includes(term))),
    fetchSongs: remote('fetchSongs', ids => {
      const listed = [music.songs, ...Object.values(music.feeds)].flat()
      return ids.flatMap(id => listed.find(each => each?.id === id) ?? unlisted(id))
    }),
    play: remote('play', ({ id }) => {
      if (!music.auth.canPlayCatalog) throw new MusicError('refused')
      return { url: `https://catalog.test/full/${id}` }
    }),
  }
  return music
}
