import { tapCard } from '@/core/deck/play'
import { clearHistory, loadHistory, mergeHistory, recordPlay, removePlay } from '@/core/history'
import { undoRemoval } from '@/core/reactions/undoRemoval'
import { play } from '../../support/backups'
import { createWorld, song, songs, titles } from '../../support/core'

let world

const recent = async app => titles((await app.run(loadHistory())).map(entry => entry.snapshot))

beforeEach(() => {
  jest.useFakeTimers()
  world = createWorld()
})

it('adds a play when its sound starts, and not again on a resume or a replay', async () => {
  world.sources.stalls = url => url.includes('/2.')
  const app = await world.launch()
  await app.swipe('skip', 2)
  await app.run(tapCard())
  await app.run(tapCard())
  app.player.finish()
  await app.run(tapCard())

  expect(await recent(app)).toEqual(['Song 3', 'Song 1'])
})

it('keeps the last 200 plays', async () => {
  world.music.songs = songs(1, 300)
  await (await world.launch()).swipe('skip', 249)

  expect(await recent(await world.launch())).toEqual(titles(songs(51, 250)).reverse())
})

it('puts a removed play back in its place, even after another has started', async () => {
  const app = await world.launch()
  await app.swipe('skip')
  await app.run(removePlay((await app.run(loadHistory()))[0]))
  await app.swipe('skip')
  expect(await recent(app)).toEqual(['Song 3', 'Song 1'])

  await app.run(undoRemoval())
  expect(await recent(await world.launch())).toEqual(['Song 3', 'Song 2', 'Song 1'])
})

it('puts back every play that was removed while its toast showed', async () => {
  const app = await world.launch()
  await app.swipe('skip', 2)
  const [third, , first] = await app.run(loadHistory())
  app.dispatch(removePlay(third))
  await app.run(removePlay(first))
  expect([await recent(app), app.notices.at(-1)]).toEqual([['Song 2'], 'Removed 2 songs from Recent'])

  await app.run(undoRemoval())
  expect(await recent(app)).toEqual(['Song 3', 'Song 2', 'Song 1'])
})

it('saves a waiting play on going to the background, where timers stop and the app may be killed', async () => {
  const app = await world.launch()
  await app.run(recordPlay(song(101), 'preview'))
  const isSaved = () => [...world.disk.values.values()].some(text => text.includes('song-101'))
  expect(isSaved()).toBe(false)

  await app.run(() => app.device.setForeground(false))
  expect(isSaved()).toBe(true)
})

it('clears every play and no like', async () => {
  const app = await world.launch()
  await app.swipe('like', 50)
  await app.run(clearHistory())

  expect(await recent(app)).toEqual([])
  expect([...world.disk.values.keys()].filter(key => key.startsWith('play:'))).toEqual([])
  expect(await app.likes()).toHaveLength(50)
})

it('merges other plays by time, once', async () => {
  const app = await world.launch()
  const plays = [-1000, 1000].map((ms, index) => play(song(101 + index), new Date(Date.now() + ms).toISOString()))

  expect([await app.run(mergeHistory(plays)), await app.run(mergeHistory(plays))]).toEqual([2, 0])
  expect(await recent(app)).toEqual(['Song 102', 'Song 1', 'Song 101'])
})
