import type { Log } from '@/types/log'
import type { Reaction, Tally } from '@/types/reaction'
import { createSerial } from '@/utils/serial'
import type { Database } from './database'
import { rebuild, type RebuildObserver, scanAll } from './rebuild'
import { tidy } from './tidy'

/** Work that visits every reaction. Jobs run one at a time, in short steps that give way to swipes. */
export interface Jobs {
  scan: (visit: (reactions: Reaction[]) => Promise<void>) => Promise<void>
  /** Adds all of these that are new, or none. It removes no like, and resolves to how many it added. */
  merge: (reactions: readonly Reaction[], onStarted?: RebuildObserver['onStarted']) => Promise<Tally>
  /** Takes up a migration, a repair or the tidying after one. If that fails, the next launch tries again. */
  resume: () => Promise<{ hasRebuilt: boolean }>
}

export function createJobs (database: Database, log: Log, onSwitched: () => void) {
  const inOrder = createSerial()
  let rebuilding: Promise<void> | undefined

  const tidyIfNeeded = () => inOrder(async () => {
    if (database.needs.needsTidying) await tidy(database)
  }).catch(error => log.error('tidying the reactions', error))

  async function rebuildWith (arriving: readonly Reaction[], onStarted = () => {}): Promise<Tally> {
    try {
      return await rebuild(database, arriving, { onStarted, onSwitched })
    } finally {
      void tidyIfNeeded()
    }
  }

  /** Joins a rebuild that is under way. One that failed isn't run again, since it may have filled the disk. */
  function rebuildOnce (): Promise<void> {
    rebuilding ??= inOrder(async () => {
      if (database.needs.needsRebuild) await rebuildWith([])
      rebuilding = undefined
    }).catch(error => log.error('rebuilding the reactions', error))
    return rebuilding
  }

  const jobs: Jobs = {
    scan: visit => inOrder(async () => scanAll(database, await database.read(async current => current), visit)),
    merge: (reactions, onStarted) => inOrder(() => rebuildWith(reactions, onStarted)),
    async resume () {
      await database.open()
      const { needsRebuild } = database.needs
      if (needsRebuild) await rebuildOnce()
      void tidyIfNeeded()
      return { hasRebuilt: needsRebuild && !database.needs.needsRebuild }
    },
  }
  return { jobs, rebuildOnce, tidyIfNeeded }
}
