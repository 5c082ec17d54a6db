import { addSongs } from '@/core/playlists/add'
import { delay } from '@/utils/time'
import { RecordingSet } from '../../../common/matching/recordings'
import { song } from '../../support/core'
import { createSubscriberWorld, ids, loadTracks } from './support'

const TRACKS = 600

let world, app, drive, card

beforeEach(async () => {
  jest.useFakeTimers()
  world = createSubscriberWorld({ tracks: TRACKS })
  app = await world.launch()
  drive = app.playlist('Late Night Drive')
  card = app.cards()[0]
})

const add = async (songs, options) => (await app.run(addSongs(drive, songs, options))).message
const added = async () => ids(await world.music.fetchPlaylistTracks(drive.id, TRACKS))

describe('adding a song', () => {
  it('writes it, counts it and says so, and is not a like', async () => {
    const report = await app.run(addSongs(drive, [card]))

    expect(await added()).toEqual([card.id])
    expect(app.playlist(drive.name).trackCount).toBe(TRACKS + 1)
    expect(report).toEqual({ message: 'Added to “Late Night Drive”', isDone: true })
    expect(app.cards()[0]).toBe(card)
    expect(await app.likes()).toEqual([])
  })

  it('shows it in an open playlist, and neither add reads the tracks again', async () => {
    const [first, second] = app.cards()
    await app.run(loadTracks(drive.id))
    const reads = world.network.count('fetchPlaylistTracks')

    await add([first])
    await add([second])

    expect(ids(app.tracks(drive.id).items.slice(TRACKS))).toEqual([first.id, second.id])
    expect(world.network.count('fetchPlaylistTracks')).toBe(reads)
  })

  it('makes no write if the recording is there under another id', async () => {
    const [track] = await world.music.fetchPlaylistTracks(drive.id, 300)
    const reissue = { ...track, id: 'reissue', isrc: undefined, title: `${track.title} - Single Version` }

    expect(await add([reissue])).toBe('Already in playlist')
    expect(world.network.writes()).toEqual([])
  })

  it.each([0, 250, TRACKS - 1])('makes no write if it is already at position %i', async position => {
    const [track] = await world.music.fetchPlaylistTracks(drive.id, position)

    expect(await add([track])).toBe('Already in playlist')
    expect(world.network.writes()).toEqual([])
  })

  it('writes once for a double tap', async () => {
    const answers = await Promise.all([add([card]), add([card])])

    expect(answers).toEqual(['Added to “Late Night Drive”', 'Already in playlist'])
    expect(await added()).toEqual([card.id])
  })

  it('sees that another device has added it since the playlist was opened', async () => {
    await app.run(loadTracks(drive.id))
    await world.music.addToPlaylist(drive.id, card.id)

    expect(await add([card])).toBe('Already in playlist')
  })

  it('writes nothing if the playlist could be read only in part', async () => {
    world.network.before('fetchPlaylistTracks', 2, () => 500)

    expect(await add([card])).toMatch("couldn't save")
    expect(world.network.writes()).toEqual([])
  })

  it('adds it once when a write times out and is tried again', async () => {
    world.network.before('addToPlaylist', 1, () => delay(20_000))
    const first = add([card])
    await jest.advanceTimersByTimeAsync(15_000)
    expect(await first).toMatch('took too long')

    const second = add([card])
    await jest.advanceTimersByTimeAsync(5000)

    expect(await added()).toEqual([card.id])
    expect(await second).toBe('Added to “Late Night Drive”')
  })
})

describe('adding many', () => {
  let fresh, known

  beforeEach(async () => {
    const pages = await Promise.all([0, 250, 500].map(offset => world.music.fetchPlaylistTracks(drive.id, offset)))
    const present = new RecordingSet(pages.flat())
    fresh = (await world.music.search('the', 'AU')).filter(each => !present.has(each)).slice(0, 5)
    known = pages[1].slice(0, 2)
  })

  it('skips those already there, keeps the order and reports its progress', async () => {
    const progress = []
    const onProgress = ({ done, total }) => progress.push(`${done}/${total}`)

    const message = await add([known[0], ...fresh, fresh[0], known[1]], { onProgress })

    expect(await added()).toEqual(ids(fresh))
    expect(progress).toEqual(['0/5', '1/5', '2/5', '3/5', '4/5'])
    expect(message).toBe('Added 5 songs to “Late Night Drive”. 2 were already there.')
  })

  it('makes no write if all are there', async () => {
    expect(await add(known)).toBe('Already in playlist: all 2 songs')
    expect(world.network.writes()).toEqual([])
  })

  it('counts the song that was on its way when it is cancelled', async () => {
    const controller = new AbortController()
    world.network.before('addToPlaylist', 2, () => controller.abort())

    const message = await add(fresh, { signal: controller.signal })

    expect(await added()).toHaveLength(2)
    expect(app.playlist(drive.name).trackCount).toBe(TRACKS + 2)
    expect(message).toBe('Added 2 songs to “Late Night Drive”. 3 were not added.')
  })

  it('writes nothing when it is cancelled while the playlist is being read', async () => {
    const controller = new AbortController()
    world.network.before('fetchPlaylistTracks', 1, () => controller.abort())

    await app.run(addSongs(drive, known, { signal: controller.signal }))

    expect(world.network.writes()).toEqual([])
    expect(app.playlist(drive.name).trackCount).toBe(TRACKS)
  })

  it('goes on past a song that has left the catalog', async () => {
    const message = await add([song(1), ...fresh])

    expect(await added()).toEqual(ids(fresh))
    expect(message).toMatch('Added 5 songs to “Late Night Drive”. 1 was not added.')
  })

  it.each([
    ['library sync', isLost => { world.switches.sync = !isLost }, 'Turn on library sync'],
    ['the connection', isLost => { world.network.isDown = isLost }, "Couldn't reach"],
  ])('stops when %s is lost, and a second try adds the rest', async (_, setLost, cause) => {
    world.network.before('addToPlaylist', 3, () => setLost(true))

    expect(await add(fresh)).toMatch(`Added 2 songs to “Late Night Drive”. 3 were not added. ${cause}`)
    expect(world.network.writes()).toHaveLength(3)

    setLost(false)
    await app.run(addSongs(drive, fresh))
    expect(await added()).toEqual(ids(fresh))
  })

  it('stops when the subscription lapses, and leaves none of its library behind', async () => {
    world.network.before('addToPlaylist', 2, () => { world.switches.subscriber = false })

    expect(await add(fresh)).toMatch('Added 1 song to “Late Night Drive”. 4 were not added.')
    expect(app.playlists().items).toEqual([])
    expect(app.notices).toEqual([expect.stringContaining('previews')])
  })
})
