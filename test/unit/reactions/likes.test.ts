import { undoSwipe } from '@/core/deck/undo'
import { loadHistory } from '@/core/history'
import { clearSkips } from '@/core/reactions/bulk'
import { readLikedReactions } from '@/core/reactions/liked'
import { like, readReactionKinds, unlike, unlikeAll } from '@/core/reactions/react'
import { undoRemoval } from '@/core/reactions/undoRemoval'
import { songsReceived, songsRemoved } from '@/store/catalog/actions'
import { expectedLikes, namedAsSimilarKey } from '@/utils/taste'
import { artistKey } from '../../../common/matching/artists'
import { createDisk, createWorld, song, songs, titles } from '../../support/core'
import { indexAndRebuilt, storedPast } from '../../support/core/history'

let world, app

const kindsOf = (...list) => app.run(readReactionKinds(list))
const likedSongs = async () => (await app.run(readLikedReactions())).map(({ snapshot }) => snapshot)
const recentSongs = async () => (await app.run(loadHistory())).map(({ snapshot }) => snapshot)

beforeEach(async () => {
  jest.useFakeTimers()
  world = createWorld()
  app = await world.launch()
})

afterEach(async () => {
  const [index, rebuilt] = await indexAndRebuilt(world.disk)
  expect(index).toEqual(rebuilt)
})

describe('a recording under two ids', () => {
  const original = song(101, { title: 'Tum', artist: 'Ira, Dev', durationMs: 200_000 })
  const reissue = song(102, { title: 'Tum (From "Baarish")', artist: 'Dev, Ira', durationMs: 203_500.5 })
  const namesake = { ...original, id: 'song-103', durationMs: 260_000 }

  it('has one like, which fills both hearts and which either heart removes', async () => {
    await app.run(like(original))
    expect(await kindsOf(original, reissue, namesake)).toEqual(['like', 'like', undefined])

    await app.run(like(namesake))
    await app.run(like(reissue))
    expect(await likedSongs()).toEqual([namesake, original])

    await app.run(unlike(original))
    expect(await kindsOf(original, reissue, namesake)).toEqual([undefined, undefined, 'like'])
  })

  it('loses its skip when the other id is liked', async () => {
    await app.swipe('skip')
    await app.run(like({ ...song(1), id: 'reissue' }))

    expect(app.state().reactions.totals).toEqual({ likes: 1, skips: 0 })
  })
})

describe('Undo', () => {
  it('puts back every like that was removed while its toast showed', async () => {
    await app.swipe('like', 4)
    await app.run(unlike(song(4)))
    await jest.advanceTimersByTimeAsync(6000)
    app.dispatch(unlike(song(1)))
    await app.run(unlike(song(3)))
    expect([await app.likes(), app.notices.at(-1)]).toEqual([['Song 2'], 'Removed 2 songs from Liked'])

    await app.run(undoRemoval())
    expect(await app.likes()).toEqual(['Song 3', 'Song 2', 'Song 1'])
  })

  it('puts back a large selection as it was', async () => {
    world = createWorld({ disk: createDisk(await storedPast(2000)) })
    app = await world.launch()
    const before = await app.run(readLikedReactions())

    await app.run(unlikeAll((await likedSongs()).slice(100)))
    expect([(await app.likes()).length, app.notices]).toEqual([100, ['Removed 400 songs from Liked']])

    await app.run(undoRemoval())
    expect(await (await world.launch()).run(readLikedReactions())).toEqual(before)
  })
})

describe('the songs of Liked and Recent', () => {
  const corrected = song(1, { title: 'Harbor Lights', previewUrl: 'https://catalog.test/moved.m4a' })

  beforeEach(() => app.swipe('like', 2))

  it('take newer details in their places, and are known by their new names', async () => {
    const [newer, older] = await app.run(readLikedReactions())
    await app.run(songsReceived([corrected]))

    expect(await app.run(readLikedReactions())).toEqual([newer, { ...older, snapshot: corrected }])
    expect(await kindsOf({ ...corrected, id: 'a' }, { ...song(1), id: 'b' })).toEqual(['like', undefined])

    world.music.songs[0] = corrected
    app = await world.launch()
    expect([(await likedSongs()).at(-1), (await recentSongs()).at(-1)]).toEqual([corrected, corrected])
  })

  it('stay, marked, when the catalog drops them, until it has them again', async () => {
    const marks = async () => [(await likedSongs()).at(-1).isRemoved, (await recentSongs()).at(-1).isRemoved]
    await app.run(songsRemoved(['song-1']))
    expect(await marks()).toEqual([true, true])

    await app.run(songsReceived([song(1)]))
    expect(await marks()).toEqual([undefined, undefined])
  })

  it('are not written again by an answer that brings nothing new', async () => {
    world.disk.calls.length = 0
    await app.run(songsReceived(songs(1, 50, { chartRank: 3 })))

    expect(world.disk.calls.filter(({ method }) => method !== 'getMany')).toEqual([])
  })

  it('do not bring back a like that is removed as the answer comes', async () => {
    app.dispatch(songsReceived([corrected]))
    await app.run(unlike(song(1)))

    expect(titles(await likedSongs())).toEqual(['Song 2'])
  })
})

it('keeps the taste tallies right through every kind of change', async () => {
  const key = namedAsSimilarKey(artistKey('NOVA9'))
  const readTally = async () => (await app.run((_, __, { reactions }) => reactions.readTallies([key]))).get(key)
  const [hit, rare] = [90, 20].map((popularity, index) => song(index + 1, { popularity, similarArtists: ['NOVA9'] }))
  world = createWorld()
  world.music.songs = [hit, rare, ...songs(3, 30)]
  app = await world.launch()
  expect(await readTally()).toEqual({ likes: 0, skips: 0, expected: 0 })

  await app.swipe('like', 2)
  await app.run(undoSwipe())
  await app.swipe('skip')
  expect(await readTally()).toEqual({ likes: 1, skips: 1, expected: expectedLikes(hit) + expectedLikes(rare) })

  await app.run(clearSkips())
  expect(await readTally()).toEqual({ likes: 1, skips: 0, expected: expectedLikes(hit) })

  await app.run(songsReceived([{ ...hit, popularity: 20 }]))
  expect(await readTally()).toEqual({ likes: 1, skips: 0, expected: expectedLikes(rare) })
})
