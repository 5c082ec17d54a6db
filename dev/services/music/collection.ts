import type { GenreId } from '../../../common/feeds/genres'
import { buildCatalog } from '../../catalog'
import type { Entry } from '../../catalog/entry'
import { createRandom } from '../../catalog/random'

export interface Sizes {
  /** Songs in the catalog. */
  songs?: number
  /** Songs in the listener's library. */
  library?: number
  /** Tracks in the playlist "Late Night Drive", which then counts as the app's own, so that it can be reordered. */
  tracks?: number
}

export interface Playlist {
  id: string
  name: string
  canEdit: boolean
  createdByApp: boolean
  songIds: string[]
}

const SEED = 7
const LIBRARY_SIZE = 180
/** The library has none of the newest songs, so a first card is never in a playlist already. */
const TOO_NEW = 300

/** The catalog, and the library and playlists that the listener had before installing the app. */
export function buildCollection ({ songs, library = LIBRARY_SIZE, tracks }: Sizes) {
  const standard = buildCatalog()
  const needed = Math.max(songs ?? 0, TOO_NEW + library, TOO_NEW + (tracks ?? 0))
  const everything = needed > standard.length ? buildCatalog(needed) : standard
  const collected = createRandom(SEED).shuffle(everything.slice(TOO_NEW))

  function playlist (id: string, name: string, length: number, suits: (entry: Entry) => boolean): Playlist {
    const bestFirst = [...collected.filter(suits), ...collected.filter(entry => !suits(entry))]
    return { id, name, canEdit: true, createdByApp: false, songIds: bestFirst.slice(0, length).map(entry => entry.id) }
  }
  const among = (...genres: GenreId[]) => (entry: Entry) => genres.includes(entry.genre)
  const drive = playlist('drive', 'Late Night Drive', tracks ?? 24, among('electronic', 'rnb', 'hip-hop'))
  const essentials = playlist('essentials', 'Australian Essentials', 40, entry => entry.tags.includes('australian'))

  return {
    byId: new Map(everything.map(entry => [entry.id, entry])),
    catalog: everything.slice(0, songs ?? standard.length),
    library: collected.slice(0, library),
    playlists: [
      { ...drive, createdByApp: tracks !== undefined },
      playlist('sunday', 'Slow Sunday', 16, among('jazz', 'indie', 'country')),
      playlist('shaadi', 'Shaadi Season', 31, among('bollywood', 'punjabi')),
      { ...essentials, canEdit: false },
    ],
  }
}
