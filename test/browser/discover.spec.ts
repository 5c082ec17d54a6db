import {
  address, drag, expect, expectAccessible, expectSilence, expectSong,
  openApp, openTab, screen, swipe, test, topCard, topTitle,
} from './support'
import { button, deckButton, expectCard, FIRST_SONGS, FIRST_TITLES, openWithClockStopped } from './support/deck'
import { rowTitles } from './support/rows'
import { expectStoredReactions, FIRST_CURSOR, relaunchWith } from './support/stored'

const [A, B, C, D] = FIRST_TITLES

function watchFeedOffsets (page) {
  const offsets = []
  page.on('request', request => {
    const { pathname, searchParams } = new URL(request.url())
    if (pathname === '/music/fetchFeed') offsets.push(searchParams.get('offset'))
  })
  return offsets
}

test('Acceptance 1: Fresh install, music authorization declined', async ({ page }) => {
  await openApp(page, { auth: 'denied' })

  await expectCard(page, A)
  await expect(topCard(page).getByText('Preview', { exact: true })).toBeVisible()
  await expect(topCard(page)).toContainText(FIRST_SONGS[0].artist)
  await expect(topCard(page).getByTestId('song-genre')).not.toBeEmpty()
  await expect(page.getByTestId('deck').getByTestId('song-title')).toHaveText([C, B, A])
})

test('Acceptance 2: Discover showing song A', async ({ page }) => {
  await openApp(page)
  await expectCard(page, A)

  await drag(topCard(page), { x: 150 }, async () => {
    await expect(topCard(page).getByTestId('like-overlay')).toHaveCSS('opacity', '1')
    await expect(topCard(page).getByTestId('skip-overlay')).toHaveCSS('opacity', '0')
  })

  await expectCard(page, B)
  await openTab(page, 'Liked & Recent')
  await expect(rowTitles(page)).toHaveText([A])
})

test('Acceptance 3: Song A skipped', async ({ page }) => {
  await openApp(page, { songs: 4 })
  expect(await swipe(page, 'skip')).toBe(A)
  await expectStoredReactions(page, { likes: 0, skips: 1 })

  const offsets = watchFeedOffsets(page)
  await relaunchWith(page, FIRST_CURSOR, () => ({ queue: [], offset: '' }))

  expect([await swipe(page, 'skip'), await swipe(page, 'skip'), await swipe(page, 'skip')]).toEqual([B, C, D])
  await expect(page.getByText("You've heard everything here")).toBeVisible()
  expect(offsets).toContain('')
})

test('Acceptance 4: Feed with nothing new', async ({ page }) => {
  const offsets = watchFeedOffsets(page)
  const fetchesPastTheEnd = () => offsets.filter(offset => offset !== '').length
  await openApp(page, { songs: 1 })
  await swipe(page, 'like')

  await expect(page.getByText("You've heard everything here. Try another feed.")).toBeVisible()
  expect(fetchesPastTheEnd()).toBe(3)
  await expectSilence(page)
  await expectAccessible(page)

  await button(page, 'Check again').click()
  await expect.poll(fetchesPastTheEnd).toBe(4)
  await expect(button(page, 'Check again')).toBeVisible()
})

test('a subscriber hears the full song, and the badge says so', async ({ page }) => {
  await openApp(page, { subscriber: true })
  await expectSong(page, A, 'full')
  await expect(topCard(page).getByText('Full', { exact: true })).toBeVisible()
})

test('Undo brings the card back, plays it and drops its like, until 5 s have passed', async ({ page }) => {
  await openWithClockStopped(page, () => openApp(page))
  await expect(deckButton(page, 'Undo')).toBeDisabled()

  await swipe(page, 'like')
  await page.clock.runFor(4900)
  await deckButton(page, 'Undo').click()
  await page.clock.resume()
  await expectCard(page, A)
  await expectStoredReactions(page, { likes: 0, skips: 0 })

  await swipe(page, 'skip')
  await page.clock.fastForward(5000)
  await expect(deckButton(page, 'Undo')).toBeDisabled()
})

test("the swipe that took a feed's last card can be undone", async ({ page }) => {
  await openWithClockStopped(page, () => openApp(page, { songs: 1 }))
  await swipe(page, 'skip')
  await page.clock.runFor(1000)
  await expect(button(page, 'Check again')).toBeVisible()
  await button(page, 'Undo').click()
  await page.clock.resume()
  await expectCard(page, A)
})

test('a relaunch opens on the next card, with no onboarding and no repeats', async ({ page }) => {
  await openApp(page)
  await deckButton(page, 'Like').click()
  await deckButton(page, 'Skip').click()
  await expectStoredReactions(page, { likes: 1, skips: 1 })

  await page.reload()
  await expectCard(page, C)
})

test('Next on the mini player moves the deck on and records nothing', async ({ page }) => {
  await openApp(page)
  await swipe(page, 'like')
  await button(page.getByTestId('mini-player'), 'Next').click()
  await expectCard(page, C)
  await swipe(page, 'like')
  await expectStoredReactions(page, { likes: 2, skips: 0 })
})

test('a chosen feed plays at once, and is remembered by its segment and over a relaunch', async ({ page }) => {
  const jazz = page.getByRole('button', { name: 'Jazz', exact: true, pressed: true })
  await openApp(page)
  await button(page, 'Genres').click()
  await button(page, 'Jazz').click()
  await expect(topCard(page).getByTestId('song-genre')).toHaveText('Jazz')
  await expectSong(page, await topTitle(page))

  await button(page, 'Charts').click()
  await expect(page.getByRole('button', { name: 'Global', pressed: true })).toBeVisible()
  await button(page, 'Genres').click()
  await expect(jazz).toBeInViewport()
  await swipe(page, 'skip')
  await expectStoredReactions(page, { likes: 0, skips: 1 })

  await page.reload()
  await expect(jazz).toBeInViewport()
})

test('For You says why it chose a card', async ({ page }) => {
  await openApp(page)
  await expect(topCard(page)).toBeVisible()
  await expect(page.getByTestId('card-reason')).toHaveCount(0)
  await button(page, 'K-Pop').click()
  await expect(topCard(page).getByTestId('song-genre')).toHaveText('K-Pop')
  for (let liked = 0; liked < 5; liked++) await swipe(page, 'like')

  await button(page, 'For You').click()
  await expect(topCard(page).getByTestId('card-reason')).toBeVisible()
  // One card in five explores, so it is enough that one of the three follows the likes.
  await expect(page.getByTestId('card-reason').filter({ hasText: /^Because you liked \S/ })).not.toHaveCount(0)
  await expectSong(page, await topTitle(page))
  await expectAccessible(page)
})

test('a card says how recent it is in Fresh Finds, and its rank in a chart', async ({ page }) => {
  await openApp(page)
  await expect(topCard(page).getByTestId('card-released')).toHaveText(/^Out (today|yesterday)$/)

  await button(page, 'Charts').click()
  await expect(topCard(page).getByTestId('card-rank')).toHaveText('#1')
  await swipe(page, 'skip')
  await expect(topCard(page).getByTestId('card-rank')).toHaveText('#2')
})

test('a returning listener sees how many songs are new, and chips only for feeds with songs', async ({ page }) => {
  await openApp(page, { songs: 1 })
  await swipe(page, 'like')
  await expectStoredReactions(page, { likes: 1, skips: 0 })
  await expect(button(page, 'Indie')).toBeVisible()
  await expect(button(page, 'Pop')).toHaveCount(0)

  await page.goto(address({ songs: 4 }))
  await expect(button(page, 'All New').getByTestId('new-count')).toHaveText('3 new')
  await expect(topCard(page).getByTestId('card-released')).toHaveText(/^New · /)
  await expect(button(page, 'Pop')).toBeVisible()
  await expectAccessible(page)
})

test('a kind that has no feeds says so', async ({ page }) => {
  await openApp(page, { songs: 0 })
  await button(page, 'Charts').click()

  await expect(page.getByText('No charts yet')).toBeVisible()
  await expectSilence(page)
  await expectAccessible(page)
})

test('a wide window lists the latest likes beside the deck, and they play', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 })
  await openApp(page)
  await swipe(page, 'like')
  await swipe(page, 'skip')
  await swipe(page, 'like')
  await expect(rowTitles(page)).toHaveText([C, A])

  await rowTitles(page).last().click()
  await expectSong(page, A)
  await expect(screen(page).getByTestId('card-paused')).toBeVisible()
  // The buttons take taps from the same moment as a new card does.
  await deckButton(page, 'Like').hover()
  await topCard(page).click()
  await expectCard(page, D)
})
