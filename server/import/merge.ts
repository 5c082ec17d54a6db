import { type RawBuilder, sql } from 'kysely'
import type { Database, SongRow } from '../database/tables'

interface Rule {
  /** The aggregate that joins the rows of one import. */
  acrossRows: string
  /** The function that joins the import's value with the stored one. */
  acrossImports: string
}

const REPLACED: Rule = { acrossRows: 'first_given', acrossImports: 'coalesce' }
const GATHERED: Rule = { acrossRows: 'every_item', acrossImports: 'list_union' }
const REPLACED_LIST: Rule = { acrossRows: 'every_item', acrossImports: 'coalesce' }

const RULES: Record<Exclude<keyof SongRow, 'key' | 'id'>, Rule> = {
  title: REPLACED,
  artist: REPLACED,
  album: REPLACED,
  genres: GATHERED,
  tags: GATHERED,
  release_date: REPLACED,
  duration_ms: REPLACED,
  isrc: REPLACED,
  storefronts: REPLACED_LIST,
  similar_artists: REPLACED_LIST,
  preview: REPLACED,
  artwork: REPLACED,
  search_title: REPLACED,
  search_artist: REPLACED,
  search_keys: REPLACED,
}

const eachColumn = (write: (column: string, rule: Rule) => string): RawBuilder<unknown> =>
  sql.raw(Object.entries(RULES).map(([column, rule]) => write(column, rule)).join(', '))

const COLUMNS = eachColumn(column => column)
const IMPORTED = eachColumn((column, rule) => `${rule.acrossRows}(${column})`)
const STORED = eachColumn(column => `songs.${column}`)
const MERGED = eachColumn((column, rule) => `${rule.acrossImports}(excluded.${column}, songs.${column})`)

async function count (db: Database, rows: RawBuilder<unknown>): Promise<number> {
  const result = await db.selectFrom(rows.as('counted')).select(sql<number>`count(*)::integer`.as('count')).executeTakeFirstOrThrow()
  return result.count
}

/** Moves the staged rows into the catalog, one song for each id. A song that is already as imported isn't written again. */
export async function mergeStagedRows (db: Database): Promise<{ songs: number, added: number, total: number }> {
  const before = await count(db, sql`songs`)
  await sql`
    analyze staged (id, ranks);

    insert into songs (id, ${COLUMNS})
    select id, ${IMPORTED} from (select * from staged order by id, place) in_order group by id order by min(place)
    on conflict (id) do update set (${COLUMNS}) = (${MERGED}) where (${STORED}) is distinct from (${MERGED});

    -- Searches would be slow until autovacuum came round to these.
    select gin_clean_pending_list('songs_by_search_key');
    analyze songs
  `.execute(db)
  const total = await count(db, sql`songs`)
  return { songs: await count(db, sql`(select distinct id from staged)`), added: total - before, total }
}
