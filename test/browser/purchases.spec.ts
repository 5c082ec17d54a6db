import {
  expect, expectAccessible, goBack, openApp, openSettings, openTab, passOnboarding, pressDevControl, screen,
  setSwitches, test,
} from './support'
import { screenButton } from './support/deck'

const expectUnlocked = page => expect(screen(page).getByText('Import MP3, WAV or M4A files')).toBeVisible()

async function buyLibrary (page, purchase) {
  await openApp(page, { purchase })
  await openTab(page, 'Offline Library')
  await screenButton(page, 'Buy · $4.99').click()
}

test('Acceptance 11: Reinstall after buying both items', async ({ page }) => {
  await buyLibrary(page, 'purchased')
  await expectUnlocked(page)
  await openSettings(page)
  await screenButton(page, /Remove Ads/).click()
  await expect(screen(page).getByText('Purchased')).toBeVisible()
  await goBack(page)

  await pressDevControl(page, 'Reinstall')
  await passOnboarding(page)
  await expect(page.getByTestId('ad-banner')).toBeVisible()
  await openTab(page, 'Offline Library')
  await screenButton(page, 'Restore').click()

  await expect(screen(page).getByText('Restored Offline Library and Remove Ads')).toBeVisible()
  await expectUnlocked(page)
  await openTab(page, 'Discover')
  await expect(page.getByTestId('ad-banner')).toBeHidden()
})

test('a cancelled purchase changes nothing, and leaves nothing to restore', async ({ page }) => {
  await buyLibrary(page, 'cancelled')
  await screenButton(page, 'Restore').click()
  await expect(screen(page).getByText('No purchases to restore')).toBeVisible()
  await expect(screenButton(page, 'Buy · $4.99')).toBeVisible()
})

test('a failed purchase offers Retry', async ({ page }) => {
  await buyLibrary(page, 'failed')
  await expect(screen(page).getByText("The purchase didn't go through")).toBeVisible()
  await expectAccessible(page)

  await setSwitches(page, { purchase: 'purchased' })
  await screenButton(page, 'Retry').click()
  await expectUnlocked(page)
})

test('a pending purchase awaits approval, and unlocks once it is given', async ({ page }) => {
  await buyLibrary(page, 'pending')
  await expect(screen(page).getByText('Awaiting approval')).toBeVisible()

  await pressDevControl(page, 'Approve pending purchase')
  await openTab(page, 'Offline Library')
  await expectUnlocked(page)
})
