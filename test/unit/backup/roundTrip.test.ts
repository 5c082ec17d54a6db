import { readFileSync } from 'node:fs'
import { isDeepStrictEqual } from 'node:util'
import { backUp, readBackupStatus } from '@/core/backup/backUp'
import { MAX_BACKUP_BYTES } from '@/core/backup/format'
import { restoreBackup } from '@/core/backup/restore'
import { showScreen } from '@/core/boot'
import { hideArtist } from '@/core/reactions/hiddenArtists'
import { loadHistory, recordPlay } from '@/core/history'
import { selectTransfer } from '@/store/transfer/selectors'
import { backupText, likesOf, minute, reaction } from '../../support/backups'
import { createWorld, settle, song, songs, titles } from '../../support/core'
import { restore, saveBackup } from '../../support/core/transfer'

const FIRST_FORMAT = readFileSync('test/fixtures/backup-v1.json', 'utf8')

let world

beforeEach(() => {
  jest.useFakeTimers()
  world = createWorld()
})

describe('a backup', () => {
  it('carries likes, skips, history, hidden artists and playlist orders to a new phone', async () => {
    world.disk.values.set('playlistOrder:p1', '["b","a"]')
    const old = await world.launch()
    await old.swipe('like', 2)
    await old.swipe('skip')
    await old.run(hideArtist(song(5)))
    const file = await saveBackup(old)
    expect(old.notices.at(-1)).toBe('Backed up 2 likes, 1 skip, 4 plays, 1 hidden artist and 1 playlist order')
    const name = expect.stringMatching(/^riffdeck-backup-\d{4}-\d\d-\d\d\.json$/)
    expect(old.dialogs.saved).toMatchObject([{ name, mimeType: 'application/json' }])

    jest.setSystemTime(Date.now() + 60_000)
    const newPhone = createWorld()
    const first = await newPhone.launch()
    expect(await restore(first, file)).toBe('Added 2 likes, 1 skip, 4 plays, 1 hidden artist and 1 playlist order')
    expect(titles(first.cards())).toEqual(['Song 4', 'Song 6', 'Song 7'])

    const app = await newPhone.launch()
    expect(await app.likes()).toEqual(['Song 2', 'Song 1'])
    expect(titles(app.cards())).toEqual(['Song 4', 'Song 6', 'Song 7'])
    const played = (await app.run(loadHistory())).map(play => play.songId)
    expect(played.slice(-4)).toEqual(['song-4', 'song-3', 'song-2', 'song-1'])
    expect(newPhone.disk.values.get('playlistOrder:p1')).toBe('["b","a"]')
    expect([...world.files.contents.keys(), ...newPhone.files.contents.keys(), ...first.dialogs.unreleased]).toEqual([])
  })

  it('of the first format is restored with nothing lost', async () => {
    const app = await world.launch({ onboarding: false })

    expect(await restore(app, FIRST_FORMAT))
      .toBe('Added 3 likes, 1 skip, 2 plays, 2 hidden artists and 1 playlist order')
    expect(await app.likes()).toEqual(['बारिश की रात', '밤하늘 🌙', 'Saltwater Static'])
    const original = JSON.parse(FIRST_FORMAT)
    const reactions = expect.arrayContaining(original.reactions)
    expect(JSON.parse(await saveBackup(app))).toMatchObject({ ...original, createdAt: expect.any(String), reactions })
  })

  it('with mixes and all of a song\'s details is restored with nothing lost', async () => {
    const text = readFileSync('test/fixtures/backup-v1-mixes.json', 'utf8')
    world.music.songs = []
    const app = await world.launch({ onboarding: false })

    expect(await restore(app, text)).toMatch(/^Added 2 likes, 4 skips, .* and 1 mix$/)
    expect(JSON.parse(await saveBackup(app))).toEqual({ ...JSON.parse(text), createdAt: expect.any(String) })
  })

  it('of 100,000 reactions comes in and goes out whole', async () => {
    const fields = { album: 'बारिश की रात 🌧' }
    world.music.songs = songs(1, 100, fields)
    const skips = songs(25_001, 100_000, fields).map(skipped => reaction('skip', skipped))
    const reactions = [...likesOf(songs(1, 25_000, fields)), ...skips]
    const app = await world.launch({ onboarding: false })

    expect(await restore(app, backupText({ reactions }))).toBe('Added 25,000 likes and 75,000 skips')

    const saved = new Map(JSON.parse(await saveBackup(app)).reactions.map(entry => [entry.songId, entry]))
    expect(saved.size).toBe(100_000)
    // A diff of the whole list would take minutes.
    expect(reactions.find(entry => !isDeepStrictEqual(saved.get(entry.songId), entry))).toBeUndefined()
  })

  it('neither holds nor grants a purchase, and leaves out plays of imported files', async () => {
    const entitlements = { offlineLibrary: true, removeAds: true, lastVerifiedAt: minute(0) }
    world.disk.values.set('entitlements', JSON.stringify(entitlements))
    const buyer = await world.launch()
    await buyer.run(recordPlay(song(0, { id: 'local:1', source: 'local' }), 'offline'))
    expect(await saveBackup(buyer)).not.toMatch(/offlineLibrary|removeAds|local:/)

    const other = createWorld()
    const app = await other.launch()
    expect(await restore(app, backupText({ entitlements }))).toBe('This backup had nothing new to add')
    expect(app.state().purchases.entitlements).toBeUndefined()
    expect(other.disk.values.has('entitlements')).toBe(false)
  })

  it('is not offered if it would be too large to restore', async () => {
    const app = await world.launch()
    world.files.open = async () => ({ size: MAX_BACKUP_BYTES + 1 })

    await app.run(backUp())

    expect(app.notices).toEqual([expect.stringContaining('over 256 MB')])
    expect(app.dialogs.saved).toEqual([])
  })
})

it('knows when the last backup was saved, and how many likes are newer', async () => {
  const app = await world.launch()
  await restore(app, backupText({ reactions: likesOf(songs(1001, 1600)) }))
  app.dialogs.cancelsSave = true
  await app.run(backUp())
  expect(await app.run(readBackupStatus())).toEqual({ madeAt: undefined, newerLikes: 600 })

  app.dialogs.cancelsSave = false
  const { createdAt } = JSON.parse(await saveBackup(app))
  await jest.advanceTimersByTimeAsync(1000)
  await app.swipe('like', 2)
  await app.swipe('skip')
  expect(await (await world.launch()).run(readBackupStatus())).toEqual({ madeAt: createdAt, newerLikes: 2 })
})

describe('a transfer', () => {
  it('says nothing when its dialog is cancelled', async () => {
    const app = await world.launch()
    app.dialogs.cancelsSave = true

    await app.run(backUp())
    await app.run(restoreBackup())

    expect(app.notices).toEqual([])
    expect(selectTransfer(app.state())).toBeUndefined()
    expect(world.files.contents.size).toBe(0)
  })

  it.each([
    ['the disk is full', () => { world.files.capacity = 10 }, /enough space/],
    ['storage is unreadable', () => { world.disk.failsReads = true }, /Couldn't save the backup/],
    ['the dialog fails', app => { app.dialogs.save = () => Promise.reject(new Error('busy')) }, /Couldn't save/],
  ])('says why, and leaves no file, when %s', async (_, breakIt, message) => {
    const app = await world.launch()
    breakIt(app)

    await app.run(backUp())

    expect(app.notices).toEqual([expect.stringMatching(message)])
    expect(world.files.contents.size).toBe(0)
  })

  it('keeps a second one out, and after a kill its file goes at the next launch', async () => {
    const app = await world.launch()
    app.dialogs.save = () => new Promise(() => {})
    app.dispatch(backUp())
    await settle()

    await app.run(restoreBackup())
    expect(app.dialogs.timesOpened).toBe(0)
    expect(world.files.contents.size).toBe(1)

    await world.launch()
    expect(world.files.contents.size).toBe(0)
  })

  it('leaves its outcome on Settings in place of a toast, until another screen shows', async () => {
    const app = await world.launch()
    await app.run(showScreen('Settings'))

    await app.run(backUp())
    expect(app.notices).toEqual([])
    expect(selectTransfer(app.state())).toEqual({ kind: 'backUp', status: 'done', message: 'Backed up 1 play' })

    await app.run(showScreen('Discover'))
    expect(selectTransfer(app.state())).toBeUndefined()
  })
})
