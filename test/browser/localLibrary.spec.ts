import { COVER, mp3, PDF, wav } from '../support/audioFiles'
import { expect, expectAccessible, expectSilence, expectSound, openApp, openTab, screen, test } from './support'

const TRAM = mp3({ title: 'Night Tram', artist: 'Odessa Vale', seconds: 72, cover: COVER })

const rows = page => screen(page).getByTestId('song-row')
const titles = page => rows(page).getByTestId('song-title')
const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click()

async function openOfflineLibrary (page) {
  await openApp(page, { owned: ['offline_library'] })
  await openTab(page, 'Offline Library')
}

/** Presses Import, and chooses files given as `{ name: bytes }`. */
async function importFiles (page, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), screen(page).getByRole('button', { name: 'Import', exact: true }).click()])
  await chooser.setFiles(Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'application/octet-stream' })))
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

test('the list sorts by date or name, and is searched by name and artist', async ({ page }) => {
  // Recycled rows stay where they were in the document.
  const fromTop = () => titles(page).evaluateAll(nodes => nodes.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y).map(node => node.textContent))
  await openOfflineLibrary(page)
  await importFiles(page, { 'Après.wav': wav(), 'tram.mp3': TRAM })
  await importFiles(page, { 'Zinc.wav': wav(), 'TRAM.MP3': TRAM })
  await expect(screen(page).getByTestId('import-refusal')).toHaveText([/TRAM\.MP3.*Already in your library/])
  await expect.poll(fromTop).toEqual(['Zinc', 'Après', 'Night Tram'])

  await press(screen(page), 'Sort')
  await press(page.getByRole('dialog'), 'Name')
  await expect.poll(fromTop).toEqual(['Après', 'Night Tram', 'Zinc'])

  const search = screen(page).getByRole('searchbox')
  await search.fill('APRES')
  await expect(titles(page)).toHaveText(['Après'])
  await search.fill('vale')
  await expect(titles(page)).toHaveText(['Night Tram'])
  await search.fill('polka')
  await expect(screen(page).getByText('No matching tracks')).toBeVisible()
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
