import { clearHistory, loadHistory } from '@/core/history'
import { playList } from '@/core/playback/list'
import { clearSkips } from '@/core/reactions/bulk'
import { StorageError } from '@/core/storage/errors'
import { delay } from '@/utils/time'
import { createDisk, createWorld, settle, song, titles } from '../../support/core'
import { storedPast } from '../../support/core/history'

let world

const keysHolding = text =>
  [...world.disk.values].filter(([key, value]) => (key + value).includes(text)).map(([key]) => key)

function cutShort (pattern) {
  for (const [key, text] of world.disk.values) {
    if (pattern.test(key)) world.disk.values.set(key, text.slice(0, -1))
  }
}

function slowDownNextRead () {
  world.disk.latency = async method => {
    if (method !== 'getMany') return
    world.disk.latency = async () => {}
    await delay(1000)
  }
}

beforeEach(() => {
  jest.useFakeTimers()
  world = createWorld()
})

describe('Clear history', () => {
  it('also empties a queue that was taken from Recent, while its song plays on', async () => {
    const app = await world.launch()
    for (const number of [101, 102]) await app.run(playList({ kind: 'search' }, [song(number)]))
    await app.run(playList({ kind: 'recent' }, (await app.run(loadHistory())).map(play => play.snapshot)))
    await app.run(clearHistory())

    expect([app.heard(), app.queued()]).toEqual(['Song 102', ['Song 102']])
    expect(keysHolding('song-101')).toEqual([])
  })

  it('leaves nothing of a damaged row', async () => {
    const app = await world.launch()
    await app.run(playList({ kind: 'search' }, [song(101)]))
    app.player.finish()
    await jest.advanceTimersByTimeAsync(3000)
    cutShort(/^play:/)
    await (await world.launch()).run(clearHistory())

    expect(keysHolding('song-101')).toEqual([])
  })

  it('wins over an earlier play that is still waiting for the disk', async () => {
    world.sources.latency = () => delay(10)
    const app = await world.launch()
    slowDownNextRead()
    await jest.advanceTimersByTimeAsync(10)
    app.dispatch(clearHistory())
    await jest.advanceTimersByTimeAsync(5000)

    expect([await app.run(loadHistory()), keysHolding('play:')]).toEqual([[], []])
  })
})

describe('on a full disk', () => {
  let app

  beforeEach(async () => {
    app = await world.launch()
    await app.swipe('skip', 2)
    world.disk.latency = async method => {
      if (!method.startsWith('get')) throw new Error('database or disk is full')
    }
  })

  it('Clear history fails, and Recent stays', async () => {
    await expect(app.run(clearHistory())).rejects.toThrow(StorageError)
    expect(await app.run(loadHistory())).toHaveLength(3)
  })

  it('Clear skips fails, and the skips stay', async () => {
    await expect(app.run(clearSkips())).rejects.toThrow(StorageError)
    await settle()
    expect(titles(app.cards())).toEqual(['Song 3', 'Song 4', 'Song 5'])
  })
})

it('Clear skips takes effect before any key is listed, and the next launch removes their details', async () => {
  world.disk = createDisk(await storedPast(400))
  const app = await world.launch()
  await app.swipe('skip')
  world.disk.latency = async method => method === 'getAllKeys' && await new Promise(() => {})

  await app.run(clearSkips())
  expect(titles(app.cards())).toContain('Song 1')
  expect(keysHolding('"skip","at"')).not.toEqual([])

  world.disk.latency = async () => {}
  await world.launch()
  expect([...keysHolding('"skip","at"'), ...keysHolding(':skip:')]).toEqual([])
})

it('Clear skips also starts the feeds of another region again', async () => {
  await (await world.launch()).swipe('skip', 30)
  world.region = 'IN'
  await (await world.launch()).run(clearSkips())

  world.region = 'AU'
  expect((await world.launch()).heard()).toBe('Song 1')
})

it('Clear skips leaves nothing of a damaged skip, and keeps what else was set aside', async () => {
  world.music.songs[0] = song(101)
  await (await world.launch()).swipe('skip')
  world.music.songs.shift()
  cutShort(/^(skips|cursor|preferences)/)
  await (await world.launch()).run(clearSkips())

  expect(keysHolding('song-101').filter(key => !key.startsWith('play:'))).toEqual([])
  expect(keysHolding('damaged:')).toEqual(['damaged:preferences'])
})
