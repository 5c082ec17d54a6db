import {
  address, expect, expectAccessible, expectSong, goBack, openApp, openSettings, openTab, screen, swipe, test, topTitle,
} from './support'

const TABS = ['Discover', 'Liked & Recent', 'Playlists', 'Offline Library'] as const

const title = page => screen(page).getByRole('heading').first()
const openNowPlaying = page => page.getByTestId('mini-player').getByRole('button', { name: /^Now Playing/ }).click()

test('every tab has its title, the gear and one mini player, and only Discover has Search', async ({ page }) => {
  await openApp(page)
  await expect(page.getByRole('tab')).toContainText([...TABS])

  for (const tab of TABS) {
    await openTab(page, tab)
    await expect(title(page)).toHaveText(tab)
    await expect(page.getByRole('button', { name: 'Settings', exact: true })).toHaveCount(1)
    await expect(page.getByRole('button', { name: 'Search', exact: true })).toHaveCount(tab === 'Discover' ? 1 : 0)
    await expect(page.getByTestId('mini-player')).toBeVisible()
  }
})

test('no tab label is cut short on the smallest phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openApp(page)
  await page.evaluate(() => document.fonts.ready)

  for (const tab of TABS) {
    expect(await page.getByRole('tab').getByText(tab).evaluate(label => label.scrollWidth - label.clientWidth)).toBe(0)
  }
})

test('a page stays on its tab until Back, Escape or a second press of the tab closes it', async ({ page }) => {
  await openApp(page)

  for (const leave of [() => goBack(page), () => page.keyboard.press('Escape'), () => openTab(page, 'Discover')]) {
    await openSettings(page)
    await expect(page.getByTestId('mini-player')).toBeVisible()
    await openTab(page, 'Playlists')
    await expect(title(page)).toHaveText('Playlists')
    await openTab(page, 'Discover')
    await expect(title(page)).toHaveText('Settings')

    await leave()
    await expect(title(page)).toHaveText('Discover')
  }

  await page.keyboard.press('Escape')
  await swipe(page, 'skip')
})

test('two taps on the gear open one page', async ({ page }) => {
  await openApp(page)
  await page.getByRole('button', { name: 'Settings' }).evaluate((gear: HTMLElement) => {
    gear.click()
    gear.click()
  })

  await goBack(page)
  await expect(title(page)).toHaveText('Discover')
})

test('a sheet blocks what it covers, and Escape closes sheets from the top and returns the focus', async ({ page }) => {
  await openApp(page)
  await openNowPlaying(page)
  await page.getByRole('button', { name: 'Sleep timer' }).click()
  await expect(page.getByRole('dialog')).toHaveAccessibleName('Sleep timer')
  await expect(page.getByRole('tab')).toHaveCount(0)

  await page.keyboard.press('Escape')
  await expect(page.getByRole('dialog')).toHaveAccessibleName('Now Playing')
  await expect(page.getByRole('button', { name: 'Sleep timer' })).toBeFocused()

  await page.keyboard.press('Escape')
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await expect(page.getByRole('tab')).toHaveCount(TABS.length)
})

test('a toast shows once, on Now Playing while that fills the window', async ({ page }) => {
  await openApp(page)
  await openNowPlaying(page)
  await page.getByRole('button', { name: /^More options/ }).click()
  await page.getByRole('button', { name: 'Hide artist' }).click()

  // A role is found only on the screen in front, and a test id anywhere.
  await Promise.all([
    expect(page.getByRole('status').getByTestId('toast')).toContainText("won't appear in your feeds"),
    expect(page.getByTestId('toast')).toHaveCount(1),
    expect(page.getByRole('dialog')).toHaveAccessibleName('Now Playing'),
  ])
})

test('the app plays where Chromium reports offline because the machine has only loopback', async ({ page }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }))
  await openApp(page)

  await swipe(page, 'like')
  await expectSong(page, await topTitle(page))
  await expect(page.getByText("You're offline")).toHaveCount(0)
})

test('a boot that cannot read storage says so, and Retry starts the app', async ({ page }) => {
  await page.addInitScript(() => {
    const { transaction } = IDBDatabase.prototype
    IDBDatabase.prototype.transaction = () => { throw new DOMException('The disk is busy', 'UnknownError') }
    addEventListener('mended', () => { IDBDatabase.prototype.transaction = transaction })
  })
  await page.goto(address())
  await expect(page.getByRole('alert')).toContainText("Riffdeck couldn't start")
  await expectAccessible(page)

  await page.evaluate(() => dispatchEvent(new Event('mended')))
  await page.getByRole('button', { name: 'Retry' }).click()
  await expect(page.getByRole('button', { name: 'Not now' })).toBeVisible()
})
