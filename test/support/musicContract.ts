import { authStateSchema } from '@/types/music'
import { songSchema } from '@/types/song'
import { ALL_NEW, STANDARD_FEEDS } from '../../common/feeds/definitions'
import { catalogRows } from '../../dev/catalog/rows'
import { idsOf, musicError, readFeed } from './musicCalls'
import { describeSubscriber } from './subscriberContract'

const STOREFRONT = 'AU'
const ROWS = catalogRows()
const INDIAN_GENRES = ['Bollywood', 'Punjabi', 'Hindi Pop', 'Regional Indian']

const inRegion = feed => ({ ...feed, storefront: STOREFRONT })
const allNew = inRegion(ALL_NEW)

/** What belongs in a feed, said without the rules that the services share. */
function belongsIn ({ id, kind, query, label }, row) {
  const isOnOffer = storefront => row.storefronts?.includes(storefront) ?? true
  const isAustralian = row.tags.includes('australian')
  if (id === 'fresh-all') return true
  if (id === 'fresh-australia') return isAustralian
  if (id === 'fresh-store-au') return isOnOffer('AU') && (isAustralian || 'au' in row.ranks)
  if (id === 'fresh-store-in') return isOnOffer('IN') && (INDIAN_GENRES.includes(row.genres[0]) || 'in' in row.ranks)
  return kind === 'chart' ? query in row.ranks : row.genres.includes(label)
}

const isDescending = values => values.every((value, index) => value !== undefined && !(value > values[index - 1]))

const ORDERS = {
  fresh: songs => isDescending(songs.map(song => song.releaseDate)),
  chart: songs => songs.every((song, index) => song.chartRank === index + 1),
  genre (songs) {
    const monthAgo = new Date(Date.now() - 30 * 86_400_000).toISOString()
    return isDescending(songs.filter(song => song.releaseDate < monthAgo).map(song => song.popularity))
  },
}

/**
 * What the app relies on in any MusicService. Each account is a function that resolves to a service for such a
 * listener, whose catalog holds the sample songs:
 *
 * - `guest` has no subscription. It is called once.
 * - `subscriber` is authorized, has library sync on, and has songs in the library.
 * - `unsynced` is that subscriber with library sync off and at least one editable playlist.
 *
 * Leave the last two out for a service that offers only a catalog.
 */
export function describeMusicContract (name, { guest, subscriber, unsynced }) {
  describe(`${name}, for a listener with no subscription,`, () => {
    let music, firstSongs

    beforeAll(async () => {
      music = await guest()
      firstSongs = (await music.fetchFeed(allNew, '')).songs
    })

    it('reads back the auth state that the prompt gave', async () => {
      const auth = authStateSchema.parse(await music.authorize())

      expect(auth.status).not.toBe('notDetermined')
      expect(auth.canPlayCatalog).toBe(false)
      expect(await music.readAuth()).toEqual(auth)
    })

    it('lists its feeds under their names, in the order of their chips', async () => {
      expect(await music.listFeeds(STOREFRONT)).toEqual(STANDARD_FEEDS.map(inRegion))
    })

    it.each(STANDARD_FEEDS)('gives $id each of its songs once, in order', async feed => {
      const songs = await readFeed(music, inRegion(feed))

      expect(songs.length).toBeGreaterThanOrEqual(50)
      expect(idsOf(songs).sort()).toEqual(idsOf(ROWS.filter(row => belongsIn(feed, row))).sort())
      expect(ORDERS[feed.kind](songs)).toBe(true)
    })

    it('gives valid songs at web addresses, with a preview only where the region offers one', async () => {
      const songs = await readFeed(music, allNew)
      const addresses = songs.flatMap(song => [song.previewUrl, song.artworkUrl]).filter(url => url !== undefined)
      const playable = ROWS.filter(row => row.preview && (row.storefronts?.includes(STOREFRONT) ?? true))

      expect(songs).toEqual(songs.map(song => songSchema.parse({ ...song, source: 'catalog', storefront: STOREFRONT })))
      expect(addresses.filter(url => !/^https?:\/\//.test(url))).toEqual([])
      expect(idsOf(songs.filter(song => song.previewUrl))).toEqual(idsOf(playable))
    })

    it('gives the same feed in pages of any size', async () => {
      const chart = inRegion(STANDARD_FEEDS.find(feed => feed.kind === 'chart'))

      expect(await readFeed(music, chart, 25)).toEqual(await readFeed(music, chart, 200))
    })

    it('reports no change while there is none, and keeps the offset', async () => {
      const { nextOffset } = await music.fetchFeed(allNew, '')
      const nothing = { songs: [], changed: [], leftIds: [], removedIds: [], isRestart: false }

      expect(await music.fetchFeed(allNew, nextOffset, 0)).toEqual({ ...nothing, hasMore: true, nextOffset })
    })

    it.each(['25', 'zzzz.g00.1'])('starts again from the top for the offset %s, which it never gave', async offset => {
      expect(await music.fetchFeed(allNew, offset)).toMatchObject({ isRestart: true, songs: firstSongs })
    })

    it('has no songs in a feed that it does not list', async () => {
      const page = await music.fetchFeed({ ...allNew, kind: 'genre', query: 'polka' }, '')

      expect(page).toMatchObject({ songs: [], hasMore: false })
    })

    it("gives an artist's songs, most popular first, with similar artists and theirs", async () => {
      const [{ id, artist, similarArtists }] = firstSongs
      const page = await music.fetchArtist(artist.toUpperCase(), STOREFRONT)

      expect(page.name).toBe(artist)
      expect(idsOf(page.songs)).toContain(id)
      expect(page.songs.filter(song => !song.artist.includes(artist))).toEqual([])
      expect(isDescending(page.songs.map(song => song.popularity))).toBe(true)
      expect(page.similar.map(similar => similar.name)).toEqual(expect.arrayContaining(similarArtists))
      expect(await music.fetchArtist('qzxqzx', STOREFRONT)).toMatchObject({ songs: [], similar: [] })
    })

    it('finds a song by its title or its artist, in any case', async () => {
      const [song] = firstSongs
      const byArtist = await music.search(song.artist.toLowerCase(), STOREFRONT)

      expect(await music.search(song.title.toUpperCase(), STOREFRONT)).toContainEqual(song)
      expect(byArtist.map(found => found.artist)).toContain(song.artist)
    })

    it.each(['', '  ', 'qzxqzxqzx', "qzx%&#?'\\"])('finds nothing for "%s"', async term => {
      expect(await music.search(term, STOREFRONT)).toEqual([])
    })

    it('looks songs up by id, leaving unknown ones out', async () => {
      const known = firstSongs.slice(0, 2)
      const found = await music.fetchSongs(['no-such-song', ...idsOf(known)], STOREFRONT)

      expect(new Set(found)).toEqual(new Set(known))
      expect(await music.fetchSongs([], STOREFRONT)).toEqual([])
    })

    it.each([
      ['play', song => [song]],
      ['listPlaylists', () => []],
      ['fetchPlaylistTracks', () => ['any', 0]],
      ['fetchLibrarySongs', () => [0]],
      ['createPlaylist', () => ['Road Trip']],
      ['renamePlaylist', () => ['any', 'Road Trip']],
      ['addToPlaylist', song => ['any', song.id]],
    ])('refuses %s', async (method, argumentsFor) => {
      await music.authorize()

      await expect(music[method](...argumentsFor(firstSongs[0]))).rejects.toMatchObject(musicError('refused'))
    })
  })

  if (subscriber) describeSubscriber(name, { subscriber, unsynced, allNew })
}
