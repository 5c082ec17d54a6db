import { buildCatalog } from '../../dev/catalog'
import { expect, expectAccessible, expectSong, goBack, openApp, openTab, screen, test } from './support'
import { rowOf, rowTitles } from './support/rows'

const SEARCHES = /\/music\/search/

const titleIn = script => buildCatalog().find(({ title }) => new RegExp(`\\p{Script=${script}}`, 'u').test(title)).title
const [HINDI, PUNJABI, KOREAN] = ['Devanagari', 'Gurmukhi', 'Hangul'].map(titleIn)

const field = page => screen(page).getByRole('searchbox')
const termOf = request => new URL(request.url()).searchParams.get('term')

async function openSearch (page) {
  await openApp(page)
  await screen(page).getByRole('button', { name: 'Search' }).click()
  await expect(field(page)).toBeFocused()
}

test('results in any script play and can be liked', async ({ page }) => {
  await openSearch(page)
  for (const title of [KOREAN, PUNJABI, HINDI]) {
    await field(page).fill(title)
    await expect(rowOf(page, title).first()).toBeVisible()
  }
  const row = rowOf(page, HINDI).first()

  await row.click()
  await expectSong(page, HINDI)
  await row.getByRole('button', { name: 'Like', exact: true }).click()
  await expect(row.getByRole('button', { name: 'Unlike' })).toBeVisible()
  await expectAccessible(page)

  await goBack(page)
  await openTab(page, 'Liked & Recent')
  await expect(rowTitles(page)).toHaveText([HINDI])
})

test('typing makes one request once it pauses, and an empty field makes none', async ({ page }) => {
  await page.clock.install()
  await openSearch(page)
  const terms = []
  page.on('request', request => SEARCHES.test(request.url()) && terms.push(termOf(request)))
  await page.clock.pauseAt(Date.now() + 10_000)

  await field(page).fill('  ')
  await page.clock.runFor(1000)
  await field(page).pressSequentially('zzzqqq ')
  await page.clock.resume()

  await expect(screen(page).getByText('No results')).toBeVisible()
  expect(terms).toEqual(['zzzqqq'])

  await screen(page).getByRole('button', { name: 'Clear search' }).click()
  await expect(screen(page).getByText('Find any song')).toBeVisible()
})

test('a late answer never replaces a newer one', async ({ page }) => {
  await openSearch(page)
  const held = new Promise(resolve => page.route(SEARCHES, resolve, { times: 1 }))
  await field(page).fill(KOREAN)
  const route = await held
  await expect(screen(page).getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible()

  await field(page).fill(HINDI)
  await expect(rowOf(page, HINDI).first()).toBeVisible()
  await Promise.all([page.waitForEvent('requestfinished', request => termOf(request) === KOREAN), route.continue()])

  await rowOf(page, HINDI).first().click()
  await expectSong(page, HINDI)
  await expect(rowOf(page, KOREAN)).toHaveCount(0)
})

test('a failure, and a wait of 15 s, each offer Retry', async ({ page, allowConsole }) => {
  allowConsole(/status of 500/)
  await page.clock.install()
  await openSearch(page)
  const retry = screen(page).getByRole('button', { name: 'Retry' })
  await page.route(SEARCHES, route => route.fulfill({ status: 500 }), { times: 1 })
  await field(page).fill(HINDI)
  await expect(screen(page).getByRole('alert')).toContainText("Couldn't search")

  await page.route(SEARCHES, () => {})
  await Promise.all([page.waitForRequest(SEARCHES), retry.click()])
  await page.clock.fastForward(15_000)
  await expect(screen(page).getByRole('alert')).toContainText('took too long')

  await page.unroute(SEARCHES)
  await retry.click()
  await expect(rowOf(page, HINDI).first()).toBeVisible()
})

test('offline, a search waits for the connection and then runs by itself', async ({ page, context }) => {
  await openSearch(page)
  await context.setOffline(true)
  await field(page).fill(HINDI)
  await expect(screen(page).getByRole('alert')).toContainText('Search needs a connection')
  await expect(screen(page).getByTestId('offline-banner')).toBeVisible()

  await context.setOffline(false)

  await expect(rowOf(page, HINDI).first()).toBeVisible()
})
