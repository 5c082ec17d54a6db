import { range } from '@/utils/lists'
import { importCatalog, isCatalogEmpty } from '../../server/import'
import { idsOf, row, setUpCatalog } from './support/catalog'

const catalog = setUpCatalog()

test('loads every column, and names the ones that it ignores', async () => {
  const result = await catalog.importCsv([
    'id,title,artist,album,genre,tags,release_date,duration_ms,isrc,storefronts,' +
      'similar_artists,preview,artwork,chart_rank,Mood',
    'a,Harbour,Mira Vale,Tides,Pop,"Australian, Road Trip",2024-03,215000,au-abc-24-00001,au uk,' +
      '"Juno, The Third; Kai",https://media.example/a b.mp3,https://media.example/a.jpg,x,calm',
  ])
  expect(result).toMatchObject({ rows: 1, songs: 1, added: 1, total: 1, charts: [] })
  expect(result.notes).toEqual(['Ignored unknown columns: Mood', 'Ignored chart_rank, which needs --chart ID'])
  expect(await catalog.feed('fresh', 'tag:australian', 'GB')).toEqual([{
    id: 'a',
    title: 'Harbour',
    artist: 'Mira Vale',
    album: 'Tides',
    genre: 'Pop',
    releaseDate: '2024-03',
    durationMs: 215000,
    isrc: 'AUABC2400001',
    similarArtists: ['Juno, The Third', 'Kai'],
    previewUrl: 'https://media.example/a%20b.mp3',
    artworkUrl: 'https://media.example/a.jpg',
    source: 'catalog',
    storefront: 'GB',
  }])
  expect(idsOf(await catalog.feed('fresh', 'tag:road-trip'))).toEqual(['a'])
})

test('derives the same id each time, so that an import can be repeated', async () => {
  await catalog.importCsv(['title,artist,album', 'Café,Mira Vale,', 'Café,Mira Vale,Live'])
  expect(await catalog.importCsv(['artist,title', 'MIRA VALE,Cafe\u0301']))
    .toMatchObject({ songs: 1, added: 0, total: 2 })
  // Phones keep this id with a like, so no later release may derive another.
  expect((await catalog.feed())[0].id).toBe('95f8d60b0d8ceda02d025d7c')
})

test('rows with one id merge, and keep every genre and storefront', async () => {
  const result = await catalog.importCsv([
    'id,title,artist,album,genre,storefronts,preview',
    'a,Harbour,Mira Vale,,Pop,AU,https://media.example/a.mp3',
    'b,Other,Kai,,Jazz,,',
    'a,Harbour (again),Mira Vale,Tides,Rock; Pop,IN,',
  ])
  expect(result).toMatchObject({ rows: 3, songs: 2 })
  const merged = [{ title: 'Harbour', album: 'Tides', previewUrl: 'https://media.example/a.mp3' }]
  expect(await catalog.feed('genre', 'pop', 'AU')).toMatchObject(merged)
  expect(await catalog.feed('genre', 'rock', 'IN')).toMatchObject(merged)
})

test('a later import changes what it names, and keeps the rest', async () => {
  await catalog.importCsv([
    'id,title,artist,album,genre,storefronts,preview',
    'a,Harbor,Mira Vale,Tides,Pop,IN,https://media.example/a.mp3',
  ])
  await catalog.importCsv(['id,title,artist,album,genre', 'a,Harbour,Mira Vale,,Rock'])
  expect(await catalog.feed()).toMatchObject([{ title: 'Harbour', album: 'Tides', previewUrl: undefined }])
  expect(await catalog.feed('genre', 'pop')).toEqual([])
  expect(await catalog.client.search('harbor', 'AU')).toEqual([])

  await catalog.importCsv(['id,title,artist,storefronts', 'a,Harbour,Mira Vale,'])
  expect(await catalog.feed('genre', 'rock')).toMatchObject([{ previewUrl: 'https://media.example/a.mp3' }])
})

describe('a chart', () => {
  const chartOf = (...ranks) => ['id,title,artist,chart_rank', ...ranks.map(([id, rank]) => `${id},Song,Kai,${rank}`)]

  test("runs by rank, with ties in the file's order and each song at its best", async () => {
    const lines = chartOf(['ten', 10], ['z', 2], ['unranked', ''], ['best', 30], ['a', 2], ['best', 1])
    const result = await catalog.importCsv(lines, { chart: 'au' })
    expect(result).toMatchObject({ songs: 5, charts: [{ id: 'au', songs: 4 }] })
    expect(idsOf(await catalog.feed('chart', 'au'))).toEqual(['best', 'z', 'a', 'ten'])
  })

  test('replaces the one of its id, and no other', async () => {
    await catalog.importCsv(chartOf(['a', 1], ['b', 2]), { chart: 'au' })
    await catalog.importCsv(chartOf(['a', 1]), { chart: 'in' })
    await catalog.importCsv(chartOf(['c', 2], ['b', 1]), { chart: 'au' })
    expect(idsOf(await catalog.feed('chart', 'au'))).toEqual(['b', 'c'])
    expect(idsOf(await catalog.feed('chart', 'in'))).toEqual(['a'])
  })

  test('needs ranks', async () => {
    await expect(catalog.importCsv(['title,artist', 'Song,Kai'], { chart: 'au' }))
      .rejects.toThrow('--chart needs the column chart_rank')
    await expect(catalog.importCsv(chartOf(['a', '']), { chart: 'au' })).rejects.toThrow('no row has a chart_rank')
  })
})

describe('all or nothing', () => {
  test('bad rows after thousands of good ones are named, and the catalog stays as it was', async () => {
    await catalog.load([row('s0', { ranks: { au: 1 } })])
    const before = await catalog.feed()
    const goodLines = range(0, 5000).map(index => `s${index},Changed,Kai,1`)
    const lines = ['id,title,artist,chart_rank', ...goodLines, 'x,Song,,1', 'y,,Kai,1']
    await expect(catalog.importCsv(lines, { chart: 'au' }))
      .rejects.toThrow(new Error('line 5002: artist is missing\nline 5003: title is missing'))
    expect(await catalog.feed()).toEqual(before)
    expect(await catalog.feed('chart', 'au')).toMatchObject(before)
  })

  test('faults past the hundredth are counted', async () => {
    await expect(catalog.importCsv(['title,artist', ...range(0, 130).map(() => 'Song,')]))
      .rejects.toThrow(/line 101: artist is missing\nand 30 more$/)
    expect(await isCatalogEmpty(catalog.settings)).toBe(true)
  })

  test('listeners get the old catalog while an import runs', async () => {
    await catalog.load([row('old')])
    let during
    await importCatalog(catalog.settings, async function * () {
      yield row('new')
      during = await catalog.feed()
    })
    expect(idsOf(during)).toEqual(['old'])
    expect(idsOf(await catalog.feed())).toEqual(['old', 'new'])
  })

  test('imports that start together all arrive', async () => {
    await Promise.all(['a', 'b', 'c'].map(id => catalog.load([row(id), row('shared')])))
    expect(idsOf(await catalog.feed()).sort()).toEqual(['a', 'b', 'c', 'shared'])
    expect(await isCatalogEmpty(catalog.settings)).toBe(false)
  })
})
