import { STANDARD_FEEDS } from '../../common/feeds/definitions'
import { buildCatalog } from '../../dev/catalog'
import { catalogRows } from '../../dev/catalog/rows'
import { createSampleCatalog } from '../../dev/catalog/service'
import { serveCatalog } from '../support/catalogServer'
import { idsOf, readFeed } from '../support/musicCalls'
import { describeMusicContract } from '../support/musicContract'

let server

beforeAll(async () => {
  server = await serveCatalog(catalogRows())
})

afterAll(() => server?.stop())

describeMusicContract('The catalog client', { guest: () => server.client })

it('gives every feed in the very order that the stand-in does', async () => {
  const standIn = createSampleCatalog(buildCatalog(), path => path)
  const readFeeds = catalog =>
    Promise.all(STANDARD_FEEDS.map(async feed => idsOf(await readFeed(catalog, { ...feed, storefront: 'IN' }))))

  expect(await readFeeds(server.client)).toEqual(await readFeeds(standIn))
})
