import { sql } from 'kysely'
import { searchColumns } from '../catalog/searchKeys'
import type { Database, SongRow } from '../database/tables'
import type { ImportRow } from './source'

const BATCH_CHARACTERS = 500_000

interface StagedRow extends Partial<SongRow> {
  /** The row's place in its source. */
  place: number
  ranks: ImportRow['ranks']
}

function toStaged (row: ImportRow, place: number): StagedRow {
  return {
    place,
    ranks: row.ranks,
    id: row.id,
    title: row.title,
    artist: row.artist,
    album: row.album,
    genres: row.genres ?? [],
    tags: row.tags ?? [],
    release_date: row.releaseDate,
    duration_ms: row.durationMs && Math.ceil(row.durationMs),
    isrc: row.isrc,
    storefronts: row.storefronts,
    similar_artists: row.similarArtists,
    preview: row.preview,
    artwork: row.artwork,
    ...searchColumns(row),
  }
}

/** Collects an import's rows in the temporary table `staged`, so that no more than two batches are ever in memory. */
export async function openStaging (db: Database): Promise<{ add: (row: ImportRow) => Promise<void>, finish: () => Promise<void> }> {
  await sql`create temporary table staged on commit drop as select 0 as place, null::jsonb as ranks, * from songs with no data`.execute(db)
  let batch: string[] = []
  let characters = 0
  let place = 0
  let written: Promise<unknown> = Promise.resolve()

  // PostgreSQL writes one batch while the next is read.
  async function send (): Promise<void> {
    await written
    written = sql`insert into staged select * from json_populate_recordset(null::staged, ${`[${batch.join()}]`})`.execute(db)
    // A failure is thrown by the next wait. Until then it mustn't count as unhandled.
    written.catch(() => {})
    batch = []
    characters = 0
  }

  return {
    async add (row) {
      const json = JSON.stringify(toStaged(row, place++))
      batch.push(json)
      characters += json.length
      if (characters >= BATCH_CHARACTERS) await send()
    },
    async finish () {
      await send()
      await written
    },
  }
}
