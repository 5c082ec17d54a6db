import { foldWords } from './text'

export interface Search<Item> {
  /** Does the costly part ahead of the first keystroke. Call it as each page of a long list arrives. */
  prepare: (items: readonly Item[]) => void
  /** The items that hold every word of the query, in any script, case or accent. */
  filter: (items: readonly Item[], query: string) => readonly Item[]
}

export function createSearch<Item extends object> (textOf: (item: Item) => string): Search<Item> {
  const folded = new WeakMap<Item, string>()

  function haystack (item: Item): string {
    let text = folded.get(item)
    if (text === undefined) {
      text = foldWords(textOf(item)).join(' ')
      folded.set(item, text)
    }
    return text
  }

  return {
    prepare (items) {
      items.forEach(haystack)
    },
    filter (items, query) {
      const words = foldWords(query)
      if (words.length === 0) return items
      return items.filter(item => {
        const text = haystack(item)
        return words.every(word => text.includes(word))
      })
    },
  }
}
