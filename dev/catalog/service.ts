import type { Catalog } from '@/types/music'
import type { Song } from '@/types/song'
import { readArtistPage } from '../../common/feeds/artist'
import { STANDARD_FEEDS } from '../../common/feeds/definitions'
import { dayOf, listsOf, positionByPopularity } from '../../common/feeds/entries'
import { readFeedPage } from '../../common/feeds/page'
import { artistKey, creditsAnyOf } from '../../common/matching/artists'
import { bestMatches } from '../../common/matching/search'
import { type Entry, type Locate, toSong } from './entry'
import { layOut, type Listing, listingsOf } from './feeds'

const SEARCH_RESULTS = 50

/** Answers from memory as the catalog server would if it had imported these songs. */
export function createSampleCatalog (entries: readonly Entry[], locate: Locate): Catalog {
  const today = dayOf(Date.now())
  // It never changes while it runs. On another day, or at another size, it is another catalog.
  const version = { day: today, change: Number(`${entries.length}${today}`) }
  const listings = listingsOf(entries, today)
  const lists = layOut(listings, today)
  const byId = new Map(listings.map(listing => [listing.entry.id, listing]))

  const show = ({ entry, facts }: Listing, storefront: string): Song =>
    ({ ...toSong(entry, storefront, locate), releaseDate: facts.releaseDate })

  const fetchSongs: Catalog['fetchSongs'] = async (ids, storefront) =>
    ids.flatMap(id => byId.get(id) ?? []).map(listing => show(listing, storefront))

  function mostPopular (matches: (entry: Entry) => boolean, storefront: string): Song[] {
    return listings
      .filter(({ entry }) => matches(entry))
      .sort((a, b) => positionByPopularity(a.facts) - positionByPopularity(b.facts))
      .map(listing => show(listing, storefront))
  }

  return {
    fetchSongs,

    listFeeds: async storefront => STANDARD_FEEDS
      .filter(feed => listsOf(feed).some(list => lists.has(list)))
      .map(feed => ({ ...feed, storefront })),

    fetchFeed (feed, offset, size) {
      const inFeed = (listing: Listing): Song => ({
        ...show(listing, feed.storefront),
        chartRank: feed.kind === 'chart' ? listing.facts.charts?.[feed.query]?.rank : undefined,
      })
      return readFeedPage({
        version,
        hasMade: async change => change === version.change,
        readChanged: async () => [],
        readRemovedIds: async () => [],
        readAfter: async (list, after, limit) => (lists.get(list) ?? [])
          .filter(({ position }) => position > after)
          .slice(0, limit)
          .map(placed => ({ position: placed.position, song: inFeed(placed) })),
      }, feed, offset, size)
    },

    fetchArtist: (artist, storefront, start) => readArtistPage({
      readSongsBy: async (name, offset, limit) =>
        mostPopular(creditsAnyOf([name]), storefront).slice(offset, offset + limit),
      async readSongsCiting (name, limit) {
        const key = artistKey(name)
        return mostPopular(entry => entry.similarArtists.map(artistKey).includes(key), storefront).slice(0, limit)
      },
    }, artist, start),

    search: (term, storefront) =>
      fetchSongs(bestMatches(entries, term, SEARCH_RESULTS).map(entry => entry.id), storefront),
  }
}
