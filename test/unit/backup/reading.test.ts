import { readFileSync } from 'node:fs'
import { MAX_BACKUP_BYTES } from '@/core/backup/format'
import { readBackup } from '@/core/backup/readBackup'
import { range } from '@/utils/lists'
import { backupText, likesOf, reaction } from '../../support/backups'
import { createWorld, song, songs } from '../../support/core'
import { restore } from '../../support/core/transfer'

const TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8')
const BACKUP = JSON.parse(TEXT)
const { app: _app, backupVersion: _version, createdAt: _createdAt, ...LISTS } = BACKUP
const OVERSIZED = { size: MAX_BACKUP_BYTES + 1 }

const edited = fields => JSON.stringify({ ...BACKUP, ...fields })
const endingWith = last => edited({ reactions: [...likesOf(songs(1, 999)), last] })
const manyNames = range(0, 6000).map(number => String(number).padEnd(200, 'x'))
const escaped = unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`
const inIndia = time => new Date(Date.parse(time) + 5.5 * 3_600_000).toISOString().replace('Z', '+05:30')

function sourceOf (content) {
  const bytes = new Uint8Array(Buffer.from(content))
  return { size: bytes.length, read: jest.fn(async (position, length) => bytes.subarray(position, position + length)) }
}

const read = source => readBackup(source, () => {})

beforeEach(() => { jest.useFakeTimers() })

describe('a backup that an editor saved', () => {
  it.each([
    ['with a byte order mark', `\uFEFF${TEXT}`],
    ['with Windows line ends', TEXT.replaceAll('\n', '\r\n')],
    ['between blank lines', `\n\n${TEXT}\n \n`],
    ['on one line', JSON.stringify(BACKUP)],
    ['indented with tabs', JSON.stringify(BACKUP, null, '\t')],
    ['with its fields reversed', JSON.stringify(Object.fromEntries(Object.entries(BACKUP).reverse()))],
    ['with escapes for all but ASCII', TEXT.replace(/[\u0080-\uffff]/g, escaped)],
    ['with +00:00 for Z', TEXT.replaceAll('.000Z', '+00:00')],
    ['with microseconds', TEXT.replaceAll('.000Z', '.000000+0000')],
    ['with a space in its times, and no seconds', TEXT.replace(/T(\d\d:\d\d):00\.000Z/g, ' $1z')],
    ["with India's times", TEXT.replace(/[\d-]+T[\d:.]+Z/g, inIndia)],
    ['with capitals in its fixed words', TEXT.replace(/"(like|preview|catalog)"/g, word => word.toUpperCase())],
    ['with its numbers as text', TEXT.replace(/": ?(\d+)/g, '":"$1"')],
  ])('%s reads the same', async (_, text) => {
    expect(await read(sourceOf(text))).toMatchObject({ backup: LISTS, leftOut: { counts: {} } })
  })
})

describe('the rest of a backup is restored, and the listener is told,', () => {
  const [play] = BACKUP.history
  const like = reaction('like', song(0))

  it.each([
    ['a time', endingWith({ ...like, at: 'yesterday' }), 999, '1 like or skip', 'reactions[999].at'],
    ['a song id', endingWith({ ...like, songId: 'song-1' }), 999, '1 like or skip', 'reactions[999]'],
    ['a source', endingWith(reaction('like', song(0, { source: 'local' }))), 999, '1 like or skip', 'reactions[999]'],
    ['a reaction', edited({ reactions: [null, like, 7, []] }), 1, '3 likes or skips', 'reactions[0]'],
    ['a play', edited({ history: [play, { ...play, mode: 'radio' }] }), 3, '1 play', 'history[1].mode'],
    ['the history', edited({ history: 'none' }), 3, '1 play', 'history[0]'],
    ['a hidden artist', edited({ hiddenArtists: ['NOVA9', ''] }), 3, '1 hidden artist', 'hiddenArtists[1]'],
    [
      'the length of a playlist order',
      edited({ playlistOrders: [{ playlistId: 'p1', songIds: manyNames }] }),
      3, '1 playlist order', 'playlistOrders[0]',
    ],
  ])('when %s is bad', async (_, text, likes, leftOut, place) => {
    const app = await createWorld().launch()

    expect(await restore(app, text)).toContain(`. Left out ${leftOut} that couldn't be read (see ${place} in the file)`)
    expect(await app.likes()).toHaveLength(likes)
  })
})

it('restores a backup that has nothing but its likes, and those without their feed and order', async () => {
  const app = await createWorld().launch()
  const reactions = likesOf(songs(1, 2)).map(({ feedId, order, ...like }) => like)

  expect(await restore(app, JSON.stringify({ app: 'Riffdeck', history: null, reactions }))).toBe('Added 2 likes')
  expect(await app.likes()).toEqual(['Song 2', 'Song 1'])
})

describe('a file is refused with its cause, and changes nothing,', () => {
  it.each([
    ['when empty', '', /is empty/],
    ['when it is a PDF', '%PDF-1.7', /isn't a Riffdeck backup/],
    ['when it is an export of Liked', '\uFEFFTrack name,Artist name\r\n', /isn't a Riffdeck backup/],
    ['when it is a list', `[${TEXT}]`, /isn't a Riffdeck backup/],
    ["when it is another app's", edited({ app: 'Other' }), /isn't a Riffdeck backup/],
    ['in UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le'), /UTF-8/],
    ['in Latin-1', Buffer.from(backupText({ hiddenArtists: ['Beyoncé Vale'] }), 'latin1'), /UTF-8/],
    ['when newer, whatever else has changed', edited({ backupVersion: 2, reactions: [{ stars: 5 }] }), /newer version/],
    ['when cut off', TEXT.slice(0, -20), /cut off/],
    ['when two are joined', TEXT + TEXT, /isn't valid JSON/],
    ['when it has no reactions', edited({ reactions: undefined }), /list of reactions is missing/],
    ['when its hidden artists could not be read back', edited({ hiddenArtists: manyNames }), /more artists/],
    ['when oversized', TEXT, /over 256 MB/, OVERSIZED],
    ['when oversized and of unreported size', TEXT, /over 256 MB/, { ...OVERSIZED, reported: { size: null } }],
  ])('%s', async (...[, content, cause, options]) => {
    const world = createWorld()
    const app = await world.launch()
    await app.swipe('like')
    await jest.advanceTimersByTimeAsync(3000)
    const before = new Map(world.disk.values)

    expect(await restore(app, content, options)).toMatch(cause)
    expect(world.disk.values).toEqual(before)
    expect([...world.files.contents.keys(), ...app.dialogs.unreleased]).toEqual([])
  })
})

describe('the reader', () => {
  it('knows a backup that is cut off at any byte after its mark', async () => {
    const bytes = Buffer.from(backupText({ reactions: likesOf([song(1, { title: '밤 "🌙"' })]) }))
    for (const length of range(bytes.indexOf(','), bytes.length)) {
      await expect(read(sourceOf(bytes.subarray(0, length)))).rejects.toThrow(/cut off/)
    }
  })

  it.each([
    ['wrong', { app: undefined }],
    ['newer', { backupVersion: 2 }],
  ])('gives up on a large %s file after one piece', async (_, fields) => {
    const source = sourceOf(backupText({ ...fields, reactions: likesOf(songs(1, 5000)) }))

    await expect(read(source)).rejects.toThrow(/Nothing was changed/)
    expect(source.read).toHaveBeenCalledTimes(1)
  })

  it('never sees a file that is known to be oversized, since it is not even copied', async () => {
    const world = createWorld()
    const app = await world.launch()
    world.files.beforeWrite = jest.fn()

    await restore(app, TEXT, OVERSIZED)

    expect(world.files.beforeWrite).not.toHaveBeenCalled()
  })
})
