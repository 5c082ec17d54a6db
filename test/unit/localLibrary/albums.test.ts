import { loadHistory } from '@/core/history'
import { deleteTracks } from '@/core/localLibrary/deleteTracks'
import { editTrack } from '@/core/localLibrary/editTrack'
import { selectGroup, selectGroups } from '@/store/localLibrary/selectors'
import { range } from '@/utils/lists'
import { COVER, mp3, PDF } from '../../support/audioFiles'
import { settle } from '../../support/core'
import { pickable } from '../../support/files'
import { createUnlockedWorld, expectNothingLeftOver, openLibrary, tagged } from '../../support/localLibrary'

const COMPILATION = [['TCMP', '1']]

let world, app

const titlesIn = ({ kind, id }) => selectGroup(app.state(), kind, id).tracks.map(track => track.displayName).join(' ')
const albums = () => selectGroups(app.state(), 'localAlbum').map(album => [album.name, album.artist, titlesIn(album)])
const artists = () => selectGroups(app.state(), 'localArtist').map(artist => [artist.name, titlesIn(artist)])
const edit = (title, details) => app.run(editTrack(app.track(title).id, details))

beforeEach(async () => {
  jest.useFakeTimers()
  world = createUnlockedWorld()
  app = await openLibrary(world)
})

describe('an album', () => {
  it('is in disc and track order, and unnumbered files follow by name', async () => {
    const lines = { album: 'Lines', artist: 'Odessa' }
    await app.import(
      tagged('A', { ...lines, disc: '2/2', track: '1/9' }),
      tagged('B', { ...lines, disc: '1', track: '10' }),
      tagged('C', { ...lines, track: '02' }),
      tagged('D', lines),
    )
    expect(albums()).toEqual([['Lines', 'Odessa', 'C B D A']])
  })

  it.each([
    ['its album artist', { albumArtist: 'DJ Rui' }, { albumArtist: 'dj rui' }, 'DJ Rui'],
    ['the compilation flag', { extraFrames: COMPILATION }, { extraFrames: COMPILATION }, 'Various Artists'],
    ['either of those', { extraFrames: COMPILATION }, { albumArtist: 'Various artists' }, 'Various Artists'],
    ['its track numbers alone', { track: '1' }, { track: '2' }, 'Various Artists'],
    ['its main artist, whoever guests', {}, { artist: 'Ira feat. Jass' }, 'Ira'],
  ])('is kept together by %s', async (_, first, second, artist) => {
    await app.import(
      tagged('A', { album: 'Café Hits', artist: 'Ira', ...first }),
      tagged('B', { album: 'cafe hits', artist: 'Jass', ...second }),
    )
    expect(albums()).toEqual([['Café Hits', artist, 'A B']])
  })

  it.each(['artist', 'albumArtist'])('is apart from a namesake with another %s', async field => {
    await app.import(...['Ira', 'Jass'].map(name => tagged(name, { album: 'Hits', track: '1', [field]: name })))
    expect(albums()).toEqual([['Hits', 'Ira', 'Ira'], ['Hits', 'Jass', 'Jass']])
  })
})

test('an artist has their albums in order, their guest spots and then their loose tracks', async () => {
  await app.import(
    tagged('A', { artist: 'Ira' }),
    tagged('B', { artist: 'IRA', album: 'One', track: '2' }),
    tagged('C', { artist: 'Ira', album: 'One', track: '1' }),
    tagged('D', { artist: 'Earth, Wind & Fire feat. Ira', album: 'Two', albumArtist: 'Various Artists' }),
    tagged('E'),
  )
  expect(artists()).toEqual([['Earth, Wind & Fire', 'D'], ['Ira', 'C B D A'], ['Unknown artist', 'E']])
})

describe('editing', () => {
  const original = () => tagged('A', { artist: 'Ira', albumArtist: 'Ira', album: 'One', cover: COVER })

  beforeEach(() => app.import(original(), tagged('B', { artist: 'Jass', album: 'Hits', extraFrames: COMPILATION })))

  it('moves a track to its new artist and album, and leaves the file alone', async () => {
    const files = new Map(world.files.contents)
    await edit('A', { name: 'Z', artist: ' June ', album: 'Two' })
    app = await openLibrary(world)
    expect(albums()).toEqual([['Hits', 'Various Artists', 'B'], ['Two', 'June', 'Z']])
    expect(artists()).toEqual([['Jass', 'B'], ['June', 'Z']])
    expect(world.files.contents).toEqual(files)
  })

  it("joins a compilation of that name, but not another artist's album", async () => {
    await app.import(tagged('C', { artist: 'June', album: 'Best' }))
    await edit('A', { album: 'Best' })
    expect(albums()).toEqual([['Best', 'Ira', 'A'], ['Best', 'June', 'C'], ['Hits', 'Various Artists', 'B']])
    await edit('A', { album: 'Hits' })
    expect(albums()).toEqual([['Best', 'June', 'C'], ['Hits', 'Various Artists', 'A B']])
  })

  it('takes an album to a corrected artist once all of its tracks have been corrected', async () => {
    await app.import(tagged('C', { artist: 'Ira', albumArtist: 'Ira', album: 'One' }))
    await edit('A', { artist: 'Irah' })
    expect(albums()).toContainEqual(['One', 'Ira', 'A C'])
    await edit('C', { artist: 'Irah' })
    expect(albums()).toContainEqual(['One', 'Irah', 'A C'])
    expect(artists()).toEqual([['Irah', 'A C'], ['Jass', 'B']])
  })

  it('changes nothing if a field is wrong', async () => {
    const problems = await edit('A', { name: '\u200b', artist: 'June', album: 'x'.repeat(201) })
    expect(Object.keys(problems)).toEqual(['name', 'album'])
    expect(app.track('A').artist).toBe('Ira')
  })

  it('outlives importing a missing file again, a cleared field too', async () => {
    await edit('A', { name: 'Z', artist: 'June', album: ' ' })
    const edited = app.track('Z')
    world.files.contents.delete(edited.fileUri)
    world.files.contents.delete(edited.coverUri)
    app = await openLibrary(world)

    expect(await app.import(original())).toEqual(['imported'])
    await app.play('Z')
    expect([app.heard(), app.track('Z').album]).toEqual(['Z', undefined])
    expect((await openLibrary(world)).track('Z')).toEqual(edited)
    expectNothingLeftOver(world, app)
  })
})

describe('tracks that the first release imported', () => {
  const FIRST_FIELDS = [
    'id', 'fileUri', 'coverUri', 'originalName', 'displayName', 'format', 'sizeBytes', 'durationMs', 'importedAt',
  ]
  const COUNT = 30

  /** Holds every read of tags after the first few, until the returned function is called. */
  function holdReadsAfter (allowed) {
    const { readTags } = world
    let release
    const held = new Promise(resolve => { release = resolve })
    world.readTags = jest.fn(async (source, log) => {
      if (world.readTags.mock.calls.length > allowed) await held
      return readTags(source, log)
    })
    return release
  }

  beforeEach(async () => {
    await app.import(...range(0, COUNT).map(n => tagged(`${n}`, { albumArtist: 'Ira', album: 'One', seconds: 0.1 })))
    for (const track of app.tracks()) {
      const old = { ...track, displayName: `My ${track.displayName}`, durationMs: 242_000 }
      world.disk.values.set(`track:${track.id}`, JSON.stringify(old, FIRST_FIELDS))
    }
  })

  it('show at once, gain their tags in the background, and keep their names', async () => {
    const release = holdReadsAfter(0)
    app = await openLibrary(world)
    await app.play('My 0')
    expect([app.heard(), albums()]).toEqual(['My 0', []])

    release()
    await settle()
    expect(app.track('My 29')).toMatchObject({ artist: 'Ira', album: 'One', durationMs: 96 })
    expect((await app.run(loadHistory()))[0].snapshot).toMatchObject({ title: 'My 0', album: 'One' })
    await openLibrary(world)
    expect(world.readTags).toHaveBeenCalledTimes(COUNT)
  })

  it('keep an edit, and stay deleted, if that happens while their files are read', async () => {
    const release = holdReadsAfter(5)
    app = await openLibrary(world)
    await edit('My 0', { name: 'Mine', album: 'Two' })
    await app.run(deleteTracks(app.songs('My 1', 'My 20')))
    release()
    await settle()

    app = await openLibrary(world)
    expect(app.track('Mine')).toMatchObject({ artist: 'Ira', album: 'Two' })
    expect([app.tracks().length, await app.logged()]).toEqual([COUNT - 2, []])
    expectNothingLeftOver(world, app)
  })

  it('stay in the library even if they would be refused today', async () => {
    world.files.contents.set(app.track('0').fileUri, { bytes: PDF, size: PDF.length })
    world.files.contents.set(app.track('1').fileUri, { bytes: mp3(), size: 100 })
    app = await openLibrary(world)
    expect(app.tracks()).toHaveLength(COUNT)
    expect(await app.import(pickable('1.mp3', mp3().subarray(0, 100)))).toEqual(['unsupported'])
  })
})
