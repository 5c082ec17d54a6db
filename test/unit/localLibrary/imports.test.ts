import { showScreen } from '@/core/boot'
import { cancelImport, importFiles } from '@/core/localLibrary/importBatch'
import { refreshEntitlements } from '@/core/purchases/entitlements'
import { selectBatch } from '@/store/localLibrary/selectors'
import { range } from '@/utils/lists'
import { COVER, m4a, mp3, PDF, wav } from '../../support/audioFiles'
import { pickable } from '../../support/files'
import { createPaidWorld, createUnlockedWorld, expectNothingLeftOver, openLibrary } from '../../support/localLibrary'

const LIMIT = 524_288_000
const UUID = '[0-9a-f-]{36}'

let world, app

beforeEach(async () => {
  jest.useFakeTimers()
  world = createUnlockedWorld()
  app = await openLibrary(world)
})

afterEach(() => expectNothingLeftOver(world, app))

describe('a file', () => {
  it('is stored as <uuid>.<ext> by relative path, with its tags and cover, and outlives a relaunch', async () => {
    const content = mp3({ title: 'Night Tram', artist: 'Odessa Vale', cover: COVER })
    expect(await app.import(pickable('01 tram.MP3', content))).toEqual(['imported'])
    expect(app.notices).toEqual(['Imported 1 file'])

    app = await openLibrary(world)
    expect(app.tracks()).toEqual([{
      id: expect.stringMatching(UUID),
      fileUri: expect.stringMatching(`^tracks/${UUID}\\.mp3$`),
      coverUri: expect.stringMatching(`^covers/${UUID}\\.png$`),
      originalName: '01 tram.MP3',
      displayName: 'Night Tram',
      artist: 'Odessa Vale',
      format: 'mp3',
      tagsVersion: 2,
      sizeBytes: content.length,
      durationMs: 3000,
      importedAt: new Date().toISOString(),
    }])
  })

  it.each([
    ['Take 2.final.wav', 'Take 2.final'],
    ['100% #1?.Wav', '100% #1?'],
    ['../बारिश.wav', '../बारिश'],
    ['.wav', 'Untitled'],
    [null, 'Untitled'],
  ])('named %s with no title is shown as %s', async (name, displayName) => {
    await app.import(pickable(name, wav()))
    expect(app.tracks()).toMatchObject([{ displayName, fileUri: expect.stringMatching(`^tracks/${UUID}\\.wav$`) }])
  })

  it('with the wrong extension is stored under the right one', async () => {
    await app.import(pickable('download.mp3', m4a()))
    expect(app.tracks()).toMatchObject([{ format: 'm4a', fileUri: expect.stringMatching(/\.m4a$/) }])
  })

  it.each([
    ['notes.pdf', PDF], ['song.flac', mp3()], ['mp3', mp3()], ['notes.mp3', PDF], ['empty.wav', ''], [null, PDF],
  ])('named %s is unsupported', async (name, content) => {
    expect(await app.import(pickable(name, content))).toEqual(['unsupported'])
  })

  it('may be 500 MB and not a byte more, and is refused before the copy where its size is known', async () => {
    const copyIn = jest.spyOn(world.files, 'copyIn')
    const outcomes = await app.import(
      pickable('fits.wav', wav(), { size: LIMIT }),
      pickable('over.wav', wav(), { size: LIMIT + 1 }),
      pickable('hidden.wav', wav(), { size: LIMIT + 1, reported: { size: null } }),
    )
    expect(outcomes).toEqual(['imported', 'tooLarge', 'tooLarge'])
    expect(copyIn.mock.calls.map(([file]) => file.name)).toEqual(['fits.wav', 'hidden.wav'])
  })

  it('is a duplicate by name, in any case or Unicode form, and size', async () => {
    expect(await app.import(pickable('Café.wav', wav()), pickable('CAFE\u0301.WAV', wav())))
      .toEqual(['imported', 'duplicate'])
    app = await openLibrary(world)
    const outcomes = await app.import(
      pickable('café.wav', wav(), { reported: { size: null } }),
      pickable('Café.wav', wav({ seconds: 1 })),
      pickable('Cafe.wav', wav()),
      pickable(null, wav()),
      pickable(null, wav()),
    )
    expect(outcomes).toEqual(['duplicate', 'imported', 'imported', 'imported', 'imported'])
  })
})

describe('a batch', () => {
  const three = () => ['a.wav', 'b.wav', 'c.wav'].map(name => pickable(name, wav({ cover: COVER })))

  function duringSecondCopy (action) {
    let copies = 0
    world.files.beforeWrite = async method => { if (method === 'copyIn' && ++copies === 2) await action() }
  }

  it('of 200 awkward files gives one result each', async () => {
    const short = wav({ seconds: 0.1 })
    const cases = range(0, 25).flatMap(round => [
      [pickable(null, short, { reported: { size: null } }), 'imported'],
      [pickable(`गीत ${round} %#?.wav`, short), 'imported'],
      [pickable(`गीत ${round} %#?.wav`, short), 'duplicate'],
      [pickable('same.wav', short, { size: LIMIT - round }), 'imported'],
      [pickable('same.wav', short, { size: LIMIT + 1 }), 'tooLarge'],
      [pickable(`cloud ${round}.wav`, short, { reported: { size: 0 } }), 'imported'],
      [pickable('gone.wav', short, { reported: { uri: 'content://gone' } }), 'unreadable'],
      [pickable('scan.mp3', PDF), 'unsupported'],
    ])
    await app.import(...cases.map(([file]) => file))
    expect(selectBatch(app.state()).results)
      .toEqual(cases.map(([{ name }, outcome]) => ({ name: name ?? 'Untitled', outcome })))
    expect(app.tracks()).toHaveLength(100)
  })

  it('shows its tracks about once a second, not after every file', async () => {
    const lengths = new Set()
    app.store.subscribe(() => lengths.add(app.tracks().length))
    world.files.beforeWrite = async () => jest.advanceTimersByTime(100)
    await app.import(...range(0, 25).map(number => pickable(`${number}.wav`, wav({ seconds: 0.1 }))))
    expect([...lengths]).toEqual([0, 1, 11, 21, 25])
  })

  it('goes on past a file that does not fit', async () => {
    world.files.capacity = 100_000
    const files = [pickable('a.wav', wav()), pickable('long.wav', wav({ seconds: 60 })), pickable('c.wav', wav())]
    expect(await app.import(...files)).toEqual(['imported', 'noSpace', 'imported'])
  })

  it('takes a file out again when its record cannot be saved', async () => {
    duringSecondCopy(() => { world.disk.isFull = true })
    expect(await app.import(...three())).toEqual(['imported', 'noSpace', 'noSpace'])
  })

  it('shows its progress, and when cancelled keeps only what was finished', async () => {
    let progress
    duringSecondCopy(() => {
      progress = selectBatch(app.state())
      app.dispatch(cancelImport())
    })
    expect(await app.import(...three())).toEqual(['imported', 'cancelled', 'cancelled'])
    expect(progress).toMatchObject({ names: ['a.wav', 'b.wav', 'c.wav'], results: [{ name: 'a.wav' }] })
    expect(await app.import(...three())).toEqual(['duplicate', 'imported', 'imported'])
  })

  it('ends at a refund', async () => {
    world.switches.owned = []
    duringSecondCopy(() => app.dispatch(refreshEntitlements()))
    expect(await app.import(...three())).toEqual(['imported', 'cancelled', 'cancelled'])
  })

  it('tells someone who has left the tab that files were refused', async () => {
    app.dispatch(showScreen('Liked'))
    await app.import(pickable('a.wav', wav()), pickable('b.pdf', PDF))
    expect(app.notices).toEqual(['Imported 1 of 2 files'])
  })
})

describe('the picker', () => {
  it('says nothing when it is cancelled', async () => {
    await app.import()
    expect([app.dialogs.timesOpened, app.notices, selectBatch(app.state())]).toEqual([1, [], undefined])
  })

  it('opens once for a double tap', async () => {
    await Promise.all([app.import(pickable('a.wav', wav())), app.run(importFiles())])
    expect([app.dialogs.timesOpened, app.names()]).toEqual([1, ['a']])
  })

  it('says so when it fails, and can be opened again', async () => {
    jest.spyOn(app.dialogs, 'pickAudio').mockRejectedValueOnce(new Error('No picker'))
    await app.import()
    expect(app.notices).toEqual(["Couldn't open the file picker. Try again."])
    expect(await app.import(pickable('a.wav', wav()))).toEqual(['imported'])
  })

  it('stays shut while the library is locked', async () => {
    const locked = await openLibrary(createPaidWorld())
    await locked.import(pickable('a.wav', wav()))
    expect(locked.dialogs.timesOpened).toBe(0)
  })
})
