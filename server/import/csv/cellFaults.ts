import { explain } from '../../errors'
import { AMBIGUOUS_DATE } from '../releaseDate'
import type { SourceTools } from '../source'
import { listSome } from '../text'
import { type Column, isChartColumn } from './columns'
import { type Header, hasOwnHeading, isServiceExport } from './header'
import type { TableRow } from './table'

export type ReportCell = (row: TableRow, column: Column, cause: string) => void

const MOST_QUOTED = 60
const MOST_NAMED = 50

/** These say which song it is, how it sounds and where it is offered. The other columns only describe it. */
const ESSENTIAL = new Set<Column>(['title', 'artist', 'storefronts', 'preview', 'preview_start', 'chart_rank'])

function describe ({ cells }: TableRow, column: Column, cause: string): string {
  const cell = cells.get(column)
  if (cell === undefined) return `${column} ${cause}`
  return `${column} ${JSON.stringify(cell.length > MOST_QUOTED ? `${cell.slice(0, MOST_QUOTED)}…` : cell)} ${cause}`
}

/** A fault in an essential cell refuses the file, and so does a date that reads two ways. Any other costs its cell. */
export function collectCellFaults (header: Header, { refuse, note }: SourceTools) {
  // Services leave the names blank for a song that they have dropped, and for what isn't a song.
  const skipsUnnamedRows = isServiceExport(header)
  // Without a service's id, a row is still known by its details.
  const isEssential = (column: Column) => column === 'id' ? hasOwnHeading(header, 'id') : ESSENTIAL.has(column)
  const skippedLines = new Set<number>()
  let ignoredCells = 0

  const report: ReportCell = (row, column, cause) => {
    const isFatal = isEssential(column) || isChartColumn(column) || cause === AMBIGUOUS_DATE
    if (skipsUnnamedRows && !row.cells.has(column)) skippedLines.add(row.line)
    else if (isFatal) refuse(`line ${row.line}`, describe(row, column, cause))
    else if (++ignoredCells <= MOST_NAMED) note(`Ignored a cell on line ${row.line}: ${describe(row, column, cause)}`)
  }

  function finish (): void {
    if (ignoredCells > MOST_NAMED) note(`Ignored ${ignoredCells.toLocaleString('en')} cells in all.`)
    if (skippedLines.size > 0) note(`Ignored lines that have no title or no artist: ${listSome([...skippedLines])}`)
  }

  return { report, finish }
}

/** The cell's value. An empty cell has none, and nor has one whose fault is reported. */
export function readCell<Value> (row: TableRow, column: Column, read: (cell: string) => Value, report: ReportCell) {
  const cell = row.cells.get(column)
  try {
    return cell === undefined ? undefined : read(cell)
  } catch (error) {
    report(row, column, explain(error))
    return undefined
  }
}
