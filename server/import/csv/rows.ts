import { explain } from '../../errors'
import { deriveId } from '../derivedId'
import type { ImportRow } from '../source'
import { cellsSchema, type Column } from './columns'
import type { MediaCellReader } from './mediaCells'
import type { TableRow } from './table'

/** What a row needs to know of its file. */
export interface RowContext {
  chart: string | undefined
  hasStorefronts: boolean
  readDate: (cell: string) => Promise<string>
  readMedia: MediaCellReader
}

const MOST_QUOTED = 60

function describe (column: Column, cell: string | undefined, cause: string): string {
  if (cell === undefined) return `${column} ${cause}`
  return `${column} ${JSON.stringify(cell.length > MOST_QUOTED ? `${cell.slice(0, MOST_QUOTED)}…` : cell)} ${cause}`
}

/** The row as a song. Each thing that is wrong with it goes to `refuse`. */
export async function readRow ({ cells, misfit }: TableRow, context: RowContext, refuse: (cause: string) => void): Promise<ImportRow | undefined> {
  if (misfit) {
    refuse(misfit)
    return undefined
  }

  async function attempt (column: Column, read: (cell: string) => Promise<string>): Promise<string | undefined> {
    const cell = cells[column]
    try {
      return cell && await read(cell)
    } catch (error) {
      refuse(describe(column, cell, explain(error)))
      return undefined
    }
  }

  const { data, error } = cellsSchema.safeParse(cells)
  if (error) {
    const causes = error.issues.map(({ path, message }) => {
      const column = cellsSchema.keyof().parse(path[0])
      return describe(column, cells[column], message)
    })
    new Set(causes).forEach(cause => refuse(cause))
    return undefined
  }

  return {
    id: data.id ?? deriveId(data.title, data.artist, data.album, data.isrc),
    title: data.title,
    artist: data.artist,
    album: data.album,
    genres: data.genre,
    tags: data.tags,
    releaseDate: await attempt('release_date', context.readDate),
    durationMs: data.duration_ms,
    isrc: data.isrc,
    storefronts: context.hasStorefronts ? data.storefronts ?? [] : undefined,
    similarArtists: data.similar_artists,
    preview: await attempt('preview', cell => context.readMedia('preview', cell)),
    artwork: await attempt('artwork', cell => context.readMedia('artwork', cell)),
    ranks: context.chart && data.chart_rank ? { [context.chart]: data.chart_rank } : undefined,
  }
}
