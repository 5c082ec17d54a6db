export function chunk<Item> (items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size))
}

/** The whole numbers from `start` up to, but not including, `end`. */
export const range = (start: number, end: number): number[] => Array.from({ length: Math.max(0, end - start) }, (_, index) => start + index)

export const isPresent = <Item>(item: Item | null | undefined): item is Item => item !== null && item !== undefined

export function shuffled<Item> (items: readonly Item[]): Item[] {
  const result: Item[] = []
  items.forEach((item, index) => {
    const place = Math.floor(Math.random() * (index + 1))
    result[index] = result[place] ?? item
    result[place] = item
  })
  return result
}
