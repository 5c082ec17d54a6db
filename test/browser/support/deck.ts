import { expect, type Locator, type Page } from '@playwright/test'
import { buildCatalog } from '../../../dev/catalog'
import { screen, topCard } from './app'
import { expectSong } from './sound'

/** The first feed's songs in the order of its cards. */
export const FIRST_SONGS = buildCatalog(30)
export const FIRST_TITLES = FIRST_SONGS.map(song => song.title)

export const button = (scope: Page | Locator, name: string | RegExp) => scope.getByRole('button', { name, exact: true })

export const screenButton = (page: Page, name: string | RegExp) => button(screen(page), name)

export const deckButton = (page: Page, name: string) => button(page.getByTestId('deck'), name)

/** The card seen and the song heard are this one. */
export async function expectCard (page: Page, title: string, mode?: 'full') {
  await expect(topCard(page).getByTestId('song-title')).toHaveText(title)
  await expectSong(page, title, mode)
}

/** Opens the app and stops its clock, so that a slow machine can't use up a time limit. */
export async function openWithClockStopped (page: Page, open: () => Promise<void>) {
  await page.clock.install()
  await open()
  await expectCard(page, FIRST_TITLES[0]!)
  await page.clock.pauseAt(Date.now() + 60_000)
}

export async function openNowPlaying (page: Page) {
  await page.getByTestId('mini-player').getByRole('button', { name: 'Now Playing' }).click()
  return page.getByRole('dialog', { name: 'Now Playing' })
}
