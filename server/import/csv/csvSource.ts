import { dirname } from 'node:path'
import { mediaNameOf } from '../../media/batch'
import type { PreviewOptions } from '../mediaFiles'
import type { DateOrder } from '../releaseDate'
import type { Source, SourceTools } from '../source'
import { collectCellFaults } from './cellFaults'
import { webAddress } from './cells'
import { type Column, isChartColumn } from './columns'
import { createDateReader } from './dateCells'
import { findHeader, type Header, hasOwnHeading } from './header'
import { importRowFiles, namesFile, type RowFiles } from './mediaCells'
import { createRowReader } from './rows'
import { readTable } from './table'

export interface CsvOptions extends PreviewOptions {
  /** The chart that `chart_rank` replaces. */
  chart?: string
  dates?: DateOrder
}

/** Finds the header, and tells the operator how it was understood. */
async function readHeader (path: string, { chart }: CsvOptions, { note }: SourceTools): Promise<Header> {
  const header = await findHeader(path)
  const { headings, columns } = header
  if (chart && !columns.includes('chart_rank')) {
    throw new Error(`line ${header.line}: --chart needs the column chart_rank`)
  }

  const renamed = columns.flatMap((column, place) =>
    column && !hasOwnHeading(header, column) ? `"${headings[place]}" as ${column}` : [])
  if (renamed.length > 0) note(`Read ${renamed.join(', ')}`)
  const unknown = headings.filter((heading, place) => heading && !columns[place])
  if (unknown.length > 0) note(`Ignored unknown columns: ${unknown.join(', ')}`)

  if (chart || !columns.includes('chart_rank')) return header
  note('Ignored chart_rank, which needs --chart ID')
  return { ...header, columns: columns.map(column => column === 'chart_rank' ? undefined : column) }
}

function chartsOf ({ columns }: Header, { chart }: CsvOptions): Array<{ id: string, column: Column }> {
  const named = columns.filter(isChartColumn).map(column => ({ id: column.replace('chart:', ''), column }))
  return chart ? [...named, { id: chart, column: 'chart_rank' }] : named
}

export const csvSource = (path: string, options: CsvOptions = {}): Source => async function * (tools) {
  const header = await readHeader(path, options, tools)
  const { report, finish } = collectCellFaults(header, tools)
  const dates = createDateReader(path, header, options.dates)
  let files: RowFiles | undefined
  let hasRanks = false
  let missingFiles = 0

  /** An export names files in the media folder, which may be copied here later. */
  function readAddress (cell: string): string {
    if (tools.media.lacks(cell)) missingFiles++
    return mediaNameOf(cell) ? cell : webAddress(cell)
  }

  const charts = chartsOf(header, options)
  const readRow = createRowReader({ header, charts, readDate: dates.read, readAddress, report })

  for await (const rows of readTable(path, header)) {
    await dates.prepareFor(rows)
    if (!files && rows.some(namesFile)) {
      files = await importRowFiles(readTable(path, header), tools, { ...options, folder: dirname(path), report })
    }
    for (const row of rows) {
      hasRanks ||= row.cells.has('chart_rank')
      if (row.fault) tools.refuse(`line ${row.line}`, row.fault)
      const song = row.fault ? undefined : readRow(row, files)
      if (song) yield song
    }
  }

  finish()
  for (const message of dates.notes()) tools.note(message)
  if (missingFiles > 0) {
    const advice = 'Songs that have other files keep those. Copy the rest into it.'
    tools.note(`The media folder lacks ${missingFiles} of the files named. ${advice}`)
  }
  if (options.chart && !hasRanks) tools.refuse('--chart', 'no row has a chart_rank')
}
