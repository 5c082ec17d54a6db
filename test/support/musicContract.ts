import { CATALOG_FEEDS, FIRST_FEED } from '@/config/feeds'
import { authStateSchema } from '@/types/music'
import { songSchema } from '@/types/song'
import { idsOf, musicError, readPages } from './musicCalls'
import { describeSubscriber } from './subscriberContract'

/**
 * What the app relies on in any MusicService. Each account is a function that resolves to a service for such a listener:
 *
 * - `guest` has no subscription. Its All New feed holds more than one page of songs.
 * - `subscriber` is authorized, has library sync on, and has songs in the library.
 * - `unsynced` is that subscriber with library sync off and at least one editable playlist.
 *
 * Leave the last two out for a service that offers only a catalog.
 */
export function describeMusicContract (name, { guest, subscriber, unsynced, storefront = 'AU' }) {
  const allNew = { ...FIRST_FEED, storefront }

  describe(`${name}, for a listener with no subscription,`, () => {
    let music, firstPage

    beforeEach(async () => {
      music = await guest()
      firstPage = await music.fetchFeed(allNew, 0)
    })

    it('reads back the auth state that the prompt gave', async () => {
      const auth = authStateSchema.parse(await music.authorize())

      expect(auth.status).not.toBe('notDetermined')
      expect(auth.canPlayCatalog).toBe(false)
      expect(await music.readAuth()).toEqual(auth)
    })

    it('answers every feed with valid songs for the region asked, at web addresses', async () => {
      const songs = (await Promise.all(CATALOG_FEEDS.map(feed => music.fetchFeed({ ...feed, storefront }, 0)))).flat()
      const addresses = songs.flatMap(song => [song.previewUrl, song.artworkUrl]).filter(url => url !== undefined)

      expect(songs.length).toBeGreaterThan(0)
      expect(songs).toEqual(songs.map(song => songSchema.parse({ ...song, source: 'catalog', storefront })))
      expect(addresses.filter(url => !/^https?:\/\//.test(url))).toEqual([])
    })

    it('pages through a feed with no repeats, and is empty past its end', async () => {
      const songs = await readPages(offset => music.fetchFeed(allNew, offset))

      expect(songs.length).toBeGreaterThan(firstPage.length)
      expect(new Set(idsOf(songs)).size).toBe(songs.length)
      expect(await music.fetchFeed(allNew, songs.length + 1000)).toEqual([])
    })

    it('starts a page at any offset', async () => {
      const page = await music.fetchFeed(allNew, 3)

      expect(page.slice(0, firstPage.length - 3)).toEqual(firstPage.slice(3))
    })

    it('finds a song by its title or its artist, in any case', async () => {
      const [song] = firstPage

      expect(await music.search(song.title.toUpperCase(), storefront)).toContainEqual(song)
      expect(await music.search(song.artist.toLowerCase(), storefront)).toContainEqual(expect.objectContaining({ artist: song.artist }))
    })

    it.each(['', '  ', 'qzxqzxqzx', "qzx%&#?'\\"])('finds nothing for "%s"', async term => {
      expect(await music.search(term, storefront)).toEqual([])
    })

    it('looks songs up by id, leaving unknown ones out', async () => {
      const known = firstPage.slice(0, 2)
      const found = await music.fetchSongs(['no-such-song', ...idsOf(known)], storefront)

      expect(new Set(found)).toEqual(new Set(known))
      expect(await music.fetchSongs([], storefront)).toEqual([])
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

      await expect(music[method](...argumentsFor(firstPage[0]))).rejects.toMatchObject(musicError('refused'))
    })
  })

  if (subscriber) describeSubscriber(name, { subscriber, unsynced, allNew })
}
