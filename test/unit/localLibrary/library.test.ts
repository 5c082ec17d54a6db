import { loadHistory } from '@/core/history'
import { deleteTracks } from '@/core/localLibrary/deleteTracks'
import { loadLocalLibrary } from '@/core/localLibrary/load'
import { editTrack } from '@/core/localLibrary/editTrack'
import { sortTracksBy } from '@/core/localLibrary/tracks'
import { selectTracks } from '@/store/localLibrary/selectors'
import { selectCurrentSong } from '@/store/player/selectors'
import { range } from '@/utils/lists'
import { COVER, mpegFrames, wav } from '../../support/audioFiles'
import { settle } from '../../support/core'
import { pickable } from '../../support/files'
import { createUnlockedWorld, expectNothingLeftOver, openLibrary } from '../../support/localLibrary'

let world, app

const recent = async () =>
  (await app.run(loadHistory())).filter(play => play.mode === 'offline').map(play => play.snapshot.title)
const queue = () => app.queued()

beforeEach(async () => {
  jest.useFakeTimers()
  world = createUnlockedWorld()
  app = await openLibrary(world)
  await app.import(...['A', 'B', 'C'].map(name => pickable(`${name}.wav`, wav({ cover: COVER }))))
})

test('by date the newest import leads, in file order; by name, case, accents and zeros are set aside', async () => {
  jest.advanceTimersByTime(1000)
  const files = [['10', 'apple'], ['2', 'Part 10'], ['01', 'Écho'], ['3', 'Part 9']]
  await app.import(...files.map(([name, title]) => pickable(`${name}.wav`, wav({ title }))))
  expect(app.names()).toEqual(['Écho', 'Part 10', 'Part 9', 'apple', 'A', 'B', 'C'])

  await app.run(sortTracksBy('name'))
  expect((await openLibrary(world)).names()).toEqual(['A', 'apple', 'B', 'C', 'Écho', 'Part 9', 'Part 10'])
})

describe('a track', () => {
  it('plays with no connection, from wherever the documents folder now is, and the next one follows', async () => {
    world.files.root = 'file:///moved'
    world.music.failure = 'unreachable'
    jest.spyOn(world.billing, 'readEntitlements').mockRejectedValue(new Error('Offline'))
    app = await openLibrary(world)
    app.device.setConnected(false)

    await app.play('B')
    const { fileUri, coverUri } = app.track('B')
    expect(app.player.sounding.source)
      .toMatchObject({ url: `file:///moved/${fileUri}`, artworkUrl: `file:///moved/${coverUri}` })
    app.player.finish()
    await settle()
    expect(await recent()).toEqual(['C', 'B'])
  })

  it("takes the player's length at its first play, unless its tags gave one", async () => {
    await app.import(pickable('Mix.mp3', Buffer.concat([mpegFrames(2.4, 32), mpegFrames(150, 256)])))
    expect(app.track('Mix').durationMs).toBeUndefined()

    world.sources.lengthMs = 152_400
    await app.play('A')
    await app.play('Mix')
    app = await openLibrary(world)
    expect([app.track('A').durationMs, app.track('Mix').durationMs]).toEqual([3000, 152_400])
  })
})

describe('renaming', () => {
  it('changes only the name shown, wherever it is shown, and the track plays on', async () => {
    const before = app.track('A')
    await app.play('A')
    const { sounding } = app.player

    expect(await app.run(editTrack(before.id, { name: '  भोर  ' }))).toBeUndefined()

    expect([selectCurrentSong(app.state()).title, queue(), await recent()]).toEqual(['भोर', ['भोर', 'B', 'C'], ['भोर']])
    expect(app.player.sounding).toBe(sounding)
    expect((await openLibrary(world)).track('भोर')).toEqual({ ...before, displayName: 'भोर' })
  })

  it('takes 1 to 200 characters', async () => {
    const { id } = app.track('A')
    expect(await app.run(editTrack(id, { name: '  ' }))).toEqual({ name: 'Enter a name.' })
    expect(app.dispatch(editTrack(id, { name: 'a'.repeat(201) })).name).toContain('200 characters')
    expect(app.names()).toEqual(['A', 'B', 'C'])
    expect(await app.run(editTrack(id, { name: '🎸'.repeat(200) }))).toBeUndefined()
  })
})

describe('deleting', () => {
  it('stops the track before its file goes', async () => {
    await app.play('A')
    const heardAtRemoval = []
    world.files.beforeWrite = async () => { heardAtRemoval.push(app.heard()) }

    await app.run(deleteTracks(app.songs('A')))

    expect(heardAtRemoval).toEqual([undefined, undefined])
    expect([app.names(), await recent()]).toEqual([['B', 'C'], []])
    expectNothingLeftOver(world, app)
  })

  it('takes it out of the queue and Recent while another plays on', async () => {
    await app.play('A')
    await app.play('B')
    await app.run(deleteTracks(app.songs('A')))
    expect([app.heard(), queue(), await recent()]).toEqual(['B', ['B', 'C'], ['B']])
  })

  it('makes room on a full disk', async () => {
    world.disk.isFull = true
    world.files.beforeWrite = async () => { world.disk.isFull = false }
    await app.run(deleteTracks(app.songs('A')))
    app = await openLibrary(world)
    expect(app.names()).toEqual(['B', 'C'])
    expectNothingLeftOver(world, app)
  })
})

test('of 5,000 tracks, launch reads none, and opening shows the first 30 before it reads more', async () => {
  const model = app.track('A')
  for (const id of range(3, 5000)) {
    const track = { ...model, id: `${id}`, fileUri: `tracks/${id}.wav`, displayName: `Track ${id}` }
    world.disk.values.set(`track:${id}`, JSON.stringify(track))
    world.files.contents.set(track.fileUri, world.files.contents.get(model.fileUri))
  }
  await (await openLibrary(world)).run(sortTracksBy('name'))

  world.disk.calls.length = 0
  const relaunched = await world.launch()
  const cost = () => ({
    rows: world.disk.calls.flatMap(call => call.keys).filter(key => key.startsWith('track:')).length,
    scans: world.disk.calls.filter(call => call.method === 'getAllKeys').length,
  })
  expect(cost()).toEqual({ rows: 0, scans: 0 })

  const shown = () => selectTracks(relaunched.state())
  let first
  relaunched.store.subscribe(() => { if (shown().length > 0) first ??= { tracks: shown(), cost: cost() } })
  await relaunched.run(loadLocalLibrary())

  expect(shown()).toHaveLength(5000)
  expect(first).toEqual({ tracks: shown().slice(0, 30), cost: { rows: 30, scans: 0 } })
  expect(Math.max(...[...world.disk.values.values()].map(value => value.length))).toBeLessThan(64_000)
})
