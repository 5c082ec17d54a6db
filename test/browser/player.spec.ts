import { expect, expectSilence, expectSong, expectSound, openApp, screen, swipe, test, topCard, topTitle } from './support'

const miniButton = (page, name) => screen(page).getByTestId('mini-player').getByRole('button', { name, exact: true })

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
