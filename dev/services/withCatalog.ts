import type { MusicService } from '@/types/music'
import type { Song } from '@/types/song'
import { delay } from '@/utils/time'
import { createCatalogClient } from '../../server/client'
import type { Switches } from '../switches'

interface Options {
  /** The dev server's address. */
  origin: string
  switches: () => Switches
}

/** Takes the catalog from the catalog server, and leaves the account and its library to `music`. */
export function withCatalog (music: MusicService, { origin, switches }: Options): MusicService {
  const catalog = createCatalogClient(origin)
  const wait = () => delay(switches().latency)

  function slowUrl (url: string | undefined) {
    const { latency } = switches()
    return latency > 0 && url?.startsWith(`${origin}/`) ? `${url}?latency=${latency}` : url
  }

  const withSlowMedia = (songs: Song[]): Song[] => songs.map(song => ({
    ...song,
    previewUrl: slowUrl(song.previewUrl),
    artworkUrl: slowUrl(song.artworkUrl),
    thumbnailUrl: slowUrl(song.thumbnailUrl),
  }))

  return {
    ...music,
    listFeeds: storefront => wait().then(() => catalog.listFeeds(storefront)),
    search: (...request) => wait().then(() => catalog.search(...request)).then(withSlowMedia),
    fetchSongs: (...request) => wait().then(() => catalog.fetchSongs(...request)).then(withSlowMedia),
    async fetchFeed (...request) {
      await wait()
      const page = await catalog.fetchFeed(...request)
      return { ...page, songs: withSlowMedia(page.songs), changed: withSlowMedia(page.changed) }
    },
    async fetchArtist (...request) {
      await wait()
      const page = await catalog.fetchArtist(...request)
      const similar = page.similar.map(artist => ({ ...artist, songs: withSlowMedia(artist.songs) }))
      return { ...page, songs: withSlowMedia(page.songs), similar }
    },
  }
}
