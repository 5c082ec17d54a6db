import { expect, type Locator, type Page } from '@playwright/test'
import { topCard, topTitle } from './app'

/** Drags from an element's middle with the real mouse. `whileHeld` runs before it lets go. */
export async function drag (target: Locator, { x = 0, y = 0 }, whileHeld?: () => Promise<void>) {
  const { mouse } = target.page()
  // Hovering waits until the element has stopped moving.
  await target.hover()
  const box = await target.boundingBox()
  if (!box) throw new Error('The element left the page before the drag')
  await mouse.down()
  await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 8 })
  await whileHeld?.()
  await mouse.up()
}

/** Drags the top card past the threshold, waits until it is gone, and resolves to its title. */
export async function swipe (page: Page, kind: 'like' | 'skip') {
  const title = await topTitle(page)
  const width = await page.evaluate(() => innerWidth)
  await drag(topCard(page), { x: width * (kind === 'like' ? 0.45 : -0.45) })
  await expect(topCard(page).getByTestId('song-title').and(page.getByText(title, { exact: true }))).toHaveCount(0)
  return title
}
