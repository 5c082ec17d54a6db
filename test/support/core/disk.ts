import type { KeyValueStore } from '@/types/device'

type Method = keyof KeyValueStore

const KEYS_PER_CALL = 999
const LARGEST_READABLE = 2 * 1024 * 1024

const never = new Promise(() => {})

/** async-storage with a phone's limits, and switches for the ways in which a disk fails. It outlives a launch. */
export function createDisk (initial: Record<string, string> = {}) {
  let connection = 0

  const disk = {
    values: new Map(Object.entries(initial)),
    /** Each finished call. */
    calls: [] as Array<{ method: Method, keys: string[], bytes: number }>,
    isFull: false,
    failsReads: false,
    /** Awaited inside each call. Calls that wait unequally finish out of order. */
    latency: async (_method: Method) => {},
    /** The app is killed when this many more writes have finished. */
    writesUntilKill: Infinity,

    /** What one launch talks to. Once it is killed or replaced, its calls never finish. */
    connect (): KeyValueStore {
      const own = ++connection
      disk.writesUntilKill = Infinity

      async function call<Result> (method: Method, keys: string[], act: () => Result) {
        if (keys.length > KEYS_PER_CALL) throw new Error('too many SQL variables')
        await disk.latency(method)
        if (own !== connection || disk.writesUntilKill <= 0) await never
        const isRead = method.startsWith('get')
        if (isRead ? disk.failsReads : method === 'setMany' && disk.isFull) throw new Error(`${method} failed`)

        const result = act()
        if (!isRead) disk.writesUntilKill--
        const bytes = keys.reduce((sum, key) => sum + Buffer.byteLength(key + (disk.values.get(key) ?? '')), 0)
        disk.calls.push({ method, keys, bytes })
        return result
      }

      function read (key: string) {
        const value = disk.values.get(key) ?? null
        if (value && value.length > LARGEST_READABLE) throw new Error('Row too big to fit into CursorWindow')
        return [key, value]
      }

      function write (entries: Record<string, string>) {
        for (const [key, value] of Object.entries(entries)) disk.values.set(key, value)
      }

      return {
        getMany: keys => call('getMany', keys, () => Object.fromEntries(keys.map(read))),
        getAllKeys: () => call('getAllKeys', [], () => [...disk.values.keys()]),
        setMany: entries => call('setMany', Object.keys(entries), () => write(entries)),
        removeMany: keys => call('removeMany', keys, () => keys.forEach(key => disk.values.delete(key))),
      }
    },
  }
  return disk
}
