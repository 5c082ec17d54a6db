import { expect, type Page } from '@playwright/test'
import { screen } from './app'

const rows = (page: Page) => screen(page).getByTestId('song-row')

export const rowTitles = (page: Page) => rows(page).getByTestId('song-title')

export const rowOf = (page: Page, title: string) => rows(page).filter({ has: page.getByText(title, { exact: true }) })

/** Presses a button of the open sheet or dialog, and waits until that has closed. */
export async function answerDialog (page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
}

export async function chooseFromMenu (page: Page, title: string, item: string) {
  await screen(page).getByRole('button', { name: `More options for ${title}`, exact: true }).first().click()
  await answerDialog(page, item)
}
