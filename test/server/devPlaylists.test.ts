import Fastify from 'fastify'
import { sampleMedia } from '../../dev/server/media'
import { createSampleMusic } from '../../dev/services/music'
import { parseSwitches } from '../../dev/switches'
import { createDisk } from '../support/core/disk'
import { idsOf, row, setUpCatalog } from './support/catalog'

const catalog = setUpCatalog()
const devServer = Fastify({ forceCloseConnections: true }).register(sampleMedia)

afterAll(() => devServer.close())

test("the sample subscriber's playlists hold a real catalog's songs, for as long as it has them", async () => {
  await catalog.load([row('a'), row('b')])
  const music = createSampleMusic({
    switches: () => parseSwitches('subscriber=1'),
    store: createDisk().connect(),
    origin: await devServer.listen({ host: '127.0.0.1', port: 0 }),
    fetchOtherSongs: catalog.client.fetchSongs,
  })
  await music.authorize()
  const [sample] = await music.fetchLibrarySongs(0)
  const { id } = await music.createPlaylist('Road Trip')

  for (const songId of ['a', sample.id, 'b']) await music.addToPlaylist(id, songId)
  await expect(music.addToPlaylist(id, 'unknown')).rejects.toMatchObject({ kind: 'failed' })
  expect(idsOf(await music.fetchPlaylistTracks(id, 0))).toEqual(['a', sample.id, 'b'])

  await catalog.remove(['a'])
  expect(idsOf(await music.fetchPlaylistTracks(id, 1))).toEqual(['b'])
})
