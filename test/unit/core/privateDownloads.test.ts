import { playList } from '@/core/playback/list'
import { like } from '@/core/reactions/react'
import { createWorld, song, SUBSCRIBER } from '../../support/core'

/** Swipes two cards and plays a search result. Someone who likes the cards also hearts that result, and another. */
async function listen (auth, kind) {
  const world = createWorld()
  Object.assign(world.music.auth, auth)
  const app = await world.launch()
  await app.swipe(kind, 2)
  await app.run(playList({ kind: 'search' }, [song(101)]))
  if (kind === 'like') await Promise.all([app.run(like(song(101))), app.run(like(song(102)))])
  return world
}

describe.each([['a listener', {}], ['a subscriber', SUBSCRIBER]])('for %s', (_, auth) => {
  beforeEach(() => jest.useFakeTimers())

  it('the same files are downloaded whether songs are liked or not', async () => {
    const liker = await listen(auth, 'like')
    const skipper = await listen(auth, 'skip')

    expect(liker.cacheFolder.requested).toEqual(skipper.cacheFolder.requested)
    expect(liker.music.calls).toEqual(skipper.music.calls)
  })

  it('every like that was heard has its preview on the device', async () => {
    const { cacheFolder } = await listen(auth, 'like')

    expect(cacheFolder.addresses()).toEqual(expect.arrayContaining([1, 2, 101].map(number => song(number).previewUrl)))
  })
})
