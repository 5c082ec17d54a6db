import { isDeepStrictEqual } from 'node:util'
import { sql } from 'kysely'
import { type Change, saveSongs, type SongEdit } from '../changes/saveSongs'
import { inBatches } from '../database/batches'
import { BLANK_SONG, STORED_COLUMNS, type StoredSong } from '../database/tables'
import { STAGED_CHARTS, stageReplacedCharts } from './charts'
import { corrected, detailsOf, joined, withAustralianTag } from './details'
import { isChartLine } from './matching'
import type { ImportRow } from './source'

/** All that an import says about one id, beside what the catalog has. */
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
  select id, rows, charts, (
    select to_json(song) from (select ${sql.raw(STORED_COLUMNS.join())} from songs where songs.id = grouped.id) song
  ) as stored
  from (
    select id, min(place) as place, coalesce(json_agg(given order by place) filter (where given is not null), '[]') as rows
    from staged group by id
  ) grouped
  left join (${STAGED_CHARTS}) ranked using (id)
  order by place
`

function withRows (song: StoredSong, rows: ImportRow[], isStored: boolean): StoredSong {
  const { title, artist, artists } = song
  const names = { title, artist, artists, ...(song.album && { album: song.album }) }
  const given = rows.map(row => isStored && isChartLine(row) ? { ...detailsOf(row), ...names } : detailsOf(row))
  return corrected(song, given.reduce(joined, {}))
}

/** Moves the staged rows into the catalog, one song for each id. A song that is already as imported isn't written. */
export async function mergeStagedRows (change: Change, { lastKey, restoresRemoved }: MergeOptions): Promise<MergeCounts> {
  const replacedCharts = await stageReplacedCharts(change.db)
  const counts = { added: 0, updated: 0, known: 0, skipped: 0, charts: replacedCharts.map(id => ({ id, songs: 0 })) }

  function merged ({ id, rows, charts, stored }: StagedSong): StoredSong {
    const start = stored ?? { ...BLANK_SONG, id, key: lastKey + counts.added + 1 }
    const song = lastKey === 0 ? rows.map(detailsOf).reduce<StoredSong>(joined, start) : withRows(start, rows, !!stored)
    const otherCharts = Object.entries(song.charts).filter(([chart]) => !replacedCharts.includes(chart))
    return {
      ...withAustralianTag(song, rows.find(row => row.isAustralian !== undefined)?.isAustralian),
      charts: { ...Object.fromEntries(otherCharts), ...charts },
      removed_in: null,
    }
  }

  for await (const batch of inBatches(change.db, STAGED_SONGS)) {
    const edits: SongEdit[] = []
    for (const staged of batch) {
      const before = staged.stored ?? undefined
      if (before?.removed_in && !restoresRemoved) {
        counts.skipped++
        continue
      }
      const after = merged(staged)
      const isChanged = !isDeepStrictEqual(before, after)
      if (isChanged) edits.push({ before, after })

      for (const chart of counts.charts) chart.songs += Number(Object.hasOwn(after.charts, chart.id))
      if (!before || before.removed_in) {
        counts.added++
      } else if (lastKey > 0) {
        counts.known += Number(staged.rows.length > 0)
        counts.updated += Number(isChanged)
      }
    }
    await saveSongs(change, edits)
  }
  return counts
}
