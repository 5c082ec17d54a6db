import {
  expect, expectSilence, expectSong, expectSound, openApp, openSettings, openTab, screen, swipe, test, topCard,
  topTitle,
} from './support'
import { button, expectCard, FIRST_TITLES } from './support/deck'
import { rowTitles } from './support/rows'

const miniButton = (page, name) => button(screen(page).getByTestId('mini-player'), name)

test("a preview that stalls doesn't hold up the next card", async ({ page }) => {
  const stalled = []
  await page.route('**/media/previews/**', route =>
    route.request().resourceType() === 'media' && stalled.length === 0 ? stalled.push(route) : route.fallback())
  await openApp(page)
  await expect.poll(() => stalled).toHaveLength(1)
  await expectSilence(page)

  await swipe(page, 'skip')

  await expectSong(page, await topTitle(page))
})

test('a browser that refuses to autoplay shows a paused card, which a tap plays', async ({ page }) => {
  await openApp(page)
  await expectSound(page)
  // Chromium takes each of Playwright's probes for a gesture, so it has to be made to refuse.
  await page.addInitScript(() => {
    HTMLAudioElement.prototype.play = () => Promise.reject(new DOMException('No gesture yet', 'NotAllowedError'))
    addEventListener('pointerdown', () => delete HTMLAudioElement.prototype.play, true)
  })
  await page.reload()
  await expect(miniButton(page, 'Play')).toBeVisible()

  await topCard(page).click()

  await expectSong(page, await topTitle(page))
  await expect(miniButton(page, 'Pause')).toBeVisible()
})

test("the button follows the browser's own media keys", async ({ page }) => {
  const press = key => page.evaluate(key => window.playedMedia.forEach(media => media[key]()), key)
  await openApp(page)
  await expectSound(page)

  await press('pause')
  await expect(miniButton(page, 'Play')).toBeVisible()

  await press('play')
  await expect(miniButton(page, 'Pause')).toBeVisible()
})

test('in a tunnel, cards and likes play with their covers after a relaunch, until the cache is cleared', async ({
  page, allowConsole,
}) => {
  allowConsole(/net::ERR_FAILED/)
  const countCached = () => page.evaluate(async () => (await (await caches.open('media')).keys()).length)
  await openApp(page)
  for (let liked = 0; liked < 3; liked++) await swipe(page, 'like')
  await expect.poll(countCached, { timeout: 60_000 }).toBe(2 * (3 + 16))

  await page.route(/\/(media|music)\//, route => route.abort())
  await page.reload()
  await expectCard(page, FIRST_TITLES[3])
  for (const title of FIRST_TITLES.slice(4, 8)) {
    await swipe(page, 'skip')
    await expectCard(page, title)
  }
  await expect.poll(() => topCard(page).locator('img').first().evaluate(image => image.naturalWidth)).toBeGreaterThan(0)

  await openTab(page, 'Liked & Recent')
  await rowTitles(page).last().click()
  await expectSong(page, FIRST_TITLES[0])
  await expect(screen(page).getByTestId('offline-banner')).toBeVisible()

  await openSettings(page)
  await expect(page.getByTestId('cache-size')).toHaveText(/^\d\d(\.\d)? MB$/)
  await button(page, /^Clear cache/).click()
  await expect(page.getByTestId('cache-size')).toHaveText('0 B')
  await expectSong(page, FIRST_TITLES[0])
})
