import { STANDARD_FEEDS } from '../../common/feeds/definitions'
import { type Entry, identify } from './entry'
import { firstCards } from './feeds'
import { cycle, type Random } from './random'

// The awkward songs that every real catalog has.

type Change = (entry: Entry) => Partial<Entry>

/** This many cards at the head of each feed stay free of oddities. */
const CLEAN_CARDS = 30
const EACH_KIND = 6

const LONG_ENDINGS = [
  '(From the Original Motion Picture "The Long Way Back to Where We Started From")',
  '(Live at the Old Wool Store with the Southern Lights Chamber Orchestra and Friends)',
  '(or, Everything I Meant to Say at the Station Before the Doors Closed on Us Both)',
]

const FLAWS: Change[] = [
  () => ({ previewSeconds: undefined }),
  () => ({ cover: undefined }),
  () => ({ storefronts: ['AU', 'NZ'] }),
  () => ({ storefronts: ['IN'] }),
  ({ title, tune }) => ({ title: `${title} ${cycle(LONG_ENDINGS, tune)}` }),
]

/** A second id is recognised by both its ISRC and its name, by the name alone, or by the ISRC alone. */
const REISSUES: Change[] = [
  ({ isrc }) => ({ isrc, album: 'The Singles So Far' }),
  ({ title }) => ({ title: `${title} - Remastered 2025`, album: 'Anniversary Edition' }),
  ({ isrc, title }) => ({ isrc, title: `${title} (Album Version)`, album: 'Collected' }),
]

export function withOddities (originals: readonly Entry[], random: Random): Entry[] {
  const prominent = new Set(firstCards(originals, STANDARD_FEEDS, CLEAN_CARDS))
  const obscure = random.shuffle(originals.filter(entry => !prominent.has(entry)))
  const deal = (changes: Change[]) =>
    changes.flatMap(change => obscure.splice(0, EACH_KIND).map(entry => [entry, change(entry)] as const))

  const flaws = new Map(deal(FLAWS))
  const reissues = deal(REISSUES).map(([entry, change], index) => ({
    ...entry,
    ...identify(originals.length + index),
    tune: entry.tune,
    popularity: entry.popularity / 2,
    ...change,
  }))
  return [...originals.map(entry => ({ ...entry, ...flaws.get(entry) })), ...reissues]
}
