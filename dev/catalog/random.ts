import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64'
import { uniformInt } from 'pure-rand/distribution/uniformInt'
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus'

export interface Random {
  /** From 0 up to, but not including, 1. */
  next: () => number
  between: (low: number, high: number) => number
  /** Includes both ends. */
  int: (low: number, high: number) => number
  chance: (probability: number) => boolean
  pick: <Item>(items: readonly Item[]) => Item
  shuffle: <Item>(items: readonly Item[]) => Item[]
}

/** Reads a list as if it repeated for ever in both directions. */
export function cycle<Item> (items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length)
  if (item === undefined) throw new RangeError('The list is empty')
  return item
}

/** The same seed gives the same values in Node, a browser and Hermes. */
export function createRandom (seed: number): Random {
  const generator = xoroshiro128plus(seed)
  // Neighbouring seeds would otherwise start with nearly the same values.
  generator.jump()
  const next = (): number => uniformFloat64(generator)
  const int = (low: number, high: number): number => uniformInt(generator, low, high)
  return {
    next,
    int,
    between: (low, high) => low + next() * (high - low),
    chance: probability => next() < probability,
    pick: items => cycle(items, int(0, items.length - 1)),
    shuffle: items => items
      .map(item => ({ item, place: next() }))
      .sort((a, b) => a.place - b.place)
      .map(({ item }) => item),
  }
}
