import { drag, expect, expectSilence, openApp, test, topCard } from './support'
import { deckButton, expectCard, FIRST_TITLES, openWithClockStopped } from './support/deck'

test('a tap on a card that has only just come to the top does not pause it', async ({ page }) => {
  await openWithClockStopped(page, () => openApp(page))
  await deckButton(page, 'Skip').click()
  await page.clock.runFor(100)
  await expectCard(page, FIRST_TITLES[1])

  await topCard(page).click()
  await page.clock.runFor(1000)
  await expect(deckButton(page, 'Pause')).toBeVisible()

  await topCard(page).click()
  await page.clock.runFor(100)
  await expectSilence(page)
})

test('a drag that begins on such a card goes on, and counts', async ({ page }) => {
  await openWithClockStopped(page, () => openApp(page))
  await deckButton(page, 'Skip').click()
  await page.clock.runFor(100)
  await expectCard(page, FIRST_TITLES[1])

  await drag(topCard(page), { x: 170 }, () => page.clock.runFor(1000))
  await page.clock.runFor(100)
  await expectCard(page, FIRST_TITLES[2])
})
