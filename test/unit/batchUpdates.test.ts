import { selectTopCard } from '@/store/feeds/selectors'
import { batchUpdates } from '@/store/batchUpdates'
import { delay } from '@/utils/time'
import { createWorld } from '../support/core'

it.each([
  [20, 20],
  [5000, 64],
])('shows a swipe whose cached song takes %d ms to start after %d ms', async (startMs, shownMs) => {
  jest.useFakeTimers()
  const world = createWorld()
  const app = await world.launch()
  const screens = batchUpdates(app.store)
  const shown = []
  screens.subscribe(() => shown.push(selectTopCard(screens.getState()).song.title))

  world.sources.latency = () => delay(startMs)
  await app.swipe('skip')
  await jest.advanceTimersByTimeAsync(shownMs - 1)
  expect([shown, selectTopCard(screens.getState()).song.title]).toEqual([[], 'Song 1'])

  await jest.advanceTimersByTimeAsync(1)
  expect(shown[0]).toBe('Song 2')
})
