import type { LikedPages, Reaction, Tally } from '@/types/reaction'
import type { Song } from '@/types/song'
import { range } from '@/utils/lists'
import { isSameRecording, songKeys } from '../../../common/matching/songKeys'
import type { Storage } from '../storage'
import { pageOf, readPages } from './likedPages'
import { mergeRows } from './merge'
import { rebuild, recoverLikes } from './rebuild'
import { replaceReaction } from './replace'
import { type Head, scanRows } from './rows'
import { TallySheet } from './tallies'
import { createTurns } from './turns'

export interface LedgerChange {
  previous: Reaction | undefined
  totals: Tally
  pages: LikedPages
}

/** Every like and skip. Calls take effect in the order made, and only the last three cost more as it grows. */
export interface Ledger {
  record: (reaction: Reaction) => Promise<LedgerChange>
  remove: (songId: string) => Promise<LedgerChange>
  /** Puts back what the latest `record` replaced. */
  revert: (songId: string) => Promise<LedgerChange>
  /** The songs whose recording has no reaction, under any id. */
  unheard: (songs: readonly Song[]) => Promise<Song[]>
  isLiked: (song: Song) => Promise<boolean>
  /** Asking again for much the same keys reads only the new ones. */
  readTallies: (keys: string[]) => Promise<ReadonlyMap<string, Tally>>
  /** Up to `count` pages of Liked, from the newest or from below page `before`. Without `next` they were the last. */
  readLiked: (count: number, before?: number) => Promise<{ totals: Tally, pages: LikedPages, next?: number }>
  scan: (visit: (reactions: Reaction[]) => Promise<void>) => Promise<void>
  /** For each song the later reaction wins. Resolves to how many were taken. */
  merge: (reactions: readonly Reaction[]) => Promise<Tally>
  clearSkips: () => Promise<Tally>
}

const totalsOf = ({ likes, skips }: Head): Tally => ({ likes, skips })

export function createLedger (storage: Storage, onTrouble: () => void): Ledger {
  const turns = createTurns(storage, onTrouble)
  const awaitingTurn = new Set<Reaction>()
  let replaced: Reaction | undefined
  let lastAsked = new Map<string, Tally>()

  async function replace (before: Head, songId: string, reaction: Reaction | undefined): Promise<LedgerChange> {
    const { head, previous, pages, keys } = await replaceReaction(storage, before, songId, reaction)
    keys.forEach(key => lastAsked.delete(key))
    return { previous, pages, totals: totalsOf(head) }
  }

  return {
    record (reaction) {
      awaitingTurn.add(reaction)
      return turns.insist(async head => {
        const change = await replace(head, reaction.songId, reaction)
        awaitingTurn.delete(reaction)
        replaced = change.previous
        return change
      })
    },

    remove: songId => turns.insist(head => replace(head, songId, undefined)),

    revert: songId => turns.insist(head => replace(head, songId, replaced?.songId === songId ? replaced : undefined)),

    unheard: songs => turns.take(async () => {
      const sheet = await TallySheet.read(storage, songs.flatMap(song => songKeys(song).recording))
      const justReacted = Array.from(awaitingTurn, reaction => reaction.snapshot)
      return songs.filter(song => !songKeys(song).recording.some(key => sheet.has(key)) && !justReacted.some(other => isSameRecording(song, other)))
    }),

    isLiked: song => turns.take(async () => {
      const { id } = songKeys(song)
      return (await TallySheet.read(storage, [id])).get(id).likes > 0
    }),

    readTallies: keys => turns.take(async () => {
      const known = lastAsked
      const sheet = await TallySheet.read(storage, keys.filter(key => !known.has(key)))
      lastAsked = new Map(keys.map(key => [key, known.get(key) ?? sheet.get(key)]))
      return new Map(lastAsked)
    }),

    readLiked: (count, before) => turns.take(async head => {
      const end = before ?? pageOf(head.nextOrder - 1) + 1
      const first = head.likes > 0 ? pageOf(head.firstOrder) : end
      const start = Math.max(first, end - count)
      return { totals: totalsOf(head), pages: await readPages(storage, range(start, end)), next: start > first ? start : undefined }
    }),

    scan: visit => turns.take(async () => {
      const recovered = await recoverLikes(storage, await scanRows(storage, 'like', visit))
      if (recovered.length > 0) await visit(recovered)
      await scanRows(storage, 'skip', visit)
    }),

    async merge (reactions) {
      const taken = await turns.take(head => {
        lastAsked.clear()
        return mergeRows(storage, head, reactions)
      })
      // The merge left the index unfinished, which the next turn mends.
      return await turns.take(async () => taken)
    },

    clearSkips: () => turns.take(async () => {
      lastAsked.clear()
      return totalsOf(await rebuild(storage, 'clearSkips'))
    }),
  }
}
