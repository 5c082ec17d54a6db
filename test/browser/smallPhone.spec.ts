import { range } from '@/utils/lists'
import { expect, openApp, openTab, screen, test } from './support'
import { chooseFromMenu } from './support/rows'
import { restoreLikes } from './support/transfer'

test.use({ viewport: { width: 320, height: 568 } })

test('a selection starts with rows in view', async ({ page }) => {
  await openApp(page)
  await restoreLikes(page, range(0, 10).map(index => ({ title: `Song ${index}`, genre: index % 2 ? 'Pop' : 'Jazz' })))
  await openTab(page, 'Liked & Recent')
  await chooseFromMenu(page, 'Liked', 'Select songs')

  await expect(screen(page).getByRole('checkbox').nth(1)).toBeInViewport({ ratio: 1 })
})
