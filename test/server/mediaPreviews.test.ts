import { readdir, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { folderSource } from '../../server/import/folderSource'
import { analysePcm } from '../../server/media/audio'
import { SAMPLE_RATE } from '../../server/media/spectrum'
import { audioFile, download, listenTo, opensOnRefrain, song, sound, tone } from '../support/songs'
import { setUpCatalog } from './support/catalog'

const catalog = setUpCatalog()

async function previews () {
  const songs = await catalog.feed()
  return Promise.all(songs.map(async song => ({ ...song, ...listenTo(await download(song.previewUrl)) })))
}

async function importSounds (sounds, options = {}) {
  for (const [index, samples] of sounds.entries()) await catalog.write(`${index}.flac`, audioFile(samples, 'flac'))
  await catalog.import(folderSource(catalog.folder, options))
  return previews()
}

test('a whole song gives 30 s that open on its refrain, with fades, and only that is stored', async () => {
  const songs = [song(1), song(2), song(3)]
  for (const [index, preview] of (await importSounds(songs)).entries()) {
    expect(opensOnRefrain(preview.startIn(songs[index]))).toBe(true)
    expect(preview).toMatchObject({ durationMs: 80_000, seconds: expect.closeTo(30, 0) })
    expect(preview.peakBetween(0, 0.04)).toBeLessThan(preview.peakBetween(1, 29) / 5)
    expect(preview.peakBetween(29.9, 31)).toBeLessThan(preview.peakBetween(1, 29) / 5)
  }
  const { mediaDir } = catalog.settings
  const files = await Promise.all((await readdir(mediaDir)).map(name => stat(join(mediaDir, name))))
  expect(files.map(({ size }) => size < 450_000)).toEqual([true, true, true])
})

test('quiet, loud and spiky sounds come out at one loudness, and none clips', async () => {
  const clicks = sound(10, time => Math.sin(3000 * time) * (time % 0.5 < 0.002 ? 1 : 0.03))
  const heard = await importSounds([song(1, 50, 0.005), song(2, 50, 0.65), tone(5, 440, 0.99), clicks])
  for (const { lufs, peakDb } of heard) {
    expect(Math.abs(lufs + 16.5)).toBeLessThan(1)
    expect(peakDb).toBeLessThan(-1)
  }
})

test('a file of 45 s is kept whole, and a longer one is cut', async () => {
  const heard = await importSounds([song(1, 45), song(1, 46), tone(0.25)])
  expect(heard.map(({ seconds }) => seconds)).toEqual([45, 30, 0.3].map(seconds => expect.closeTo(seconds, 0)))
})

test('silence stays silent, and a sound between silences is found', async () => {
  const drone = sound(150, time => time > 70 && time < 105 ? 0.3 * Math.sin(2000 * time) : 0)
  const [silent, found] = await importSounds([sound(60, () => 0), drone])
  expect(silent.peakBetween(0, 30)).toBe(0)
  expect(found.peakBetween(0.3, 0.6)).toBeGreaterThan(0.05)
  expect(found.peakBetween(25, 26)).toBeGreaterThan(0.05)
})

test('a two-hour mix is searched in its loudest part', async () => {
  const minute = level => {
    const samples = Int16Array.from({ length: 60 * SAMPLE_RATE }, (_, index) => level * Math.sin(index))
    return Buffer.from(samples.buffer)
  }
  async function * mix () {
    const [quiet, loud] = [minute(1000), minute(10_000)]
    for (let minutes = 0; minutes < 120; minutes++) yield minutes === 93 ? loud : quiet
  }
  const { durationMs, hookMs } = await analysePcm(mix(), 30)
  expect(durationMs).toBe(120 * 60_000)
  expect(Math.floor(hookMs / 600_000)).toBe(9)
})

test('the operator sets the length for an import, which never gives away a whole song', async () => {
  expect(await importSounds([song(1)], { previewSeconds: 10 })).toMatchObject([{ seconds: expect.closeTo(10, 0) }])
  expect(await importSounds([song(1)], { previewSeconds: 90 })).toMatchObject([{ seconds: expect.closeTo(60, 0) }])
  expect(await readdir(catalog.settings.mediaDir)).toHaveLength(1)
})

test("the operator sets a song's start, and it outlives the next import of the folder", async () => {
  const whole = song(1)
  const [{ id }] = await importSounds([whole])
  await catalog.importCsv(['title,artist,preview,preview_start', 'Harbour,Kai,0.flac,0:12'])
  const [chosen] = await previews()
  expect([chosen.id, chosen.durationMs, chosen.startIn(whole)]).toEqual([id, 80_000, expect.closeTo(12, 0)])
  expect(await importSounds([whole])).toMatchObject([{ previewUrl: chosen.previewUrl }])

  await expect(catalog.importCsv(['title,artist,preview,preview_start', 'Harbour,Kai,0.flac,80']))
    .rejects.toThrow('line 2: preview "0.flac" ends before its preview_start')
})
