import { FOR_YOU } from '@/config/feeds'
import { chooseFeed } from '@/core/deck/feeds'
import { undoSwipe } from '@/core/deck/undo'
import { like, unlike } from '@/core/reactions/react'
import { undoRemoval } from '@/core/reactions/undoRemoval'
import { createWorld, song, songs, titles } from '../../support/core'
import { launchTomorrow, swipeToTheEnd } from '../../support/core/feeds'

let world

beforeEach(() => {
  jest.useFakeTimers()
  world = createWorld()
})

it('offers a song whose swipe is undone after a like was put back', async () => {
  const app = await world.launch()
  await app.run(chooseFeed(FOR_YOU.id))
  await app.run(like(song(101)))
  await app.run(unlike(song(101)))
  const [top] = app.cards()
  await app.swipe('skip')
  await app.run(undoRemoval())
  await app.run(undoSwipe())
  await app.run(chooseFeed('fresh-all'))

  expect(await swipeToTheEnd(app)).toContain(top.title)
})

it('drops the songs that have left a chart whose top the listener had already heard', async () => {
  const ranked = list => list.map((each, index) => ({ ...each, chartRank: index + 1 }))
  world.music.songs = songs(1, 100)
  world.music.feeds['chart-global'] = ranked(songs(1, 80))
  const app = await world.launch()
  await app.swipe('skip', 10)
  await app.run(chooseFeed('chart-global'))

  world.music.feeds['chart-global'] = ranked([...songs(1, 13), ...songs(91, 95)])

  expect(await swipeToTheEnd(await launchTomorrow(world))).toEqual(titles([...songs(11, 13), ...songs(91, 95)]))
})
