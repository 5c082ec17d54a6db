import { address, expect, expectAccessible, openApp, passOnboarding, test, topCard } from './support'
import { button, openNowPlaying } from './support/deck'
import { relaunchWithCards } from './support/stored'

const WORDY = {
  title: 'बारिश की रात में तुम्हारा इंतज़ार (Live at the Old Wool Store with the Southern Lights Chamber Orchestra)',
  artist: '별빛 소녀단, ਜਸ ਵਿਰਕ & The Extraordinarily Long-Winded Brass Ensemble',
  genre: 'Contemporary Regional Indian Film Music',
}

/** The buttons that are smaller than a thumb, lie outside the area, or can't be pressed in their middle. */
const faultyButtons = (scope, area) => scope.getByRole('button', { disabled: false }).evaluateAll(
  (buttons, { top, bottom }) => buttons.filter(element => {
    const box = element.getBoundingClientRect()
    const isInside = box.left >= 0 && box.right <= innerWidth && box.top >= top && box.bottom <= bottom
    const isUncovered = element.contains(document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2))
    return !isInside || !isUncovered || Math.round(Math.min(box.width, box.height)) < 44
  }).map(element => element.ariaLabel ?? element.textContent),
  area,
)

/** Pairs of a card's words, hint and corner buttons that lie over each other. */
const overlapsIn = card => card.evaluate(element => {
  const parts = [...element.querySelectorAll('[data-testid^=card-], [data-testid^=song-], button[aria-label] > *')]
    .filter(part => !part.querySelector('[data-testid]'))
    .map(part => ({ name: part.dataset.testid ?? part.parentElement.ariaLabel, box: part.getBoundingClientRect() }))
  const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom
  return parts.flatMap((a, index) =>
    parts.slice(0, index).filter(b => overlap(a.box, b.box)).map(b => [a.name, b.name]))
})

for (const [width, height] of [[320, 568], [390, 844], [844, 390], [820, 1180], [1180, 820]]) {
  test(`at ${width} x ${height}, with the banner and long names, all is in view and accessible`, async ({ page }) => {
    const whole = { top: 0, bottom: height }
    await page.setViewportSize({ width, height })
    await page.goto(address())
    await expect(button(page, 'Not now')).toBeInViewport({ ratio: 1 })
    await passOnboarding(page)
    await relaunchWithCards(page, WORDY)

    for (const id of ['song-title', 'song-genre']) {
      await expect(topCard(page).getByTestId(id)).toBeInViewport({ ratio: 0.99 })
    }
    const segments = await button(page, 'Charts').boundingBox()
    const banner = await page.getByTestId('ad-banner').boundingBox()
    await expect.poll(() => faultyButtons(page.getByTestId('deck'), { top: segments.y, bottom: banner.y })).toEqual([])
    const cover = await topCard(page).locator('img').boundingBox()
    expect(cover.width).toBeCloseTo(cover.height)
    await button(page.getByTestId('mini-player'), 'Pause').click()
    await expectAccessible(page)

    const panel = await openNowPlaying(page)
    await expect(panel.getByRole('heading', { name: WORDY.title })).toBeInViewport({ ratio: 0.99 })
    await expect.poll(() => faultyButtons(panel, whole)).toEqual([])
    await expectAccessible(page)
  })
}

test("with the offline banner and an ad, nothing on For You's card overlaps on a small phone", async ({ page }) => {
  await openApp(page)
  await button(page, 'For You').click()
  await expect(topCard(page).getByTestId('card-reason')).toBeVisible()
  await page.route(/\/(music|media)\//, route => route.abort('internetdisconnected'))
  await button(page, 'Australia').click()
  await expect(page.getByTestId('offline-banner')).toBeVisible()
  await button(page, 'For You').click()

  for (const [width, height] of [[667, 375], [320, 568], [844, 390], [568, 320]]) {
    await page.setViewportSize({ width, height })
    // Hovering waits until the card has stopped moving.
    await topCard(page).hover()
    const { y: bottom } = await page.getByTestId('ad-banner').boundingBox()
    await expect.poll(() => faultyButtons(page.getByTestId('deck'), { top: 0, bottom })).toEqual([])
    expect(await overlapsIn(topCard(page)), `at ${width} x ${height}`).toEqual([])
  }
})

test('the header and the tabs keep to the safe area, and the screen between them adds no gap', async ({ page }) => {
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } })
  await openApp(page)
  const header = await button(page, 'Settings').boundingBox()
  const tab = await page.getByRole('tab', { name: 'Discover' }).boundingBox()
  const segment = await button(page, 'Charts').boundingBox()

  expect(header.y).toBeGreaterThanOrEqual(47)
  expect(tab.y + tab.height).toBe(page.viewportSize().height - 34)
  expect(segment.y - header.y - header.height).toBeLessThan(10)
})
