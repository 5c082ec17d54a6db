import { expect, type Page } from '@playwright/test'
import { openTab, screen, topCard } from './app'
import { rowTitles } from './rows'

export const sheet = (page: Page) => page.getByRole('dialog', { name: 'Add to Playlist' })

export const playlistRow = (within, name: string) => within.getByTestId('playlist-row').filter({ hasText: name })

export async function openSheet (page: Page) {
  await topCard(page).getByRole('button', { name: 'Add to Playlist' }).click()
  await expect(sheet(page)).toBeVisible()
}

export async function openPlaylist (page: Page, name: string) {
  await openTab(page, 'Playlists')
  await playlistRow(screen(page), name).click()
  await expect(screen(page).getByRole('heading', { name })).toBeVisible()
}

/** Collects the name of each write that reaches the music service from now on. */
export function recordWrites (page: Page) {
  const writes: string[] = []
  page.on('request', request => {
    const write = request.url().match(/\/music\/(createPlaylist|renamePlaylist|addToPlaylist)/)?.[1]
    if (write) writes.push(write)
  })
  return writes
}

/** Has the service answer the next such call with an error. */
export const failOnce = (page: Page, call: string) =>
  page.route(`**/music/${call}*`, route => route.fulfill({ status: 500 }), { times: 1 })

/** The titles of the mounted rows from the top down. A list recycles rows, so the document's order is not theirs. */
export const titlesShown = (page: Page) => rowTitles(page).evaluateAll(titles => titles
  .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
  .map(title => title.textContent))
