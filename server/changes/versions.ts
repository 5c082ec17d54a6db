import { dayOf } from '../../common/feeds/entries'
import type { Version } from '../../common/feeds/offset'
import type { Database } from '../database/tables'

/** A listener who has been away for longer reads each feed from its top again. */
const HISTORY_MS = 30 * 24 * 60 * 60 * 1000

export const nextVersion = (latestChange: number): Version =>
  ({ change: Math.max(latestChange + 1, Date.now()), day: dayOf(Date.now()) })

export const readLatestChange = (db: Database) =>
  db.selectFrom('changes').selectAll().orderBy('change', 'desc').limit(1).executeTakeFirstOrThrow()

/** Keeps the version that was current when the history begins, and all that has happened since. */
export async function forgetOldChanges (db: Database): Promise<void> {
  const start = Date.now() - HISTORY_MS
  const oldestKept = await db.selectFrom('changes')
    .select('change')
    .where('change', '<', start)
    .orderBy('change', 'desc')
    .executeTakeFirst()
  if (!oldestKept) return
  await db.deleteFrom('changes').where('change', '<', oldestKept.change).execute()
  await db.deleteFrom('retired_entries').where('change', '<=', oldestKept.change).execute()
  await db.deleteFrom('feed_entries').where('ends', '<', dayOf(start)).execute()
}
