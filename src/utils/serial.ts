/** Runs its tasks one at a time, in the order given. */
export type Serial = <Result>(task: () => Promise<Result>) => Promise<Result>

export function createSerial (): Serial {
  let last: Promise<unknown> = Promise.resolve()
  return task => {
    const result = last.then(() => task())
    // A failure goes to the task's caller, and the next task runs either way.
    last = Promise.allSettled([result])
    return result
  }
}
