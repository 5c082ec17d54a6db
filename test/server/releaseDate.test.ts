import { readReleaseDate } from '../../server/import/releaseDate'

test.each([
  ['2024', ['2024', '2024.0']],
  ['2024-01-01', ['01/01/2024']],
  ['2024-09', ['2024-09', '2024/9', '09/2024', 'Sep 2024', 'September-2024']],
  ['2024-09-03', [
    '2024-09-03', '2024/9/3', '2024. 9. 3.', '20240903', '2024-09-03T23:30:00-07:00', '2024-09-03 00:00:00',
    '3 Sep 2024', '03-SEP-2024', '3rd Sept 2024', 'September 3, 2024', 'Tuesday, 3 September 2024',
  ]],
  ['2024-08-21', ['21/08/2024', '8/21/2024 12:00 AM', '21.8.2024', 'August 21st, 2024']],
])('%s is read in each of its spellings', (date, spellings) => {
  for (const text of spellings) expect([text, readReleaseDate(text)]).toEqual([text, { date }])
})

test.each([
  ['03/09/2024', 'day or the month first'],
  ['21/08/24', 'no four-digit year'],
  ['Sep-24', 'no four-digit year'],
  ['45538', "spreadsheet's day count"],
  ['2024-13', 'not a date'],
  ['2024-00-15', 'not a date'],
  ['31/31/2024', 'not a date'],
  ['31 Sep 2024', 'not a date'],
  ['0000', 'not a date'],
  ['soon', 'not a date'],
])('%s is never guessed at', (text, cause) => {
  expect(readReleaseDate(text)).toEqual({ fault: expect.stringContaining(cause) })
})

test('a stated order decides, and a date against it is a fault', () => {
  expect(readReleaseDate('03/09/2024', 'dmy').date).toBe('2024-09-03')
  expect(readReleaseDate('03/09/2024', 'mdy').date).toBe('2024-03-09')
  expect(readReleaseDate('21/08/2024', 'mdy').fault).toContain('not a date')
})
