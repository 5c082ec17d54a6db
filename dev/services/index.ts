import type { Services } from '@/types/host'
import { createCatalogClient } from '../../server/client'
import type { Cover } from '../cover'
import type { Switches } from '../switches'
import { createLocalAds } from './ads'
import { createLocalBilling } from './billing'
import { createSampleMusic } from './music'
import { devStore as store } from './store'
import { withCatalog } from './withCatalog'

interface StandInOptions {
  switches: () => Switches
  /** The dev server's address. */
  origin: string
  /** Whether the catalog server runs behind that address. */
  usesCatalog: boolean
  cover: Cover
}

export function createStandIns ({ switches, origin, usesCatalog, cover }: StandInOptions): Services {
  // The same as index.js, which a test holds it to.
  if (switches().release) return { music: createCatalogClient(origin) }

  const fetchOtherSongs = usesCatalog ? createCatalogClient(origin).fetchSongs : undefined
  const music = createSampleMusic({ switches, store, origin, sizes: switches(), fetchOtherSongs })
  return {
    music: usesCatalog ? withCatalog(music, { origin, switches }) : music,
    billing: createLocalBilling({ switches, store }),
    ads: createLocalAds(cover),
  }
}
