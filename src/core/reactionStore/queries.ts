import type { Reaction, ReactionChange, ReactionKind, Tally } from '@/types/reaction'
import type { Song } from '@/types/song'
import { range } from '@/utils/lists'
import { tasteKeys, type TasteTally } from '@/utils/taste'
import type { Collections } from './collection'
import type { Database } from './database'

export interface LikedPart {
  totals: Tally
  likes: Reaction[]
  /** Where to go on from. Without it, these were the oldest. */
  next?: number
}

/** None of these costs more as the reactions grow in number, and each includes the swipes made while it reads. */
export interface Queries {
  /** The reaction to each song's recording, under any id. */
  kindsOf: (songs: readonly Song[]) => Promise<Array<ReactionKind | undefined>>
  withoutReacted: (songs: readonly Song[]) => Promise<Song[]>
  /** Keys that were asked for before come from memory. Use the map at once, since the next reaction changes it. */
  readTallies: (keys: readonly string[]) => Promise<ReadonlyMap<string, TasteTally>>
  readTotals: () => Promise<Tally>
  /** The likes on `pageCount` pages, from the newest or from an earlier part's `next`. */
  readLiked: (pageCount: number, from?: number) => Promise<LikedPart>
}

export const totalsOf = ({ like, skip }: Collections): Tally => ({ likes: like.head.count, skips: skip.head.count })

export function createQueries (read: Database['read']) {
  const tallies = new Map<string, TasteTally>()

  const kindsOf: Queries['kindsOf'] = songs => read(async ({ like, skip }) => {
    const [isLiked, isSkipped] = await Promise.all([like.has(songs), skip.has(songs)])
    return songs.map((_, index) => isLiked[index] ? 'like' : isSkipped[index] ? 'skip' : undefined)
  })

  const readUnknownTallies = (keys: readonly string[]) => read(async ({ like, skip }) => {
    const unknown = keys.filter(key => !tallies.has(key))
    const [liked, skipped] = await Promise.all([like.readTaste(unknown), skip.readTaste(unknown)])
    return unknown.map((key, index): [string, TasteTally] => {
      const [likes, expectedOfLikes] = liked[index] ?? [0, 0]
      const [skips, expectedOfSkips] = skipped[index] ?? [0, 0]
      return [key, { likes, skips, expected: expectedOfLikes + expectedOfSkips }]
    })
  })

  const queries: Queries = {
    kindsOf,

    async withoutReacted (songs) {
      const kinds = await kindsOf(songs)
      return songs.filter((_, index) => !kinds[index])
    },

    async readTallies (keys) {
      for (const [key, tally] of await readUnknownTallies(keys)) tallies.set(key, tally)
      return tallies
    },

    readTotals: () => read(async collections => totalsOf(collections)),

    readLiked: (pageCount, from) => read(async collections => {
      const { like } = collections
      const end = like.head.count > 0 ? from ?? like.pageCount : 0
      const start = Math.max(0, end - pageCount)
      const likes = await like.readPages(range(start, end))
      return { totals: totalsOf(collections), likes, next: start > 0 ? start : undefined }
    }),
  }

  return {
    queries,
    forgetAllTallies: () => tallies.clear(),
    forgetTalliesOf ({ removed, added }: ReactionChange) {
      for (const { snapshot } of [...removed, ...added]) tasteKeys(snapshot).forEach(key => tallies.delete(key))
    },
  }
}
