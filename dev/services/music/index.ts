import type { KeyValueStore } from '@/types/device'
import { MusicError, type MusicService, type PlaylistRef } from '@/types/music'
import type { Song } from '@/types/song'
import { isPresent } from '@/utils/lists'
import { type Entry, fullSongPath, type Locate, mediaOf, toSong } from '../../catalog/entry'
import { createSampleCatalog } from '../../catalog/service'
import type { Switches } from '../../switches'
import { ACCOUNT_STOREFRONT, createAccount } from './account'
import { buildCollection, type Playlist, type Sizes } from './collection'
import { createPlaylists } from './playlists'
import { createRequest } from './request'

const LIBRARY_PAGE = 250
const PLAYLIST_COVERS = 4

interface Options {
  switches: () => Switches
  store: KeyValueStore
  /** The dev server's address. */
  origin: string
  sizes?: Sizes
  /** Lets playlists hold a real catalog's songs beside the samples. */
  fetchOtherSongs?: MusicService['fetchSongs']
}

/** A streaming service over the sample catalog. */
export function createSampleMusic ({ switches, store, origin, sizes = {}, fetchOtherSongs }: Options): MusicService {
  const { catalog: entries, library, byId, playlists: starters } = buildCollection(sizes)
  const account = createAccount(store, switches)
  const playlists = createPlaylists(store, starters)
  const latency = (): number => switches().latency
  const request = createRequest(origin, latency)

  const locate: Locate = path => `${origin}/${path}${latency() > 0 ? `?latency=${latency()}` : ''}`
  const catalog = createSampleCatalog(entries, locate)
  const lookUp = (ids: string[]): Entry[] => ids.map(id => byId.get(id)).filter(isPresent)
  const toSongs = (list: Entry[], storefront = ACCOUNT_STOREFRONT): Song[] =>
    list.map(entry => toSong(entry, storefront, locate))

  function requireEntry (id: string): Entry {
    const entry = byId.get(id)
    if (!entry) throw new MusicError('failed')
    return entry
  }

  async function findOthers (ids: string[]): Promise<Map<string, Song>> {
    const songs = await fetchOtherSongs?.(ids.filter(id => !byId.has(id)), ACCOUNT_STOREFRONT)
    return new Map(songs?.map(song => [song.id, song]))
  }

  function toRef ({ songIds, ...playlist }: Playlist): PlaylistRef {
    const covers = new Set(lookUp(songIds).map(entry => mediaOf(entry, locate).artworkUrl).filter(isPresent))
    return { ...playlist, trackCount: songIds.length, artworkUrls: [...covers].slice(0, PLAYLIST_COVERS) }
  }

  return {
    authorize: account.authorize,
    readAuth: account.read,
    async listFeeds (storefront) {
      await request('listFeeds')
      return await catalog.listFeeds(storefront)
    },
    async fetchFeed (feed, offset, size) {
      await request('fetchFeed', { feed: feed.id, offset })
      return await catalog.fetchFeed(feed, offset, size)
    },
    async fetchArtist (name, storefront, offset) {
      await request('fetchArtist', { name })
      return await catalog.fetchArtist(name, storefront, offset)
    },
    async search (term, storefront) {
      await request('search', { term })
      return await catalog.search(term, storefront)
    },
    async fetchSongs (ids, storefront) {
      await request('fetchSongs', { ids: ids.join() })
      // The library holds songs that a small catalog's feeds don't.
      const listed = await catalog.fetchSongs(ids, storefront)
      return [...listed, ...toSongs(lookUp(ids.filter(id => !listed.some(song => song.id === id))), storefront)]
    },
    async play (song) {
      await request('play', { song: song.id })
      await account.requireSubscription()
      return { url: locate(fullSongPath(requireEntry(song.id))), isCacheable: true }
    },
    async listPlaylists () {
      await request('listPlaylists')
      await account.requireSubscription()
      return (await playlists.list()).map(toRef)
    },
    async fetchPlaylistTracks (playlist, offset) {
      await request('fetchPlaylistTracks', { playlist, offset })
      await account.requireSubscription()
      const { songIds } = await playlists.find(playlist)
      const others = await findOthers(songIds)
      return songIds
        .filter(id => byId.has(id) || others.has(id))
        .slice(offset, offset + LIBRARY_PAGE)
        .map(id => others.get(id) ?? toSong(requireEntry(id), ACCOUNT_STOREFRONT, locate))
    },
    async fetchLibrarySongs (offset) {
      await request('fetchLibrarySongs', { offset })
      await account.requireSubscription()
      return toSongs(library.slice(offset, offset + LIBRARY_PAGE))
    },
    async createPlaylist (name) {
      await request('createPlaylist')
      await account.requireSync()
      return toRef(await playlists.create(name))
    },
    async renamePlaylist (playlist, name) {
      await request('renamePlaylist', { playlist })
      await account.requireSync()
      await playlists.edit({ id: playlist, name })
    },
    async addToPlaylist (playlist, song) {
      await request('addToPlaylist', { playlist, song })
      await account.requireSync()
      const found = (await findOthers([song])).get(song) ?? requireEntry(song)
      await playlists.edit({ id: playlist, songId: found.id })
    },
  }
}
