import type { StoredRecord } from '@/config/records'
import { hashText } from '@/utils/hash'
import { type Change, drop, put } from '../storage'

export type Entry = readonly [number, number]

interface Options {
  bucketCount: number
  recordOf: (bucket: number) => StoredRecord<string>
  read: (records: Array<StoredRecord<string>>) => Promise<Array<string | undefined>>
}

/** A second hash stands for the key within its bucket. */
const startOf = (key: string): string => `(${hashText(`#${key}`).toString(36)},`

const textOf = (start: string, [first, second]: Entry): string => `${start}${first},${second})`

function entriesIn (text: string, start: string): Entry[] {
  const entries: Entry[] = []
  for (let at = text.indexOf(start); at >= 0; at = text.indexOf(start, at + 1)) {
    const [first, second] = text.slice(at + start.length, text.indexOf(')', at)).split(',')
    entries.push([Number(first), Number(second)])
  }
  return entries
}

/**
 * A stored map from keys to pairs of numbers, in buckets that are read when first needed and then kept in memory.
 * A bucket is one text of `(hash,number,number)` entries, so finding a key parses nothing else.
 */
export class HashIndex {
  private readonly buckets = new Map<number, string>()
  private readonly changed = new Set<number>()

  constructor (private readonly options: Options) {}

  /** A key must be loaded before it is read or changed. */
  async load (keys: readonly string[]): Promise<void> {
    const { recordOf, read } = this.options
    const missing = [...new Set(keys.map(key => this.bucketOf(key)))].filter(bucket => !this.buckets.has(bucket))
    const texts = await read(missing.map(recordOf))
    missing.forEach((bucket, index) => {
      // An edit may have loaded and changed it during the read.
      if (!this.buckets.has(bucket)) this.buckets.set(bucket, texts[index] ?? '')
    })
  }

  get (key: string): Entry[] {
    const text = this.buckets.get(this.bucketOf(key))
    return text ? entriesIn(text, startOf(key)) : []
  }

  add (key: string, entry: Entry): void {
    const bucket = this.bucketOf(key)
    this.set(bucket, (this.buckets.get(bucket) ?? '') + textOf(startOf(key), entry))
  }

  update (key: string, change: (entries: Entry[]) => Entry[]): void {
    const bucket = this.bucketOf(key)
    const start = startOf(key)
    let text = this.buckets.get(bucket) ?? ''
    const before = entriesIn(text, start)
    for (const entry of before) text = text.replace(textOf(start, entry), '')
    for (const entry of change(before)) text += textOf(start, entry)
    this.set(bucket, text)
  }

  * takeChanges (): Generator<Change> {
    for (const bucket of this.changed) {
      const record = this.options.recordOf(bucket)
      const text = this.buckets.get(bucket)
      yield text ? put(record, text) : drop(record)
    }
    this.changed.clear()
  }

  private set (bucket: number, text: string): void {
    this.buckets.set(bucket, text)
    this.changed.add(bucket)
  }

  private bucketOf (key: string): number {
    return (hashText(key) >>> 16) % this.options.bucketCount
  }
}
