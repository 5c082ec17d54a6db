import { drag, expect, expectAccessible, openApp, screen, test } from './support'
import { openPlaylist, recordWrites, titlesShown } from './support/playlists'

const ROW = 64

const handle = (page, title) => screen(page).getByRole('button', { name: `Reorder ${title}`, exact: true })
const expectFirst = (page, titles) =>
  expect.poll(async () => (await titlesShown(page)).slice(0, titles.length)).toEqual(titles)

async function openTracks (page) {
  await openPlaylist(page, 'Late Night Drive')
  await expect(screen(page).getByRole('button', { name: /^Reorder/ }).nth(3)).toBeVisible()
  return titlesShown(page)
}

test.beforeEach(({ page }) => openApp(page, { subscriber: true, tracks: 2000 }))

test('a dragged track keeps its new place after a relaunch, and that is the play order', async ({ page }) => {
  const writes = recordWrites(page)
  const [a, b, c, d] = await openTracks(page)

  await drag(handle(page, a), { y: ROW * 2 })
  await expectFirst(page, [b, c, a, d])
  await drag(handle(page, d), { y: ROW * -3 })
  await expectFirst(page, [d, b, c, a])
  await expectAccessible(page)

  await page.reload()
  await openTracks(page)
  await expectFirst(page, [d, b, c, a])
  await screen(page).getByRole('button', { name: 'Play all' }).click()
  for (const title of [d, b, c, a]) {
    await expect(page.getByTestId('mini-player')).toContainText(title)
    await page.getByTestId('mini-player').getByRole('button', { name: 'Next' }).click()
  }
  expect(writes).toEqual([])
})

test('held at the edge, a track is carried far down 2,000 with only the visible rows mounted', async ({ page }) => {
  const before = await openTracks(page)
  const [carried] = before
  const rows = screen(page).getByTestId('song-row')

  await drag(handle(page, carried), { y: ROW * 7 }, async () => {
    await expect.poll(async () => (await titlesShown(page)).filter(title => before.includes(title))).toEqual([])
    await expect(page.getByTestId('lifted-row')).toContainText(carried)
  })

  await expect(page.getByTestId('lifted-row')).toBeHidden()
  await expect(rows.getByText(carried, { exact: true })).toBeVisible()
  expect(await titlesShown(page)).not.toContain(before[1])
  expect(await rows.count()).toBeLessThan(40)
  await expect(screen(page).getByRole('heading').first()).toHaveText('Late Night Drive')
})

test('a track moves with no gesture, from its handle or its menu', async ({ page }) => {
  const [a, b, c, d] = await openTracks(page)
  const choose = name => page.getByRole('dialog').getByRole('button', { name }).click()

  await handle(page, a).click()
  await expect(page.getByRole('dialog').getByRole('button', { name: /^Move/ }))
    .toHaveText([/Move down/, /Move to bottom/])
  await choose('Move down')
  await expectFirst(page, [b, a, c, d])

  await screen(page).getByRole('button', { name: `More options for ${d}`, exact: true }).click()
  await choose('Move up')
  await expectFirst(page, [b, a, d, c])

  await handle(page, b).press('Enter')
  await choose('Move to bottom')
  await expectFirst(page, [a, d, c])
})

test.describe('by touch', () => {
  test.use({ hasTouch: true })

  test('the handle drags its track, not the list, and a cancelled touch moves nothing', async ({ page, context }) => {
    const [a, b, c] = await openTracks(page)
    const input = await context.newCDPSession(page)

    async function slide (title, distance, ending) {
      const { x, y } = await handle(page, title).boundingBox()
      const touch = (type, share) =>
        input.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: x + 20, y: y + 20 + distance * share }] })
      await touch('touchStart', 0)
      for (const share of [0.25, 0.5, 0.75, 1]) await touch('touchMove', share)
      await expect(page.getByTestId('lifted-row')).toContainText(title)
      await input.send('Input.dispatchTouchEvent', { type: ending, touchPoints: [] })
      await expect(page.getByTestId('lifted-row')).toBeHidden()
    }

    await slide(a, ROW * 2, 'touchCancel')
    await slide(c, ROW * -2, 'touchEnd')

    await expectFirst(page, [c, a, b])
    await expect(screen(page).getByRole('heading', { name: 'Playlist', exact: true })).toBeVisible()
  })
})
