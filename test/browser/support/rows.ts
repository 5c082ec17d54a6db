import { expect } from '@playwright/test'
import { screen } from './app'

export const rowTitles = page => screen(page).getByTestId('song-row').getByTestId('song-title')

export const rowOf = (page, title) => screen(page).getByTestId('song-row').filter({ has: page.getByText(title, { exact: true }) })

/** Presses a button of the open sheet or dialog, and waits until that has closed. */
export async function answerDialog (page, name) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
}

export async function chooseFromMenu (page, title, item) {
  await screen(page).getByRole('button', { name: `More options for ${title}`, exact: true }).first().click()
  await answerDialog(page, item)
}
