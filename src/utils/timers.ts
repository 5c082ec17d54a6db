/** Timeouts by name. Setting one again replaces it. */
export interface Timers<Name> {
  set: (name: Name, delayMs: number, onDue: () => void) => void
  clear: (name: Name) => void
}

export function createTimers<Name> (): Timers<Name> {
  const running = new Map<Name, ReturnType<typeof setTimeout>>()
  const clear = (name: Name) => clearTimeout(running.get(name))

  return {
    clear,
    set (name, delayMs, onDue) {
      clear(name)
      running.set(name, setTimeout(onDue, delayMs))
    },
  }
}
