import { start } from '@/app'
import { createStandIns } from '../../../dev/services'
import { parseSwitches } from '../../../dev/switches'

jest.mock('@/app', () => ({ start: jest.fn() }))
jest.mock('../../../server/client', () => ({ createCatalogClient: url => `the catalog at ${url}` }))

test('release=1 hands in the services that index.js does', () => {
  const origin = 'https://catalog.example'
  process.env.EXPO_PUBLIC_CATALOG_URL = origin
  require('../../../index')

  const services = createStandIns({ switches: () => parseSwitches('release=1'), origin, usesCatalog: true })
  expect(start.mock.calls[0][0]).toEqual(services)
})
