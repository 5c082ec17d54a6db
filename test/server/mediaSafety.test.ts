import { hash } from 'node:crypto'
import { readdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { connect } from '../../server/database/connect'
import { folderSource } from '../../server/import/folderSource'
import { storedMediaSource } from '../../server/import/mediaUpgrade'
import { runSql } from '../support/database'
import { runScript } from '../support/serverProcess'
import { audioFile, download, listenTo, picture, sizeOfPicture, song, tone } from '../support/songs'
import { idsOf, row, setUpCatalog } from './support/catalog'
import { until } from './support/until'

const catalog = setUpCatalog()
const importFolder = (options = {}) => catalog.import(folderSource(catalog.folder), options)
const storedFiles = () => readdir(catalog.settings.mediaDir)
const sql = text => runSql(catalog.env.DATABASE_URL, text)
const startCommand = (args, env = {}) => runScript('server/cli.ts', args, { ...catalog.env, ...env })

describe('an import', () => {
  /** Runs a statement while the import commits, when its files have been written. */
  const atCommit = statement => sql(`
    create function at_commit () returns trigger language plpgsql as $$ begin ${statement}; return null; end $$;
    create constraint trigger at_commit after insert on songs initially deferred
    for each row execute function at_commit()
  `)

  /** Kills an import that is waiting for this lock. */
  async function killAt (lock) {
    const { pool } = connect(catalog.env.DATABASE_URL)
    const client = await pool.connect()
    await client.query(`begin; ${lock}`)
    const { child, ended } = startCommand(['import', catalog.folder])
    const waiting = "from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'"
    await until(async () => expect(await sql(`select ${waiting}`)).toHaveLength(1))
    child.kill('SIGKILL')
    await ended
    await sql(`select pg_terminate_backend(pid, 60000) ${waiting}`)
    client.release()
    await pool.end()
  }

  beforeEach(() => catalog.write('a.mp3', audioFile(tone(1), 'mp3', { cover: picture('64x64') })))
  afterEach(() => sql('drop function if exists at_commit cascade'))

  test('that is only tried leaves no media', async () => {
    expect(await importFolder({ isDryRun: true })).toMatchObject({ added: 1 })
    expect(await storedFiles()).toEqual([])
  })

  test('whose commit fails leaves no media', async () => {
    await atCommit("raise 'No room'")
    await expect(importFolder()).rejects.toThrow('No room')
    expect(await storedFiles()).toEqual([])
  })

  test('that is killed after making its previews leaves no media', async () => {
    await killAt('lock table songs in exclusive mode')
    expect(await storedFiles()).toEqual([])
  })

  test('that is killed during its commit is cleared up by the next change', async () => {
    await atCommit('perform pg_advisory_xact_lock(1)')
    await killAt('select pg_advisory_xact_lock(1)')
    expect(await storedFiles()).not.toEqual([])
    await catalog.load([row('other')])
    expect(await storedFiles()).toEqual([])
  })

  test('says in one line that it needs ffmpeg, but repeats an unchanged folder without it', async () => {
    const importWithoutFfmpeg = () => startCommand(['import', catalog.folder], { PATH: catalog.folder }).ended
    expect(await importWithoutFfmpeg()).toMatchObject({
      code: 1,
      stderr: 'Importing audio or covers needs ffmpeg, which is not on the PATH.\nNothing was imported.\n',
    })
    await importFolder()
    expect(await importWithoutFfmpeg()).toMatchObject({ code: 0 })
  })
})

describe("the first release's media", () => {
  async function storeAsItCame (bytes, extension) {
    const name = `${hash('sha256', bytes)}.${extension}`
    await writeFile(join(catalog.settings.mediaDir, name), bytes)
    return `v1/media/${name}`
  }

  test('becomes previews and scaled covers in one step, with no source files', async () => {
    const whole = await storeAsItCame(audioFile(song(1), 'm4a'), 'm4a')
    const clip = await storeAsItCame(audioFile(tone(5), 'wav'), 'wav')
    const artwork = await storeAsItCame(picture('1000x1000', 'png'), 'png')
    const stray = await storeAsItCame(audioFile(tone(2), 'mp3'), 'mp3')
    await catalog.load([row('a', { preview: whole, artwork }), row('b', { preview: clip, durationMs: 215_000 })])

    expect(await startCommand(['previews']).ended).toMatchObject({ code: 0 })
    const songs = await catalog.feed()
    expect(songs).toMatchObject([{ id: 'a', durationMs: expect.closeTo(80_000, -3) }, { id: 'b', durationMs: 215_000 }])
    expect(listenTo(await download(songs[0].previewUrl)).seconds).toBeCloseTo(30, 0)
    expect(sizeOfPicture(await download(songs[0].thumbnailUrl))).toBe('160x160')
    for (const address of [whole, clip, artwork, stray]) expect((await catalog.get(`/${address}`)).status).toBe(404)

    expect(await startCommand(['previews']).ended).toMatchObject({ code: 0 })
    expect(await catalog.feed()).toEqual(songs)
  })

  test("is left alone if the media folder isn't this catalog's", async () => {
    await storeAsItCame(audioFile(tone(2), 'mp3'), 'mp3')
    await catalog.load([row('a', { preview: `v1/media/${'0'.repeat(64)}.mp3` })])
    await expect(catalog.import(storedMediaSource())).rejects.toThrow('a (Song a): was not found')
    expect(await storedFiles()).toHaveLength(1)
  })

  test.each(['mp3', 'm4a', 'wav'])('is replaced under the same id when its %s file is imported again', async format => {
    const file = audioFile(tone(1), format)
    const preview = await storeAsItCame(file, format)
    // Phones keep this id with a like, so no later release may derive another.
    const id = hash('sha256', `["${preview}"]`).slice(0, 24)
    await catalog.load([row(id, { preview })])
    await catalog.write('misnamed.mp3', file)
    await importFolder()
    expect([idsOf(await catalog.feed()), (await catalog.get(`/${preview}`)).status]).toEqual([[id], 404])
  })
})
