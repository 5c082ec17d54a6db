import { expect, type Frame, type Page } from '@playwright/test'
import { buildCatalog } from '../../../dev/catalog'
import { fullSongPath, mediaOf } from '../../../dev/catalog/entry'

declare const playedMedia: Set<HTMLMediaElement>

/** An init script. The player's media element is never in the document, so it is noted when it first plays. */
export function watchMedia () {
  const { play } = HTMLMediaElement.prototype
  Object.assign(window, { playedMedia: new Set() })
  HTMLMediaElement.prototype.play = function () {
    playedMedia.add(this)
    return play.call(this)
  }
}

/** What is really playing, or `undefined` in silence. Times are in seconds. */
export const sounding = (page: Page | Frame) => page.evaluate(() => {
  const isSounding = (media: HTMLMediaElement) =>
    !media.paused && media.readyState >= media.HAVE_FUTURE_DATA && media.currentTime > 0
  const [audio, another] = [...playedMedia].filter(isSounding)
  if (another) throw new Error('Two songs are sounding at once')
  return audio && { url: audio.currentSrc, position: audio.currentTime, duration: audio.duration }
})

export const expectSound = (page: Page | Frame, url: string | RegExp = /./) =>
  expect.poll(async () => (await sounding(page))?.url ?? '', 'what is sounding').toMatch(url)

export const expectSilence = (page: Page | Frame) =>
  expect.poll(() => sounding(page), 'what is sounding').toBeUndefined()

/** Waits until the audio that is sounding belongs to this song of the sample catalog. */
export async function expectSong (page: Page | Frame, title: string, mode: 'preview' | 'full' = 'preview') {
  const paths = buildCatalog()
    .filter(entry => entry.title === title)
    .flatMap(entry => (mode === 'full' ? fullSongPath(entry) : mediaOf(entry, path => path).previewUrl) ?? [])
  expect(paths, `audio for "${title}" in the sample catalog`).not.toEqual([])
  await expectSound(page, new RegExp(paths.join('|')))
}
