import { range } from '@/utils/lists'
import { joinList, splitList } from '../../server/import/text'
import { idsOf, row, setUpCatalog } from './support/catalog'

const catalog = setUpCatalog()

test.each([
  ['a playlist exporter', [
    '"Track URI","Track Name","Artist URI(s)","Artist Name(s)","Album Name","Album Artist Name(s)",' +
      '"Album Release Date","Album Image URL","Track Number","Track Duration (ms)","Track Preview URL","Popularity"',
    'x:track:1,Harbour,"x:1, x:2","Juno\\, The Third, Kai",Tides,Various,2024-03,https://m.example/a.jpg,4,215000,' +
      'https://m.example/a.mp3,61',
  ], {
    id: 'x:track:1',
    artist: 'Juno, The Third, Kai',
    artists: ['Juno, The Third', 'Kai'],
    album: 'Tides',
    releaseDate: '2024-03',
    artworkUrl: 'https://m.example/a.jpg',
    previewUrl: 'https://m.example/a.mp3',
    durationMs: 215_000,
    popularity: 61,
  }],
  ["the app's Liked", [
    '\ufeffTrack name,Artist name,Album,Playlist name,Type,ISRC',
    '"Harbour","Sun, Moon & Stars","\'=1","Liked","Playlist","AUABC2400001"',
  ], { artist: 'Sun, Moon & Stars', album: '=1', isrc: 'AUABC2400001' }],
  ["a store's search", [
    'artistName,collectionName,primaryGenreName,releaseDate,trackId,trackName,trackTimeMillis,trackViewUrl,previewUrl',
    'Kai,Tides,Pop,2001-08-27T12:00:00Z,29800001,Harbour,223133,https://m.example/298,null',
  ], { id: '29800001', artist: 'Kai', genre: 'Pop', releaseDate: '2001-08-27', link: 'https://m.example/298' }],
  ['a scraper', [
    'song_name,singer,duration,album_name',
    'Harbour,Ira|Ana &quot;Q&quot;,03:54,Salt &amp; Tides',
  ], { artist: 'Ira, Ana "Q"', artists: ['Ira', 'Ana "Q"'], durationMs: 234_000, album: 'Salt & Tides' }],
  ['a data frame', [
    ',track,name,artists,artist_genres,length,year',
    '0,4,Harbour,"[\'Ira\', ""Kai\'s Band""]","[\'filmi\', \'pop\']",182000,2006.0',
  ], { artists: ['Ira', "Kai's Band"], genre: 'filmi', durationMs: 182_000, releaseDate: '2006' }],
  ['an editor that lines columns up', [
    'Title   , Artist       , Time',
    'Harbour , "Ira, Kai"   , 215',
  ], { artist: 'Ira, Kai', durationMs: 215_000 }],
])('a file from %s loads', async (_source, lines, song) => {
  await catalog.importCsv(lines)
  expect(await catalog.feed()).toMatchObject([{ title: 'Harbour', ...song }])
})

test('a chart download finds the songs that are there, and says how its headings were read', async () => {
  await catalog.load([row('a'), row('b')])
  const { notes } = await catalog.importCsv([
    ',,,"These figures are estimates.",',
    'Position,Track Name,Artist,Streams,uri',
    '1,Song b,Mira Vale,900,x:track:2',
    '2,Song a,Mira Vale,800,x:track:1',
  ], { chart: 'au' })
  expect(notes).toEqual([
    'Read "Position" as chart_rank, "Track Name" as title, "uri" as id',
    'Ignored unknown columns: Streams',
  ])
  expect(idsOf(await catalog.feed('chart', 'au'))).toEqual(['b', 'a'])
})

test("a service's rows with no names are left out, and its dates that read two ways keep their year", async () => {
  const { notes } = await catalog.importCsv(['song_name,singer,released_date', 'Harbour,Kai,05-03-2001', ',,2001'])
  expect(notes.slice(1)).toEqual([
    'Ignored lines that have no title or no artist: 3',
    expect.stringMatching(/^Kept only the year of dates like 05-03-2001, .* --dates dmy/),
  ])
  expect(await catalog.feed()).toMatchObject([{ releaseDate: '2001' }])
})

test.each([
  ['album', 'a'.repeat(501), 'is longer than 500 characters'],
  ['release_date', '2023-02-29', 'is not a date'],
  ['duration_ms', '215.5', 'is not a whole number'],
  ['duration_ms', '2.15E+05', 'written in full'],
  ['duration_ms', '99999999999', 'from 1 to 86,400,000'],
  ['isrc', 'AUABC24', "doesn't have 12 letters and digits"],
  ['popularity', '101', 'from 0 to 100'],
  ['link', 'javascript:alert(1)', 'is not an http(s) URL'],
  ['artwork', 'songs.csv', 'is not a JPEG'],
  ['tags', '!!!', 'letters and digits'],
])('a bad %s costs only its cell, and is named (%#)', async (column, cell, cause) => {
  const { notes: [note] } = await catalog.importCsv([`id,title,artist,${column}`, `a,Harbour,Kai,${cell}`])
  expect(note).toContain(`line 2: ${column} "${cell.slice(0, 60)}`)
  expect(note).toContain(cause)
  expect(await catalog.feed())
    .toEqual([{ id: 'a', title: 'Harbour', artist: 'Kai', source: 'catalog', storefront: 'AU' }])
})

test('bad cells past the fiftieth are counted', async () => {
  const { notes } = await catalog.importCsv(['title,artist,isrc', ...range(0, 70).map(index => `Song ${index},Kai,x`)])
  expect(notes.slice(50)).toEqual(['Ignored 70 cells in all.'])
})

test.each([
  [['Pop', 'Rock']],
  [['Juno, The Third']],
  [['A; B', 'C|D', 'E "F" \\']],
  [['[]']],
])('the list %j is written as it is read', items => {
  expect(splitList(joinList(items))).toEqual(items)
})
