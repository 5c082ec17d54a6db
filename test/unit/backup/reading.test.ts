import { readFileSync } from 'node:fs'
import { MAX_BACKUP_BYTES } from '@/core/backup/format'
import { readBackup } from '@/core/backup/readBackup'
import { range } from '@/utils/lists'
import { backupText, likesOf, reaction } from '../../support/backups'
import { createWorld, song, songs } from '../../support/core'
import { restore } from '../../support/core/transfer'

const TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8')
const BACKUP = JSON.parse(TEXT)

const edited = fields => JSON.stringify({ ...BACKUP, ...fields })
const endingWith = last => edited({ reactions: [...likesOf(songs(1, 999)), last] })
const manyNames = range(0, 6000).map(number => String(number).padEnd(200, 'x'))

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
    ['with escapes for all but ASCII', TEXT.replace(/[\u0080-\uffff]/g, unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`)],
  ])('%s reads the same', async (_, text) => {
    expect(await read(sourceOf(text))).toEqual(BACKUP)
  })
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
    ['when a part is missing', edited({ reactions: undefined }), /damaged at reactions,/],
    ['when only its last reaction is bad', endingWith(reaction('like', song(0), 'yesterday')), /damaged at reactions\[999\]\.at/],
    ['when a reaction names another song', endingWith({ ...reaction('like', song(0)), songId: 'song-1' }), /damaged at reactions\[999\]/],
    ['when a reaction names an imported file', endingWith(reaction('like', song(0, { source: 'local' }))), /damaged at reactions\[999\]/],
    ['when its hidden artists could not be read back', edited({ hiddenArtists: manyNames }), /more artists/],
    ['when a playlist order could not be read back', edited({ playlistOrders: [{ playlistId: 'p1', songIds: manyNames }] }), /damaged at playlistOrders\[0\]/],
    ['when oversized', TEXT, /over 256 MB/, { size: MAX_BACKUP_BYTES + 1 }],
    ['when oversized and of unreported size', TEXT, /over 256 MB/, { size: MAX_BACKUP_BYTES + 1, reported: { size: null } }],
  ].map(([name, content, cause, options]) => ({ name, content, cause, options })))('$name', async ({ content, cause, options }) => {
    const world = createWorld()
    const app = await world.launch()
    await app.swipe('like')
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

    await restore(app, TEXT, { size: MAX_BACKUP_BYTES + 1 })

    expect(world.files.beforeWrite).not.toHaveBeenCalled()
  })
})
