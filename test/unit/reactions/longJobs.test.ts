import fc from 'fast-check'
import { swipe } from '@/core/deck/swipe'
import { undoSwipe } from '@/core/deck/undo'
import { clearSkips } from '@/core/reactions/bulk'
import { loadLikes } from '@/core/reactions/liked'
import { like, unlike } from '@/core/reactions/react'
import { undoRemoval } from '@/core/reactions/undoRemoval'
import { t } from '@/lang'
import { newestLikes, selectLikedPages } from '@/store/reactions/selectors'
import { selectIsTransferring } from '@/store/transfer/selectors'
import { range } from '@/utils/lists'
import { delay } from '@/utils/time'
import { backupText, likesOf } from '../../support/backups'
import { createDisk, createWorld, song, songs, titles } from '../../support/core'
import { indexAndRebuilt, pastReactions, storedPast, storedReactions } from '../../support/core/history'
import { restore, saveBackup } from '../../support/core/transfer'

const CALL_MS = 10

const wait = ms => jest.advanceTimersByTimeAsync(ms)
const storedTitles = (world, kind) => titles(storedReactions(world.disk, kind).map(({ snapshot }) => snapshot))

function slowDown ({ disk }) {
  disk.latency = () => delay(CALL_MS)
}

function relaunch (world) {
  world.disk.latency = async () => {}
  return world.launch()
}

beforeEach(() => { jest.useFakeTimers() })

describe('while a long job runs, likes are saved at once and feeds and Liked work', () => {
  const isTransferring = app => selectIsTransferring(app.state())
  const isTidying = (_, { disk }) => JSON.parse(disk.values.get('reactions')).needsTidying
  const OTHER_LIKES = backupText({ reactions: likesOf(songs(5001, 5010)) })
  let past

  beforeAll(async () => { past = await storedPast(24_000) })

  it.each([
    ['a backup', saveBackup, isTransferring, 6000],
    ['a restore', app => restore(app, OTHER_LIKES), isTransferring, 6010],
    ['Clear skips', app => app.dispatch(clearSkips()), isTidying, 6000],
  ])('during %s', async (_, start, isRunning, otherLikes) => {
    const world = createWorld({ disk: createDisk(past) })
    const app = await world.launch()
    slowDown(world)
    start(app)
    await wait(10 * CALL_MS)

    for (const number of range(1, 9)) {
      app.dispatch(swipe(`song-${number}`, 'like'))
      await wait(4 * CALL_MS)
      expect(storedTitles(world, 'like').at(-1)).toBe(`Song ${number}`)
    }
    app.dispatch(loadLikes(20))
    await wait(2 * CALL_MS)
    expect([newestLikes(selectLikedPages(app.state()), 20).length, isRunning(app, world)]).toEqual([20, true])

    const liked = await (await relaunch(world)).likes()
    expect([liked.slice(0, 8), liked.length]).toEqual([titles(songs(1, 8)).reverse(), otherLikes + 8])
  })
})

it('keeps what the listener does at any moment of a restore, and every like of the backup', async () => {
  const arriving = songs(1, 40).filter((_, index) => index % 3 === 0)
  const file = backupText({ reactions: [...likesOf(arriving), ...pastReactions(40).filter(({ order }) => !order)] })
  const action = fc.constantFrom('like', 'skip', 'undoneLike', 'undoneSkip', 'unlike', 'undoneUnlike', 'clearSkips')
  const script = fc.array(fc.tuple(action, fc.nat(8 * CALL_MS)), { minLength: 12, maxLength: 12 })

  await fc.assert(fc.asyncProperty(script, async actions => {
    const world = createWorld()
    const app = await world.launch()
    const own = songs(501, 512)
    for (const liked of own) await app.run(like(liked))
    const expected = new Set(titles([...own, ...arriving, pastReactions(1)[0].snapshot]))
    slowDown(world)
    restore(app, file)

    for (const [index, [name, ms]] of actions.entries()) {
      const [top] = app.cards()
      await wait(0)
      if (name === 'clearSkips') {
        app.dispatch(clearSkips())
      } else if (name === 'unlike') {
        app.dispatch((_dispatch, _getState, { reactions }) => reactions.removeLikes([own[index]]))
        expected.delete(own[index].title)
      } else if (name === 'undoneUnlike') {
        app.dispatch(unlike(own[index])).then(() => app.dispatch(undoRemoval()))
      } else if (top) {
        app.dispatch(swipe(top.id, /like/i.test(name) ? 'like' : 'skip'))
        if (name.startsWith('undone')) app.dispatch(undoSwipe())
        if (name === 'like') expected.add(top.title)
      }
      await wait(ms)
    }
    world.disk.latency = async () => {}
    await wait(CALL_MS)

    expect((await app.likes()).sort()).toEqual([...expected].sort())
    expect(storedTitles(world, 'like').sort()).toEqual([...expected].sort())
    expect([...storedTitles(world, 'skip'), ...titles(app.cards())].filter(title => expected.has(title))).toEqual([])
    const [index, rebuilt] = await indexAndRebuilt(world.disk)
    expect(index).toEqual(rebuilt)
  }), { seed: Number(process.env.SEED ?? 2027), numRuns: Number(process.env.RUNS ?? 40) })
})

it('ends a restore though the listener never stops swiping, with their likes in order', async () => {
  const world = createWorld()
  world.music.songs = songs(1, 300)
  const app = await world.launch()
  slowDown(world)
  restore(app, backupText({ reactions: pastReactions(1000) }))

  let swipes = 0
  for (; selectIsTransferring(app.state()) && swipes < 100; await wait(6 * CALL_MS)) {
    app.dispatch(swipe(`song-${++swipes}`, 'like'))
  }

  expect(swipes).toBeLessThan(30)
  expect(storedTitles(world, 'like').slice(250)).toEqual(titles(songs(1, swipes)))
})

it('gives back the room that a restore took when the disk filled up, so that likes are saved again', async () => {
  const world = createWorld()
  const app = await world.launch()
  const room = world.disk.values.size + 200
  world.disk.latency = async () => {
    world.disk.isFull = world.disk.values.size > room
    if (world.disk.isFull) app.dispatch(swipe('song-1', 'like'))
  }

  await restore(app, backupText({ reactions: pastReactions(1000) }))
  await wait(30_000)

  expect(app.notices).toContain(t.backup.stoppedMidway)
  expect(await (await relaunch(world)).likes()).toEqual(['Song 1'])
})

it('reports a fault that is not the disk\'s, without retrying it, and saves later likes', async () => {
  const world = createWorld()
  const app = await world.launch()
  await app.swipe('like')

  await app.run(like(song(101, { unwritable: 1n })))
  await app.swipe('like')
  await app.run(like(song(101)))

  expect([app.notices, await app.logged()]).toEqual([[t.notices.notSaved], ['saving a reaction']])
  expect(await (await world.launch()).likes()).toEqual(['Song 101', 'Song 2', 'Song 1'])
  const [index, rebuilt] = await indexAndRebuilt(world.disk)
  expect(index).toEqual(rebuilt)
})
