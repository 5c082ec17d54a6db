import type { MusicService } from '@/types/music'
import type { Song } from '@/types/song'
import { delay } from '@/utils/time'
import { createCatalogClient } from '../../server/client'
import type { Switches } from '../switches'

/** Takes feeds, search and songs from the catalog server, and leaves the account and its library to `music`. */
export function withCatalog (music: MusicService, { origin, switches }: { origin: string, switches: () => Switches }): MusicService {
  const catalog = createCatalogClient(origin)

  function slowUrl (url: string | undefined) {
    const { latency } = switches()
    return latency > 0 && url?.startsWith(`${origin}/`) ? `${url}?latency=${latency}` : url
  }

  async function slowly<T extends Song | null> (request: () => Promise<T[]>): Promise<T[]> {
    await delay(switches().latency)
    return (await request()).map(song => song && { ...song, previewUrl: slowUrl(song.previewUrl), artworkUrl: slowUrl(song.artworkUrl) })
  }

  return {
    ...music,
    fetchFeed: (feed, offset) => slowly(() => catalog.fetchFeed(feed, offset)),
    search: (term, storefront) => slowly(() => catalog.search(term, storefront)),
    fetchSongs: (ids, storefront) => slowly(() => catalog.fetchSongs(ids, storefront)),
  }
}
