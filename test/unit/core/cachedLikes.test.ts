import { like, unlikeAll } from '@/core/reactions/react'
import { undoRemoval } from '@/core/reactions/undoRemoval'
import { createWorld, song, songs } from '../../support/core'
import { storedReactions } from '../../support/core/history'

const OLD_LIKES = songs(201, 500)
const WEEK_MS = 7 * 86_400_000

it('keeps the latest like on the device when Undo brings hundreds of old ones back', async () => {
  jest.useFakeTimers()
  const world = createWorld()
  world.cacheFolder.sizeOf = url => url.includes('/covers/') ? 50_000 : 5_000_000
  const app = await world.launch()
  for (const each of OLD_LIKES) await app.run(like(each))
  jest.setSystemTime(Date.now() + WEEK_MS)
  await app.swipe('like')

  await app.run(unlikeAll(OLD_LIKES))
  await app.run(undoRemoval())
  await app.swipe('skip', 10)

  expect(storedReactions(world.disk, 'like')).toHaveLength(OLD_LIKES.length + 1)
  expect(world.cacheFolder.addresses()).toContain(song(1).previewUrl)
})
