import {
  expect, expectAccessible, expectSong, goBack, openApp, openTab, screen, setForeground, test, topTitle,
} from './support'
import { button } from './support/deck'
import { failOnce, openPlaylist, playlistRow, titlesShown } from './support/playlists'

test('a playlist plays its tracks in order, and has no rename or handles unless the app made it', async ({ page }) => {
  await openApp(page, { subscriber: true })
  await openTab(page, 'Playlists')
  await expect(playlistRow(screen(page), 'Australian Essentials')).toContainText('40 tracks · Read-only')
  await expectAccessible(page)

  await openPlaylist(page, 'Slow Sunday')
  await button(screen(page), 'Play all').click()

  const [first, second] = await titlesShown(page)
  await expectSong(page, first, 'full')
  await button(page.getByTestId('mini-player'), 'Next').click()
  await expectSong(page, second, 'full')
  await expect(screen(page).getByRole('button', { name: /^(Rename|Reorder)/ })).toHaveCount(0)
  await expectAccessible(page)
})

test('a playlist is created and renamed, a failed write keeps the text, and a name in use leads to it', async ({
  page, allowConsole,
}) => {
  allowConsole(/status of 500/)
  const dialog = page.getByRole('dialog')
  const field = dialog.getByRole('textbox', { name: 'Playlist name' })
  await openApp(page, { subscriber: true })
  await openTab(page, 'Playlists')
  await button(screen(page), 'New playlist').click()
  await field.fill('Road Trip')
  await button(dialog, 'Create').click()
  await openPlaylist(page, 'Road Trip')
  await expect(screen(page).getByText('No tracks yet')).toBeVisible()

  await button(screen(page), 'Rename').click()
  await failOnce(page, 'renamePlaylist')
  await field.fill('लंबी यात्रा 🚗')
  await button(dialog, 'Save').click()
  await expect(dialog.getByRole('alert')).toContainText("couldn't save")
  await expect(field).toHaveValue('लंबी यात्रा 🚗')
  await button(dialog, 'Save').click()

  await expect(screen(page).getByRole('heading', { name: 'लंबी यात्रा 🚗' })).toBeVisible()
  await goBack(page)
  await expect(playlistRow(screen(page), 'लंबी यात्रा 🚗')).toContainText('0 tracks')

  await button(screen(page), 'New playlist').click()
  await field.fill('slow sunday')
  await button(dialog, 'Create').click()
  await expect(screen(page).getByRole('heading', { name: 'Slow Sunday' })).toBeVisible()
  await expect(screen(page).getByText('You already have a playlist called “Slow Sunday”')).toBeVisible()
})

test('on a wide window a playlist opens beside the list', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 })
  await openApp(page, { subscriber: true })

  await openPlaylist(page, 'Shaadi Season')

  const chosen = screen(page).getByRole('button', { name: 'Shaadi Season', pressed: true })
  const tracks = screen(page).getByTestId('song-row')
  const [row, track] = await Promise.all([chosen.boundingBox(), tracks.first().boundingBox()])
  expect(track.x).toBeGreaterThanOrEqual(row.x + row.width)
  await expectAccessible(page)

  await page.setViewportSize({ width: 844, height: 390 })
  await expect(tracks.nth(1)).toBeInViewport({ ratio: 1 })
})

test('20,000 library songs mount only the visible rows, and a search of them is the queue', async ({ page }) => {
  await openApp(page, { subscriber: true, library: 20_000 })
  await openTab(page, 'Playlists')
  await button(screen(page), 'Songs').click()
  const search = screen(page).getByRole('searchbox', { name: 'Search 20,000 songs' })
  const rows = screen(page).getByTestId('song-row')
  await search.focus()
  expect(await rows.count()).toBeLessThan(40)
  await expectAccessible(page)

  await search.fill('no such song')
  await expect(screen(page).getByText('No songs match')).toBeVisible()
  await search.fill('रात')
  await expect(rows.first()).toBeVisible()
  await expect(rows.filter({ hasNotText: 'रात' })).toHaveCount(0)
  await search.fill('PÁPERBARKS')
  await expect(rows.filter({ hasNotText: 'Paperbarks' })).toHaveCount(0)

  const [first, second] = await titlesShown(page)
  await rows.getByText(first, { exact: true }).click()
  const player = page.getByTestId('mini-player')
  await expect(player).toContainText(first)
  await button(player, 'Next').click()
  await expect(player).toContainText(second)
})

test('Songs play while they load, and are read again on a later return to the app', async ({ page }) => {
  await openApp(page, { subscriber: true, library: 252 })
  const lastPage = new Promise(resolve => page.route('**/fetchLibrarySongs?offset=250', resolve, { times: 1 }))
  await openTab(page, 'Playlists')
  await button(screen(page), 'Songs').click()
  await button(screen(page), 'Play all').click()
  await (await lastPage).continue()
  await expect(screen(page).getByRole('searchbox', { name: 'Search 252 songs' })).toBeVisible()

  await page.clock.setSystemTime(Date.now() + 60_000)
  await setForeground(page, false)
  await Promise.all([page.waitForRequest('**/fetchLibrarySongs?offset=0'), setForeground(page, true)])
})

test('loaded songs stay when a later page fails, and Retry brings the rest', async ({ page, allowConsole }) => {
  allowConsole(/status of 500/)
  await openApp(page, { subscriber: true, library: 300 })
  await failOnce(page, 'fetchLibrarySongs?offset=250')
  await openTab(page, 'Playlists')
  await button(screen(page), 'Songs').click()
  await expect(screen(page).getByText("Couldn't load the rest")).toBeVisible()
  await expect(screen(page).getByRole('searchbox', { name: 'Search 250 songs' })).toBeVisible()

  await button(screen(page), 'Retry').click()

  await expect(screen(page).getByRole('searchbox', { name: 'Search 300 songs' })).toBeVisible()
})

test('an empty library says where songs come from', async ({ page }) => {
  await openApp(page, { subscriber: true, library: 0 })
  await openTab(page, 'Playlists')

  await button(screen(page), 'Songs').click()

  await expect(screen(page).getByText('No songs in your library')).toBeVisible()
})

const openList = page => openTab(page, 'Playlists')
const openTracks = page => playlistRow(screen(page), 'Slow Sunday').click()
const openSongs = page => button(screen(page), 'Songs').click()

for (const { name, call, row, open } of [
  { name: 'the playlists', call: 'listPlaylists', row: 'playlist-row', open: openList },
  { name: "a playlist's tracks", call: 'fetchPlaylistTracks', row: 'song-row', open: openTracks },
  { name: "the library's songs", call: 'fetchLibrarySongs', row: 'song-row', open: openSongs },
]) {
  test.describe(name, () => {
    test.beforeEach(async ({ page }) => {
      await openApp(page, { subscriber: true })
      await expectSong(page, await topTitle(page), 'full')
      if (open === openList) return
      await openList(page)
      await expect(playlistRow(screen(page), 'Slow Sunday')).toBeVisible()
    })

    test('show a skeleton, then an error with Retry', async ({ page, allowConsole }) => {
      allowConsole(/status of 500/)
      const held = []
      await page.route(`**/music/${call}*`, route => held.push(route) === 1 ? undefined : route.continue())

      await open(page)
      await expect(screen(page).getByRole('progressbar', { name: 'Loading' })).toBeVisible()
      await expect.poll(() => held).toHaveLength(1)
      await held[0].fulfill({ status: 500 })
      await expect(screen(page).getByRole('alert')).toContainText("Couldn't load")

      await button(screen(page), 'Retry').click()
      await expect(screen(page).getByTestId(row).first()).toBeVisible()
    })

    test('wait under the offline banner, and load when the connection returns', async ({ page, context }) => {
      await context.setOffline(true)
      await open(page)
      await expect(screen(page).getByTestId('offline-banner')).toBeVisible()
      await expect(screen(page).getByText("as soon as you're back online")).toBeVisible()

      await context.setOffline(false)

      await expect(screen(page).getByTestId(row).first()).toBeVisible()
      await expect(screen(page).getByTestId('offline-banner')).toBeHidden()
    })
  })
}
