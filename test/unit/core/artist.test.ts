import { artistQuery, fetchAllSongs } from '@/core/artist'
import { createWorld, songs } from '../../support/core'

it("opens an artist's page with one request, and reads on only for a queue", async () => {
  jest.useFakeTimers()
  const world = createWorld()
  world.music.songs = songs(1, 230, { artist: 'Kai' })
  const app = await world.launch()

  const { data } = await app.run(artistQuery.initiate('KAI'))
  expect(data.pages).toMatchObject([{ name: 'Kai', songs: world.music.songs.slice(0, 100) }])
  expect(world.music.callsTo('fetchArtist')).toEqual([['KAI', 'AU', 0]])

  expect(await app.run(fetchAllSongs('KAI', data.pages))).toEqual(world.music.songs)
  expect(world.music.callsTo('fetchArtist')).toHaveLength(3)
})
