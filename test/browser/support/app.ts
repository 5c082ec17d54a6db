import { expect, type FrameLocator, type Page } from '@playwright/test'
import { DEFAULT_SWITCHES, formatSwitches, parseSwitches, type Switches } from '../../../dev/switches'

/** The page, or the app's iframe beside the dev controls. */
type App = Page | FrameLocator

type TabLabel = 'Discover' | 'Liked & Recent' | 'Playlists' | 'Offline Library'

type Answer = 'Allow' | 'Not now'

export function address (switches: Partial<Switches> = {}) {
  const query = formatSwitches({ ...DEFAULT_SWITCHES, ...switches })
  return `/?frame=0&${query}`
}

/** The tab or page on show. Other tabs stay in the document, so look for rows inside this. */
export const screen = (app: App) => app.getByRole('main')

export const topCard = (app: App) => app.getByTestId('top-card')

export const topTitle = (app: App) => topCard(app).getByTestId('song-title').innerText()

export async function passOnboarding (app: App, answer: Answer = 'Not now') {
  await app.getByRole('button', { name: answer, exact: true }).click()
  await expect(app.getByRole('tab', { name: 'Discover' })).toBeVisible()
}

/** Opens a fresh install on Discover. Onboarding gets "Allow" by default if the switches say how that turns out. */
export async function openApp (page: Page, switches: Partial<Switches> = {}, answer?: Answer) {
  const defaultAnswer = switches.subscriber || switches.auth ? 'Allow' : 'Not now'
  await page.goto(address(switches))
  await passOnboarding(page, answer ?? defaultAnswer)
}

export async function openTab (app: App, name: TabLabel) {
  await app.getByRole('tab', { name }).click()
  await expect(app.getByRole('tab', { name, selected: true })).toBeVisible()
}

export async function openSettings (app: App) {
  await screen(app).getByRole('button', { name: 'Settings', exact: true }).click()
  await expect(app.getByRole('heading', { name: 'Settings', exact: true })).toBeVisible()
}

export const goBack = (app: App) => screen(app).getByRole('button', { name: 'Back', exact: true }).click()

/** The stand-ins see the change at their next call. The app isn't told. */
export async function setSwitches (page: Page, changes: Partial<Switches>) {
  const next = address({ ...parseSwitches(new URL(page.url()).search), ...changes })
  await page.evaluate(url => history.replaceState(null, '', url), next)
}

export async function setForeground (page: Page, isForeground: boolean) {
  await page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true })
    document.dispatchEvent(new Event('visibilitychange'))
  }, isForeground ? 'visible' : 'hidden')
}
