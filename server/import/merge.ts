import { isDeepStrictEqual } from 'node:util'
import { sql } from 'kysely'
import { type Change, saveSongs, type SongEdit } from '../changes/saveSongs'
import { inBatches } from '../database/batches'
import { STORED_COLUMN_LIST, type StoredSong } from '../database/tables'
import type { MediaBatch } from '../media/batch'
import { STAGED_CHARTS, stageReplacedCharts } from './charts'
import { applyRow, joined } from './details'
import { isChartLine } from './matching'
import { type ImportRow, UNKNOWN_ARTIST } from './source'

/** All that an import says about one id, beside what the catalog has. A song that only leaves a chart has no rows. */
interface StagedSong {
  id: string
  rows: ImportRow[]
  charts: StoredSong['charts'] | null
  stored: StoredSong | null
}

interface MergeOptions {
  /** The highest key in the catalog before this import. With 0, every stored song came from the import itself. */
  lastKey: number
  restoresRemoved: boolean
}

export interface MergeCounts {
  added: number
  updated: number
  /** Songs that the rows describe and the catalog had, whether or not they changed. */
  known: number
  /** Songs that were left out, because they were removed earlier. */
  skipped: number
  charts: Array<{ id: string, songs: number }>
}

const STAGED_SONGS = sql<StagedSong>`
  select id, coalesce(rows, '[]') as rows, charts, (
    select to_json(song) from (select ${STORED_COLUMN_LIST} from songs where songs.id = grouped.id) song
  ) as stored
  from (
    select id, min(place) as place, json_agg(given order by place) filter (where given is not null) as rows
    from staged group by id
  ) grouped
  left join (${STAGED_CHARTS}) ranked using (id)
  order by place
`

/** A chart's line only says which song is meant, and a file with no artist tag knows less than the catalog does. */
function keptNames (row: ImportRow, { title, artist, artists, album }: StoredSong): Partial<ImportRow> {
  const keepsNames = isChartLine(row) || (row.artist === UNKNOWN_ARTIST && artist !== UNKNOWN_ARTIST)
  return keepsNames ? { title, artist, artists, album: album ?? row.album } : {}
}

/** An older export may name files that have since been replaced and deleted. */
function keptMedia (row: ImportRow, song: StoredSong, media: MediaBatch): Partial<ImportRow> {
  const keepsPreview = song.preview !== null && media.lacks(row.preview)
  const keepsCover = song.artwork !== null && media.lacks(row.artwork)
  return {
    ...keepsPreview && { preview: undefined, audioHash: undefined, previewStartMs: undefined },
    ...keepsCover && { artwork: undefined, thumbnail: undefined },
  }
}

function corrected (song: StoredSong, rows: ImportRow[], media: MediaBatch): StoredSong {
  if (rows.length === 0) return song
  const given = rows.map(row => ({ ...row, ...keptNames(row, song), ...keptMedia(row, song, media), id: song.id }))
  return applyRow(given.reduce(joined), song.key, song)
}

/** Moves the staged rows into the catalog, one song for each id. A song that is already as imported isn't written. */
export async function mergeStagedRows (change: Change, options: MergeOptions): Promise<MergeCounts> {
  const isFirstImport = options.lastKey === 0
  const replacedCharts = await stageReplacedCharts(change.db)
  const counts = { added: 0, updated: 0, known: 0, skipped: 0, charts: replacedCharts.map(id => ({ id, songs: 0 })) }

  function withRows ({ rows, stored }: StagedSong): StoredSong {
    if (!stored) return applyRow(rows.reduce(joined), options.lastKey + counts.added + 1)
    if (isFirstImport) return rows.map(row => applyRow(row, stored.key)).reduce(joined, stored)
    return corrected(stored, rows, change.media)
  }

  function withCharts (song: StoredSong, { charts }: StagedSong): StoredSong {
    const kept = Object.entries(song.charts).filter(([id]) => !replacedCharts.includes(id))
    return { ...song, charts: { ...Object.fromEntries(kept), ...charts } }
  }

  for await (const batch of inBatches(change.db, STAGED_SONGS)) {
    const edits: SongEdit[] = []
    for (const staged of batch) {
      const before = staged.stored ?? undefined
      if (before?.removed_in && !options.restoresRemoved) {
        counts.skipped++
        continue
      }
      const after = withCharts(withRows(staged), staged)
      const isChanged = !isDeepStrictEqual(before, after)
      if (isChanged) edits.push({ before, after })

      for (const chart of counts.charts) chart.songs += Number(Object.hasOwn(after.charts, chart.id))
      if (!before || before.removed_in) {
        counts.added++
      } else if (!isFirstImport) {
        counts.known += Number(staged.rows.length > 0)
        counts.updated += Number(isChanged)
      }
    }
    await saveSongs(change, edits)
  }
  return counts
}
