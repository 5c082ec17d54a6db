import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { cp, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { promisify } from 'node:util'
import { runScript } from '../support/serverProcess'
import { audioFile, picture, tone } from '../support/songs'
import { setUpCatalog } from './support/catalog'

const catalog = setUpCatalog()

test('the built server and its command run outside the checkout, with Node and ffmpeg alone', async () => {
  expect(await runScript('scripts/buildServer.ts', [], {}).ended).toMatchObject({ code: 0 })
  await cp(join(__dirname, '../../out/server'), catalog.folder, { recursive: true })
  for (const name of ['server.mjs', 'catalog.mjs']) {
    const sources = (await readFile(join(catalog.folder, name), 'utf8')).match(/^\/\/ (src|node_modules)\/.*/gm)
    expect(sources.filter(source => /src\/(?!types)|node_modules\/(react|expo)/y.test(source.slice(3)))).toEqual([])
  }

  const options = { cwd: catalog.folder, env: { ...catalog.env, PATH: process.env.PATH, PORT: '0' } }
  await catalog.write('music/a.flac', audioFile(tone(1), 'flac', { tags: { title: 'Tide' }, cover: picture('64x64') }))
  await promisify(execFile)(process.execPath, ['catalog.mjs', 'import', 'music'], options)

  const server = spawn(process.execPath, ['server.mjs'], { ...options, stdio: ['ignore', 'pipe', 'inherit'] })
  const ended = once(server, 'close')
  try {
    const [line] = await Promise.race([once(createInterface(server.stdout), 'line'), ended])
    const [url] = /http:[/\d.:]+/.exec(line)
    const { songs } = await (await fetch(`${url}/v1/search?storefront=AU&term=tide`)).json()
    for (const path of ['health', 'openapi.json', songs[0].previewUrl, songs[0].artworkUrl]) {
      expect([path, (await fetch(`${url}/${path}`, { method: 'HEAD' })).status]).toEqual([path, 200])
    }
  } finally {
    server.kill()
  }
  expect(await ended).toEqual([0, null])
})
