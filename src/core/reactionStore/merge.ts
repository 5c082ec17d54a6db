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

/**
 * Adds the arriving reactions to recordings that have none here. Where a like meets a skip, the like wins.
 * Arriving likes aren't matched with each other: an earlier release let a recording have two, and none may be dropped.
 */
export async function mergeLists (
  own: ReactionLists,
  arriving: ReactionLists,
  forEach: ForEachInSteps,
): Promise<{ merged: ReactionLists, added: Tally }> {
  const known = new RecordingSet()
  const newlyLiked = new RecordingSet()
  const addedIds = new Set<string>()
  const added: ReactionLists = { like: [], skip: [] }
  const keptSkips: Reaction[] = []

  function addIfNew (reaction: Reaction) {
    const { kind, songId, snapshot } = reaction
    if (addedIds.has(songId) || known.has(snapshot) || (kind === 'skip' && newlyLiked.has(snapshot))) return
    addedIds.add(songId)
    added[kind].push(reaction)
    if (kind === 'like') newlyLiked.add(snapshot)
  }

  await forEach(own.like, like => known.add(like.snapshot))
  await forEach(arriving.like, addIfNew)
  await forEach(own.skip, skip => {
    if (newlyLiked.has(skip.snapshot)) return
    known.add(skip.snapshot)
    keptSkips.push(skip)
  })
  await forEach(arriving.skip, addIfNew)

  return {
    merged: { like: interleave(own.like, added.like), skip: [...keptSkips, ...added.skip] },
    added: { likes: added.like.length, skips: added.skip.length },
  }
}
