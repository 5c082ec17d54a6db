// The real core against the real server on PostgreSQL, while an operator keeps changing the catalog.
import fc from 'fast-check'
import { FOR_YOU } from '@/config/feeds'
import { chooseFeed, retryFeed } from '@/core/deck/feeds'
import { undoSwipe } from '@/core/deck/undo'
import { playNext } from '@/core/playback/transport'
import { selectActiveFeed } from '@/store/feeds/selectors'
import { selectLastSwipe } from '@/store/reactions/selectors'
import { range } from '@/utils/lists'
import { createRandom } from '../../dev/catalog/random'
import { createDisk, createWorld, titles, untilFetched } from '../support/core'
import { DAY_MS, statusOf, swipeToTheEnd } from '../support/core/feeds'
import { daysFromNow, row as plainRow, setUpCatalog } from './support/catalog'
import { startDatabaseProxy } from './support/databaseProxy'

const catalog = setUpCatalog()

const GENRES = ['Pop', 'Reggae']

/** What each feed should hold, said apart from the server's rules. */
const FEEDS = {
  'fresh-all': () => true,
  [FOR_YOU.id]: () => true,
  'fresh-pop': row => row.genres.includes('Pop'),
  'genre-pop': row => row.genres.includes('Pop'),
  'genre-reggae': row => row.genres.includes('Reggae'),
  'chart-global': (row, run) => run.chart.includes(row.id),
}

/** Some are not out yet, some are new releases, and some are known only by their year. */
const describeAnew = random => ({
  genres: [random.pick(GENRES)],
  popularity: random.int(0, 100),
  releaseDate: daysFromNow(random.int(-40, 3)).slice(0, random.chance(0.1) ? 4 : 10),
})

const pickRows = ({ rows, random }, most) => random.shuffle([...rows.values()]).slice(0, random.int(1, most))

async function save (run, rows) {
  rows.forEach(({ ranks: _, ...row }) => run.rows.set(row.id, row))
  if (rows.length > 0) await catalog.load(rows)
}

/** Here a title names a recording. */
function unreactedIn (run, feedId) {
  const isOnOffer = row => FEEDS[feedId](row, run) && row.releaseDate <= daysFromNow(0) && !run.reacted.has(row.title)
  return [...new Set(titles([...run.rows.values()].filter(isOnOffer)))]
}

/** Waits for the app to catch up with what the listener did, and checks what it then shows. */
async function look (run) {
  await untilFetched(run.app)
  const cards = titles(run.app.cards())
  expect(cards.filter(title => run.reacted.has(title))).toEqual([])
  expect(new Set(cards).size).toBe(cards.length)
  expect(statusOf(run.app)).toMatch(/ready|exhausted|noFeeds/)
  if (statusOf(run.app) === 'exhausted') expect(unreactedIn(run, selectActiveFeed(run.app.state()).id)).toEqual([])
}

async function swipe (run, count) {
  for (let swiped = 0; swiped < count && run.app.cards().length > 0; swiped++) {
    run.reacted.add(run.app.cards()[0].title)
    await run.app.swipe(run.random.pick(['like', 'skip']))
    await look(run)
  }
}

async function close (run) {
  run.app.device.setForeground(false)
  await untilFetched(run.app)
}

const steps = {
  swipe: run => swipe(run, run.random.pick([1, 4, 30])),
  async undo (run) {
    const lastSwipe = selectLastSwipe(run.app.state())
    if (!lastSwipe) return
    run.reacted.delete(lastSwipe.card.song.title)
    await run.app.run(undoSwipe())
    await look(run)
  },
  async pass (run) {
    for (let left = run.random.pick([1, 5, 60]); left > 0 && run.app.cards().length > 0; left--) {
      await run.app.run(playNext())
      await look(run)
    }
  },
  async changeFeed (run) {
    const others = Object.keys(FEEDS).filter(id => id !== selectActiveFeed(run.app.state()).id)
    await run.app.run(chooseFeed(run.random.pick(others)))
    await look(run)
  },
  async checkAgain (run) {
    await run.app.run(retryFeed())
    await look(run)
  },
  async relaunch (run) {
    await close(run)
    run.app = await run.world.launch()
    await look(run)
  },
  async passDays (run) {
    jest.setSystemTime(Date.now() + run.random.pick([1, 3, 30]) * DAY_MS + 1)
    await steps.relaunch(run)
  },
  import: (run, count = run.random.pick([1, 6, 6, 30, 30, 260])) => save(run, range(0, count).map(() => {
    const serial = ++run.serial
    // One in ten is another edition of an earlier recording.
    const recording = run.random.chance(0.1) ? run.random.int(1, serial) : serial
    const names = { id: `song-${serial}`, title: `Song ${recording}`, artist: `Artist ${recording}` }
    return { ...names, preview: `v1/media/${serial}.m4a`, ...describeAnew(run.random) }
  })),
  correct: run => save(run, pickRows(run, 10).map(row => ({ ...row, ...describeAnew(run.random) }))),
  async replaceChart (run) {
    const rows = pickRows(run, 40)
    run.chart = rows.map(row => row.id)
    await save(run, rows.map((row, index) => ({ ...row, ranks: { global: index + 1 } })))
  },
  async remove (run) {
    const ids = pickRows(run, 8).map(row => row.id)
    ids.forEach(id => run.rows.delete(id))
    if (ids.length > 0) await catalog.remove(ids)
  },
}

/** Each feed is swiped to its end on its own copy of the phone, so that one can't make up for what another missed. */
async function expectEverySongOffered (run) {
  await close(run)
  for (const feedId of Object.keys(FEEDS).filter(id => id !== FOR_YOU.id)) {
    const world = createWorld({ music: catalog.client, disk: createDisk(Object.fromEntries(run.world.disk.values)) })
    const copy = { ...run, world, app: await world.launch(), reacted: new Set(run.reacted) }
    await copy.app.run(chooseFeed(feedId))
    await look(copy)
    await swipe(copy, Infinity)
    expect(unreactedIn(copy, feedId)).toEqual([])
  }
}

const stopClock = () =>
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 7), doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })

afterEach(() => jest.useRealTimers())

it('offers every song of a feed, brings back none with a reaction, and never falsely says it has no more', async () => {
  const step = fc.constantFrom('swipe', 'swipe', ...Object.keys(steps))
  const script = fc.array(step, { maxLength: 40, size: 'max' })

  await fc.assert(fc.asyncProperty(fc.noShrink(fc.nat()), script, async (seed, names) => {
    stopClock()
    await catalog.empty()
    const world = createWorld({ music: catalog.client })
    const run = { world, random: createRandom(seed), rows: new Map(), chart: [], reacted: new Set(), serial: 0 }
    await steps.import(run, 90)
    run.app = await world.launch()
    await look(run)

    for (const name of names) await steps[name](run)
    await expectEverySongOffered(run)
  }), { seed: Number(process.env.SEED ?? 2027), numRuns: Number(process.env.RUNS ?? 12) })
})

it('goes on by itself once PostgreSQL is back, and never blames the connection', async () => {
  await catalog.load(range(0, 40).map(serial => plainRow(`song-${serial}`, { preview: `v1/media/${serial}.m4a` })))
  const proxy = await startDatabaseProxy(catalog.env.DATABASE_URL)
  try {
    const { client } = await catalog.serve({ DATABASE_URL: proxy.url })
    stopClock()
    const app = await createWorld({ music: client }).launch()
    await untilFetched(app)

    proxy.goDown()
    expect(await swipeToTheEnd(app)).toHaveLength(25)
    expect(statusOf(app)).toBe('failed')

    proxy.comeBack()
    jest.advanceTimersByTime(30_000)
    await untilFetched(app)
    expect(await swipeToTheEnd(app)).toHaveLength(15)
  } finally {
    proxy.close()
  }
})
