/** The whole numbers from `start` up to, but not including, `end`. */
export function range (start: number, end: number): number[] {
  const length = Math.max(0, end - start)
  return Array.from({ length }, (_, index) => start + index)
}

export function chunk<Item> (items: readonly Item[], size: number): Item[][] {
  const count = Math.ceil(items.length / size)
  return range(0, count).map(index => items.slice(index * size, (index + 1) * size))
}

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
