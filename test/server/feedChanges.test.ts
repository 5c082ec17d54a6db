import fc from 'fast-check'
import { range } from '@/utils/lists'
import { runSql } from '../support/database'
import { daysFromNow, feedOf, idsOf, passDays, row, setUpCatalog } from './support/catalog'

const catalog = setUpCatalog()

/** Keeps a copy of what it has read of a feed, by applying each answer as the protocol says. */
function readerOf (kind, query) {
  const songs = new Map()
  let offset = ''
  async function read (size) {
    const page = await catalog.client.fetchFeed(feedOf(kind, query), offset, size)
    offset = page.nextOffset
    if (page.isRestart) songs.clear()
    page.leftIds.forEach(id => songs.delete(id))
    page.changed.forEach(song => songs.set(song.id, song))
    expect(page.songs.filter(song => songs.has(song.id))).toEqual([])
    page.songs.forEach(song => songs.set(song.id, song))
    return { ...page, songs: idsOf(page.songs), changed: idsOf(page.changed) }
  }
  return { kind, query, songs, read }
}

const NO_NEWS = { changed: [], leftIds: [], removedIds: [], isRestart: false }
const dated = count => range(0, count).map(age => row(`s${age}`, { releaseDate: daysFromNow(-age) }))

test('one answer tells what has joined, changed and gone above the offset, and reads on from it', async () => {
  await catalog.load(dated(10))
  const { read } = readerOf('fresh', 'all')
  await read(5)
  expect(await read(0)).toMatchObject({ ...NO_NEWS, songs: [], hasMore: true })

  await catalog.load([row('backdated', { releaseDate: daysFromNow(-2) }), row('end')])
  await catalog.load([row('s3', { title: 'Corrected' })])
  await catalog.remove(['s1', 's6'])
  const page = await read(5)
  expect(page).toMatchObject({ changed: ['backdated', 's3'], leftIds: ['s1'], songs: ['s5', 's7', 's8', 's9', 'end'] })
  expect(page.removedIds.sort()).toEqual(['s1', 's6'])
  expect(await read(5)).toMatchObject({ ...NO_NEWS, songs: [], hasMore: false })
})

test('a replaced chart gives its new entries and ranks, and takes back what fell or dropped out', async () => {
  const chart = ids => catalog.load(ids.map((id, index) => row(id, { ranks: { au: index + 1 } })))
  await chart(['a', 'b', 'c', 'd'])
  const { read, songs } = readerOf('chart', 'au')
  await read(3)
  await chart(['a', 'new', 'd', 'e', 'b'])
  expect(await read(25)).toMatchObject({ changed: ['new'], leftIds: ['b', 'c'], removedIds: [] })
  expect([...songs.values()].map(song => `${song.chartRank} ${song.id}`)).toEqual(['1 a', '2 new', '3 d', '4 e', '5 b'])
})

test('a song dated in the future is in no answer, and arrives on its day with no import', async () => {
  await catalog.load(dated(2))
  const { read } = readerOf('fresh', 'all')
  await read(25)
  await catalog.load([row('soon', { artist: 'Kai', releaseDate: daysFromNow(2), ranks: { au: 1 } })])
  const elsewhere = async () => [
    await catalog.feed('chart', 'au'),
    await catalog.client.search('kai', 'AU'),
    await catalog.client.fetchSongs(['soon'], 'AU'),
    (await catalog.client.fetchArtist('Kai', 'AU')).songs,
  ].flatMap(idsOf)

  passDays(1)
  expect(await read(25)).toMatchObject({ ...NO_NEWS, songs: [] })
  expect(await elsewhere()).toEqual([])
  passDays(1)
  expect(await read(25)).toMatchObject({ changed: ['soon'] })
  expect(await elsewhere()).toEqual(['soon', 'soon', 'soon', 'soon'])
})

test('listeners who have read as far hold the same offset, and an import that alters nothing keeps it', async () => {
  await catalog.load(dated(10))
  const early = readerOf('fresh', 'all')
  await early.read(2)
  await catalog.load([row('late')])
  const { nextOffset } = await early.read(3)
  await catalog.load(dated(10))
  expect(await readerOf('fresh', 'all').read(5)).toMatchObject({ nextOffset })
})

describe('a reader starts from the top again', () => {
  test('after more changes than an answer lists, and still hears of removals', async () => {
    await catalog.load([row('old'), row('gone')])
    const { read } = readerOf('fresh', 'all')
    await read(25)
    await catalog.load(dated(200))
    await catalog.remove(['gone'])
    expect(await read(1)).toMatchObject({ isRestart: true, songs: ['s0'], removedIds: ['gone'] })
  })

  test.each(['25', '1.g3s.1', 'zzzzzzzzzzz.zzzz.zzzzzzzzzzz'])('with the foreign offset %s', async offset => {
    await catalog.load([row('a')])
    const page = await catalog.client.fetchFeed(feedOf('fresh', 'all'), offset)
    expect(page).toMatchObject({ isRestart: true, songs: [{ id: 'a' }] })
  })

  test('after a month away, since older history is deleted', async () => {
    await catalog.load(dated(2))
    const [away, regular] = [readerOf('fresh', 'all'), readerOf('fresh', 'all')]
    await away.read(25)
    await catalog.remove(['s0'])
    await regular.read(25)
    passDays(31)
    await catalog.load([row('late')])
    expect(await runSql(catalog.env.DATABASE_URL, 'select from retired_entries')).toEqual([])
    expect(await away.read(25)).toMatchObject({ isRestart: true, songs: ['s1', 'late'] })
    expect(await regular.read(25)).toMatchObject({ isRestart: false, songs: ['late'] })
  })
})

test('whatever happens to the catalog, a reader ends with an exact copy of each feed', async () => {
  const id = fc.integer({ min: 0, max: 11 }).map(String)
  const details = fc.record({
    id,
    age: fc.constantFrom(-3, -1, 0, 2, 26, 400),
    popularity: fc.integer({ min: 0, max: 100 }),
    genres: fc.subarray(['Rock', 'Jazz']),
  })
  const step = fc.oneof(
    fc.record({ load: fc.array(details, { minLength: 1, maxLength: 6 }) }),
    fc.record({ chart: fc.uniqueArray(id, { minLength: 1, maxLength: 6 }) }),
    fc.record({ remove: id }),
    fc.record({ days: fc.constantFrom(1, 2, 27) }),
    { weight: 3, arbitrary: fc.record({ size: fc.constantFrom(0, 1, 2, 5) }) },
  )

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 25 }), async steps => {
    await catalog.empty()
    await catalog.load(range(0, 12).map(index => row(`${index}`)))
    const readers = [readerOf('fresh', 'all'), readerOf('genre', 'rock'), readerOf('chart', 'au')]
    for (const { load, chart, remove, days, size } of steps) {
      const rows = load?.map(({ id, age, ...fields }) => row(id, { ...fields, releaseDate: daysFromNow(-age) }))
      if (rows) await catalog.load(rows, { restoresRemoved: true })
      else if (chart) await catalog.load(chart.map((id, index) => row(id, { ranks: { au: index + 1 } })))
      else if (remove) await catalog.remove([remove])
      else if (days) passDays(days)
      else await Promise.all(readers.map(({ read }) => read(size)))
    }
    for (const { kind, query, songs, read } of readers) {
      expect(await read(25)).toMatchObject({ hasMore: false })
      expect(songs).toEqual(new Map((await catalog.feed(kind, query)).map(song => [song.id, song])))
    }
  }), { seed: 1, numRuns: 12, endOnFailure: true })
})
