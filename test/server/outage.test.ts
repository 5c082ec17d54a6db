import { range } from '@/utils/lists'
import { importCatalog } from '../../server/import'
import { createTestDatabase } from '../support/database'
import { feedOf, idsOf, row, setUpCatalog } from './support/catalog'
import { startDatabaseProxy } from './support/databaseProxy'
import { until } from './support/until'

const PATHS = [
  '/health',
  '/v2/feeds?storefront=IN',
  '/v2/feeds/fresh/all?storefront=IN',
  '/v1/artist?storefront=AU&name=Kai',
  '/v1/search?storefront=AU&term=mira',
  '/v1/songs?storefront=AU&id=a',
]
let proxy

afterEach(() => proxy?.close())
const catalog = setUpCatalog()

/** More requests at once than the server has connections. */
const rush = (server, paths = PATHS) =>
  Promise.all(range(0, 24).map(index => server.get(paths[index % paths.length])))
const readFeed = server => server.client.fetchFeed(feedOf('fresh', 'all'), '')
const statusesOf = responses => [...new Set(responses.map(response => response.status))]

test.each([
  ['stops', 'goDown'],
  ['falls silent', 'goSilent'],
])('when PostgreSQL %s the server answers 503, and it recovers by itself', async (_how, fail) => {
  await catalog.load([row('a')])
  proxy = await startDatabaseProxy(catalog.env.DATABASE_URL)
  const server = await catalog.serve({ DATABASE_URL: proxy.url, FEED_CACHE_SECONDS: '300' })
  expect(statusesOf(await rush(server, ['/health']))).toEqual([200])

  proxy[fail]()
  const [responses, failure] = await Promise.all([rush(server), readFeed(server).catch(error => error)])
  expect(statusesOf(responses)).toEqual([503])
  expect(Object.fromEntries(responses[1].headers)).toMatchObject({ 'cache-control': 'no-store', 'retry-after': '5' })
  // The answer came while the app was still waiting, and shows that the phone is online.
  expect(failure.kind).toBe('failed')

  proxy.comeBack()
  await until(async () => expect(statusesOf(await rush(server))).toEqual([200]))
  expect(idsOf((await readFeed(server)).songs)).toEqual(['a'])
})

test('a server that starts before PostgreSQL migrates once it is there', async () => {
  const database = await createTestDatabase()
  try {
    proxy = await startDatabaseProxy(database.url)
    proxy.goDown()
    const server = await catalog.serve({ DATABASE_URL: proxy.url })
    expect(statusesOf(await rush(server))).toEqual([503])
    proxy.comeBack()
    expect(statusesOf(await rush(server))).toEqual([200])
  } finally {
    await database.drop()
  }
})

test("a server whose database doesn't exist says so and doesn't start", async () => {
  const database = await createTestDatabase()
  await database.drop()
  await expect(catalog.serve({ DATABASE_URL: database.url })).rejects.toThrow('does not exist')
})

test('an import that loses PostgreSQL halfway changes nothing', async () => {
  await catalog.load([row('old')])
  proxy = await startDatabaseProxy(catalog.env.DATABASE_URL)
  await expect(importCatalog({ ...catalog.settings, databaseUrl: proxy.url }, function * () {
    for (const index of range(0, 8000)) {
      if (index === 4000) proxy.goDown()
      yield row(`s${index}`)
    }
  })).rejects.toThrow(/connection|ECONNRESET|EPIPE/i)
  expect(idsOf(await catalog.feed())).toEqual(['old'])
})
