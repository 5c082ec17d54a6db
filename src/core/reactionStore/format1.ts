import { format1Records } from '@/config/records'
import { pageOf, type Reaction, type ReactionsHead, REACTIONS_PER_PAGE } from '@/types/reaction'
import type { Song } from '@/types/song'
import { chunk, isPresent } from '@/utils/lists'
import { nowIso } from '@/utils/time'
import { RecordingSet } from '../../../common/matching/recordings'
import { type Change, drop, put, type Storage } from '../storage'
import { Collection } from './collection'
import { isTallied } from './format1Tallies'

// Format 1 has a row for each reaction, pages that list the likes, and tallies that say which recordings have one.

const LIKES_PER_PAGE = 32
const ROWS_PER_STEP = 400

/** The head for a device in format 1, or nothing if it has no reactions in that format. */
export async function readFormat1Head (storage: Storage): Promise<ReactionsHead | undefined> {
  let isDamaged = false
  const [ledger] = await storage.readMany([format1Records.ledger], () => { isDamaged = true })
  if (!ledger && !isDamaged) return undefined

  const { likes, skips, nextOrder } = ledger && !ledger.unfinished ? ledger : await estimateTotals(storage)
  const hasSkips = ledger?.unfinished !== 'clearSkips'
  return {
    like: { generation: 0, count: likes, nextOrder, hasFormat1Rows: true },
    skip: { generation: 0, count: skips, nextOrder: 0, hasFormat1Rows: hasSkips || undefined },
    needsRebuild: true,
    needsTidying: false,
  }
}

async function estimateTotals (storage: Storage) {
  const numbers = (await storage.listIds(format1Records.likedPage)).map(Number)
  const nextOrder = (Math.max(-1, ...numbers) + 1) * LIKES_PER_PAGE
  return { likes: nextOrder, skips: 0, nextOrder }
}

/** A collection together with its rows of format 1, which serves until the first rebuild has moved them. */
export class CollectionWithFormat1 extends Collection {
  /** The times of the rows that `find` gave out, by song id. Those reactions are edited where they are. */
  private readonly foundRows = new Map<string, string>()
  private readonly rowChanges: Change[] = []
  private listedLikes?: Array<{ order: number, song: Song }>

  override async has (songs: readonly Song[]): Promise<boolean[]> {
    const isNew = await super.has(songs)
    const rows = new RecordingSet((await this.findRows(songs)).map(row => row.snapshot))
    // Nothing leads from a skip's tally to its row, so for a reissue the tally alone decides.
    const isSkipped = this.kind === 'skip' ? await isTallied(this.storage, 'skip', songs, this.onDamaged) : []
    return songs.map((song, index) => isNew[index] || isSkipped[index] || rows.has(song))
  }

  override async find (songs: readonly Song[]): Promise<Reaction[]> {
    const [added, rows] = await Promise.all([super.find(songs), this.findRows(songs)])
    rows.forEach(row => this.foundRows.set(row.songId, row.at))
    return [...added, ...rows]
  }

  override async readPages (numbers: number[]): Promise<Reaction[]> {
    const oldNumbers = new Set(numbers.map(number => Math.floor(number * REACTIONS_PER_PAGE / LIKES_PER_PAGE)))
    const listed = await this.readListed([...oldNumbers])
    const ids = listed.filter(({ order }) => numbers.includes(pageOf(order))).map(({ song }) => song.id)
    return [...await this.readRows(ids), ...await super.readPages(numbers)]
  }

  override async scan (visit: (reactions: Reaction[]) => Promise<void>): Promise<void> {
    await super.scan(visit)
    for (const ids of chunk(await this.storage.listIds(format1Records[this.kind]), ROWS_PER_STEP)) {
      await visit(await this.readRows(ids))
    }
  }

  override add (reaction: Reaction): void {
    if (!this.isRow(reaction)) return super.add(reaction)
    this.rowChanges.push(put(format1Records[this.kind].at(reaction.songId), reaction))
    this.head.count++
  }

  override remove (reaction: Reaction): void {
    if (!this.isRow(reaction)) return super.remove(reaction)
    this.rowChanges.push(drop(format1Records[this.kind].at(reaction.songId)))
    this.head.count = Math.max(0, this.head.count - 1)
  }

  override * takeChanges (): Generator<Change> {
    yield * this.rowChanges.splice(0)
    yield * super.takeChanges()
  }

  private isRow ({ songId, at }: Reaction): boolean {
    return this.foundRows.get(songId) === at
  }

  /** The rows of these songs, and of likes of the same recordings under other ids. */
  private async findRows (songs: readonly Song[]): Promise<Reaction[]> {
    const rows = await this.readRows([...new Set(songs.map(song => song.id))])
    if (this.kind === 'skip') return rows

    const found = new Set(rows.map(row => row.songId))
    const isLiked = await isTallied(this.storage, 'like', songs, this.onDamaged)
    const reissues = songs.filter((song, index) => isLiked[index] && !found.has(song.id))
    if (reissues.length === 0) return rows

    const wanted = new RecordingSet(reissues)
    const originals = (await this.readAllListed()).filter(({ song }) => wanted.has(song) && !found.has(song.id))
    return [...rows, ...await this.readRows(originals.map(({ song }) => song.id))]
  }

  /** A page holds enough to stand in for a like whose row is damaged. */
  private async readRows (ids: string[]): Promise<Reaction[]> {
    const damaged = new Set<string | undefined>()
    const stored = await this.storage.readMany(ids.map(format1Records[this.kind].at), index => damaged.add(ids[index]))
    const rows = stored.filter(isPresent)
    if (damaged.size === 0 || this.kind === 'skip') return rows

    const standIns = (await this.readAllListed())
      .filter(({ song }) => damaged.has(song.id))
      .map(({ song, order }) => ({ songId: song.id, kind: this.kind, at: nowIso(), feedId: '', snapshot: song, order }))
    return [...rows, ...standIns]
  }

  private async readListed (numbers: Array<number | string>) {
    const pages = await this.storage.readMany(numbers.map(format1Records.likedPage.at), this.onDamaged)
    return pages.flat().filter(isPresent)
  }

  private async readAllListed () {
    this.listedLikes ??= await this.readListed(await this.storage.listIds(format1Records.likedPage))
    return this.listedLikes
  }
}
