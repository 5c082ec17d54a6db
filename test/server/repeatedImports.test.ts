import { readdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { exportCatalog } from '../../server/command/export'
import { withMigratedDatabase } from '../../server/database/migrate'
import { folderSource } from '../../server/import/folderSource'
import { storedMediaSource } from '../../server/import/mediaUpgrade'
import { audioFile, picture, tone } from '../support/songs'
import { idsOf, row, setUpCatalog } from './support/catalog'

const catalog = setUpCatalog()
const importFolder = () => catalog.import(folderSource(catalog.folder))
const exportCsv = () => withMigratedDatabase(catalog.settings.databaseUrl, database =>
  database.transaction().execute(db => text(exportCatalog(db))))
const storedFiles = () => readdir(catalog.settings.mediaDir)

test('an untagged file follows its name, until the operator has named the song', async () => {
  const file = audioFile(tone(1), 'wav')
  const firstPath = await catalog.write('track01.wav', file)
  await importFolder()
  await rm(firstPath)
  await catalog.write('ebb.wav', file)
  await importFolder()
  expect(await catalog.feed()).toMatchObject([{ title: 'ebb', artist: 'Unknown artist' }])

  await catalog.importCsv(['title,artist,preview', 'Ebb Tide,Mira Vale,ebb.wav'])
  await importFolder()
  expect(await catalog.feed()).toMatchObject([{ title: 'Ebb Tide', artist: 'Mira Vale' }])
})

describe('an export', () => {
  test("whose files have since been replaced doesn't cost a song its media", async () => {
    async function importSound (hertz, coverSize) {
      await catalog.write('a.mp3', audioFile(tone(1, hertz), 'mp3', { cover: picture(coverSize) }))
      await catalog.importCsv(['id,title,artist,preview', 'a,Ebb,Mira Vale,a.mp3'])
    }
    await importSound(440, '32x32')
    const exported = await exportCsv()
    await importSound(660, '48x48')
    const [[song], files] = [await catalog.feed(), await storedFiles()]

    await catalog.importCsv(exported.replace('Ebb', 'Flow'))
    expect(await catalog.feed()).toEqual([{ ...song, title: 'Flow' }])
    expect(await storedFiles()).toEqual(files)
  })

  test("keeps the order of a chart's ties, here and in another catalog", async () => {
    await catalog.load([row('a'), row('b'), row('c')])
    await catalog.load(['c', 'a', 'b'].map(id => row(id, { ranks: { au: 1 } })))
    const exported = await exportCsv()
    expect(await catalog.importCsv(exported)).toMatchObject({ updated: 0, notes: [] })

    await catalog.empty()
    await catalog.importCsv(exported)
    expect(idsOf(await catalog.feed('chart', 'au'))).toEqual(['c', 'a', 'b'])
  })
})

describe('copies of one file', () => {
  const copy = (id, fields) => row(id, { isIdDerived: true, audioHash: 'sound', title: 'Ebb', ...fields })

  test('all stay out once its song is removed', async () => {
    await catalog.load([copy('a', { album: 'Tides' })])
    await catalog.remove(['a'])
    await catalog.load([copy('a', { album: 'Tides' }), copy('b', { album: 'Hits' })])
    expect(await catalog.feed()).toEqual([])
  })

  test('keep their own ids when they are retagged, even after one is removed', async () => {
    await catalog.load([copy('a', { album: 'Tides' }), copy('b', { album: 'Hits' })])
    await catalog.load([copy('b2', { album: 'Hits' }), copy('a2', { album: 'Tides' })])
    expect(await catalog.feed()).toMatchObject([{ id: 'a', album: 'Tides' }, { id: 'b', album: 'Hits' }])

    await catalog.remove(['a'])
    await catalog.load([copy('b3', { title: 'Flow', album: 'Hits' })])
    expect(await catalog.feed()).toMatchObject([{ id: 'b', title: 'Flow' }])
  })
})

test('the upgrade deletes a whole song that no row names, even if an import has replaced all the others', async () => {
  await catalog.write('a.mp3', audioFile(tone(1), 'mp3'))
  await importFolder()
  const previews = await storedFiles()
  await writeFile(join(catalog.settings.mediaDir, `${'0'.repeat(64)}.mp3`), 'a whole song')

  await catalog.import(storedMediaSource(), { allowsNoRows: true })
  expect(await storedFiles()).toEqual(previews)
})
