import { FIRST_FEED, FOR_YOU } from '@/config/feeds'
import { showScreen } from '@/core/boot'
import { chooseFeed, retryFeed } from '@/core/deck/feeds'
import { swipe } from '@/core/deck/swipe'
import { undoSwipe } from '@/core/deck/undo'
import { hideArtist } from '@/core/hiddenArtists'
import { clearSkips } from '@/core/reactions/bulk'
import { like, unlike } from '@/core/reactions/react'
import { selectCards, selectDeckStatus } from '@/store/feeds/selectors'
import { delay } from '@/utils/time'
import { createWorld, settle, song, songs, titles } from '../../support/core'

const POP = songs(1, 12)
const JAZZ = songs(21, 32, { genre: 'Jazz' })
const OLD_JAZZ = song(99, { genre: 'Jazz' })
const NO_EXPLORING = 0.5

let world

const genres = app => app.cards().map(card => card.genre)
const reasons = app => selectCards(app.state()).map(card => card.reason.kind)

/** Visits Jazz on the way, since the first cards are dealt from the feeds at hand. */
async function openForYou (prepare = async _app => {}) {
  // The store draws its listeners' ids from Math.random, so luck is fixed only once it exists.
  jest.restoreAllMocks()
  const app = await world.launch()
  jest.spyOn(Math, 'random').mockReturnValue(NO_EXPLORING)
  await prepare(app)
  await app.run(chooseFeed('genre-jazz'))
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

afterEach(() => jest.restoreAllMocks())

describe('For You', () => {
  it('starts with the heads of the feeds, and plays', async () => {
    const app = await openForYou()

    expect(titles(app.cards())).toEqual(['Song 1', 'Song 21', 'Song 2'])
    expect(app.heard()).toBe('Song 1')
  })

  it('learns from a like given anywhere, also after a relaunch', async () => {
    await (await world.launch()).run(like(OLD_JAZZ))

    const app = await openForYou()

    expect(selectCards(app.state())).toEqual(JAZZ.slice(0, 3).map(each => ({ song: each, reason: { kind: 'genre', genre: 'Jazz' } })))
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

  it('keeps an artist from coming twice running, even when swipes outrun it', async () => {
    world.music.feeds['genre-jazz'] = songs(21, 32, { genre: 'Jazz', artist: OLD_JAZZ.artist })
    const app = await openForYou(app => app.run(like(OLD_JAZZ)))
    expect(genres(app)).toEqual(['Jazz', 'Pop', 'Jazz'])

    app.cards().forEach(({ id }) => app.dispatch(swipe(id, 'like')))
    await settle()

    expect(genres(app)).toEqual(['Pop', 'Jazz', 'Pop'])
  })

  it("replaces a hidden artist's card", async () => {
    const app = await openForYou()

    await app.run(hideArtist(POP[0]))

    expect(app.cards()).toHaveLength(3)
    expect(titles(await swipeAll(app))).not.toContain('Song 1')
  })

  it('deals from a page that the feed before it had asked for', async () => {
    jest.restoreAllMocks()
    Object.assign(world.music, { songs: [], feeds: { 'fresh-all': songs(1, 20) } })
    world.music.beforeAnswer = async (_, feed) => feed.id === 'fresh-all' && delay(1000)
    const app = await world.launch()
    await app.run(chooseFeed(FOR_YOU.id))
    await jest.advanceTimersByTimeAsync(1000)

    expect([selectDeckStatus(app.state()), app.cards().length]).toEqual(['ready', 3])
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

describe('its evidence is taken back', () => {
  it('by Undo', async () => {
    const app = await openForYou()
    const before = selectCards(app.state())
    await app.swipe('like')
    expect(selectCards(app.state())[2].reason).toEqual({ kind: 'genre', genre: 'Pop' })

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
