import type { z } from 'zod'
import { type AuthState, MusicError, type MusicService } from '@/types/music'
import type { Song } from '@/types/song'
import { chunk } from '@/utils/lists'
import { FEED_LIMITS } from '../../common/feeds/page'
import { API_LIMITS, PATHS, songIdSchema } from '../contract/requests'
import { RECEIVED_ANSWERS } from '../contract/responses'
import { request } from './request'

const readAuth = async (): Promise<AuthState> => ({ status: 'restricted', canPlayCatalog: false, librarySyncOn: false })
const refuse = (): Promise<never> => Promise.reject(new MusicError('refused'))

/** The catalog API as a music service. No streaming service stands behind it, so it offers previews and no library. */
export function createCatalogClient (baseUrl: string): MusicService {
  const root = baseUrl.replace(/\/*$/, '/')

  const get = <Answer>(schema: z.ZodType<Answer>, path: string, query: Record<string, string> | string[][]) =>
    request(`${root}${path}?${new URLSearchParams(query).toString()}`, schema)

  // Whatever isn't a web address stays below the API's, so that no answer can point the player at a file on the device.
  const locate = (url: string | undefined) => url === undefined || /^https?:\/\//i.test(url) ? url : root + url

  const withAddresses = (songs: Song[]): Song[] => songs.map(song => ({
    ...song,
    previewUrl: locate(song.previewUrl),
    artworkUrl: locate(song.artworkUrl),
    thumbnailUrl: locate(song.thumbnailUrl),
  }))

  return {
    async listFeeds (storefront) {
      const { feeds } = await get(RECEIVED_ANSWERS.feeds, PATHS.feeds, { storefront })
      return feeds
    },
    async fetchFeed ({ kind, query, storefront }, offset, size = FEED_LIMITS.pageSize) {
      const path = `${PATHS.feeds}/${kind}/${encodeURIComponent(query)}`
      const page = await get(RECEIVED_ANSWERS.feedPage, path, { storefront, offset, size: String(size) })
      return { ...page, songs: withAddresses(page.songs), changed: withAddresses(page.changed) }
    },
    async fetchArtist (name, storefront, offset = 0) {
      const page = await get(RECEIVED_ANSWERS.artist, PATHS.artist, { storefront, name, offset: String(offset) })
      const similar = page.similar.map(artist => ({ ...artist, songs: withAddresses(artist.songs) }))
      return { ...page, songs: withAddresses(page.songs), similar }
    },
    async search (text, storefront) {
      const term = text.trim().slice(0, API_LIMITS.term)
      if (!term) return []
      const { songs } = await get(RECEIVED_ANSWERS.songs, PATHS.search, { storefront, term })
      return withAddresses(songs)
    },
    async fetchSongs (ids, storefront) {
      const possibleIds = [...new Set(ids)].filter(id => songIdSchema.safeParse(id).success)
      const answers = await Promise.all(chunk(possibleIds, API_LIMITS.ids).map(batch =>
        get(RECEIVED_ANSWERS.songs, PATHS.songs, [['storefront', storefront], ...batch.map(id => ['id', id])])))
      return withAddresses(answers.flatMap(answer => answer.songs))
    },
    authorize: readAuth,
    readAuth,
    play: refuse,
    listPlaylists: refuse,
    fetchPlaylistTracks: refuse,
    fetchLibrarySongs: refuse,
    createPlaylist: refuse,
    renamePlaylist: refuse,
    addToPlaylist: refuse,
  }
}
