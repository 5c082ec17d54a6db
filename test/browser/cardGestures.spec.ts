import { drag, expect, expectSilence, expectSong, openApp, sounding, swipe, test, topCard } from './support'
import { button, deckButton, expectCard, FIRST_TITLES, openWithClockStopped } from './support/deck'
import { answerDialog } from './support/rows'
import { expectStoredReactions } from './support/stored'

const [A, B, C] = FIRST_TITLES

/** Lets the song play on for a while, which also brings a held finger to rest. */
async function hear (page, seconds) {
  const position = async () => (await sounding(page))?.position ?? 0
  await expect.poll(position).toBeGreaterThan(0)
  await expect.poll(position).toBeGreaterThan(await position() + seconds)
}

const expectCardAtRest = page => expect(topCard(page)).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)')

/** A touch from the card's middle whose events carry their own times, so that its speed is exact on any machine. */
async function touch (page, { distance, speed, ending = 'pointerup' }) {
  await expectCardAtRest(page)
  await topCard(page).getByTestId('song-title').evaluate((target, { distance, speed, ending }) => {
    const send = (type, share) => {
      const place = { clientX: innerWidth / 2 + distance * share, clientY: innerHeight / 2 }
      const event = new PointerEvent(type, { bubbles: true, pointerId: 1, pointerType: 'touch', buttons: 1, ...place })
      const timeStamp = { value: Math.abs(distance) * share / speed * 1000 }
      target.dispatchEvent(Object.defineProperty(event, 'timeStamp', timeStamp))
    }
    send('pointerdown', 0)
    for (let step = 1; step <= 10; step++) send('pointermove', step / 10)
    send(ending, 1)
  }, { distance, speed, ending })
}

test('a drag of 29% springs back, and one of 31% counts', async ({ page }) => {
  await openApp(page, { subscriber: true })
  const dragBy = share => drag(topCard(page), { x: 390 * share }, () => hear(page, 0.3))

  for (const share of [0.29, -0.29]) {
    await dragBy(share)
    await expectCardAtRest(page)
    await expectCard(page, A, 'full')
  }
  await dragBy(0.31)
  await expectCard(page, B, 'full')
  await dragBy(-0.31)
  await expectCard(page, C, 'full')
  await expectStoredReactions(page, { likes: 1, skips: 1 })
})

test('a short fling counts at 801 and not at 799, and a cancelled drag never does', async ({ page }) => {
  await openApp(page)
  await touch(page, { distance: 60, speed: 799 })
  await touch(page, { distance: 150, speed: 2000, ending: 'pointercancel' })
  await touch(page, { distance: -60, speed: 801 })

  await expectCard(page, B)
  await expectStoredReactions(page, { likes: 0, skips: 1 })
})

test('turning the device mid-drag measures the drag against the new width', async ({ page }) => {
  await openApp(page)
  await drag(topCard(page), { x: 150 }, async () => {
    await page.setViewportSize({ width: 844, height: 390 })
    await expect(topCard(page).getByTestId('like-overlay')).not.toHaveCSS('opacity', '1')
    await hear(page, 0.3)
  })
  await expectCardAtRest(page)
  await expectCard(page, A)
})

test('a tap pauses and another plays on, and so does the button', async ({ page }) => {
  await openApp(page)
  await expectCard(page, A)

  await topCard(page).click()
  await expectSilence(page)
  await expect(page.getByTestId('card-paused')).toBeVisible()
  await deckButton(page, 'Play').click()
  await expectSong(page, A)

  await deckButton(page, 'Pause').click()
  await expectSilence(page)
  await topCard(page).click()
  await expectCard(page, A)
})

test('"+", a long press and the menu each open their sheet and never pause', async ({ page }) => {
  const sheet = page.getByRole('dialog', { name: 'Add to Playlist' })
  await openApp(page, { subscriber: true })
  await expectSong(page, A, 'full')

  await button(topCard(page), 'Add to Playlist').click()
  await expect(sheet).toBeVisible()
  await answerDialog(page, 'Close')
  await hear(page, 0.3)

  await drag(topCard(page), {}, () => expect(sheet).toBeVisible())
  await answerDialog(page, 'Close')
  await hear(page, 0.3)

  await button(topCard(page), `More options for ${A}`).click()
  await expect(button(page.getByRole('dialog', { name: A }), 'Hide artist')).toBeVisible()
  await hear(page, 0.3)
})

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true })

  test('a finger swipes, and lifting it after a long press presses nothing in the sheet', async ({ page, context }) => {
    await openApp(page, { subscriber: true })
    await expectSong(page, A, 'full')
    const device = await context.newCDPSession(page)
    const finger = (type, x?) =>
      device.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y: 200 }] : [] })

    const moves = [['touchStart', 195], ['touchMove', 260], ['touchMove', 345], ['touchEnd']]
    await Promise.all(moves.map(move => finger(...move)))
    await expectCard(page, B, 'full')

    await finger('touchStart', 195)
    await expect(button(page.getByRole('dialog'), 'Close')).toBeInViewport()
    await finger('touchEnd')

    await hear(page, 1)
    await expect(button(page.getByRole('dialog'), 'Close')).toBeInViewport()
  })
})

test("Like in the card's menu is a swipe", async ({ page }) => {
  await openApp(page)
  await button(topCard(page), `More options for ${A}`).click()
  await answerDialog(page, 'Like')
  await expect(deckButton(page, 'Undo')).toBeEnabled()
  await expectCard(page, B)
})

test('after a button the next card is on top at once, while the old one flies off under its X', async ({ page }) => {
  await openWithClockStopped(page, () => openApp(page))

  await deckButton(page, 'Skip').click()
  await expect(topCard(page).getByTestId('song-title')).toHaveText(B)
  await page.clock.runFor(100)
  await expect(page.getByTestId('deck').getByTestId('song-title').last()).toHaveText(A)
  await expect(page.getByTestId('skip-overlay').last()).toHaveCSS('opacity', '1')

  await page.clock.resume()
  await expect(page.getByText(A, { exact: true })).toHaveCount(0)
})

test('a button pressed mid-drag is the only action of that touch', async ({ page }) => {
  await openApp(page)
  await drag(topCard(page), { x: 40 }, () => deckButton(page, 'Skip').press('Enter'))

  await expectCard(page, B)
  await expect(page.getByText(A, { exact: true })).toHaveCount(0)
  await expectStoredReactions(page, { likes: 0, skips: 1 })
})

test('swipes with no pause between them all count, and the song heard is the card seen', async ({ page }) => {
  await openApp(page)
  await expectCard(page, A)

  for (let count = 0; count < 20; count++) {
    await page.mouse.move(195, 350)
    await page.mouse.down()
    await page.mouse.move(count % 2 === 0 ? 345 : 45, 350, { steps: 2 })
    await page.mouse.up()
  }

  await expectStoredReactions(page, { likes: 10, skips: 10 })
  await expectCard(page, FIRST_TITLES[20])
})

test('React commits nothing during a drag, though the song plays on', async ({ page }) => {
  await page.addInitScript(() => {
    window.commits = 0
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => window.commits++,
      onCommitFiberUnmount () {},
    }
  })
  const commits = () => page.evaluate(() => window.commits)
  await openApp(page, { subscriber: true, owned: ['remove_ads'] })
  await hear(page, 2)
  await page.waitForLoadState('networkidle')
  await topCard(page).hover()
  const before = await commits()
  expect(before).toBeGreaterThan(0)

  await drag(topCard(page), { x: 150, y: 30 }, async () => {
    await hear(page, 1.5)
    expect(await commits()).toBe(before)
  })
})

test('under reduced motion a card neither tilts nor flies, and swiping works', async ({ page, allowConsole }) => {
  allowConsole(/Reduced motion setting is enabled/)
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await openApp(page)
  await drag(topCard(page), { x: 150 }, () =>
    expect(topCard(page)).toHaveCSS('transform', /^matrix\(1, 0, 0, 1, 1[45]\d/))
  expect(await swipe(page, 'skip')).toBe(B)
  await expectCard(page, C)
})
