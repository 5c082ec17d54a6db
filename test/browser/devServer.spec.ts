import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { COVER, wav } from '../support/audioFiles'
import { createTestDatabase } from '../support/database'
import { address, expect, expectSong, expectSound, passOnboarding, screen, swipe, test, topCard, topTitle } from './support'
import { expectStoredReactions } from './support/stored'

const PREVIEW = ['--import', 'tsx', 'dev/server/main.ts', '--production']

const runNode = (args: string[], env) => spawnSync(process.execPath, args, { env: { ...process.env, ...env }, encoding: 'utf8' })

async function readAddress (output) {
  for await (const line of createInterface(output)) {
    const [url] = /http:\S+/.exec(line) ?? []
    if (url) return url
  }
  throw new Error('The preview ended without printing its address')
}

test('with DATABASE_URL, feeds, search and clips come from the catalog server until Ctrl-C', async ({ page }, testInfo) => {
  test.setTimeout(900_000)
  const database = await createTestDatabase()
  const env = { DATABASE_URL: database.url, MEDIA_DIR: testInfo.outputPath('media'), PORT: '0' }
  const preview = spawn(process.execPath, PREVIEW, { env: { ...process.env, ...env }, stdio: ['ignore', 'pipe', 'inherit'] })

  try {
    const origin = await readAddress(preview.stdout)
    await page.goto(origin + address())
    const [feed] = await Promise.all([page.waitForResponse(`${origin}/v1/feeds/**`), passOnboarding(page)])
    const [first, second] = (await feed.json()).songs
    await expectSong(page, first.title)
    expect(await swipe(page, 'like')).toBe(first.title)
    await expectSong(page, second.title)

    await expectStoredReactions(page, { likes: 1, skips: 0 })
    await page.reload()
    expect(await topTitle(page)).toBe(second.title)
    await expect(topCard(page)).toContainText('Preview')

    const folder = testInfo.outputPath('clips')
    await mkdir(folder)
    await writeFile(join(folder, 'clip.wav'), wav({ seconds: 60, cover: COVER, title: 'Zugzwang Waltz', artist: 'The Operators' }))
    expect(runNode(['--import', 'tsx', 'server/cli.ts', 'import', folder], env).status).toBe(0)

    await page.getByRole('button', { name: 'Search', exact: true }).click()
    await screen(page).locator('input').fill('zugzwang')
    await page.keyboard.press('Enter')
    await screen(page).getByText('Zugzwang Waltz').click()
    await expectSound(page, `${origin}/v1/media/`)

    await page.close()
    preview.kill('SIGINT')
    expect(await once(preview, 'exit')).toEqual([0, null])
    await expect(fetch(origin)).rejects.toThrow()
  } finally {
    preview.kill()
    await database.drop()
  }
})

test('a port that is in use is named before anything is built', ({ baseURL }) => {
  const { port } = new URL(baseURL)
  const { status, stdout, stderr } = runNode(PREVIEW, { PORT: port })
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' })
  expect(stderr).toContain(`Port ${port} is in use`)
})
