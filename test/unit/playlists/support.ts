import { libraryQuery } from '@/core/library'
import { playlistsQuery } from '@/core/playlists/list'
import { tracksQuery } from '@/core/playlists/tracks'
import { createSampleMusic } from '../../../dev/services/music'
import { DEFAULT_SWITCHES } from '../../../dev/switches'
import { createDisk, createWorld } from '../../support/core'

const WRITES = ['createPlaylist', 'renamePlaylist', 'addToPlaylist']

export const ids = songs => songs.map(({ id }) => id)

// What a screen does when it shows a list that is no longer fresh.
export const loadPlaylists = () => playlistsQuery.initiate(undefined, { forceRefetch: true })
export const loadTracks = id => tracksQuery.initiate(id, { forceRefetch: true })
export const loadLibrarySongs = () => libraryQuery.initiate(undefined, { forceRefetch: true })

/** A subscriber's phone, with the sample music service behind a network that the test controls. */
export function createSubscriberWorld (sizes = {}) {
  const switches = { ...DEFAULT_SWITCHES, subscriber: true }
  const network = {
    calls: [],
    isDown: false,
    /** Awaited before the service acts, with how often that call has been made. It may resolve to an HTTP status. */
    onRequest: async (_call, _count) => {},
    count: call => network.calls.filter(each => each === call).length,
    writes: () => network.calls.filter(call => WRITES.includes(call)),
    /** From now on, `act` runs before the service answers the `nth` such call. */
    before (call, nth, act) {
      const due = network.count(call) + nth
      network.onRequest = async (each, count) => each === call && count === due ? act() : undefined
    },
  }

  jest.spyOn(globalThis, 'fetch').mockImplementation(async url => {
    const call = new URL(url).pathname.split('/').at(-1)
    network.calls.push(call)
    const status = await network.onRequest(call, network.count(call)) ?? 200
    if (network.isDown) throw new TypeError('Network request failed')
    return { ok: status === 200, text: async () => call }
  })

  const store = createDisk().connect()
  const music = createSampleMusic({ switches: () => switches, store, origin: 'https://music.test', sizes })
  const world = createWorld({ music })

  return {
    music,
    switches,
    network,
    disk: world.disk,
    /** What the service itself holds. */
    held: async name => (await music.listPlaylists()).filter(playlist => playlist.name === name),
    librarySongs: async count => (await music.fetchLibrarySongs(0)).slice(0, count),

    async launch () {
      const app = await world.launch()
      await app.run(loadPlaylists())
      const cached = (query, arg) => query.select(arg)(app.state()).data ?? { items: [] }
      return Object.assign(app, {
        library: () => cached(libraryQuery),
        playlists: () => cached(playlistsQuery),
        playlist: name => cached(playlistsQuery).items.find(playlist => playlist.name === name),
        tracks: id => cached(tracksQuery, id),
        queue: () => app.state().queue.entries.map(entry => entry.song.id),
      })
    },
  }
}
