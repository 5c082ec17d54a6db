import Fastify from 'fastify'
import { parseBuffer } from 'music-metadata'
import sharp from 'sharp'
import { GENRE_IDS } from '../../../common/feeds/genres'
import { range } from '@/utils/lists'
import { sampleMedia } from '../../../dev/server/media'
import { INSTRUMENTS } from '../../../dev/server/media/clips/instruments'
import { RATE } from '../../../dev/server/media/clips/signal'

const CLIP = '/media/previews/rock/1/12.wav'
const server = Fastify().register(sampleMedia)
const get = (url, headers = {}) => server.inject({ url, headers })

const samplesOf = wav => new Int16Array(Uint8Array.from(wav.subarray(44)).buffer)
const loudness = samples => Math.sqrt(samples.reduce((sum, value) => sum + value * value, 0) / samples.length) / 0x8000

afterAll(() => server.close())

describe('a clip', () => {
  it.each(GENRE_IDS)('of %s is heard from its first instant, and never clips', async genre => {
    const samples = samplesOf((await get(`/media/previews/${genre}/${genre.length}/6.wav`)).rawPayload)
    const seconds = range(0, 6).map(second => samples.subarray(second * RATE, (second + 1) * RATE))

    expect(loudness(samples.subarray(0, RATE / 20))).toBeGreaterThan(0.05)
    expect(Math.min(...seconds.map(loudness))).toBeGreaterThan(0.05)
    expect(samples.some(value => value * value > 0x7800 ** 2)).toBe(false)
  })

  it.each([[CLIP, 12], ['/media/songs/rock/1/200.wav', 200]])('at %s lasts %i s', async (url, seconds) => {
    const { rawPayload } = await get(url)
    const { format } = await parseBuffer(rawPayload, { path: url })

    expect(format).toMatchObject({ container: 'WAVE', duration: seconds })
  })

  it('is the same from every server, and so may be cached for good', async () => {
    const [first, otherSeed] = [await get(CLIP), await get('/media/previews/rock/2/12.wav')]
    const again = await Fastify().register(sampleMedia).inject(CLIP)

    expect(first.headers['cache-control']).toContain('immutable')
    expect(again.rawPayload.equals(first.rawPayload)).toBe(true)
    expect(otherSeed.rawPayload.equals(first.rawPayload)).toBe(false)
  })

  it('is served in ranges', async () => {
    const whole = (await get(CLIP)).rawPayload
    const part = await get(CLIP, { range: 'bytes=100-199' })

    expect([part.statusCode, part.headers['content-range']]).toEqual([206, `bytes 100-199/${whole.length}`])
    expect(part.rawPayload).toEqual(whole.subarray(100, 200))
    expect((await get(CLIP, { range: `bytes=${whole.length}-` })).statusCode).toBe(416)
  })
})

it.each(Object.keys(INSTRUMENTS))('the %s is in tune', name => {
  const period = 100
  const sound = INSTRUMENTS[name](RATE / period, 0.5)
  const steadyPart = range(RATE / 5, RATE * 2 / 5)
  const mismatchAt = lag => steadyPart.reduce((sum, index) => sum + (sound[index] - sound[index + lag]) ** 2, 0)

  expect(mismatchAt(period)).toBeLessThan(Math.min(mismatchAt(period - 1), mismatchAt(period + 1)))
})

it('draws a different square picture for each seed', async () => {
  const covers = await Promise.all(range(0, 23).map(async seed => (await get(`/media/covers/${seed}.jpg`)).rawPayload))

  expect(new Set(covers.map(cover => cover.toString('base64'))).size).toBe(covers.length)
  for (const cover of covers) {
    expect(await sharp(cover).metadata()).toMatchObject({ format: 'jpeg', width: 720, height: 720 })
    expect((await sharp(cover).stats()).entropy).toBeGreaterThan(2)
  }
})

it.each([
  '/media/covers/first.jpg',
  '/media/covers/-1.jpg',
  '/media/previews/polka/1/12.wav',
  '/media/songs/pop/1/9999.wav',
])('has nothing at %s', async url => {
  expect((await get(url)).statusCode).toBe(404)
})
