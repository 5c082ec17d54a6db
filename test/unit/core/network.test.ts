import { showScreen } from '@/core/boot'
import { chooseFeed, retryFeed } from '@/core/deck/feeds'
import { playList } from '@/core/playback/list'
import { selectDeckStatus } from '@/store/feeds/selectors'
import { selectIsOffline } from '@/store/network/selectors'
import { MusicError } from '@/types/music'
import { delay } from '@/utils/time'
import { createWorld, settle, songs, titles } from '../../support/core'
import { swipeToTheEnd } from '../../support/core/feeds'

let world

function setReachable (isReachable) {
  world.music.failure = isReachable ? undefined : 'unreachable'
  world.sources.isBroken = () => !isReachable
}

beforeEach(() => {
  jest.useFakeTimers()
  world = createWorld()
})

it('shows no banner when the system says offline but requests get through', async () => {
  const app = await world.launch()
  app.device.setConnected(false)
  await app.swipe('like')

  expect([selectIsOffline(app.state()), app.heard()]).toEqual([false, 'Song 2'])
})

it('finds out that the connection has gone when a screen opens, if the system had said so before', async () => {
  const app = await world.launch()
  app.device.setConnected(false)
  await jest.advanceTimersByTimeAsync(60_000)
  setReachable(false)
  await app.run(showScreen('Liked'))

  expect(selectIsOffline(app.state())).toBe(true)
})

it('tries on Retry whatever the system says, and success clears the banner', async () => {
  setReachable(false)
  const app = await world.launch()
  app.device.setConnected(false)
  await settle()
  expect(selectDeckStatus(app.state())).toBe('offline')

  setReachable(true)
  await app.run(retryFeed())
  expect([selectIsOffline(app.state()), app.heard()]).toEqual([false, 'Song 1'])
})

it.each([
  [true, 'Song 101'],
  [false, undefined],
])('holds a song until the connection is back (foreground: %s)', async (isForeground, heard) => {
  const app = await world.launch()
  setReachable(false)
  await app.run(playList({ kind: 'liked' }, songs(101, 110)))
  await jest.advanceTimersByTimeAsync(60_000)
  expect([selectIsOffline(app.state()), app.state().player.status, app.notices]).toEqual([true, 'waiting', []])

  app.device.setForeground(isForeground)
  setReachable(true)
  app.device.setConnected(true)
  await settle()
  expect([selectIsOffline(app.state()), app.heard()]).toEqual([false, heard])
})

describe('with no connection', () => {
  async function launchOffline () {
    setReachable(false)
    const app = await world.launch()
    world.music.calls.length = 0
    return app
  }

  it('retries by itself at growing intervals, and plays once the service is back', async () => {
    const app = await launchOffline()
    const times = [Date.now()]
    world.music.beforeAnswer = async () => { times.push(Date.now()) }
    await jest.advanceTimersByTimeAsync(100_000)
    expect(times.slice(1).map((time, index) => (time - times[index]) / 1000)).toEqual([3, 3, 3, 4, 8, 16, 30, 30])

    setReachable(true)
    await jest.advanceTimersByTimeAsync(30_000)
    expect([selectIsOffline(app.state()), app.heard()]).toEqual([false, 'Song 1'])
  })

  it('stops retrying in the background, and checks at once on return', async () => {
    const app = await launchOffline()
    app.device.setForeground(false)
    await jest.advanceTimersByTimeAsync(600_000)
    expect(world.music.calls).toHaveLength(3)

    setReachable(true)
    app.device.setForeground(true)
    await settle()
    expect(selectIsOffline(app.state())).toBe(false)
  })

  it('takes an error for an answer: the banner goes, and the feed is tried again until it loads', async () => {
    const app = await launchOffline()
    world.music.failure = 'failed'
    await jest.advanceTimersByTimeAsync(60_000)
    expect([selectIsOffline(app.state()), selectDeckStatus(app.state())]).toEqual([false, 'failed'])
    expect(world.music.callsTo('fetchFeed').length).toBeLessThan(10)

    setReachable(true)
    await jest.advanceTimersByTimeAsync(30_000)
    expect(app.heard()).toBe('Song 1')
  })
})

it('offers a song again that was skipped while it could not be heard', async () => {
  world.music.songs = songs(1, 8)
  world.sources.isBroken = () => true
  await world.launch()
  setReachable(false)
  const app = await world.launch()
  await app.swipe('skip', 8)
  expect(selectDeckStatus(app.state())).not.toBe('exhausted')

  setReachable(true)
  await jest.advanceTimersByTimeAsync(3000)
  expect((await swipeToTheEnd(app)).sort()).toEqual(titles(songs(1, 8)))
})

it('shows no banner when an old request fails after a newer one got through', async () => {
  world.music.beforeAnswer = async (_, feed) => {
    if (feed.id !== 'fresh-all') return
    await delay(1000)
    throw new MusicError('unreachable')
  }
  const app = await world.launch()
  await app.run(chooseFeed('chart-global'))
  await jest.advanceTimersByTimeAsync(1000)

  expect(selectIsOffline(app.state())).toBe(false)
})

it('makes few requests while the connection flaps, and ends on the truth', async () => {
  const app = await world.launch()
  world.music.calls.length = 0
  for (let flap = 1; flap <= 100; flap++) {
    setReachable(flap % 2 === 0)
    app.device.setConnected(flap % 2 === 0)
    await jest.advanceTimersByTimeAsync(100)
  }
  await jest.advanceTimersByTimeAsync(60_000)

  expect(world.music.calls.length).toBeLessThanOrEqual(5)
  expect(selectIsOffline(app.state())).toBe(false)
})
