import { mp3 } from '../support/audioFiles'
import {
  address, expect, expectAccessible, goBack, openSettings, openTab, passOnboarding, screen, swipe, test, topCard,
} from './support'
import { button, openNowPlaying } from './support/deck'

const TOUCH_TARGET = 44

function smallControls (page) {
  const controls = page.getByRole('button')
    .or(page.getByRole('tab'))
    .or(page.getByRole('slider'))
    .or(page.locator('input:visible'))
  const describeSmall = (elements, least) => elements
    .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < least)
    .map(control => `${control.ariaLabel ?? control.innerText}: ${control.offsetWidth}x${control.offsetHeight}`)
  return controls.evaluateAll(describeSmall, TOUCH_TARGET)
}

for (const [width, height] of [[320, 568], [844, 390], [1180, 820]]) {
  test(`at ${width}x${height}, every screen passes axe and every control fits a thumb`, async ({ page }) => {
    const dialog = page.getByRole('dialog')
    const firstRow = screen(page).getByTestId('song-row').first()
    const check = (name, shown) => test.step(name, async () => {
      await expect(shown).toBeVisible()
      await expectAccessible(page)
      expect.soft(await smallControls(page), name).toEqual([])
    })
    async function checkAndClose (name) {
      await check(name, dialog.or(page.getByRole('alertdialog')))
      await page.keyboard.press('Escape')
      await expect(screen(page)).toBeVisible()
    }

    await page.setViewportSize({ width, height })
    await page.emulateMedia({ reducedMotion: 'reduce' })
    await page.goto(address({ subscriber: true, owned: ['offline_library'] }))
    await check('Onboarding', button(page, 'Allow'))
    await passOnboarding(page, 'Allow')

    await swipe(page, 'like')
    await check('Discover', topCard(page))
    await button(topCard(page), 'Add to Playlist').click()
    await checkAndClose('Add to Playlist')
    await openNowPlaying(page)
    await checkAndClose('Now Playing')

    await button(page, 'Search').click()
    await screen(page).locator('input').fill('night')
    await check('Search', firstRow)
    await firstRow.getByRole('button', { name: /^More/ }).click()
    await check('Menu', dialog)
    await dialog.getByRole('button', { name: /^Hide/ }).click()
    await goBack(page)

    await openTab(page, 'Liked & Recent')
    await check('Liked', firstRow)
    await button(page, 'Recent').click()
    await check('Recent', firstRow)

    await openTab(page, 'Playlists')
    await check('Playlists', button(page, 'New playlist'))
    await button(page, 'New playlist').click()
    await checkAndClose('Prompt')
    await button(page, 'Songs').click()
    await check('Songs', firstRow)
    await button(page, 'Playlists').click()
    await page.getByRole('button', { name: /^Late Night Drive/ }).click()
    await check('Playlist', button(page, 'Play all'))

    await openTab(page, 'Offline Library')
    const chooser = page.waitForEvent('filechooser')
    await button(page, 'Import').first().click()
    const track = { name: 'tram.mp3', mimeType: 'audio/mpeg', buffer: Buffer.from(mp3({ title: 'Night Tram' })) }
    await (await chooser).setFiles(track)
    await check('Offline Library', firstRow)

    await openSettings(page)
    await check('Settings', screen(page))
    await page.getByRole('button', { name: /^Clear skips/ }).click()
    await checkAndClose('Confirm')
    await page.getByRole('button', { name: /^Hidden artists/ }).click()
    await check('Hidden artists', page.getByRole('button', { name: /^Unhide/ }))
  })
}
