import { expect, expectAccessible, expectSong, swipe, test } from './support'
import { goBack, openApp, screen, topCard, topTitle } from './support/app'
import { button, expectCard, FIRST_SONGS, screenButton } from './support/deck'
import { answerDialog, chooseFromMenu, rowOf, rowTitles } from './support/rows'

const [FIRST] = FIRST_SONGS

test('More like this opens a deck with reasons, and Back returns to the same card', async ({ page }) => {
  await openApp(page)
  await chooseFromMenu(page, FIRST.title, 'More like this')

  await expect(screen(page).getByRole('heading', { name: `More like ${FIRST.title}` })).toBeVisible()
  await expect(topCard(page).getByTestId('card-reason')).toHaveText(`Similar to ${FIRST.artist}`)
  await expectSong(page, await topTitle(page))
  await expectAccessible(page)
  await swipe(page, 'like')
  await expect(topCard(page).getByTestId('card-reason')).toHaveText(`More by ${FIRST.artist}`)

  await screenButton(page, 'Back to All New').click()
  await expectCard(page, FIRST.title)
})

test("an artist's page plays and likes their songs, hides them, and leads to similar artists", async ({ page }) => {
  await openApp(page)
  await chooseFromMenu(page, FIRST.title, 'Go to artist')
  const title = await rowTitles(page).nth(1).innerText()

  await rowOf(page, title).click()
  await expectSong(page, title)
  await button(rowOf(page, title), 'Like').click()
  await expect(button(rowOf(page, title), 'Unlike')).toBeVisible()
  await expectAccessible(page)

  await screenButton(page, FIRST.similarArtists[0]).click()
  await expect(screen(page).getByRole('heading', { name: FIRST.similarArtists[0] })).toBeVisible()
  await goBack(page)

  await screenButton(page, 'Hide artist').click()
  await expect(screenButton(page, 'Unhide artist')).toBeVisible()
  await goBack(page)
  await expect(topCard(page).getByTestId('song-title')).toHaveText(FIRST_SONGS[1].title)
})

test('Share and Open hand over the link, and a song with none can be copied', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await openApp(page)
  // Chromium here has no share sheet, and a new tab would download the song.
  const handedOver = await page.evaluateHandle(() => {
    const texts = []
    Object.assign(navigator, { share: async ({ text }) => texts.push(text) })
    Object.assign(window, { open: url => texts.push(url) })
    return texts
  })

  await screenButton(page, `More options for ${FIRST.title}`).click()
  await expect(button(page.getByRole('dialog'), 'Share')).toBeInViewport({ ratio: 1 })
  await expectAccessible(page)
  await answerDialog(page, 'Share')
  await chooseFromMenu(page, FIRST.title, 'Open')
  await expect.poll(() => handedOver.jsonValue()).toHaveLength(2)
  const [shared, link] = await handedOver.jsonValue()
  expect(shared).toBe(`${FIRST.title} by ${FIRST.artist}\n${link}`)

  const unlinked = FIRST_SONGS[3]
  while (await topTitle(page) !== unlinked.title) await swipe(page, 'skip')
  await chooseFromMenu(page, unlinked.title, 'Copy')
  await expect(page.getByTestId('toast')).toHaveText('Copied to the clipboard')
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${unlinked.title} by ${unlinked.artist}`)
})

test('with no likes, For You plays at once and offers genres to start from', async ({ page }) => {
  await openApp(page)
  await screenButton(page, 'For You').click()
  await expect(topCard(page).getByTestId('card-reason')).toHaveText('Popular right now')
  const playing = await topTitle(page)

  await screenButton(page, 'Start with Jazz').click()
  await expectCard(page, playing)
  await swipe(page, 'skip')

  await expect(topCard(page).getByTestId('card-reason')).toHaveText('Because you chose Jazz')
  await expect(topCard(page).getByTestId('song-genre')).toHaveText('Jazz')
  await expectAccessible(page)
})
