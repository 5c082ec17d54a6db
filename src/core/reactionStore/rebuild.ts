import { records } from '@/config/records'
import { type Reaction, REACTION_KINDS, type ReactionChange, type Tally } from '@/types/reaction'
import { msSince } from '@/utils/time'
import type { Change } from '../storage'
import { type Collection, type Collections, prefixesOf } from './collection'
import type { Database } from './database'
import { applyPlan, combineChanges, planMerge } from './edits'
import { emptyHead } from './head'
import { type ForEachInSteps, mergeLists, type ReactionLists } from './merge'

// A restore, the migration from format 1 and the repair of damage are one job, which works beside the listener:
// 1. Read every reaction, and merge in any that arrive.
// 2. Write them as the next generation, which nothing reads yet. Swipes are still saved in the current one.
// 3. Repeat on the next generation the edits that were made meanwhile.
// 4. Switch to it with one write. Until then, a kill or a full disk leaves the current generation whole.

/** A step computes for about a frame, or writes about as much as a few swipes do. */
const STEP = { ms: 16, values: 100, characters: 200_000, edits: 20 }

export interface RebuildObserver {
  /** The reactions made so far are merged with those that arrive. Later ones are edits to be repeated. */
  onStarted: () => void
  /** Every order has changed, and any reaction may have. */
  onSwitched: () => void
}

const oldestFirst = (a: Reaction, b: Reaction) => a.order - b.order

const toLists = (reactions: readonly Reaction[]): ReactionLists => ({
  like: reactions.filter(({ kind }) => kind === 'like').sort(oldestFirst),
  skip: reactions.filter(({ kind }) => kind === 'skip'),
})

const inSteps = (database: Database): ForEachInSteps => async (reactions, visit) => {
  let startedAt = Date.now()
  for (const reaction of reactions) {
    visit(reaction)
    if (msSince(startedAt) < STEP.ms) continue
    // A tiny read lets touches in. A timer would too, but Android stops timers in the background.
    await database.storage.read(records.format)
    await database.pause()
    startedAt = Date.now()
  }
}

export async function scanAll (
  database: Database,
  collections: Collections,
  visit: (reactions: Reaction[]) => unknown,
): Promise<void> {
  for (const kind of REACTION_KINDS) {
    await collections[kind].scan(async reactions => {
      await visit(reactions)
      await database.pause()
    })
  }
}

/** What a run that was killed has written already is passed over, and what it wrote in vain is removed. */
async function writeCollection (database: Database, collection: Collection, storedKeys: string[]): Promise<void> {
  const { storage } = database
  const prefixes = prefixesOf(collection.kind, collection.head.generation)
  const leftOver = new Set(storedKeys.filter(key => prefixes.some(prefix => key.startsWith(prefix))))

  async function write (step: Change[]) {
    const isResumed = step.some(([key]) => leftOver.has(key))
    step.forEach(([key]) => leftOver.delete(key))
    await storage.writeOrFail(isResumed ? await storage.withoutSaved(step) : step)
    await database.pause()
  }

  const waiting: Change[] = []
  let characters = 0
  for (const change of collection.takeChanges()) {
    waiting.push(change)
    characters += change[1].length
    if (waiting.length < STEP.values && characters < STEP.characters) continue
    await write(waiting.splice(0))
    characters = 0
  }
  await write(waiting)
  await storage.discard([...leftOver])
}

async function writeNext (database: Database, current: Collections, lists: ReactionLists): Promise<Collections> {
  const storedKeys = await database.storage.listIds({ prefix: '' })
  const next = { ...current }
  for (const kind of REACTION_KINDS) {
    const collection = database.createCollection(kind, emptyHead(current[kind].head.generation + 1))
    await inSteps(database)(lists[kind], reaction => collection.add({ ...reaction, order: collection.head.nextOrder }))
    await writeCollection(database, collection, storedKeys)
    next[kind] = collection
  }
  return next
}

/** A step takes many edits at once, so that it gains on a listener who never stops swiping. */
async function catchUp ({ storage }: Database, next: Collections, journal: ReactionChange[]): Promise<void> {
  while (journal.length > 0) {
    const change = combineChanges(journal.splice(0, STEP.edits))
    const { writes } = await applyPlan(next, await planMerge(next, change))
    await storage.writeOrFail(writes)
  }
}

/** Resolves to nothing if what it read is no longer in use, as after Clear skips. */
async function attempt (database: Database, arriving: ReactionLists, observer: RebuildObserver) {
  const current = await database.read(async collections => collections)
  const journal: ReactionChange[] = []
  database.journal = journal
  observer.onStarted()

  const own: Reaction[] = []
  await scanAll(database, current, reactions => own.push(...reactions))
  const { merged, added } = await mergeLists(toLists(own), arriving, inSteps(database))
  if (await database.open() !== current) return undefined
  if (added.likes + added.skips === 0 && !database.needs.needsRebuild) return added

  await database.edit(async () => database.commit(await database.open(), { needsTidying: true }))
  const next = await writeNext(database, current, merged)
  await catchUp(database, next, journal)
  return await database.edit(async () => {
    if (await database.open() !== current) return undefined
    await catchUp(database, next, journal)
    await database.commit(next, { needsRebuild: false })
    observer.onSwitched()
    return added
  })
}

/** Resolves to how many of the arriving reactions were added. If it rejects, none were. */
export async function rebuild (
  database: Database,
  arriving: readonly Reaction[],
  observer: RebuildObserver,
): Promise<Tally> {
  try {
    return await attempt(database, toLists(arriving), observer) ?? await rebuild(database, arriving, observer)
  } finally {
    database.journal = undefined
  }
}
