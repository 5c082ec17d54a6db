import { type AuthState, MusicError, type MusicService, type SongPage } from '@/types/music'
import { chunk, isPresent } from '@/utils/lists'
import { API_LIMITS, PATHS, songIdSchema } from '../contract/requests'
import { requestSongs } from './requestSongs'

const readAuth = async (): Promise<AuthState> => ({ status: 'restricted', canPlayCatalog: false, librarySyncOn: false })
const refuse = (): Promise<never> => Promise.reject(new MusicError('refused'))

/** The catalog API as a music service. No streaming service stands behind it, so it offers previews and no library. */
export function createCatalogClient (baseUrl: string): MusicService {
  const root = baseUrl.replace(/\/*$/, '/')

  // Whatever isn't a web address stays below the API's, so that no answer can point the player at a file on the device.
  const locate = (url: string | undefined): string | undefined => url === undefined || /^https?:\/\//i.test(url) ? url : root + url

  async function get (path: string, parameters: string[][]): Promise<SongPage> {
    const songs = await requestSongs(`${root}${path}?${new URLSearchParams(parameters).toString()}`)
    return songs.map(song => song && { ...song, previewUrl: locate(song.previewUrl), artworkUrl: locate(song.artworkUrl) })
  }

  return {
    authorize: readAuth,
    readAuth,
    fetchFeed: ({ kind, query, storefront }, offset) =>
      get(`${PATHS.feeds}/${kind}/${encodeURIComponent(query)}`, [['storefront', storefront], ['offset', String(offset)]]),
    async search (text, storefront) {
      const term = text.trim().slice(0, API_LIMITS.term)
      if (!term) return []
      return (await get(PATHS.search, [['storefront', storefront], ['term', term]])).filter(isPresent)
    },
    async fetchSongs (ids, storefront) {
      const possibleIds = [...new Set(ids)].filter(id => songIdSchema.safeParse(id).success)
      const pages = await Promise.all(chunk(possibleIds, API_LIMITS.ids).map(batch =>
        get(PATHS.songs, [['storefront', storefront], ...batch.map(id => ['id', id])])))
      return pages.flat().filter(isPresent)
    },
    play: refuse,
    listPlaylists: refuse,
    fetchPlaylistTracks: refuse,
    fetchLibrarySongs: refuse,
    createPlaylist: refuse,
    renamePlaylist: refuse,
    addToPlaylist: refuse,
  }
}
