import { FIRST_FEED } from '@/config/feeds'
import { showScreen } from '@/core/boot'
import { chooseFeed, retryFeed } from '@/core/deck/feeds'
import { hideArtistNamed, unhideArtist } from '@/core/hiddenArtists'
import { playNext } from '@/core/playback/transport'
import { clearSkips } from '@/core/reactions/bulk'
import { selectCursor, selectDeckStatus, selectQueue } from '@/store/feeds/selectors'
import { delay } from '@/utils/time'
import { createWorld, song, songs, SUBSCRIBER, titles } from '../../support/core'

const DAY = 24 * 3_600_000

let world

const offsetsAsked = () => world.music.calls.splice(0).filter(call => call.method === 'fetchFeed').map(call => call.args[1])
const cursorOf = (app, feedId = FIRST_FEED.id) => selectCursor(app.state(), feedId)
const statusOf = app => selectDeckStatus(app.state())

async function swipeToTheEnd (app) {
  const seen = []
  while (app.cards().length > 0) {
    seen.push(app.cards()[0].title)
    await app.swipe('skip')
  }
  return seen
}

function launchTomorrow () {
  jest.setSystemTime(Date.now() + DAY + 1)
  world.music.calls.length = 0
  return world.launch()
}

beforeEach(() => {
  jest.useFakeTimers()
  world = createWorld()
})

describe('a feed', () => {
  it('tops up from its offset once fewer than 5 songs are queued, without moving its refresh time', async () => {
    const app = await world.launch()
    const { lastFetchedAt } = cursorOf(app)
    jest.setSystemTime(Date.now() + 60_000)

    await app.swipe('skip', 5)
    expect(offsetsAsked()).toEqual([0])
    await app.swipe('skip')
    expect(offsetsAsked()).toEqual([10])
    expect(cursorOf(app)).toMatchObject({ offset: 20, lastFetchedAt })
  })

  it('shows its stored cards after a relaunch, with no request and none that was swiped', async () => {
    await (await world.launch()).swipe('like', 2)
    world.music.calls.length = 0

    expect(titles((await world.launch()).cards())).toEqual(['Song 3', 'Song 4', 'Song 5'])
    expect(world.music.calls).toEqual([])
  })

  it('keeps the good songs of a bad page, and moves on by the raw count', async () => {
    world.music.songs = [song(1), null, song(1), { id: 7 }, song(2, { title: ' ' }), song(3, { artworkUrl: '', durationMs: -1 }), ...songs(4, 7)]
    const app = await world.launch()

    expect(cursorOf(app).offset).toBe(10)
    expect(app.cards()[1]).toMatchObject({ id: 'song-3', artworkUrl: undefined })
    expect(await swipeToTheEnd(app)).toEqual(['Song 1', 'Song 3', 'Song 4', 'Song 5', 'Song 6', 'Song 7'])
  })

  it.each([
    ['the account', { ...SUBSCRIBER, storefront: 'IN' }, 'GB', 'IN'],
    ['the device', SUBSCRIBER, 'GB', 'GB'],
    ['Australia', SUBSCRIBER, undefined, 'AU'],
  ])('takes its region from %s', async (_, auth, region, storefront) => {
    Object.assign(world, { region }).music.auth = auth
    await world.launch()

    expect(world.music.callsTo('fetchFeed').map(([feed]) => feed.storefront)).toEqual([storefront])
  })
})

describe('a reacted recording', () => {
  const twins = [song(101, { isrc: 'AUABC2600001' }), song(102, { title: 'SÓNG 1 (feat. Guest) - 2011 Remaster', artist: 'artist 1' })]

  beforeEach(() => {
    world.music.songs[0].isrc = 'AUABC2600001'
    world.music.feeds['chart-global'] = [world.music.songs[0], ...twins, song(103, { title: 'Song 1 (Live)', artist: 'Artist 1' }), ...songs(104, 120)]
  })

  it.each(['open', 'stored', 'unfetched'])('is gone from a feed that was %s, under any id', async state => {
    let app = await world.launch()
    if (state !== 'unfetched') {
      await app.run(chooseFeed('chart-global'))
      await app.run(chooseFeed(FIRST_FEED.id))
    }
    await app.swipe('skip')
    if (state === 'stored') app = await world.launch()
    await app.run(chooseFeed('chart-global'))

    expect(titles(app.cards())).toEqual(['Song 1 (Live)', 'Song 104', 'Song 105'])
  })

  it('stays out of a page that was being filtered when it was swiped', async () => {
    world.music.songs = [...songs(1, 10), song(7), ...songs(11, 19)]
    const app = await world.launch()
    await app.swipe('skip', 5)
    world.disk.latency = () => delay(100)
    await app.swipe('skip', 2)
    await jest.advanceTimersByTimeAsync(5000)

    expect(titles(selectQueue(app.state(), FIRST_FEED.id))).toEqual(titles(songs(8, 19)))
  })
})

describe('exhaustion', () => {
  it('comes after three fetches with nothing new, and shows once the queue is empty', async () => {
    world.music.songs = songs(1, 2)
    const app = await world.launch()
    expect(offsetsAsked()).toEqual([0, 2, 2, 2])
    expect(statusOf(app)).toBe('ready')

    await app.swipe('skip', 2)
    expect([statusOf(app), app.heard(), offsetsAsked()]).toEqual(['exhausted', undefined, []])
  })

  it('ends with "Check again", which goes on from the offset', async () => {
    world.music.songs = songs(1, 2)
    const app = await world.launch()
    await app.swipe('skip', 2)
    world.music.songs = songs(1, 20)
    world.music.calls.length = 0
    await app.run(retryFeed())

    expect([app.heard(), offsetsAsked()]).toEqual(['Song 3', [2]])
  })

  it('is never brought on by errors', async () => {
    world.music.failure = 'failed'
    const app = await world.launch()
    for (let tries = 0; tries < 4; tries++) await app.run(retryFeed())
    expect(statusOf(app)).toBe('failed')

    world.music.failure = undefined
    await app.run(retryFeed())
    expect(app.heard()).toBe('Song 1')
  })
})

describe('a timed refresh', () => {
  it('waits a full day', async () => {
    await world.launch()
    jest.setSystemTime(Date.now() - 1)
    await launchTomorrow()

    expect(offsetsAsked()).toEqual([])
  })

  it('reads until a page brings nothing new, and puts the new songs behind the cards on screen', async () => {
    await (await world.launch()).swipe('skip', 32)
    world.music.songs = [...songs(101, 112), ...songs(1, 60)]
    const app = await launchTomorrow()

    expect(offsetsAsked()).toEqual([0, 10, 20])
    const seen = await swipeToTheEnd(app)
    expect(seen.slice(0, 4)).toEqual(['Song 33', 'Song 34', 'Song 35', 'Song 101'])
    expect(seen.sort()).toEqual(titles([...songs(33, 60), ...songs(101, 112)]).sort())
  })

  it('reads a chart up to the saved offset, and its empty pages do not exhaust it', async () => {
    const first = await world.launch()
    await first.run(chooseFeed('chart-global'))
    await first.swipe('skip', 42)
    world.music.songs[38] = song(101)
    const app = await launchTomorrow()

    expect(offsetsAsked()).toEqual([0, 10, 20, 30, 40])
    expect((await swipeToTheEnd(app)).sort()).toEqual(titles([song(101), ...songs(43, 60)]).sort())
  })

  it('runs on return to Discover, ends exhaustion, and may bring back a song that was only passed', async () => {
    world.music.songs = songs(1, 2)
    const app = await world.launch()
    await app.run(playNext())
    await app.swipe('skip')
    await app.run(showScreen('Liked'))
    jest.setSystemTime(Date.now() + DAY + 1)
    await app.run(showScreen('Discover'))

    expect(titles(app.cards())).toEqual(['Song 1'])
  })

  it('keeps the queue bounded over weeks of new releases, and loses none of them', async () => {
    let app = await world.launch()
    for (let day = 1; day <= 30; day++) {
      world.music.songs.unshift(...songs(day * 100, day * 100 + 24))
      app = await launchTomorrow()
      expect(cursorOf(app).queue.length).toBeLessThanOrEqual(160)
    }

    expect((await swipeToTheEnd(app)).sort()).toEqual(titles(world.music.songs).sort())
  })
})

describe('a slow answer', () => {
  it.each([[14_900, 'ready'], [15_100, 'timeout'], [2 ** 30, 'timeout']])('after %d ms ends as %s', async (ms, status) => {
    world.music.beforeAnswer = () => delay(ms)
    const app = await world.launch()
    await jest.advanceTimersByTimeAsync(14_899)
    expect(statusOf(app)).toBe('loading')

    await jest.advanceTimersByTimeAsync(101)
    expect(statusOf(app)).toBe(status)
    await jest.advanceTimersByTimeAsync(10_000)
    expect(statusOf(app)).toBe(status)
  })

  it('changes nothing once its feed has been left', async () => {
    world.music.feeds['chart-global'] = songs(101, 120)
    world.music.beforeAnswer = async (_, feed) => feed.id === FIRST_FEED.id && delay(3000)
    const app = await world.launch()
    await app.run(chooseFeed('chart-global'))
    await jest.advanceTimersByTimeAsync(3000)

    expect(titles(cursorOf(app, 'chart-global').queue)).toEqual(titles(songs(101, 110)))
    expect(titles(app.player.loads)).toEqual(['Song 101'])
  })
})

it('Clear skips brings skipped songs back to an exhausted feed, and keeps likes', async () => {
  world.music.songs = songs(1, 4)
  const app = await world.launch()
  await app.swipe('like')
  await app.swipe('skip', 3)
  await app.run(clearSkips())

  expect(titles(app.cards())).toEqual(['Song 2', 'Song 3', 'Song 4'])
  expect(await app.likes()).toEqual(['Song 1'])
  expect([...world.disk.values.keys()].filter(key => key.startsWith('skip:'))).toEqual([])
})

describe('a hidden artist', () => {
  beforeEach(() => {
    const credits = ['Mara feat. Guest', 'Other', 'Other & MARA', 'Marathon']
    world.music.songs = songs(1, 24).map((each, index) => ({ ...each, artist: credits[index % 4] }))
  })

  it('leaves the deck at once and stays out of later pages and launches, also as a co-artist', async () => {
    const app = await world.launch()
    await app.run(hideArtistNamed('Mara'))
    expect(app.heard()).toBe('Song 2')

    expect(await swipeToTheEnd(await world.launch())).toEqual(titles(world.music.songs.filter((_, index) => index % 2 === 1)))
  })

  it('can be brought back, with the songs that were dropped meanwhile', async () => {
    const app = await world.launch()
    await app.run(hideArtistNamed('Mara'))
    await app.swipe('skip', 8)
    await app.run(unhideArtist('Mara'))

    expect(await swipeToTheEnd(app)).toHaveLength(16)
  })
})
