import type { KeyValueStore } from '@/types/device'
import type { Log } from '@/types/log'
import { backoffMs } from '@/utils/time'

/** Older Android takes no more in one call. */
export const KEYS_PER_CALL = 999

/** No call sets and removes together, so a removal is first written as this, inside its batch. */
export const REMOVED = ''

const LONGEST_WAIT_MS = 3000

type Values = Map<string, string>

interface Write {
  values: Values
  /** It starts no call of its own, and rides with the next write. */
  canWait?: boolean
  onSaved?: () => void
  /** Given by a writer that would rather hear of a failure than wait for a retry. */
  onFailed?: (error: unknown) => void
}

const fitOneCall = (a: Values, b: Values) => a.size + b.size <= KEYS_PER_CALL
const copy = (from: Values, to: Values) => from.forEach((text, key) => to.set(key, text))

/** Saves writes in order, one call at a time, each write whole. A failed call is retried until it succeeds. */
export function createWriteQueue (store: KeyValueStore, log: Log, onTrouble: () => void) {
  const waiting: Write[] = []
  /** The latest text of each key in `waiting`. */
  const unsaved = new Map<string, string>()
  let isFlushing = false
  let lastFlush = Promise.resolve()
  let failures = 0
  let retry: ReturnType<typeof setTimeout> | undefined

  function nextBatch () {
    const values = new Map<string, string>()
    let count = 0
    for (const write of waiting) {
      if (!fitOneCall(values, write.values)) break
      copy(write.values, values)
      count++
    }
    return { values, count }
  }

  async function save (values: Values) {
    const removed = [...values.keys()].filter(key => values.get(key) === REMOVED)
    if (removed.length === values.size) return await store.removeMany(removed)

    await store.setMany(Object.fromEntries(values))
    // They already read as absent, so a failure here doesn't fail the write.
    if (removed.length > 0) await store.removeMany(removed).catch(error => log.error('removing emptied keys', error))
  }

  /** Call it when writes have left the queue. */
  function updateUnsaved () {
    unsaved.clear()
    waiting.forEach(write => copy(write.values, unsaved))
  }

  /** The writes that stay are joined, so that a disk that is full for hours costs one value a key. */
  function fail (error: unknown) {
    for (const { values, onFailed } of waiting.splice(0)) {
      const last = waiting.at(-1)
      if (onFailed) onFailed(error)
      else if (last && fitOneCall(last.values, values)) copy(values, last.values)
      else waiting.push({ values })
    }
    updateUnsaved()
    if (waiting.length === 0) return
    if (++failures === 1) {
      log.error('writing to storage', error)
      onTrouble()
    }
    retry = setTimeout(flush, backoffMs(failures))
  }

  async function saveWaiting () {
    isFlushing = true
    clearTimeout(retry)
    try {
      while (waiting.some(write => !write.canWait)) {
        const { values, count } = nextBatch()
        await save(values)
        failures = 0
        waiting.splice(0, count).forEach(write => write.onSaved?.())
        updateUnsaved()
      }
    } catch (error) {
      fail(error)
    } finally {
      isFlushing = false
    }
  }

  function flush () {
    if (!isFlushing) lastFlush = saveWaiting()
  }

  function flushAll () {
    waiting.forEach(write => { write.canWait = false })
    flush()
  }

  return {
    flushAll,
    idle: () => lastFlush,
    add (write: Write) {
      waiting.push(write)
      copy(write.values, unsaved)
      if (!write.canWait) flush()
      else setTimeout(() => waiting.includes(write) && flushAll(), LONGEST_WAIT_MS)
    },
    /** What is on its way to the disk, which reads must see. */
    unsaved,
  }
}
