import { hideArtists } from '@/core/hiddenArtists'
import { loadHistory } from '@/core/history'
import { backupText, likesOf, minute, play, reaction } from '../../support/backups'
import { createWorld, settle, song, songs } from '../../support/core'
import { restore, saveBackup } from '../../support/core/transfer'

const launch = world => world.launch({ onboarding: false })

beforeEach(() => { jest.useFakeTimers() })

describe('a restore', () => {
  it('keeps the later reaction to each song, and weaves the likes by time', async () => {
    const app = await launch(createWorld())
    const own = [reaction('like', song(1), minute(10), 0), reaction('like', song(2), minute(20), 1), reaction('skip', song(3), minute(30)), reaction('like', song(4), minute(50), 2)]
    await restore(app, backupText({ reactions: own }))

    const arriving = [reaction('skip', song(1), minute(5)), reaction('skip', song(2), minute(25)), reaction('like', song(3), minute(40), 1), reaction('like', song(5), minute(1), 0)]

    expect(await restore(app, backupText({ reactions: arriving }))).toBe('Added 2 likes and 1 skip')
    expect(await app.likes()).toEqual(['Song 4', 'Song 3', 'Song 1', 'Song 5'])
  })

  it('erases no play, hidden artist or playlist order', async () => {
    const world = createWorld()
    world.disk.values.set('playlistOrder:mine', '["a","b"]')
    const app = await launch(world)
    await app.run(hideArtists(['Odessa Vale']))
    await restore(app, backupText({ history: [play(song(0), minute(0))] }))

    const said = await restore(app, backupText({
      hiddenArtists: ['ODESSA VALE', 'NOVA9'],
      history: songs(1, 200).map((played, index) => play(played, minute(index + 1))),
      playlistOrders: [{ playlistId: 'mine', songIds: ['b', 'a'] }, { playlistId: 'other', songIds: ['c'] }],
    }))

    expect(said).toBe('Added 199 plays, 1 hidden artist and 1 playlist order')
    expect((await app.run(loadHistory())).at(-1).songId).toBe('song-0')
    expect(app.state().hiddenArtists).toEqual(['NOVA9', 'Odessa Vale'])
    expect(world.disk.values.get('playlistOrder:mine')).toBe('["a","b"]')
  })

  it('adds nothing to the phone that made the backup', async () => {
    const app = await createWorld().launch()
    await app.swipe('like', 3)

    expect(await restore(app, await saveBackup(app))).toBe('This backup had nothing new to add')
    expect(await app.likes()).toEqual(['Song 3', 'Song 2', 'Song 1'])
  })
})

describe('a restore that is cut short', () => {
  const OWN = backupText({ reactions: [reaction('like', song(1001), minute(100), 0), reaction('like', song(1002), minute(900), 1), reaction('skip', song(7))] })
  const ARRIVING = backupText({
    hiddenArtists: ['NOVA9'],
    history: [play(song(1), minute(1))],
    playlistOrders: [{ playlistId: 'p1', songIds: ['b', 'a'] }],
    reactions: [...likesOf(songs(1, 450)), ...songs(451, 460).map(skipped => reaction('skip', skipped))],
  })

  async function prepare () {
    const world = createWorld()
    const app = await launch(world)
    await restore(app, OWN)
    return { world, app }
  }

  /** Liked comes from the index and the backup from the rows, so this also checks that the two agree. */
  async function contents (app) {
    const liked = await app.likes()
    const { createdAt, reactions, ...rest } = JSON.parse(await saveBackup(app))
    expect(reactions.filter(({ kind }) => kind === 'like').map(({ snapshot }) => snapshot.title).sort()).toEqual([...liked].sort())
    return { ...rest, liked, reactions: reactions.map(({ kind, songId, at }) => `${songId} ${kind} ${at}`).sort() }
  }

  async function uninterrupted () {
    const { world, app } = await prepare()
    world.disk.calls = []
    await restore(app, ARRIVING)
    return { writes: world.disk.calls.filter(({ method }) => !method.startsWith('get')).length, whole: await contents(app) }
  }

  it('by a kill at any write loses nothing, and running it again finishes it', async () => {
    const { writes, whole } = await uninterrupted()
    expect(writes).toBeGreaterThan(5)

    for (let finished = 0; finished < writes; finished++) {
      const { world, app: killed } = await prepare()
      world.disk.writesUntilKill = finished
      restore(killed, ARRIVING)
      await settle()

      const app = await launch(world)
      const { liked } = await contents(app)
      expect(liked).toEqual(expect.arrayContaining(['Song 1001', 'Song 1002']))
      expect(liked).toEqual(whole.liked.filter(title => liked.includes(title)))
      expect(world.files.contents.size).toBe(0)

      await restore(app, ARRIVING)
      expect(await contents(app)).toEqual(whole)
    }
  })

  it('by full storage says so, and finishes once there is room', async () => {
    const { whole } = await uninterrupted()
    const { world, app } = await prepare()

    world.disk.isFull = true
    expect(await restore(app, ARRIVING)).toMatch(/Couldn't save all of the backup/)
    expect(await app.likes()).toEqual(['Song 1002', 'Song 1001'])

    world.disk.isFull = false
    await restore(app, ARRIVING)
    expect(await contents(await launch(world))).toEqual(whole)
  })
})
