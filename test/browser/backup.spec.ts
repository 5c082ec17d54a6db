import {
  expect, expectAccessible, goBack, openApp, openSettings, openTab, passOnboarding, pressDevControl, screen, swipe,
  test, topCard,
} from './support'
import { rowTitles } from './support/rows'
import { downloadFrom, restoreButton, restoreFile } from './support/transfer'

const filesIn = (page, name) => page.evaluate(async name => {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(name)
  return Array.fromAsync(folder.keys())
}, name)

const backUpButton = page => screen(page).getByRole('button', { name: /^Back up to a file/ })

test('a backup brings likes and skips to a new install, where bad files change nothing', async ({ page }) => {
  await openApp(page)
  const reacted = [await swipe(page, 'like'), await swipe(page, 'skip'), await swipe(page, 'like')]
  await openSettings(page)
  await expect(backUpButton(page)).toContainText('No backup yet of 2 likes')
  const { name, text } = await downloadFrom(backUpButton(page))
  expect(name).toMatch(/^riffdeck-backup-.*\.json$/)
  await expect(screen(page).getByText(/^Backed up 2 likes/)).toBeVisible()
  expect(await filesIn(page, 'transfer')).toEqual([])

  await goBack(page)
  await swipe(page, 'like')
  await openSettings(page)
  await expect(backUpButton(page)).toContainText(/Last made (today|yesterday)\. 1 like since\./)

  await pressDevControl(page, 'Reinstall')
  await passOnboarding(page)
  await openTab(page, 'Liked & Recent')
  await expect(screen(page).getByText('Swipe right on songs you love')).toBeVisible()
  await openSettings(page)

  for (const [content, cause] of [
    ['%PDF-1.7', "isn't a Riffdeck backup"],
    [text.slice(0, -10), 'cut off'],
    [text.replace('"backupVersion": 1', '"backupVersion": 2'), 'newer version'],
  ]) {
    await restoreFile(page, content)
    await expect(restoreButton(page)).toContainText(cause)
  }
  await expectAccessible(page)

  await restoreFile(page, text)
  await expect(restoreButton(page)).toContainText(/Added 2 likes(,| and) 1 skip/)
  expect(await filesIn(page, 'restore')).toEqual([])

  await goBack(page)
  await expect(rowTitles(page)).toHaveText([reacted[2], reacted[0]])
  await openTab(page, 'Discover')
  for (const title of reacted) await expect(topCard(page).getByTestId('song-title')).not.toHaveText(title)
})
