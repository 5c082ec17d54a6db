import { DEFAULT_SWITCHES, formatSwitches, parseSwitches } from '../../../dev/switches'

test('an address with no switches gives the defaults', () => {
  expect(parseSwitches('?frame=0')).toEqual(DEFAULT_SWITCHES)
  expect(formatSwitches(DEFAULT_SWITCHES)).toBe('')
})

test('every switch is read, and written back the same', () => {
  const query = 'subscriber=1&sync=0&auth=denied&purchase=pending&owned=offline_library,remove_ads' +
    '&latency=300&release=1&songs=0'
  const switches = {
    subscriber: true,
    sync: false,
    auth: 'denied',
    purchase: 'pending',
    owned: ['offline_library', 'remove_ads'],
    latency: 300,
    release: true,
    songs: 0,
  }

  expect(parseSwitches(`?${query}`)).toEqual(switches)
  expect(formatSwitches(switches)).toBe(query)
})

test.each(['subscriber=maybe', 'owned=everything', 'latency=-1', 'latency=slow'])('%s is refused by name', query => {
  expect(() => parseSwitches(query)).toThrow(`at ${query.split('=')[0]}`)
})
