import { deleteTracks } from '@/core/localLibrary/deleteTracks'
import { readMixes } from '@/core/localLibrary/load'
import {
  addToMix, createMix, deleteMix, mergeMixes, moveInMix, removeFromMix, renameMix, toggleFavourite,
} from '@/core/localLibrary/mixes'
import { playList } from '@/core/playback/list'
import { selectGroups } from '@/store/localLibrary/selectors'
import { selectQueueOrigin } from '@/store/queue/selectors'
import { restore, saveBackup } from '../../support/core/transfer'
import {
  createPaidWorld, createUnlockedWorld, expectNothingLeftOver, openLibrary, tagged,
} from '../../support/localLibrary'

let world, app, id

const mixes = () => Object.fromEntries(selectGroups(app.state(), 'mix')
  .map(({ name, tracks }) => [name, tracks.map(track => track.displayName).join('')]))

beforeEach(async () => {
  jest.useFakeTimers()
  world = createUnlockedWorld()
  world.music.failure = 'unreachable'
  app = await openLibrary(world)
  await app.import(...[...'ABCD'].map(title => tagged(title)))
  id = app.dispatch(createMix(' Road ')).id
  await app.run(addToMix(id, app.songs('C', 'A', 'B')))
})

test('a mix is created, renamed, reordered and shortened with no connection, and outlives a relaunch', async () => {
  app.dispatch(moveInMix(id, 0, 2))
  expect(mixes().Road).toBe('ABC')
  app.dispatch(moveInMix(id, 2, 1))
  app.dispatch(removeFromMix(id, app.songs('A')))
  await app.run(renameMix(id, 'Rail'))
  app = await openLibrary(world)
  expect(mixes()).toEqual({ Favourites: '', Rail: 'CB' })

  await app.run(deleteMix(id))
  app = await openLibrary(world)
  expect([mixes(), app.tracks().length]).toEqual([{ Favourites: '' }, 4])
})

test('a track is in a mix once, and the toast counts what was new', async () => {
  app.dispatch(addToMix(id, app.songs('A')))
  app.dispatch(addToMix(id, app.songs('A', 'D')))
  expect(app.notices.slice(-3)).toEqual(['Added 3 tracks to Road', 'Already in Road', 'Added to Road'])
  expect(mixes().Road).toBe('CABD')
})

test('a name is never blank, and never that of another mix', () => {
  expect(app.dispatch(createMix('\u200b'))).toEqual({ problem: 'Enter a name.' })
  expect(app.dispatch(createMix('ROAD'))).toEqual({ id })
  expect(app.dispatch(renameMix(id, 'favourites'))).toBe('You already have a mix called “Favourites”')
  expect(app.dispatch(renameMix(id, 'ROAD'))).toBeUndefined()
  expect(Object.keys(mixes())).toEqual(['Favourites', 'ROAD'])
})

test('hearts make the Favourites mix, and are no likes', async () => {
  for (const song of app.songs('D', 'A', 'B', 'A')) await app.run(toggleFavourite(song))
  app = await openLibrary(world)
  expect([mixes().Favourites, await app.likes()]).toEqual(['DB', []])
})

test('the queue of a playing mix follows its edits', async () => {
  await app.run(playList({ kind: 'mix', id, name: 'Road' }, app.songs('C', 'A', 'B')))
  app.dispatch(addToMix(id, app.songs('D')))
  app.dispatch(moveInMix(id, 3, 1))
  app.dispatch(removeFromMix(id, app.songs('A')))
  await app.run(renameMix(id, 'Rail'))
  expect([app.heard(), app.queued(), selectQueueOrigin(app.state()).name]).toEqual(['C', ['C', 'D', 'B'], 'Rail'])
})

test('deleting several tracks takes them out of every mix for good', async () => {
  app.dispatch(toggleFavourite(app.songs('A')[0]))
  await app.run(deleteTracks(app.songs('A', 'C')))
  expectNothingLeftOver(world, app)
  app = await openLibrary(world)
  await app.import(tagged('A'))
  expect(mixes()).toEqual({ Favourites: '', Road: 'B' })
})

describe('restored mixes', () => {
  it('wait on a new phone, even before the purchase, and join the same files in their old order', async () => {
    await app.run(toggleFavourite(app.songs('D')[0]))
    const backup = await saveBackup(app)
    world = createPaidWorld()
    await restore(await world.launch(), backup)

    world.switches.owned = ['offline_library']
    app = await openLibrary(world)
    await app.import(tagged('B'), { ...tagged('C'), name: 'c.MP3' }, tagged('D', { seconds: 1 }))
    expect(mixes()).toEqual({ Favourites: '', Road: 'CB' })

    app.dispatch(moveInMix(id, 1, 0))
    await app.import(tagged('A'), tagged('D'))
    expect(mixes()).toEqual({ Favourites: 'D', Road: 'BCA' })
  })

  it('only add to a mix with the same id or name', async () => {
    const [saved] = await app.run(readMixes())
    app.dispatch(removeFromMix(id, app.songs('C')))
    app.dispatch(addToMix(id, app.songs('D')))
    expect(await app.run(mergeMixes([{ ...saved, id: 'another', name: 'road' }]))).toBe(1)
    expect(await app.run(mergeMixes([{ ...saved, name: 'Old name' }]))).toBe(0)
    expect(mixes()).toEqual({ Favourites: '', Road: 'ABDC' })
  })
})
