import { sql } from 'kysely'
import { dayOf, listsOf } from '../../common/feeds/entries'
import { isListedOn } from '../catalog/entryStore'
import { listFeeds } from '../catalog/feedList'
import { isReleased } from '../catalog/songs'
import type { Database } from '../database/tables'
import { IS_MISSING } from './find'
import { figure } from './words'

const line = (count: number, what: string): string => `${figure(count).padStart(11)}  ${what}\n`

async function * countSongs (db: Database): AsyncGenerator<string> {
  const conditions = {
    'in the catalog': sql`removed_in is null`,
    'not released yet': sql`removed_in is null and not ${isReleased()}`,
    'with no preview': IS_MISSING.preview,
    'with no cover': IS_MISSING.cover,
    'with no genre': IS_MISSING.genre,
    removed: sql`removed_in is not null`,
  }
  const counts = await db.selectFrom('songs')
    .select(Object.entries(conditions).map(([what, isMet]) => sql<number>`count(*) filter (where ${isMet})`.as(what)))
    .executeTakeFirstOrThrow()
  for (const [what, count] of Object.entries(counts)) yield line(count, what)
}

async function * countFeeds (db: Database): AsyncGenerator<string> {
  const feeds = await listFeeds({ read: async build => (await db.executeQuery(build(db).compile(db))).rows })
  for (const feed of feeds) {
    const { count } = await db.selectFrom('feed_entries')
      .select(db.fn.countAll<number>().as('count'))
      .where('list', 'in', listsOf(feed))
      .where(isListedOn(dayOf(Date.now())))
      .executeTakeFirstOrThrow()
    yield line(count, `${feed.label} (${feed.kind}/${feed.query})`)
  }
}

export async function * reportCatalog (db: Database): AsyncGenerator<string> {
  yield 'Songs\n'
  yield * countSongs(db)
  yield '\nFeeds\n'
  yield * countFeeds(db)
}
