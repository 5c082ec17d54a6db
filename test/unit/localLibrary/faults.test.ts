import { loadHistory } from '@/core/history'
import { deleteTracks } from '@/core/localLibrary/deleteTracks'
import { importFiles } from '@/core/localLibrary/importBatch'
import { loadLocalLibrary } from '@/core/localLibrary/load'
import { selectIsMissing, selectLocalLibraryStatus } from '@/store/localLibrary/selectors'
import { COVER, m4a, mp3, PDF, wav } from '../../support/audioFiles'
import { settle } from '../../support/core'
import { pickable } from '../../support/files'
import { createUnlockedWorld, expectNothingLeftOver, openLibrary } from '../../support/localLibrary'

const tagged = title => pickable(`${title}.mp3`, mp3({ title, cover: COVER }))

let world, app

async function startWithTwoTracks () {
  world = createUnlockedWorld()
  app = await openLibrary(world)
  await app.import(tagged('A'), tagged('B'))
}

beforeEach(async () => {
  jest.useFakeTimers()
  await startWithTwoTracks()
})

/** Runs `act` again and again, each time letting one more write to storage or to the folder through before the kill. */
async function killAtEveryWrite (act, check) {
  for (let allowed = 0; ; allowed++) {
    await startWithTwoTracks()
    await app.play('A')
    let writes = 0
    const write = () => ++writes > allowed && new Promise(() => {})
    world.disk.latency = async method => !method.startsWith('get') && write()
    world.files.beforeWrite = async (method, path) => {
      if (method === 'copyIn' && writes === allowed) world.files.contents.set(path, { bytes: wav(), size: 1000 })
      await write()
    }
    act()
    await settle()

    const shownBeforeKill = app.names()
    world.disk.latency = world.files.beforeWrite = async () => {}
    app = await openLibrary(world)
    expectNothingLeftOver(world, app)
    await check(shownBeforeKill)
    if (writes <= allowed) return allowed
  }
}

test('a kill at any write of an import keeps every track that was shown, and no part of another', async () => {
  const writes = await killAtEveryWrite(() => {
    app.dialogs.willPick(tagged('C'), pickable('scan.mp3', PDF), pickable('D.mp3', m4a({ cover: COVER })))
    app.dispatch(importFiles())
  }, shown => expect(app.names()).toEqual(expect.arrayContaining(shown)))

  expect(writes).toBeGreaterThan(12)
  expect(app.names()).toEqual(['A', 'B', 'C', 'D'])
})

test('a kill at any write of a delete leaves the track whole or gone, and Recent agrees', async () => {
  const writes = await killAtEveryWrite(() => app.dispatch(deleteTracks(app.songs('A'))), async shown => {
    const played = (await app.run(loadHistory())).filter(play => play.mode === 'offline')
    expect(shown).toEqual(expect.arrayContaining(app.names()))
    expect(app.names()).toEqual(expect.arrayContaining(played.map(play => play.snapshot.title)))
  })

  expect(writes).toBeGreaterThan(4)
  expect(app.names()).toEqual(['B'])
})

test.each([
  ['damaged', key => world.disk.values.set(key, '{"id":')],
  ['lost', key => world.disk.values.delete(key)],
])('a file whose record is %s is kept, and listed again from its tags', async (_, spoil) => {
  spoil(`track:${app.track('A').id}`)
  app = await openLibrary(world)
  await app.play('A')
  expect([app.names(), app.heard()]).toEqual([['A', 'B'], 'A'])
  expectNothingLeftOver(world, app)
})

test('a failed read changes nothing, and Retry opens the library', async () => {
  const relaunched = await world.launch()
  const before = [new Map(world.files.contents), new Map(world.disk.values)]
  world.disk.failsReads = true
  expect(await relaunched.run(loadLocalLibrary())).toBe(false)
  expect(selectLocalLibraryStatus(relaunched.state())).toBe('failed')
  expect([world.files.contents, world.disk.values]).toEqual(before)

  world.disk.failsReads = false
  await relaunched.run(loadLocalLibrary())
  expect(relaunched.state().localLibrary)
    .toMatchObject({ status: 'ready', tracks: [{ displayName: 'A' }, { displayName: 'B' }] })
})

describe('a track whose file is missing', () => {
  const missing = () =>
    app.tracks().filter(({ id }) => selectIsMissing(app.state(), id)).map(track => track.displayName)

  beforeEach(() => { world.files.contents.delete(app.track('A').fileUri) })

  it('is marked when the library opens, and can be removed', async () => {
    app = await openLibrary(world)
    expect(missing()).toEqual(['A'])
    await app.run(deleteTracks(app.songs('A')))
    expectNothingLeftOver(world, app)
  })

  it('is marked when it fails to play, and the next one follows', async () => {
    await app.play('A')
    expect([missing(), app.heard()]).toEqual([['A'], 'B'])
  })

  it('is replaced by importing the file again', async () => {
    app = await openLibrary(world)
    expect(await app.import(tagged('A'))).toEqual(['imported'])
    expect([app.names(), missing()]).toEqual([['A', 'B'], []])
    expectNothingLeftOver(world, app)
  })
})
