import { version } from '../../package.json'
import {
  expect, expectAccessible, expectSong, goBack, openApp, openSettings, openTab, screen, swipe, test, topCard, topTitle,
} from './support'
import { screenButton } from './support/deck'
import { answerDialog, chooseFromMenu, rowTitles } from './support/rows'

test('Acceptance 12: 50 songs liked', async ({ page }) => {
  test.slow()
  await openApp(page, { owned: ['remove_ads'] })
  for (let liked = 0; liked < 50; liked++) await swipe(page, 'like')
  await openTab(page, 'Liked & Recent')
  await screenButton(page, 'Play all').click()
  await page.getByTestId('mini-player').getByRole('button', { name: 'Pause' }).click()
  await expect(screen(page).getByRole('searchbox')).toHaveAccessibleName('Search 50 liked songs')
  const before = await rowTitles(page).allInnerTexts()
  await screenButton(page, 'Recent').click()
  await expect(rowTitles(page).first()).toBeVisible()

  await openSettings(page)
  await screenButton(page, /^Clear history/).click()
  await answerDialog(page, 'Clear')
  await expect(page.getByTestId('toast')).toHaveText('History cleared')

  await goBack(page)
  await expect(screen(page).getByText('Nothing played yet')).toBeVisible()
  await screenButton(page, 'Liked').click()
  await expect(screen(page).getByRole('searchbox')).toHaveAccessibleName('Search 50 liked songs')
  await expect(rowTitles(page)).toContainText(before.slice(0, 5))
})

test('Clear skips asks first, then brings skipped songs back and keeps likes out', async ({ page }) => {
  await openApp(page)
  await swipe(page, 'like')
  const skipped = await swipe(page, 'skip')
  const third = await topTitle(page)
  // A card that is playing would stay on top.
  await page.getByTestId('mini-player').getByRole('button', { name: 'Pause' }).click()

  for (const [answer, top] of [['Cancel', third], ['Clear', skipped]]) {
    await openSettings(page)
    await screenButton(page, /^Clear skips/).click()
    await answerDialog(page, answer)
    await goBack(page)
    await expect(topCard(page).getByTestId('song-title')).toHaveText(top)
  }
})

test('after "Not now", Connect leads to full songs', async ({ page }) => {
  await openApp(page, { subscriber: true }, 'Not now')
  await openSettings(page)
  await expect(screen(page).getByText('Not connected')).toBeVisible()
  await expect(screen(page).getByText(`Riffdeck ${version}`)).toBeVisible()
  await expectAccessible(page)

  await screenButton(page, 'Connect').click()

  await expect(screen(page).getByText('Active, so songs play in full')).toBeVisible()
  await expect(screenButton(page, 'Connect')).toBeHidden()
  await goBack(page)
  await swipe(page, 'skip')
  await expectSong(page, await topTitle(page), 'full')
})

for (const [name, switches, status, actions] of [
  [
    'after a denial, Settings links to the system settings',
    { auth: 'denied' }, 'Access is turned off', ['Open system settings'],
  ],
  [
    'with no service, Settings shows no button that would do nothing',
    { auth: 'restricted' }, "Full playback isn't available", [],
  ],
]) {
  test(name, async ({ page }) => {
    await openApp(page, switches, 'Allow')
    await openSettings(page)

    await expect(screen(page).getByText(status)).toBeVisible()
    await expect(screenButton(page, /Connect|system settings/)).toHaveText(actions)
  })
}

test('without a subscription, Settings says that one is needed, and a check gives its result', async ({ page }) => {
  await openApp(page, {}, 'Allow')
  await openSettings(page)
  await expect(screen(page).getByText('A subscription is needed')).toBeVisible()
  await expect(screenButton(page, /Connect/)).toHaveCount(0)

  await screenButton(page, /Check subscription/).click()

  await expect(screen(page).getByText('No subscription found')).toBeVisible()
})

test.describe('on a device set to India', () => {
  test.use({ locale: 'en-IN' })

  test('the region is shown by name', async ({ page }) => {
    await openApp(page)
    await openSettings(page)
    await expect(screen(page).getByText('India', { exact: true })).toBeVisible()
  })
})

test("an artist hidden from a song's menu leaves the deck, until Settings brings them back", async ({ page }) => {
  await openApp(page)
  const title = await topTitle(page)
  await page.getByTestId('mini-player').getByRole('button', { name: 'Pause' }).click()
  await screenButton(page, 'Search').click()
  await screen(page).getByRole('searchbox').fill(title)
  await chooseFromMenu(page, title, 'Hide artist')
  await goBack(page)
  await expect(topCard(page).getByTestId('song-title')).not.toHaveText(title)

  await openSettings(page)
  await screenButton(page, 'Hidden artists 1 artist').click()
  await expect(screenButton(page, /^Unhide ./)).toBeVisible()
  await expectAccessible(page)
  await screenButton(page, /^Unhide ./).click()
  await expect(screen(page).getByText('No hidden artists')).toBeVisible()

  await goBack(page)
  // The song has rejoined the far end of the deck, and this starts the feed from its top.
  await screenButton(page, /^Clear skips/).click()
  await answerDialog(page, 'Clear')
  await goBack(page)
  await expect(topCard(page).getByTestId('song-title')).toHaveText(title)
})
