import { DESKTOP, expect, expectAccessible, openTab, passOnboarding, screen, test, topCard } from './support'

test.use({ viewport: DESKTOP })

const control = (page, name: string) => page.getByRole('button', { name, exact: true })

async function openDesktop (page, answer?) {
  await page.goto('/')
  const app = page.frameLocator('iframe')
  await passOnboarding(app, answer)
  await expect(topCard(app)).toBeVisible()
  return app
}

test("the app's window is the chosen device's size", async ({ page }) => {
  const app = await openDesktop(page)
  const size = () => app.locator('body').evaluate(() => [innerWidth, innerHeight])
  await expect.poll(size).toEqual([390, 844])
  await expectAccessible(page)

  await control(page, 'Tablet').click()
  await control(page, 'Landscape').click()
  await expect.poll(size).toEqual([1180, 820])
})

test('a switch reaches the running app, and the address keeps it', async ({ page }) => {
  const app = await openDesktop(page, 'Allow')
  await expect(app.getByTestId('ad-banner')).toBeVisible()

  await control(page, 'Remove Ads').click()
  await expect(app.getByTestId('ad-banner')).toHaveCount(0)
  await control(page, 'Subscriber').click()
  await openTab(app, 'Playlists')
  await expect(screen(app).getByText('Late Night Drive')).toBeVisible()

  await expect(page).toHaveURL('/?subscriber=1&owned=remove_ads')
  await page.reload()
  await expect(topCard(app)).toContainText('Full')
})

test('airplane mode cuts off requests and media until it is turned off', async ({ page, allowConsole }) => {
  allowConsole(/net::ERR_(EMPTY_RESPONSE|CONNECTION_RESET)/)
  const app = await openDesktop(page)
  const loadsCover = () => app.locator('body').evaluate(() =>
    Object.assign(new Image(), { src: `/media/covers/1.jpg?${Math.random()}` }).decode().then(() => true, () => false))

  await control(page, 'Airplane mode').click()
  await expect(app.getByTestId('offline-banner')).toBeVisible()
  expect(await loadsCover()).toBe(false)

  await control(page, 'Airplane mode').click()
  await expect(app.getByTestId('offline-banner')).toHaveCount(0)
  expect(await loadsCover()).toBe(true)
})

test('Reinstall brings back a fresh install', async ({ page }) => {
  const app = await openDesktop(page)
  await app.getByRole('button', { name: 'Like', exact: true }).click()
  await openTab(app, 'Liked & Recent')
  await expect(screen(app).getByTestId('song-row')).toHaveCount(1)

  await control(page, 'Reinstall').click()
  await passOnboarding(app)
  await openTab(app, 'Liked & Recent')
  await expect(app.getByText('Swipe right on songs you love')).toBeVisible()
})

const FRAMELESS = {
  'a narrow window': { viewport: { width: 390, height: 844 } },
  'a touch screen': { hasTouch: true },
}

for (const [device, options] of Object.entries(FRAMELESS)) {
  test.describe(() => {
    test.use(options)
    test(`the app fills the page on ${device}`, async ({ page }) => {
      await page.goto('/')
      await passOnboarding(page)
      await expect(page.getByText('Dev controls')).toHaveCount(0)
    })
  })
}

test('a bad switch in the address is named', async ({ request }) => {
  const response = await request.get('/?purchase=maybe')
  expect(response.status()).toBe(400)
  expect(await response.text()).toMatch(/bad switch[^]*"pending"[^]*purchase/)
})

test('the latency switch delays media', async ({ request }) => {
  const start = performance.now()
  await expect(await request.get('/media/covers/1.jpg?latency=1000')).toBeOK()
  expect(performance.now() - start).toBeGreaterThan(990)
})
