import { range } from '@/utils/lists'
import { songListSchema } from '../../server/contract/responses'
import { feedOf, idsOf, row, setUpCatalog } from './support/catalog'
import { until } from './support/until'

const catalog = setUpCatalog()
const PAGE = '/v1/feeds/fresh/all?storefront=AU'
const LISTS = [PAGE, '/v1/search?storefront=AU&term=mira', '/v1/songs?storefront=AU&id=a']

describe('caching', () => {
  test.each(LISTS)('%s has one ETag on every instance, until its songs change', async path => {
    await catalog.load([row('a')])
    const { headers } = await catalog.get(path)
    expect(headers.get('cache-control')).toBe('public, max-age=60')
    expect([...headers.keys()].filter(name => /cookie|ratelimit|vary/.test(name))).toEqual([])

    const other = await catalog.serve()
    const condition = { 'if-none-match': headers.get('etag') }
    expect((await other.get(path, condition)).status).toBe(304)
    await catalog.load([row('a', { album: 'Tides' })])
    expect((await other.get(path, condition)).status).toBe(200)
  })

  test('an instance keeps a feed page for each region and offset', async () => {
    const { client } = await catalog.serve({ FEED_CACHE_SECONDS: '300' })
    await catalog.load([row('a')])
    await client.fetchFeed(feedOf('fresh', 'all'), 0)
    await catalog.load([row('b')])
    expect(idsOf(await client.fetchFeed(feedOf('fresh', 'all'), 0))).toEqual(['a'])
    expect(idsOf(await client.fetchFeed(feedOf('fresh', 'all'), 1))).toEqual(['b'])
    expect(idsOf(await client.fetchFeed(feedOf('fresh', 'all', 'IN'), 0))).toEqual(['a', 'b'])
  })

  test('an import shows once the kept page has expired', async () => {
    const { client } = await catalog.serve({ FEED_CACHE_SECONDS: '1' })
    const readPage = () => client.fetchFeed(feedOf('fresh', 'all'), 0)
    await readPage()
    await catalog.load([row('a')])
    await until(async () => expect(idsOf(await readPage())).toEqual(['a']))
  })
})

test.each([
  ['/v1/feeds/fresh/all', 'storefront'],
  ['/v1/feeds/fresh/all?storefront=AUS', 'storefront'],
  ['/v1/feeds/radio/all?storefront=AU', 'kind'],
  ['/v1/feeds/genre/polka?storefront=AU', 'No such feed'],
  ['/v1/feeds/fresh/tag:%00?storefront=AU', 'No such feed'],
  [`/v1/feeds/chart/${'a'.repeat(61)}?storefront=AU`, 'No such feed'],
  ...['-1', '1.5', 'x', '100000001'].map(offset => [`${PAGE}&offset=${offset}`, 'offset']),
  ...['', '%00', 'a'.repeat(201)].map(term => [`/v1/search?storefront=AU&term=${term}`, 'term']),
  ...['', '&id=%00', `&id=${'a'.repeat(201)}`, '&id=a'.repeat(26)].map(ids => [`/v1/songs?storefront=AU${ids}`, 'id']),
])('a parameter out of bounds is named, and the answer is not cached (%#)', async (path, cause) => {
  const response = await catalog.get(path)
  expect([response.status, response.headers.get('cache-control')]).toEqual([400, 'no-store'])
  expect((await response.json()).message).toContain(cause)
})

describe('the rate limit', () => {
  async function statuses (server, path, callers) {
    const seen = []
    for (const caller of callers) seen.push((await server.get(path, { 'x-forwarded-for': caller })).status)
    return seen
  }

  test('counts each address that a trusted proxy reports, whatever the caller adds to the header', async () => {
    const server = await catalog.serve({ RATE_LIMIT_PER_MINUTE: '2' })
    expect(await statuses(server, PAGE, ['192.0.2.1', '192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2'])).toEqual([200, 200, 429, 200])
  })

  test("ignores the header from a proxy that isn't trusted", async () => {
    const server = await catalog.serve({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: '198.51.100.0/24' })
    expect(await statuses(server, PAGE, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429])
  })

  test('says when to come back, and leaves media and health open', async () => {
    const server = await catalog.serve({ RATE_LIMIT_PER_MINUTE: '1' })
    await server.get(PAGE)
    const { status, headers } = await server.get(PAGE)
    expect([status, headers.get('cache-control')]).toEqual([429, 'no-store'])
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0)
    expect((await server.get('/health')).status).toBe(200)
    expect((await server.get('/v1/media/none.mp3')).status).toBe(404)
  })

  test('by default lets 100 listeners on one address ask for 12 pages each in a minute', async () => {
    const server = await catalog.serve({ FEED_CACHE_SECONDS: '60' })
    expect(new Set(await statuses(server, PAGE, range(0, 1200).map(() => '192.0.2.1')))).toEqual(new Set([200]))
  })
})

test('the OpenAPI document describes every route, and the songs that they send', async () => {
  await catalog.load([row('a', { album: 'Tides', genres: ['Pop'], isrc: 'AUABC2400001', durationMs: 1, similarArtists: ['Kai'], preview: 'p', artwork: 'a' })])
  const { paths } = await (await catalog.get('/openapi.json')).json()
  expect(Object.keys(paths)).toEqual(['/v1/feeds/{kind}/{query}', '/v1/search', '/v1/songs', '/v1/media/{name}', '/health'])

  const described = paths['/v1/search'].get.responses[200].content['application/json'].schema.properties.songs.items.properties
  for (const path of LISTS) {
    const body = await (await catalog.get(path)).json()
    expect(songListSchema.parse(body)).toEqual(body)
    expect(Object.keys(body.songs[0])).toEqual(Object.keys(described))
  }
})
