import { expect, type Page } from '@playwright/test'

export const DESKTOP = { width: 1280, height: 900 }

type Action = 'Approve pending purchase' | 'Refund purchases' | 'Reinstall'

/** Presses one of the dev controls on the desktop page, and then launches the app again as it was opened. */
export async function pressDevControl (page: Page, name: Action) {
  const url = page.url()
  const viewport = page.viewportSize() ?? DESKTOP
  await page.goto('about:blank')
  await page.setViewportSize(DESKTOP)
  // The framed app is kept from starting, so that the test sees its next launch.
  await page.route('/?frame=0', route => route.fulfill({ contentType: 'text/html', body: '' }))
  await page.goto('/')
  await expect(page.getByTitle('Riffdeck')).toBeVisible()

  await Promise.all([page.waitForEvent('frameattached'), page.getByRole('button', { name }).click()])

  await page.unroute('/?frame=0')
  await page.setViewportSize(viewport)
  await page.goto(url)
}
