import { expect, openApp, openTab, screen, test } from './support'
import { rowTitles } from './support/rows'
import { restoreLikes } from './support/transfer'

const TITLES = ['Sunday', 'Sundae', 'Sundown', 'Sunlight', 'Summer', 'Static', 'Night', 'Tram', 'Orbit', 'Glow']

test('a list survives typing that interrupts its drawing', async ({ page, context }) => {
  await openApp(page)
  const likes = Array.from({ length: 60 }, (_, index) => ({ title: `${TITLES[index % 10]} ${index}`, artist: 'Vale' }))
  await restoreLikes(page, likes)
  await openTab(page, 'Liked & Recent')
  const field = screen(page).getByRole('searchbox')
  await field.focus()
  const devTools = await context.newCDPSession(page)
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 3 })

  for (const delay of [5, 10, 20, 30, 50, 5, 10, 20, 30, 50]) {
    await page.keyboard.type('sunday', { delay })
    for (let left = 'sunday'.length; left > 0; left--) await page.keyboard.press('Backspace', { delay })
  }

  await expect(page.getByText('This screen hit a problem')).toHaveCount(0, { timeout: 1000 })
  await field.fill('sunday 50')
  await expect(rowTitles(page)).toHaveText(['Sunday 50'])
})

test('a phone on its side shows a whole like beside the offline banner, above an ad', async ({ page, context }) => {
  await openApp(page)
  await restoreLikes(page, [{ title: 'Nullarbor', genre: 'Indie' }, { title: 'Night Tram', genre: 'Pop' }])
  await openTab(page, 'Liked & Recent')
  await page.setViewportSize({ width: 667, height: 375 })
  await context.setOffline(true)

  await expect(screen(page).getByText("You're offline")).toBeVisible()
  await expect(screen(page).getByTestId('song-row').first()).toBeInViewport({ ratio: 1 })
})
