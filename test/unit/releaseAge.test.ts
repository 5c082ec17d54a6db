import { t } from '@/lang'

it.each([
  ['2027-03-21', 'Out today'],
  ['2027-03-20', 'Out today'],
  ['2027-03-19', 'Out yesterday'],
  ['2027-03-07', 'Out 13 days ago'],
  ['2027-03-06', 'Out 2 weeks ago'],
  ['2026-12-01', 'Out 3 months ago'],
  ['1979-06-15', 'Out in 1979'],
  ['2027-02', 'Out in February 2027'],
  ['2027', 'Out in 2027'],
  ['2027-13-45', 'Out in 2027'],
])('on 20 March 2027, a card dated %s says "%s"', (releaseDate, words) => {
  jest.useFakeTimers({ now: new Date(2027, 2, 20, 23, 30) })

  expect(t.discover.released(releaseDate)).toBe(words)
})
