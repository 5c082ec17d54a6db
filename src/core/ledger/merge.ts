import { records } from '@/config/records'
import type { Reaction, Tally } from '@/types/reaction'
import { chunk } from '@/utils/lists'
import { put, type Storage } from '../storage'
import { type Head, rowChanges, ROWS_PER_STEP, scanRows } from './rows'

const isLater = (a: Reaction, b: Reaction | undefined) => !b || Date.parse(a.at) > Date.parse(b.at)
const oldestFirst = (a: Reaction, b: Reaction) => (a.order ?? 0) - (b.order ?? 0)
const isLike = (reaction: Reaction) => reaction.kind === 'like'

/** Weaves the arriving likes into the listener's own by time, keeping the order within each. Newest first, down to the oldest arrival. */
function weave (own: Reaction[], arriving: Reaction[]): Reaction[] {
  const woven: Reaction[] = []
  own.sort(oldestFirst)
  for (const like of arriving.sort(oldestFirst).reverse()) {
    while (!isLater(like, own.at(-1))) woven.push(...own.splice(-1))
    woven.push(like)
  }
  return woven
}

/** Writes the rows of the reactions that are later than the stored ones. If there are any, the index must then be rebuilt. */
export async function mergeRows (storage: Storage, head: Head, incoming: readonly Reaction[]): Promise<Tally> {
  const stored = new Map<string, Reaction>()
  const remember = (reactions: Reaction[]) => reactions.forEach(reaction => stored.set(reaction.songId, reaction))
  await scanRows(storage, 'like', remember)
  await scanRows(storage, 'skip', remember)

  const winners = new Map<string, Reaction>()
  for (const reaction of incoming) {
    if (isLater(reaction, winners.get(reaction.songId) ?? stored.get(reaction.songId))) winners.set(reaction.songId, reaction)
  }
  const likes = [...winners.values()].filter(isLike)
  const skips = [...winners.values()].filter(reaction => !isLike(reaction))

  // New orders lie above all old ones and are written from the top down, so a kill midway leaves Liked in order.
  const ownLikes = [...stored.values()].filter(reaction => isLike(reaction) && !winners.has(reaction.songId))
  const renumbered = weave(ownLikes, likes).map((like, index, { length }) => ({ ...like, order: head.nextOrder + length - 1 - index }))

  if (winners.size > 0) await storage.writeOrFail([put(records.ledger, { ...head, unfinished: 'reindex' })])
  for (const step of chunk([...renumbered, ...skips], ROWS_PER_STEP)) {
    await storage.writeOrFail(step.flatMap(reaction => rowChanges(stored.get(reaction.songId), reaction)))
  }
  return { likes: likes.length, skips: skips.length }
}
