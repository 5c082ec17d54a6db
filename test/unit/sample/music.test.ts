import Fastify from 'fastify'
import { FIRST_FEED } from '@/config/feeds'
import { sampleMedia } from '../../../dev/server/media'
import { createSampleMusic } from '../../../dev/services/music'
import { forgetPermission } from '../../../dev/services/music/account'
import { DEFAULT_SWITCHES } from '../../../dev/switches'
import { createDisk } from '../../support/core/disk'
import { idsOf, musicError, readFeed, readPages } from '../../support/musicCalls'
import { describeMusicContract } from '../../support/musicContract'

const ALL_NEW = { ...FIRST_FEED, storefront: 'AU' }
const server = Fastify({ forceCloseConnections: true })
let origin
let disk = createDisk()
let intercept = jest.fn()

beforeAll(async () => {
  server.addHook('onRequest', async (request, reply) => intercept(request, reply))
  origin = await server.register(sampleMedia).listen({ host: '127.0.0.1', port: 0 })
})

beforeEach(() => {
  disk = createDisk()
  intercept = jest.fn()
})

afterAll(() => server.close())

const launch = (switches = {}, sizes = {}) =>
  createSampleMusic({ switches: () => ({ ...DEFAULT_SWITCHES, ...switches }), store: disk.connect(), origin, sizes })

async function subscribe (switches = {}, sizes = {}) {
  const music = launch({ subscriber: true, ...switches }, sizes)
  await music.authorize()
  return music
}

describeMusicContract('The sample music service', {
  guest: launch,
  subscriber: subscribe,
  unsynced: () => subscribe({ sync: false }),
})

describe('its account', () => {
  it.each([
    ['ask', 'authorized'],
    ['denied', 'denied'],
    ['restricted', 'restricted'],
  ])('with auth=%s is %s once asked, also after a relaunch', async (auth, status) => {
    const switches = { auth, subscriber: true }
    expect(await launch(switches).readAuth()).toMatchObject({ status: 'notDetermined', canPlayCatalog: false })

    await launch(switches).authorize()

    expect(await launch(switches).readAuth()).toMatchObject({ status, canPlayCatalog: status === 'authorized' })
  })

  it('lapses as soon as its switch is turned off', async () => {
    const switches = { subscriber: true }
    const music = launch(switches)
    await music.authorize()
    switches.subscriber = false

    await expect(music.listPlaylists()).rejects.toMatchObject(musicError('refused'))
  })

  it('keeps its playlists through a reinstall, which has to ask again', async () => {
    const music = await subscribe()
    const { songs: [song] } = await music.fetchFeed(ALL_NEW, '')
    const { id } = await music.createPlaylist('Road Trip')
    await music.addToPlaylist(id, song.id)

    await forgetPermission(disk.connect())

    expect((await launch().readAuth()).status).toBe('notDetermined')
    expect((await (await subscribe()).listPlaylists()).at(-1))
      .toMatchObject({ id, name: 'Road Trip', trackCount: 1, artworkUrls: [song.artworkUrl] })
  })

  it('has one playlist that takes no edits', async () => {
    const music = await subscribe()
    const { songs: [song] } = await music.fetchFeed(ALL_NEW, '')
    const readOnly = (await music.listPlaylists()).filter(playlist => !playlist.canEdit)

    expect(readOnly).toHaveLength(1)
    await expect(music.addToPlaylist(readOnly[0].id, song.id)).rejects.toMatchObject(musicError('failed'))
  })

  it('comes in the sizes asked for, and all its songs play', async () => {
    const music = await subscribe({}, { songs: 5, library: 20_000, tracks: 2000 })
    const library = await readPages(offset => music.fetchLibrarySongs(offset))
    const [playlist] = await music.listPlaylists()

    expect(await readFeed(music, ALL_NEW)).toHaveLength(5)
    expect(new Set(idsOf(library)).size).toBe(20_000)
    expect(new Set(idsOf(await readPages(offset => music.fetchPlaylistTracks(playlist.id, offset)))).size).toBe(2000)
    expect((await fetch((await music.play(library.at(-1))).url, { method: 'HEAD' })).status).toBe(200)
  })
})

describe('its calls', () => {
  it('leave out the preview of a song that the region does not offer', async () => {
    const music = launch()
    const silentIn = async storefront =>
      idsOf((await readFeed(music, { ...ALL_NEW, storefront })).filter(song => !song.previewUrl))
    const [australia, india] = [await silentIn('AU'), await silentIn('IN')]

    expect(australia.filter(id => !india.includes(id))).toHaveLength(6)
    expect(india.filter(id => !australia.includes(id))).toHaveLength(6)
  })

  it('carry the latency, as do the addresses that they give', async () => {
    const music = await subscribe({ latency: 300 })
    const { songs: [song] } = await music.fetchFeed(ALL_NEW, '')

    expect(intercept.mock.calls.map(([request]) => request.url))
      .toEqual(['/music/fetchFeed?feed=fresh-all&offset=&latency=300'])
    for (const url of [song.previewUrl, song.artworkUrl, (await music.play(song)).url]) {
      expect(new URL(url).search).toBe('?latency=300')
    }
  })

  it.each([
    ['unreachable', 'a dropped connection', reply => reply.hijack().raw.destroy()],
    ['unreachable', "a captive portal's page", reply => reply.type('text/html').send('<h1>Sign in</h1>')],
    ['failed', 'a server error', reply => reply.code(500).send()],
  ])('end as %s after %s, while auth can still be read', async (kind, _cause, answer) => {
    const music = await subscribe()
    intercept = (_request, reply) => answer(reply)

    await expect(music.fetchFeed(ALL_NEW, 0)).rejects.toMatchObject(musicError(kind))
    await expect(music.createPlaylist('Road Trip')).rejects.toMatchObject(musicError(kind))
    expect((await music.readAuth()).status).toBe('authorized')
  })
})
