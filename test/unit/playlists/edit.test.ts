import { LATE_WRITE_MS } from '@/config/playlists'
import { playList } from '@/core/playback/list'
import { addSongs } from '@/core/playlists/add'
import { createPlaylist, renamePlaylist } from '@/core/playlists/edit'
import { selectQueueOrigin } from '@/store/queue/selectors'
import { delay } from '@/utils/time'
import { settle } from '../../support/core'
import { createSubscriberWorld, loadPlaylists } from './support'

let world, app

beforeEach(async () => {
  jest.useFakeTimers()
  world = createSubscriberWorld()
  app = await world.launch()
})

async function runFor (ms, action) {
  const result = app.dispatch(action)
  await jest.advanceTimersByTimeAsync(ms)
  return result
}

describe('a name', () => {
  it.each([
    ['is trimmed', '  Road Trip\n', 'Road Trip'],
    ['may be one character', 'x', 'x'],
    ['may be 100 emoji', '🎸'.repeat(100), '🎸'.repeat(100)],
    ['counts a letter and its accent once', 'e\u0301'.repeat(100), 'é'.repeat(100)],
    ['stays text', '<b>"सफ़र" & 100%</b>', '<b>"सफ़र" & 100%</b>'.normalize()],
  ])('%s', async (_, typed, name) => {
    await app.run(createPlaylist(typed))

    expect(await world.held(name)).toHaveLength(1)
    expect(app.playlist(name)).toMatchObject({ createdByApp: true, trackCount: 0 })
  })

  it.each([
    ['', 'Enter a name.'],
    [' \t\u3000', 'Enter a name.'],
    ['\u200b', 'Enter a name.'],
    ['\u200d \u3164\u2800\ufe0f\u00ad', 'Enter a name.'],
    ['🎸'.repeat(101), 'A name can have up to 100 characters. This one has 101.'],
  ])('is refused with the cause and no write (%#)', async (typed, problem) => {
    const { playlist } = await app.run(createPlaylist('Road Trip'))

    expect(await app.run(createPlaylist(typed))).toEqual({ problem })
    expect(await app.run(renamePlaylist(playlist.id, typed))).toBe(problem)
    expect(world.network.writes()).toEqual(['createPlaylist'])
  })
})

describe('creating', () => {
  it('makes one playlist of a double tap', async () => {
    await Promise.all([app.run(createPlaylist('Road Trip')), app.run(createPlaylist('Road Trip'))])

    expect(world.network.writes()).toEqual(['createPlaylist'])
    expect(app.playlists().items.filter(({ name }) => name === 'Road Trip')).toHaveLength(1)
  })

  it.each(['Slow Sunday', ' slow  SUNDAY\u200b'])('leads to the playlist that has the name "%s"', async typed => {
    expect(await app.run(createPlaylist(typed))).toEqual({ playlist: app.playlist('Slow Sunday'), isNew: false })
    expect(world.network.writes()).toEqual([])
  })

  it('takes the name of a read-only playlist', async () => {
    expect(await app.run(createPlaylist('Australian Essentials'))).toMatchObject({ isNew: true })
  })

  it.each([
    ['before the write lands', 0],
    ['after the write has landed', 10_000],
    ['long after', LATE_WRITE_MS * 2],
  ])('leaves no duplicate when it times out and is tried again %s', async (_, pauseMs) => {
    world.network.before('createPlaylist', 1, () => delay(20_000))
    expect((await runFor(15_000, createPlaylist('Road Trip'))).problem).toMatch('took too long')
    await jest.advanceTimersByTimeAsync(pauseMs)

    const { playlist } = await runFor(10_000, createPlaylist('Road Trip'))

    expect(await world.held('Road Trip')).toEqual([playlist])
  })

  it('leaves no duplicate when the app is killed before the answer', async () => {
    world.network.before('createPlaylist', 1, () => delay(20_000))
    await runFor(20_000, createPlaylist('Road Trip'))
    app = await world.launch()

    await app.run(createPlaylist('Road Trip'))

    expect(await world.held('Road Trip')).toHaveLength(1)
  })

  it('writes again once the first write can no longer be on its way', async () => {
    world.network.before('createPlaylist', 1, () => new Promise(() => {}))
    await runFor(LATE_WRITE_MS, createPlaylist('Road Trip'))

    await app.run(createPlaylist('Road Trip'))

    expect(await world.held('Road Trip')).toHaveLength(1)
  })

  it('is not undone by a list that was read before it', async () => {
    const before = await world.music.listPlaylists()
    jest.spyOn(world.music, 'listPlaylists').mockImplementationOnce(() => delay(1000).then(() => before))
    app.dispatch(loadPlaylists())

    await runFor(1000, createPlaylist('Road Trip'))

    expect(app.playlist('Road Trip')).toBeDefined()
  })
})

describe('renaming', () => {
  it('changes the name in the service, the list and the queue', async () => {
    const { playlist } = await app.run(createPlaylist('Road Trip'))
    await app.run(playList({ kind: 'playlist', id: playlist.id, name: playlist.name }, await world.librarySongs(3), 1))

    expect(await app.run(renamePlaylist(playlist.id, ' Nullarbor '))).toBeUndefined()

    expect(await world.held('Nullarbor')).toEqual([app.playlist('Nullarbor')])
    expect(selectQueueOrigin(app.state()).name).toBe('Nullarbor')
  })

  it('is only for playlists that the app created', async () => {
    const { id } = app.playlist('Slow Sunday')

    expect(await app.run(renamePlaylist(id, 'Fast Monday'))).toMatch('Only playlists made in Riffdeck')
    expect(world.network.writes()).toEqual([])
  })

  it('refuses the name of another playlist, but not its own in another case', async () => {
    const { playlist } = await app.run(createPlaylist('Road Trip'))

    expect(await app.run(renamePlaylist(playlist.id, 'slow sunday'))).toMatch('already have a playlist called')
    expect(await app.run(renamePlaylist(playlist.id, 'ROAD TRIP'))).toBeUndefined()
    expect(await world.held('ROAD TRIP')).toHaveLength(1)
  })

  it('shows the new name when a write times out and then lands', async () => {
    const { playlist } = await app.run(createPlaylist('Road Trip'))
    world.network.before('renamePlaylist', 1, () => delay(20_000))
    expect(await runFor(15_000, renamePlaylist(playlist.id, 'Nullarbor'))).toMatch('took too long')

    await jest.advanceTimersByTimeAsync(5000)

    expect(app.playlist('Nullarbor')?.id).toBe(playlist.id)
  })

  it('keeps the old name when the write fails', async () => {
    const { playlist } = await app.run(createPlaylist('Road Trip'))
    world.network.before('renamePlaylist', 1, () => 500)

    expect(await app.run(renamePlaylist(playlist.id, 'Nullarbor'))).toMatch("couldn't save")
    expect(app.playlist('Road Trip')).toEqual(playlist)
  })
})

describe('library sync', () => {
  it('blocks every write once it is off, although the app was not told', async () => {
    const { playlist } = await app.run(createPlaylist('Road Trip'))
    const hint = expect.stringContaining('Turn on library sync')
    world.switches.sync = false

    expect(await app.run(addSongs(playlist, await world.librarySongs(1)))).toEqual({ message: hint, isDone: false })
    expect(await app.run(createPlaylist('Another'))).toEqual({ problem: hint })
    expect(await app.run(renamePlaylist(playlist.id, 'Another'))).toEqual(hint)
    expect(world.network.writes()).toEqual(['createPlaylist'])
  })

  it('leaves nothing written when it is lost mid-write, and the same name works once it is back', async () => {
    world.network.before('createPlaylist', 1, () => { world.switches.sync = false })

    expect((await app.run(createPlaylist('Road Trip'))).problem).toMatch('Turn on library sync')
    expect(await world.held('Road Trip')).toEqual([])

    world.switches.sync = true
    await app.run(createPlaylist('Road Trip'))
    expect(await world.held('Road Trip')).toHaveLength(1)
  })

  it('sends no write when it is lost during the read before it', async () => {
    world.network.before('listPlaylists', 1, async () => {
      app.device.setForeground(false)
      world.switches.sync = false
      app.device.setForeground(true)
      await settle()
    })

    await app.run(createPlaylist('Road Trip'))

    expect(world.network.writes()).toEqual([])
  })
})
