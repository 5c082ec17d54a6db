import {
  expect, expectAccessible, openApp, openTab, screen, setForeground, setSwitches, swipe, test, topCard, topTitle,
} from './support'
import { failOnce, openPlaylist, openSheet, playlistRow, recordWrites, sheet, titlesShown } from './support/playlists'

const field = page => sheet(page).getByRole('textbox', { name: 'New playlist' })
const press = (page, name) => sheet(page).getByRole('button', { name, exact: true }).click()

test('Acceptance 5: Subscriber with library sync off', async ({ page }) => {
  const writes = recordWrites(page)
  await openApp(page, { subscriber: true, sync: false })
  await openSheet(page)

  await playlistRow(sheet(page), 'Slow Sunday').click()

  await expect(sheet(page).getByText('Library sync is off. Turn it on in your device settings')).toBeVisible()
  await expect(sheet(page).getByRole('alert')).toContainText('Turn on library sync')
  await expect(playlistRow(sheet(page), 'Slow Sunday')).toContainText('16 tracks')
  expect(writes).toEqual([])
  await expectAccessible(page)
})

test('Acceptance 6: Subscriber with sync on', async ({ page }) => {
  await openApp(page, { subscriber: true })
  const title = await topTitle(page)
  await openSheet(page)

  await field(page).fill('Road Trip')
  await press(page, 'Create')

  await expect(page.getByTestId('toast')).toHaveText('Added to “Road Trip”')
  await expect(sheet(page)).toBeHidden()
  expect(await topTitle(page)).toBe(title)
  await openTab(page, 'Playlists')
  await expect(playlistRow(screen(page), 'Road Trip').getByText('1 track', { exact: true })).toBeVisible()

  await page.reload()
  await openPlaylist(page, 'Road Trip')
  await expect.poll(() => titlesShown(page)).toEqual([title])
})

test('a long press offers the editable playlists, and a song is added only once', async ({ page }) => {
  const writes = recordWrites(page)
  await openApp(page, { subscriber: true })
  await topCard(page).hover()
  await page.mouse.down()
  await expect(sheet(page).getByTestId('playlist-row'))
    .toContainText(['Late Night Drive', 'Slow Sunday', 'Shaadi Season'])
  await page.mouse.up()
  await expect(playlistRow(sheet(page), 'Australian Essentials')).toHaveCount(0)

  await playlistRow(sheet(page), 'Slow Sunday').dblclick()
  await expect(sheet(page)).toBeHidden()
  await openSheet(page)
  await playlistRow(sheet(page), 'Slow Sunday').click()

  await expect(sheet(page).getByRole('alert')).toHaveText('Already in playlist')
  await expect(playlistRow(sheet(page), 'Slow Sunday')).toContainText('17 tracks')
  expect(writes).toEqual(['addToPlaylist'])
})

test('the sheet keeps its song when the deck moves on', async ({ page }) => {
  await openApp(page, { subscriber: true })
  const title = await topTitle(page)
  await openSheet(page)

  // The sheet covers it, so this stands for Next on a headset.
  await page.getByTestId('mini-player').getByLabel('Next').dispatchEvent('click')
  await expect(topCard(page).getByTestId('song-title')).not.toHaveText(title)
  await field(page).fill('Road Trip')
  await press(page, 'Create')

  await openPlaylist(page, 'Road Trip')
  await expect.poll(() => titlesShown(page)).toEqual([title])
})

test('a bad name or a failed write is explained, what was typed stays, and only the add is tried again', async ({
  page, allowConsole,
}) => {
  allowConsole(/status of 500/)
  const writes = recordWrites(page)
  await openApp(page, { subscriber: true })
  await openSheet(page)
  const message = sheet(page).getByRole('alert')

  await press(page, 'Create')
  await expect(message).toHaveText('Enter a name.')
  await field(page).fill('🎸'.repeat(101))
  await field(page).press('Enter')
  await expect(message).toContainText('This one has 101')
  await expect(field(page)).toHaveValue('🎸'.repeat(101))

  await failOnce(page, 'addToPlaylist')
  await field(page).fill('Road Trip')
  await press(page, 'Create')
  await expect(message).toContainText('The playlist was created')
  await expect(field(page)).toHaveValue('Road Trip')
  await expectAccessible(page)

  await press(page, 'Retry')
  await expect(page.getByTestId('toast')).toHaveText('Added to “Road Trip”')
  expect(writes).toEqual(['createPlaylist', 'addToPlaylist', 'addToPlaylist'])
})

test('a write that fails after the sheet was closed is reported in a toast', async ({ page, allowConsole }) => {
  allowConsole(/status of 500/)
  await openApp(page, { subscriber: true })
  const held = []
  await page.route('**/music/addToPlaylist*', route => { held.push(route) })
  await openSheet(page)
  await playlistRow(sheet(page), 'Slow Sunday').click()
  await press(page, 'Close')
  await expect(sheet(page)).toBeHidden()

  await expect.poll(() => held).toHaveLength(1)
  await held[0].fulfill({ status: 500 })

  await expect(page.getByTestId('toast')).toContainText("couldn't save")
})

test('the hint goes, and the song is added, once sync has been turned on', async ({ page }) => {
  await openApp(page, { subscriber: true, sync: false })
  await openSheet(page)
  await field(page).fill('Road Trip')

  await setForeground(page, false)
  await setSwitches(page, { sync: true })
  await setForeground(page, true)

  await expect(sheet(page).getByText('Library sync is off')).toBeHidden()
  await press(page, 'Create')
  await expect(page.getByTestId('toast')).toHaveText('Added to “Road Trip”')
})

test('others get the upsell note, which gives way to their playlists once they connect', async ({ page }) => {
  await openApp(page, { subscriber: true }, 'Not now')
  await openSheet(page)
  await expect(sheet(page)).toContainText('With a subscription')
  await expect(field(page)).toHaveCount(0)
  await expectAccessible(page)

  await press(page, 'Connect')

  await expect(playlistRow(sheet(page), 'Slow Sunday')).toBeVisible()
})

test('adding all of Liked shows progress, can be cancelled, and then skips what is there', async ({ page }) => {
  await openApp(page, { subscriber: true })
  for (let liked = 0; liked < 4; liked++) await swipe(page, 'like')
  await openTab(page, 'Liked & Recent')
  async function addAll () {
    await screen(page).getByRole('button', { name: 'More options for Liked' }).click()
    await page.getByRole('button', { name: 'Add all to a playlist' }).click()
    await playlistRow(sheet(page), 'Slow Sunday').click()
  }
  const held = []
  await page.route('**/music/addToPlaylist*', route => held.push(route) === 2 ? undefined : route.continue())

  await addAll()
  await expect(sheet(page).getByText('1 of 4')).toBeVisible()
  await expect(sheet(page).getByRole('progressbar')).toHaveAttribute('aria-valuenow', '25')
  await press(page, 'Cancel')
  await expect.poll(() => held).toHaveLength(2)
  await held[1].continue()
  await expect(page.getByTestId('toast')).toHaveText('Added 2 songs to “Slow Sunday”. 2 were not added.')

  await addAll()
  await expect(page.getByTestId('toast')).toHaveText('Added 2 songs to “Slow Sunday”. 2 were already there.')
  await openTab(page, 'Playlists')
  await expect(playlistRow(screen(page), 'Slow Sunday')).toContainText('20 tracks')
})
