import { type RecordFamily, records } from '@/config/records'
import { type CollectionHead, pageOf, type Reaction, type ReactionKind } from '@/types/reaction'
import type { Song } from '@/types/song'
import { chunk, range } from '@/utils/lists'
import { expectedLikes, tasteKeys } from '@/utils/taste'
import { idKey, isMatchUnder, recordingKeys, RecordingSet } from '../../../common/matching/recordings'
import { type Change, drop, put, type Storage } from '../storage'
import { readOrCopy, withCopy } from './copies'
import { type Entry, HashIndex } from './hashIndex'

/** At 100,000 reactions a bucket holds about 100 entries. These are part of the stored format. */
const RECORDING_BUCKETS = 2048
const TASTE_BUCKETS = 1024

const PAGES_PER_STEP = 32

const PAGES = { like: records.likes, skip: records.skips }

/** What the keys of a collection's records start with. */
export const prefixesOf = (kind: ReactionKind, generation: number): string[] => [
  PAGES[kind].at(`${generation}:`).key,
  ...[records.recordings, records.taste].map(family => family.at(`${kind}:${generation}:`).key),
]

/** The likes or the skips: pages of them in the order made, and two indexes that are derived from the pages. */
export class Collection {
  /** Each reaction's order and its song's length, under the keys of its recording. */
  private readonly recordings: HashIndex
  /** How many reactions count under a taste key, and their expected likes. */
  private readonly taste: HashIndex
  /** The pages that are being edited. */
  private pages = new Map<number, Reaction[]>()

  constructor (
    protected readonly storage: Storage,
    readonly kind: ReactionKind,
    readonly head: CollectionHead,
    protected readonly onDamaged: () => void,
  ) {
    this.recordings = this.createIndex(records.recordings, RECORDING_BUCKETS)
    this.taste = this.createIndex(records.taste, TASTE_BUCKETS)
  }

  get pageCount (): number {
    return pageOf(this.head.nextOrder - 1) + 1
  }

  /** Whether each song's recording is here. It reads no page. */
  async has (songs: readonly Song[]): Promise<boolean[]> {
    await this.recordings.load(songs.flatMap(recordingKeys))
    return songs.map(song => this.ordersOf(song).length > 0)
  }

  /** The reactions to these songs' recordings, under any id. */
  async find (songs: readonly Song[]): Promise<Reaction[]> {
    await this.recordings.load(songs.flatMap(recordingKeys))
    const found = await this.readOrders(songs.flatMap(song => this.ordersOf(song)))
    // The index holds only hashes, and what is found here may be removed.
    const wanted = new RecordingSet(songs)
    return found.filter(reaction => wanted.has(reaction.snapshot))
  }

  async findById (songIds: readonly string[]): Promise<Reaction[]> {
    const keys = songIds.map(idKey)
    await this.recordings.load(keys)
    const found = await this.readOrders(keys.flatMap(key => this.recordings.get(key)).map(([order]) => order))
    return found.filter(reaction => songIds.includes(reaction.songId))
  }

  /** For each taste key, its count and expected likes. */
  async readTaste (keys: readonly string[]): Promise<Array<Entry | undefined>> {
    await this.taste.load(keys)
    return keys.map(key => this.taste.get(key)[0])
  }

  async readPages (numbers: number[]): Promise<Reaction[]> {
    return (await this.readStoredPages(numbers)).flat()
  }

  /** Visits the reactions that were made before the call, some at a time. */
  async scan (visit: (reactions: Reaction[]) => Promise<void>): Promise<void> {
    const { nextOrder } = this.head
    const read = async (numbers: number[]) =>
      (await this.readStoredPages(numbers)).flat().filter(({ order }) => order < nextOrder)

    const [first = [], ...later] = chunk(range(0, this.pageCount), PAGES_PER_STEP)
    let reactions = await read(first)
    // The disk reads the next pages while these are visited.
    for (const numbers of later) [reactions] = await Promise.all([read(numbers), visit(reactions)])
    await visit(reactions)
  }

  /** Reads all that adding or removing these needs, so that a failed read can't leave an edit half done. */
  async prepare (reactions: Reaction[]): Promise<void> {
    const songs = reactions.map(reaction => reaction.snapshot)
    const numbers = [...new Set(reactions.map(({ order }) => pageOf(order)))]
    const [pages] = await Promise.all([
      this.readStoredPages(numbers),
      this.recordings.load(songs.flatMap(recordingKeys)),
      this.taste.load(songs.flatMap(tasteKeys)),
    ])
    this.pages = new Map(numbers.map((number, index) => [number, pages[index] ?? []]))
  }

  add (reaction: Reaction): void {
    const { order, snapshot } = reaction
    this.pages.set(pageOf(order), [...this.pages.get(pageOf(order)) ?? [], reaction])
    for (const key of recordingKeys(snapshot)) this.recordings.add(key, [order, snapshot.durationMs ?? 0])
    this.count(snapshot, 1)
    this.head.nextOrder = Math.max(this.head.nextOrder, order + 1)
  }

  remove ({ order, snapshot }: Reaction): void {
    const page = this.pages.get(pageOf(order)) ?? []
    this.pages.set(pageOf(order), page.filter(other => other.order !== order))
    for (const key of recordingKeys(snapshot)) {
      this.recordings.update(key, entries => entries.filter(([other]) => other !== order))
    }
    this.count(snapshot, -1)
  }

  /** What saves the additions and removals since the last call, apart from the head. */
  * takeChanges (): Generator<Change> {
    for (const [number, page] of this.pages) {
      const change = page.length > 0 ? put(this.pageRecord(number), page) : drop(this.pageRecord(number))
      yield * this.kind === 'like' ? withCopy(change) : [change]
    }
    this.pages.clear()
    yield * this.recordings.takeChanges()
    yield * this.taste.takeChanges()
  }

  private count (song: Song, by: 1 | -1): void {
    const expected = by * expectedLikes(song)
    for (const key of tasteKeys(song)) {
      this.taste.update(key, ([[count, sum] = [0, 0]]) => count + by > 0 ? [[count + by, sum + expected]] : [])
    }
    this.head.count = Math.max(0, this.head.count + by)
  }

  private ordersOf (song: Song): number[] {
    return recordingKeys(song)
      .flatMap(key => this.recordings.get(key).filter(([, length]) => isMatchUnder(key, song.durationMs, length)))
      .map(([order]) => order)
  }

  private async readOrders (orders: number[]): Promise<Reaction[]> {
    const pages = await this.readStoredPages([...new Set(orders.map(pageOf))])
    const wanted = new Set(orders)
    return pages.flat().filter(({ order }) => wanted.has(order))
  }

  private pageRecord (number: number) {
    return PAGES[this.kind].at(`${this.head.generation}:${number}`)
  }

  private async readStoredPages (numbers: number[]): Promise<Reaction[][]> {
    const pages = await readOrCopy(this.storage, numbers.map(number => this.pageRecord(number)), this.onDamaged)
    return pages.map(page => page ?? [])
  }

  private createIndex (family: RecordFamily<string>, bucketCount: number): HashIndex {
    return new HashIndex({
      bucketCount,
      recordOf: bucket => family.at(`${this.kind}:${this.head.generation}:${bucket}`),
      read: async buckets => this.head.nextOrder === 0 ? [] : await this.storage.readMany(buckets, this.onDamaged),
    })
  }
}

export type Collections = Record<ReactionKind, Collection>
