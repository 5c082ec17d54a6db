import { setUpCatalog } from './support/catalog'

const catalog = setUpCatalog()

const HEADER = ['id', 'title', 'album', 'artist', 'release_date', 'duration_ms']
const ROWS = [
  ['101', 'Hello, "Café"', '', 'मीरा', '2024-02-03', '215000'],
  ['102', 'Harbour; Lights', 'Tides', 'Kai', '2024-03-02', '95500'],
  ['103', 'Last', '', 'Juno', '2024-02-25', '1182000'],
]
const SONGS = [
  { id: '102', title: 'Harbour; Lights', album: 'Tides', artist: 'Kai', durationMs: 95500, releaseDate: '2024-03-02' },
  { id: '103', title: 'Last', artist: 'Juno', durationMs: 1182000, releaseDate: expect.stringMatching(/^2024-02/) },
  { id: '101', title: 'Hello, "Café"', artist: 'मीरा', durationMs: 215000, releaseDate: '2024-02-03' },
].map(song => ({ ...song, source: 'catalog', storefront: 'AU' }))

const quoted = cell => /[,;"\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell
const saved = (rows = [HEADER, ...ROWS], separator = ',', lineEnd = '\n') =>
  rows.map(cells => cells.map(quoted).join(separator) + lineEnd).join('')
const withColumn = (name, cells) =>
  saved([HEADER, ...ROWS.map((row, index) => row.with(HEADER.indexOf(name), cells[index]))])

test.each([
  ['nothing unusual', saved()],
  ['a byte-order mark', `\ufeff${saved()}`],
  ['semicolons and Windows line ends', saved(undefined, ';', '\r\n')],
  ['tabs and old Mac line ends', saved(undefined, '\t', '\r')],
  ['a space after each comma', saved(undefined, ', ')],
  ['a sep= line', `sep=;\n${saved(undefined, ';')}`],
  ['title rows', saved([['Songs, "new"; March', '', ''], [], HEADER, ...ROWS])],
  ['headings as words', saved([['ID', ' Title ', 'ALBUM', 'Artist', 'Release Date', 'Duration (ms)'], ...ROWS])],
  ['empty rows', saved([HEADER, [], ROWS[0], ['', '', '', '', '', '', '', ''], ROWS[1], ['  '], ROWS[2], []])],
  ['a repeated header', saved([HEADER, ROWS[0], HEADER, ROWS[1], ROWS[2]])],
  ['a separator after every row', saved([HEADER, ...ROWS.map(row => [...row, ''])])],
  ['accents as separate characters', saved().normalize('NFD')],
  ['a line break and odd spaces in cells', withColumn('title', ['Hello,\n"Café"', 'Harbour;\u00a0Lights ', 'Last\0'])],
  ['ids as decimals', withColumn('id', ['101.0', '102.0', '103.0'])],
  ['the day first', withColumn('release_date', ['03/02/2024', '02/03/2024', '25/02/2024'])],
  ['the month first', withColumn('release_date', ['2/3/2024', '3/2/2024', '2/25/2024'])],
  ['grouped digits', withColumn('duration_ms', ['2,15,000', '95\u00a0500', '1.182.000'])],
  ['numbers as decimals', withColumn('duration_ms', ['215000.0', '95,500.00', '1.182000E+06'])],
])('a file with %s loads as the clean one does', async (_form, text) => {
  await catalog.importCsv(text)
  expect(await catalog.feed()).toEqual(SONGS)
})

test('dates that read two ways load once their order is stated', async () => {
  const text = withColumn('release_date', ['03/02/2024', '02/03/2024', '12/02/2024'])
  await expect(catalog.importCsv(text))
    .rejects.toThrow('line 2: release_date "03/02/2024" could have the day or the month first; pass --dates')
  await catalog.importCsv(text, { dates: 'dmy' })
  expect(await catalog.feed()).toEqual(SONGS)
})

test('quotation marks inside a typed title stay', async () => {
  await catalog.importCsv(['title,artist', 'Pulse (12" Mix),Kai', '"Heroes" Again,Kai'])
  expect(await catalog.feed()).toMatchObject([{ title: 'Pulse (12" Mix)' }, { title: '"Heroes" Again' }])
})

test.each([
  ['is empty', '', 'The file is empty'],
  ['has only a header', 'title,artist\n', 'no songs to import'],
  ['lacks a required column', 'title,mood\nA,B', 'The header has no column artist'],
  ['has no header', 'Harbour,Kai', 'No header with the columns title and artist'],
  ['has a column twice', 'title,artist,Title\nA,B,C', 'line 1: the column title is there twice'],
  ['is Latin-1', Buffer.from(`title,artist\n${'A,B\n'.repeat(20_000)}Café,Kai`, 'latin1'), 'not UTF-8'],
  ['is UTF-16', Buffer.from('\ufefftitle,artist\nA,B', 'utf16le'), 'not UTF-8'],
  ['is UTF-16 with no mark', Buffer.from('title,artist\nHarbour,Kai', 'utf16le'), 'UTF-8'],
  ['has an unquoted comma', 'title,artist,album\nA,B,\nHello, Goodbye,Kai,',
    'line 3: there are more cells than headings'],
  ['lacks a comma', 'title,artist,album\nHarbour Kai,Tides', 'line 2: the row ends before the column album'],
  ['has a quote that never closes', 'title,artist\nA,B\n"C,D\nE,F', 'line 3: a quotation mark is never closed'],
  ['has a quote that swallows rows', 'title,artist\n"A,B\nC,D\n"E, F",G', 'line 2: a quotation mark is never closed'],
  ['has an endless row', `title,artist\nA,${'b'.repeat(1_100_000)}`, 'larger than 1 MB'],
  ['has a fault below a cell of two lines', 'New\r\n\r\ntitle,artist\r\n"A\r\nB",C\r\n\r\nD,\r\n',
    'line 7: artist is missing'],
  ['mixes the orders of its dates', withColumn('release_date', ['25/02/2024', '02/25/2024', '03/02/2024']),
    'line 4: release_date "03/02/2024" could have'],
])('a file that %s is refused with the cause', async (_fault, content, cause) => {
  await expect(catalog.importCsv(content)).rejects.toThrow(cause)
})

test.each([
  ['id', '1.44082E+09', 'was rounded by a spreadsheet'],
  ['id', 'local:1', 'starts with local:'],
  ['storefronts', 'AU;India', 'two-letter region code'],
  ['preview_start', '1:75', 'is not a time'],
  ['chart:au', 'first', 'is not a whole number'],
])('a bad %s is refused by line and cause (%#)', async (column, cell, cause) => {
  const { message } = await catalog.importCsv([`title,artist,${column}`, `Harbour,Kai,${cell}`]).catch(error => error)
  expect(message).toContain(`line 2: ${column} "${cell.slice(0, 60)}`)
  expect(message).toContain(cause)
})
