import { showScreen } from '@/core/boot'
import { chooseFeed } from '@/core/deck/feeds'
import { touchCard } from '@/core/deck/play'
import { swipe } from '@/core/deck/swipe'
import { undoSwipe } from '@/core/deck/undo'
import { returnCard } from '@/core/feeds/queues'
import { like, readIsLiked, unlike } from '@/core/reactions/react'
import { undoRemoval } from '@/core/reactions/undoRemoval'
import { delay } from '@/utils/time'
import { createWorld, song, songs, titles } from '../../support/core'
import { storedReactions } from '../../support/core/history'

let world

beforeEach(() => {
  jest.useFakeTimers()
  world = createWorld()
})

describe('a swipe', () => {
  it('likes or skips the top card, and the next one is heard', async () => {
    const app = await world.launch()
    expect(app.heard()).toBe('Song 1')

    await app.swipe('like')
    await app.swipe('skip')

    expect(titles(app.cards())).toEqual(['Song 3', 'Song 4', 'Song 5'])
    expect(app.heard()).toBe('Song 3')
    expect(await app.likes()).toEqual(['Song 1'])
  })

  it('reaches the player at once, from the clip fetched ahead, however slow the disk', async () => {
    const app = await world.launch()
    world.disk.latency = () => delay(5000)

    app.dispatch(swipe('song-1', 'like'))

    expect(app.player.sounding.source.url).toBe(`cached:${song(2).previewUrl}`)
  })

  it('counts once when its gesture is delivered twice', async () => {
    const app = await world.launch()
    app.dispatch(swipe('song-1', 'like'))
    await app.run(swipe('song-1', 'like'))

    expect(app.cards()[0].title).toBe('Song 2')
    expect(await app.likes()).toEqual(['Song 1'])
  })

  it('keeps card, sound and record together through 50 swipes in 5 s with late player events', async () => {
    world.sources.latency = () => delay(250)
    const app = await world.launch()

    for (let number = 1; number <= 50; number++) {
      const shownAndHeard = [app.cards()[0].title, app.heard(), app.state().player.song.title]
      expect(shownAndHeard).toEqual(Array(3).fill(`Song ${number}`))
      await app.swipe('like')
      await jest.advanceTimersByTimeAsync(100)
    }

    expect(await app.likes()).toEqual(titles(songs(1, 50)).reverse())
  })

  it('orders likes by a counter, whatever the clock says', async () => {
    const app = await world.launch()
    await app.swipe('like')
    jest.setSystemTime(Date.now() - 3_600_000)
    await app.swipe('like')

    expect(await (await world.launch()).likes()).toEqual(['Song 2', 'Song 1'])
  })
})

describe('undo', () => {
  it('returns the card, plays it, and takes back the like and the ad count', async () => {
    const app = await world.launch()
    await app.swipe('like')
    await app.run(undoSwipe())

    expect([app.cards()[0].title, app.heard()]).toEqual(['Song 1', 'Song 1'])
    expect(app.state().ads.counts.swipesSinceAd).toBe(0)

    const relaunched = await world.launch()
    expect(relaunched.cards()[0].title).toBe('Song 1')
    expect(await relaunched.likes()).toEqual([])
  })

  it.each([
    ['5 s have passed', () => jest.advanceTimersByTimeAsync(5001)],
    ['5 s have passed with timers stopped', () => jest.setSystemTime(Date.now() + 5001)],
    ['the feed has changed', app => app.run(chooseFeed('chart-global'))],
  ])('does nothing once %s', async (_, pass) => {
    const app = await world.launch()
    await app.swipe('like')
    await pass(app)
    await app.run(undoSwipe())

    expect(app.cards()[0].title).toBe('Song 2')
    expect(await app.likes()).toEqual(['Song 1'])
  })

  it('puts back an earlier reaction, in its place', async () => {
    const app = await world.launch()
    await app.swipe('skip', 3)
    const before = storedReactions(world.disk, 'skip')
    await app.run(returnCard({ song: song(2) }))
    await app.swipe('like')
    expect(app.state().reactions.totals).toEqual({ likes: 1, skips: 2 })

    await app.run(undoSwipe())
    expect([await app.likes(), storedReactions(world.disk, 'skip')]).toEqual([[], before])
  })

  it('takes back only the last swipe', async () => {
    const app = await world.launch()
    await app.swipe('like', 2)
    await jest.advanceTimersByTimeAsync(4999)
    await app.run(undoSwipe())
    await app.run(undoSwipe())

    expect(await app.likes()).toEqual(['Song 1'])
  })
})

describe('a heart away from the deck', () => {
  it('replaces a skip, and unliking then leaves no record', async () => {
    const app = await world.launch()
    await app.swipe('skip')
    await app.run(like(song(1)))
    expect(app.state().reactions.totals).toEqual({ likes: 1, skips: 0 })
    expect(await app.run(readIsLiked(song(1)))).toBe(true)

    await app.run(unlike(song(1)))
    expect([...world.disk.values.keys()].filter(key => /^(likes|skips|recordings|taste):/.test(key))).toEqual([])
  })

  it('takes the card away, and the next card plays', async () => {
    const app = await world.launch()
    await app.run(like(song(1)))
    expect([app.cards()[0].title, app.heard()]).toEqual(['Song 2', 'Song 2'])
  })

  it('puts an unliked song back in its place on Undo', async () => {
    const app = await world.launch()
    await app.swipe('like', 3)
    await app.run(unlike(song(2)))
    expect(await app.likes()).toEqual(['Song 3', 'Song 1'])

    await app.run(undoRemoval())
    expect(await app.likes()).toEqual(['Song 3', 'Song 2', 'Song 1'])
  })

  it('does not deal an unliked song again at the next launch', async () => {
    const app = await world.launch()
    await app.swipe('like')
    await app.run(unlike(song(1)))

    expect((await world.launch()).cards()[0].title).toBe('Song 2')
  })
})

describe('a card with nothing to play', () => {
  const unavailable = (first, last) => songs(first, last, { previewUrl: undefined })

  it('moves on after 2 s with no skip', async () => {
    world.music.songs = [...unavailable(1, 1), ...songs(2, 20)]
    const app = await world.launch()
    await jest.advanceTimersByTimeAsync(1999)
    expect([app.cards()[0].title, app.state().player.status]).toEqual(['Song 1', 'unavailable'])

    await jest.advanceTimersByTimeAsync(1)
    expect(app.heard()).toBe('Song 2')
    expect(storedReactions(world.disk, 'skip')).toEqual([])
  })

  it('stays when it is the fifth in a row, until the listener acts', async () => {
    world.music.songs = unavailable(1, 30)
    const app = await world.launch()
    await jest.advanceTimersByTimeAsync(60_000)
    expect(app.cards()[0].title).toBe('Song 5')

    await app.swipe('skip')
    await jest.advanceTimersByTimeAsync(60_000)
    expect(app.cards()[0].title).toBe('Song 10')
  })

  it.each([['touched', touchCard()], ['left', showScreen('Liked')]])('stays once it is %s', async (_, action) => {
    world.music.songs = [...unavailable(1, 1), ...songs(2, 20)]
    const app = await world.launch()
    await app.run(action)
    await jest.advanceTimersByTimeAsync(60_000)

    expect(app.cards()[0].title).toBe('Song 1')
  })
})
