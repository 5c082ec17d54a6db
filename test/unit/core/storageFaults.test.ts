import { FORMAT_VERSION, records } from '@/config/records'
import { launch } from '@/core/boot'
import { undoSwipe } from '@/core/deck/undo'
import { clearHistory, loadHistory } from '@/core/history'
import { createLog } from '@/core/log'
import { clearSkips } from '@/core/reactions/bulk'
import { loadLikes } from '@/core/reactions/liked'
import { unlike } from '@/core/reactions/react'
import { createStorage, put } from '@/core/storage'
import { t } from '@/lang'
import { range } from '@/utils/lists'
import { delay } from '@/utils/time'
import { createDisk, createWorld, settle, song, songs, titles } from '../../support/core'
import {
  indexAndRebuilt, mergeReactions, pastReactions, storedPast, storedReactions,
} from '../../support/core/history'

let world

const storedIds = kind => storedReactions(world.disk, kind).map(({ songId }) => songId)

async function expectRecordsToAgree () {
  const [index, rebuilt] = await indexAndRebuilt(world.disk)
  expect(index).toEqual(rebuilt)
}

beforeEach(() => {
  jest.useFakeTimers()
  world = createWorld()
})

it('writes one small batch a swipe after 100,000 reactions, and launches without reading a snapshot', async () => {
  world.disk = createDisk(await storedPast(100_000))
  world.music.songs = songs(1, 1100)
  const app = await world.launch()
  expect(world.disk.calls.flatMap(call => call.keys).filter(key => /^(likes|skips):/.test(key))).toEqual([])
  expect(world.disk.calls.map(call => call.method)).not.toContain('getAllKeys')

  for (let swipes = 0; swipes < 1000; swipes++) {
    world.disk.calls.length = 0
    await app.swipe(swipes % 2 ? 'like' : 'skip')
    const writes = world.disk.calls.filter(call => !call.method.startsWith('get'))
    // Every tenth swipe brings a new page, which saves its cursor.
    expect(writes.filter(({ keys }) => !keys.some(key => key.startsWith('cursor:')))).toHaveLength(1)
    expect(writes.reduce((sum, call) => sum + call.bytes, 0)).toBeLessThan(64 * 1024)
  }

  expect([...world.disk.values.values()].filter(text => Buffer.byteLength(text) > 1024 * 1024)).toEqual([])
  expect(await app.likes()).toHaveLength(25_500)
})

describe('a kill at every write', () => {
  const BEFORE = { likes: ['Song 2', 'Song 1'], skips: 2 }
  const restored = pastReactions(80)

  it.each([
    ['a like', app => app.swipe('like'), { ...BEFORE, likes: ['Song 5', ...BEFORE.likes] }],
    ['an undo', app => app.dispatch(undoSwipe()), { ...BEFORE, skips: 1 }],
    ['an unlike', app => app.dispatch(unlike(song(1))), { ...BEFORE, likes: ['Song 2'] }],
    ['Clear skips', app => app.dispatch(clearSkips()), { ...BEFORE, skips: 0 }],
  ])('of %s leaves it whole or absent', async (_, act, after) => {
    const observe = async app => ({ likes: await app.likes(), skips: storedIds('skip').length })
    const outcomes = await killAtEveryWrite(act, observe)
    const done = outcomes.findIndex(outcome => JSON.stringify(outcome) !== JSON.stringify(BEFORE))

    expect(done).toBeGreaterThan(0)
    expect(outcomes.slice(done)).toEqual(Array(outcomes.length - done).fill(after))
  })

  it('of Clear history leaves it whole or absent', async () => {
    const countPlays = async app => (await app.run(loadHistory())).length
    const outcomes = await killAtEveryWrite(app => app.dispatch(clearHistory()), countPlays)
    // The relaunch plays the top card, which is a play of its own.
    expect([...new Set(outcomes)]).toEqual([5, 1])
  })

  it('of a restore erases nothing, and restoring again completes it in order', async () => {
    const outcomes = await killAtEveryWrite(app => app.dispatch(mergeReactions(restored)), async app => {
      const newest = (await app.likes()).slice(0, 2)
      await app.run(mergeReactions(restored))
      return { newest, likes: await app.likes(), skips: storedIds('skip').length }
    })
    const older = titles(restored.filter(({ kind }) => kind === 'like').map(like => like.snapshot)).reverse()

    expect(outcomes.length).toBeGreaterThan(5)
    const whole = { newest: BEFORE.likes, likes: [...BEFORE.likes, ...older], skips: 62 }
    expect(outcomes).toEqual(Array(outcomes.length).fill(whole))
  })

  async function killAtEveryWrite (act, observe) {
    const outcomes = []
    for (let writes = 0, wasKilled = true; wasKilled; writes++) {
      world = createWorld()
      const app = await world.launch()
      await app.swipe('like', 2)
      await app.swipe('skip', 2)
      await jest.advanceTimersByTimeAsync(3000)

      world.disk.writesUntilKill = writes
      act(app)
      await settle()
      wasKilled = world.disk.writesUntilKill === 0

      const relaunched = await world.launch()
      await expectRecordsToAgree()
      outcomes.push(await observe(relaunched))
    }
    return outcomes
  }
})

describe.each([['is full', 'isFull'], ['fails its reads', 'failsReads']])('a disk that %s', (_, fault) => {
  it('gives one notice while swiping goes on, and catches up by itself', async () => {
    world.music.songs = songs(1, 400)
    const app = await world.launch()
    const swipes = fault === 'isFull' ? 300 : 8
    world.disk[fault] = true
    await app.swipe('like', swipes)
    app.dispatch(undoSwipe())
    await jest.advanceTimersByTimeAsync(120_000)
    expect([app.heard(), app.notices]).toEqual([`Song ${swipes}`, [t.notices.storageTrouble]])

    world.disk[fault] = false
    await jest.advanceTimersByTimeAsync(30_000)
    expect(await (await world.launch()).likes()).toEqual(titles(songs(1, swipes - 1)).reverse())
    await expectRecordsToAgree()
  })
})

it('reads the latest value of a key while the disk is full, and saves it in one call', async () => {
  const storage = createStorage(world.disk.connect(), createLog(world.logDisk.connect()), () => {})
  const keys = range(0, 400).map(records.playlistOrder.at)
  world.disk.isFull = true
  for (const round of range(0, 50)) {
    storage.write(keys.map(record => put(record, [`song-${round}`])))
    await settle()
  }
  expect(await storage.read(keys[0])).toEqual(['song-49'])

  world.disk.isFull = false
  await jest.advanceTimersByTimeAsync(30_000)
  expect([world.disk.calls.length, [...new Set(world.disk.values.values())]]).toEqual([1, ['["song-49"]']])
})

it('lets the last action win on a disk whose calls finish out of order', async () => {
  const app = await world.launch()
  let wait = 2000
  world.disk.latency = () => delay(wait /= 1.5)
  await app.swipe('like')
  app.dispatch(undoSwipe())
  await app.swipe('skip')
  await jest.advanceTimersByTimeAsync(60_000)

  expect([storedIds('like'), storedIds('skip')]).toEqual([[], ['song-1']])
  await expectRecordsToAgree()
})

describe('a damaged value', () => {
  const KEYS = [
    /^recordings:/, /^taste:/, /^likes:\d+:\d+$/, /^likes:.*:copy$/, /^reactions$/, /^reactions/,
    /^cursor:/, /^play:/, /^ads$/, /^format$/,
  ]

  it.each(KEYS.flatMap(pattern => [[pattern, '{"cut'], [pattern, '"another shape"']]))(
    'at %s (%s) costs no like and brings no song back',
    async (pattern, text) => {
      const first = await world.launch()
      await first.swipe('like', 2)
      await first.swipe('skip', 2)
      const keys = [...world.disk.values.keys()].filter(key => pattern.test(key))
      expect(keys).not.toEqual([])
      keys.forEach(key => world.disk.values.set(key, text))

      const app = await world.launch()
      expect([app.heard(), await app.likes()]).toEqual(['Song 5', ['Song 2', 'Song 1']])
      await app.run(unlike(song(1)))
      expect(await app.likes()).toEqual(['Song 2'])
      await expectRecordsToAgree()
    })

  it('that cannot be rebuilt is kept aside, not overwritten', async () => {
    world.disk.values.set('hiddenArtists', '["Mara", "Ot')
    await world.launch()

    for (const key of ['hiddenArtists', 'damaged:hiddenArtists']) {
      expect(world.disk.values.get(key)).toBe('["Mara", "Ot')
    }
  })
})

describe('boot', () => {
  it('writes nothing when storage cannot be read, and Retry then opens it whole', async () => {
    await (await world.launch()).swipe('like')
    const stored = new Map(world.disk.values)
    world.disk.failsReads = true
    const app = await world.launch()
    expect([app.navigator.roots, app.state().app.failure]).toEqual([['BootFailed'], 'unreadable'])
    expect(world.disk.values).toEqual(stored)

    world.disk.failsReads = false
    await app.run(launch())
    expect([app.heard(), await app.likes()]).toEqual(['Song 2', ['Song 1']])
  })

  it('leaves the data of a newer release untouched', async () => {
    const values = { format: String(FORMAT_VERSION + 1), preferences: '{"shape":"unknown"}' }
    world.disk = createDisk(values)
    const app = await world.launch()

    expect([app.state().app.failure, Object.fromEntries(world.disk.values)]).toEqual(['newerFormat', values])
  })

  it('happens once for three launch events, and each gets a root', async () => {
    const app = await world.launch()
    await app.run(launch())
    await app.run(launch())

    expect(app.navigator.roots).toEqual(['Onboarding', 'Discover', 'Discover', 'Discover'])
    expect([app.player.loads.length, app.device.listeners.foreground.length]).toEqual([1, 1])
  })
})

it('reads only the newest likes until more are asked for', async () => {
  world.disk = createDisk(await storedPast(4000))
  const app = await world.launch()
  await app.run(loadLikes(6))

  expect(world.disk.calls.flatMap(call => call.keys).filter(key => key.startsWith('likes:'))).toHaveLength(4)
})
