import { expect, openApp, test } from './support'
import { openSheet, sheet } from './support/playlists'

const field = page => sheet(page).getByRole('textbox', { name: 'New playlist' })

test.beforeEach(async ({ page }) => {
  await openApp(page, { subscriber: true })
  await openSheet(page)
})

test('Escape asks before it throws away what was typed', async ({ page }) => {
  const question = page.getByRole('dialog', { name: 'Discard what you typed?' })
  await field(page).fill('Road Trip')

  await page.keyboard.press('Escape')
  await question.getByRole('button', { name: 'Cancel' }).click()
  await expect(field(page)).toHaveValue('Road Trip')

  await page.keyboard.press('Escape')
  await question.getByRole('button', { name: 'Discard' }).click()
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible()
  await expect(page.getByRole('dialog')).toHaveCount(0)
})

test('a sheet stays in view when the keyboard leaves less room than it needs', async ({ page }) => {
  // Hovering waits until the sheet is at rest.
  await sheet(page).getByTestId('playlist-row').last().hover()

  for (const height of [330, 844]) {
    await page.setViewportSize({ width: 390, height })
    await expect(field(page)).toBeInViewport({ ratio: 1 })
  }
  await expect(sheet(page).getByTestId('playlist-row').last()).toBeInViewport({ ratio: 1 })
})
