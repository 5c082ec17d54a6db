import { readSettings } from '../../server/settings'
import { runSql } from '../support/database'
import { runScript, startServerProcess } from '../support/serverProcess'
import { idsOf, setUpCatalog } from './support/catalog'
import { until } from './support/until'

const catalog = setUpCatalog()

describe('npm run catalog', () => {
  const run = (...args) => runScript('server/cli.ts', args, { ...catalog.env, INIT_CWD: catalog.folder }).ended

  test("imports a path relative to the caller's folder, shows progress, and ends with its counts", async () => {
    await catalog.write('top.csv', ['id,title,artist,chart_rank,mood', 'b,Second,Kai,2,', 'a,First,Kai,1,', 'a,First,Kai,3,'])
    const { code, stdout, stderr } = await run('import', 'top.csv', '--chart', 'AU')
    expect([code, stderr]).toEqual([0, expect.stringContaining('Read 3 rows')])
    expect(stdout.trim().split('\n')).toEqual([
      'Ignored unknown columns: mood',
      'The chart au now has 2 songs.',
      'Imported 2 songs from 3 rows: 2 new, 0 already there. The catalog has 2 songs.',
    ])
    expect(idsOf(await catalog.feed('chart', 'au'))).toEqual(['a', 'b'])
  })

  test.each([
    [['import', 'bad.csv'], 'line 2: artist is missing\nNothing was imported.'],
    [['import', 'none.csv'], 'There is no file or folder at'],
    [['import', '.'], 'There are no songs to import.'],
    [['import', '.', '--chart', 'au'], 'are for a CSV file'],
    [['import', 'bad.csv', '--dates', 'ymd'], '--dates takes dmy or mdy\n\nUsage:'],
  ])('%j fails with its cause', async (args, cause) => {
    await catalog.write('bad.csv', ['title,artist', 'Harbour,'])
    expect(await run(...args)).toMatchObject({ code: 1, stderr: expect.stringContaining(cause) })
  })
})

describe('npm run server', () => {
  let server
  afterEach(() => server?.stop())

  test('names every wrong setting, and shows no value', async () => {
    const { code, stderr } = await runScript('server/main.ts', [], { DATABASE_URL: 'mysql://me:secret@localhost', PORT: '70000', TRUST_PROXY: 'true' }).ended
    expect(code).toBe(1)
    expect(stderr).toMatch(/^DATABASE_URL must be PostgreSQL's address.*\nPORT must be a whole number from 0 to 65535.\nTRUST_PROXY must list addresses/)
    expect(stderr).not.toContain('secret')
  })

  test('listens only on loopback unless told otherwise', () => {
    expect(readSettings({ ...catalog.env, HOST: '' })).toMatchObject({ host: '127.0.0.1', trustedProxies: ['loopback'] })
  })

  test("logs no listener's address, search term or song, even when a request fails", async () => {
    server = await startServerProcess({ ...catalog.env, LOG_LEVEL: 'debug' })
    const status = async path => (await fetch(server.url + path, { headers: { 'x-forwarded-for': '192.0.2.77', 'user-agent': 'lullaby' } })).status
    const search = '/v1/search?storefront=AU&term=lullaby'
    const paths = [search, '/v1/songs?storefront=AU&id=lullaby', '/v1/search?term=lullaby', '/lullaby', '/v1/media/lullaby', '/v1/media/%zzlullaby']
    expect(await Promise.all(paths.map(status))).toEqual([200, 200, 400, 404, 404, 400])

    await runSql(catalog.env.DATABASE_URL, 'alter table songs rename to away')
    expect(await status(search).finally(() => runSql(catalog.env.DATABASE_URL, 'alter table away rename to songs'))).toBe(500)

    const { stdout, stderr } = await server.stop()
    expect(stdout).toContain('"route":"/v1/search","status":500')
    expect(stdout.replace(server.url, '') + stderr).not.toMatch(/lullaby|192\.0\.2|127\.0\.0/)
  })

  test('finishes a download that is under way before it stops', async () => {
    // Larger than the sockets' buffers, so that it can't have been sent before it is read.
    const clip = Buffer.alloc(32 * 1024 * 1024)
    const name = `${'a'.repeat(64)}.mp3`
    await catalog.write(`../media/${name}`, clip)
    server = await startServerProcess(catalog.env)

    const download = await fetch(`${server.url}/v1/media/${name}`)
    const stopped = server.stop()
    await until(() => expect(server.output.stdout).toContain('Stopping'))
    expect((await download.arrayBuffer()).byteLength).toBe(clip.length)
    expect(await stopped).toMatchObject({ code: 0 })
  })
})
