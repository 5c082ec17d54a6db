import type { Log } from '@/types/log'
import type { NewReaction, Reaction, ReactionChange, Tally } from '@/types/reaction'
import type { Song } from '@/types/song'
import { chunk } from '@/utils/lists'
import type { SongUpdate } from '@/utils/songUpdates'
import type { Storage } from '../storage'
import { retryStorageErrors } from '../storage/errors'
import type { Collections } from './collection'
import { Database } from './database'
import { applyPlan, type Plan, planMerge, planUpdate } from './edits'
import { emptyHead } from './head'
import { createJobs, type Jobs } from './jobs'
import { createQueries, type Queries, totalsOf } from './queries'

/** Few enough that an edit is one write, and that a swipe can come between two edits. */
const SONGS_PER_EDIT = 25

const NO_CHANGE: ReactionChange = { removed: [], added: [] }

/** Every like and skip. Edits take effect in the order made, and one that the disk refuses is tried again. */
export interface ReactionStore extends Queries, Jobs {
  /**
   * A like replaces a skip of the same recording. A skip never replaces a like: a liked song is not offered as a card,
   * so the like can only have come from a restore as the listener swiped.
   */
  record: (reaction: NewReaction) => Promise<void>
  /** Takes back the latest `record`, and puts back what it replaced. */
  undoRecord: () => Promise<void>
  /** Resolves to the likes that these songs' recordings had. */
  removeLikes: (songs: readonly Song[]) => Promise<Reaction[]>
  /** Returns removed likes to their places. */
  putBack: (likes: readonly Reaction[]) => Promise<void>
  /** Resolves to whether any like changed. */
  updateLikes: (update: SongUpdate) => Promise<boolean>
  /** Takes one write, and rejects if that fails. The skips' records are removed afterwards. */
  clearSkips: () => Promise<void>
}

interface Observers {
  onChanged: (change: ReactionChange, totals: Tally) => void
  /** Every order has changed, and any reaction may have. */
  onRebuilt: () => void
  /** An edit is waiting for the disk. */
  onTrouble: () => void
}

export function createReactionStore (storage: Storage, log: Log, observers: Observers): ReactionStore {
  let lastRecorded = NO_CHANGE
  let repair: Promise<void> | undefined

  const database = new Database(storage, () => {
    database.needs.needsRebuild = true
    repair = rebuildOnce()
  })
  const { jobs, rebuildOnce, tidyIfNeeded } = createJobs(database, log, () => {
    forgetAllTallies()
    observers.onRebuilt()
  })
  const { queries, forgetTalliesOf, forgetAllTallies } = createQueries(task => database.read(async collections => {
    const result = await task(collections)
    // Taking a damaged index at its word would bring songs back.
    await repair
    return result
  }))

  async function save (makePlan: (collections: Collections) => Promise<Plan>): Promise<ReactionChange> {
    const collections = await database.open()
    const { change, writes } = await applyPlan(collections, await makePlan(collections))
    storage.write([...writes, ...database.headChanges(collections)])
    database.journal?.push(change)
    forgetTalliesOf(change)
    observers.onChanged(change, totalsOf(collections))
    return change
  }

  const edit = <Result>(task: () => Promise<Result>) => database.edit(async () => {
    try {
      return await retryStorageErrors(task, error => {
        log.error('saving a reaction', error)
        observers.onTrouble()
      })
    } catch (error) {
      // The edit may be half done in memory.
      database.close()
      throw error
    }
  })

  async function editInSteps<Item> (
    items: readonly Item[],
    makePlan: (collections: Collections, step: Item[]) => Promise<Plan>,
  ): Promise<ReactionChange[]> {
    const changes: ReactionChange[] = []
    for (const step of chunk(items, SONGS_PER_EDIT)) {
      changes.push(await edit(() => save(collections => makePlan(collections, step))))
    }
    return changes
  }

  return {
    ...queries,
    ...jobs,

    record: reaction => edit(async () => {
      lastRecorded = NO_CHANGE
      lastRecorded = await save(collections => planMerge(collections, { removed: [], added: [reaction] }))
    }),

    undoRecord: () => edit(async () => {
      await save(collections => planMerge(collections, { removed: lastRecorded.added, added: lastRecorded.removed }))
    }),

    async removeLikes (songs) {
      const changes = await editInSteps(songs, async ({ like }, step) =>
        ({ removed: await like.find(step), added: [] }))
      return changes.flatMap(change => change.removed)
    },

    async putBack (likes) {
      await editInSteps(likes, (collections, added) => planMerge(collections, { removed: [], added }))
    },

    async updateLikes (update) {
      // Most answers change nothing, and finding that out is no reason for a swipe to wait.
      const { added } = await database.read(({ like }) => planUpdate(like, update))
      const outdated = added.map(({ songId }) => songId)
      await editInSteps(outdated, ({ like }, ids) => planUpdate(like, { ...update, ids }))
      return outdated.length > 0
    },

    clearSkips: () => database.edit(async () => {
      const { like, skip } = await database.open()
      // The generation in between is the one that a rebuild may have begun to write.
      const cleared = { like, skip: database.createCollection('skip', emptyHead(skip.head.generation + 2)) }
      await database.commit(cleared, { needsTidying: true })
      lastRecorded = NO_CHANGE
      forgetAllTallies()
      observers.onChanged(NO_CHANGE, totalsOf(cleared))
      void tidyIfNeeded()
    }),
  }
}
