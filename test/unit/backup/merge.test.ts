import { hideArtists } from '@/core/reactions/hiddenArtists'
import { loadHistory } from '@/core/history'
import { backupText, likesOf, minute, play, reaction } from '../../support/backups'
import { createWorld, settle, song, songs } from '../../support/core'
import { restore, saveBackup } from '../../support/core/transfer'

const launch = world => world.launch({ onboarding: false })

beforeEach(() => { jest.useFakeTimers() })

describe('a restore', () => {
  it('lets a like win over a skip, whichever is later, and orders the likes by time', async () => {
    const app = await launch(createWorld())
    const like = (number, at) => reaction('like', song(number), minute(at), at)
    const skip = (number, at) => reaction('skip', song(number), minute(at))
    await restore(app, backupText({ reactions: [like(1, 10), like(2, 20), skip(3, 45), like(4, 50)] }))

    const arriving = [skip(1, 5), skip(2, 25), like(3, 40), like(5, 1), skip(6, 60), skip(7, 70), like(7, 15)]

    expect(await restore(app, backupText({ reactions: arriving }))).toBe('Added 3 likes and 1 skip')
    expect(await app.likes()).toEqual([4, 3, 2, 7, 1, 5].map(number => `Song ${number}`))
    expect(app.state().reactions.totals).toEqual({ likes: 6, skips: 1 })
  })

  it('keeps every like of a backup that meets swipes made on the new phone', async () => {
    const app = await createWorld().launch()
    for (const kind of ['skip', 'like', 'skip', 'like', 'like', 'skip']) await app.swipe(kind)
    const liked = [...songs(1, 3), ...songs(6, 61)]

    expect(await restore(app, backupText({ reactions: likesOf(liked) }))).toBe('Added 58 likes')
    expect(await app.likes()).toHaveLength(61)
  })

  it.each([
    ['ISRC', { isrc: 'AUXX02700001' }, { isrc: 'AUXX02700001' }],
    ['name', { title: 'Tum', artist: 'Ira, Dev' }, { title: 'Tum (From "Baarish")', artist: 'Dev & Ira' }],
  ])('knows a recording under another id by its %s', async (_, original, reissue) => {
    const world = createWorld()
    world.music.songs[0] = song(1, original)
    const app = await world.launch()
    const restoreAs = kind => restore(app, backupText({ reactions: [reaction(kind, song(900, reissue))] }))
    await app.swipe('skip')

    expect(await restoreAs('skip')).toBe('This backup had nothing new to add')
    expect(await restoreAs('like')).toBe('Added 1 like')
    expect(await restore(app, backupText({ reactions: likesOf([song(1, original)]) }))).toMatch(/nothing new/)
    expect([(await app.likes()).length, app.state().reactions.totals]).toEqual([1, { likes: 1, skips: 0 }])
  })

  it('keeps both likes that an earlier release gave one recording, and a repeated line once', async () => {
    const app = await launch(createWorld())
    const single = { ...song(101), id: 'single', title: 'Song 101 - Single Version' }
    const reactions = likesOf([song(101), song(101), single])

    expect(await restore(app, backupText({ reactions }))).toBe('Added 2 likes')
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
  const OWN = backupText({
    reactions: [
      reaction('like', song(1001), minute(10), 0),
      reaction('like', song(1002), minute(900), 1),
      reaction('skip', song(7)),
    ],
  })
  const ARRIVING = backupText({
    hiddenArtists: ['NOVA9'],
    history: [play(song(1), minute(1))],
    playlistOrders: [{ playlistId: 'p1', songIds: ['b', 'a'] }],
    reactions: [...likesOf(songs(1, 50)), ...songs(451, 460).map(skipped => reaction('skip', skipped))],
  })

  async function prepare () {
    const world = createWorld()
    const app = await launch(world)
    await restore(app, OWN)
    return { world, app }
  }

  async function contents (app) {
    const liked = await app.likes()
    const { createdAt, reactions, ...rest } = JSON.parse(await saveBackup(app))
    return { ...rest, liked, reactions: reactions.map(({ kind, songId, at }) => `${songId} ${kind} ${at}`).sort() }
  }

  async function uninterrupted () {
    const { world, app } = await prepare()
    world.disk.calls = []
    await restore(app, ARRIVING)
    const writes = world.disk.calls.filter(({ method }) => !method.startsWith('get')).length
    return { writes, whole: await contents(app) }
  }

  it('by a kill after any write is finished by the next launch', async () => {
    const { writes, whole } = await uninterrupted()
    expect(writes).toBeGreaterThan(5)

    for (let finished = 1; finished < writes; finished++) {
      const { world, app: killed } = await prepare()
      world.disk.writesUntilKill = finished
      restore(killed, ARRIVING)
      await settle()

      expect(await contents(await launch(world))).toEqual(whole)
      expect(world.files.contents.size).toBe(0)
    }
  })

  it('by a kill at every launch is given up, and says so', async () => {
    const { world, app: first } = await prepare()
    world.files.open = () => new Promise(() => {})
    restore(first, ARRIVING)
    await settle()
    for (let launches = 0; launches < 4; launches++) expect((await launch(world)).notices).toEqual([])

    expect((await launch(world)).notices).toEqual([expect.stringContaining("The restore didn't finish")])
    expect([(await launch(world)).notices, world.files.contents.size]).toEqual([[], 0])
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
