import { readFile } from 'node:fs/promises'
import { readSettings } from '../../server/settings'
import { runSql } from '../support/database'
import { runScript, startServerProcess } from '../support/serverProcess'
import { idsOf, row, setUpCatalog } from './support/catalog'
import { until } from './support/until'

const catalog = setUpCatalog()

describe('npm run catalog', () => {
  const run = (...args) => runScript('server/cli.ts', args, { ...catalog.env, INIT_CWD: catalog.folder }).ended

  test("imports a path relative to the caller's folder, shows progress, and ends with its counts", async () => {
    await catalog.write('top.csv', ['id,title,artist,chart_rank,mood', 'b,Two,Kai,2,', 'a,One,Kai,1,', 'a,One,Kai,3,'])
    const { code, stdout, stderr } = await run('import', 'top.csv', '--chart', 'AU')
    expect([code, stderr]).toEqual([0, expect.stringContaining('Read 3 rows')])
    expect(stdout.trim().split('\n')).toEqual([
      'Ignored unknown columns: mood',
      'The chart au now has 2 songs.',
      'Imported 2 songs from 3 rows: 2 new, 0 already there, 0 changed.',
      'The catalog now has 2 songs.',
    ])
    expect(idsOf(await catalog.feed('chart', 'au'))).toEqual(['a', 'b'])
  })

  test('removes, finds and reports, with the songs that listeners cannot see', async () => {
    await catalog.load([
      row('a', { title: 'Tide', album: 'Tides', genres: ['Folk'], preview: 'p', artwork: 'a' }),
      row('b', { title: 'Tide Later', releaseDate: '2999', genres: ['Folk'] }),
      row('c', { title: 'Tide Out' }),
      row('d', { title: 'Other', preview: 'p' }),
    ])
    expect((await run('remove', 'c')).stdout).toBe('Removed c: Tide Out by Mira Vale\nThe catalog now has 3 songs.\n')

    const [found, lacking, report] =
      await Promise.all([run('find', 'mira', 'tide'), run('find', '--missing', 'genre'), run('report')])
    expect(found.stdout.trim().split('\n')).toEqual([
      'a\tTide\tMira Vale\tTides',
      'b\tTide Later\tMira Vale\t\tdue 2999',
      'c\tTide Out\tMira Vale\t\tremoved',
    ])
    expect(lacking.stdout).toBe('d\tOther\tMira Vale\n')
    expect(report.stdout.trim().split(/\n\s*/)).toEqual([
      'Songs', '3  in the catalog', '1  not released yet', '1  with no preview', '2  with no cover', '1  with no genre',
      '1  removed', 'Feeds', '2  All New (fresh/all)', '1  Folk (genre/folk)',
    ])
  })

  test('exports a file that is safe in a spreadsheet, and that imports back unchanged here or elsewhere', async () => {
    await catalog.load([
      row('-1', {
        title: '=SUM("A", 1)',
        artist: 'Tyler, The Creator & मीरा',
        artists: ['Tyler, The Creator', 'मीरा'],
        album: "'@Home",
        genres: ['Folk, World & Country'],
        tags: ['australian', 'calm'],
        releaseDate: '2024-03',
        durationMs: 215001,
        isrc: 'AUABC2400001',
        storefronts: ['AU', 'NZ'],
        picks: ['AU'],
        similarArtists: ['A;B', 'Kai'],
        popularity: 0,
        link: 'https://music.example/a?b=1&c=2',
        preview: 'https://media.example/a.mp3',
        previewStartMs: 61500,
        artwork: 'https://media.example/a.jpg',
        thumbnail: 'https://media.example/small.jpg',
        ranks: { au: 7, global: 1 },
      }),
      row('bare', { ranks: { au: 2 } }),
      row('future', { releaseDate: '2999' }),
    ])
    const stored = () => runSql(catalog.env.DATABASE_URL, 'select * from songs order by key')
    const before = await stored()

    const path = await catalog.write('export.csv', '')
    expect(await run('export', 'export.csv')).toEqual({ code: 0, stdout: '', stderr: '' })
    const text = await readFile(path, 'utf8')
    expect(text).toContain('"\'=SUM(')

    expect(await catalog.importCsv(text)).toMatchObject({ added: 0, updated: 0, notes: [] })
    await catalog.empty()
    await catalog.importCsv(text)
    expect(await stored()).toEqual(before)
  })

  test.each([
    [['remove', 'x'], 'No song has the id "x".\nNothing was removed.'],
    [['remove', 'x', '--dry-run'], 'remove has no option --dry-run\n\nUsage:'],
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
    const env = { DATABASE_URL: 'mysql://me:secret@localhost', PORT: '70000', TRUST_PROXY: 'true' }
    const { code, stderr } = await runScript('server/main.ts', [], env).ended
    expect(code).toBe(1)
    expect(stderr).toMatch(/^DATABASE_URL must be .*\nPORT must be a whole number from 0 to 65535.\nTRUST_PROXY must/)
    expect(stderr).not.toContain('secret')
  })

  test('listens only on loopback unless told otherwise', () => {
    expect(readSettings({ ...catalog.env, HOST: '' }))
      .toMatchObject({ host: '127.0.0.1', trustedProxies: ['loopback'] })
  })

  test("logs no listener's address, search term or song, even when a request fails", async () => {
    server = await startServerProcess({ ...catalog.env, LOG_LEVEL: 'debug' })
    const headers = { 'x-forwarded-for': '192.0.2.77', 'user-agent': 'lullaby' }
    const status = async path => (await fetch(server.url + path, { headers })).status
    const search = '/v1/search?storefront=AU&term=lullaby'
    const paths = [
      search, '/v1/songs?storefront=AU&id=lullaby', '/v1/artist?storefront=AU&name=lullaby',
      '/v1/search?term=lullaby', '/lullaby', '/v1/media/lullaby', '/v1/media/%zzlullaby',
    ]
    expect(await Promise.all(paths.map(status))).toEqual([200, 200, 200, 400, 404, 404, 400])

    await runSql(catalog.env.DATABASE_URL, 'alter table songs rename to away')
    const renameBack = () => runSql(catalog.env.DATABASE_URL, 'alter table away rename to songs')
    expect(await status(search).finally(renameBack)).toBe(500)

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
