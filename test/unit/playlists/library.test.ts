import { refreshAuth } from '@/core/auth'
import { loadLibrarySongs } from '@/core/library/songs'
import { retryConnection } from '@/core/network'
import { loadPlaylists } from '@/core/playlists/list'
import { loadTracks } from '@/core/playlists/tracks'
import { UNREAD } from '@/store/library/remoteList'
import { delay } from '@/utils/time'
import { createSubscriberWorld, ids } from './support'

const SONGS = 600

let world, app

const library = () => app.state().library

function leaveAndReturn () {
  app.device.setForeground(false)
  app.device.setForeground(true)
}

beforeEach(async () => {
  jest.useFakeTimers()
  world = createSubscriberWorld({ library: SONGS })
  app = await world.launch()
})

describe('the library', () => {
  async function lengthsDuring (action) {
    const lengths = new Set()
    const stop = app.store.subscribe(() => lengths.add(library().items.length))
    await app.run(action)
    stop()
    return [...lengths]
  }

  it('shows each page as it first arrives, and is not read twice', async () => {
    expect(await lengthsDuring(loadLibrarySongs())).toEqual([0, 250, 500, SONGS])
    await app.run(loadLibrarySongs())

    expect(world.network.count('fetchLibrarySongs')).toBe(4)
  })

  it('falls due on a return to the foreground, and stays whole while it is read again', async () => {
    await app.run(loadLibrarySongs())

    leaveAndReturn()

    expect([library().status, app.playlists().status]).toEqual(['due', 'due'])
    expect(await lengthsDuring(loadLibrarySongs())).toEqual([SONGS])
    expect(library().status).toBe('ready')
  })

  it('leaves out a malformed song, and neither repeats nor skips another', async () => {
    const [, ...good] = await world.music.fetchLibrarySongs(0)
    jest.spyOn(world.music, 'fetchLibrarySongs').mockResolvedValueOnce([{ id: 'broken' }, ...good])

    await app.run(loadLibrarySongs())

    expect(library().items).toHaveLength(SONGS - 1)
    expect(new Set(ids(library().items)).size).toBe(SONGS - 1)
  })

  it('keeps the pages that it has when one fails, and Retry never shows fewer', async () => {
    world.network.before('fetchLibrarySongs', 3, () => 500)
    await app.run(loadLibrarySongs())
    expect(library()).toMatchObject({ status: 'failed', error: 'failed', isWhole: false })

    expect(await lengthsDuring(loadLibrarySongs())).toEqual([500, SONGS])
  })

  it('fails at 15 s, and a later answer changes nothing', async () => {
    world.network.before('fetchLibrarySongs', 1, () => delay(15_100))
    app.dispatch(loadLibrarySongs())

    await jest.advanceTimersByTimeAsync(20_000)

    expect(library()).toMatchObject({ items: [], status: 'failed', error: 'timeout' })
  })

  it('has only what failed fall due when the connection returns', async () => {
    world.network.isDown = true
    await app.run(loadLibrarySongs())
    await app.run(loadTracks('drive'))

    world.network.isDown = false
    await app.run(retryConnection())

    expect([library(), app.tracks('drive'), app.playlists()].map(list => list.status)).toEqual(['due', 'due', 'ready'])
  })
})

describe.each([
  ['the subscription lapses', { canPlayCatalog: false }],
  ['access is withdrawn', { status: 'denied' }],
  ['another account signs in', { accountId: 'someone else' }],
  ['the storefront changes', { storefront: 'IN' }],
])('when %s', (_, change) => {
  async function changeAccount () {
    const auth = await world.music.readAuth()
    jest.spyOn(world.music, 'readAuth').mockResolvedValue({ ...auth, ...change })
    await app.dispatch(refreshAuth())
  }

  it('songs, playlists and tracks are forgotten, and a page on its way is dropped', async () => {
    await app.run(loadTracks('drive'))
    world.network.before('fetchLibrarySongs', 2, changeAccount)

    await app.run(loadLibrarySongs())

    expect([library(), app.playlists(), app.tracks('drive')]).toEqual([UNREAD, UNREAD, UNREAD])
    expect(world.network.count('fetchLibrarySongs')).toBe(2)
  })
})

it('asks for nothing more after a refusal, which gives one notice', async () => {
  world.switches.subscriber = false

  await Promise.all([app.run(loadPlaylists()), app.run(loadTracks('drive'))])
  await app.run(loadLibrarySongs())

  expect(world.network.count('fetchLibrarySongs')).toBe(0)
  expect(app.notices).toEqual([expect.stringContaining('previews')])
})
