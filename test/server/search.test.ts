import fc from 'fast-check'
import { range } from '@/utils/lists'
import { foldWords } from '../../common/matching/text'
import { idsOf, row, setUpCatalog } from './support/catalog'

const catalog = setUpCatalog()
const search = async term => idsOf(await catalog.client.search(term, 'AU'))

test('finds title and artist in any script, case or accent', async () => {
  await catalog.load([
    row('latin', { title: 'Don’t Leave the Café', artist: 'Zoë Straße' }),
    row('hindi', { title: 'दिल की बात', artist: 'मीरा' }),
    row('lentils', { title: 'दाल', artist: 'रसोई' }),
    row('punjabi', { title: 'ਸਵੇਰ ਦਾ ਗੀਤ', artist: 'Noor' }),
    row('korean', { title: '첫사랑처럼', artist: '하늘' }),
    row('japanese', { title: '夜に駆けるLights', artist: '𠮷田' }),
    row('greek', { title: 'Ήλιος', artist: 'Ёлка' }),
    row('marks', { title: 'Loud', artist: '!!!' }),
  ])
  const expected = {
    latin: ['CAFE', 'cafe\u0301', "don't", 'dont leave', 'strasse zoe', 'zoe caf', 'ｃａｆｅ'],
    hindi: ['दिल', 'मीरा बात'],
    punjabi: ['ਗੀਤ', 'noor ਸਵੇ'],
    korean: ['사랑', '첫사랑처럼'.normalize('NFD')],
    japanese: ['駆ける', '夜', 'lights', '𠮷'],
    greek: ['ΗΛΙΟΣ', 'елка'],
    marks: ['!!!'],
  }
  for (const [id, terms] of Object.entries(expected)) {
    for (const term of terms) expect([term, await search(term)]).toEqual([term, [id]])
  }
})

test('needs every word, to its last letter', async () => {
  await catalog.load([row('a', { title: 'Counterrevolutionary Waltz' })])
  expect(await search('waltz counterrevolution')).toEqual(['a'])
  expect(await search('waltz counterrevolver')).toEqual([])
  expect(await search('waltz tango')).toEqual([])
})

test('a term is only ever text', async () => {
  await catalog.load([row('a')])
  for (const term of ['%', '_', '\\', "'", "' or 1=1 --", '{a,b}', 'x:*|s', '\ud83c', ' ']) expect(await search(term)).toEqual([])
})

test('puts whole matches first, then titles and artists that start with the term', async () => {
  await catalog.load([row('inside', { title: 'A Little Rain' }), row('start', { title: 'Rain Dance' }), row('whole', { artist: 'Rain' })])
  expect(await search('rain')).toEqual(['whole', 'start', 'inside'])
})

test('gives at most 50 songs, with the whole match among them however late it was imported', async () => {
  await catalog.load([...range(0, 300).map(index => row(`s${index}`, { title: index % 2 ? `Love ${index}` : `${index} Love` })), row('whole', { title: 'Love' })])
  const ids = await search('love')
  expect(new Set(ids).size).toBe(50)
  expect(ids[0]).toBe('whole')
})

test('takes a title that folding makes many times longer', async () => {
  await catalog.load([row('a', { title: range(0, 500).map(index => String.fromCodePoint(0x3300 + index * 7 % 88)).join('') })])
  expect(await search('㌀')).toEqual(['a'])
})

test('any song is found by its words in reverse', async () => {
  const text = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 }).filter(title => foldWords(title).some(word => /\p{L}/u.test(word)))
  const rows = fc.sample(text, { seed: 6, numRuns: 100 }).map((title, index) => row(`s${index}`, { title }))
  await catalog.load(rows)
  for (const { id, title, artist } of rows) expect(await search(foldWords(`${title} ${artist}`).reverse().join(' '))).toContain(id)
})
