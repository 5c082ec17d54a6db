import { formatCount, formatDuration, formatFileSize } from '@/utils/format'

test.each([
  [-5, '0:00'], [999, '0:00'], [16_400, '0:16'], [187_000, '3:07'], [3_599_999, '59:59'], [3_723_000, '1:02:03'],
])('%d ms reads %s', (ms, text) => {
  expect(formatDuration(ms)).toBe(text)
})

test.each([
  [0, '0 B'],
  [1023, '1023 B'],
  [1024, '1 KB'],
  [831_488, '812 KB'],
  [1_048_575, '1 MB'],
  [4_404_019, '4.2 MB'],
  [524_288_000, '500 MB'],
  [2 ** 41, '2048 GB'],
])('%d bytes reads %s', (bytes, text) => {
  expect(formatFileSize(bytes)).toBe(text)
})

test('a count agrees with its noun', () => {
  expect([0, 1, 25_000].map(count => formatCount(count, 'song'))).toEqual(['0 songs', '1 song', '25,000 songs'])
  expect(formatCount(2, 'match', 'matches')).toBe('2 matches')
})
