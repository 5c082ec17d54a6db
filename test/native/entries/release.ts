import { range } from '@/utils/lists'
import { STANDARD_FEEDS } from '../../../common/feeds/definitions'
import { launchEntry, press, topCard } from './phone'

export const CATALOG_URL = 'https://catalog.example'

export const previewOf = (place: number) => `${CATALOG_URL}/v1/media/${place}.mp3`

const songs = range(1, 21).map(place => ({
  id: `song-${place}`,
  title: `Song ${place}`,
  artist: `Artist ${place}`,
  previewUrl: `v1/media/${place}.mp3`,
  source: 'catalog',
  storefront: 'AU',
}))
const feeds = STANDARD_FEEDS.map(feed => ({ ...feed, storefront: 'AU' }))
const page = { songs, changed: [], leftIds: [], removedIds: [], isRestart: false, hasMore: false, nextOffset: 'end' }

/** Launches index.js on a catalog that answers every request with the same twenty songs. */
export function launchRelease () {
  process.env.EXPO_PUBLIC_CATALOG_URL = CATALOG_URL
  global.fetch = jest.fn(async () => Response.json({ ...page, feeds }))
  return launchEntry(() => require('../../../index'))
}

export async function launchReleaseToDiscover () {
  await launchRelease()
  await press('Start listening')
  await topCard()
}
