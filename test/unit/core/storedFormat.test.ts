import { records } from '@/config/records'
import { readBackupStatus } from '@/core/backup/backUp'
import { chooseFeed } from '@/core/deck/feeds'
import { loadHistory } from '@/core/history'
import { selectGroups } from '@/store/localLibrary/selectors'
import { selectOwns } from '@/store/purchases/selectors'
import format1 from '../../fixtures/storage-v1.json'
import format2 from '../../fixtures/storage-v2.json'
import { createDisk, createWorld, song, songs, titles } from '../../support/core'
import { indexAndRebuilt } from '../../support/core/history'
import { openLibrary } from '../../support/localLibrary'

let world
let app

async function open (device) {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 8) })
  world = createWorld({ disk: createDisk(device.values) })
  // The catalog leaves out the songs with reactions, so that their details can come only from the device.
  world.music.songs = songs(5, 60)
  for (const [path, data] of Object.entries(device.files)) await world.files.append(path, Buffer.from(data, 'base64'))
  app = await openLibrary(world)
}

afterEach(() => expect([...world.disk.values.keys()].filter(key => key.startsWith('damaged:'))).toEqual([]))

describe.each([[1, format1], [2, format2]])('a device in format %i', (_, device) => {
  beforeEach(() => open(device))

  it('opens with its likes, history and feed', async () => {
    const played = (await app.run(loadHistory())).map(play => play.songId)
    expect(await app.likes()).toEqual(['बारिश की रात', 'Déjà Vu'])
    expect(played).toEqual([1, 5, 4, 3, 2, 1].map(number => `song-${number}`))
    expect(titles(app.cards())).toEqual(['Song 5', 'Song 7', 'Song 8'])
  })

  it('resumes its list, and has its settings', async () => {
    expect(app.navigator.roots).toEqual(['Liked'])
    expect(app.state()).toMatchObject({
      player: { song: { title: 'Déjà Vu' }, progress: { positionMs: 12_000 } },
      queue: { isShuffled: true, entries: [{ key: 1, song: { id: 'song-1' } }, { key: 0, song: { id: 'song-2' } }] },
      preferences: { feedId: 'chart-global', repeat: 'all' },
      hiddenArtists: ['Artist 6'],
      ads: { counts: { swipesSinceAd: 4 } },
    })
    const order = await app.run((_, __, { storage }) => storage.read(records.playlistOrder.at('road-trip')))
    expect(order).toEqual(['song-2', 'song-1'])
  })

  it('has its purchase, and plays its file', async () => {
    await app.play('Night Tram')
    expect([selectOwns(app.state(), 'offline_library'), app.heard()]).toEqual([true, 'Night Tram'])
  })

  it('still knows its recordings by id, ISRC and name', async () => {
    world.music.feeds['genre-pop'] = [
      song(4, { title: 'Renamed' }),
      song(101, { isrc: 'AUABC2600001' }),
      song(102, { title: '아침 노래', artist: 'ARTIST 3' }),
      song(103),
    ]
    await app.run(chooseFeed('genre-pop'))
    expect(titles(app.cards())).toEqual(['Song 103'])
  })

  it('has the indexes that its reactions give today', async () => {
    const [index, rebuilt] = await indexAndRebuilt(world.disk)
    expect(index).toEqual(rebuilt)
  })
})

it('opens the mix and the time of the last backup of a device in format 2', async () => {
  await open(format2)

  const mixes = selectGroups(app.state(), 'mix')
  expect(mixes.at(-1)).toMatchObject({ name: 'Late', tracks: [{ displayName: 'Night Tram' }] })
  expect(await app.run(readBackupStatus())).toEqual({ madeAt: '2027-01-08T00:00:00.000Z', newerLikes: 0 })
})
