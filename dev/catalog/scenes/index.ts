import type { GenreId } from '../../../common/feeds/genres'
import { country, indie, rock } from './guitars'
import { bollywood, hindiPop, punjabi, regionalIndian } from './india'
import { electronic, hipHop, pop, rnb } from './mainstream'
import type { Scene } from './scene'
import { jazz, kPop, latin } from './world'

export const SCENES: Record<GenreId, Scene> = {
  pop,
  'hip-hop': hipHop,
  electronic,
  indie,
  rock,
  rnb,
  'k-pop': kPop,
  bollywood,
  punjabi,
  'hindi-pop': hindiPop,
  'regional-indian': regionalIndian,
  latin,
  country,
  jazz,
}
