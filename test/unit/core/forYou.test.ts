import { FIRST_FEED, FOR_YOU } from '@/config/feeds'
import { showScreen } from '@/core/boot'
import { chooseFeed, retryFeed } from '@/core/deck/feeds'
import { swipe } from '@/core/deck/swipe'
import { undoSwipe } from '@/core/deck/undo'
import { hideArtist } from '@/core/reactions/hiddenArtists'
import { clearSkips } from '@/core/reactions/bulk'
import { like, unlike } from '@/core/reactions/react'
import { toggleStartingGenre } from '@/core/recommendations/deal'
import { selectCards, selectDeckStatus } from '@/store/feeds/selectors'
import { selectStartingGenres } from '@/store/recommendations/selectors'
import { delay } from '@/utils/time'
import { createWorld, settle, song, songs, titles } from '../../support/core'

const rankedFrom = (top, list) => list.map((each, place) => ({ ...each, popularity: top - 2 * place }))

const POP = rankedFrom(90, songs(1, 12))
const JAZZ = rankedFrom(89, songs(21, 32, { genre: 'Jazz' }))
const OLD_JAZZ = song(99, { genre: 'Jazz' })

let world

const genres = app => app.cards().map(card => card.genre)
const reasons = app => selectCards(app.state()).map(card => card.reason.kind)

async function openForYou (prepare = async _app => {}) {
  const app = await world.launch()
  await prepare(app)
  await app.run(chooseFeed(FOR_YOU.id))
  return app
}

async function swipeAll (app) {
  const seen = []
  while (app.cards().length > 0) {
    const [top, ...beneath] = selectCards(app.state())
    seen.push(top.song)
    await app.swipe(top.song.genre === 'Jazz' ? 'like' : 'skip')
    expect(selectCards(app.state()).slice(0, beneath.length)).toEqual(beneath)
  }
  return seen
}

beforeEach(() => {
  jest.useFakeTimers()
  world = createWorld()
  world.music.songs = []
  world.music.feeds = { [FIRST_FEED.id]: POP, 'genre-pop': POP, 'genre-jazz': JAZZ }
})

describe('For You', () => {
  it('starts with the most popular songs of all its feeds, and plays', async () => {
    const app = await openForYou()

    expect(titles(app.cards())).toEqual(['Song 1', 'Song 21', 'Song 2'])
    expect(app.heard()).toBe('Song 1')
  })

  it("keeps a hit that can't play here for last", async () => {
    const silentHit = song(50, { popularity: 100, previewUrl: undefined })
    world.music.feeds['genre-rock'] = [silentHit]

    expect((await swipeAll(await openForYou())).at(-1)).toEqual(silentHit)
  })

  it('learns from a like given anywhere, also after a relaunch', async () => {
    await (await world.launch()).run(like(OLD_JAZZ))

    const app = await openForYou()

    const reason = { kind: 'likedGenre', genre: 'Jazz' }
    expect(selectCards(app.state())).toEqual(JAZZ.slice(0, 3).map(each => ({ song: each, reason })))
  })

  it('shows each song once, never changes the cards on screen, and ends when the feeds do', async () => {
    const app = await openForYou()

    expect(titles(await swipeAll(app)).sort()).toEqual(titles([...POP, ...JAZZ]).sort())
    expect(selectDeckStatus(app.state())).toBe('exhausted')

    world.music.feeds['genre-jazz'] = [...JAZZ, OLD_JAZZ]
    await app.run(retryFeed())

    expect(app.cards()).toEqual([OLD_JAZZ])
  })

  it("asks for nothing but the ordinary feeds' pages", async () => {
    await swipeAll(await openForYou())

    expect(new Set(world.music.calls.map(call => call.method))).toEqual(new Set(['listFeeds', 'fetchFeed']))
  })

  it('leaves the other feeds in their order', async () => {
    const app = await openForYou(app => app.run(like(song(98, { artist: 'Artist 2' }))))
    expect(app.heard()).toBe('Song 2')

    await app.swipe('like')
    await app.run(chooseFeed(FIRST_FEED.id))

    expect(await swipeAll(app)).toEqual(POP.filter(({ title }) => title !== 'Song 2'))
  })

  it('spaces out an artist, and deals again when swipes have outrun it', async () => {
    world.music.feeds['genre-jazz'] = songs(21, 32, { genre: 'Jazz', artist: OLD_JAZZ.artist })
    const app = await openForYou(app => app.run(like(OLD_JAZZ)))
    expect(genres(app)).toEqual(['Jazz', 'Pop', 'Pop'])

    app.cards().forEach(({ id }) => app.dispatch(swipe(id, 'like')))
    await settle()

    expect(genres(app)).toEqual(['Jazz', 'Pop', 'Pop'])
  })

  it("replaces a hidden artist's card", async () => {
    const app = await openForYou()

    await app.run(hideArtist(POP[0]))

    expect(app.cards()).toHaveLength(3)
    expect(titles(await swipeAll(app))).not.toContain('Song 1')
  })

  it('deals from a page that the feed before it had asked for', async () => {
    Object.assign(world.music, { songs: [], feeds: { 'fresh-all': songs(1, 20) } })
    world.music.beforeAnswer = async (_, feed) => feed.id === 'fresh-all' && delay(1000)
    const app = await world.launch()
    await app.run(chooseFeed(FOR_YOU.id))
    await jest.advanceTimersByTimeAsync(1000)

    expect([selectDeckStatus(app.state()), app.cards().length]).toEqual(['ready', 3])
  })

  it("doesn't wait for a source that hangs", async () => {
    world.music.beforeAnswer = (_method, feed) => feed.id === 'genre-rock' && new Promise(() => {})
    const app = await openForYou()

    await jest.advanceTimersByTimeAsync(500)
    expect(app.heard()).toBe('Song 1')

    await app.swipe('skip', 5)
    expect(app.cards()).toHaveLength(3)
  })

  it('shows stored cards at once after a relaunch, while every source is being refreshed', async () => {
    await (await openForYou()).swipe('skip')
    jest.setSystemTime(Date.now() + 25 * 3_600_000)
    world.music.beforeAnswer = () => new Promise(() => {})

    expect((await world.launch()).cards()).toHaveLength(3)
  })

  it('leaves a song in the other feeds after Skip and Undo', async () => {
    const app = await openForYou()

    await app.swipe('skip')
    await app.run(undoSwipe())
    await app.run(chooseFeed(FIRST_FEED.id))

    expect(await swipeAll(app)).toEqual(POP)
  })

  it('chooses from a hundred songs of a genre, which take one request', async () => {
    const deepCut = song(300, { genre: 'Rock', artist: OLD_JAZZ.artist })
    world.music.feeds['genre-rock'] = [...songs(201, 299, { genre: 'Rock' }), deepCut, ...songs(301, 400)]

    const app = await openForYou(app => app.run(like(OLD_JAZZ)))

    expect(app.heard()).toBe(deepCut.title)
    expect(world.music.callsTo('fetchFeed').filter(([feed]) => feed.id === 'genre-rock')).toHaveLength(1)
  })

  it('plays 15 cards through a tunnel, however the swipes change its mind', async () => {
    world.music.feeds['genre-rock'] = songs(201, 260, { genre: 'Rock', popularity: 70 })
    const app = await openForYou()
    await app.swipe('skip', 3)
    await jest.advanceTimersByTimeAsync(5000)

    world.music.failure = 'unreachable'
    world.sources.isBroken = url => url.startsWith('https:')
    app.device.setConnected(false)
    await jest.advanceTimersByTimeAsync(3000)

    for (let card = 0; card < 15; card++) {
      await app.swipe('skip')
      expect(app.heard()).toBe(app.cards()[0].title)
    }
  })

  it('deals from the feeds that answer, and offers Retry when none does', async () => {
    world.music.failure = 'failed'
    const app = await openForYou()
    expect(selectDeckStatus(app.state())).toBe('failed')

    world.music.failure = undefined
    world.music.beforeAnswer = async (_method, feed) => { if (feed.id !== 'genre-jazz') throw new Error('Bad gateway') }
    await app.run(retryFeed())

    expect(genres(app)).toEqual(['Jazz', 'Jazz', 'Jazz'])
  })
})

describe('its starting genres', () => {
  const offered = app => selectStartingGenres(app.state()).map(genre => genre.label)

  it('are offered until the first like', async () => {
    const app = await openForYou()
    expect(offered(app)).toContain('Jazz')

    await app.swipe('like')

    expect(offered(app)).toEqual([])
  })

  it('steer the cards behind the one that is playing, until there are five likes', async () => {
    const app = await openForYou()
    const requests = world.music.calls.length

    await app.run(toggleStartingGenre('genre-jazz'))
    expect([app.heard(), ...genres(app)]).toEqual(['Song 1', 'Pop', 'Jazz', 'Jazz'])
    expect(world.music.calls).toHaveLength(requests)

    await app.swipe('like', 5)
    expect(offered(app)).toEqual([])
    await app.swipe('like', 3)
    expect(reasons(app)).not.toContain('chosenGenre')
  })
})

describe('its evidence is taken back', () => {
  it('by Undo', async () => {
    const app = await openForYou()
    const before = selectCards(app.state())
    await app.swipe('like')
    expect(selectCards(app.state())[2].reason).toEqual({ kind: 'likedGenre', genre: 'Pop' })

    await app.run(undoSwipe())
    expect(selectCards(app.state())).toEqual(before)

    await app.swipe('skip')
    expect(selectCards(app.state())[2]).toEqual({ song: JAZZ[1], reason: { kind: 'popular' } })
  })

  it('by unliking, after which no card cites the like', async () => {
    const app = await openForYou(app => app.run(like(OLD_JAZZ)))
    const { loadId } = app.state().player

    await app.run(showScreen('Liked'))
    await app.run(unlike(OLD_JAZZ))
    await app.run(showScreen('Discover'))

    expect(app.cards()).toEqual(JAZZ.slice(0, 3))
    expect(reasons(app)).toEqual(['popular', 'popular', 'popular'])
    expect(app.state().player.loadId).toBe(loadId)

    await app.run(chooseFeed(FIRST_FEED.id))
    expect(genres(await openForYou())).toEqual(['Pop', 'Jazz', 'Pop'])
  })

  it('by Clear skips', async () => {
    const app = await openForYou(app => app.swipe('skip', 4))
    expect(genres(app)).toEqual(['Jazz', 'Jazz', 'Jazz'])

    await app.run(clearSkips())

    expect(titles(app.cards())).toEqual(['Song 21', 'Song 1', 'Song 2'])
  })
})
