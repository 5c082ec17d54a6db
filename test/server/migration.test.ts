import { Migrator } from 'kysely'
import { range } from '@/utils/lists'
import { connect } from '../../server/database/connect'
import * as firstSchema from '../../server/database/migrations/001-catalog'
import { importCatalog } from '../../server/import'
import { createTestDatabase } from '../support/database'
import { feedOf, idsOf, row, setUpCatalog } from './support/catalog'

// As version 0.1 wrote them. Its keys have gaps, and its search columns followed an older rule.
const RELEASED_ROWS = `
  insert into songs (
    key, id, title, artist, album, genres, tags, release_date, duration_ms, isrc, storefronts, similar_artists,
    preview, artwork, search_title, search_artist, search_keys
  ) overriding system value values (
    9000000000, 'full', 'Thunder', 'AC/DC', 'Volts', '{"Hard Rock",Reggae}', '{australian}', '2024-03-31', 215000,
    'AUABC2400001', '{AU,NZ}', '{Kai}', 'v1/media/a.mp3', 'https://media.example/a.jpg', 'thunder', 'ac dc', '{1}'
  );
  insert into songs (id, title, artist, genres, tags, search_title, search_artist, search_keys)
  select 's' || n, 'Song ' || n, 'Kai', '{}', '{}', 'song ' || n, 'kai', '{2}' from generate_series(1, 1200) n;
  insert into feed_blocks values
    ('chart/au', 0, array(select generate_series(200, 101, -1))),
    ('chart/au', 100, '{9000000000}'),
    ('chart/local', 0, '{9000000000}'),
    ('fresh/all', 0, '{9000000000,1}')
`

const catalog = setUpCatalog()
let database

beforeAll(async () => {
  database = await createTestDatabase()
  const { db, pool } = connect(database.url)
  const provider = { getMigrations: async () => ({ '001-catalog': firstSchema }) }
  await new Migrator({ db, provider }).migrateToLatest()
  await pool.query(RELEASED_ROWS)
  await pool.end()
})

afterAll(() => database?.drop())

test('a catalog of version 0.1 opens with every song, detail and chart, and can be changed', async () => {
  const { client } = await catalog.serve({ DATABASE_URL: database.url })
  const feed = async (kind, query) => (await client.fetchFeed(feedOf(kind, query), '', 200)).songs

  expect(await client.fetchSongs(['full'], 'AU')).toEqual([{
    id: 'full',
    title: 'Thunder',
    artist: 'AC/DC',
    album: 'Volts',
    genre: 'Hard Rock',
    releaseDate: '2024-03-31',
    durationMs: 215000,
    isrc: 'AUABC2400001',
    similarArtists: ['Kai'],
    popularity: 100,
    previewUrl: expect.stringMatching(/\/v1\/media\/a.mp3$/),
    artworkUrl: 'https://media.example/a.jpg',
    source: 'catalog',
    storefront: 'AU',
  }])
  expect(await client.fetchSongs(['full'], 'IN')).toMatchObject([{ previewUrl: undefined }])

  expect(idsOf(await feed('fresh', 'all'))).toEqual(['full', ...range(1, 200).map(n => `s${n}`)])
  expect((await feed('chart', 'au')).map(({ chartRank, id }) => [chartRank, id]))
    .toEqual([...range(1, 101).map(rank => [rank, `s${201 - rank}`]), [101, 'full']])
  for (const [kind, query] of [['chart', 'local'], ['genre', 'reggae'], ['fresh', 'tag:australian']]) {
    expect(idsOf(await feed(kind, query))).toEqual(['full'])
  }
  expect(idsOf(await client.search('acdc', 'AU'))).toEqual(['full'])
  expect(await client.fetchArtist('AC/DC', 'AU')).toMatchObject({ songs: [{ id: 'full' }], similar: [{ name: 'Kai' }] })

  const rows = [row('new'), row('full', { genres: ['Jazz'] })]
  expect(await importCatalog({ ...catalog.settings, databaseUrl: database.url }, () => rows))
    .toMatchObject({ added: 1, updated: 1, total: 1202 })
  expect(await feed('genre', 'reggae')).toEqual([])
})
