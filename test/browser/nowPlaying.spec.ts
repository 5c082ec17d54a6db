import { records } from '@/config/records'
import { formatDuration } from '@/utils/format'
import {
  drag, expect, expectAccessible, expectSilence, expectSong, expectSound, openApp, openTab, screen, sounding, swipe,
  test,
} from './support'
import { button, expectCard, FIRST_TITLES, openNowPlaying } from './support/deck'
import { rowTitles } from './support/rows'
import { expectStoredReactions, readStored } from './support/stored'

const [A, B, C] = FIRST_TITLES

const queueTitles = panel => panel.getByTestId('queue').getByTestId('song-title')
/** A recycled list's rows aren't in the document in the order in which they are seen. */
const queueOrder = panel => queueTitles(panel).evaluateAll(titles =>
  titles.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y).map(title => title.textContent))
const position = async page => (await sounding(page))?.position

async function seekTo (panel, share) {
  const slider = panel.getByRole('slider', { name: 'Seek', disabled: false })
  const { width, height } = await slider.boundingBox()
  await slider.click({ position: { x: width * share, y: height / 2 } })
}

/** Likes A, B and C, and plays Liked from its top, which is C. */
async function playLikes (page) {
  await openApp(page, { subscriber: true })
  for (let liked = 0; liked < 3; liked++) await swipe(page, 'like')
  await openTab(page, 'Liked & Recent')
  await expect(rowTitles(page)).toHaveText([C, B, A])
  await button(page, 'Play all').click()
  await expectSong(page, C, 'full')
  return openNowPlaying(page)
}

test("the deck's song shows with its source and real length, and no shuffle or repeat", async ({ page }) => {
  await openApp(page)
  await expectCard(page, A)
  const { duration } = await sounding(page)
  const panel = await openNowPlaying(page)

  await expect(panel.getByRole('heading', { name: A })).toBeVisible()
  await expect(panel).toContainText('Playing from All New')
  await expect(panel.getByText('Preview', { exact: true })).toBeVisible()
  await expect(panel.getByRole('slider'))
    .toHaveAttribute('aria-valuetext', new RegExp(` of ${formatDuration(duration * 1000)}$`))
  await expect(panel.getByRole('button', { name: /Shuffle|Repeat/ })).toHaveCount(0)

  await button(panel, 'Pause').click()
  await expectSilence(page)
  await drag(panel.getByText('Playing from'), { y: 600 })
  await expect(panel).toHaveCount(0)
})

test('the seek bar follows a tap and a drag, and Previous restarts before it goes back', async ({ page }) => {
  const panel = await playLikes(page)
  await button(panel, 'Next').click()
  await expectSong(page, B, 'full')
  const { duration } = await sounding(page)

  await seekTo(panel, 0.5)
  await expect.poll(() => position(page)).toBeGreaterThan(duration * 0.48)
  await drag(panel.getByRole('slider'), { x: -90, y: 4 })
  await expect.poll(() => position(page)).toBeLessThan(duration * 0.4)

  await button(panel, 'Previous').dblclick()
  await expectSong(page, C, 'full')
})

test('the heart unlikes and likes a song of a list while it plays on', async ({ page }) => {
  const panel = await playLikes(page)

  await button(panel, 'Unlike').click()
  await expectStoredReactions(page, { likes: 2, skips: 0 })
  await button(panel, 'Like').click()
  await expectStoredReactions(page, { likes: 3, skips: 0 })
  await expectSong(page, C, 'full')
})

test('rows of the queue are dragged and removed, and stay that way after a relaunch', async ({ page }) => {
  const panel = await playLikes(page)
  await button(panel, 'Queue').click()
  await drag(button(panel, `Reorder ${A}`), { y: -64 })
  await expect.poll(() => queueOrder(panel)).toEqual([C, A, B])
  await button(panel, `Remove ${B} from queue`).click()
  await expect.poll(async () => (await readStored(page, records.queue)).entries).toHaveLength(2)

  await page.reload()
  await button(await openNowPlaying(page), 'Queue').click()
  await expect.poll(() => queueOrder(panel)).toEqual([C, A])
})

test('the queue shows the list and jumps in it, and Repeat lets Next wrap round', async ({ page }) => {
  const panel = await playLikes(page)
  await expect(panel).toContainText('Playing from Liked')
  await button(panel, 'Queue').click()
  await expect(queueTitles(panel)).toHaveText([C, B, A])
  await expectAccessible(page)

  await queueTitles(panel).last().click()
  await expectSong(page, A, 'full')
  await expect(button(panel, 'Next')).toBeDisabled()

  await button(panel, 'Repeat').click()
  await button(panel, 'Next').click()
  await expectSong(page, C, 'full')
  await button(panel, 'Repeat all').click()
  await expect(panel.getByRole('button', { name: 'Repeat one', pressed: true })).toBeVisible()
})

test('Shuffle puts the playing song first, and turning it off restores the order', async ({ page }) => {
  const panel = await playLikes(page)
  await button(panel, 'Next').click()
  await button(panel, 'Queue').click()

  await button(panel, 'Shuffle').click()
  await expect.poll(async () => (await queueOrder(panel))[0]).toBe(B)
  await button(panel, 'Shuffle').click()
  await expect.poll(() => queueOrder(panel)).toEqual([C, B, A])
  await expectSong(page, B, 'full')
})

test("a jump in the deck's queue brings that card to the top", async ({ page }) => {
  await openApp(page)
  const panel = await openNowPlaying(page)
  await button(panel, 'Queue').click()
  await panel.getByText(C, { exact: true }).click()
  await button(panel, 'Close').click()
  await expectCard(page, C)
})

test('a queue of 25,000 songs keeps the current one in view, and mounts only the rows in view', async ({ page }) => {
  await openApp(page, { subscriber: true, library: 25_000 })
  await openTab(page, 'Playlists')
  await button(page, 'Songs').click()
  await expect(screen(page).getByPlaceholder('25,000')).toBeVisible({ timeout: 120_000 })
  await button(page, 'Play all').click()
  const panel = await openNowPlaying(page)
  await expectSound(page)
  await button(panel, 'Pause').click()
  await seekTo(panel, 0.01)
  await button(panel, 'Repeat').click()
  await button(panel, 'Previous').click()

  await button(panel, 'Queue').click()
  await expect(panel).toContainText('25,000 of 25,000')
  const currentRow = panel.getByTestId('queue').getByRole('button', { pressed: true })
  await expect(currentRow).toBeInViewport()
  await button(panel, 'Next').click()
  await expect(panel).toContainText('1 of 25,000')
  await expect(currentRow).toBeInViewport()
  expect(await queueTitles(panel).count()).toBeLessThan(40)
})

test('the sleep timer shows its time left, and pauses the music when it is up', async ({ page }) => {
  await page.clock.install()
  await openApp(page, { subscriber: true })
  await expectSong(page, A, 'full')
  const panel = await openNowPlaying(page)

  await button(panel, 'Sleep timer').click()
  await expectAccessible(page)
  await button(page, '15 minutes').click()
  await expect(button(panel, 'Sleep timer')).toContainText('15 min')
  await page.clock.fastForward('10:00')
  await expect(button(panel, 'Sleep timer')).toContainText(/\b5 min/)
  await expectSong(page, A, 'full')

  await page.clock.fastForward('05:00')
  await expectSilence(page)
  await expect(panel.getByRole('button', { name: 'Sleep timer', pressed: false })).toBeVisible()
})

test('someone who left during a list comes back to its tab, paused where they were', async ({ page }) => {
  const panel = await playLikes(page)
  const { duration } = await sounding(page)
  await seekTo(panel, 0.5)
  await expect.poll(async () => (await readStored(page, records.position))?.positionMs).toBeGreaterThan(duration * 480)

  await page.reload()
  await expect(page.getByRole('tab', { name: 'Liked & Recent', selected: true })).toBeVisible()
  await expect(page.getByTestId('mini-player')).toContainText(C)
  await expectSilence(page)

  await button(page.getByTestId('mini-player'), 'Play').click()
  await expectSong(page, C, 'full')
  expect(await position(page)).toBeGreaterThan(duration * 0.48)
})

test('a song that failed says so, and its play button becomes Retry', async ({ page, allowConsole }) => {
  allowConsole(/404|[Ss]haka/)
  await page.route(/\/media\/previews\//, route => route.fulfill({ status: 404 }))
  await openApp(page)
  const panel = await openNowPlaying(page)
  await expect(panel).toContainText("Couldn't play")

  await page.unrouteAll()
  await button(panel, 'Retry').click()
  await expectSong(page, A)
})

test('offline, a song waits under the banner and starts when the connection is back', async ({ page, context }) => {
  await openApp(page)
  await expectCard(page, A)
  await context.setOffline(true)
  await button(page, 'Charts').click()
  await expect(page.getByTestId('offline-banner')).toBeVisible()
  await button(page, 'Fresh Finds').click()

  const panel = await openNowPlaying(page)
  await expect(panel).toContainText('Waiting for a connection')
  await expect(button(panel, 'Retry')).toBeVisible()

  await context.setOffline(false)
  await expectSong(page, A)
})
