import { expect, expectSound, openApp, openTab, screen, test } from './support'
import { watchMedia } from './support/sound'

const FEEDS = ['All New', 'Punjabi', 'K-Pop']
/** Enough for a top-up. */
const CARDS_PER_FEED = 11
const BROWSER_HEADERS = [
  'host', 'connection', 'user-agent', 'referer', 'origin', 'range',
  'cache-control', 'pragma', 'upgrade-insecure-requests',
]

/** Every request of a long use, in which the card at each turn is liked or skipped as `verdictAt` says. */
async function requestsOf (browser, baseURL, verdictAt) {
  const context = await browser.newContext()
  await context.addInitScript(watchMedia)
  const page = await context.newPage()
  const requests = []
  context.on('request', request => requests.push(request))

  const press = name => screen(page).getByRole('button', { name, exact: true }).click()
  async function goThrough (feed) {
    await press(feed)
    for (let turn = 0; turn < CARDS_PER_FEED; turn++) await press(verdictAt(turn))
  }

  await openApp(page, { owned: ['remove_ads'] })
  for (const feed of FEEDS) await goThrough(feed)
  const whileSwiping = requests.map(request => request.url().replace(baseURL, ''))

  await goThrough('For You')
  await page.reload()
  await openTab(page, 'Liked & Recent')
  await Promise.all([page.waitForRequest(/fetchSongs/), press('Play all')])
  await expectSound(page)

  const all = await Promise.all(requests.map(async request => ({
    url: new URL(request.url()),
    method: request.method(),
    headers: await (request.failure() ? request.headers() : request.allHeaders()),
  })))
  const cookies = await context.cookies()
  await context.close()
  return { all, whileSwiping, cookies }
}

test('every request goes to our own server, with no reaction and no identifier', async ({ browser, baseURL }) => {
  test.slow()
  const [liker, skipper] = await Promise.all([
    requestsOf(browser, baseURL, turn => turn % 5 ? 'Like' : 'Skip'),
    requestsOf(browser, baseURL, turn => turn % 5 ? 'Skip' : 'Like'),
  ])
  const requests = [...liker.all, ...skipper.all]
  const distinct = values => [...new Set(values)].sort()

  expect(requests.length).toBeGreaterThan(2 * FEEDS.length * CARDS_PER_FEED)
  expect(distinct(requests.map(({ method, url }) => `${method} ${url.origin}`))).toEqual([`GET ${baseURL}`])
  expect([...liker.cookies, ...skipper.cookies]).toEqual([])

  const calls = requests.map(({ url }) => url).filter(url => url.pathname.startsWith('/music/'))
  expect(distinct(calls.map(url => `${url.pathname} ${[...url.searchParams.keys()]}`)))
    .toEqual(['/music/fetchFeed feed,offset', '/music/fetchSongs ids', '/music/listFeeds '])
  expect(distinct(requests.filter(({ url }) => url.pathname.startsWith('/media/')).map(({ url }) => url.search)))
    .toEqual([''])

  const headerNames = distinct(requests.flatMap(({ headers }) => Object.keys(headers)))
  expect(headerNames.filter(name => !BROWSER_HEADERS.includes(name) && !/^(accept|sec-|if-)/.test(name))).toEqual([])

  // Two installs with opposite tastes ask the service for exactly the same things.
  const serviceCalls = ({ whileSwiping }) => whileSwiping.filter(path => path.startsWith('/music/'))
  expect(serviceCalls(liker)).toEqual(serviceCalls(skipper))
})
