import { range } from '@/utils/lists'
import { ANSWERS } from '../../server/contract/responses'
import { feedOf, idsOf, row, setUpCatalog } from './support/catalog'
import { until } from './support/until'

const catalog = setUpCatalog()
const PAGE = '/v2/feeds/fresh/all?storefront=AU'
const COUNTED_PAGE = '/v1/feeds/fresh/all?storefront=AU'
const LISTS = [
  PAGE,
  COUNTED_PAGE,
  '/v1/artist?storefront=AU&name=Mira+Vale',
  '/v1/search?storefront=AU&term=mira',
  '/v1/songs?storefront=AU&id=a',
]

describe('caching', () => {
  test.each(LISTS)('%s has one ETag on every instance, until its songs change', async path => {
    await catalog.load([row('a')])
    const { headers } = await catalog.get(path)
    expect(headers.get('cache-control')).toBe(path === PAGE ? 'public, max-age=0, s-maxage=60' : 'public, max-age=60')
    expect([...headers.keys()].filter(name => /cookie|ratelimit/.test(name))).toEqual([])

    const other = await catalog.serve()
    const condition = { 'if-none-match': headers.get('etag') }
    expect((await other.get(path, condition)).status).toBe(304)
    await catalog.load([row('a', { album: 'Tides' })])
    expect((await other.get(path, condition)).status).toBe(200)
  })

  const readIds = async ({ client }, storefront, size) =>
    idsOf((await client.fetchFeed(feedOf('fresh', 'all', storefront), '', size)).songs)

  test('an instance keeps a feed page for each address', async () => {
    const server = await catalog.serve({ FEED_CACHE_SECONDS: '300' })
    await catalog.load([row('a')])
    await readIds(server, 'AU')
    await catalog.load([row('b')])
    expect(await readIds(server, 'AU')).toEqual(['a'])
    expect(await readIds(server, 'AU', 100)).toEqual(['a', 'b'])
    expect(await readIds(server, 'IN')).toEqual(['a', 'b'])
  })

  test('an import shows once the kept page has expired', async () => {
    const server = await catalog.serve({ FEED_CACHE_SECONDS: '1' })
    await readIds(server, 'AU')
    await catalog.load([row('a')])
    await until(async () => expect(await readIds(server, 'AU')).toEqual(['a']))
  })

  test.each(['/v2/feeds?storefront=AU', PAGE])("%s may come from a shared cache, but not the phone's", async path => {
    const { headers } = await catalog.get(path)
    expect(headers.get('cache-control')).toBe('public, max-age=0, s-maxage=60')
  })
})

test.each(['br', 'gzip', 'identity'])('a list comes as %s to a caller who accepts that', async encoding => {
  await catalog.load(range(0, 25).map(index => row(`s${index}`)))
  for (const path of [PAGE, '/v1/search?storefront=AU&term=mira']) {
    const response = await catalog.get(path, { 'accept-encoding': encoding })
    expect(response.headers.get('content-encoding') ?? 'identity').toBe(encoding)
    expect((await response.json()).songs).toHaveLength(25)
    const etag = response.headers.get('etag')
    const again = await catalog.get(path, { 'accept-encoding': encoding, 'if-none-match': etag })
    expect(again.status).toBe(304)
  }
})

test.each([PAGE, '/v1/media/none.jpg', '/nowhere'])('%s has the security headers', async path => {
  expect(Object.fromEntries((await catalog.get(path)).headers)).toMatchObject({
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
  })
})

test.each([
  ['/v1/feeds/fresh/all', 'storefront'],
  ['/v1/feeds/fresh/all?storefront=AUS', 'storefront'],
  ['/v1/feeds/radio/all?storefront=AU', 'kind'],
  ['/v1/feeds/fresh/polka?storefront=AU', 'No such feed'],
  ['/v1/feeds/fresh/tag:%00?storefront=AU', 'No such feed'],
  [`/v1/feeds/chart/${'a'.repeat(61)}?storefront=AU`, 'No such feed'],
  ...['-1', '1.5', 'x', '100000001'].map(offset => [`${COUNTED_PAGE}&offset=${offset}`, 'offset']),
  [`${PAGE}&offset=${'a'.repeat(101)}`, 'offset'],
  [`${PAGE}&size=201`, 'size'],
  ...['', '%00', 'a'.repeat(501)].map(name => [`/v1/artist?storefront=AU&name=${name}`, 'name']),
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
    const callers = ['192.0.2.1', '192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2']
    expect(await statuses(server, PAGE, callers)).toEqual([200, 200, 429, 200])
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
  await catalog.load([row('a', {
    artists: ['Mira Vale'],
    album: 'Tides',
    genres: ['Pop'],
    releaseDate: '2024',
    popularity: 50,
    isrc: 'AUABC2400001',
    durationMs: 1,
    similarArtists: ['Kai'],
    link: 'https://music.example/a',
    preview: 'p',
    artwork: 'a',
    thumbnail: 't',
  })])
  const { paths } = await (await catalog.get('/openapi.json')).json()
  expect(Object.keys(paths)).toEqual([
    '/v2/feeds', '/v2/feeds/{kind}/{query}', '/v1/feeds/{kind}/{query}',
    '/v1/artist', '/v1/search', '/v1/songs', '/v1/media/{name}', '/health',
  ])

  const { schema } = paths['/v1/search'].get.responses[200].content['application/json']
  const described = Object.keys(schema.properties.songs.items.properties).filter(field => field !== 'chartRank')
  for (const path of LISTS) {
    const body = await (await catalog.get(path)).json()
    expect(ANSWERS.songs.parse(body).songs).toEqual(body.songs)
    expect(Object.keys(body.songs[0])).toEqual(described)
  }
})
