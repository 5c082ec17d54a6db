import { showScreen } from '@/core/boot'
import { retryFeed } from '@/core/deck/feeds'
import { playList } from '@/core/playback/list'
import { selectDeckStatus } from '@/store/feeds/selectors'
import { selectIsOffline } from '@/store/network/selectors'
import { createWorld, settle, songs } from '../../support/core'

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

it.each([[true, 'Song 101'], [false, undefined]])('holds a song until the connection is back (foreground: %s)', async (isForeground, heard) => {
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

it.each([[4000, false], [60_000, true]])('tries a new connection three times, in case it needs %d ms to carry requests', async (ms, staysOffline) => {
  setReachable(false)
  const app = await world.launch()
  world.music.calls.length = 0
  app.device.setConnected(true)
  await jest.advanceTimersByTimeAsync(ms)
  expect(world.music.calls.length).toBeLessThanOrEqual(3)

  setReachable(true)
  await jest.advanceTimersByTimeAsync(60_000)
  expect(selectIsOffline(app.state())).toBe(staysOffline)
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
