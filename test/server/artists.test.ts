import { range } from '@/utils/lists'
import { idsOf, row, setUpCatalog } from './support/catalog'

const catalog = setUpCatalog()
const pageOf = (name, offset) => catalog.client.fetchArtist(name, 'AU', offset)

test("an artist's songs are those that credit them, the most popular first, under the catalog's spelling", async () => {
  await catalog.load([
    row('own', { artist: 'Zoë Lane', popularity: 10 }),
    row('duet', { artist: 'Kai & Zoë Lane', popularity: 30 }),
    row('listed', { artist: 'Zoë Lane, Kai', artists: ['Zoë Lane', 'Kai'], popularity: 40 }),
    row('guest', { title: 'Tide (feat. Zoë Lane)', popularity: 20 }),
    row('other', { artist: 'Zoë Lane Band' }),
  ])
  const page = await pageOf('zoe lane')
  expect([page.name, idsOf(page.songs)]).toEqual(['Zoë Lane', ['listed', 'duet', 'guest', 'own']])
  expect(idsOf((await pageOf('Kai & Zoë Lane')).songs)).toEqual(['listed', 'duet'])
  expect(await pageOf("Nobody'); --")).toEqual({ name: "Nobody'); --", songs: [], similar: [] })
})

test('a corrected or removed song leaves the page', async () => {
  await catalog.load([row('a'), row('b'), row('c')])
  await catalog.load([row('a', { artist: 'Kai' }), row('c', { popularity: 5 })])
  await catalog.remove(['b'])
  expect(idsOf((await pageOf('Mira Vale')).songs)).toEqual(['c'])
  expect(idsOf((await pageOf('Kai')).songs)).toEqual(['a'])
})

test('similar artists count in both directions, and come with their top songs', async () => {
  await catalog.load([
    row('a', { similarArtists: ['Not Here', 'Juno', 'Kai', 'Mira Vale'] }),
    row('b', { similarArtists: ['KAI'] }),
    row('juno', { artist: 'Juno' }),
    row('fan', { artist: 'Ola', similarArtists: ['Mira Vale'] }),
    ...range(0, 7).map(popularity => row(`k${popularity}`, { artist: 'Kai', popularity })),
  ])
  const { similar } = await pageOf('Mira Vale')
  expect(similar.map(({ name, songs }) => [name, ...idsOf(songs)]))
    .toEqual([['Kai', 'k6', 'k5', 'k4', 'k3', 'k2'], ['Juno', 'juno'], ['Ola', 'fan']])
})

test('a long list of songs comes in pages', async () => {
  await catalog.load(range(0, 130).map(index => row(`s${index}`)))
  const first = await pageOf('Mira Vale')
  const second = await pageOf('Mira Vale', first.nextOffset)
  expect([first.songs.length, second.songs.length, second.nextOffset]).toEqual([100, 30, undefined])
  expect(new Set(idsOf([...first.songs, ...second.songs])).size).toBe(130)
})
