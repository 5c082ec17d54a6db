import { execFileSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import fc from 'fast-check'
import { deleteTracks } from '@/core/localLibrary/deleteTracks'
import { readTags } from '@/plugins/tags'
import { storedTrackSchema } from '@/types/localTrack'
import { songSchema } from '@/types/song'
import { songOf } from '@/utils/localSongs'
import { COVER, id3, m4a, mp3, wav } from '../../support/audioFiles'
import { pickable } from '../../support/files'
import { createUnlockedWorld, expectNothingLeftOver, openLibrary } from '../../support/localLibrary'

const READ_BUDGET = 4_000_000

/** Each is 4 s of noise. */
const ENCODINGS = {
  'cbr.mp3': '-map 0 -b:a 128k',
  'vbr.mp3': '-map 0 -q:a 4',
  'indexLast.m4a': '-map 0',
  'indexFirst.m4a': '-map 0 -movflags faststart',
  'fragments.m4a': '-map 0 -movflags empty_moov -frag_duration 500000',
  'keyed.m4a': '-map 0 -movflags use_metadata_tags -metadata title=Keyed -metadata replaygain_track_gain=-7.5',
  'alac.m4a': '-map 0 -c:a alac',
  'opus.mp4': '-map 0 -c:a libopus',
  'film.mp4': '-map 0 -map 1 -c:v mpeg4',
  'silentFilm.mp4': '-map 1 -c:v mpeg4',
  'pcm.wav': '-map 0 -ar 8000',
  'float.wav': '-map 0 -ar 8000 -c:a pcm_f32le',
  'adpcm.wav': '-map 0 -c:a adpcm_ms',
  'rf64.wav': '-map 0 -ar 8000 -rf64 always',
  'song.wma': '-map 0',
  'song.ogg': '-map 0',
  'song.flac': '-map 0',
  'song.webm': '-map 0',
  'song.aac': '-map 0',
  'song.aiff': '-map 0',
}

let encoded, world, app, bytesRead

const half = file => file.subarray(0, file.length / 2)
const noise = createHash('shake128', { outputLength: 200_000 }).digest()

beforeAll(() => {
  const cwd = mkdtempSync(join(tmpdir(), 'riffdeck-audio-'))
  const inputs = '-v error -f lavfi -i anoisesrc=d=4:seed=1 -f lavfi -i testsrc=d=4:s=32x32:r=2'
  const outputs = Object.entries(ENCODINGS).map(([name, options]) => `${options} ${name}`)
  execFileSync('ffmpeg', [inputs, ...outputs].join(' ').split(' '), { cwd })
  encoded = Object.fromEntries(Object.keys(ENCODINGS).map(name => [name, readFileSync(join(cwd, name))]))
  rmSync(cwd, { recursive: true })
})

beforeEach(async () => {
  jest.useFakeTimers()
  world = createUnlockedWorld()
  world.readTags = ({ size, read }, log) => readTags({
    size,
    async read (position, length) {
      const range = await read(position, length)
      bytesRead += range.length
      return range
    },
  }, log)
  app = await openLibrary(world)
})

test.each([
  ['an MP3 cut to 300 bytes', 'mp3', () => encoded['cbr.mp3'].subarray(0, 300)],
  ['an MP3 cut inside its tag', 'mp3', () => mp3({ cover: COVER }).subarray(0, 60)],
  ['an MP3 header before zeros', 'mp3', () => Buffer.concat([encoded['cbr.mp3'].subarray(0, 300)], 70_000)],
  ['a tag before noise', 'mp3', () => Buffer.concat([id3([['TIT2', 'Noise']]), noise])],
  ['an M4A cut before its index', 'm4a', () => half(encoded['indexLast.m4a'])],
  ['an M4A cut before its sound', 'm4a', () => encoded['indexFirst.m4a'].subarray(0, 1600)],
  ['a WAV cut after its header', 'wav', () => encoded['pcm.wav'].subarray(0, 100)],
  ['a video with no sound', 'm4a', () => encoded['silentFilm.mp4']],
  ...['wma', 'ogg', 'flac', 'webm', 'aac', 'aiff'].flatMap(kind => [
    [kind, 'mp3', () => encoded[`song.${kind}`]],
    [`${kind} behind an ID3 tag`, 'm4a', () => Buffer.concat([id3([['TIT2', 'Song']]), encoded[`song.${kind}`]])],
  ]),
])('%s, named .%s, is unsupported', async (_, extension, content) => {
  expect(await app.import(pickable(`song.${extension}`, content()))).toEqual(['unsupported'])
  expectNothingLeftOver(world, app)
})

test('what the parser threw at a broken file is logged', async () => {
  await app.import(pickable('song.mp3', mp3({ cover: COVER }).subarray(0, 60)))
  expect(await app.logged()).toContain('reading tags')
})

test.each([
  'cbr.mp3', 'vbr.mp3', 'indexFirst.m4a', 'fragments.m4a', 'pcm.wav', 'float.wav', 'adpcm.wav', 'rf64.wav',
])('%s is listed with the length that is left of it', async name => {
  await app.import(pickable(`1 ${name}`, encoded[name]), pickable(`2 ${name}`, half(encoded[name])))
  const [whole, cut] = app.tracks().map(track => track.durationMs)
  expect(Math.abs(whole - 4000)).toBeLessThan(100)
  expect(Math.abs(cut - 2000)).toBeLessThan(150)
})

test('a cut MP3 that is too long to count gets its length from its size', async () => {
  const file = Buffer.from(encoded['vbr.mp3'])
  const counts = file.indexOf('Xing') + 8
  // Its header now promises 10 minutes in 20 MB.
  file.writeUInt32BE(25_000, counts)
  file.writeUInt32BE(20_000_000, counts + 4)
  await app.import(pickable('long.mp3', file, { size: 10_000_000 }))
  expect(Math.round(app.tracks()[0].durationMs / 1000)).toBe(300)
})

test.each([
  ['alac.m4a', { format: 'm4a', codec: 'ALAC' }],
  ['opus.mp4', { format: 'm4a', codec: 'Opus' }],
  ['adpcm.wav', { format: 'wav', codec: 'ADPCM' }],
  ['float.wav', { format: 'wav', codec: undefined }],
  ['film.mp4', { format: 'm4a', codec: undefined }],
  ['keyed.m4a', { displayName: 'Keyed', trackGainDb: -7.5 }],
])('%s is imported as %j', async (name, expected) => {
  await app.import(pickable('song.m4a', encoded[name]))
  expect(app.tracks()).toMatchObject([expected])
})

test('the search for sound gives up early on the bytes of erased flash memory', async () => {
  bytesRead = 0
  const erased = Buffer.concat([id3([['TIT2', 'Erased']]), Buffer.alloc(100), Buffer.alloc(500_000, 0xff)])
  expect(await app.import(pickable('song.mp3', erased))).toEqual(['unsupported'])
  expect(bytesRead).toBeLessThan(200_000)
})

test("a file that the disk can't read is not called unsupported", async () => {
  jest.spyOn(world.files, 'open').mockResolvedValue({ size: 9000, read: () => Promise.reject(new Error('EIO')) })
  expect(await app.import(pickable('song.mp3', mp3()))).toEqual(['unreadable'])
  expect(await app.logged()).toEqual(['importing a file'])
})

test('a cut or corrupted file gets one result, within the read budget, and leaves nothing behind', async () => {
  const tags = { title: 'Night Tram', artist: 'Odessa Vale', album: 'Lines', track: '2', cover: COVER, seconds: 0.5 }
  const originals = { ...encoded, 'tagged.mp3': mp3(tags), 'tagged.wav': wav(tags), 'tagged.m4a': m4a(tags) }
  // Headers and tags lie near the ends of a file, and a negative place counts from its end.
  const place = fc.oneof(fc.nat(200), fc.integer({ min: -1500, max: 1500 }), fc.nat(60_000))
  const damage = fc.record({
    name: fc.constantFrom(...Object.keys(originals)),
    extension: fc.constantFrom('mp3', 'wav', 'm4a'),
    changes: fc.array(fc.tuple(place, fc.oneof(fc.nat(255), fc.constantFrom(0, 255))), { maxLength: 12 }),
    end: fc.option(place, { nil: undefined, freq: 2 }),
    zerosAfter: fc.constantFrom(0, 0, 0, 0, 0, 30_000_000),
  })
  const seen = new Set()

  await fc.assert(fc.asyncProperty(damage, async ({ name, extension, changes, end, zerosAfter }) => {
    const whole = Buffer.from(originals[name])
    for (const [at, byte] of changes) whole[at < 0 ? whole.length + at : at] = byte
    const file = whole.subarray(0, end)
    bytesRead = 0

    const outcomes = await app.import(pickable(`song.${extension}`, file, { size: file.length + zerosAfter }))

    expect(outcomes).toEqual([app.tracks().length === 1 ? 'imported' : 'unsupported'])
    expect(bytesRead).toBeLessThan(READ_BUDGET)
    expectNothingLeftOver(world, app)
    for (const track of app.tracks()) {
      expect(storedTrackSchema.parse(JSON.parse(world.disk.values.get(`track:${track.id}`)))).toEqual(track)
      expect(songSchema.safeParse(songOf(track)).error).toBeUndefined()
    }
    seen.add(outcomes[0])
  }).afterEach(() => app.run(deleteTracks(app.tracks().map(songOf)))), { seed: 18, numRuns: 300 })

  expect(seen).toEqual(new Set(['imported', 'unsupported']))
})
