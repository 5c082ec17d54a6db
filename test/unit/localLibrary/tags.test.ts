import { createHash } from 'node:crypto'
import { gzipSync } from 'node:zlib'
import fc from 'fast-check'
import { readTags } from '@/plugins/tags'
import { COVER, id3, m4a, mp3, mpegFrames, PDF, pictureFrame, wav } from '../../support/audioFiles'

const MB = 1024 * 1024

/** Every read in these tests is held to the budget. */
async function tagsOf (...parts) {
  const file = Buffer.concat(parts)
  let bytesRead = 0
  const tags = await readTags({
    size: file.length,
    async read (position, length) {
      const range = new Uint8Array(file.subarray(position, position + length))
      bytesRead += range.length
      return range
    },
  }, { error: jest.fn() })
  expect(bytesRead).toBeLessThan(4_000_000)
  return tags
}

const id3v1 = title => Buffer.from(`TAG${title}`.padEnd(128, '\0'), 'latin1')
const noise = seed => createHash('shake128', { outputLength: 300_000 }).update(`${seed}`).digest()
const coverOfSize = size => Buffer.concat([COVER, Buffer.alloc(size - COVER.length, 1)])

describe.each([['mp3', mp3], ['wav', wav], ['m4a', m4a]])('%s', (format, build) => {
  test('gives its format, tags, length and cover', async () => {
    const text = { title: 'सुबह का गीत', artist: '테스트 가수', album: 'Café' }
    const tags = await tagsOf(build({ ...text, seconds: 4.8, date: '2024', cover: COVER }))
    expect(tags).toMatchObject({ ...text, format, releaseDate: '2024', durationMs: 4800 })
    expect(tags.cover).toMatchObject({ mimeType: 'image/png', extension: 'png' })
    expect(COVER.equals(tags.cover.bytes)).toBe(true)
  })

  test('with no tags gives its length alone', async () => {
    expect(await tagsOf(build({ seconds: 4.8 }))).toEqual({ format, durationMs: 4800 })
  })

  test.each([
    ['AC/DC', 'AC/DC'], ['Up / Down', 'Up / Down'], [['Ira', 'Jass', 'June'], 'Ira, Jass, June'],
  ])('credits %j as %s', async (artist, shown) => {
    expect((await tagsOf(build({ artist }))).artist).toBe(shown)
  })

  test('keeps a cover of 2 MB whole', async () => {
    const cover = coverOfSize(2 * MB)
    expect(cover.equals((await tagsOf(build({ cover }))).cover.bytes)).toBe(true)
  })

  test('loses only the cover when that is past the budget', async () => {
    expect(await tagsOf(build({ title: 'Big', seconds: 4.8, cover: coverOfSize(9 * MB) })))
      .toEqual({ format, title: 'Big', durationMs: 4800 })
  })

  test('is still audio however its tags are damaged', async () => {
    const intact = build({ title: 'Night Tram', artist: 'Odessa Vale', cover: COVER, seconds: 0.192 })
    const tagBytes = {
      mp3: { min: 3, max: intact.length - mpegFrames(0.192).length - 1 },
      wav: { min: intact.indexOf('INFO'), max: intact.indexOf('data') - 1 },
      m4a: { min: intact.indexOf('udta'), max: intact.length - 1 },
    }
    const change = fc.tuple(fc.integer(tagBytes[format]), fc.nat(255))
    const damage = fc.array(change, { minLength: 1, maxLength: 40, size: 'max' })
    await fc.assert(fc.asyncProperty(damage, async changes => {
      const file = Buffer.from(intact)
      for (const [position, byte] of changes) file[position] = byte
      expect(await tagsOf(file)).toMatchObject({ format })
    }), { seed: 5, numRuns: 150 })
  })
})

describe('an MP3 with no length header', () => {
  test('is counted when a quiet start hides its changing bitrate', async () => {
    expect((await tagsOf(mpegFrames(2.4, 32), mpegFrames(24, 256))).durationMs).toBe(26_400)
  })

  test('is measured by its size when its bitrate is constant', async () => {
    expect((await tagsOf(mpegFrames(600, 320))).durationMs).toBe(600_000)
  })

  test('keeps its tags and gives no length when it is too long to count', async () => {
    expect(await tagsOf(mpegFrames(2.4, 32), mpegFrames(600, 256), id3v1('Long')))
      .toMatchObject({ title: 'Long', durationMs: undefined })
  })

  test('gives its ID3v1 title when the last frame is cut short', async () => {
    expect((await tagsOf(mpegFrames(1.2, 128).subarray(0, -100), id3v1('Cut'))).title).toBe('Cut')
  })
})

test.each([
  ['ID3v2.2 frame names in a v2.3 tag', [id3([['TP1\0', 'June Arcade']]), mpegFrames(1.2)], { artist: 'June Arcade' }],
  [
    'text that follows a cover past the budget',
    [id3([pictureFrame(coverOfSize(6 * MB)), ['TIT2', 'After']]), mpegFrames(1.2)],
    { title: 'After' },
  ],
  ['an MP3 that starts with padding', [Buffer.alloc(5000), mpegFrames(1.2)], { format: 'mp3', durationMs: 1200 }],
  [
    'an MP3 with padding after its tag',
    [id3([['TIT2', 'Gap']]), Buffer.alloc(5000), mpegFrames(1.2)],
    { title: 'Gap', durationMs: 1200 },
  ],
  ['Latin-1 in a WAV', [wav({ title: 'Déjà vu', encoding: 'latin1' })], { title: 'Déjà vu' }],
  [
    'a WAV whose last chunk is damaged',
    [Buffer.from(wav({ title: 'Kept', cover: COVER }).toString('latin1').replace('ID3', 'XXX'), 'latin1')],
    { title: 'Kept', durationMs: 3000 },
  ],
  ['a 64-bit WAV', [Buffer.from('RF64'), wav().subarray(4)], { format: 'wav' }],
  ['an M4A whose track has a meta box', [m4a({ trackMeta: true })], { durationMs: 3200 }],
  ["an M4A with a recorder's brand", [m4a({ brand: '3gp4', title: 'Memo' })], { format: 'm4a', title: 'Memo' }],
  [
    'an M4A with megabytes of tables before its tags',
    [m4a({ seconds: 96_000, title: 'Book', cover: COVER })],
    { title: 'Book', durationMs: 96_000_000, cover: { extension: 'png' } },
  ],
  [
    'blank and overlong text',
    [mp3({ title: ' \t ', artist: `a${'🎸'.repeat(400)}`, album: 'One\r\nTwo' })],
    { title: undefined, artist: `a${'🎸'.repeat(249)}`, album: 'One Two' },
  ],
  ['an album artist alone', [mp3({ albumArtist: 'AC/DC' })], { artist: 'AC/DC', albumArtist: 'AC/DC' }],
  ['a cover that is no image', [mp3({ cover: PDF })], { cover: undefined, durationMs: 3000 }],
])('reads %s', async (_, parts, expected) => {
  expect(await tagsOf(...parts)).toMatchObject(expected)
})

test('prefers the front cover', async () => {
  const { cover } = await tagsOf(id3([pictureFrame(coverOfSize(999), 4), pictureFrame(COVER, 3)]), mpegFrames(1.2))
  expect(COVER.equals(cover.bytes)).toBe(true)
})

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['one byte', Buffer.from('a')],
  ['a PDF', PDF],
  ['a picture', COVER],
  ['a web page', Buffer.from('<!doctype html><p>Not found</p>'.repeat(50))],
  ['UTF-16 text', Buffer.from(`\ufeff${'Track list '.repeat(200)}`, 'utf16le')],
  ['20 MB of zeros', Buffer.alloc(20 * MB)],
  ...[1, 2, 3, 4, 5].map(seed => [`noise ${seed}`, noise(seed)]),
])('%s is not audio', async (_, file) => {
  expect(await tagsOf(file)).toBeUndefined()
})

test('an archive is not audio where, as on Hermes, it cannot be opened', async () => {
  const { DecompressionStream } = globalThis
  delete globalThis.DecompressionStream
  try {
    expect(await tagsOf(gzipSync(mp3()))).toBeUndefined()
  } finally {
    globalThis.DecompressionStream = DecompressionStream
  }
})
