import { sql } from 'kysely'
import { listsOf } from '../../common/feeds/entries'
import type { Database } from '../database/tables'

/** The `charts` of each staged song. One that is ranked twice keeps its better rank, and ties keep their order. */
export const STAGED_CHARTS = sql`
  select id, jsonb_object_agg(chart, jsonb_build_object('rank', rank, 'place', place)) as charts
  from (
    select chart, id, rank, row_number() over (partition by chart order by rank, tiebreak, place) as place
    from (
      select distinct on (chart, id) chart, id, rank, place, (given -> 'tiebreaks' ->> chart)::integer as tiebreak
      from staged, jsonb_each(ranks) as ranking (chart, rank)
      order by chart, id, rank, place
    ) best
  ) placed
  group by id
`

/** Resolves to the charts that the import replaces, and stages their present songs, which may be about to leave. */
export async function stageReplacedCharts (db: Database): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select distinct jsonb_object_keys(ranks) as id from staged order by 1
  `.execute(db)
  const lists = rows.flatMap(({ id }) => listsOf({ kind: 'chart', query: id }))
  await sql`
    insert into staged (id)
    select id from songs where key = any (array(select song_key from feed_entries where list = any (${lists})))
  `.execute(db)
  return rows.map(({ id }) => id)
}
