import type { RecordFamily, StoredRecord } from '@/config/records'
import type { KeyValueStore } from '@/types/device'
import type { Log } from '@/types/log'
import { chunk } from '@/utils/lists'
import { withStorageErrors } from './errors'
import { createWriteQueue, KEYS_PER_CALL, REMOVED } from './writeQueue'

export type Change = readonly [key: string, text: string]

export const put = <Value>({ key }: StoredRecord<Value>, value: NoInfer<Value>): Change => [key, JSON.stringify(value)]
export const drop = ({ key }: { key: string }): Change => [key, REMOVED]

/** Where a damaged value is kept aside. It takes a family's prefix too. */
export const damagedKey = (key: string): string => `damaged:${key}`

/** The one way to what is stored. Reads see every earlier write, saved yet or not. A failure is a `StorageError`. */
export interface Storage {
  read: <Value>(record: StoredRecord<Value>) => Promise<Value | undefined>
  /** A damaged value reads as absent. It is copied to its `damagedKey`, so that a later write destroys nothing. */
  readMany: <Value>(
    records: Array<StoredRecord<Value>>,
    onDamaged?: (index: number) => void,
  ) => Promise<Array<Value | undefined>>
  /** Walks every key in the store, so keep it off launch and swipes. An id may turn out to have no value. */
  listIds: (family: Pick<RecordFamily<unknown>, 'prefix'>) => Promise<string[]>
  /** Up to 999 changes are saved together or not at all. A failure is retried until there is room. */
  write: (changes: Change[]) => void
  /** Resolves once the changes, and all earlier writes, are on disk. On a failure it rejects, and is not retried. */
  writeOrFail: (changes: Change[]) => Promise<void>
  /** Those of the changes that would make a difference. */
  withoutSaved: (changes: Change[]) => Promise<Change[]>
  /** Removes keys that nothing uses any more. It waits for no write, so it can make room on a full disk. */
  discard: (keys: string[]) => Promise<void>
  /** What `action` writes shares the next write's batch, if one comes within 3 s. */
  withNextWrite: (action: () => void) => void
  /** Waits for no next write. */
  flush: () => void
  /** Resolves once no write is under way. */
  idle: () => Promise<void>
}

export function createStorage (keyValueStore: KeyValueStore, log: Log, onTrouble: () => void): Storage {
  const store = withStorageErrors(keyValueStore)
  const queue = createWriteQueue(store, log, onTrouble)
  let canWait = false

  function write (changes: Change[]) {
    for (const part of chunk(changes, KEYS_PER_CALL)) queue.add({ values: new Map(part), canWait })
  }

  async function readTexts (keys: string[]): Promise<Map<string, string>> {
    const texts = new Map(keys.map(key => [key, queue.unsaved.get(key) ?? REMOVED]))
    for (const part of chunk(keys.filter(key => !queue.unsaved.has(key)), KEYS_PER_CALL)) {
      const found = await store.getMany(part)
      for (const key of part) texts.set(key, found[key] ?? REMOVED)
    }
    return texts
  }

  const readMany: Storage['readMany'] = async (records, onDamaged) => {
    const texts = await readTexts(records.map(record => record.key))
    return records.map(({ key, schema }, index) => {
      const text = texts.get(key)
      if (!text) return undefined
      try {
        return schema.parse(JSON.parse(text))
      } catch (error) {
        log.error('reading a stored value', error)
        write([[damagedKey(key), text]])
        onDamaged?.(index)
        return undefined
      }
    })
  }

  return {
    write,
    readMany,
    flush: queue.flushAll,
    idle: queue.idle,
    read: async record => (await readMany([record]))[0],

    async listIds ({ prefix }) {
      const unsaved = new Map(queue.unsaved)
      const keys = [...unsaved.keys(), ...await store.getAllKeys()]
        .filter(key => key.startsWith(prefix) && unsaved.get(key) !== REMOVED)
      return [...new Set(keys)].map(key => key.slice(prefix.length))
    },

    async writeOrFail (changes) {
      for (const part of chunk(changes, KEYS_PER_CALL)) {
        await new Promise<void>((resolve, reject) => {
          queue.add({ values: new Map(part), onSaved: resolve, onFailed: reject })
        })
      }
    },

    async withoutSaved (changes) {
      const texts = await readTexts(changes.map(([key]) => key))
      return changes.filter(([key, text]) => texts.get(key) !== text)
    },

    async discard (keys) {
      for (const part of chunk(keys, KEYS_PER_CALL)) await store.removeMany(part)
    },

    withNextWrite (action) {
      canWait = true
      try {
        action()
      } finally {
        canWait = false
      }
    },
  }
}
