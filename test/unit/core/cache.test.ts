import { CACHE_BYTES, MAX_FILE_BYTES } from '@/config/cache'
import { FOR_YOU } from '@/config/feeds'
import { chooseFeed } from '@/core/deck/feeds'
import { clearCache } from '@/core/playback/cache'
import { playList } from '@/core/playback/list'
import { queueNext } from '@/core/playback/queue'
import { playNext } from '@/core/playback/transport'
import { like } from '@/core/reactions/react'
import { selectIsOffline } from '@/store/network/selectors'
import { delay } from '@/utils/time'
import { createWorld, settle, song, songs, SUBSCRIBER, titles } from '../../support/core'
import { storedReactions } from '../../support/core/history'

const LIKED = { kind: 'liked' }

let world
let folder

const previewsOf = list => list.map(each => each.previewUrl)
const requestedPreviews = () => folder.requested.filter(url => url.includes('/previews/'))

function cutNetwork () {
  world.music.failure = 'unreachable'
  world.sources.isBroken = url => !url.startsWith('cached:')
}

async function swipeAndListen (app, count) {
  const heard = []
  while (heard.length < count) {
    await app.swipe('skip')
    heard.push(app.heard())
  }
  return heard
}

beforeEach(() => {
  jest.useFakeTimers()
  world = createWorld()
  folder = world.cacheFolder
})

describe('fetching ahead', () => {
  it('takes only the next two previews of each feed for someone who flicks between them', async () => {
    world.music.feeds['chart-global'] = songs(31, 60)
    const app = await world.launch()
    await app.run(chooseFeed('chart-global'))

    expect(folder.requested).toEqual(previewsOf([...songs(2, 3), ...songs(32, 33)]))
  })

  it('takes the next 15 cards with their covers after three swipes, nearest first and each once', async () => {
    const app = await world.launch()
    await app.swipe('skip', 3)

    expect(requestedPreviews()).toEqual(previewsOf([...songs(2, 4), song(1), ...songs(5, 19)]))
    expect(folder.addresses()).toEqual(expect.arrayContaining(songs(4, 19).map(each => each.artworkUrl)))
  })

  it('waits until a song that is streaming has enough in hand', async () => {
    world.sources.bufferedMs = 4000
    const app = await world.launch()
    expect([app.heard(), folder.requested]).toEqual(['Song 1', []])

    world.sources.bufferedMs = 20_000
    app.player.reach(1000)
    await settle()
    expect(folder.requested).toHaveLength(2)
  })

  it('calls its downloads off while the player is kept waiting, and takes them up afterwards', async () => {
    folder.latency = () => delay(5000)
    const app = await world.launch()
    app.player.emit({ type: 'status', status: 'loading' })
    await jest.advanceTimersByTimeAsync(500)
    expect([...folder.running]).toEqual([])

    app.player.emit({ type: 'status', status: 'playing' })
    await jest.advanceTimersByTimeAsync(5000)
    expect(folder.addresses()).toEqual(previewsOf(songs(2, 3)))
  })

  it('tries a file that fails only once', async () => {
    world.sources.isBroken = url => url.includes('/15.')
    await (await world.launch()).swipe('skip', 8)

    expect(requestedPreviews().filter(url => url.includes('/15.'))).toHaveLength(1)
  })

  it.each([
    [{ isCacheable: true, isMetered: false }, 'cached:https'],
    [{ isCacheable: true, isMetered: true }, 'https'],
    [{ isCacheable: false, isMetered: false }, 'https'],
  ])('with %j plays the next full song from %s', async ({ isCacheable, isMetered }, start) => {
    world.music.auth = SUBSCRIBER
    world.music.play = async ({ id }) => ({ url: `https://catalog.test/full/${id}`, isCacheable })
    const app = await world.launch()
    app.device.isMetered = () => isMetered
    await app.swipe('like', 5)

    expect(app.player.sounding.source.url).toBe(`${start}://catalog.test/full/song-6`)
    expect(folder.addresses().filter(url => /full\/song-[1-5]$/.test(url))).toEqual([])
  })
})

describe('with no connection', () => {
  it.each([
    ['a listener', {}, 'fresh-all'],
    ['a subscriber', SUBSCRIBER, 'fresh-all'],
    ['a listener in For You', {}, FOR_YOU.id],
  ])('%s hears the next 15 cards as previews, under the banner', async (_, auth, feedId) => {
    Object.assign(world.music.auth, auth)
    const app = await world.launch()
    await app.run(chooseFeed(feedId))
    await app.swipe('skip', 3)
    await jest.advanceTimersByTimeAsync(1000)
    cutNetwork()

    expect(await swipeAndListen(app, 15)).not.toContain(undefined)
    expect(app.player.sounding.source.artworkUrl).toMatch(/^cached:/)
    expect([selectIsOffline(app.state()), app.state().player.mode]).toEqual([true, 'preview'])
  })

  it('a subscriber whose requests hang waits only 5 s for each preview on the device', async () => {
    Object.assign(world.music.auth, SUBSCRIBER)
    const app = await world.launch()
    await app.swipe('skip', 3)
    await jest.advanceTimersByTimeAsync(1000)
    world.music.beforeAnswer = () => new Promise(() => {})
    world.sources.stalls = url => !url.startsWith('cached:')

    for (const { title } of songs(5, 10)) {
      await app.swipe('skip')
      await jest.advanceTimersByTimeAsync(5000)
      expect([app.heard(), app.state().player.mode]).toEqual([title, 'preview'])
    }
  })

  it('the cards and the likes still play after a relaunch', async () => {
    await (await world.launch()).swipe('like', 3)
    await jest.advanceTimersByTimeAsync(3000)
    cutNetwork()
    const app = await world.launch()
    expect([app.heard(), ...await swipeAndListen(app, 15)]).toEqual(titles(songs(4, 19)))

    await app.run(playList(LIKED, songs(1, 3)))
    expect(app.heard()).toBe('Song 1')
  })

  it('a skip of a card that could not be heard uses nothing up', async () => {
    const app = await world.launch()
    cutNetwork()
    expect(await swipeAndListen(app, 4)).toEqual(['Song 2', 'Song 3', undefined, undefined])

    expect(storedReactions(world.disk, 'skip')).toHaveLength(3)
    expect([app.cards()[0].title, app.state().player.status]).toEqual(['Song 5', 'waiting'])
  })
})

describe('the cache', () => {
  beforeEach(() => {
    world.music.songs = songs(1, 100)
    folder.sizeOf = url => url.includes('/covers/') ? 50_000 : 5_000_000
  })

  it('stays within its bytes, and gives up skipped songs and then the oldest likes', async () => {
    const app = await world.launch()
    for (let count = 0; count < 70; count++) {
      await app.swipe(count < 30 ? 'like' : 'skip')
      expect(folder.bytes()).toBeLessThanOrEqual(CACHE_BYTES)
    }

    expect(folder.addresses()).toEqual(expect.arrayContaining(previewsOf([...songs(16, 30), ...songs(71, 86)])))
    expect(folder.addresses().filter(url => previewsOf([song(1), song(60)]).includes(url))).toEqual([])
    expect(new Set(folder.requested).size).toBe(folder.requested.length)
  })

  it('knows its likes after a relaunch', async () => {
    await (await world.launch()).swipe('like')
    await jest.advanceTimersByTimeAsync(3000)
    await (await world.launch()).swipe('skip', 30)

    expect(folder.addresses()).toContain(song(1).previewUrl)
  })

  it('never evicts the clip that is playing, although everything else is wanted more', async () => {
    const app = await world.launch()
    await app.run(playList({ kind: 'search' }, songs(101, 102)))
    await app.run(playNext())
    folder.sizeOf = () => MAX_FILE_BYTES.preview
    for (const each of songs(201, 240)) {
      await app.run(like(each))
      await app.run(queueNext([each]))
    }

    expect(app.player.sounding.source.url).toBe(`cached:${song(102).previewUrl}`)
    expect(folder.addresses()).toContain(song(102).previewUrl)
    expect(folder.bytes()).toBeLessThanOrEqual(CACHE_BYTES)
  })

  it('never evicts a full song while it is playing, although no such file is kept afterwards', async () => {
    world.music.auth = SUBSCRIBER
    world.music.play = async ({ id }) => ({ url: `https://catalog.test/full/${id}`, isCacheable: true })
    const app = await world.launch()
    await app.swipe('skip')

    expect(app.player.sounding.source.url).toBe('cached:https://catalog.test/full/song-2')
    expect(folder.addresses()).toContain('https://catalog.test/full/song-2')
  })

  it('is cleared of all but the playing song, and fills again only when another starts', async () => {
    const app = await world.launch()
    await app.swipe('like', 4)
    await app.run(clearCache())
    await jest.advanceTimersByTimeAsync(10_000)
    expect([app.heard(), folder.addresses()]).toEqual(['Song 5', [song(5).previewUrl, song(5).artworkUrl]])

    await app.swipe('skip')
    expect(folder.addresses()).toContain(song(21).previewUrl)
  })

  it('streams a song whose file the system has deleted, and forgets that file', async () => {
    const app = await world.launch()
    world.sources.isBroken = url => url === `cached:${song(2).previewUrl}`
    await app.swipe('skip')

    expect(app.player.sounding.source.url).toBe(song(2).previewUrl)
    expect(folder.addresses()).not.toContain(song(2).previewUrl)
  })

  it('loses a song that the catalog has dropped, which stops and says so', async () => {
    const app = await world.launch()
    await app.swipe('like', 2)
    world.music.songs = songs(2, 100)
    await app.run(playList(LIKED, songs(1, 2)))

    expect([app.heard(), app.notices]).toEqual(['Song 2', ['No longer available: “Song 1”']])
    expect(folder.addresses().filter(url => url.includes('/1.'))).toEqual([])
  })
})
