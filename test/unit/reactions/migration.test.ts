import { chooseFeed } from '@/core/deck/feeds'
import { clearSkips } from '@/core/reactions/bulk'
import { like, readReactionKinds, unlike } from '@/core/reactions/react'
import { undoRemoval } from '@/core/reactions/undoRemoval'
import FORMAT_1 from '../../fixtures/storage-v1-swipes.json'
import { backupText, likesOf } from '../../support/backups'
import { createDisk, createWorld, settle, song, songs, titles } from '../../support/core'
import { indexAndRebuilt, storedReactions } from '../../support/core/history'
import { restore, saveBackup } from '../../support/core/transfer'

// The first release wrote this device. Its listener liked the odd songs up to 72, and skipped the even ones.
const LIKED = titles(songs(1, 72).filter((_, index) => index % 2 === 0)).reverse()

const rowsOf = kind => Object.entries(FORMAT_1)
  .filter(([key]) => key.startsWith(`${kind}:`))
  .map(([, text]) => JSON.parse(text))

const SWIPED = [...rowsOf('like'), ...rowsOf('skip')].map(row => row.snapshot)
const CATALOG = songs(1, 200).map(listed => SWIPED.find(({ id }) => id === listed.id) ?? listed)

let world

const oldKeys = () => [...world.disk.values.keys()].filter(key => /^(like:|skip:|tallies:|likedPage:|ledger)/.test(key))

function openDevice (changes = {}) {
  world = createWorld({ disk: createDisk({ ...FORMAT_1, ...changes }) })
  world.music.songs = CATALOG
}

/** Stops the migration where it lists the old rows, and returns what lets it go on. */
function holdMigration () {
  let release
  world.disk.latency = async method => {
    if (method !== 'getAllKeys' || release) return
    await new Promise(resolve => { release = resolve })
  }
  return async () => {
    expect(oldKeys()).toContain('ledger')
    release()
    await settle()
  }
}

async function expectMigrated (app, likes, skips) {
  expect(await app.likes()).toEqual(likes)
  expect([storedReactions(world.disk, 'skip').length, oldKeys()]).toEqual([skips, []])
  const [index, rebuilt] = await indexAndRebuilt(world.disk)
  expect(index).toEqual(rebuilt)
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(rowsOf('like')[0].at) + 3_600_000 })
  openDevice()
})

it('moves every reaction with its time, feed and song, and leaves no old key', async () => {
  await expectMigrated(await world.launch(), LIKED, 36)

  for (const kind of ['like', 'skip']) {
    const moved = new Map(storedReactions(world.disk, kind).map(reaction => [reaction.songId, reaction]))
    for (const row of rowsOf(kind)) expect(moved.get(row.songId)).toMatchObject(row)
  }
  expect(world.disk.values.get('format')).toBe('2')
})

it('survives a kill at every write, also of a like made meanwhile', async () => {
  let wasLikeSaved = false
  for (let writes = 0, wasKilled = true; wasKilled; writes++) {
    openDevice()
    const countWrites = () => world.disk.calls.filter(({ method }) => !method.startsWith('get')).length
    const launching = world.launch()
    world.disk.writesUntilKill = writes
    const release = holdMigration()
    const first = await launching
    if (world.disk.writesUntilKill > 0) {
      await first.swipe('like')
      wasLikeSaved = storedReactions(world.disk, 'like').length > 0
      await release()
    }
    wasKilled = countWrites() === writes
    world.disk.latency = async () => {}

    const app = await world.launch()
    expect(app.cards()[0].title).toBe(wasLikeSaved ? 'Song 74' : 'Song 73')
    await expectMigrated(app, wasLikeSaved ? ['Song 73', ...LIKED] : LIKED, 36)
  }
  expect(wasLikeSaved).toBe(true)
})

it('gets to its end though every launch is killed after a few writes', async () => {
  let launches = 0
  for (; oldKeys().length > 0 && launches < 50; launches++) {
    const launching = world.launch()
    world.disk.writesUntilKill = 6
    await launching
  }

  expect(launches).toBeGreaterThan(2)
  expect(oldKeys()).toEqual([])
  await expectMigrated(await world.launch(), LIKED, 36)
})

describe('while the migration runs', () => {
  let app, finish

  beforeEach(async () => {
    finish = holdMigration()
    app = await world.launch()
  })

  it('the deck plays, and no reacted song comes back under its id, its ISRC or its name', async () => {
    expect(app.heard()).toBe('Song 73')
    const reissues = [1, 2].flatMap(number => [
      song(300 + number, { isrc: `AUXX0270000${number}` }),
      song(400 + number, { title: `Song ${number + 10} (2011 Remaster)`, artist: `ARTIST ${number + 10}` }),
    ])
    world.music.feeds['genre-pop'] = [...reissues, ...songs(1, 80)]
    await app.swipe('skip')
    await app.run(chooseFeed('genre-pop'))
    expect(titles(app.cards())).toEqual(['Song 74', 'Song 75', 'Song 76'])

    await finish()
    expect([app.heard(), app.notices]).toEqual(['Song 74', []])
    await expectMigrated(app, LIKED, 37)
  })

  it("the feeds go by format 1's rule for recordings, and by today's once it ends", async () => {
    const namesake = song(301, { title: 'Song 2 Ft. Under', artist: 'Artist 2' })
    const reissue = song(302, { title: 'Song 4 (From "Baarish")', artist: 'Artist 4' })
    world.music.feeds['genre-pop'] = [namesake, reissue]
    await app.run(chooseFeed('genre-pop'))

    await finish()
    expect(app.cards()).toEqual([namesake])
  })

  it('Liked and hearts work, and what is done to them lasts', async () => {
    const reissue = song(303, { isrc: 'AUXX02700003' })
    expect(await app.likes()).toEqual(LIKED)
    expect(await app.run(readReactionKinds([reissue, song(2), song(99)]))).toEqual(['like', 'skip', undefined])

    await app.run(unlike(song(35)))
    await app.run(undoRemoval())
    await app.run(unlike(reissue))
    await app.run(like(song(2)))
    const liked = ['Song 2', ...LIKED.filter(title => title !== 'Song 3')]
    expect(await app.likes()).toEqual(liked)
    expect(await app.run(readReactionKinds([reissue, song(2)]))).toEqual([undefined, 'like'])

    await finish()
    await expectMigrated(app, liked, 35)
  })

  it('Clear skips takes effect at once, and lasts', async () => {
    await app.run(clearSkips())
    expect(titles(app.cards())).toContain('Song 2')

    await finish()
    await expectMigrated(app, LIKED, 0)
  })

  it('a restore adds to what was there', async () => {
    const restored = restore(app, backupText({ reactions: likesOf([song(2), song(1)]) }))
    await settle()
    await finish()

    expect(await restored).toBe('Added 1 like')
    await expectMigrated(app, [...LIKED, 'Song 2'], 35)
  })
})

it('leaves the app whole on a full disk, with a backup too, and runs at a later launch', async () => {
  world.disk.isFull = true
  const app = await world.launch()
  expect([app.heard(), await app.likes()]).toEqual(['Song 73', LIKED])
  expect(JSON.parse(await saveBackup(app)).reactions).toHaveLength(72)

  world.disk.isFull = false
  await expectMigrated(await world.launch(), LIKED, 36)
})

describe('a device that format 1 left', () => {
  const unfinished = work => JSON.stringify({ likes: 0, skips: 0, firstOrder: 0, nextOrder: 0, unfinished: work })
  const damaged = prefix =>
    Object.fromEntries(Object.keys(FORMAT_1).filter(key => key.startsWith(prefix)).map(key => [key, '{"cut']))

  it.each([
    ['in the middle of a restore', { ledger: unfinished('reindex'), 'likedPage:1': '' }, 36],
    ['in the middle of Clear skips', { ledger: unfinished('clearSkips'), 'skip:song-2': '' }, 0],
    ['with a damaged like', damaged('like:song-35'), 36],
    ['with damaged pages', damaged('likedPage:'), 36],
    ['with damaged tallies', damaged('tallies:'), 36],
    ['with damaged totals', damaged('ledger'), 36],
  ])('%s opens whole', async (_, changes, skips) => {
    openDevice(changes)
    const app = await world.launch()

    expect(LIKED).not.toContain(app.player.loads[0].title)
    await expectMigrated(app, LIKED, skips)
  })
})
