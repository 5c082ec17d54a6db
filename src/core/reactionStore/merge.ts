import type { Reaction, ReactionKind, Tally } from '@/types/reaction'
import { RecordingSet } from '../../../common/matching/recordings'

/** Each kind's reactions, the oldest first. */
export type ReactionLists = Record<ReactionKind, Reaction[]>

/** Like `forEach`, with pauses in which the app can work. */
export type ForEachInSteps = (reactions: Reaction[], visit: (reaction: Reaction) => void) => Promise<void>

/** Joins two lists by time, and keeps the order within each. */
function interleave (own: Reaction[], arriving: Reaction[]): Reaction[] {
  const newestFirst: Reaction[] = []
  const rest = [...own]
  for (const like of [...arriving].reverse()) {
    for (let last = rest.at(-1); last && Date.parse(last.at) >= Date.parse(like.at); last = rest.at(-1)) {
      newestFirst.push(last)
      rest.pop()
    }
    newestFirst.push(like)
  }
  return [...rest, ...newestFirst.reverse()]
}

/** Adds the arriving reactions to recordings that have none. Where a like meets a skip, the like wins. */
export async function mergeLists (
  own: ReactionLists,
  arriving: ReactionLists,
  forEach: ForEachInSteps,
): Promise<{ merged: ReactionLists, added: Tally }> {
  const reacted = new RecordingSet()
  const newlyLiked = new RecordingSet()
  const likes: Reaction[] = []
  const keptSkips: Reaction[] = []
  const skips: Reaction[] = []

  await forEach(own.like, like => reacted.add(like.snapshot))
  await forEach(arriving.like, like => {
    if (reacted.has(like.snapshot)) return
    reacted.add(like.snapshot)
    newlyLiked.add(like.snapshot)
    likes.push(like)
  })
  await forEach(own.skip, skip => {
    if (newlyLiked.has(skip.snapshot)) return
    reacted.add(skip.snapshot)
    keptSkips.push(skip)
  })
  await forEach(arriving.skip, skip => {
    if (reacted.has(skip.snapshot)) return
    reacted.add(skip.snapshot)
    skips.push(skip)
  })

  return {
    merged: { like: interleave(own.like, likes), skip: [...keptSkips, ...skips] },
    added: { likes: likes.length, skips: skips.length },
  }
}
