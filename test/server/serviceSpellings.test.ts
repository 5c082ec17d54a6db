import { folderSource } from '../../server/import/folderSource'
import { audioFile, tone } from '../support/songs'
import { setUpCatalog } from './support/catalog'

const catalog = setUpCatalog()

test('ranks, lengths and partial dates are read as chart sites and transfer tools write them', async () => {
  await catalog.importCsv([
    'Rank,Song,Artist,Album Date,Duration',
    '#1,Ebb,Kai,2020-00-00,215s',
    '2.,Flow,Kai,2020-03-00,180 s',
    '=2,Tide,Kai,2020-03-10,3:20',
  ], { chart: 'au' })
  expect(await catalog.feed('chart', 'au')).toMatchObject([
    { chartRank: 1, releaseDate: '2020', durationMs: 215_000 },
    { chartRank: 2, releaseDate: '2020-03', durationMs: 180_000 },
    { chartRank: 2, releaseDate: '2020-03-10', durationMs: 200_000 },
  ])
})

test("a service's id that can't be used costs only its cell", async () => {
  const lines = ['Track URI,Track Name,Artist Name(s)', `spotify:local:${'%E5%A4%9C'.repeat(30)},Ebb,Kai`]
  const { added, notes } = await catalog.importCsv(lines)
  expect(added).toBe(1)
  expect(notes).toContainEqual(expect.stringContaining('Ignored a cell on line 2: id'))
})

test.each(['20240315', '2024/03/15', '2024.03.15'])('the date tag %s keeps its day', async date => {
  await catalog.write('a.flac', audioFile(tone(1), 'flac', { tags: { date } }))
  await catalog.import(folderSource(catalog.folder))
  expect(await catalog.feed()).toMatchObject([{ releaseDate: '2024-03-15' }])
})

test("files that each number their songs from 1 don't overwrite one another", async () => {
  await catalog.importCsv(['Song ID,title,artist', '1,Ebb,Kai'])
  await catalog.importCsv(['Song ID,title,artist', '1,Flow,Juno'])
  expect(await catalog.feed()).toMatchObject([{ title: 'Ebb' }, { title: 'Flow' }])
})
