import { records } from '@/config/records'
import type { Reaction, Tally } from '@/types/reaction'
import type { Song } from '@/types/song'
import { songKeys } from '../../../common/matching/songKeys'
import { type Change, drop, put, type Storage } from '../storage'
import { readIntact } from './damage'

/** At 100,000 reactions a bucket holds about 20 keys. */
const BUCKETS = 16_384

/** FNV-1a, written out because it is part of the stored format. */
function bucketOf (key: string): number {
  let hash = 0x811c9dc5
  for (let index = 0; index < key.length; index++) hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193)
  return (hash >>> 16) % BUCKETS
}

export function tallyKeys (song: Song): string[] {
  const { recording, artists, genre } = songKeys(song)
  return [...recording, ...artists, ...(genre ? [genre] : [])]
}

export const counted = ({ likes, skips }: Tally, { kind }: Reaction, by: 1 | -1): Tally =>
  kind === 'like' ? { likes: Math.max(0, likes + by), skips } : { likes, skips: Math.max(0, skips + by) }

const NONE: Tally = { likes: 0, skips: 0 }

/** Some buckets of tallies, held in memory to be read or changed. */
export class TallySheet {
  private readonly buckets = new Map<number, Map<string, Tally>>()

  static async read (storage: Storage, keys: string[]): Promise<TallySheet> {
    const sheet = new TallySheet()
    const numbers = [...new Set(keys.map(bucketOf))]
    const stored = await readIntact(storage, numbers.map(records.tallies.at))
    numbers.forEach((number, index) => {
      sheet.buckets.set(number, new Map(stored[index]?.map(([key, likes, skips]) => [key, { likes, skips }])))
    })
    return sheet
  }

  get (key: string): Tally {
    return this.buckets.get(bucketOf(key))?.get(key) ?? NONE
  }

  has (key: string): boolean {
    return this.get(key) !== NONE
  }

  count (reaction: Reaction, by: 1 | -1): void {
    for (const key of tallyKeys(reaction.snapshot)) {
      const number = bucketOf(key)
      const bucket = this.buckets.get(number) ?? new Map<string, Tally>()
      const tally = counted(bucket.get(key) ?? NONE, reaction, by)
      if (tally.likes + tally.skips > 0) bucket.set(key, tally)
      else bucket.delete(key)
      this.buckets.set(number, bucket)
    }
  }

  get numbers (): number[] {
    return [...this.buckets.keys()]
  }

  /** What saves one bucket as it is here. */
  changeOf (number: number): Change {
    const bucket = this.buckets.get(number)
    const record = records.tallies.at(number)
    return bucket?.size ? put(record, Array.from(bucket, ([key, { likes, skips }]) => [key, likes, skips])) : drop(record)
  }
}
