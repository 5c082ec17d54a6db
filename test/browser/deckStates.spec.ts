import { records } from '@/config/records'
import {
  address, expect, expectAccessible, expectSilence, openApp, setForeground, swipe, test, topCard,
} from './support'
import { button, deckButton, expectCard, FIRST_TITLES, openWithClockStopped } from './support/deck'
import { expectStoredReactions, relaunchWith, relaunchWithCards } from './support/stored'

const [A, B, C] = FIRST_TITLES
const FEED_REQUESTS = /\/music\/(fetchFeed|listFeeds)/

async function skipToUnavailableCard (page) {
  await openWithClockStopped(page, async () => {
    await openApp(page)
    await relaunchWithCards(page, {}, { previewUrl: undefined })
  })
  await deckButton(page, 'Skip').click()
  await expect(topCard(page)).toContainText('Not available in your region')
}

test('onboarding explains the gestures and offers both choices', async ({ page }) => {
  await page.goto(address())
  for (const line of ['Swipe right to like', 'Swipe left to skip', 'Tap to play or pause']) {
    await expect(page.getByText(line)).toBeVisible()
  }
  await expect(page.getByRole('button')).toHaveText(['Allow', 'Not now'])
  await expectAccessible(page)
})

test('with no music service to allow, onboarding offers only to start', async ({ page }) => {
  await openApp(page, { auth: 'restricted' })
  await expectCard(page, A)
  await relaunchWith(page, records.preferences, () => ({ isOnboarded: false }))

  await expect(page.getByRole('button')).toHaveText(['Start listening'])
  await button(page, 'Start listening').click()
  await expectCard(page, A)
})

test('skeleton cards stand exactly where the real ones then appear', async ({ page }) => {
  let answer
  const answered = new Promise(resolve => { answer = resolve })
  await page.route(FEED_REQUESTS, route => answered.then(() => route.continue()))
  await openApp(page)

  await expect(page.getByTestId('ad-banner')).toBeVisible()
  await expect(deckButton(page, 'Like')).toBeDisabled()
  const skeleton = page.getByRole('progressbar', { name: 'Loading' })
  await skeleton.hover()
  const place = await skeleton.boundingBox()

  answer()
  await expectCard(page, A)
  expect(await topCard(page).boundingBox()).toEqual(place)
})

test('a feed that fails says so, and Retry loads it', async ({ page, allowConsole }) => {
  allowConsole(/status of 500/)
  // It fails until Retry is pressed, so that the app's own retries can't load it first.
  await page.route(FEED_REQUESTS, async route =>
    await page.evaluate('window.isRetried') ? route.continue() : route.fulfill({ status: 500 }))
  await openApp(page)
  await expect(page.getByRole('alert')).toContainText("Couldn't load this feed")
  await expectAccessible(page)

  await button(page, 'Retry').evaluate(retry => retry.addEventListener('click', () => { window.isRetried = true }))
  await button(page, 'Retry').click()
  await expectCard(page, A)
})

test('an unreachable service shows the banner, with a way to the Offline Library and Retry', async ({ page }) => {
  const banner = page.getByTestId('offline-banner')
  await page.route(FEED_REQUESTS, route => route.abort('internetdisconnected'))
  await openApp(page)
  await expect(page.getByText('New songs need a connection')).toBeVisible()
  await expectAccessible(page)

  await Promise.all([page.waitForRequest(FEED_REQUESTS), button(banner, 'Retry').click()])
  await button(banner, 'Offline Library').click()
  await expect(page.getByRole('tab', { name: 'Offline Library', selected: true })).toBeVisible()
})

test("a preview that won't load says so on its card, and Retry plays it", async ({ page, allowConsole }) => {
  allowConsole(/404|[Ss]haka/)
  await page.route(/\/media\/previews\//, route => route.fulfill({ status: 404 }))
  await openApp(page)
  await expect(topCard(page)).toContainText("Couldn't play")
  await expectAccessible(page)

  await page.unrouteAll()
  await button(topCard(page), 'Retry').click()
  await expectCard(page, A)
})

test('an unavailable song says so, and gives way after 2 s with no skip', async ({ page }) => {
  await skipToUnavailableCard(page)
  await page.clock.runFor(1900)
  await expect(topCard(page).getByTestId('song-title')).toHaveText(B)
  await page.clock.runFor(200)
  await expect(topCard(page).getByTestId('song-title')).toHaveText(C)

  await page.clock.resume()
  await expectCard(page, C)
  await swipe(page, 'like')
  await expectStoredReactions(page, { likes: 1, skips: 1 })
})

test('touching an unavailable card keeps it there', async ({ page }) => {
  await skipToUnavailableCard(page)
  await page.clock.runFor(1000)
  await topCard(page).click()
  await page.clock.runFor(3000)

  await expect(topCard(page).getByTestId('song-title')).toHaveText(B)
  await expectSilence(page)
})

test('a cover that is missing, empty or broken becomes placeholder art', async ({ page, allowConsole }) => {
  allowConsole(/404/)
  await page.route('/gone.jpg', route => route.fulfill({ status: 404 }))
  await openApp(page)
  const broken = new URL('/gone.jpg', page.url()).href
  await relaunchWithCards(page, { artworkUrl: undefined }, { artworkUrl: '' }, { artworkUrl: broken })

  await expect(page.getByTestId('deck').getByTestId('placeholder-art')).toHaveCount(3)
  await expectCard(page, A)
})

test('a cover that failed loads once it can', async ({ page }) => {
  await page.route(/\/media\/covers\//, route => route.abort('internetdisconnected'))
  await openApp(page)
  await expect(topCard(page).getByTestId('placeholder-art')).toBeVisible()

  await page.unrouteAll()
  await expect(page.getByTestId('placeholder-art')).toHaveCount(0)
  await expect(topCard(page).locator('img')).toBeVisible()
})

test('a tap does not land on a card that has only just come, after a tap or by itself', async ({ page }) => {
  await skipToUnavailableCard(page)
  const tapSkip = () => deckButton(page, 'Skip').click({ force: true })
  await page.clock.runFor(100)
  await tapSkip()
  await expect(topCard(page).getByTestId('song-title')).toHaveText(B)

  await page.clock.runFor(2000)
  await expect(topCard(page).getByTestId('song-title')).toHaveText(C)
  await tapSkip()

  await page.clock.resume()
  expect(await swipe(page, 'like')).toBe(C)
  await expectStoredReactions(page, { likes: 1, skips: 1 })
})

test("Like in a card's menu likes that song, though the deck has moved on under it", async ({ page }) => {
  await openApp(page)
  const shortPreview = new URL('/media/previews/pop/1/2.wav', page.url()).href
  let startPreview
  const started = new Promise(resolve => { startPreview = resolve })
  await page.route(shortPreview, route => started.then(() => route.continue()))
  await relaunchWithCards(page, { previewUrl: shortPreview })
  await button(topCard(page), `More options for ${A}`).click()
  await expect(page.getByRole('dialog')).toBeVisible()

  await setForeground(page, false)
  startPreview()
  await expectCard(page, B)
  await setForeground(page, true)
  await button(page.getByRole('dialog'), 'Like').click()
  await expectStoredReactions(page, { likes: 1, skips: 0 })
  await expectCard(page, B)
})

test('a row shows the thumbnail, and a card the whole cover', async ({ page }) => {
  await openApp(page)
  const thumbnailUrl = new URL('/media/covers/999.jpg', page.url()).href
  await relaunchWithCards(page, { thumbnailUrl })

  await expect(page.getByTestId('mini-player').locator('img')).toHaveAttribute('src', thumbnailUrl)
  await expect(topCard(page).locator('img')).not.toHaveAttribute('src', thumbnailUrl)
})
