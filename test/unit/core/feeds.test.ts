import { FIRST_FEED, FOR_YOU } from '@/config/feeds'
import { refreshAuth } from '@/core/auth'
import { chooseFeed, retryFeed } from '@/core/deck/feeds'
import { fillDeck } from '@/core/deck/fillDeck'
import { undoSwipe } from '@/core/deck/undo'
import { withdrawReacted } from '@/core/feeds/queues'
import { hideArtistNamed, unhideArtist } from '@/core/reactions/hiddenArtists'
import { pause, playNext } from '@/core/playback/transport'
import { clearSkips } from '@/core/reactions/bulk'
import { selectCursor, selectUpcomingSongs } from '@/store/feeds/selectors'
import { delay } from '@/utils/time'
import { createWorld, settle, song, songs, SUBSCRIBER, titles } from '../../support/core'
import { launchTomorrow, placesAsked, statusOf, swipeToTheEnd } from '../../support/core/feeds'
import { mergeReactions } from '../../support/core/history'

let world

const cursorOf = app => selectCursor(app.state(), FIRST_FEED.id)
const upcoming = app => titles(selectUpcomingSongs(app.state()))

beforeEach(() => {
  jest.useFakeTimers()
  world = createWorld()
})

describe('a feed', () => {
  it('reads one page for a glance, and keeps 15 cards behind the top one after three swipes', async () => {
    const app = await world.launch()
    const { lastFetchedAt } = cursorOf(app)
    jest.setSystemTime(Date.now() + 60_000)
    await app.swipe('skip', 2)
    expect(placesAsked(world)).toEqual([0])

    for (let swipes = 3; swipes < 40; swipes++) {
      await app.swipe('skip')
      expect(upcoming(app).length).toBeGreaterThanOrEqual(16)
    }
    expect(cursorOf(app).lastFetchedAt).toBe(lastFetchedAt)
  })

  it('tops up below 5 songs, even with no swipes', async () => {
    const app = await world.launch()
    for (let passed = 0; passed < 5; passed++) await app.run(playNext())
    expect(placesAsked(world)).toEqual([0])

    await app.run(playNext())
    expect(placesAsked(world)).toEqual([10])
  })

  it('shows its stored cards after a relaunch, with no page read and none that was swiped', async () => {
    await (await world.launch()).swipe('like', 2)
    placesAsked(world)

    expect(titles((await world.launch()).cards())).toEqual(['Song 3', 'Song 4', 'Song 5'])
    expect(placesAsked(world)).toEqual([])
  })

  it('opens a cursor of stored format 1 with no connection, and later offers what its offset had missed', async () => {
    await (await world.launch()).swipe('skip', 2)
    const stored = { feedId: FIRST_FEED.id, offset: 40, queue: songs(31, 40), emptyFetches: 3, shiftedBy: 6 }
    world.disk.values.set('cursor:AU:fresh-all', JSON.stringify({ ...stored, lastFetchedAt: new Date().toISOString() }))
    world.music.failure = 'unreachable'
    expect(upcoming(await world.launch())).toEqual(titles(songs(31, 40)))

    world.music.failure = undefined
    const seen = await swipeToTheEnd(await world.launch())
    expect(seen).toEqual(titles([...songs(31, 33), ...songs(3, 30), ...songs(34, 60)]))
  })

  it('keeps the good songs of a bad page', async () => {
    const flawed = [song(2, { title: ' ' }), song(3, { artworkUrl: '', durationMs: -1 })]
    world.music.songs = [song(1), null, song(1), { id: 7 }, ...flawed, ...songs(4, 8)]
    const app = await world.launch()

    expect(app.cards()[1]).toMatchObject({ id: 'song-3', artworkUrl: undefined })
    expect(await swipeToTheEnd(app)).toEqual(titles([song(1), ...songs(3, 8)]))
  })

  it('gives up on a catalog whose offset stands still', async () => {
    const nothing = { songs: [], changed: [], leftIds: [], removedIds: [], isRestart: false }
    world.music.fetchFeed = async () => ({ ...nothing, hasMore: true, nextOffset: 'stuck' })

    expect(statusOf(await world.launch())).toBe('failed')
  })
})

describe("a feed's region", () => {
  async function moveToIndia (app) {
    world.music.auth = { ...SUBSCRIBER, canPlayCatalog: false, storefront: 'IN' }
    await app.run(refreshAuth())
  }

  beforeEach(() => {
    const { fetchFeed } = world.music
    world.music.feeds.IN = songs(101, 120, { storefront: 'IN' })
    world.music.fetchFeed = (feed, ...page) => fetchFeed({ ...feed, id: feed.storefront }, ...page)
  })

  it.each([
    ['the account', { ...SUBSCRIBER, storefront: 'IN' }, 'GB', 'IN'],
    ['the device', SUBSCRIBER, 'GB', 'GB'],
    ['Australia', SUBSCRIBER, undefined, 'AU'],
  ])('comes from %s', async (_, auth, region, storefront) => {
    Object.assign(world, { region }).music.auth = auth
    await world.launch()

    expect(world.music.callsTo('fetchFeed').map(([feed]) => feed.storefront)).toEqual([storefront])
  })

  it('reopens the feed when it changes, behind the card that is playing', async () => {
    const app = await world.launch()
    await moveToIndia(app)

    expect(titles(app.cards())).toEqual(['Song 1', 'Song 101', 'Song 102'])
    expect(titles(app.player.loads)).toEqual(['Song 1'])
    expect(world.music.callsTo('listFeeds')).toEqual([['AU'], ['IN']])
  })

  it('keeps out an answer that was asked for the region before', async () => {
    world.music.beforeAnswer = (_, feed) => delay(feed.storefront === 'AU' ? 1000 : 2000)
    const app = await world.launch()
    await moveToIndia(app)
    await jest.advanceTimersByTimeAsync(1000)
    expect(statusOf(app)).toBe('loading')

    await jest.advanceTimersByTimeAsync(1000)
    expect(upcoming(app)).toEqual(titles(songs(101, 110)))
  })
})

describe('a reacted recording', () => {
  beforeEach(() => {
    world.music.songs[0].isrc = 'AUABC2600001'
    world.music.feeds['chart-global'] = [
      world.music.songs[0],
      song(101, { isrc: 'AUABC2600001' }),
      song(102, { title: 'SÓNG 1 (feat. Guest) - 2011 Remaster', artist: 'artist 1' }),
      song(103, { title: 'Song 1 (Live)', artist: 'Artist 1' }),
      ...songs(104, 120),
    ]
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
    world.music.songs = [...songs(1, 10), song(204, { title: 'Song 4', artist: 'Artist 4' }), ...songs(11, 19)]
    const app = await world.launch()
    world.disk.latency = () => delay(100)
    await app.swipe('skip', 5)
    await jest.advanceTimersByTimeAsync(5000)

    expect(upcoming(app)).toEqual(titles(songs(6, 19)))
  })

  it('is passed 2,000 at a time in at most 15 requests, with no word of having heard everything', async () => {
    world.music.songs = songs(1, 2300)
    const app = await world.launch()
    const statuses = new Set()
    app.store.subscribe(() => statuses.add(statusOf(app)))
    const skip = { kind: 'skip', at: new Date().toISOString(), feedId: '' }
    await app.run(mergeReactions(songs(1, 2000).map(snapshot => ({ ...skip, songId: snapshot.id, snapshot }))))
    await app.run(withdrawReacted())
    await app.run(fillDeck())

    expect(placesAsked(world).length).toBeLessThanOrEqual(15)
    expect(statuses).not.toContain('exhausted')
    expect(await swipeToTheEnd(app)).toEqual(titles(songs(2001, 2300)))
  })
})

describe('a song with no reaction', () => {
  it('comes back after playing off screen, however many did', async () => {
    world.music.songs = songs(1, 100)
    const app = await world.launch()
    app.device.setForeground(false)
    for (let played = 0; played < 90; played++) {
      app.player.finish()
      await settle()
    }
    expect(titles(app.player.loads)).toEqual(titles(songs(1, 91)))

    expect(await swipeToTheEnd(await world.launch())).toEqual(titles([...songs(91, 100), ...songs(1, 90)]))
  })

  it('does not go round again off screen, and is there on return', async () => {
    world.music.songs = songs(1, 2)
    const app = await world.launch()
    app.device.setForeground(false)
    await app.run(playNext())
    await app.run(playNext())
    expect(app.heard()).toBeUndefined()

    app.device.setForeground(true)
    expect(titles(app.cards())).toEqual(['Song 1', 'Song 2'])
  })

  it('comes back with the next refresh, long before the end of the feed', async () => {
    await (await world.launch()).run(playNext())
    expect(upcoming(await world.launch())).not.toContain('Song 1')

    expect(upcoming(await launchTomorrow(world))).toContain('Song 1')
  })

  it('is in every feed again after Undo in For You', async () => {
    const app = await world.launch()
    await app.run(chooseFeed(FOR_YOU.id))
    await app.swipe('skip')
    await app.run(undoSwipe())
    await app.run(chooseFeed(FIRST_FEED.id))

    expect(await swipeToTheEnd(await world.launch())).toEqual(titles(songs(1, 60)))
  })

  it.each([
    ['before', 1100],
    ['across', 1010],
  ])('is in a page that was filtered %s its Undo', async (_, undoAfterMs) => {
    const app = await world.launch()
    world.music.beforeAnswer = () => delay(1000)
    await app.run(chooseFeed('chart-global'))
    await app.run(chooseFeed(FIRST_FEED.id))
    world.music.feeds['chart-global'] = [song(1), ...songs(101, 120)]
    await app.swipe('skip')
    world.disk.latency = () => delay(20)
    await jest.advanceTimersByTimeAsync(undoAfterMs)
    app.dispatch(undoSwipe())
    await jest.advanceTimersByTimeAsync(1000)
    await app.run(chooseFeed('chart-global'))

    expect(app.cards()[0].title).toBe('Song 1')
  })
})

describe('a recording with two editions', () => {
  const reissue = song(201, { title: 'Song 5', artist: 'Artist 5' })

  it('comes once, as the edition that plays', async () => {
    world.music.songs = [...songs(1, 4), song(5, { previewUrl: undefined }), ...songs(6, 15), reissue]
    const app = await world.launch()
    await app.swipe('skip', 4)

    expect([app.cards()[0].id, app.heard()]).toEqual([reissue.id, 'Song 5'])
    expect(await swipeToTheEnd(app)).toEqual(titles(songs(5, 15)))
  })

  it('still comes when the catalog drops the one that was queued first', async () => {
    world.music.songs = [...songs(1, 6), reissue]
    await world.launch()
    world.music.songs.splice(4, 1)

    expect(await swipeToTheEnd(await launchTomorrow(world))).toEqual(titles([...songs(1, 4), song(6), reissue]))
  })
})

describe('exhaustion', () => {
  beforeEach(() => {
    world.music.songs = songs(1, 2)
  })

  it('comes after three fetches with nothing new, the last of them once the queue is empty', async () => {
    const app = await world.launch()
    expect([statusOf(app), placesAsked(world)]).toEqual(['ready', [0, 2, 2]])

    await app.swipe('skip', 2)
    expect([statusOf(app), app.heard(), placesAsked(world)]).toEqual(['exhausted', undefined, [2]])
  })

  it('is never shown while songs that joined on the way are unheard', async () => {
    const app = await world.launch()
    await app.swipe('skip')
    world.music.songs.unshift(...songs(101, 180))

    expect(await swipeToTheEnd(app)).toEqual(titles([song(2), ...songs(101, 180)]))
  })

  it('ends with "Check again", which finds new songs wherever they are', async () => {
    const app = await world.launch()
    await app.swipe('skip', 2)
    world.music.songs = [song(101), ...world.music.songs, song(102)]
    await app.run(retryFeed())

    expect([app.heard(), upcoming(app)]).toEqual(['Song 101', ['Song 101', 'Song 102']])
  })

  it('is checked at the next launch', async () => {
    await (await world.launch()).swipe('skip', 2)
    world.music.songs.unshift(song(101))

    expect((await world.launch()).heard()).toBe('Song 101')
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

describe('a slow answer', () => {
  it.each([
    [14_900, 'ready'],
    [15_100, 'timeout'],
    [2 ** 30, 'timeout'],
  ])('after %d ms ends as %s', async (ms, status) => {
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

    expect(upcoming(app)).toEqual(titles(songs(101, 110)))
    expect(titles(app.player.loads)).toEqual(['Song 101'])
  })
})

describe('Clear skips', () => {
  it('brings skipped songs back to an exhausted feed, and keeps likes', async () => {
    world.music.songs = songs(1, 4)
    const app = await world.launch()
    await app.swipe('like')
    await app.swipe('skip', 3)
    await app.run(clearSkips())

    expect(titles(app.cards())).toEqual(['Song 2', 'Song 3', 'Song 4'])
    expect(await app.likes()).toEqual(['Song 1'])
  })

  it.each([
    ['behind a card that is playing', false, ['Song 3', 'Song 1', 'Song 2']],
    ['while the deck is paused', true, ['Song 1', 'Song 2', 'Song 3']],
  ])('starts the feed again %s', async (_, isPaused, cards) => {
    const app = await world.launch()
    await app.swipe('skip', 2)
    if (isPaused) await app.run(pause())
    await app.run(clearSkips())

    expect([titles(app.cards()), app.heard()]).toEqual([cards, isPaused ? undefined : 'Song 3'])
  })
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

    const others = world.music.songs.filter((_, index) => index % 2 === 1)
    expect(await swipeToTheEnd(await world.launch())).toEqual(titles(others))
  })

  it('can be brought back, with the songs that were dropped meanwhile', async () => {
    const app = await world.launch()
    await app.run(hideArtistNamed('Mara'))
    await app.swipe('skip', 8)
    await app.run(unhideArtist('Mara'))

    expect(await swipeToTheEnd(app)).toHaveLength(16)
  })
})
