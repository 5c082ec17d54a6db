import { chooseFeed } from '@/core/deck/feeds'
import { undoSwipe } from '@/core/deck/undo'
import { like } from '@/core/reactions/react'
import { searchQuery } from '@/core/search'
import { createWorld, song, songs, titles } from '../../support/core'
import { swipeToTheEnd } from '../../support/core/feeds'

let world

beforeEach(() => {
  jest.useFakeTimers()
  world = createWorld()
})

it.each(['like', 'card'])('withdraws the card of a liked recording when a search corrects the %s', async misspelt => {
  const right = { title: 'Glass Tide', artist: 'Mara' }
  const editions = { like: song(50, right), card: song(5, right) }
  const before = { ...editions, [misspelt]: { ...editions[misspelt], title: 'Glsas Tide' } }
  world.music.feeds['fresh-all'] = [...songs(1, 4), before.card, ...songs(6, 9)]
  const app = await world.launch()
  await app.run(like(before.like))
  await app.swipe('skip')

  world.music.songs = [editions[misspelt]]
  await app.run(searchQuery.initiate('Glass'))

  expect(await swipeToTheEnd(app)).not.toContain('Glass Tide')
  expect(await app.likes()).toEqual(['Glass Tide'])
})

it('does not take an earlier like back when Undo follows a skip that was only postponed', async () => {
  const app = await world.launch()
  world.music.failure = 'unreachable'
  world.sources.isBroken = url => !url.startsWith('cached:')
  await app.swipe('like', 3)
  await app.swipe('skip')
  await app.run(undoSwipe())

  expect(await app.likes()).toEqual(['Song 3', 'Song 2', 'Song 1'])
})

it('keeps the likes made before and in a feed whose id is very long', async () => {
  const feed = { ...world.music.listed[0], id: `fresh-${'x'.repeat(120)}` }
  world.music.listed = [...world.music.listed, feed]
  const app = await world.launch()
  await app.swipe('like', 2)
  await app.run(chooseFeed(feed.id))
  await app.swipe('like')

  expect(await (await world.launch()).likes()).toEqual(titles(songs(1, 3)).reverse())
})
