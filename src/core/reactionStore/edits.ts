import { type NewReaction, type Reaction, REACTION_KINDS, type ReactionChange } from '@/types/reaction'
import type { SongUpdate } from '@/utils/songUpdates'
import { isSameRecording } from '../../../common/matching/recordings'
import type { Change } from '../storage'
import type { Collection, Collections } from './collection'

/** The stored reactions to remove, and the ones to add. */
export interface Plan {
  removed: Reaction[]
  added: NewReaction[]
}

/** Names a reaction, whatever its order and its song's details. */
const identityOf = ({ kind, at, songId }: NewReaction): string => `${kind} ${at} ${songId}`

/** The orders that removed reactions had, so that one that is added again takes its old place. */
const formerOrders = new WeakMap<Collection, Map<string, number>>()

/**
 * Fits a wanted change to what is stored by now. It removes only the very reactions named. It adds one unless its
 * recording has a reaction, except that a like replaces a skip.
 */
export async function planMerge ({ like, skip }: Collections, wanted: Plan): Promise<Plan> {
  const songs = [...wanted.removed, ...wanted.added].map(({ snapshot }) => snapshot)
  const stored = (await Promise.all([like.find(songs), skip.find(songs)])).flat()
  const named = new Set(wanted.removed.map(identityOf))
  const isNamed = (reaction: NewReaction) => named.has(identityOf(reaction))
  const rivalsOf = ({ snapshot }: NewReaction) =>
    stored.filter(other => !isNamed(other) && isSameRecording(other.snapshot, snapshot))

  const beats = (reaction: NewReaction, rival: Reaction) => reaction.kind === 'like' && rival.kind === 'skip'
  const replaced = new Set(stored.filter(isNamed).map(identityOf))
  const added = wanted.added.filter(reaction =>
    replaced.has(identityOf(reaction)) || rivalsOf(reaction).every(rival => beats(reaction, rival)))
  const beaten = added.flatMap(reaction => rivalsOf(reaction).filter(rival => beats(reaction, rival)))
  return { removed: stored.filter(reaction => isNamed(reaction) || beaten.includes(reaction)), added }
}

/** One change with the effect of these in turn. */
export function combineChanges (changes: ReactionChange[]): ReactionChange {
  const added = new Map<string, Reaction>()
  for (const change of changes) {
    change.removed.forEach(reaction => added.delete(identityOf(reaction)))
    change.added.forEach(reaction => added.set(identityOf(reaction), reaction))
  }
  return {
    removed: changes.flatMap(change => change.removed),
    added: [...added.values()].sort((a, b) => a.order - b.order),
  }
}

/** Plans to replace the reactions whose song the update changes. */
export async function planUpdate (collection: Collection, { ids, apply }: SongUpdate): Promise<Plan> {
  const removed = (await collection.findById(ids)).filter(({ snapshot }) => apply(snapshot) !== snapshot)
  return { removed, added: removed.map(reaction => ({ ...reaction, snapshot: apply(reaction.snapshot) })) }
}

function withOrders (collections: Collections, { removed, added }: Plan): Reaction[] {
  for (const reaction of removed) {
    const collection = collections[reaction.kind]
    const orders = formerOrders.get(collection) ?? new Map<string, number>()
    formerOrders.set(collection, orders.set(identityOf(reaction), reaction.order))
  }
  const next = { like: collections.like.head.nextOrder, skip: collections.skip.head.nextOrder }
  return added.map(reaction => {
    const former = formerOrders.get(collections[reaction.kind])?.get(identityOf(reaction))
    return { ...reaction, order: former ?? next[reaction.kind]++ }
  })
}

/** Carries out a plan in memory, and resolves to what it did and to what must be written. */
export async function applyPlan (
  collections: Collections,
  plan: Plan,
): Promise<{ change: ReactionChange, writes: Change[] }> {
  const change = { removed: plan.removed, added: withOrders(collections, plan) }
  const touched = [...change.removed, ...change.added]
  await Promise.all(REACTION_KINDS.map(kind => collections[kind].prepare(touched.filter(one => one.kind === kind))))

  change.removed.forEach(reaction => collections[reaction.kind].remove(reaction))
  change.added.forEach(reaction => collections[reaction.kind].add(reaction))
  return { change, writes: REACTION_KINDS.flatMap(kind => [...collections[kind].takeChanges()]) }
}
