import { createClipStore } from '@/plugins/clips'
import { disk, unlink } from '../support/native/fs'
import { platforms, runOnPhone, settle } from '../support/native/trackPlayerPhone'

const MAX_BYTES = 100
const clip = (start, size = MAX_BYTES) => Buffer.from(start.padEnd(size), 'latin1')

describe.each(platforms)('clips on %s', platform => {
  let clips
  runOnPhone(platform)
  beforeEach(() => {
    disk.reset()
    clips = createClipStore()
  })

  async function startKeeping () {
    const controller = new AbortController()
    const outcome = clips.keep('https://catalog.example/previews/7', { maxBytes: MAX_BYTES, signal: controller.signal }).catch(() => 'refused')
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
  ])('a clip is named .%s by its content, until it is discarded', async (extension, start) => {
    const kept = await keep(clip(start))
    expect(kept).toBe(`file:///app/Caches/clips/1.${extension}`)
    expect([...disk.files]).toEqual([[`/app/Caches/clips/1.${extension}`, clip(start)]])

    await clips.discard(kept)
    await clips.discard(kept)
    expect(disk.files.size).toBe(0)
  })

  test.each([
    ['a 404', clip('ID3'), { statusCode: 404 }],
    ["a captive portal's page", clip('<!doctype html>'), {}],
    ['an empty answer', clip('', 0), {}],
    ['a clip one byte too big', clip('ID3', MAX_BYTES + 1), {}],
    ['a big clip of unstated length', clip('ID3', MAX_BYTES + 1), { contentLength: -1 }],
  ])('%s is refused, and leaves nothing behind', async (_, body, response) => {
    expect(await keep(body, response)).toBe('refused')
    expect(disk.files.size).toBe(0)
  })

  test('an abort is answered at once, and bytes that still arrive are deleted', async () => {
    const { outcome, controller, download } = await startKeeping()
    controller.abort()
    expect(await outcome).toBe('refused')
    expect(download.isStopped).toBe(true)

    download.respond(clip('ID3'))
    await settle()
    expect(disk.files.size).toBe(0)
  })

  test.each([false, true])('a lost connection ends the fetch (resumable: %p)', async isResumable => {
    const { outcome, download } = await startKeeping()
    download.fail({ isResumable })
    await settle(60000)
    expect(await Promise.race([outcome, 'still waiting'])).toBe('refused')
  })

  test('a launch starts with an empty folder', async () => {
    await keep(clip('ID3'))
    createClipStore()
    await settle()
    expect(disk.files.size).toBe(0)
  })

  test('clips are kept again after the system has cleared the folder', async () => {
    await keep(clip('ID3'))
    await unlink('/app/Caches/clips')
    expect(await keep(clip('ID3'))).toBe('file:///app/Caches/clips/2.mp3')
  })
})
