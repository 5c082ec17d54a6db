/** A value outside the store that React can follow with `useSyncExternalStore`. */
export interface Observable<T> {
  get: () => T
  set: (value: T) => void
  subscribe: (listener: () => void) => () => void
}

export function createObservable<T> (initial: T): Observable<T> {
  const listeners = new Set<() => void>()
  let current = initial
  return {
    get: () => current,
    set (value) {
      if (value === current) return
      current = value
      listeners.forEach(listener => listener())
    },
    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
