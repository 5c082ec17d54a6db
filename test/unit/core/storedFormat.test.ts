import { records } from '@/config/records'
import { chooseFeed } from '@/core/deck/feeds'
import { loadHistory } from '@/core/history'
import { selectOwns } from '@/store/purchases/selectors'
import format1 from '../../fixtures/storage-v1.json'
import { createDisk, createWorld, song, titles } from '../../support/core'
import { indexAndRebuilt } from '../../support/core/history'
import { openLibrary } from '../../support/localLibrary'

describe('a device in format 1', () => {
  let world
  let app

  beforeEach(async () => {
    jest.useFakeTimers({ now: Date.UTC(2027, 0, 8) })
    world = createWorld({ disk: createDisk(format1.values) })
    for (const [path, base64] of Object.entries(format1.files)) await world.files.append(path, Buffer.from(base64, 'base64'))
    app = await openLibrary(world)
  })

  afterEach(() => expect([...world.disk.values.keys()].filter(key => key.startsWith('damaged:'))).toEqual([]))

  it('opens with its likes, history and feed', async () => {
    expect(await app.likes()).toEqual(['बारिश की रात', 'Déjà Vu'])
    expect((await app.run(loadHistory())).map(play => play.songId)).toEqual([1, 5, 4, 3, 2, 1].map(number => `song-${number}`))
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
    expect(await app.run((_dispatch, _getState, { storage }) => storage.read(records.playlistOrder.at('road-trip')))).toEqual(['song-2', 'song-1'])
  })

  it('has its purchase, and plays its file', async () => {
    await app.play('Night Tram')
    expect([selectOwns(app.state(), 'offline_library'), app.heard()]).toEqual([true, 'Night Tram'])
  })

  it('still knows its recordings by id, ISRC and name', async () => {
    world.music.feeds['genre-pop'] = [song(4, { title: 'Renamed' }), song(101, { isrc: 'AUABC2600001' }), song(102, { title: '아침 노래', artist: 'ARTIST 3' }), song(103)]
    await app.run(chooseFeed('genre-pop'))
    expect(titles(app.cards())).toEqual(['Song 103'])

    const [index, rebuilt] = await indexAndRebuilt(world.disk)
    expect(index).toEqual(rebuilt)
  })
})
