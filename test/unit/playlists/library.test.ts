import { refreshAuth } from '@/core/auth'
import { libraryQuery, readWholeLibrary } from '@/core/library'
import { playList } from '@/core/playback/list'
import { delay } from '@/utils/time'
import { createSubscriberWorld, ids, loadLibrarySongs, loadPlaylists, loadTracks } from './support'

const SONGS = 600

let world, app

const library = () => app.library()
const failure = () => libraryQuery.select()(app.state()).error

beforeEach(async () => {
  jest.useFakeTimers()
  world = createSubscriberWorld({ library: SONGS })
  app = await world.launch()
})

describe('the library', () => {
  /** How many songs are on show at each request, and at the end. */
  async function lengthsDuring (action) {
    const lengths = new Set()
    world.network.onRequest = async () => { lengths.add(library().items.length) }
    await app.run(action)
    return [...lengths.add(library().items.length)]
  }

  it('shows each page as it first arrives, and stays whole while it is read again', async () => {
    expect(await lengthsDuring(loadLibrarySongs())).toEqual([0, 250, 500, SONGS])
    expect(await lengthsDuring(loadLibrarySongs())).toEqual([SONGS])
  })

  it('is queued whole when it is played from its first page, with no second read', async () => {
    world.network.before('fetchLibrarySongs', 2, () => {
      app.dispatch(playList({ kind: 'library' }, library().items, 3, app.dispatch(readWholeLibrary())))
    })

    await app.run(loadLibrarySongs())

    expect(app.queue()).toEqual(ids(library().items))
    expect(world.network.count('fetchLibrarySongs')).toBe(4)
  })

  it('takes a song that has left it out of the queue', async () => {
    await app.run(loadLibrarySongs())
    const [first, second, third] = library().items
    await app.run(playList({ kind: 'library' }, [first, second, third]))
    jest.spyOn(world.music, 'fetchLibrarySongs').mockResolvedValueOnce([first, third]).mockResolvedValueOnce([])

    await app.run(loadLibrarySongs())

    expect(app.queue()).toEqual([first.id, third.id])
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
    expect([failure(), library().isPartial]).toEqual(['failed', true])

    expect(await lengthsDuring(loadLibrarySongs())).toEqual([500, SONGS])
  })

  it('fails at 15 s, and a later answer changes nothing', async () => {
    world.network.before('fetchLibrarySongs', 1, () => delay(15_100))
    app.dispatch(loadLibrarySongs())

    await jest.advanceTimersByTimeAsync(20_000)

    expect([failure(), library().items]).toEqual(['timeout', []])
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

    expect([library(), app.playlists(), app.tracks('drive')].flatMap(list => list.items)).toEqual([])
    expect(world.network.count('fetchLibrarySongs')).toBe(2)
  })
})

it('gives one notice when requests are refused', async () => {
  world.switches.subscriber = false

  await Promise.all([app.run(loadPlaylists()), app.run(loadTracks('drive'))])

  expect(app.notices).toEqual([expect.stringContaining('previews')])
})
