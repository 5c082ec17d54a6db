import { CATALOG_FEEDS } from '@/config/feeds'
import { GENRE_IDS } from '@/config/genres'
import { feeds as labels } from '@/lang/en/feeds'
import { range } from '@/utils/lists'
import { genreIdsOf } from '../../server/catalog/genres'
import { feedOf, idsOf, row, setUpCatalog } from './support/catalog'

describe('feeds', () => {
  const catalog = setUpCatalog()

  test("an empty catalog answers every one of the app's feeds with no songs", async () => {
    for (const { kind, query } of CATALOG_FEEDS) expect(await catalog.feed(kind, query)).toEqual([])
  })

  test('Fresh Finds runs newest first, and ends with the undated songs in the order of their import', async () => {
    await catalog.load([row('z'), row('old', { releaseDate: '1999-01-01' }), row('new', { releaseDate: '2024-05-02' }), row('m')])
    await catalog.load([row('a'), row('middle', { releaseDate: '2024-05-01' })])
    expect(idsOf(await catalog.feed())).toEqual(['new', 'middle', 'old', 'z', 'm', 'a'])
  })

  test('Fresh Finds narrows by genre, tag and storefront', async () => {
    await catalog.load([
      row('filmi', { genres: ['filmi'], storefronts: ['IN'], releaseDate: '2020-01-01' }),
      row('classic', { genres: ['classic bollywood', 'Bollywood'], storefronts: [], releaseDate: '2021-01-01' }),
      row('local', { genres: ['Pop'], tags: ['australian'], storefronts: ['AU', 'NZ'] }),
    ])
    expect(idsOf(await catalog.feed('fresh', 'genre:bollywood'))).toEqual(['classic', 'filmi'])
    expect(idsOf(await catalog.feed('fresh', 'tag:australian'))).toEqual(['local'])
    expect(idsOf(await catalog.feed('fresh', 'storefront:AU'))).toEqual(['classic', 'local'])
    expect(idsOf(await catalog.feed('fresh', 'storefront:IN'))).toEqual(['classic', 'filmi'])
  })

  test('a page holds the 25 songs from any offset', async () => {
    const ids = range(0, 230).map(index => `s${index}`)
    await catalog.load(ids.map(id => row(id)))
    for (const offset of [0, 1, 75, 76, 99, 100, 101, 199, 205, 229, 230, 5000]) {
      expect(idsOf(await catalog.client.fetchFeed(feedOf('fresh', 'all'), offset))).toEqual(ids.slice(offset, offset + 25))
    }
  })

  test('a genre opens with its chart hits, holds each song once, and keeps its order when an import is repeated', async () => {
    const rows = range(0, 60).map(index => row(`s${index}`, { genres: ['Hard Rock', 'Metal'], ranks: index > 57 ? { global: 60 - index } : undefined }))
    await catalog.load(rows)
    const ids = idsOf(await catalog.feed('genre', 'rock'))
    expect(ids.slice(0, 2)).toEqual(['s59', 's58'])
    expect([...ids].sort()).toEqual(idsOf(rows).sort())
    await catalog.load(rows)
    expect(idsOf(await catalog.feed('genre', 'rock'))).toEqual(ids)
  })

  test('a song with several genres shows the one that put it in the feed', async () => {
    await catalog.load([row('a', { genres: ['Pop', 'R&B/Soul'] })])
    expect(await catalog.feed()).toMatchObject([{ genre: 'Pop' }])
    expect(await catalog.feed('genre', 'rnb')).toMatchObject([{ genre: 'R&B/Soul' }])
    expect(await catalog.feed('fresh', 'genre:rnb')).toMatchObject([{ genre: 'R&B/Soul' }])
  })

  test("a song that isn't offered in the listener's region comes without a preview, on every route", async () => {
    const preview = 'https://media.example/a.mp3'
    await catalog.load([row('a', { preview, storefronts: ['IN'] })])
    for (const [storefront, previewUrl] of [['IN', preview], ['AU', undefined]]) {
      const expected = [{ id: 'a', storefront, previewUrl }]
      expect(await catalog.feed('fresh', 'all', storefront)).toMatchObject(expected)
      expect(await catalog.client.search('mira', storefront)).toMatchObject(expected)
      expect(await catalog.client.fetchSongs(['a'], storefront)).toMatchObject(expected)
    }
  })

  test('songs by id come in the order asked for, without the unknown ones', async () => {
    const ids = ['a,b&c=d/é+ #', ...range(0, 60).map(index => `s${60 - index}`)]
    await catalog.load([...ids].reverse().map(id => row(id)))
    expect(idsOf(await catalog.client.fetchSongs(['unknown', 'x'.repeat(201), ...ids], 'AU'))).toEqual(ids)
  })

  test('a song comes with no more similar artists than the app takes', async () => {
    const similarArtists = range(0, 12).map(index => `Artist ${index}`)
    await catalog.load([row('a', { similarArtists })])
    expect(await catalog.feed()).toMatchObject([{ similarArtists: similarArtists.slice(0, 10) }])
  })
})

describe("a catalog's genres", () => {
  test.each(GENRE_IDS)('%s is found by its id and by its label', id => {
    expect(genreIdsOf(id)).toEqual([id])
    expect(genreIdsOf(labels.genres[id])).toEqual([id])
  })

  test.each([
    ['Hip-Hop/Rap', ['hip-hop']],
    ['R&B/Soul', ['rnb']],
    ['Dance', ['electronic']],
    ['Alternative', ['indie']],
    ['Indie Rock', ['indie', 'rock']],
    ['Música tropical', ['latin']],
    ['desi pop', ['hindi-pop']],
    ['KPOP', ['k-pop']],
    ['tollywood', ['regional-indian']],
    ['Household', []],
  ])('%s belongs to %j', (name, ids) => {
    expect(genreIdsOf(name)).toEqual(ids)
  })
})
