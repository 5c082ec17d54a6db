import { createCacheFolder } from '@/plugins/cacheFolder'
import { disk, unlink } from '../support/native/fs'
import { platforms, runOnPhone, settle } from '../support/native/trackPlayerPhone'

const MAX_BYTES = 100
const NAME = 'a1-preview-b2'
const SOURCE = { url: 'https://catalog.example/previews/7', headers: { Authorization: 'Bearer 1' } }
const clip = (start, size = MAX_BYTES) => Buffer.from(start.padEnd(size), 'latin1')

describe.each(platforms)('the cache folder on %s', platform => {
  let folder
  runOnPhone(platform)
  beforeEach(() => {
    disk.reset()
    folder = createCacheFolder()
  })

  async function startKeeping () {
    const controller = new AbortController()
    const outcome = folder.download(SOURCE, NAME, { maxBytes: MAX_BYTES, signal: controller.signal })
      .catch(error => error.name)
    await settle()
    return { outcome, controller, download: disk.downloads.at(-1) }
  }

  async function keep (body, response?) {
    const { outcome, download } = await startKeeping()
    download.respond(body, response)
    await settle()
    return outcome
  }

  test.each([
    ['mp3', 'ID3\x04'],
    ['mp3', '\xff\xfb\x90'],
    ['m4a', '\0\0\0\nftypM4A'],
    ['wav', 'RIFF\0\0\0\0WAVE'],
    ['jpg', '\xff\xd8\xff\xe0'],
    ['webp', 'RIFF\0\0\0\0WEBP'],
  ])('a file is named .%s by its content, until it is removed', async (extension, start) => {
    const kept = await keep(clip(start))
    expect(kept).toMatchObject({ name: NAME, url: `file:///app/Caches/clips/${NAME}.${extension}`, bytes: MAX_BYTES })
    expect(disk.downloads[0].options.headers).toEqual(SOURCE.headers)
    expect([...disk.files]).toEqual([[`/app/Caches/clips/${NAME}.${extension}`, clip(start)]])

    await folder.remove(kept)
    await folder.remove(kept)
    expect(disk.files.size).toBe(0)
  })

  test.each([
    ['a 404', clip('ID3'), { statusCode: 404 }],
    ["a captive portal's page", clip('<!doctype html>'), {}],
    ['an empty answer', clip('', 0), {}],
    ['a clip one byte too big', clip('ID3', MAX_BYTES + 1), {}],
    ['a big clip of unstated length', clip('ID3', MAX_BYTES + 1), { contentLength: -1 }],
  ])('%s is refused, and leaves nothing behind', async (_, body, response) => {
    expect(await keep(body, response)).toBe('DownloadError')
    expect(disk.files.size).toBe(0)
  })

  test('an abort is answered at once, and bytes that still arrive are deleted', async () => {
    const { outcome, controller, download } = await startKeeping()
    controller.abort()
    expect(await outcome).toBe('DownloadError')
    expect(download.isStopped).toBe(true)

    download.respond(clip('ID3'))
    await settle()
    expect(disk.files.size).toBe(0)
  })

  test.each([false, true])('a lost connection ends the fetch (resumable: %p)', async isResumable => {
    const { outcome, download } = await startKeeping()
    download.fail({ isResumable })
    await settle(60000)
    expect(await Promise.race([outcome, 'still waiting'])).toBe('DownloadError')
  })

  test('a launch finds the finished files, and deletes unfinished ones and those of the first release', async () => {
    const kept = await keep(clip('ID3'))
    disk.files.set('/app/Caches/clips/7', clip('ID3', 10))
    disk.files.set('/app/Caches/clips/3.mp3', clip('ID3'))

    expect(await createCacheFolder().list()).toEqual([{ ...kept, savedAt: expect.any(Number) }])
    expect(disk.files.size).toBe(1)
  })

  test('clips are kept again after the system has cleared the folder', async () => {
    await keep(clip('ID3'))
    await unlink('/app/Caches/clips')
    expect(await keep(clip('ID3'))).toMatchObject({ name: NAME })
    expect(disk.files.size).toBe(1)
  })
})
