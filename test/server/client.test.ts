import { once } from 'node:events'
import { createServer } from 'node:http'
import { REQUEST_TIMEOUT_MS } from '@/config/limits'
import { createCatalogClient } from '../../server/client'
import { feedOf } from './support/catalog'

const SONG = { id: 'a', title: 'Harbour', artist: 'Kai', source: 'catalog', storefront: 'AU' }
const PAGE = { changed: [], leftIds: [], removedIds: [], isRestart: false, hasMore: false, nextOffset: 'a.b.d' }
const JSON_TYPE = 'application/json'
let server, base, client, requests

function answerWith (status, type, body) {
  const headers = { 'content-type': type, 'set-cookie': 'id=1' }
  server.on('request', (_request, response) => response.writeHead(status, headers).end(body))
}

const answerWithSongs = songs => answerWith(200, JSON_TYPE, JSON.stringify({ ...PAGE, songs }))
const fetchPage = () => client.fetchFeed(feedOf('fresh', 'genre:pop'), 'a.b.c')
const musicError = kind => ({ name: 'MusicError', kind })

beforeEach(async () => {
  requests = []
  server = createServer(request => requests.push(request)).listen(0, '127.0.0.1')
  await once(server, 'listening')
  base = `http://127.0.0.1:${server.address().port}/music/api`
  client = createCatalogClient(`${base}/`)
})

afterEach(() => {
  jest.restoreAllMocks()
  server.close()
  server.closeAllConnections()
})

test('reports that it is restricted, and refuses the library without a request', async () => {
  const restricted = { status: 'restricted', canPlayCatalog: false, librarySyncOn: false }
  expect([await client.authorize(), await client.readAuth()]).toEqual([restricted, restricted])
  await expect(client.play(SONG)).rejects.toMatchObject(musicError('refused'))
  await expect(client.createPlaylist('Road Trip')).rejects.toMatchObject(musicError('refused'))
  expect(requests).toEqual([])
})

test('a request names the page and nothing about the listener', async () => {
  answerWithSongs([])
  const spy = jest.spyOn(globalThis, 'fetch')
  await fetchPage()
  expect(requests[0].url).toBe('/music/api/v2/feeds/fresh/genre%3Apop?storefront=AU&offset=a.b.c&size=25')
  // Node keeps no cookies, but a phone does unless it is told not to.
  expect(spy.mock.calls[0][1])
    .toEqual({ credentials: 'omit', headers: { accept: JSON_TYPE }, signal: expect.anything() })
})

test("media stays below the API's address unless it has a web address", async () => {
  answerWithSongs([
    { ...SONG, previewUrl: 'v1/media/a.mp3', artworkUrl: 'https://media.example/a.jpg' },
    { ...SONG, previewUrl: 'file:///a.mp3', thumbnailUrl: 'v1/media/a.jpg' },
  ])
  expect((await fetchPage()).songs).toMatchObject([
    { previewUrl: `${base}/v1/media/a.mp3`, artworkUrl: 'https://media.example/a.jpg' },
    { previewUrl: `${base}/file:///a.mp3`, thumbnailUrl: `${base}/v1/media/a.jpg` },
  ])
})

test('a malformed entry is left out, and the good songs are kept', async () => {
  answerWithSongs([{ id: 'no title' }, { ...SONG, artworkUrl: '' }, 7, { ...SONG, source: 'local' }])
  expect(await fetchPage()).toEqual({ ...PAGE, songs: [SONG] })
  expect(await client.search('harbour', 'AU')).toEqual([SONG])
})

test.each([
  ["a captive portal's page", 200, 'text/html', '<h1>Sign in</h1>', 'unreachable'],
  ['a demand to sign in', 511, 'text/html', '', 'unreachable'],
  ['a gateway with nothing behind it', 502, 'text/html', '', 'unreachable'],
  ['the rate limit', 429, JSON_TYPE, '{}', 'failed'],
  ['a fault of the server', 500, JSON_TYPE, '{}', 'failed'],
  ['JSON of another shape', 200, JSON_TYPE, '{"results":[]}', 'failed'],
  ['JSON that is cut off', 200, JSON_TYPE, '{"songs":[', 'unreachable'],
])('%s is not a feed', async (_what, status, type, body, kind) => {
  answerWith(status, type, body)
  await expect(fetchPage()).rejects.toMatchObject(musicError(kind))
})

test('a dropped connection is unreachable', async () => {
  server.on('request', request => request.socket.destroy())
  await expect(fetchPage()).rejects.toMatchObject(musicError('unreachable'))
})

test('a connection that drops in the middle of an answer is unreachable', async () => {
  server.on('request', (request, response) => {
    response.writeHead(200, { 'content-type': JSON_TYPE }).write('{"songs":[', () => request.socket.destroy())
  })
  await expect(fetchPage()).rejects.toMatchObject(musicError('unreachable'))
})

test('an answer that stalls is aborted at the time limit', async () => {
  const timer = new AbortController()
  const timeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timer.signal)
  const outcome = fetchPage().catch(error => error)
  const [, response] = await once(server, 'request')
  response.writeHead(200, { 'content-type': JSON_TYPE }).write('{"songs":[')

  expect(timeout).toHaveBeenCalledWith(REQUEST_TIMEOUT_MS)
  timer.abort()
  await once(response, 'close')
  expect(await outcome).toMatchObject(musicError('timeout'))
})
