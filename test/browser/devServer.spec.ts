import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { createTestDatabase } from '../support/database'
import { audioFile, download, listenTo, opensOnRefrain, song } from '../support/songs'
import { address, expect, expectSound, passOnboarding, screen, swipe, test, topCard, topTitle } from './support'
import { expectStoredReactions } from './support/stored'

const PREVIEW = ['--import', 'tsx', 'dev/server/main.ts', '--production']

const runNode = (args: string[], env) =>
  spawnSync(process.execPath, args, { env: { ...process.env, ...env }, encoding: 'utf8' })

async function readAddress (output) {
  for await (const line of createInterface(output)) {
    const [url] = /http:\S+/.exec(line) ?? []
    if (url) return url
  }
  throw new Error('The preview ended without printing its address')
}

test('with DATABASE_URL, an imported folder plays from its refrains until Ctrl-C', async ({ page }, testInfo) => {
  test.setTimeout(900_000)
  const database = await createTestDatabase()
  const env = { DATABASE_URL: database.url, MEDIA_DIR: testInfo.outputPath('media'), PORT: '0' }
  const preview = spawn(process.execPath, PREVIEW, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  })

  try {
    const origin = await readAddress(preview.stdout)
    const readFeed = async () => (await (await fetch(`${origin}/v1/feeds/fresh/all?storefront=AU`)).json()).songs
    expect(await readFeed()).toEqual([])

    const folder = testInfo.outputPath('songs')
    await mkdir(folder)
    const sounds = { flac: song(1), m4a: song(2), mp3: song(3), opus: song(4) }
    for (const [format, sound] of Object.entries(sounds)) {
      await writeFile(join(folder, `${format}.${format}`), audioFile(sound, format))
    }
    expect(runNode(['--import', 'tsx', 'server/cli.ts', 'import', folder], env).status).toBe(0)
    const songs = await readFeed()

    async function expectRefrain () {
      const title = await topTitle(page)
      const url = `${origin}/${songs.find(song => song.title === title).previewUrl}`
      await expectSound(page, url)
      await expect(topCard(page)).toContainText('Preview')
      expect(opensOnRefrain(listenTo(await download(url)).startIn(sounds[title]))).toBe(true)
    }

    // An imported song has no full stream, even for a subscriber.
    await page.goto(origin + address({ subscriber: true }))
    await passOnboarding(page, 'Allow')
    await expectRefrain()
    await swipe(page, 'like')
    await expectStoredReactions(page, { likes: 1, skips: 0 })

    await page.goto(origin + address({ release: true }))
    for (let left = songs.length - 1; left > 0; left--) {
      await expectRefrain()
      await swipe(page, 'skip')
    }
    await expect(screen(page)).toContainText("You've heard everything here")
    await expect(page.getByTestId('ad-banner')).toHaveCount(0)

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
