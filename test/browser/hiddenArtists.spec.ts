import { backupText } from '../support/backups'
import { expect, openApp, openSettings, test, topCard, topTitle } from './support'
import { button, screenButton } from './support/deck'
import { answerDialog } from './support/rows'
import { relaunchWithCards } from './support/stored'
import { restoreFile } from './support/transfer'

test('Hide artist asks who is meant, and its toast offers Undo clear of the deck', async ({ page }) => {
  await openApp(page)
  const title = await topTitle(page)
  await relaunchWithCards(page, { id: 'duet', artist: 'Mara Quill & Otis Vane', artists: undefined })

  await button(topCard(page), `More options for ${title}`).click()
  await button(page, 'Hide artist').click()
  await expect(page.getByRole('dialog', { name: 'Hide which artist?' })).toBeVisible()
  await answerDialog(page, 'Otis Vane')

  const toast = page.getByTestId('toast').filter({ hasText: "Otis Vane won't appear in your feeds" })
  const [toastBox, deckBox] = await Promise.all([toast.boundingBox(), page.getByTestId('deck').boundingBox()])
  expect(toastBox.y + toastBox.height).toBeLessThanOrEqual(deckBox.y)
  expect(await topTitle(page)).not.toBe(title)

  await button(toast, 'Undo').click()
  await expect(topCard(page).getByTestId('song-title')).toHaveText(title)
})

test('a double tap on Unhide unhides one artist', async ({ page }) => {
  await page.clock.install()
  await openApp(page)
  await openSettings(page)
  await restoreFile(page, backupText({ hiddenArtists: ['Ada', 'Bo', 'Cy'] }))
  await screenButton(page, 'Hidden artists 3 artists').click()
  await screenButton(page, 'Unhide Ada').hover()

  await page.clock.pauseAt(Date.now() + 60_000)
  for (let taps = 0; taps < 2; taps++) {
    await page.mouse.down()
    await page.mouse.up()
    await page.clock.runFor(100)
    await expect(screenButton(page, 'Unhide Ada')).toBeHidden()
  }
  await page.clock.runFor(1000)

  await screenButton(page, 'Unhide Cy').click()
  await expect(screenButton(page, /^Unhide ./)).toHaveAccessibleName('Unhide Bo')
})
