import fc from 'fast-check'
import { playList } from '@/core/playback/list'
import { addSongs } from '@/core/playlists/add'
import { createPlaylist } from '@/core/playlists/edit'
import { arrange } from '@/core/playlists/arrange'
import { moveTrack } from '@/core/playlists/tracks'
import { createSubscriberWorld, ids, loadTracks } from './support'

describe('a saved order', () => {
  const arranged = (tracks, order) => ids(arrange([...tracks].map(id => ({ id })), [...order])).join('')

  it.each([
    ['keeps known tracks in place', 'abc', 'cab', 'cab'],
    ['appends new ones as the service lists them', 'eabdc', 'cab', 'cabed'],
    ['drops removed ones', 'bc', 'cab', 'cb'],
    ['keeps both places of a song that is there twice', 'aab', 'aba', 'aba'],
    ['appends a second copy', 'aab', 'ab', 'aba'],
  ])('%s', (_, tracks, order, expected) => {
    expect(arranged(tracks, order)).toBe(expected)
  })

  it('never loses or invents a track, and settles after one use', () => {
    const list = fc.array(fc.constantFrom(...'abcdef'))
    fc.assert(fc.property(list, list, (tracks, order) => {
      const result = arranged(tracks, order)
      expect([...result].sort()).toEqual([...tracks].sort())
      expect(arranged(tracks, result)).toBe(result)
    }), { seed: 4 })
  })
})

describe('moving a track', () => {
  let world, app, id, key, a, b, c, d

  const shown = () => ids(app.tracks(id).items)

  beforeEach(async () => {
    jest.useFakeTimers()
    world = createSubscriberWorld()
    app = await world.launch()
    const songs = await world.librarySongs(4)
    const { playlist } = await app.run(createPlaylist('Road Trip'))
    await app.run(addSongs(playlist, songs.slice(0, 3)))
    id = playlist.id
    key = `playlistOrder:${id}`
    ;[a, b, c, d] = ids(songs)
    await app.run(loadTracks(id))
  })

  it('needs no request, and survives a relaunch with new tracks last', async () => {
    world.network.calls.length = 0
    await app.run(moveTrack(id, 2, 0))
    expect(world.network.calls).toEqual([])
    await world.music.addToPlaylist(id, d)

    app = await world.launch()
    await app.run(loadTracks(id))

    expect(shown()).toEqual([c, a, b, d])
  })

  it('applies at once to the playlist’s queue, and so does an added song', async () => {
    await app.run(playList({ kind: 'playlist', id, name: 'Road Trip' }, app.tracks(id).items))

    await app.run(moveTrack(id, 2, 1))
    await app.run(addSongs(app.playlist('Road Trip'), await world.librarySongs(4)))

    expect(app.queue()).toEqual([a, c, b, d])
  })

  it('is not undone by a read that was under way', async () => {
    world.network.before('fetchPlaylistTracks', 1, () => app.dispatch(moveTrack(id, 0, 2)))

    await app.run(loadTracks(id))

    expect(shown()).toEqual([b, c, a])
  })

  it.each([[0, -1], [2, 3], [3, 0]])('ignores a move from %i to %i', async (from, to) => {
    await app.run(moveTrack(id, from, to))

    expect(shown()).toEqual([a, b, c])
  })

  it('is only for playlists that the app created', async () => {
    await app.run(loadTracks('sunday'))
    const before = app.tracks('sunday')

    await app.run(moveTrack('sunday', 0, 1))

    expect(app.tracks('sunday')).toBe(before)
  })

  it('picks up an order that reached storage since, and forgets its removed tracks', async () => {
    world.disk.values.set(key, JSON.stringify([d, b, a]))

    await app.run(loadTracks(id))
    await world.music.addToPlaylist(id, d)
    await app.run(loadTracks(id))

    expect(shown()).toEqual([b, a, c, d])
  })

  it.each([
    ['the service lists no tracks', () => jest.spyOn(world.music, 'fetchPlaylistTracks').mockResolvedValueOnce([])],
    ['storage fails to read', () => { world.disk.failsReads = true }],
  ])('keeps the order through a read in which %s', async (_, cause) => {
    await app.run(moveTrack(id, 2, 0))
    cause()

    await app.run(loadTracks(id))

    expect(JSON.parse(world.disk.values.get(key))).toEqual([c, a, b])
  })
})
