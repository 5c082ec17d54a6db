import { readFile } from 'node:fs/promises'
import { expect, type Locator, type Page } from '@playwright/test'
import type { Song } from '@/types/song'
import { backupText, likesOf } from '../../support/backups'
import { goBack, openSettings, screen } from './app'

export const restoreButton = (page: Page) => screen(page).getByRole('button', { name: /^Restore from a file/ })

/** Settings must be open. */
export async function restoreFile (page: Page, content: string | Uint8Array) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), restoreButton(page).click()])
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) })
}

/** Fills Liked as a listener could, from a backup. The last song is the newest. */
export async function restoreLikes (page: Page, songs: Array<Partial<Song> & { title: string }>) {
  const defaults = { artist: 'Marlo Finch', source: 'catalog', storefront: 'AU' } as const
  const whole = songs.map((song, index) => ({ id: `restored-${index}`, ...defaults, ...song }))
  await openSettings(page)
  await restoreFile(page, backupText({ reactions: likesOf(whole) }))
  await expect(restoreButton(page)).toContainText('Added', { timeout: 150_000 })
  await goBack(page)
}

export async function downloadFrom (button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()])
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') }
}
