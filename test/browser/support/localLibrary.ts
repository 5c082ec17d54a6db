import type { Page } from '@playwright/test'
import { screen } from './app'

export async function openPicker (page: Page) {
  const button = screen(page).getByRole('button', { name: 'Import', exact: true })
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()])
  return chooser
}

/** Presses Import, and chooses files given by name. */
export async function importFiles (page: Page, files: Record<string, Buffer>) {
  const chooser = await openPicker(page)
  const mimeType = 'application/octet-stream'
  await chooser.setFiles(Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType })))
}
