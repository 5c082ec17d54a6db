/** Keeps a function's result for as long as its argument lives. */
export function oncePerItem<Item extends object, Result> (compute: (item: Item) => Result): (item: Item) => Result {
  const results = new WeakMap<Item, Result>()
  return item => {
    let result = results.get(item)
    if (result === undefined) {
      result = compute(item)
      results.set(item, result)
    }
    return result
  }
}
