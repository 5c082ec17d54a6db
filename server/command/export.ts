import { sql } from 'kysely'
import Papa from 'papaparse'
import { inBatches } from '../database/batches'
import { type Database, STORED_COLUMNS, type StoredSong } from '../database/tables'
import { joinList } from '../import/text'

/** Tells a spreadsheet that the file is UTF-8. */
const BYTE_ORDER_MARK = '\ufeff'

/** Such a cell gets an apostrophe, so that a spreadsheet shows it as text. The import takes one off again. */
const FORMULA = /^'*\s*[=+\-@＝＋－＠]/

type Columns = Record<string, (song: StoredSong) => string | number | null | undefined>

const SONG_COLUMNS: Columns = {
  id: song => song.id,
  title: song => song.title,
  artist: song => song.artist,
  artists: song => joinList(song.artists),
  album: song => song.album,
  genre: song => joinList(song.genres),
  tags: song => joinList(song.tags),
  release_date: song => song.release_date,
  duration_ms: song => song.duration_ms,
  isrc: song => song.isrc,
  storefronts: song => joinList(song.storefronts),
  picks: song => joinList(song.picks),
  similar_artists: song => joinList(song.similar_artists),
  popularity: song => song.popularity,
  link: song => song.link,
  preview: song => song.preview,
  preview_start: song => song.preview_start_ms && song.preview_start_ms / 1000,
  audio_hash: song => song.audio_hash,
  artwork: song => song.artwork,
  thumbnail: song => song.thumbnail,
}

const toCsv = (rows: unknown[][]): string => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`

/** Each chart's ranks, and its order where songs share a rank. */
async function readChartColumns (db: Database): Promise<Columns> {
  const { rows: charts } = await sql<{ id: string, has_ties: boolean }>`
    select chart.id, count(distinct standing -> 'rank') < count(*) as has_ties
    from songs, jsonb_each(charts) as chart (id, standing)
    group by 1 order by 1
  `.execute(db)
  const columns: Columns = {}
  for (const chart of charts) {
    columns[`chart:${chart.id}`] = song => song.charts[chart.id]?.rank
    if (chart.has_ties) columns[`tiebreak:${chart.id}`] = song => song.charts[chart.id]?.place
  }
  return columns
}

/** The text of a CSV file with every song that hasn't been removed, and its places in the charts. */
export async function * exportCatalog (db: Database): AsyncGenerator<string> {
  const columns = { ...SONG_COLUMNS, ...await readChartColumns(db) }
  yield BYTE_ORDER_MARK + toCsv([Object.keys(columns)])

  const everySong = db.selectFrom('songs').select(STORED_COLUMNS).where('removed_in', 'is', null).orderBy('key')
  for await (const songs of inBatches(db, everySong)) {
    yield toCsv(songs.map(song => Object.values(columns).map(cellOf => cellOf(song))))
  }
}
