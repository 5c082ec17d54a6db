import { range } from '@/utils/lists'
import { type Entry, identify } from './entry'
import { withOddities } from './oddities'
import { writeOriginals } from './originals'
import { createRandom, cycle } from './random'
import { SCENES } from './scenes'

const SEED = 1979

const REMIXERS = Object.values(SCENES).flatMap(scene => scene.artists)

function remix (originals: readonly Entry[], serial: number): Entry {
  const original = cycle(originals, serial)
  const remixer = cycle(REMIXERS, original.tune + Math.floor(serial / originals.length))
  const names = { title: `${original.title} (${remixer} Remix)`, album: `${original.title} (Remixes)` }
  return { ...original, ...identify(serial), ...names, popularity: 0 }
}

/**
 * The sample catalog, newest first and the same every time.
 * A smaller `size` keeps its newest songs, and a larger one adds remixes after its oldest.
 */
export function buildCatalog (size?: number): Entry[] {
  const random = createRandom(SEED)
  const originals = writeOriginals(random)
  const catalog = withOddities(originals, random)
  return [...catalog.slice(0, size), ...range(catalog.length, size ?? 0).map(serial => remix(originals, serial))]
}
