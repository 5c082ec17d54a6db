import { range } from '@/utils/lists'
import { STANDARD_FEEDS } from '../../common/feeds/definitions'
import { GENRE_IDS, genresOf, MAIN_GENRES } from '../../common/feeds/genres'
import { daysFromNow, idsOf, passDays, row, setUpCatalog } from './support/catalog'

const catalog = setUpCatalog()
const preview = 'https://media.example/a.mp3'

describe('the list of feeds', () => {
  const chips = async () => (await catalog.client.listFeeds('AU')).map(({ kind, label }) => `${kind}: ${label}`)

  test('is empty for an empty catalog, whose standard feeds all answer', async () => {
    expect(await chips()).toEqual([])
    for (const { kind, query } of STANDARD_FEEDS) expect(await catalog.feed(kind, query)).toEqual([])
  })

  test('has the standard feeds that have songs, and then every other genre and chart', async () => {
    await catalog.load([
      row('a', { genres: ['sea shanties'], ranks: { 'nz-top-40': 1, au: 1 } }),
      row('b', { genres: ['Heavy Metal', 'Roots Reggae'] }),
      row('c', { genres: ['Pop'], releaseDate: daysFromNow(-1) }),
    ])
    expect(await chips()).toEqual([
      'fresh: All New', 'fresh: Pop', 'fresh: Australian Picks', 'chart: Australia', 'genre: Pop', 'genre: Rock',
      'genre: Metal', 'chart: NZ Top 40', 'genre: Reggae', 'genre: Sea Shanties',
    ])
    for (const { kind, query } of await catalog.client.listFeeds('AU')) {
      expect(await catalog.feed(kind, query)).not.toEqual([])
    }
  })

  test('loses a feed with its last song, and gains one on the day that its first is released', async () => {
    await catalog.load([row('a', { genres: ['Folk'] }), row('b', { genres: ['Jazz'], releaseDate: daysFromNow(1) })])
    await catalog.remove(['a'])
    expect(await chips()).toEqual([])
    passDays(1)
    expect(await chips()).toEqual(['fresh: All New', 'genre: Jazz'])
  })
})

describe('Fresh Finds', () => {
  test('runs newest first, and ends with the undated songs in the order of their import', async () => {
    await catalog.load([row('z'), row('old', { releaseDate: '1999' }), row('new', { releaseDate: '2024-05-02' })])
    await catalog.load([row('m'), row('a'), row('middle', { releaseDate: '2024-05' })])
    const songs = await catalog.feed()
    expect(idsOf(songs)).toEqual(['new', 'middle', 'old', 'z', 'm', 'a'])
    expect(songs.slice(0, 4).map(song => song.releaseDate)).toEqual(['2024-05-02', '2024-05', '1999', undefined])
  })

  test('narrows by genre and tag', async () => {
    await catalog.load([
      row('filmi', { genres: ['filmi'], releaseDate: '2020-01-01' }),
      row('classic', { genres: ['classic bollywood', 'Bollywood'], releaseDate: '2021-01-01' }),
      row('local', { genres: ['Pop'], tags: ['australian'] }),
    ])
    expect(idsOf(await catalog.feed('fresh', 'genre:bollywood'))).toEqual(['classic', 'filmi'])
    expect(idsOf(await catalog.feed('fresh', 'tag:australian'))).toEqual(['local'])
  })

  test('has for a storefront the songs on offer that were picked, chart there or come from there', async () => {
    await catalog.load([
      row('plain', { ranks: { global: 1 } }),
      row('picked', { picks: ['AU', 'IN'] }),
      row('charting', { ranks: { au: 1 } }),
      row('local', { tags: ['australian'] }),
      row('registered', { isrc: 'INABC2400001' }),
      row('filmi', { genres: ['filmi'] }),
      row('not on offer', { tags: ['australian'], picks: ['AU'], storefronts: ['US'] }),
    ])
    expect(idsOf(await catalog.feed('fresh', 'storefront:AU'))).toEqual(['picked', 'charting', 'local'])
    expect(idsOf(await catalog.feed('fresh', 'storefront:IN'))).toEqual(['picked', 'registered', 'filmi'])
  })
})

describe('a genre', () => {
  const rock = (id, fields) => row(id, { genres: ['Hard Rock', 'Metal'], ...fields })

  test('runs by popularity, which a chart gives where it is missing', async () => {
    await catalog.load([
      rock('unknown'),
      rock('obscure', { popularity: 0, ranks: { global: 2 } }),
      rock('tenth', { ranks: { global: 10 } }),
      rock('loved', { popularity: 90 }),
      rock('first', { ranks: { global: 1 } }),
    ])
    expect((await catalog.feed('genre', 'rock')).map(({ id, popularity }) => [id, popularity]))
      .toEqual([['first', 100], ['loved', 90], ['tenth', 85], ['obscure', 0], ['unknown', undefined]])
  })

  test('with no popularity is shuffled, holds each song once, and keeps its order as songs join', async () => {
    const rows = range(0, 60).map(index => rock(`s${index}`))
    await catalog.load(rows)
    const ids = idsOf(await catalog.feed('genre', 'rock'))
    expect(ids).not.toEqual(idsOf(rows))
    expect([...ids].sort()).toEqual(idsOf(rows).sort())
    await catalog.load([rock('late'), ...rows])
    expect(idsOf(await catalog.feed('genre', 'rock')).filter(id => id !== 'late')).toEqual(ids)
  })

  test('gives a new release every fifth place for four weeks, and never a later one than it has earned', async () => {
    const releaseDate = daysFromNow(-27)
    await catalog.load([
      ...range(0, 10).map(index => rock(`${index}`, { popularity: 90 - index })),
      rock('hit', { releaseDate, popularity: 99 }),
      rock('a', { releaseDate, popularity: 1 }),
      rock('b', { releaseDate }),
    ])
    expect(idsOf(await catalog.feed('genre', 'rock')).join(' ')).toBe('hit 0 1 2 a 3 4 5 6 b 7 8 9')
    passDays(1)
    expect(idsOf(await catalog.feed('genre', 'rock')).join(' ')).toBe('hit 0 1 2 3 4 5 6 7 8 9 a b')
  })

  test('shows, of the genres that a song has, the one that put it in the feed', async () => {
    await catalog.load([row('a', { genres: ['Pop', 'R&B/Soul'] })])
    expect(await catalog.feed()).toMatchObject([{ genre: 'Pop' }])
    expect(await catalog.feed('genre', 'rnb')).toMatchObject([{ genre: 'R&B/Soul' }])
    expect(await catalog.feed('fresh', 'genre:rnb')).toMatchObject([{ genre: 'R&B/Soul' }])
  })

  test('is found by its id, by its label, and by the names that catalogs give it', () => {
    const idsFor = name => genresOf(name).map(genre => genre.id)
    for (const id of GENRE_IDS) expect([idsFor(id), idsFor(MAIN_GENRES[id].label)]).toEqual([[id], [id]])

    const names = {
      'Hip-Hop/Rap': ['hip-hop'],
      'Rhythm & Blues': ['rnb'],
      Alternative: ['indie'],
      'Indie Folk': ['indie', 'folk'],
      "Drum 'n' Bass": ['electronic', 'drum-bass'],
      'Música tropical': ['latin'],
      'desi pop': ['hindi-pop'],
      KPOP: ['k-pop'],
      Household: ['household'],
      演歌: ['演歌'],
      Unknown: [],
      '???': [],
    }
    expect(Object.fromEntries(Object.keys(names).map(name => [name, idsFor(name)]))).toEqual(names)
  })
})

describe("the listener's region", () => {
  test("takes the preview from a song that isn't offered there, on every route", async () => {
    await catalog.load([row('a', { preview, storefronts: ['IN'] })])
    for (const [storefront, previewUrl] of [['IN', preview], ['AU', undefined]]) {
      const expected = [{ id: 'a', storefront, previewUrl }]
      expect(await catalog.feed('fresh', 'all', storefront)).toMatchObject(expected)
      expect(await catalog.client.search('mira', storefront)).toMatchObject(expected)
      expect(await catalog.client.fetchSongs(['a'], storefront)).toMatchObject(expected)
      expect(await catalog.client.fetchArtist('Mira Vale', storefront)).toMatchObject({ songs: expected })
    }
  })

  test('gets the edition that plays there, in the place and with the rank of one that does not', async () => {
    await catalog.load([row('in', { title: 'Harbour', preview, storefronts: ['IN'], ranks: { global: 7 } })])
    await catalog.load([row('au', { title: 'Harbour (Remastered)', preview, storefronts: ['AU'] })])
    expect(await catalog.feed('chart', 'global', 'AU')).toMatchObject([{ id: 'au', previewUrl: preview, chartRank: 7 }])
    expect(idsOf(await catalog.feed('chart', 'global', 'IN'))).toEqual(['in'])
    expect(idsOf((await catalog.client.fetchArtist('Mira Vale', 'AU')).songs)).toEqual(['au'])
  })
})

test('version 1 gives the 25 songs from any offset', async () => {
  const ids = range(0, 90).map(index => `s${index}`)
  await catalog.load(ids.map((id, index) =>
    row(id, { genres: ['Rock'], popularity: 100 - index, releaseDate: daysFromNow(-index) })))
  for (const feed of ['fresh/all', 'genre/rock']) {
    for (const offset of [0, 1, 25, 66, 89, 90, 5000]) {
      const { songs } = await (await catalog.get(`/v1/feeds/${feed}?storefront=AU&offset=${offset}`)).json()
      expect(idsOf(songs)).toEqual(ids.slice(offset, offset + 25))
    }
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
