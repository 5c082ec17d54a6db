import fc from 'fast-check'
import { range } from '@/utils/lists'
import { foldWords } from '../../common/matching/text'
import { SEARCHED_SONGS, SEARCHES } from '../support/searchCases'
import { idsOf, row, setUpCatalog } from './support/catalog'

const catalog = setUpCatalog()
const search = async term => idsOf(await catalog.client.search(term, 'AU'))

test('finds what the app’s own lists find', async () => {
  await catalog.load(SEARCHED_SONGS.map(({ id, ...names }) => row(id, names)))
  for (const [term, ids] of SEARCHES) expect([term, await search(term)]).toEqual([term, ids])
})

test('gives one song for a recording', async () => {
  const titles = ['Stand', 'Stand - 2013 Remaster', 'Stand (Live)']
  await catalog.load(titles.map(title => row(title, { title, artist: 'Ann' })))
  expect(await search('stand')).toEqual(['Stand', 'Stand (Live)'])
})

test('needs every word, to its last letter', async () => {
  await catalog.load([row('a', { title: 'Counterrevolutionary Waltz' })])
  expect(await search('waltz counterrevolution')).toEqual(['a'])
  expect(await search('waltz counterrevolver')).toEqual([])
  expect(await search('waltz tango')).toEqual([])
})

test('a term is only ever text', async () => {
  await catalog.load([row('a')])
  for (const term of ['%', '_', '\\', "'", "' or 1=1 --", '{a,b}', 'x:*|s', '\ud83c', ' ']) {
    expect(await search(term)).toEqual([])
  }
})

test('puts whole matches first, then titles and artists that start with the term', async () => {
  await catalog.load([
    row('inside', { title: 'A Little Rain' }),
    row('start', { title: 'Rain Dance' }),
    row('whole', { artist: 'Rain' }),
  ])
  expect(await search('rain')).toEqual(['whole', 'start', 'inside'])
})

test('gives at most 50 songs, with the whole match among them however late it was imported', async () => {
  const others = range(0, 300).map(index => row(`s${index}`, { title: index % 2 ? `Love ${index}` : `${index} Love` }))
  await catalog.load([...others, row('whole', { title: 'Love' })])
  const ids = await search('love')
  expect(new Set(ids).size).toBe(50)
  expect(ids[0]).toBe('whole')
})

test('gives the most popular songs of a title or an artist that has more than 50', async () => {
  await catalog.load(range(0, 70).flatMap(popularity => [
    row(`title-${popularity}`, { title: 'Hello', artist: `Singer ${popularity}`, popularity }),
    row(`artist-${popularity}`, { title: `Tune ${popularity}`, artist: 'Ann', popularity }),
  ]))
  expect([(await search('hello'))[0], (await search('ann'))[0]]).toEqual(['title-69', 'artist-69'])
})

test('takes a title that folding makes many times longer', async () => {
  const title = range(0, 500).map(index => String.fromCodePoint(0x3300 + index * 7 % 88)).join('')
  await catalog.load([row('a', { title })])
  expect(await search('㌀')).toEqual(['a'])
})

test('any song is found by its words in reverse', async () => {
  const text = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 })
    .filter(title => foldWords(title).some(word => /\p{L}/u.test(word)))
  const rows = fc.sample(text, { seed: 6, numRuns: 100 }).map((title, index) => row(`s${index}`, { title }))
  await catalog.load(rows)
  for (const { id, title, artist } of rows) {
    expect(await search(foldWords(`${title} ${artist}`).reverse().join(' '))).toContain(id)
  }
})
