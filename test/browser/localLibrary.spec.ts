import { alac, COVER, mp3, PDF, userFrame, wav } from '../support/audioFiles'
import { expect, expectAccessible, expectSilence, expectSound, openApp, openTab, screen, test } from './support'
import { importFiles } from './support/localLibrary'

const TRAM = mp3({ title: 'Night Tram', artist: 'Odessa Vale', album: 'Lines', seconds: 72, cover: COVER })

const rows = page => screen(page).getByTestId('song-row')
const titles = page => rows(page).getByTestId('song-title')
const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click()

/** Recycled rows stay where they were in the document. */
const titlesFromTop = page => expect.poll(() => titles(page).evaluateAll(nodes => nodes
  .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
  .map(node => node.textContent)))

async function openOfflineLibrary (page) {
  await openApp(page, { owned: ['offline_library'] })
  await openTab(page, 'Offline Library')
}

async function chooseInMenu (page, title, item) {
  await press(screen(page), `More options for ${title}`)
  await press(page.getByRole('dialog'), item)
}

async function relaunch (page) {
  await page.reload()
  await openTab(page, 'Offline Library')
}

const storedFiles = page => page.evaluate(async () => {
  const folders = await Array.fromAsync((await navigator.storage.getDirectory()).values())
  return (await Promise.all(folders.map(folder => Array.fromAsync(folder.keys())))).flat()
})

test('Acceptance 7: Offline Library locked', async ({ page }) => {
  let pickers = 0
  page.on('filechooser', () => pickers++)
  await openApp(page)
  await openTab(page, 'Offline Library')

  await press(screen(page), 'Import')

  const card = screen(page).getByTestId('purchase-card')
  await expect(card).toContainText('Buy once to start importing.')
  await expect(card.getByRole('button', { name: 'Buy · $4.99' })).toBeInViewport()
  await expect(card.getByRole('button', { name: 'Restore' })).toBeInViewport()
  await expectAccessible(page)
  expect(pickers).toBe(0)
})

test('Acceptance 8: Offline Library unlocked', async ({ page }) => {
  await openOfflineLibrary(page)
  await expect(screen(page).getByText('Import MP3, WAV or M4A files')).toBeVisible()
  await expectAccessible(page)

  await importFiles(page, { 'tram.mp3': TRAM, 'notes.pdf': PDF })

  await expect(screen(page).getByTestId('import-refusal')).toHaveText([/notes\.pdf.*Unsupported format/])
  await expect(rows(page)).toHaveText([/Night Tram.*Odessa Vale.*1:12 · 563 KB/])
  await expectAccessible(page)
  await press(screen(page), 'Dismiss')
  await expect(screen(page).getByTestId('import-panel')).toBeHidden()
})

test('Acceptance 9: Airplane mode with an imported track', async ({ page, context }) => {
  await openOfflineLibrary(page)
  await context.setOffline(true)
  await importFiles(page, { 'tram.mp3': TRAM })

  await titles(page).click()
  await expectSound(page, /^blob:/)
  await expect(page.getByTestId('mini-player')).toContainText(/Night Tram.*Offline/)

  await openTab(page, 'Discover')
  await expect(screen(page).getByTestId('offline-banner').getByRole('button', { name: 'Retry' })).toBeVisible()
  await expectSound(page, /^blob:/)
})

test('a track is renamed, and keeps its name, cover and sound over a relaunch', async ({ page }) => {
  await openOfflineLibrary(page)
  await importFiles(page, { 'tram.mp3': TRAM })
  await titles(page).click()

  await chooseInMenu(page, 'Night Tram', 'Rename')
  const dialog = page.getByRole('dialog', { name: 'Rename track' })
  await dialog.getByRole('textbox').fill(' ')
  await press(dialog, 'Rename')
  await expect(dialog).toContainText('Enter a name.')
  await dialog.getByRole('textbox').fill('Last Tram')
  await press(dialog, 'Rename')
  await expect(page.getByTestId('mini-player')).toContainText('Last Tram')
  await expect(titles(page)).toHaveText(['Last Tram'])

  await relaunch(page)
  await expect(titles(page)).toHaveText(['Last Tram'])
  await expect(rows(page).locator('img')).toHaveJSProperty('naturalWidth', 1)
  await titles(page).click()
  await expectSound(page, /^blob:/)
})

test('deleting asks first, stops the track and removes its files', async ({ page }) => {
  await openOfflineLibrary(page)
  await importFiles(page, { 'tram.mp3': TRAM })
  await titles(page).click()
  const dialog = page.getByRole('dialog', { name: 'Delete this track?' })

  await chooseInMenu(page, 'Night Tram', 'Delete')
  await press(dialog, 'Cancel')
  await expectSound(page, /^blob:/)
  expect(await storedFiles(page)).toHaveLength(2)

  await chooseInMenu(page, 'Night Tram', 'Delete')
  await press(dialog, 'Delete')
  await expectSilence(page)
  await expect(screen(page).getByText('Import MP3, WAV or M4A files')).toBeVisible()
  await expect.poll(() => storedFiles(page)).toEqual([])
})

test('the list sorts by date or name, and is searched by name, artist, album and file', async ({ page }) => {
  await openOfflineLibrary(page)
  await importFiles(page, { 'Après.wav': wav(), 'tram.mp3': TRAM })
  await importFiles(page, { 'Zinc.wav': wav(), 'TRAM.MP3': TRAM })
  await expect(screen(page).getByTestId('import-refusal')).toHaveText([/TRAM\.MP3.*Already in your library/])
  await titlesFromTop(page).toEqual(['Zinc', 'Après', 'Night Tram'])

  await press(screen(page), 'Sort')
  await press(page.getByRole('dialog'), 'Name')
  await titlesFromTop(page).toEqual(['Après', 'Night Tram', 'Zinc'])

  const search = screen(page).getByRole('searchbox')
  await search.fill('APRES')
  await expect(titles(page)).toHaveText(['Après'])
  await search.fill('vale lines tram.mp3')
  await expect(titles(page)).toHaveText(['Night Tram'])
  await search.fill('polka')
  await expect(screen(page).getByText('No matching tracks')).toBeVisible()

  await importFiles(page, { 'Waltz.wav': wav() })
  await titlesFromTop(page).toEqual(['Après', 'Night Tram', 'Waltz', 'Zinc'])
})

test('a track whose file is missing says so, and can be removed', async ({ page }) => {
  await openOfflineLibrary(page)
  await importFiles(page, { 'memo.wav': wav() })
  await expect(titles(page)).toHaveText(['memo'])
  await page.evaluate(async () => (await navigator.storage.getDirectory()).removeEntry('tracks', { recursive: true }))
  await relaunch(page)

  await rows(page).getByText('File missing').click()
  await press(page.getByRole('dialog'), 'Remove')
  await expect(screen(page).getByText('Import MP3, WAV or M4A files')).toBeVisible()
})

test('an album plays in order, and Now Playing has its lyrics, heart and album', async ({ page }) => {
  const album = { album: 'Lines', albumArtist: 'Odessa Vale', seconds: 72 }
  const extraFrames = [userFrame('USLT', '[00:00.00]Wires hum\n[00:50.00]Take me home\n[00:51.00]Goodnight')]
  await openOfflineLibrary(page)
  await importFiles(page, {
    'a.mp3': mp3({ ...album, title: 'Depot', track: '2' }),
    'b.mp3': mp3({ ...album, title: 'Night Tram', track: '1', extraFrames }),
  })
  await expect(screen(page).getByText('2 tracks · 1.1 MB')).toBeInViewport()
  await press(screen(page), 'Albums')
  await screen(page).getByTestId('group').click()
  await titlesFromTop(page).toEqual(['Night Tram', 'Depot'])
  await press(screen(page), 'Play all')
  await expectSound(page, /^blob:/)
  await expectAccessible(page)
  await press(screen(page), 'Back')

  await page.getByTestId('mini-player').getByText('Night Tram').click()
  const player = page.getByRole('dialog')
  await press(player, 'Favourite')
  await press(player, 'Lyrics')
  await press(player, 'Take me home')
  await expect(player.getByRole('button', { name: 'Goodnight', pressed: true })).toBeVisible()
  await expect(player.getByRole('button', { name: 'Unfavourite' })).toBeVisible()
  await expectAccessible(page)

  await press(player, 'Lines')
  await expect(screen(page).getByRole('heading', { name: 'Lines' })).toBeVisible()
})

test('selected tracks make a mix, in which one is edited and another is moved', async ({ page }) => {
  await openOfflineLibrary(page)
  await importFiles(page, { 'A.wav': wav(), 'B.wav': wav(), 'C.wav': wav() })
  await chooseInMenu(page, 'C', 'Select')
  await screen(page).getByRole('checkbox', { name: /^A/ }).click()
  await press(screen(page), 'Add to mix')
  await page.getByRole('textbox', { name: 'New mix' }).fill('Road')
  await expectAccessible(page)
  await press(page.getByRole('dialog'), 'Create')

  await press(screen(page), 'Mixes')
  await screen(page).getByRole('button', { name: 'Road 2 tracks' }).click()
  await chooseInMenu(page, 'C', 'Move up')
  await chooseInMenu(page, 'A', 'Edit')
  await page.getByRole('textbox', { name: 'Artist' }).fill('June')
  await expectAccessible(page)
  await press(page.getByRole('dialog'), 'Save')

  await titlesFromTop(page).toEqual(['C', 'A'])
  await expect(rows(page).filter({ hasText: 'June' })).toBeVisible()
})

test('a track in a codec that the browser lacks names that codec', async ({ page }) => {
  await openOfflineLibrary(page)
  await importFiles(page, { 'lossless.m4a': alac() })
  await expectSound(page)
  await titles(page).click()
  await expect(page.getByTestId('mini-player')).toContainText("This device can't play ALAC audio")
})
