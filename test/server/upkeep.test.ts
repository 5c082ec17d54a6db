import { range } from '@/utils/lists'
import { runSql } from '../support/database'
import { idsOf, row, setUpCatalog } from './support/catalog'

const catalog = setUpCatalog()
const preview = 'https://media.example/a.mp3'

describe('a removed song', () => {
  const rows = ['a', 'b'].map((id, index) => row(id, { genres: ['Jazz'], ranks: { au: index + 1 }, preview }))
  const everyAnswer = async () => [
    await catalog.feed(),
    await catalog.feed('genre', 'jazz'),
    await catalog.feed('chart', 'au'),
    await catalog.client.search('mira', 'AU'),
    await catalog.client.fetchSongs(['a', 'b'], 'AU'),
  ].map(songs => idsOf(songs).join())

  test('leaves every answer, and comes back only when an import is asked to restore it', async () => {
    await catalog.load(rows)
    expect(await catalog.remove(['a', 'a'])).toMatchObject({ removed: 1, total: 1 })
    expect(await catalog.remove(['a'])).toMatchObject({ removed: 0, total: 1 })
    expect(await catalog.load(rows)).toMatchObject({ added: 0, skipped: 1, total: 1 })
    expect(new Set(await everyAnswer())).toEqual(new Set(['b']))

    expect(await catalog.load(rows, { restoresRemoved: true })).toMatchObject({ added: 1, skipped: 0, total: 2 })
    expect(new Set(await everyAnswer())).toEqual(new Set(['a,b']))
  })

  test("doesn't come back under another id, through a chart or a retagged file", async () => {
    await catalog.load([row('a', { audioHash: 'sound', preview })])
    await catalog.remove(['a'])
    await catalog.importCsv(['title,artist,chart_rank', 'Song a,Mira Vale,1'], { chart: 'au' })
    await catalog.load([row('retagged', { isIdDerived: true, audioHash: 'sound', preview })])
    expect(await catalog.feed()).toEqual([])
  })

  test('stays if it is named together with an unknown id', async () => {
    await catalog.load(rows)
    await expect(catalog.remove(['a', 'x'])).rejects.toThrow('No song has the id "x".')
    expect(new Set(await everyAnswer())).toEqual(new Set(['a,b']))
  })
})

describe('a correction', () => {
  test('replaces genres and tags', async () => {
    await catalog.load([row('a', { genres: ['Jazz'], tags: ['australian'] })])
    expect(await catalog.load([row('a', { genres: ['Country'], tags: [] })])).toMatchObject({ updated: 1 })
    expect((await catalog.client.listFeeds('AU')).map(feed => feed.label)).toEqual(['All New', 'Country'])
  })

  test('of the australian flag leaves the other tags', async () => {
    await catalog.load([row('a', { tags: ['calm'], isAustralian: true }), row('b', { tags: ['calm'] })])
    await catalog.load([row('a', { isAustralian: false }), row('b', { isAustralian: true })])
    expect(idsOf(await catalog.feed('fresh', 'tag:australian'))).toEqual(['b'])
    expect(idsOf(await catalog.feed('fresh', 'tag:calm'))).toEqual(['a', 'b'])
  })

  test('of the credit or the artwork drops the old list of artists or thumbnail', async () => {
    await catalog.load([row('a', { artists: ['Mira Vale'], artwork: 'old', thumbnail: 'small' })])
    await catalog.load([row('a', { artist: 'Kai', artwork: 'new' })])
    const [{ artists, thumbnailUrl }] = await catalog.feed()
    expect([artists, thumbnailUrl]).toEqual([undefined, undefined])
  })
})

describe('a row with no id of its own', () => {
  const file = (id, fields) => row(id, { isIdDerived: true, audioHash: 'sound', preview, ...fields })

  test('is the stored song with the same audio, unless another row is that song', async () => {
    await catalog.load([file('first', { title: 'Harbor Lihgts' })])
    await catalog.load([file('retagged', { title: 'Harbour Lights' })])
    expect(await catalog.feed()).toMatchObject([{ id: 'first', title: 'Harbour Lights' }])

    await catalog.load([file('copy'), file('first')])
    expect(idsOf(await catalog.feed())).toEqual(['first', 'copy'])
  })

  test('is a new song if its audio is a clip that several songs share', async () => {
    await catalog.load([file('a'), file('b')])
    await catalog.load([file('c')])
    await catalog.load([file('retagged', { title: 'Song b', artist: 'Kai' })])
    expect(await catalog.feed()).toMatchObject([{ title: 'Song a' }, { id: 'b', artist: 'Kai' }, { title: 'Song c' }])
  })

  test("in a chart finds the song however it is written, and leaves the song's names alone", async () => {
    await catalog.load([
      row('silent', { title: 'Café Nights', artist: 'Kai & Juno' }),
      row('a', { title: 'Café Nights (feat. Ola)', artist: 'Kai & Juno', album: 'Tides', preview }),
      row('live', { title: 'Tide (Live)', artist: 'Kai', preview }),
    ])
    const lines = ['title,artist,chart_rank', 'CAFE NIGHTS,"Juno, Kai",1', 'Tide,Kai,2']
    expect(await catalog.importCsv(lines, { chart: 'au' })).toMatchObject({ known: 1, added: 1 })
    expect(await catalog.feed('chart', 'au')).toMatchObject([
      { id: 'a', title: 'Café Nights (feat. Ola)', artist: 'Kai & Juno', album: 'Tides', previewUrl: preview },
      { title: 'Tide', previewUrl: undefined },
    ])
    expect(await catalog.importCsv(lines, { chart: 'au' })).toMatchObject({ added: 0, updated: 0 })
  })

  test('adds to the same recording, unless its album or regions show another edition', async () => {
    await catalog.load([row('a', { title: 'Tide', album: 'Tides', storefronts: ['IN'], preview })])
    expect(await catalog.importCsv(['title,artist,genre', 'Tide,Mira Vale,Folk'])).toMatchObject({ added: 0 })
    expect(await catalog.feed()).toMatchObject([{ id: 'a', genre: 'Folk' }])
    const editions = ['title,artist,album,storefronts', 'Tide,Mira Vale,Hits,IN', 'Tide,Mira Vale,Tides,AU']
    expect(await catalog.importCsv(editions)).toMatchObject({ added: 2 })
  })
})

test('a dry run counts what the import would do, and changes nothing', async () => {
  await catalog.load([row('a'), row('b')])
  const before = await catalog.feed()
  const rows = [row('a', { album: 'Tides' }), row('b'), row('c', { ranks: { au: 1 } })]
  const counts = await catalog.load(rows, { isDryRun: true })
  expect(await catalog.feed()).toEqual(before)
  expect(counts).toMatchObject({ added: 1, known: 2, updated: 1, total: 3 })
  expect(await catalog.load(rows)).toEqual(counts)
})

test('a large first import merges rows that lie far apart, and ends with every index in place', async () => {
  const indexes = () =>
    runSql(catalog.env.DATABASE_URL, "select indexdef from pg_indexes where schemaname = 'public' order by 1")
  const before = await indexes()
  const others = range(0, 20_000).map(index => row(`s${index}`))
  const rows = [row('a', { genres: ['Pop'] }), ...others, row('a', { genres: ['Jazz'] })]
  expect(await catalog.load(rows)).toMatchObject({ rows: 20_002, total: 20_001 })
  expect(idsOf([...await catalog.feed('genre', 'pop'), ...await catalog.feed('genre', 'jazz')])).toEqual(['a', 'a'])
  expect(await indexes()).toEqual(before)
})
