import { playList, toggleShuffle } from '@/core/playback/list'
import { moveInQueue, queueNext } from '@/core/playback/queue'
import { playNext, resume } from '@/core/playback/transport'
import { SONG_LIMITS } from '@/types/song'
import { delay } from '@/utils/time'
import { createWorld, settle, song, songs, titles } from '../../support/core'

const LIKED = { kind: 'liked' }

let world
let app

const storedKeys = () => [...world.disk.values.keys()].filter(key => key.startsWith('queue'))
const current = () => app.state().player.song.title

beforeEach(async () => {
  jest.useFakeTimers()
  world = createWorld()
  app = await world.launch()
})

it.each([5, 16, 17, 300, 3000])('brings a shuffled queue of %d songs back whole, twice', async count => {
  await app.run(playList(LIKED, songs(101, 100 + count), 'shuffle'))
  await app.run(playNext())
  const [order, heard] = [app.queued(), app.heard()]
  await world.launch()
  app = await world.launch()
  expect([app.queued(), app.state().queue.index, current()]).toEqual([order, 1, heard])

  await app.run(toggleShuffle())
  expect(app.queued()).toEqual(titles(songs(101, 100 + count)))
})

it.each([
  [{ kind: 'search' }, 'Discover'],
  [{ kind: 'artist', id: 'a:kai', name: 'Kai' }, 'Discover'],
  [{ kind: 'recent' }, 'Liked'],
  [{ kind: 'library' }, 'Playlists'],
])('brings back %j on %s, paused where it was', async (origin, tab) => {
  await app.run(playList(origin, songs(101, 103), 1))
  app.player.reach(12_345)
  app.device.setForeground(false)
  await settle()
  app = await world.launch()
  expect([app.navigator.roots, app.state().queue.origin, app.heard()]).toEqual([[tab], origin, undefined])

  await app.run(resume())
  expect(app.player.sounding).toMatchObject({ title: 'Song 102', positionMs: 12_345 })
})

it('keeps every value small enough to read back, even with every field of its songs at its limit', async () => {
  const text = 'ਪ'.repeat(SONG_LIMITS.text)
  const url = 'https://catalog.test/'.padEnd(SONG_LIMITS.url, 'x')
  const fields = {
    ...{ title: text, artist: text, album: text, genre: text },
    ...{ artworkUrl: url, thumbnailUrl: url, previewUrl: url, link: url },
    artists: Array(SONG_LIMITS.artists).fill(text),
    similarArtists: Array(SONG_LIMITS.similarArtists).fill(text),
  }
  await app.run(playList(LIKED, songs(101, 200, fields), 50))
  const sizes = storedKeys().map(key => Buffer.byteLength(world.disk.values.get(key)))
  expect(Math.max(...sizes)).toBeLessThan(1024 * 1024)

  app = await world.launch()
  expect(app.queued()).toHaveLength(100)
})

describe('a long queue', () => {
  beforeEach(() => app.run(playList(LIKED, songs(101, 1100), 500)))

  it('rewrites no page of songs when it moves on or a row is moved', async () => {
    world.disk.calls.length = 0
    await app.run(playNext())
    await app.run(moveInQueue(900, 3))

    expect(world.disk.calls.flatMap(call => call.keys).filter(key => key.startsWith('queuePage'))).toEqual([])
    expect((await world.launch()).queued()[3]).toBe('Song 1001')
  })

  it('can be played and edited before most of it has been read', async () => {
    world.disk.latency = async method => method === 'getMany' && delay(100)
    app = await world.launch()
    while (!app.state().player.song || app.state().app.phase !== 'ready') await jest.advanceTimersByTimeAsync(100)
    await app.run(queueNext([song(2000)]))
    await app.run(playNext())
    expect([app.heard(), app.queued().length]).toEqual(['Song 2000', 17])

    await jest.advanceTimersByTimeAsync(2000)
    expect(app.queued()).toEqual(titles([...songs(101, 601), song(2000), ...songs(602, 1100)]))
  })

  it.each([
    ['the deck takes over', () => app.swipe('skip'), []],
    ['a short list replaces it', () => app.run(playList(LIKED, [song(2000)])), ['queue']],
  ])('leaves nothing behind once %s, after a relaunch too', async (_, replace, keys) => {
    app = await world.launch()
    await replace()
    await jest.advanceTimersByTimeAsync(3000)

    expect(storedKeys()).toEqual(keys)
  })

  it('never comes back mixed with the queue before it, wherever a kill falls', async () => {
    for (let writes = 0; writes < 8; writes++) {
      await app.run(playList(LIKED, songs(101, 1100), 500))
      world.disk.writesUntilKill = writes
      await app.run(playList(LIKED, songs(2101, 3100), 500))
      app = await world.launch()

      const list = titles(current() === 'Song 601' ? songs(101, 1100) : songs(2101, 3100))
      const kept = new Set(app.queued())
      expect(app.queued()).toEqual(list.filter(title => kept.has(title)))
      expect(app.queued()[app.state().queue.index]).toBe(current())
    }
  })
})
