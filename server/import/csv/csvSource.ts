import { dirname } from 'node:path'
import type { DateOrder } from '../releaseDate'
import type { Source } from '../source'
import { createDateCellReader } from './dateCells'
import { findHeader } from './header'
import { createMediaCellReader } from './mediaCells'
import { readRow, type RowContext } from './rows'
import { readTable } from './table'

export interface CsvOptions {
  /** The chart that `chart_rank` replaces. */
  chart?: string
  dates?: DateOrder
}

export const csvSource = (path: string, { chart, dates }: CsvOptions = {}): Source => async function * ({ media, refuse, note }) {
  const header = await findHeader(path)
  if (chart && !header.columns.includes('chart_rank')) throw new Error(`line ${header.line}: --chart needs the column chart_rank`)

  const unknown = header.headings.filter((heading, place) => heading && !header.columns[place])
  if (unknown.length > 0) note(`Ignored unknown columns: ${unknown.join(', ')}`)
  if (!chart && header.columns.includes('chart_rank')) note('Ignored chart_rank, which needs --chart ID')
  const columns = header.columns.map(column => column === 'chart_rank' && !chart ? undefined : column)

  const readRows = () => readTable(path, { ...header, columns })
  const context: RowContext = {
    chart,
    hasStorefronts: columns.includes('storefronts'),
    readDate: createDateCellReader(readRows, dates),
    readMedia: createMediaCellReader(dirname(path), media),
  }

  let hasRanks = false
  for await (const row of readRows()) {
    hasRanks ||= row.cells.chart_rank !== undefined
    const song = await readRow(row, context, cause => refuse(`line ${row.line}`, cause))
    if (song) yield song
  }
  if (chart && !hasRanks) refuse('--chart', 'no row has a chart_rank')
}
