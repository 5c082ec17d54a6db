import {
  expect, expectAccessible, expectSong, openApp, openTab, screen, setForeground, setSwitches,
  sounding, test, topCard, topTitle,
} from './support'
import { openPlaylist, playlistRow } from './support/playlists'

const actions = page => screen(page).getByRole('button', { name: /^(Connect|Open system settings)$/ })

for (const { state, switches, answer, title, buttons } of [
  {
    state: 'who was never asked',
    switches: {},
    answer: 'Not now',
    title: 'Connect your music service',
    buttons: ['Connect'],
  },
  {
    state: 'who denied access',
    switches: { auth: 'denied' },
    answer: 'Allow',
    title: 'Music access is turned off',
    buttons: ['Open system settings'],
  },
  {
    state: 'with no subscription',
    switches: {},
    answer: 'Allow',
    title: 'A subscription is needed',
    buttons: ['Connect'],
  },
  {
    state: 'whose access is restricted',
    switches: { auth: 'restricted' },
    answer: 'Allow',
    title: "Full playback isn't available",
    buttons: [],
  },
] as const) {
  test(`a listener ${state} hears previews, and Playlists says why`, async ({ page }) => {
    await openApp(page, switches, answer)
    await expect(topCard(page).getByText('Preview', { exact: true })).toBeVisible()

    await openTab(page, 'Playlists')

    await expect(screen(page).getByText(title)).toBeVisible()
    await expect(actions(page)).toHaveText(buttons)
    await expectAccessible(page)
  })
}

test('Connect brings a subscriber their playlists', async ({ page }) => {
  await openApp(page, { subscriber: true }, 'Not now')
  await openTab(page, 'Playlists')

  await actions(page).click()

  await expect(playlistRow(screen(page), 'Slow Sunday')).toBeVisible()
})

test('Connect says so when there is still no subscription', async ({ page }) => {
  await openApp(page, {}, 'Allow')
  await openTab(page, 'Playlists')

  await actions(page).click()

  await expect(screen(page).getByText('reports no active subscription')).toBeVisible()
})

test('a subscriber hears the full song, which is far longer than the preview that a lapse leaves', async ({ page }) => {
  await openApp(page, { subscriber: true })
  const title = await topTitle(page)
  await expectSong(page, title, 'full')
  await expect(topCard(page).getByText('Full', { exact: true })).toBeVisible()
  await expect(page.getByTestId('mini-player')).toContainText('Full')
  const full = await sounding(page)

  await setForeground(page, false)
  await setSwitches(page, { subscriber: false })
  await setForeground(page, true)

  await expectSong(page, title, 'preview')
  await expect(topCard(page).getByText('Preview', { exact: true })).toBeVisible()
  await expect.poll(async () => (await sounding(page))?.duration).toBeLessThan(full.duration / 2)
})

test('a lapse takes an open playlist away with one notice, and a renewal brings it back', async ({ page }) => {
  await openApp(page, { subscriber: true })
  await openPlaylist(page, 'Slow Sunday')
  const playAll = screen(page).getByRole('button', { name: 'Play all' })
  await expect(playAll).toBeEnabled()
  const toasts = await page.evaluateHandle(() => {
    const seen = new Set<Element>()
    new MutationObserver(() => document.querySelectorAll('[data-testid=toast]').forEach(toast => seen.add(toast)))
      .observe(document, { subtree: true, childList: true })
    return seen
  })

  await playAll.click()
  await setForeground(page, false)
  await setSwitches(page, { subscriber: false })
  await setForeground(page, true)

  await expect(screen(page).getByText('A subscription is needed')).toBeVisible()
  await expect(screen(page).getByTestId('song-row')).toHaveCount(0)
  await expect(page.getByTestId('mini-player')).toContainText('Preview')
  await setForeground(page, false)
  await setForeground(page, true)

  await setSwitches(page, { subscriber: true })
  await setForeground(page, false)
  await setForeground(page, true)
  await expect(playAll).toBeEnabled()
  const messages = await toasts.evaluate(seen => [...seen].map(toast => toast.textContent))
  expect(messages).toEqual([expect.stringContaining('previews')])
})
