/** Runs its tasks one at a time, in the order given. */
export type Serial = <Result>(task: () => Promise<Result>) => Promise<Result>

export function createSerial (): Serial {
  let last: Promise<unknown> = Promise.resolve()
  return task => {
    const result = last.then(task)
    last = result.catch(() => {})
    return result
  }
}
