import { selectDeckStatus } from '@/store/feeds/selectors'
import { untilFetched } from '.'

export const DAY_MS = 24 * 3_600_000

export const statusOf = app => selectDeckStatus(app.state())

/** Skips every card, and resolves to their titles. */
export async function swipeToTheEnd (app) {
  const seen = []
  while (app.cards().length > 0) {
    seen.push(app.cards()[0].title)
    await app.swipe('skip')
    await untilFetched(app)
  }
  return seen
}

/** For each feed request since the last call, how many songs had been read before it. */
export const placesAsked = world => world.music.calls.splice(0)
  .filter(call => call.method === 'fetchFeed')
  .map(({ args: [, offset] }) => parseInt(offset || '0'))

export function launchTomorrow (world) {
  jest.setSystemTime(Date.now() + DAY_MS + 1)
  world.music.calls.length = 0
  return world.launch()
}
