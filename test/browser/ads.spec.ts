import {
  expect, expectAccessible, expectSilence, expectSound, goBack, openApp, openSettings, openTab, swipe, test,
} from './support'

const TABS_WITH_ADS = ['Discover', 'Liked & Recent', 'Playlists'] as const

test('Acceptance 10: Remove Ads not owned', async ({ page }) => {
  const banner = page.getByTestId('ad-banner')
  const interstitial = page.getByTestId('ad-interstitial')
  await openApp(page)

  for (let swipes = 0; swipes < 25; swipes++) {
    await expect(interstitial).toHaveCount(0)
    await swipe(page, swipes % 2 ? 'like' : 'skip')
  }
  await expect(interstitial).toBeVisible()
  await expectSilence(page)
  await expectAccessible(page)

  await interstitial.getByRole('button', { name: 'Close' }).click()
  await expectSound(page)
  await swipe(page, 'skip')
  await expect(interstitial).toHaveCount(0)

  for (const tab of TABS_WITH_ADS) {
    await openTab(page, tab)
    await expect(banner).toBeVisible()
  }

  await openSettings(page)
  await page.getByRole('button', { name: 'Remove Ads' }).click()
  await expect(page.getByText('Purchased')).toBeVisible()
  await goBack(page)

  for (const tab of TABS_WITH_ADS) {
    await openTab(page, tab)
    expect(await banner.count()).toBe(0)
  }
})

test('the banner lies on the mini player, and stays off the Offline Library and Settings', async ({ page }) => {
  const banner = page.getByTestId('ad-banner')
  await openApp(page)

  const miniPlayer = await page.getByTestId('mini-player').boundingBox()
  const { y, height } = await banner.boundingBox()
  expect(y + height).toBe(miniPlayer.y)

  await openSettings(page)
  await expect(banner).toHaveCount(0)
  await openTab(page, 'Offline Library')
  await expect(banner).toHaveCount(0)
})
